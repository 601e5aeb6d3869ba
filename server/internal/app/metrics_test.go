package app_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/faultproxy"
)

func scrapeMetrics(t *testing.T, server *apitest.Server) string {
	t.Helper()
	require.NoError(t, server.App.StartMetricsServer(t.Context(), "127.0.0.1:0"))
	response := apitest.FetchURL(t, server.Log.WaitForOrigin(t, "metrics listening")+"/metrics")
	require.Equal(t, http.StatusOK, response.Status)
	return response.Body
}

func TestLatencyIsRecordedByRoutePattern(t *testing.T) {
	server := startServer(t, nil)

	server.Get(t, "/places/first")
	server.Get(t, "/places/second")

	assert.Contains(t, scrapeMetrics(t, server),
		`sumac_http_request_duration_seconds_count{method="GET",route="/places/:placeId",status="404"} 2`)
}

func TestUnmatchedRequestsShareOneSeries(t *testing.T) {
	server := startServer(t, nil)

	server.Get(t, "/unknown")
	server.Send(t, apitest.NewRequest(t, "PURGE", placePath, nil))

	assert.Contains(t, scrapeMetrics(t, server), `_count{method="any",route="unmatched",status="404"} 2`)
}

func TestSearchesAreCountedByCacheResult(t *testing.T) {
	server := startServer(t, nil)
	for range 3 {
		searchPlaces(t, server)
	}
	server.Clock.Set(apitest.StartTime.AddDate(0, 0, 2))
	server.Google.SetFault(fakegoogle.FaultQuota)
	searchPlaces(t, server)

	exposition := scrapeMetrics(t, server)

	assert.Contains(t, exposition, `sumac_searches_total{cache="miss"} 1`)
	assert.Contains(t, exposition, `sumac_searches_total{cache="hit"} 2`)
	assert.Contains(t, exposition, `sumac_searches_total{cache="stale"} 1`)
}

func TestProviderCallsAreCountedByEndpointAndOutcome(t *testing.T) {
	server := startWithBudget(t)
	server.Get(t, "/places/unknown")
	server.Google.SetFault(fakegoogle.FaultServerError, fakegoogle.Routes)
	for range 7 {
		server.Get(t, directionsTarget)
	}
	exhaustBudget(t, server)

	exposition := scrapeMetrics(t, server)

	for _, expected := range []string{
		`{endpoint="place_details",outcome="rejected"} 1`,
		`{endpoint="route",outcome="failure"} 5`,
		`{endpoint="route",outcome="breaker_open"} 2`,
		`{endpoint="geocode",outcome="success"} 3`,
		`{endpoint="geocode",outcome="budget_exhausted"} 8`,
	} {
		assert.Contains(t, exposition, "sumac_provider_calls_total"+expected)
	}
}

func TestBudgetGaugeIncludesOtherInstances(t *testing.T) {
	server := startWithBudget(t)
	server.Get(t, geocodeTarget)
	server.StartInstance(t).Get(t, geocodeTarget)

	exposition := scrapeMetrics(t, server)

	assert.Contains(t, exposition, "sumac_provider_budget_used_calls 2\n")
	assert.Contains(t, exposition, fmt.Sprintln("sumac_provider_budget_limit_calls", dailyBudget))
}

func TestSocketGaugeCountsOnlyOpenSockets(t *testing.T) {
	server := startServer(t, nil)
	server.OpenSocket(t)
	require.NoError(t, server.OpenSocket(t).Close())
	server.Log.WaitForText(t, "socket closed")

	assert.Contains(t, scrapeMetrics(t, server), "sumac_open_sockets 1\n")
}

func TestMetricsAreServedDuringADatabaseOutage(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)

	proxy.SetMode(faultproxy.Down)

	assert.Contains(t, scrapeMetrics(t, server), "sumac_provider_budget_used_calls NaN")
}

func TestNoLabelHoldsAPositionADietOrAnID(t *testing.T) {
	fixture := startRouteFixture(t)
	fixture.sendRequests(t)

	assert.NotRegexp(t, `(?i)="[^"]*(kosher|48\.85|2\.339|`+apitest.PlaceID+`)`, scrapeMetrics(t, fixture.Server))
}
