package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
	"sumac/internal/geo"
)

var searchTarget = fmt.Sprintf("/places/search?centerLat=%v&centerLng=%v", placetest.Center.Lat, placetest.Center.Lng)

func startSearchServer(t *testing.T, places ...fakegoogle.Place) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t, apitest.Options{Places: places})
}

func searchPlaces(t *testing.T, server *apitest.Server, parameters string) apigen.SearchResult {
	t.Helper()
	return apitest.GetJSON[apigen.SearchResult](t, server, searchTarget+parameters)
}

func searchPlaceIDs(t *testing.T, server *apitest.Server, parameters string) []string {
	t.Helper()
	return listNearbyIDs(searchPlaces(t, server, parameters).Places)
}

func listNearbyIDs(places []apigen.NearbyPlace) (placeIDs []string) {
	for _, found := range places {
		placeIDs = append(placeIDs, found.PlaceID)
	}
	return placeIDs
}

func TestSearchReturnsTheFieldsOfACard(t *testing.T) {
	source := placetest.BuildPlace("sofra", 250, "turkish_restaurant", "halal_restaurant")
	source.Address, source.Locality, source.CountryCode = "1 High St", "London", "GB"
	source.Rating, source.RatingCount = 4.5, 12

	assert.JSONEq(t, `{"radiusM": 3000, "limit": 20, "isStale": false, "isPartial": false, "nearestMatch": null, "places": [{
		"placeId": "sofra", "name": "sofra", "distanceM": 250,
		`+fmt.Sprintf(`"lat": %v, "lng": %v,`, source.Location.Lat, source.Location.Lng)+`
		"address": "1 High St", "locality": "London", "countryCode": "GB", "cuisine": "turkish",
		"businessStatus": "operational", "rating": 4.5, "ratingCount": 12, "photoUrl": null,
		"openIntervals": [], "isAlwaysOpen": false, "hoursValidUntil": null, "utcOffsetMinutes": null,
		"dinerRating": null, "dinerRatingCount": 0,
		"dietTags": [{
			"diet": "halal", "providerSignal": true, "confirmCount": 0, "rejectCount": 0, "state": "unverified",
			"isMatch": true, "isMixed": false, "isDedicated": false, "lastConfirmedAt": null
		}]
	}]}`, startSearchServer(t, source).Get(t, searchTarget).Body)
}

func TestSearchSortsByDistanceThenByNameBeforeTheLimit(t *testing.T) {
	accented := placetest.BuildPlace("eclair", 200)
	accented.Name = "Éclair"
	server := startSearchServer(t, accented, placetest.BuildPlace("Fig", 200), placetest.BuildPlace("apple", 200),
		placetest.BuildPlace("Zest", 100), placetest.BuildPlace("Almond", 300))

	assert.Equal(t, []string{"Zest", "apple", "eclair"}, searchPlaceIDs(t, server, "&limit=3"))
}

func TestSearchClampsTheRadiusToTheFreeTier(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("boundary", 3000), placetest.BuildPlace("outside", 3001))

	result := searchPlaces(t, server, "&radiusM=10000")

	assert.Equal(t, 3000, result.RadiusM)
	assert.Len(t, result.Places, 1)
}

func TestSearchAppliesASmallerRadius(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("inside", 499), placetest.BuildPlace("outside", 501))

	assert.Equal(t, []string{"inside"}, searchPlaceIDs(t, server, "&radiusM=500"))
}

func TestSearchClampsTheLimitToTheFreeTier(t *testing.T) {
	area := geo.Circle{Center: placetest.Center, RadiusM: 1000}
	server := startSearchServer(t, placetest.ScatterPlaces(area, 30, "restaurant")...)

	result := searchPlaces(t, server, "&limit=60")

	assert.Equal(t, 20, result.Limit)
	assert.Len(t, result.Places, 20)
}

