package moderation_test

import (
	"image"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/imagetest"
	"sumac/internal/apigen"
)

func TestApprovedPhotoIsListedForASignedOutCaller(t *testing.T) {
	server, _, photoID := startWithApprovedPhoto(t)

	assert.Equal(t, []apigen.DinerPhoto{
		{PhotoID: photoID, Kind: apigen.DinerPhotoKindMenu, URL: "/diner-photos/" + photoID, CreatedAt: apitest.StartTime},
	}, server.getPlace(t).DinerPhotos)
}

func TestPlaceDoesNotNameTheUploader(t *testing.T) {
	server, _, _ := startWithApprovedPhoto(t)

	assert.NotContains(t, server.Get(t, placePath).Body, server.diner.User.ID)
}

func TestPhotoIsServedWithoutItsGPSTag(t *testing.T) {
	server, _, photoID := startWithApprovedPhoto(t)

	response := server.Get(t, "/diner-photos/"+photoID)

	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.NotContains(t, response.Body, imagetest.GPSLatitude)
	assert.NotContains(t, response.Body, "Exif")
}

func TestPhotoIsServedUpright(t *testing.T) {
	server, _, photoID := startWithApprovedPhoto(t)

	served := imagetest.DecodeImage(t, []byte(server.Get(t, "/diner-photos/"+photoID).Body))

	assert.Equal(t, image.Pt(32, 64), served.Rect.Size())
	assert.Less(t, served.NRGBAAt(16, 8).G, served.NRGBAAt(16, 56).G)
}

func TestPendingPhotoIsServedOnlyToModerators(t *testing.T) {
	server := startWithWorker(t)

	photoID := server.addPendingPhoto(t)

	server.requirePhotoNotServed(t, photoID)
	assert.Equal(t, signInPath, server.Get(t, "/moderation/photos/"+photoID).Header.Get("Location"))
	assert.NotEmpty(t, server.signInModerator(t).getBody(t, "/moderation/photos/"+photoID))
}

func TestOriginalIsNeverServedEvenIfApprovalIsPosted(t *testing.T) {
	server := startWithoutWorker(t, nil)
	moderator := server.signInModerator(t)
	photoID := server.uploadPhoto(t)

	moderator.postForm(t, "/moderation/approve-photo/"+photoID)

	server.requirePhotoNotServed(t, photoID)
	assert.Equal(t, http.StatusNotFound, moderator.sendRequest(t, http.MethodGet, "/moderation/photos/"+photoID, nil).Status)
}

func TestProcessingDeletesTheOriginal(t *testing.T) {
	server := startWithWorker(t)

	server.addPendingPhoto(t)

	keys := server.listObjectKeys(t)
	require.Len(t, keys, 1)
	assert.Regexp(t, "^photos/", keys[0])
}

func TestUndecodablePhotoIsDeletedWithoutReview(t *testing.T) {
	server := startWithWorker(t)

	requirePhotoID(t, server.sendUpload(t, imagetest.BuildJPEGWithFalseSize(t, 400, 400)))
	server.WaitForJobs(t)

	assert.Empty(t, server.listObjectKeys(t))
	assert.Contains(t, server.signInModerator(t).getBody(t, "/moderation"), "No photos are waiting")
}

func TestPlaceListsTheLatestTenPhotosOfEachKind(t *testing.T) {
	server := startWithoutWorker(t, nil)
	certificateID := requirePhotoID(t, server.Send(t, server.diner.BuildUploadRequest(t, "certificate", buildDistinctFile(t, 0))))
	newestFirst := []string{certificateID}
	for index := range 11 {
		server.Clock.Advance(3 * time.Hour)
		newestFirst = slices.Insert(newestFirst, 0, requirePhotoID(t, server.sendUpload(t, buildDistinctFile(t, index))))
	}
	server.startWorker(t)
	moderator := server.signInModerator(t)
	for range newestFirst {
		moderator.pressButton(t, "Approve")
	}

	var listedIDs []string
	for _, photo := range server.getPlace(t).DinerPhotos {
		listedIDs = append(listedIDs, photo.PhotoID)
	}

	assert.Equal(t, append(newestFirst[:10], certificateID), listedIDs)
}

func TestAccountDeletionDeletesItsPhotosAndTheirObjects(t *testing.T) {
	server, _, photoID := startWithApprovedPhoto(t)
	server.signInOtherDiner(t).submitReport(t, buildPhotoReport(photoID))

	server.deleteAccount(t)

	server.requirePhotoNotServed(t, photoID)
	server.WaitForJobs(t)
	assert.Empty(t, server.listObjectKeys(t))
}

func TestAccountDeletionDeletesAnUnprocessedOriginal(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.uploadPhoto(t)

	server.deleteAccount(t)
	server.startWorker(t)

	assert.Empty(t, server.listObjectKeys(t))
}

func TestAccountDeletionKeepsThePhotosOfOthers(t *testing.T) {
	server, _, photoID := startWithApprovedPhoto(t)
	other := server.signInOtherDiner(t)
	other.addPendingPhoto(t)

	other.deleteAccount(t)
	server.runSchedulesAfter(t, day)

	assert.Equal(t, http.StatusOK, server.Get(t, "/diner-photos/"+photoID).Status)
}
