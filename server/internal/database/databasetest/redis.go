package databasetest

import (
	"cmp"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/internal/database"
)

// RequireRedisURL returns TEST_REDIS_URL or the local default, and fails the test unless Redis
// answers there. Tests share that server, so none may flush it.
func RequireRedisURL(tb testing.TB) string {
	tb.Helper()
	redisURL := cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
	client, err := database.NewRedisClient(redisURL)
	require.NoError(tb, err, "TEST_REDIS_URL is invalid")
	defer client.Close()
	require.NoError(tb, client.Ping(tb.Context()).Err(), "start Redis, or set TEST_REDIS_URL")
	return redisURL
}
