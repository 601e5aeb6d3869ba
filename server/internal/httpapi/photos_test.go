package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

// startServerWithPhotos also returns the signed URL of the photo at index 1.
func startServerWithPhotos(t *testing.T) (*apitest.Server, string) {
	t.Helper()
	server := apitest.StartServerWithPlace(t, addEightPhotos)
	return server, getPlaceDetail(t, server).Photos[1].URL
}

func TestPhotoIsServedAsACacheableImage(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)

	response := server.Get(t, photoURL)

	require.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "image/svg+xml", response.Header.Get("Content-Type"))
	assert.Contains(t, response.Header.Get("Cache-Control"), "max-age=604800")
	assert.Contains(t, response.Body, "<svg")
}

func TestPhotoCannotRunScripts(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)

	header := server.Get(t, photoURL).Header

	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Contains(t, header.Get("Content-Security-Policy"), "sandbox")
}

func TestPhotoNeverExposesTheProviderKey(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)

	assert.NotContains(t, fmt.Sprint(photoURL, server.Get(t, photoURL), server.Log), fakegoogle.APIKey)
}

func TestPhotoSignatureIsValidOnlyForItsPlaceAndIndex(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)

	for _, alteredURL := range []string{
		strings.Replace(photoURL, "/photos/1", "/photos/2", 1),
		strings.Replace(photoURL, apitest.PlaceID, "another-place", 1),
		photoURL + "A",
	} {
		apitest.RequireError(t, server.Get(t, alteredURL), http.StatusForbidden, apigen.ErrorCodeInvalidSignature)
	}
	assert.Zero(t, server.Google.CountCalls(fakegoogle.PhotoMedia))
}

func TestExpiredPhotoNamesAreFetchedAgainOnce(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)
	server.Google.ExpirePhotoNames()
	initialCallCount := server.Google.CountCalls(fakegoogle.Details)

	for range 2 {
		assert.Equal(t, http.StatusOK, server.Get(t, photoURL).Status)
	}
	assert.Equal(t, initialCallCount+1, server.Google.CountCalls(fakegoogle.Details))
}

func TestPhotoThatTheProviderRemovedIsNotFound(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)
	server.Catalog.Put(apitest.BuildPlace())
	server.Google.ExpirePhotoNames()

	apitest.RequireError(t, server.Get(t, photoURL), http.StatusNotFound, apigen.ErrorCodeNotFound)
}

func TestFailedPhotoIsNotCacheable(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)
	server.Google.SetFault(fakegoogle.FaultQuota)

	response := server.Get(t, photoURL)

	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
