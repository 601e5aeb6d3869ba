package job

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/robfig/cron/v3"
)

const (
	concurrency         = 4
	defaultPollInterval = 250 * time.Millisecond
	// firstRetryDelay doubles with each retry.
	firstRetryDelay = time.Second
	// maxClockSkew is how far the clocks of two instances may differ.
	maxClockSkew = 5 * time.Minute
)

// Handler runs one attempt of a job. An error makes the queue retry it.
type Handler func(ctx context.Context, payload string) error

// IgnorePayload returns the Handler of a job that has no payload.
func IgnorePayload(run func(ctx context.Context) error) Handler {
	return func(ctx context.Context, _ string) error { return run(ctx) }
}

// Definition says how and when jobs of one Type run.
type Definition struct {
	Type    Type
	Handler Handler
	// CronSpec is in UTC, and empty for a job that has no schedule.
	CronSpec string
}

// Worker runs the jobs of a Queue, and enqueues the scheduled ones.
type Worker struct {
	queue       *Queue
	definitions []Definition
	now         func() time.Time
	server      *asynq.Server
	scheduler   *cron.Cron
}

// NewWorker returns a Worker that does nothing until Start. A pollInterval of zero means 250 ms.
func NewWorker(queue *Queue, definitions []Definition, pollInterval time.Duration, now func() time.Time) *Worker {
	pollInterval = cmp.Or(pollInterval, defaultPollInterval)
	server := asynq.NewServerFromRedisClient(queue.redis, asynq.Config{
		Queues:                   map[string]int{queue.name: 1},
		Concurrency:              concurrency,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: pollInterval,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return firstRetryDelay << retryCount },
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			queue.logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", err)
		}),
		Logger:   asynqLogger{queue.logger},
		LogLevel: asynq.WarnLevel,
	})
	scheduler := cron.New(cron.WithLocation(time.UTC))
	return &Worker{queue: queue, definitions: definitions, now: now, server: server, scheduler: scheduler}
}

// Start runs jobs in the background until Stop. A scheduled job that has not run in the current
// period runs at once, so that a restart at its time does not skip it.
func (w *Worker) Start(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for _, definition := range w.definitions {
		mux.Handle(string(definition.Type), w.adaptHandler(definition.Handler))
		if definition.CronSpec == "" {
			continue
		}
		schedule, err := cron.ParseStandard(definition.CronSpec)
		if err != nil {
			return fmt.Errorf("parse CronSpec of job %q: %w", definition.Type, err)
		}
		enqueue := func() { w.enqueueOncePerPeriod(ctx, definition.Type, schedule) }
		w.scheduler.Schedule(schedule, cron.FuncJob(enqueue))
		enqueue()
	}
	if err := w.server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	w.scheduler.Start()
	w.queue.logger.InfoContext(ctx, "worker started", "queue", w.queue.name)
	return nil
}

// Stop waits up to 8 s for active jobs, and returns the unfinished ones to the queue. It must be
// called before the Redis client is closed.
func (w *Worker) Stop() {
	<-w.scheduler.Stop().Done()
	w.server.Shutdown()
}

// enqueueOncePerPeriod names the task after the end of the period, on which all instances agree.
// The retention keeps that id taken after the task has finished.
func (w *Worker) enqueueOncePerPeriod(ctx context.Context, jobType Type, schedule cron.Schedule) {
	now := w.now().UTC()
	periodEnd := schedule.Next(now)
	w.queue.enqueueTask(ctx, asynq.NewTask(string(jobType), nil,
		asynq.TaskID(fmt.Sprintf("%s:%d", jobType, periodEnd.Unix())),
		asynq.Retention(periodEnd.Sub(now)+maxClockSkew)))
}

func (w *Worker) adaptHandler(handler Handler) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		startedAt := time.Now()
		if err := handler(ctx, string(task.Payload())); err != nil {
			return err
		}
		w.queue.logger.InfoContext(ctx, "job finished", "type", task.Type(), "duration_ms", time.Since(startedAt).Milliseconds())
		return nil
	}
}