func TestSearchCombinesACuisineWithADiet(t *testing.T) {
	server := startSearchServer(t,
		placetest.BuildPlace("both", 100, "ramen_restaurant", "halal_restaurant"),
		placetest.BuildPlace("cuisine-only", 200, "japanese_restaurant"),
		placetest.BuildPlace("diet-only", 300, "thai_restaurant", "halal_restaurant"))

	assert.Equal(t, []string{"both"}, searchPlaceIDs(t, server, "&cuisine=japanese&diets=halal"))
}

func TestSearchOmitsPlacesThatAreOutOfBusiness(t *testing.T) {
	server := startSearchServer(t)
	for _, status := range []string{
		fakegoogle.StatusOperational, fakegoogle.StatusClosedPermanently, fakegoogle.StatusClosedTemporarily,
	} {
		server.Catalog.Put(fakegoogle.Place{ID: status, Name: "Cafe", Location: placetest.Center, BusinessStatus: status})
	}

	assert.Equal(t, []string{fakegoogle.StatusOperational}, searchPlaceIDs(t, server, ""))
}

func TestSearchOmitsShops(t *testing.T) {
	server := startSearchServer(t,
		placetest.BuildPlace("Halal-Meats", 100, "butcher_shop"), placetest.BuildPlace("Halal-Cafe", 200, "cafe"))

	assert.Equal(t, []string{"Halal-Cafe"}, searchPlaceIDs(t, server, "&diets=halal"))
}

// searchDuringOutage caches a halal place, lets it go stale, and searches while the provider fails.
func searchDuringOutage(t *testing.T) (*apitest.Server, apigen.SearchResult) {
	t.Helper()
	server := startSearchServer(t, placetest.BuildPlace("grill", 100, "halal_restaurant"), placetest.BuildPlace("pub", 50))
	searchPlaces(t, server, "")
	server.Clock.Advance(48 * time.Hour)
	server.Google.SetFault(fakegoogle.FaultQuota)
	return server, searchPlaces(t, server, "&diets=halal")
}

func TestSearchServesStaleMatchesWhenTheProviderFails(t *testing.T) {
	_, result := searchDuringOutage(t)

	assert.True(t, result.IsStale)
	require.Len(t, result.Places, 1)
	assert.Equal(t, "grill", result.Places[0].PlaceID)
}

func TestSearchLogsAProviderFailureWithoutThePositionOrDiet(t *testing.T) {
	server, _ := searchDuringOutage(t)

	assert.Contains(t, server.Log.String(), "RESOURCE_EXHAUSTED")
	assert.NotRegexp(t, `halal|-0\.12|`+fakegoogle.APIKey, server.Log.String())
}

func TestSearchIsUnavailableWhenTheProviderFailsAndNothingIsCached(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("cafe", 100))
	server.Google.SetFault(fakegoogle.FaultBrokenJSON)

	apitest.RequireError(t, server.Get(t, searchTarget), http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
}

func TestSearchNamesAnInvalidParameterAndItsValue(t *testing.T) {
	server := startSearchServer(t)

	for query, expectedPattern := range map[string]string{
		"centerLat=91&centerLng=0":                 `centerLat.*"91"`,
		"centerLat=NaN&centerLng=0":                `centerLat.*"NaN"`,
		"centerLat=0&centerLng=-180.1":             `centerLng.*"-180.1"`,
		"centerLat=0":                              `centerLng`,
		"centerLat=0&centerLng=0&diets=vegan,keto": `diets.*"vegan,keto"`,
		"centerLat=0&centerLng=0&diets=vegan,":     `diets.*"vegan,"`,
		"centerLat=0&centerLng=0&diets=":           `diets.*""`,
		"centerLat=0&centerLng=0&diets[]=vegan":    `diets\[\].*"vegan"`,
		"centerLat=0&centerLng=0&cuisine=other":    `cuisine.*"other"`,
		"centerLat=0&centerLng=0&radiusM=0":        `radiusM.*"0"`,
		"centerLat=0&centerLng=0&limit=many":       `limit.*"many"`,
	} {
		t.Run(query, func(t *testing.T) {
			response := server.Get(t, "/places/search?"+query)

			assert.Regexp(t, expectedPattern,
				apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest))
		})
	}
}
