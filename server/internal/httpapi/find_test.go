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
	"sumac/dev/placetest"
	"sumac/internal/apigen"
	"sumac/internal/geo"
)

func buildFindTarget(name string) string {
	return strings.Replace(searchTarget, "search", "find", 1) + "&query=" + url.QueryEscape(name)
}

func findByName(t *testing.T, server *apitest.Server, name string) apigen.NameSearchResult {
	t.Helper()
	return apitest.GetJSON[apigen.NameSearchResult](t, server, buildFindTarget(name))
}

func findIDsByName(t *testing.T, server *apitest.Server, name string) []string {
	t.Helper()
	return listNearbyIDs(findByName(t, server, name).Places)
}

// startFindOutage caches two places and lets them go stale while the provider fails.
func startFindOutage(t *testing.T) *apitest.Server {
	t.Helper()
	server := startSearchServer(t, placetest.BuildPlace("pub", 50),
		fakegoogle.Place{ID: "cafe", Name: "Zoë’s Café İstanbul", Location: placetest.Center})
	searchPlaces(t, server, "")
	server.Clock.Advance(2 * day)
	server.Google.SetFault(fakegoogle.FaultQuota)
	return server
}

func TestFindListsRestaurantsOfThatNameNearestFirst(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("Olive-Tree", 8000), placetest.BuildPlace("Olive-Grove", 200),
		placetest.BuildPlace("Fig", 100))

	assert.Equal(t, []string{"Olive-Grove", "Olive-Tree"}, findIDsByName(t, server, " OLIVE "))
}

func TestFindOmitsShopsClosedPlacesAndOtherCities(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("Olive-Shop", 100, "grocery_store"),
		placetest.BuildPlace("Olive-Closed", 200), placetest.BuildPlace("Olive-Far", 31_000))
	server.Catalog.ClosePlace("Olive-Closed")

	assert.Empty(t, findIDsByName(t, server, "olive"))
}

func TestFindPutsMatchingNamesBeforeTheProvidersOtherResults(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("Kyoto", 100, "ramen_restaurant"), placetest.BuildPlace("Ramen-Bar", 900))

	assert.Equal(t, []string{"Ramen-Bar", "Kyoto"}, findIDsByName(t, server, "ramen"))
}

func TestFindTreatsADietOnlyAsAName(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("Greens", 5000, "vegan_restaurant"), placetest.BuildPlace("Vegan-Hut", 900))

	assert.Equal(t, []string{"Vegan-Hut"}, findIDsByName(t, server, "vegan"))
}

func TestFindReturnsTenPlacesFromOneProviderCall(t *testing.T) {
	server := startSearchServer(t, placetest.ScatterPlaces(geo.Circle{Center: placetest.Center, RadiusM: 900}, 30, "bistro")...)

	assert.Len(t, findIDsByName(t, server, "bistro"), 10)
	assert.Equal(t, 1, server.Google.CountCalls())
}

func TestFoundPlaceOpensFromTheCache(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace(apitest.PlaceID, 100))
	findByName(t, server, "zaatar")

	getPlaceDetail(t, server)

	assert.Zero(t, server.Google.CountCalls(fakegoogle.Details))
}

func TestFindSendsTheProviderARoundedCentre(t *testing.T) {
	server := startSearchServer(t)

	apitest.GetJSON[apigen.NameSearchResult](t, server, "/places/find?query=olive&centerLat=51.50049&centerLng=-0.12345")

	assert.Contains(t, server.Google.ListRequests(fakegoogle.TextSearch)[0].Body, `{"latitude":51.5,"longitude":-0.123}`)
}

func TestFindAnswersFromTheCacheWhenTheProviderFails(t *testing.T) {
	server := startFindOutage(t)

	for _, name := range []string{"zoes cafe", "ZOE'S", "istanbul  café", "Istan"} {
		result := findByName(t, server, name)

		require.Equal(t, []string{"cafe"}, listNearbyIDs(result.Places), name)
		assert.True(t, result.IsStale)
	}
}

func TestFindIsUnavailableWhenTheProviderFailsAndNoCachedNameFits(t *testing.T) {
	response := startFindOutage(t).Get(t, buildFindTarget("olive"))

	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
}

func TestFindMatchesNothingForPunctuation(t *testing.T) {
	assert.Empty(t, findIDsByName(t, startFindOutage(t), "%_"))
}

func TestFindRefusesAQueryOfTheWrongLength(t *testing.T) {
	server := startSearchServer(t)

	for _, name := range []string{" a ", strings.Repeat("a", 81)} {
		apitest.RequireError(t, server.Get(t, buildFindTarget(name)), http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
	}
}
