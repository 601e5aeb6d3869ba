package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
)

// startWithStaleTag has one diner confirm kosher at a place of placeTypes, two days ago.
func startWithStaleTag(t *testing.T, placeTypes ...string) *apitest.Server {
	t.Helper()
	diner := startWithDiner(t, placeTypes...)
	castVotes(t, diner, confirmKosher)
	diner.Server.Clock.Advance(2 * day)
	return diner.Server
}

// countSearchCalls runs a search and returns its calls to endpoints, or to any if none is given.
func countSearchCalls(t *testing.T, server *apitest.Server, parameters string, endpoints ...fakegoogle.Endpoint) int {
	t.Helper()
	previousCount := server.Google.CountCalls(endpoints...)
	searchPlaces(t, server, parameters)
	return server.Google.CountCalls(endpoints...) - previousCount
}

func TestPlaceTaggedByOneDinerEntersTheSearch(t *testing.T) {
	diner := startWithDiner(t)
	require.Empty(t, searchPlaceIDs(t, diner.Server, "&diets=kosher"))

	castVotes(t, diner, confirmKosher)

	assert.Equal(t, []string{apitest.PlaceID}, searchPlaceIDs(t, diner.Server, "&diets=kosher"))
}

func TestDisputedPlaceLeavesTheSearchesOfItsDietAndOfTheImpliedOnes(t *testing.T) {
	server := startWithDiner(t, "vegan_restaurant").Server
	require.NotEmpty(t, searchPlaceIDs(t, server, "&diets=vegan"))

	castNewDinerVotes(t, server, apitest.PlaceID, 3, buildRejection(apigen.DietVegan))

	assert.Empty(t, searchPlaceIDs(t, server, "&diets=vegan"))
	assert.Empty(t, searchPlaceIDs(t, server, "&diets=dairy_free"))
}

func TestVotesAndRatingsOutliveThePurge(t *testing.T) {
	diner := startWithDiner(t)
	castVotes(t, diner, confirmKosher)
	ratePlace(t, diner, 4, nil)
	expected := getPlaceDetail(t, diner)

	purgeCache(t, diner.Server)

	require.Zero(t, diner.Server.CountRows(t, "place_contents"))
	assert.Equal(t, expected, getPlaceDetail(t, diner))
}

func TestPurgedAreaIsFetchedAgain(t *testing.T) {
	server := startWithDiner(t).Server
	searchPlaces(t, server, "")

	purgeCache(t, server)

	assert.Equal(t, []string{apitest.PlaceID}, searchPlaceIDs(t, server, ""))
}

func TestSearchRefreshesAStaleDinerTaggedPlace(t *testing.T) {
	server := startWithStaleTag(t)
	server.Catalog.Put(fakegoogle.Place{ID: apitest.PlaceID, Name: "Renamed", Location: placetest.Center})

	result := searchPlaces(t, server, "&diets=kosher")

	require.Len(t, result.Places, 1)
	assert.Equal(t, "Renamed", result.Places[0].Name)
	assert.False(t, result.IsStale || result.IsPartial)
}

func TestSearchOmitsADinerTaggedPlaceThatIsGone(t *testing.T) {
	for title, removePlace := range map[string]func(*fakegoogle.FixedCatalog, string){
		"closed":  (*fakegoogle.FixedCatalog).ClosePlace,
		"retired": (*fakegoogle.FixedCatalog).Retire,
	} {
		t.Run(title, func(t *testing.T) {
			server := startWithStaleTag(t)
			removePlace(server.Catalog, apitest.PlaceID)

			result := searchPlaces(t, server, "&diets=kosher")

			assert.Empty(t, result.Places)
			assert.False(t, result.IsPartial)
		})
	}
}

func TestFailedRefreshServesTheStalePlace(t *testing.T) {
	server := startWithStaleTag(t)
	server.Google.SetFault(fakegoogle.FaultQuota, fakegoogle.Details)

	result := searchPlaces(t, server, "&diets=kosher")

	assert.Len(t, result.Places, 1)
	assert.True(t, result.IsStale)
}

func TestPlaceThatAQueryReturnsIsNotRefreshedByID(t *testing.T) {
	assert.Zero(t, countSearchCalls(t, startWithStaleTag(t, "halal_restaurant"), "&diets=halal", fakegoogle.Details))
}

func TestPlaceOfAnotherDietIsNotRefreshedByID(t *testing.T) {
	assert.Zero(t, countSearchCalls(t, startWithStaleTag(t), "&diets=halal", fakegoogle.Details))
}

func TestPlaceBeyondAFullListIsNotRefreshedByID(t *testing.T) {
	server := startWithStaleTag(t)
	server.Catalog.Put(placetest.BuildPlace("Kosher-Deli", 50))

	assert.Zero(t, countSearchCalls(t, server, "&diets=kosher&limit=1", fakegoogle.Details))
}
