package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

func geocodeCity(t *testing.T, server *apitest.Server, text string) *apigen.City {
	t.Helper()
	return apitest.GetJSON[apigen.GeocodeCity200JSONResponse](t, server, "/geocode?query="+url.QueryEscape(text)).City
}

func suggestCities(t *testing.T, server *apitest.Server, queryString string) []apigen.CitySuggestion {
	t.Helper()
	return apitest.GetJSON[apigen.SuggestCities200JSONResponse](t, server, "/cities/suggestions?"+queryString).Suggestions
}

func TestGeocodeReturnsTheCityWithItsRegionAndCenter(t *testing.T) {
	t.Parallel()
	city := geocodeCity(t, apitest.StartServer(t, apitest.Options{}), "tokyo")

	require.NotNil(t, city)
	assert.Equal(t, "Tokyo", city.Name)
	assert.Equal(t, "Japan", city.Region)
	assert.InDelta(t, 35.68, city.Lat, 0.1)
	assert.InDelta(t, 139.7, city.Lng, 0.1)
}

func TestSpellingVariantsFindTheSameCity(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})

	for name, variants := range map[string][]string{
		"Istanbul":  {"İstanbul", "istanbul", "ISTANBUL", " Istanbul "},
		"São Paulo": {"Sao Paulo", "sao   paulo", "Sa\u0303o Paulo"},
		"Tokyo":     {"東京"},
	} {
		expected := geocodeCity(t, server, name)
		require.NotNil(t, expected, name)
		for _, variant := range variants {
			assert.Equal(t, expected, geocodeCity(t, server, variant), variant)
			assert.Equal(t, name, suggestCities(t, server, "query="+url.QueryEscape(variant))[0].Name, variant)
		}
	}
}

func TestUnknownCityNameIsAnEmptyResult(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})

	assert.Nil(t, geocodeCity(t, server, "zzzzqq"))
	assert.Empty(t, suggestCities(t, server, "query=zzzzqq"))
}

func TestCityQueryWithURLSyntaxStaysText(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})

	for _, text := range []string{"..", "zq/zq", "zq?key=1#", "100%"} {
		assert.Nil(t, geocodeCity(t, server, text), text)
	}
}

func TestCityQueryHasTwoToEightyCharactersAfterTrimming(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})

	for text, expectedStatus := range map[string]int{
		"":                                  http.StatusBadRequest,
		"  a  ":                             http.StatusBadRequest,
		"東":                                 http.StatusBadRequest,
		"東京":                                http.StatusOK,
		strings.Repeat("東", 30):             http.StatusOK,
		" " + strings.Repeat("a", 80) + " ": http.StatusOK,
		strings.Repeat("a", 81):             http.StatusBadRequest,
	} {
		for _, path := range []string{"/geocode", "/cities/suggestions"} {
			assert.Equal(t, expectedStatus, server.Get(t, path+"?query="+url.QueryEscape(text)).Status, "%s %q", path, text)
		}
	}
}

func TestSuggestedCityResolvesToItsCenter(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})
	suggestion := suggestCities(t, server, "query=pari")[0]

	center := apitest.GetJSON[apigen.Coordinates](t, server, "/cities/"+suggestion.CityID)

	assert.Equal(t, "Paris", suggestion.Name)
	assert.Contains(t, suggestion.Region, "France")
	assert.InDelta(t, 48.86, center.Lat, 0.1)
	assert.InDelta(t, 2.35, center.Lng, 0.1)
}

func TestSuggestionsAndCenterShareOneBillingSession(t *testing.T) {
	t.Parallel()
	const sessionID = "3f2b8c1e-5d4a-4c7b-9e6f-0a1b2c3d4e5f"
	server := apitest.StartServer(t, apitest.Options{})

	suggestion := suggestCities(t, server, "query=pari&autocompleteSession="+sessionID)[0]
	server.Get(t, "/cities/"+suggestion.CityID+"?autocompleteSession="+sessionID)

	assert.Contains(t, server.Google.ListRequests(fakegoogle.Autocomplete)[0].Body, sessionID)
	assert.Equal(t, sessionID, server.Google.ListRequests(fakegoogle.Details)[0].Query.Get("sessionToken"))
}

func TestCityLookupsPassTheLanguageToTheProvider(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.Options{})

	suggestCities(t, server, "query=lon&language=fr")
	server.Get(t, "/geocode?query=london&language=ja")

	assert.Contains(t, server.Google.ListRequests(fakegoogle.Autocomplete)[0].Body, `"languageCode":"fr"`)
	assert.Equal(t, "ja", server.Google.ListRequests(fakegoogle.Geocode)[0].Query.Get("languageCode"))
}

func TestCenterOfAnUnknownCityIsNotFound(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t, apitest.Options{}).Get(t, "/cities/never-issued")

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodeCityNotFound)
}
