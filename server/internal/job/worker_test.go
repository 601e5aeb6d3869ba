package job_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/database"
	"sumac/internal/database/databasetest"
	"sumac/internal/job"
)

func TestScheduledJobRunsAgainInLaterPeriods(t *testing.T) {
	client, err := database.NewRedisClient(databasetest.RequireRedisURL(t))
	require.NoError(t, err)
	defer client.Close()
	queue := job.NewQueue(client, databasetest.CreateJobQueue(t), slog.New(slog.DiscardHandler))
	var runCount atomic.Int32
	countRun := func(context.Context, string) error {
		runCount.Add(1)
		return nil
	}
	definitions := []job.Definition{{Type: job.Purge, Handler: countRun, CronSpec: "@every 1s"}}
	worker := job.NewWorker(queue, definitions, 20*time.Millisecond, time.Now)

	require.NoError(t, worker.Start(t.Context()))
	defer worker.Stop()

	assert.Eventually(t, func() bool { return runCount.Load() > 1 }, 30*time.Second, 20*time.Millisecond)
}
