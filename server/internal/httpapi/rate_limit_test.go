package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

// startExhaustedServer returns a server whose limit of one request is used, and that response.
func startExhaustedServer(t *testing.T, trustedProxies string) (*apitest.Server, apigen.PlaceDetail) {
	t.Helper()
	server := apitest.StartServer(t, apitest.Options{
		Places:      []fakegoogle.Place{apitest.BuildPlace(addEightPhotos)},
		Environment: map[string]string{"RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": trustedProxies},
	})
	return server, getPlaceDetail(t, server)
}

func sendForwardedRequest(t *testing.T, server *apitest.Server) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.NewRequest(t, http.MethodGet, placePath, map[string]string{"X-Forwarded-For": "203.0.113.7"}))
}

func TestRequestOverTheRateLimitIsRefusedWithRetryAfter(t *testing.T) {
	t.Parallel()
	server, _ := startExhaustedServer(t, "")

	response := server.Get(t, placePath)

	apitest.RequireError(t, response, http.StatusTooManyRequests, apigen.ErrorCodeRateLimited)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestPhotosHaveASeparateLargerRateLimit(t *testing.T) {
	t.Parallel()
	server, detail := startExhaustedServer(t, "")

	for range 10 {
		assert.Equal(t, http.StatusOK, server.Get(t, *detail.PhotoURL).Status)
	}
}

func TestHealthChecksAreNotRateLimited(t *testing.T) {
	t.Parallel()
	server, _ := startExhaustedServer(t, "")

	assert.Equal(t, http.StatusOK, server.Get(t, "/healthz").Status)
	assert.Equal(t, http.StatusOK, server.Get(t, "/readyz").Status)
}

func TestRateLimitIgnoresTheForwardedAddressFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	server, _ := startExhaustedServer(t, "")

	assert.Equal(t, http.StatusTooManyRequests, sendForwardedRequest(t, server).Status)
}

func TestRateLimitUsesTheForwardedAddressFromATrustedProxy(t *testing.T) {
	t.Parallel()
	const httptestPeerAddress = "192.0.2.1"
	server, _ := startExhaustedServer(t, httptestPeerAddress)

	assert.Equal(t, http.StatusOK, sendForwardedRequest(t, server).Status)
}
