// These tests follow photos and reports through the router, the jobs and the moderation page.
package moderation_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/imagetest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

const (
	day       = 24 * time.Hour
	placePath = "/places/" + apitest.PlaceID
)

// fixture is a server with one place, one signed-in diner, and its own queue on a real Redis.
type fixture struct {
	*apitest.Server
	diner apitest.Client
}

// startWithoutWorker applies overrides to the settings.
func startWithoutWorker(t *testing.T, overrides map[string]string) fixture {
	t.Helper()
	t.Parallel()
	environment := map[string]string{"REDIS_URL": databasetest.RequireRedisURL(t), "JOB_QUEUE": databasetest.CreateJobQueue(t)}
	maps.Copy(environment, overrides)
	server := apitest.StartServer(t, apitest.Options{Places: []fakegoogle.Place{apitest.BuildPlace()}, Environment: environment})
	return fixture{Server: server, diner: server.SignIn(t, "diner")}
}

func startWithWorker(t *testing.T) fixture {
	t.Helper()
	server := startWithoutWorker(t, nil)
	server.startWorker(t)
	return server
}

// startWorker also waits for the scheduled jobs, which a first worker runs at once.
func (f fixture) startWorker(t *testing.T) {
	t.Helper()
	require.NoError(t, f.App.StartWorker(t.Context()))
	f.WaitForJobs(t)
}

// runSchedulesAfter advances the clock, and runs the scheduled jobs of the period that it reaches.
func (f fixture) runSchedulesAfter(t *testing.T, duration time.Duration) {
	t.Helper()
	f.Clock.Advance(duration)
	fixture{Server: f.StartInstance(t)}.startWorker(t)
}

func (f fixture) signInOtherDiner(t *testing.T) fixture {
	t.Helper()
	return fixture{Server: f.Server, diner: f.SignIn(t, "other-diner")}
}

func (f fixture) deleteAccount(t *testing.T) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, f.diner.Send(t, http.MethodDelete, "/me", nil).Status)
}

// buildDistinctFile returns a different valid file for each index.
func buildDistinctFile(t *testing.T, index int) []byte {
	t.Helper()
	return imagetest.BuildFile(t, imaging.PNG, 8+index, 8)
}

func (f fixture) sendUpload(t *testing.T, file []byte) apitest.Response {
	t.Helper()
	return f.Send(t, f.diner.BuildUploadRequest(t, "menu", file))
}

func requirePhotoID(t *testing.T, response apitest.Response) string {
	t.Helper()
	return apitest.DecodeJSON[apigen.UploadDinerPhoto202JSONResponse](t, response, http.StatusAccepted).PhotoID
}

func (f fixture) uploadPhoto(t *testing.T) string {
	t.Helper()
	return requirePhotoID(t, f.sendUpload(t, imagetest.BuildCameraJPEG(t)))
}

func (f fixture) addPendingPhoto(t *testing.T) string {
	t.Helper()
	photoID := f.uploadPhoto(t)
	f.WaitForJobs(t)
	return photoID
}

func (f fixture) getPlace(t *testing.T) apigen.PlaceDetail {
	t.Helper()
	return apitest.GetJSON[apigen.PlaceDetail](t, f, placePath)
}

func (f fixture) requirePhotoNotServed(t *testing.T, photoID string) {
	t.Helper()
	apitest.RequireError(t, f.Get(t, "/diner-photos/"+photoID), http.StatusNotFound, apigen.ErrorCodeNotFound)
	require.Empty(t, f.getPlace(t).DinerPhotos)
}

func buildReport(reason apigen.ReportReason, note string) apigen.Report {
	return apigen.Report{PlaceID: apitest.PlaceID, Reason: reason, Note: &note}
}

func buildPhotoReport(photoID string) apigen.Report {
	return apigen.Report{PlaceID: apitest.PlaceID, Reason: apigen.ReportReasonPhoto, PhotoID: &photoID}
}

func (f fixture) sendReport(t *testing.T, report apigen.Report) apitest.Response {
	t.Helper()
	return f.diner.Send(t, http.MethodPost, "/reports", report)
}

func (f fixture) submitReport(t *testing.T, report apigen.Report) {
	t.Helper()
	response := f.sendReport(t, report)
	require.Equal(t, http.StatusNoContent, response.Status, response.Body)
}

func (f fixture) listObjectKeys(t *testing.T) []string {
	t.Helper()
	keys, err := f.Storage.ListKeys()
	require.NoError(t, err)
	return keys
}
