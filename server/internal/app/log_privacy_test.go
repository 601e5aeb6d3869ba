package app_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/faultproxy"
	"sumac/internal/database/databasetest"
)

// refuseWritesSQL makes each write fail with a message that quotes the row. Searches still reach
// the provider and store their places, so that the refused row is the one with the position.
const refuseWritesSQL = `
	create function refuse_row() returns trigger language plpgsql as $$
	begin raise 'refused row %', coalesce(new, old); end $$;
	do $$ declare table_name text; begin
		for table_name in select tablename from pg_tables
			where schemaname = 'public' and tablename not in ('provider_usage', 'places', 'place_contents')
		loop
			execute format('create trigger refuse_row before insert or update or delete on %I
				for each row execute function refuse_row()', table_name);
		end loop;
	end $$`

// dropTablesSQL leaves only what authentication reads, so that each handler's own query fails.
const dropTablesSQL = `drop table places, place_contents, coverage_circles, provider_usage, used_nonces,
	preferences, favorites, votes, ratings, diner_photos, reports, blocked_uploaders cascade`

// timePattern matches the time of a record, whose seconds can look like a coordinate.
var timePattern = regexp.MustCompile(`(?m)^time=\S+`)

func assertLogIsPrivate(t *testing.T, fixture *routeFixture) {
	t.Helper()
	log := timePattern.ReplaceAllString(fixture.Log.String(), "")
	assert.NotRegexp(t, `(?i)kosher|48\.85|2\.339`, log)
	for _, variable := range []string{"SIGNING_SECRET", "GOOGLE_MAPS_API_KEY", "S3_SECRET_ACCESS_KEY"} {
		assert.NotContains(t, log, fixture.Environment[variable], variable)
	}
	// Every JWT starts with eyJ, those that the server issues during the requests included.
	for _, credential := range append(fixture.credentials, "eyJ", "PRIVATE KEY") {
		assert.NotContains(t, log, credential)
	}
}

func executeSQL(t *testing.T, fixture *routeFixture, statements string) {
	t.Helper()
	require.NoError(t, databasetest.OpenURL(t, fixture.DatabaseURL).Exec(statements).Error)
}

func TestEveryRouteSucceedsWithoutLoggingAKeyTokenPositionOrDiet(t *testing.T) {
	fixture := startRouteFixture(t)

	fixture.sendRequests(t)

	for _, route := range fixture.App.Router.Routes() {
		successPattern := regexp.MustCompile(fmt.Sprintf("method=%s route=%s status=[123]", route.Method, route.Path))
		assert.True(t, successPattern.MatchString(fixture.Log.String()),
			"routeFixture has no successful request for %s %s", route.Method, route.Path)
	}
	assertLogIsPrivate(t, fixture)
}

func TestNoFailureOfAnyRouteLogsAKeyTokenPositionOrDiet(t *testing.T) {
	for name, fault := range map[string]struct {
		expectedLogText string
		inject          func(t *testing.T, fixture *routeFixture)
	}{
		"invalid request": {"status=400", func(_ *testing.T, fixture *routeFixture) {
			for _, request := range fixture.requests {
				request.URL.RawQuery += "&kosher=" + latitude
			}
		}},
		"expired credentials": {"status=401", func(_ *testing.T, fixture *routeFixture) {
			fixture.Clock.Set(apitest.StartTime.AddDate(1, 0, 0))
		}},
		"refusing providers": {"PERMISSION_DENIED", func(_ *testing.T, fixture *routeFixture) {
			fixture.Google.SetFault(fakegoogle.FaultRefusedKey)
			fixture.Identity.SetUnavailable(true)
			fixture.Storage.IsDown.Store(true)
		}},
		"broken provider response": {"malformed response", func(_ *testing.T, fixture *routeFixture) {
			fixture.Google.SetFault(fakegoogle.FaultBrokenJSON)
		}},
		"database outage": {"failed to connect", func(_ *testing.T, fixture *routeFixture) {
			fixture.databaseProxy.SetMode(faultproxy.Down)
		}},
		"failing reads": {"does not exist", func(t *testing.T, fixture *routeFixture) {
			executeSQL(t, fixture, dropTablesSQL)
		}},
		"SQL errors that quote rows": {"refused row", func(t *testing.T, fixture *routeFixture) {
			executeSQL(t, fixture, refuseWritesSQL)
		}},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := startRouteFixture(t)
			fault.inject(t, fixture)

			fixture.sendRequests(t)

			require.Contains(t, fixture.Log.String(), fault.expectedLogText)
			assertLogIsPrivate(t, fixture)
		})
	}
}

func TestNoPanicOfAnyRouteLogsAKeyTokenPositionOrDiet(t *testing.T) {
	fixture := startRouteFixture(t)

	for _, request := range fixture.requests {
		writer := &panickingWriter{ResponseRecorder: httptest.NewRecorder(), request: request}
		fixture.App.Router.ServeHTTP(writer, request)
		require.Equal(t, http.StatusInternalServerError, writer.Code, request.URL)
	}

	require.Contains(t, fixture.Log.String(), "panic: /places/search")
	assertLogIsPrivate(t, fixture)
}

// panickingWriter panics on its first use, with the URL and the bearer token of request.
type panickingWriter struct {
	*httptest.ResponseRecorder
	request *http.Request
	once    sync.Once
}

func (w *panickingWriter) Header() http.Header {
	w.once.Do(func() { panic(fmt.Sprintln(w.request.URL, w.request.Header.Get("Authorization"))) })
	return w.ResponseRecorder.Header()
}
