// Package apitest starts the real server for a test, on its own database and with the Google
// stand-in, and checks every response against openapi.yaml.
package apitest

import (
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/internal/app"
	"sumac/internal/config"
	"sumac/internal/database/databasetest"
)

// PublicURL is the PUBLIC_URL of a test server.
const PublicURL = "https://sumac.example"

// StartTime is the initial time of a test server's clock, a Thursday.
var StartTime = time.Date(2027, time.January, 14, 12, 0, 0, 0, time.UTC)

// Options customizes a test server. The zero value is valid.
type Options struct {
	// Places is the initial content of Server.Catalog.
	Places []fakegoogle.Place
	// Environment overrides settings by variable name.
	Environment map[string]string
}

// Server is a running test server and its stand-ins.
type Server struct {
	App         *app.App
	Catalog     *fakegoogle.FixedCatalog
	Google      *fakegoogle.Server
	Clock       *Clock
	Log         *LogBuffer
	DatabaseURL string
}

// StartServer returns a server that stops when the test ends.
func StartServer(tb testing.TB, options Options) *Server {
	tb.Helper()
	server := &Server{
		Catalog:     fakegoogle.NewFixedCatalog(options.Places...),
		Clock:       &Clock{now: StartTime},
		Log:         &LogBuffer{},
		DatabaseURL: databasetest.Create(tb),
	}
	server.Google = fakegoogle.New(server.Catalog)
	server.Google.Now = server.Clock.Now

	environment := map[string]string{
		"DATABASE_URL":             server.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databasetest.MaxConnections),
		"PUBLIC_URL":               PublicURL,
		"RATE_LIMIT_PER_MINUTE":    "1000000",
		"SIGNING_SECRET":           "signing-secret-of-the-test-server",
		"GOOGLE_MAPS_API_KEY":      fakegoogle.APIKey,
		"GOOGLE_MAPS_BASE_URL":     serveOnLoopback(tb, server.Google),
	}
	maps.Copy(environment, options.Environment)
	settings, err := config.Load(environment)
	require.NoError(tb, err)

	server.App, err = app.New(tb.Context(), settings, app.Options{
		Logger: slog.New(slog.NewTextHandler(server.Log, nil)),
		Now:    server.Clock.Now,
	})
	require.NoError(tb, err)
	tb.Cleanup(func() {
		if tb.Failed() {
			tb.Logf("server log:\n%s", server.Log)
		}
		require.NoError(tb, server.App.Close())
	})
	return server
}

func serveOnLoopback(tb testing.TB, handler http.Handler) string {
	tb.Helper()
	server := httptest.NewServer(handler)
	tb.Cleanup(server.Close)
	return server.URL
}
