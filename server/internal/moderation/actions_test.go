package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

const noReportsText = "No reports are open"

func startWithHiddenPlace(t *testing.T) (fixture, browser) {
	t.Helper()
	server := startWithoutWorker(t, nil)
	server.submitReport(t, closedReport)
	server.signInOtherDiner(t).submitReport(t, closedReport)
	moderator := server.signInModerator(t)
	moderator.pressButton(t, "Hide place")
	return server, moderator
}

// startWithBlockedUploader blocks a diner who has one approved and one pending photo.
func startWithBlockedUploader(t *testing.T) (fixture, browser) {
	t.Helper()
	server, moderator, _ := startWithApprovedPhoto(t)
	requirePhotoID(t, server.sendUpload(t, buildDistinctFile(t, 0)))
	server.WaitForJobs(t)
	moderator.pressButton(t, "Block uploader")
	return server, moderator
}

func TestRejectedPhotoIsDeleted(t *testing.T) {
	server := startWithWorker(t)
	photoID := server.addPendingPhoto(t)

	server.signInModerator(t).pressButton(t, "Reject and delete")
	server.WaitForJobs(t)

	server.requirePhotoNotServed(t, photoID)
	assert.Empty(t, server.listObjectKeys(t))
}

func TestApprovingARejectedPhotoChangesNothing(t *testing.T) {
	server := startWithWorker(t)
	photoID := server.addPendingPhoto(t)
	moderator := server.signInModerator(t)
	staleTarget := moderator.findButtonTarget(t, "Approve")
	moderator.pressButton(t, "Reject and delete")

	page := moderator.getBody(t, moderator.postForm(t, staleTarget))

	assert.Contains(t, page, "already handled")
	server.requirePhotoNotServed(t, photoID)
}

func TestDeletingAReportedPhotoResolvesAllItsReports(t *testing.T) {
	server, moderator, photoID := startWithApprovedPhoto(t)
	server.submitReport(t, buildPhotoReport(photoID))
	server.signInOtherDiner(t).submitReport(t, buildPhotoReport(photoID))

	assert.Contains(t, moderator.pressButton(t, "Delete photo"), noReportsText)
	server.requirePhotoNotServed(t, photoID)
}

func TestResolvingAReportKeepsItsPhoto(t *testing.T) {
	server, moderator, photoID := startWithApprovedPhoto(t)
	server.submitReport(t, buildPhotoReport(photoID))

	assert.Contains(t, moderator.pressButton(t, "Keep photo"), noReportsText)
	assert.Len(t, server.getPlace(t).DinerPhotos, 1)
}

func TestHiddenPlaceLeavesSearch(t *testing.T) {
	server, _ := startWithHiddenPlace(t)

	assert.Empty(t, server.searchPlaces(t))
}

func TestHidingAPlaceResolvesAllReportsThatItIsClosed(t *testing.T) {
	_, moderator := startWithHiddenPlace(t)

	assert.Contains(t, moderator.getBody(t, "/moderation"), noReportsText)
}

func TestRestoredPlaceReturnsToSearch(t *testing.T) {
	server, moderator := startWithHiddenPlace(t)

	moderator.pressButton(t, "Show again")

	assert.Len(t, server.searchPlaces(t), 1)
}

func TestBlockedUploaderIsRefused(t *testing.T) {
	server, _ := startWithBlockedUploader(t)

	apitest.RequireError(t, server.sendUpload(t, buildDistinctFile(t, 1)), http.StatusForbidden, apigen.ErrorCodeUploaderBlocked)
}

func TestBlockingDeletesOnlyUnapprovedPhotos(t *testing.T) {
	server, _ := startWithBlockedUploader(t)

	server.WaitForJobs(t)

	assert.Len(t, server.getPlace(t).DinerPhotos, 1)
	assert.Len(t, server.listObjectKeys(t), 1)
}

func TestUnblockedUploaderCanSendARejectedPhotoAgain(t *testing.T) {
	server, moderator := startWithBlockedUploader(t)

	moderator.pressButton(t, "Unblock")
	photoID := requirePhotoID(t, server.sendUpload(t, buildDistinctFile(t, 0)))
	server.WaitForJobs(t)

	assert.Contains(t, moderator.findButtonTarget(t, "Approve"), photoID)
}

func TestNoteStaysTextOnThePage(t *testing.T) {
	server := startWithoutWorker(t, nil)

	server.submitReport(t, buildReport(apigen.ReportReasonWrongInformation, "<img src=x>"))

	assert.Contains(t, server.signInModerator(t).getBody(t, "/moderation"), "&lt;img src=x&gt;")
}

func TestActionOnAnUnknownIDChangesNothing(t *testing.T) {
	moderator := startWithoutWorker(t, nil).signInModerator(t)
	for _, action := range []string{
		"approve-photo", "reject-photo", "resolve-report", "hide-place", "restore-place", "block-uploader", "unblock-uploader",
	} {
		assert.Equal(t, "/moderation?result=already-handled", moderator.postForm(t, "/moderation/"+action+"/"+unknownID), action)
	}
}

func TestMalformedIDIsNotFound(t *testing.T) {
	moderator := startWithoutWorker(t, nil).signInModerator(t)

	assert.Equal(t, http.StatusNotFound, moderator.sendRequest(t, http.MethodPost, "/moderation/approve-photo/%00", nil).Status)
	assert.Equal(t, http.StatusNotFound, moderator.sendRequest(t, http.MethodGet, "/moderation/photos/%00", nil).Status)
}
