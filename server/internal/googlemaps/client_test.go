package googlemaps_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
)

var searchArea = geo.Circle{Center: placetest.Center, RadiusM: 1000}

func TestSearchTextContinuesFromAPageToken(t *testing.T) {
	provider := placetest.StartProvider(t, placetest.ScatterPlaces(searchArea, 25, "halal_restaurant")...)
	request := googlemaps.TextSearchRequest{Text: "halal restaurant", Bias: searchArea}
	firstPage, err := provider.Client.SearchText(t.Context(), request)
	require.NoError(t, err)

	request.PageToken = firstPage.NextPageToken
	secondPage, err := provider.Client.SearchText(t.Context(), request)

	require.NoError(t, err)
	assert.True(t, firstPage.IsFull)
	assert.Len(t, secondPage.Places, 5)
	assert.Empty(t, secondPage.NextPageToken)
}

func TestSearchNearbyReturnsTheRequestedTypesInsideTheCircle(t *testing.T) {
	provider := placetest.StartProvider(t,
		placetest.BuildPlace("sushi", 100, "sushi_restaurant"),
		placetest.BuildPlace("pizza", 200, "pizza_restaurant"),
		placetest.BuildPlace("distant-sushi", 1100, "sushi_restaurant"))

	page, err := provider.Client.SearchNearby(t.Context(), searchArea, []string{"sushi_restaurant"})

	require.NoError(t, err)
	require.Len(t, page.Places, 1)
	assert.Equal(t, "sushi", page.Places[0].ID)
}

func TestSearchReturnsTheSameFieldsAsDetails(t *testing.T) {
	source := placetest.BuildPlace("cafe", 100)
	source.PhotoCount = 3
	source.Reviews = []fakegoogle.Review{{Author: "Ada Lovelace", Rating: 5, Text: "Good."}}
	provider := placetest.StartProvider(t, source)
	expected, err := provider.Client.GetPlace(t.Context(), "cafe")
	require.NoError(t, err)

	page, err := provider.Client.SearchText(t.Context(), googlemaps.TextSearchRequest{Text: "cafe", Bias: searchArea})

	require.NoError(t, err)
	assert.Equal(t, []googlemaps.Place{expected}, page.Places)
}

func TestSuggestCitiesSplitsNameAndRegion(t *testing.T) {
	provider := placetest.StartProvider(t)

	cities, err := provider.Client.SuggestCities(t.Context(), googlemaps.AutocompleteRequest{Input: "Pari"})

	require.NoError(t, err)
	assert.Contains(t, cities, googlemaps.CitySuggestion{PlaceID: "city_paris_fr", Name: "Paris", Region: "France"})
}

func TestSuggestCitiesSendsTheSessionAndAGlobalBias(t *testing.T) {
	provider := placetest.StartProvider(t)

	_, err := provider.Client.SuggestCities(t.Context(),
		googlemaps.AutocompleteRequest{Input: "Pari", Language: "fr", SessionToken: "session"})

	require.NoError(t, err)
	assert.JSONEq(t, `{
		"input": "Pari", "languageCode": "fr", "sessionToken": "session", "includedPrimaryTypes": ["(cities)"],
		"locationBias": {"rectangle": {
			"low": {"latitude": -90, "longitude": -180}, "high": {"latitude": 90, "longitude": 180}
		}}
	}`, provider.Google.ListRequests(fakegoogle.Autocomplete)[0].Body)
}

func TestGetLocationRequestsOnlyTheLocation(t *testing.T) {
	provider := placetest.StartProvider(t)

	location, err := provider.Client.GetLocation(t.Context(), "city_paris_fr", "")

	require.NoError(t, err)
	assert.Equal(t, geo.Point{Lat: 48.8566, Lng: 2.3522}, location)
	assert.Equal(t, "location", provider.Google.ListRequests(fakegoogle.Details)[0].FieldMask)
}

func TestGeocodeAddressReturnsAddressComponents(t *testing.T) {
	provider := placetest.StartProvider(t)

	results, err := provider.Client.GeocodeAddress(t.Context(), "São Paulo", "en")

	require.NoError(t, err)
	require.Len(t, results, 1)
	assert.Equal(t, "BR", results[0].AddressComponents.FindByType("postal_town", "country").ShortText)
}

func TestGeocodeAddressEscapesURLSyntax(t *testing.T) {
	provider := placetest.StartProvider(t)

	for index, address := range []string{"..", "a/../b", "a?b=c#d", "100% a:b"} {
		_, err := provider.Client.GeocodeAddress(t.Context(), address, "")

		require.NoError(t, err)
		assert.Equal(t, "/v4/geocode/address/"+address, provider.Google.ListRequests(fakegoogle.Geocode)[index].Path)
	}
}

func computeWalkingRoute(t *testing.T, distanceM float64) (googlemaps.Route, error) {
	t.Helper()
	provider := placetest.StartProvider(t, placetest.BuildPlace("cafe", distanceM))
	return provider.Client.ComputeRoute(t.Context(), googlemaps.RouteRequest{
		Origin: placetest.Center, DestinationPlaceID: "cafe", Mode: googlemaps.TravelModeWalk, Language: "en",
	})
}

func TestComputeRouteReturnsEveryPartOfTheRoute(t *testing.T) {
	route, err := computeWalkingRoute(t, 800)

	require.NoError(t, err)
	assert.Positive(t, route.Duration)
	assert.GreaterOrEqual(t, route.DistanceM, 790)
	assert.NotEmpty(t, route.Polyline)
	assert.NotEmpty(t, route.Steps[0].Instruction)
	assert.NotEmpty(t, route.Warnings)
}

func TestComputeRouteReportsThatNoRouteExists(t *testing.T) {
	_, err := computeWalkingRoute(t, 2_000_000)

	assert.ErrorIs(t, err, googlemaps.ErrNoRoute)
}
