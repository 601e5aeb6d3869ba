package apitest

import (
	"log/slog"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakes3"
	"sumac/dev/fakesmtp"
	"sumac/internal/database"
)

// WaitForJobs returns once the queue has no job that is waiting, running or due for a retry. A
// worker must have been started.
func (s *Server) WaitForJobs(tb testing.TB) {
	tb.Helper()
	client, err := database.NewRedisClient(s.settings.RedisURL)
	require.NoError(tb, err)
	defer client.Close()

	inspector := asynq.NewInspectorFromRedisClient(client)
	require.Eventually(tb, func() bool {
		queue, err := inspector.GetQueueInfo(s.settings.JobQueue)
		return err == nil && queue.Pending+queue.Active+queue.Retry == 0
	}, WaitTimeout, 20*time.Millisecond, "queue %q still has jobs", s.settings.JobQueue)
}

// startJobStandIns starts the stand-ins for S3 and SMTP, and points environment at them.
func (s *Server) startJobStandIns(tb testing.TB, environment map[string]string) {
	tb.Helper()
	var err error
	s.Storage, err = fakes3.Start(environment, tb.TempDir())
	require.NoError(tb, err)
	tb.Cleanup(s.Storage.Close)

	s.Mail, err = fakesmtp.Start(tb.Context(), environment, slog.New(slog.DiscardHandler))
	require.NoError(tb, err)
	tb.Cleanup(s.Mail.Close)
}
