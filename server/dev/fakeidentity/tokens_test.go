package fakeidentity_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func requestToken(t *testing.T, server *apitest.Server, provider string) apitest.Response {
	t.Helper()
	return server.Post(t, "/dev/identity-tokens",
		map[string]string{"provider": provider, "subject": "subject", "nonceHash": apitest.HashNonce(provider + "-nonce")})
}

func startDevServer(t *testing.T) *apitest.Server {
	t.Helper()
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	server.Identity.RegisterRoutes(server.App.Router)
	return server
}

func TestIssuedTokenPassesTheRealVerifier(t *testing.T) {
	server := startDevServer(t)

	for _, provider := range []string{"apple", "google"} {
		request := apitest.DecodeJSON[apigen.AppleSignInRequest](t, requestToken(t, server, provider), http.StatusOK)
		request.Nonce = provider + "-nonce"

		user := server.RequireSession(t, server.Post(t, "/auth/"+provider, request)).User
		assert.Equal(t, apigen.AuthProvider(provider), user.AuthProvider)
	}
	assert.NotEmpty(t, server.Identity.GetRefreshToken("subject"))
}

func TestUnknownProviderIsRefused(t *testing.T) {
	apitest.RequireError(t, requestToken(t, startDevServer(t), "other"), http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
}

func TestRouteExistsOnlyIfTheEntryPointAddsIt(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, requestToken(t, apitest.StartServer(t, apitest.Options{}), "google").Status)
}
