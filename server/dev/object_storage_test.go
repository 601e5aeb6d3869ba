package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/database/databasetest"
	"sumac/internal/objectstore"
)

const storedObjectKey = "photos/first"

// startBucket starts the stand-in for S3 as a development server on databaseURL does.
func startBucket(t *testing.T, databaseURL string) *objectstore.Bucket {
	t.Helper()
	environment := map[string]string{"DATABASE_URL": databaseURL}
	stop, err := startObjectStorage(environment)
	require.NoError(t, err)
	t.Cleanup(stop)
	return objectstore.NewBucket(objectstore.Config{
		Endpoint: environment["S3_ENDPOINT"], Bucket: environment["S3_BUCKET"],
		Region: "us-east-1", AccessKeyID: "id", SecretAccessKey: "secret",
	})
}

// storeObject moves the test to an empty directory, and stores one object for databaseURL.
func storeObject(t *testing.T, databaseURL string) {
	t.Helper()
	t.Chdir(t.TempDir())
	require.NoError(t, startBucket(t, databaseURL).PutObject(t.Context(), storedObjectKey, strings.NewReader("content")))
}

func hasObjectAfterRestart(t *testing.T, databaseURL string) bool {
	t.Helper()
	object, err := startBucket(t, databaseURL).OpenObject(t.Context(), storedObjectKey)
	if err != nil {
		require.ErrorContains(t, err, "NoSuchKey")
		return false
	}
	require.NoError(t, object.Body.Close())
	return true
}

func TestPhotosSurviveARestart(t *testing.T) {
	storeObject(t, "postgres:///first")

	assert.True(t, hasObjectAfterRestart(t, "postgres:///first"))
}

func TestEachDatabaseHasItsOwnPhotos(t *testing.T) {
	storeObject(t, "postgres:///first")

	assert.False(t, hasObjectAfterRestart(t, "postgres:///second"))
}

func TestResetDeletesThePhotos(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)
	storeObject(t, databaseURL)

	require.NoError(t, resetData(t.Context(), databaseURL))

	assert.False(t, hasObjectAfterRestart(t, databaseURL))
}
