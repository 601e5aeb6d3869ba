// Package fakeidentity stands in for Apple's and Google's sign-in. It issues identity tokens with
// its own keys, which the real verifier fetches, and serves Apple's token and revoke endpoints.
package fakeidentity

import (
	"cmp"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"time"

	"sumac/internal/identity"
)

// The audiences of the issued tokens.
const (
	AppleClientID  = "app.sumac.dev"
	GoogleClientID = "sumac-dev.apps.googleusercontent.com"
)

// Server is a running stand-in on a loopback address.
type Server struct {
	// Endpoints is the value for app.Options.IdentityEndpoints.
	Endpoints identity.Endpoints

	httpServer    *httptest.Server
	now           func() time.Time
	teamID        string
	redirectURL   string
	isUnavailable atomic.Bool

	mutex                 sync.Mutex
	subjectByCode         map[string]string
	refreshTokenBySubject map[string]string
}

// Start starts a Server, and puts its client ids and Apple key in environment, which must already
// hold PUBLIC_URL. The caller must call Close.
func Start(environment map[string]string, now func() time.Time) *Server {
	environment["GOOGLE_CLIENT_IDS"] = GoogleClientID
	environment["APPLE_CLIENT_IDS"] = AppleClientID
	environment["APPLE_TEAM_ID"] = cmp.Or(environment["APPLE_TEAM_ID"], "SUMACDEV00")
	environment["APPLE_KEY_ID"] = teamKeyID
	environment["APPLE_PRIVATE_KEY"] = encodeTeamKey()

	server := &Server{
		now:                   now,
		teamID:                environment["APPLE_TEAM_ID"],
		redirectURL:           environment["PUBLIC_URL"] + "/auth/callback",
		subjectByCode:         map[string]string{},
		refreshTokenBySubject: map[string]string{},
	}
	server.httpServer = httptest.NewServer(server.buildHandler())
	server.Endpoints = identity.Endpoints{
		AppleOrigin:   server.httpServer.URL,
		GoogleKeysURL: server.httpServer.URL + "/oauth2/v3/certs",
	}
	return server
}

// Close stops the server.
func (s *Server) Close() { s.httpServer.Close() }

// SetUnavailable makes every endpoint answer 503 while isUnavailable is true.
func (s *Server) SetUnavailable(isUnavailable bool) { s.isUnavailable.Store(isUnavailable) }

func (s *Server) buildHandler() http.HandlerFunc {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /oauth2/v3/certs", issuers[identity.Google].serveKeys)
	mux.HandleFunc("GET /auth/keys", issuers[identity.Apple].serveKeys)
	mux.HandleFunc("POST /auth/token", s.requireClient(s.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", s.requireClient(s.revokeToken))

	return func(writer http.ResponseWriter, request *http.Request) {
		if s.isUnavailable.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		mux.ServeHTTP(writer, request)
	}
}
