// Package job runs background work through asynq. Redis only triggers it: PostgreSQL records what
// is still to be done, every handler is idempotent, and EnqueueMissed recovers lost jobs.
package job

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Type names a job. Redis stores it, so a value cannot change between releases.
type Type string

// The job types. Only ProcessPhoto has a payload, the id of the photo.
const (
	ProcessPhoto      Type = "process_photo"
	DeleteObjects     Type = "delete_objects"
	SendNotifications Type = "send_notifications"
	EnqueueMissed     Type = "enqueue_missed"
	RefreshPlaces     Type = "refresh_places"
	Purge             Type = "purge"
)

const (
	enqueueTimeout = time.Second
	attemptTimeout = 10 * time.Minute
	// maxRetryCount ends the retries after about two minutes, before the next EnqueueMissed.
	maxRetryCount = 7
)

// Queue is one asynq queue, shared by every instance that uses its name.
type Queue struct {
	name   string
	redis  *redis.Client
	client *asynq.Client
	logger *slog.Logger
}

// NewQueue returns the queue called name on redisClient.
func NewQueue(redisClient *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{name: name, redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient), logger: logger}
}

// Enqueue adds a job for work that is already committed. It only logs a failure, and ignores the
// cancellation of ctx.
func (q *Queue) Enqueue(ctx context.Context, jobType Type) {
	q.enqueueTask(ctx, asynq.NewTask(string(jobType), nil))
}

// EnqueueWithPayload is Enqueue for a job that has a payload.
func (q *Queue) EnqueueWithPayload(ctx context.Context, jobType Type, payload string) {
	q.enqueueTask(ctx, asynq.NewTask(string(jobType), []byte(payload)))
}

func (q *Queue) enqueueTask(ctx context.Context, task *asynq.Task) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, task,
		asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(attemptTimeout))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		q.logger.WarnContext(ctx, "job not enqueued", "type", task.Type(), "error", err)
	}
}
