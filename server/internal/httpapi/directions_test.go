package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
	"sumac/internal/geo"
)

const directionsPath = "/directions?originLat=48.8512&originLng=2.3391&placeId=" + apitest.PlaceID

func getRoute(t *testing.T, caller apitest.Getter, target string) *apigen.Route {
	t.Helper()
	return apitest.GetJSON[apigen.GetDirections200JSONResponse](t, caller, target).Route
}

func TestFreeRouteHasTimeAndLineButNoSteps(t *testing.T) {
	t.Parallel()
	route := getRoute(t, apitest.StartServerWithPlace(t), directionsPath+"&mode=walk")

	require.NotNil(t, route)
	assert.Positive(t, route.DurationSeconds)
	assert.Positive(t, route.DistanceM)
	assert.NotEmpty(t, route.Polyline)
	assert.Positive(t, route.StepCount)
	assert.Empty(t, route.Steps)
}

func TestDrivingIsFasterThanWalking(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)

	drive, walk := getRoute(t, server, directionsPath+"&mode=drive"), getRoute(t, server, directionsPath+"&mode=walk")

	assert.Less(t, drive.DurationSeconds, walk.DurationSeconds)
}

func TestWalkingRouteHasTheProvidersWarningsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)

	route := getRoute(t, server, directionsPath+"&mode=walk&language=fr")

	assert.NotEmpty(t, route.Warnings)
	assert.Contains(t, server.Google.ListRequests(fakegoogle.Routes)[0].Body, `"languageCode":"fr"`)
}

func TestRouteIsNullWhenTheProviderHasNone(t *testing.T) {
	t.Parallel()
	seoul := geo.Point{Lat: 37.5665, Lng: 126.978}
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) { place.Location = seoul })

	assert.Nil(t, getRoute(t, server, "/directions?originLat=37.56&originLng=126.97&mode=walk&placeId="+apitest.PlaceID))
}

func TestRouteToAnUnknownPlaceIsNotFound(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t, apitest.Options{}).Get(t, directionsPath+"&mode=walk")

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodePlaceNotFound)
}
