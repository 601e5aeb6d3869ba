package databasetest

import (
	"context"
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/internal/database"
)

// CreateJobQueue returns an unused queue name for the Redis of RequireRedisURL. The keys of that
// queue, and no others, are deleted when the test ends.
func CreateJobQueue(tb testing.TB) string {
	tb.Helper()
	name := "test-" + rand.Text()
	client, err := database.NewRedisClient(RequireRedisURL(tb))
	require.NoError(tb, err)
	ctx := context.WithoutCancel(tb.Context())
	tb.Cleanup(func() {
		defer client.Close()
		// asynq's DeleteQueue leaves the queue's counters behind.
		for _, key := range client.Keys(ctx, "asynq:{"+name+"}:*").Val() {
			require.NoError(tb, client.Del(ctx, key).Err())
		}
		require.NoError(tb, client.SRem(ctx, "asynq:queues", name).Err())
	})
	return name
}
