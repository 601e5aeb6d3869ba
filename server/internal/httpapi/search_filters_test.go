package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
	"sumac/internal/geo"
)

// buildPlaceWithHours returns a place that opens daily. The test server's clock reads 12:00 there.
func buildPlaceWithHours(placeID string, distanceM float64, openHour, closeHour int) fakegoogle.Place {
	source := placetest.BuildPlace(placeID, distanceM)
	source.TimeZone = "Europe/London"
	source.Hours = fakegoogle.BuildDailyHours(time.Duration(openHour)*time.Hour, time.Duration(closeHour)*time.Hour)
	return source
}

func TestOpenNowKeepsTwoOfThreeMatches(t *testing.T) {
	server := startSearchServer(t, buildPlaceWithHours("just-opened", 100, 12, 15),
		buildPlaceWithHours("just-closed", 200, 8, 12), buildPlaceWithHours("all-day", 300, 8, 22))

	assert.Equal(t, []string{"just-opened", "all-day"}, searchPlaceIDs(t, server, "&openNow=true"))
}

func TestOpenNowOmitsUnknownHours(t *testing.T) {
	assert.Empty(t, searchPlaceIDs(t, startSearchServer(t, placetest.BuildPlace("cafe", 100)), "&openNow=true"))
}

func TestOpenNowAppliesBeforeTheLimit(t *testing.T) {
	server := startSearchServer(t, buildPlaceWithHours("dinner", 100, 18, 23), buildPlaceWithHours("lunch", 200, 11, 15))

	assert.Equal(t, []string{"lunch"}, searchPlaceIDs(t, server, "&openNow=true&limit=1"))
}

func TestOpenNowFollowsTheClockOnCachedPlaces(t *testing.T) {
	server := startSearchServer(t, buildPlaceWithHours("dinner", 100, 18, 23), buildPlaceWithHours("lunch", 200, 11, 15))
	searchPlaces(t, server, "&openNow=true")

	server.Clock.Set(buildTime(19))

	assert.Equal(t, []string{"dinner"}, searchPlaceIDs(t, server, "&openNow=true"))
}

func TestFalseFiltersOmitNothing(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("cafe", 100))

	assert.Len(t, searchPlaceIDs(t, server, "&openNow=false&verifiedOnly=false&dedicatedOnly=false"), 1)
}

func TestVerifiedAppliesToEverySelectedDietOrToAny(t *testing.T) {
	server := startSearchServer(t,
		placetest.BuildPlace("unverified", 100, "halal_restaurant"), placetest.BuildPlace("verified", 200, "halal_restaurant"))
	castNewDinerVotes(t, server, "unverified", 4, confirmKosher)
	castNewDinerVotes(t, server, "verified", 5, confirmKosher)

	for diets, expected := range map[string][]string{"": {"verified"}, "&diets=kosher": {"verified"}, "&diets=kosher,halal": nil} {
		assert.Equal(t, expected, searchPlaceIDs(t, server, "&verifiedOnly=true&limit=1"+diets), diets)
	}
}

func TestDedicatedAppliesToEverySelectedDietOrToAny(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("options", 100, "halal_restaurant", "vegan_restaurant"),
		placetest.BuildPlace("dedicated", 200, "vegan_restaurant", "halal_restaurant"))

	for diets, expected := range map[string][]string{"": {"dedicated"}, "&diets=vegan": {"dedicated"}, "&diets=vegan,halal": nil} {
		assert.Equal(t, expected, searchPlaceIDs(t, server, "&dedicatedOnly=true&limit=1"+diets), diets)
	}
}

func TestFilterThatOnlyVotesSatisfyDoesNotWidenTheDisc(t *testing.T) {
	area := geo.Circle{Center: placetest.Center, RadiusM: 3000}
	server := startSearchServer(t, placetest.ScatterPlaces(area, 150, "halal_restaurant")...)
	searchPlaces(t, server, "&diets=halal")

	assert.Zero(t, countSearchCalls(t, server, "&diets=halal&verifiedOnly=true"))
	assert.Zero(t, countSearchCalls(t, server, "&diets=halal&dedicatedOnly=true"))
}

func TestEmptySearchNamesTheNearestMatchBeyondItsRadius(t *testing.T) {
	nearest := placetest.BuildPlace("nearest", 7000, "halal_restaurant")
	nearest.Locality = "Highgate"
	server := startSearchServer(t, nearest, placetest.BuildPlace("farther", 9000, "halal_restaurant"), placetest.BuildPlace("pub", 4000))
	searchPlaces(t, server, "")

	expected := &apigen.NearestMatch{Lat: nearest.Location.Lat, Lng: nearest.Location.Lng, DistanceM: 7000, Locality: "Highgate"}
	assert.Equal(t, expected, searchPlaces(t, server, "&diets=halal").NearestMatch)
}

func TestNearestMatchSatisfiesTheFilters(t *testing.T) {
	server := startSearchServer(t, buildPlaceWithHours("dinner", 4000, 18, 23), buildPlaceWithHours("lunch", 5000, 11, 15))

	nearest := searchPlaces(t, server, "&openNow=true").NearestMatch

	require.NotNil(t, nearest)
	assert.InDelta(t, 5000, nearest.DistanceM, 0)
}

func TestNearestMatchCostsNoProviderCall(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("far", 7000))

	assert.Equal(t, 1, countSearchCalls(t, server, ""))
}

func TestSearchWithResultsHasNoNearestMatch(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("near", 100), placetest.BuildPlace("far", 7000))

	assert.Nil(t, searchPlaces(t, server, "").NearestMatch)
}

func TestPlaceThatTheProviderDroppedIsNotTheNearestMatch(t *testing.T) {
	server := startSearchServer(t, placetest.BuildPlace("far", 7000))
	require.NotNil(t, searchPlaces(t, server, "").NearestMatch)
	server.Catalog.Retire("far")
	server.Clock.Advance(2 * day)

	assert.Nil(t, searchPlaces(t, server, "").NearestMatch)
}
