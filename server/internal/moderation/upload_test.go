package moderation_test

import (
	"io"
	"net/http"
	"runtime"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/dev/imagetest"
	"sumac/internal/apigen"
)

const (
	maxPhotoBytes       = 10 << 20
	maxDailyUploadCount = 10
)

func startAtUploadLimit(t *testing.T) fixture {
	t.Helper()
	server := startWithoutWorker(t, nil)
	for index := range maxDailyUploadCount {
		requirePhotoID(t, server.sendUpload(t, buildDistinctFile(t, index)))
	}
	return server
}

func TestRefusedFileGetsItsOwnErrorAndIsNotStored(t *testing.T) {
	server := startWithoutWorker(t, nil)
	valid := imagetest.BuildCameraJPEG(t)
	for name, testCase := range map[string]struct {
		file   []byte
		status int
		code   apigen.ErrorCode
	}{
		"GIF named .jpg":  {imagetest.BuildFile(t, imaging.GIF, 8, 8), 415, apigen.ErrorCodePhotoTypeUnsupported},
		"truncated":       {valid[:len(valid)-10], 422, apigen.ErrorCodePhotoCorrupt},
		"too many pixels": {imagetest.BuildJPEGWithFalseSize(t, 10_000, 10_000), 422, apigen.ErrorCodePhotoTooManyPixels},
		"one byte over":   {imagetest.PadFile(valid, maxPhotoBytes+1), 413, apigen.ErrorCodePhotoTooLarge},
		"twice the limit": {imagetest.PadFile(valid, 2*maxPhotoBytes), 413, apigen.ErrorCodePhotoTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, server.sendUpload(t, testCase.file), testCase.status, testCase.code)
			assert.Empty(t, server.listObjectKeys(t))
		})
	}
}

func TestFileOfExactlyTheLimitIsAccepted(t *testing.T) {
	server := startWithoutWorker(t, nil)

	response := server.sendUpload(t, imagetest.PadFile(imagetest.BuildCameraJPEG(t), maxPhotoBytes))

	assert.Equal(t, http.StatusAccepted, response.Status)
}

// This test is not parallel, because it counts the allocations of the whole process.
func TestUploadIsNeverHeldInMemory(t *testing.T) {
	server := apitest.StartServerWithPlace(t)
	file := imagetest.PadFile(imagetest.BuildCameraJPEG(t), maxPhotoBytes)
	request := server.SignIn(t, "diner").BuildUploadRequest(t, "menu", file)
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	requirePhotoID(t, server.Send(t, request))
	runtime.ReadMemStats(&after)

	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxPhotoBytes))
}

func TestMalformedFormIsAnInvalidRequest(t *testing.T) {
	server := startWithoutWorker(t, nil)
	file := imagetest.BuildCameraJPEG(t)
	interrupted := server.diner.BuildUploadRequest(t, "menu", file)
	interrupted.Body = io.NopCloser(io.LimitReader(interrupted.Body, 400))
	mislabelled := server.diner.BuildUploadRequest(t, "menu", file)
	mislabelled.Header.Set("Content-Type", "application/json")
	for name, request := range map[string]*http.Request{
		"unknown kind":     server.diner.BuildUploadRequest(t, "selfie", file),
		"no file":          server.diner.BuildUploadRequest(t, "menu"),
		"two files":        server.diner.BuildUploadRequest(t, "menu", file, file),
		"interrupted body": interrupted,
		"not multipart":    mislabelled,
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, server.Send(t, request), http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
		})
	}
}

func TestUploadRequiresASession(t *testing.T) {
	server := startWithoutWorker(t, nil)
	request := server.diner.BuildUploadRequest(t, "menu", imagetest.BuildCameraJPEG(t))
	request.Header.Del("Authorization")

	apitest.RequireError(t, server.Send(t, request), http.StatusUnauthorized, apigen.ErrorCodeUnauthorized)
}

func TestUploadForAnUnknownPlaceIsRefused(t *testing.T) {
	server := startWithoutWorker(t, nil)
	server.Catalog.Retire(apitest.PlaceID)

	response := server.sendUpload(t, imagetest.BuildCameraJPEG(t))

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodePlaceNotFound)
}

func TestRepeatedUploadReturnsTheSamePhoto(t *testing.T) {
	server := startWithoutWorker(t, nil)
	photoID := server.uploadPhoto(t)

	assert.Equal(t, photoID, server.uploadPhoto(t))
	assert.Len(t, server.listObjectKeys(t), 1)
}

func TestUploadPastTheDailyLimitIsRefused(t *testing.T) {
	response := startAtUploadLimit(t).sendUpload(t, imagetest.BuildCameraJPEG(t))

	apitest.RequireError(t, response, http.StatusTooManyRequests, apigen.ErrorCodePhotoLimitReached)
}

func TestUploadLimitEndsAfterADay(t *testing.T) {
	server := startAtUploadLimit(t)

	server.Clock.Advance(day)

	assert.Equal(t, http.StatusAccepted, server.sendUpload(t, imagetest.BuildCameraJPEG(t)).Status)
}

func TestConcurrentUploadsCannotExceedTheDailyLimit(t *testing.T) {
	server := startWithoutWorker(t, nil)
	var uploads sync.WaitGroup
	for index := range 2 * maxDailyUploadCount {
		request := server.diner.BuildUploadRequest(t, "menu", buildDistinctFile(t, index))
		uploads.Go(func() { server.Send(t, request) })
	}
	uploads.Wait()

	server.runSchedulesAfter(t, day)

	assert.Equal(t, maxDailyUploadCount, server.CountRows(t, "diner_photos"))
	assert.Len(t, server.listObjectKeys(t), maxDailyUploadCount)
}
