package moderation_test

import (
	"net/http"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/imagetest"
	"sumac/internal/apigen"
)

// runDuringRedisOutage calls action while a private Redis refuses every command, then starts a worker.
func runDuringRedisOutage(t *testing.T, action func(server fixture)) fixture {
	t.Helper()
	redis := miniredis.RunT(t)
	server := startWithoutWorker(t, map[string]string{"REDIS_URL": "redis://" + redis.Addr()})
	server.createModerator(t, moderatorEmail)

	redis.SetError("LOADING Redis is loading the dataset in memory")
	action(server)
	require.Contains(t, server.Log.String(), "job not enqueued")
	redis.SetError("")

	server.startWorker(t)
	return server
}

func TestPhotoUploadedDuringARedisOutageIsProcessedLater(t *testing.T) {
	server := runDuringRedisOutage(t, func(server fixture) { server.uploadPhoto(t) })

	assert.Contains(t, server.waitForOnlyMessage(t).Subject, "New menu photo")
}

func TestReportSentDuringARedisOutageIsMailedLater(t *testing.T) {
	server := runDuringRedisOutage(t, func(server fixture) { server.submitReport(t, closedReport) })

	assert.Contains(t, server.waitForOnlyMessage(t).Body, *closedReport.Note)
}

func TestAccountDeletedDuringARedisOutageLosesItsObjectsLater(t *testing.T) {
	server := runDuringRedisOutage(t, func(server fixture) {
		server.uploadPhoto(t)
		server.deleteAccount(t)
	})

	assert.Empty(t, server.listObjectKeys(t))
}

func TestUploadDuringAStorageOutageFailsAndStoresNothing(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.Storage.IsDown.Store(true)

	response := server.sendUpload(t, imagetest.BuildCameraJPEG(t))

	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeServiceUnavailable)
	assert.Zero(t, server.CountRows(t, "diner_photos"))
}

func TestProcessingIsRetriedAfterAStorageOutage(t *testing.T) {
	server := startWithoutWorker(t, nil)
	photoID := server.uploadPhoto(t)
	server.Storage.IsDown.Store(true)
	require.NoError(t, server.App.StartWorker(t.Context()))
	server.Log.WaitForText(t, `msg="job failed" type=process_photo`)

	server.Storage.IsDown.Store(false)
	server.WaitForJobs(t)

	assert.Contains(t, server.signInModerator(t).findButtonTarget(t, "Approve"), photoID)
}

func TestAccountDeletedDuringAStorageOutageLosesItsObjectsLater(t *testing.T) {
	server := startWithWorker(t)
	server.addPendingPhoto(t)
	server.Storage.IsDown.Store(true)
	server.deleteAccount(t)
	server.Log.WaitForText(t, `msg="job failed" type=delete_objects`)

	server.Storage.IsDown.Store(false)
	server.WaitForJobs(t)

	assert.Empty(t, server.listObjectKeys(t))
}
