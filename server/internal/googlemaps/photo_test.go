package googlemaps_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/placetest"
	"sumac/internal/googlemaps"
)

func startProviderWithPhoto(t *testing.T) (provider placetest.Provider, photoName string) {
	t.Helper()
	source := placetest.BuildPlace("cafe", 100)
	source.PhotoCount = 1
	provider = placetest.StartProvider(t, source)
	place, err := provider.Client.GetPlace(t.Context(), "cafe")
	require.NoError(t, err)
	return provider, place.Photos[0].Name
}

// downloadFromEchoHost downloads from an image host whose body is the API key that it received.
func downloadFromEchoHost(t *testing.T, contentType string) (googlemaps.Image, error) {
	t.Helper()
	client := connectToHandler(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path != "/image" {
			fmt.Fprintf(writer, `{"photoUri": "http://%s/image"}`, request.Host)
			return
		}
		writer.Header().Set("Content-Type", contentType)
		fmt.Fprint(writer, request.Header.Get("X-Goog-Api-Key"))
	})
	return client.DownloadPhoto(t.Context(), "places/cafe/photos/first", 800)
}

func TestDownloadPhotoReturnsTheImage(t *testing.T) {
	provider, photoName := startProviderWithPhoto(t)

	image, err := provider.Client.DownloadPhoto(t.Context(), photoName, 800)

	require.NoError(t, err)
	assert.Equal(t, "image/svg+xml", image.ContentType)
	assert.Contains(t, string(image.Data), "<svg")
}

func TestDownloadPhotoReportsAnExpiredName(t *testing.T) {
	provider, photoName := startProviderWithPhoto(t)
	provider.Google.ExpirePhotoNames()

	_, err := provider.Client.DownloadPhoto(t.Context(), photoName, 800)

	assert.ErrorIs(t, err, googlemaps.ErrPhotoExpired)
}

func TestImageHostDoesNotReceiveTheKey(t *testing.T) {
	image, err := downloadFromEchoHost(t, "image/jpeg")

	require.NoError(t, err)
	assert.Empty(t, image.Data)
}

func TestDownloadPhotoRefusesOtherContentTypes(t *testing.T) {
	_, err := downloadFromEchoHost(t, "text/html")

	assert.ErrorIs(t, err, googlemaps.ErrUnavailable)
}
