// Package apitest starts the real server for a test, on its own database and with its own
// stand-ins, and checks every response against openapi.yaml.
package apitest

import (
	"cmp"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakeidentity"
	"sumac/dev/fakes3"
	"sumac/dev/fakesmtp"
	"sumac/dev/sandboxbilling"
	"sumac/internal/app"
	"sumac/internal/billing"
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
	// ReceiptVerifier replaces the sandbox's.
	ReceiptVerifier billing.Verifier
}

// Server is a running test server and its stand-ins.
type Server struct {
	App         *app.App
	Catalog     *fakegoogle.FixedCatalog
	Google      *fakegoogle.Server
	Identity    *fakeidentity.Server
	Redis       *miniredis.Miniredis
	Storage     *fakes3.Server
	Mail        *fakesmtp.Server
	Clock       *Clock
	Log         *LogBuffer
	DatabaseURL string
	// Environment holds the settings by variable name.
	Environment map[string]string

	settings        config.Config
	receiptVerifier billing.Verifier
}

// StartServer returns a server that stops when the test ends.
func StartServer(tb testing.TB, options Options) *Server {
	tb.Helper()
	server := &Server{
		Catalog:     fakegoogle.NewFixedCatalog(options.Places...),
		Redis:       miniredis.RunT(tb),
		Clock:       &Clock{now: StartTime},
		Log:         &LogBuffer{},
		DatabaseURL: databasetest.Create(tb),
	}
	server.Google = fakegoogle.New(server.Catalog)
	server.Google.Now = server.Clock.Now
	server.receiptVerifier = cmp.Or[billing.Verifier](options.ReceiptVerifier, sandboxbilling.Verifier{Now: server.Clock.Now})

	environment := map[string]string{
		"DATABASE_URL":             server.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databasetest.MaxConnections),
		"REDIS_URL":                "redis://" + server.Redis.Addr(),
		"PUBLIC_URL":               PublicURL,
		"RATE_LIMIT_PER_MINUTE":    "1000000",
		"PROVIDER_DAILY_BUDGET":    "1000000",
		"SIGNING_SECRET":           "signing-secret-of-the-test-server",
		"GOOGLE_MAPS_API_KEY":      fakegoogle.APIKey,
		"GOOGLE_MAPS_BASE_URL":     serveOnLoopback(tb, server.Google),
	}
	server.Identity = fakeidentity.Start(environment, server.Clock.Now)
	tb.Cleanup(server.Identity.Close)
	server.startJobStandIns(tb, environment)
	server.Environment = environment
	return server.StartInstanceWith(tb, options.Environment)
}

// StartInstance returns another instance with the same settings, database, clock and stand-ins.
func (s *Server) StartInstance(tb testing.TB) *Server {
	tb.Helper()
	return s.StartInstanceWith(tb, nil)
}

// StartInstanceWith is StartInstance with overrides of settings, by variable name.
func (s *Server) StartInstanceWith(tb testing.TB, overrides map[string]string) *Server {
	tb.Helper()
	instance := *s
	instance.Log = &LogBuffer{}
	instance.Environment = maps.Clone(s.Environment)
	maps.Copy(instance.Environment, overrides)

	var err error
	instance.settings, err = config.Load(instance.Environment)
	require.NoError(tb, err)
	instance.App, err = app.New(tb.Context(), instance.settings, app.Options{
		Logger:            slog.New(slog.NewTextHandler(instance.Log, nil)),
		Now:               s.Clock.Now,
		IdentityEndpoints: s.Identity.Endpoints,
		ReceiptVerifier:   s.receiptVerifier,
		PasswordHashCost:  bcrypt.MinCost,
		JobPollInterval:   20 * time.Millisecond,
	})
	require.NoError(tb, err)
	tb.Cleanup(func() {
		if tb.Failed() {
			tb.Logf("server log:\n%s", instance.Log)
		}
		require.NoError(tb, instance.App.Close())
	})
	return &instance
}

func serveOnLoopback(tb testing.TB, handler http.Handler) string {
	tb.Helper()
	server := httptest.NewServer(handler)
	tb.Cleanup(server.Close)
	return server.URL
}
