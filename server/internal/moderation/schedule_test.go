package moderation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
	"sumac/internal/search"
)

func (f fixture) searchPlaces(t *testing.T) []apigen.NearbyPlace {
	t.Helper()
	return apitest.GetJSON[apigen.SearchResult](t, f, "/places/search?centerLat=48.8566&centerLng=2.3522").Places
}

func (f fixture) assertTablesEmpty(t *testing.T, tables ...string) {
	t.Helper()
	for _, table := range tables {
		assert.Zero(t, f.CountRows(t, table), table)
	}
}

func startWithKosherVote(t *testing.T) fixture {
	t.Helper()
	server := startWithoutWorker(t, nil)
	vote := server.diner.Send(t, http.MethodPost, placePath+"/votes", `{"votes": [{"diet": "kosher", "vote": "confirm"}]}`)
	require.Equal(t, http.StatusOK, vote.Status)
	return server
}

func TestScheduledJobsRunOnceAcrossTwoInstances(t *testing.T) {
	first := startWithWorker(t)
	second := fixture{Server: first.StartInstance(t)}

	second.startWorker(t)

	logs := first.Log.String() + second.Log.String()
	for _, jobType := range []string{"enqueue_missed", "refresh_places", "purge"} {
		assert.Equal(t, 1, strings.Count(logs, `msg="job finished" type=`+jobType), jobType)
	}
}

func TestPurgeDeletesPlacesAndCoveragePastTheRetention(t *testing.T) {
	server := startWithoutWorker(t, nil)
	require.Len(t, server.searchPlaces(t), 1)

	server.runSchedulesAfter(t, 31*day)

	server.assertTablesEmpty(t, "place_contents", "coverage_circles")
}

func TestPurgeKeepsPlacesWithinTheRetention(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.searchPlaces(t)

	server.runSchedulesAfter(t, 29*day)

	assert.Equal(t, 1, server.CountRows(t, "place_contents"))
}

func TestDinerTaggedPlaceIsRefreshedBeforeThePurge(t *testing.T) {
	server := startWithKosherVote(t)
	callCount := server.Google.CountCalls()

	server.runSchedulesAfter(t, 28*day)
	require.Equal(t, callCount+1, server.Google.CountCalls())
	server.runSchedulesAfter(t, 3*day)

	assert.Equal(t, 1, server.CountRows(t, "place_contents"))
}

func TestPurgedDinerTaggedPlaceIsRestoredByTheNextRefresh(t *testing.T) {
	server := startWithKosherVote(t)
	db := databasetest.OpenURL(t, server.DatabaseURL)
	require.NoError(t, search.PurgeCache(t.Context(), db, apitest.StartTime.Add(time.Minute)))
	server.assertTablesEmpty(t, "place_contents")

	server.runSchedulesAfter(t, time.Hour)

	assert.Equal(t, 1, server.CountRows(t, "(select from place_contents where matching_diets = '{kosher}') as matches"))
}

func TestPurgeDeletesExpiredSessionsAndNonces(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.signInModerator(t)

	server.runSchedulesAfter(t, 91*day)

	server.assertTablesEmpty(t, "sessions", "used_nonces", "moderator_sessions")
}

func TestPurgeDeletesOldResolvedReportsAndRejectedPhotos(t *testing.T) {
	server, moderator, photoID := startWithApprovedPhoto(t)
	server.submitReport(t, closedReport)
	server.submitReport(t, buildPhotoReport(photoID))
	moderator.pressButton(t, "Keep place")
	moderator.pressButton(t, "Delete photo")

	server.runSchedulesAfter(t, 91*day)

	server.assertTablesEmpty(t, "reports", "diner_photos")
}

func TestOpenItemsOutliveThePurgeOfTheirPlace(t *testing.T) {
	server := startWithWorker(t)
	photoID := server.addPendingPhoto(t)
	server.submitReport(t, closedReport)

	server.runSchedulesAfter(t, 91*day)

	page := server.signInModerator(t).getBody(t, "/moderation")
	assert.Contains(t, page, photoID)
	assert.Contains(t, page, *closedReport.Note)
}
