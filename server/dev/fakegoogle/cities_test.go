package fakegoogle

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle/wire"
)

func fetchSuggestions(t *testing.T, body string) []wire.Suggestion {
	return decodeResponse[wire.AutocompleteResponse](t, sendRequest(t, buildServer(), autocompletePath, "", body)).Suggestions
}

func TestAutocompleteReturnsAtMostFiveCities(t *testing.T) {
	assert.Len(t, fetchSuggestions(t, `{"input":"sa"}`), 5)
}

func TestDetailsResolvesASuggestedCity(t *testing.T) {
	cityID := fetchSuggestions(t, `{"input":"par"}`)[0].PlacePrediction.PlaceID

	response := sendRequest(t, buildServer(), "/v1/places/"+cityID, "location", "")

	assert.JSONEq(t, `{"location":`+parisLatLng+`}`, response.Body.String())
}

func TestGeocodingAnswersInTheRequestedLanguage(t *testing.T) {
	for languageCode, expected := range map[string]string{
		"":      "London, United Kingdom",
		"fr-CA": "Londres, Royaume-Uni",
		"ja":    "ロンドン, イギリス",
		"tr":    "Londra, Birleşik Krallık",
		"ar":    "لندن, المملكة المتحدة",
	} {
		response := sendRequest(t, buildServer(), "/v4/geocode/address/london?languageCode="+languageCode, "", "")

		assert.Equal(t, expected, decodeResponse[wire.GeocodeResponse](t, response).Results[0].FormattedAddress)
	}
}

func TestUnknownAddressIsAnEmptyObject(t *testing.T) {
	for _, address := range []string{"zzzzqq", "%2E%2E", "a%2Fb", "%2F%2F"} {
		assert.JSONEq(t, `{}`, sendRequest(t, buildServer(), "/v4/geocode/address/"+address, "", "").Body.String(), address)
	}
}

func TestRouteRunsFromAPositionToAPlaceID(t *testing.T) {
	response := sendRequest(t, buildServer(Place{}), routesPath, "routes.distanceMeters",
		`{"origin":{"location":{"latLng":`+parisLatLng+`}},"destination":{"placeId":"p0"}}`)

	routes := decodeResponse[wire.RouteResponse](t, response).Routes
	require.Len(t, routes, 1)
	assert.InDelta(t, 130, routes[0].DistanceMeters, 30)
}
