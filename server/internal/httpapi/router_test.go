package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
)

const previewOrigin = "https://preview.example"

func sendPreflight(t *testing.T, allowedOrigins string) http.Header {
	t.Helper()
	server := apitest.StartServer(t, apitest.Options{Environment: map[string]string{"CORS_ALLOWED_ORIGINS": allowedOrigins}})
	headers := map[string]string{"Origin": previewOrigin, "Access-Control-Request-Method": http.MethodGet}
	return server.Send(t, apitest.NewRequest(t, http.MethodOptions, placePath, headers)).Header
}

func TestAllowedOriginMaySendAuthorization(t *testing.T) {
	t.Parallel()
	header := sendPreflight(t, previewOrigin)

	assert.Equal(t, previewOrigin, header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestNoOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()
	assert.Empty(t, sendPreflight(t, "").Get("Access-Control-Allow-Origin"))
}

func TestJSONIsCompressedButPhotosAreNot(t *testing.T) {
	t.Parallel()
	server, photoURL := startServerWithPhotos(t)

	for target, expectedEncoding := range map[string]string{placePath: "gzip", photoURL: ""} {
		response := server.Send(t, apitest.NewRequest(t, http.MethodGet, target, map[string]string{"Accept-Encoding": "gzip"}))
		assert.Equal(t, expectedEncoding, response.Header.Get("Content-Encoding"), target)
	}
}
