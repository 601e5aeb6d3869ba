package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
)

func lookUpPlaces(t *testing.T, server *apitest.Server, placeIDs ...string) apigen.PlaceLookup {
	t.Helper()
	response := server.Post(t, "/places/lookup", apigen.LookUpPlacesJSONBody{PlaceIds: placeIDs})
	return apitest.DecodeJSON[apigen.PlaceLookup](t, response, http.StatusOK)
}

func listFoundIDs(lookup apigen.PlaceLookup) (placeIDs []string) {
	for _, found := range lookup.Places {
		placeIDs = append(placeIDs, found.PlaceID)
	}
	return placeIDs
}

// startLookupServer returns a server whose provider has placeCount places, and their ids.
func startLookupServer(t *testing.T, placeCount int) (server *apitest.Server, placeIDs []string) {
	t.Helper()
	var places []fakegoogle.Place
	for index := range placeCount {
		placeIDs = append(placeIDs, fmt.Sprintf("place-%d", index))
		places = append(places, placetest.BuildPlace(placeIDs[index], 100, "vegan_restaurant"))
	}
	return startSearchServer(t, places...), placeIDs
}

func TestLookupReturnsCachedCardsInRequestOrderWithoutAProviderCall(t *testing.T) {
	server, placeIDs := startLookupServer(t, 2)
	matches := searchPlaces(t, server, "").Places

	lookup := lookUpPlaces(t, server, placeIDs[1], placeIDs[0], placeIDs[1])

	assert.Equal(t, []apigen.Place{matches[1].Place, matches[0].Place}, lookup.Places)
	assert.Zero(t, server.Google.CountCalls(fakegoogle.Details))
}

func TestLookupTellsRetiredPlacesFromClosedOnes(t *testing.T) {
	server, placeIDs := startLookupServer(t, 3)
	lookUpPlaces(t, server, placeIDs...)
	server.Catalog.ClosePlace(placeIDs[1])
	server.Catalog.Retire(placeIDs[2])
	server.Clock.Advance(day)

	lookup := lookUpPlaces(t, server, placeIDs...)

	require.Equal(t, placeIDs[:2], listFoundIDs(lookup))
	assert.Equal(t, apigen.PlaceBusinessStatusOperational, lookup.Places[0].BusinessStatus)
	assert.Equal(t, apigen.PlaceBusinessStatusClosedPermanently, lookup.Places[1].BusinessStatus)
	assert.Equal(t, placeIDs[2:], lookup.RetiredPlaceIds)
}

func TestFavoriteOfARetiredPlaceStaysListedUntilItIsRemoved(t *testing.T) {
	phone := startSignedIn(t)
	putFavorites(t, phone, buildFavorite("retired", "", 9))
	require.Equal(t, []string{"retired"}, lookUpPlaces(t, phone.Server, "retired").RetiredPlaceIds)

	assert.Equal(t, []string{"retired"}, listFavoriteIDs(t, phone))
	assert.Empty(t, deleteFavorite(t, phone, "retired", buildTime(10)).Favorites)
}

func TestRetirementOfAFavoriteIsCached(t *testing.T) {
	phone := startSignedIn(t)
	putFavorites(t, phone, buildFavorite("retired", "", 9))
	expected := lookUpPlaces(t, phone.Server, "retired")

	assert.Equal(t, expected, lookUpPlaces(t, phone.Server, "retired"))
	assert.Equal(t, 1, phone.Server.Google.CountCalls())
}

func TestProviderFailureServesStaleCardsAndRetiresNothing(t *testing.T) {
	server, placeIDs := startLookupServer(t, 3)
	lookUpPlaces(t, server, placeIDs[0])
	putFavorites(t, server.SignIn(t, subject), buildFavorite(placeIDs[1], "", 9))
	server.Clock.Advance(day)

	for _, fault := range []fakegoogle.Fault{fakegoogle.FaultServerError, fakegoogle.FaultRefusedKey, fakegoogle.FaultQuota} {
		server.Google.SetFault(fault)
		lookup := lookUpPlaces(t, server, placeIDs...)

		assert.Equal(t, placeIDs[:1], listFoundIDs(lookup))
		assert.Equal(t, placeIDs[1:], lookup.PendingPlaceIds)
		assert.Empty(t, lookup.RetiredPlaceIds)
	}
}

func TestLookupFetchesTenPlacesAndTheNextRequestContinues(t *testing.T) {
	server, placeIDs := startLookupServer(t, 15)

	assert.Equal(t, placeIDs[10:], lookUpPlaces(t, server, placeIDs...).PendingPlaceIds)
	assert.Equal(t, placeIDs, listFoundIDs(lookUpPlaces(t, server, placeIDs...)))
	assert.Equal(t, 15, server.Google.CountCalls())
}

func TestLookupFetchesMissingPlacesBeforeStaleOnes(t *testing.T) {
	server, placeIDs := startLookupServer(t, 11)
	lookUpPlaces(t, server, placeIDs[:10]...)
	server.Clock.Advance(day)

	assert.Equal(t, placeIDs, listFoundIDs(lookUpPlaces(t, server, placeIDs...)))
}

func TestLookupOfNoIDsIsEmpty(t *testing.T) {
	response := startEmptyServer(t).Post(t, "/places/lookup", `{"placeIds": []}`)

	assert.JSONEq(t, `{"places": [], "retiredPlaceIds": [], "pendingPlaceIds": []}`, response.Body)
}

func TestLookupRefusesMoreThanAHundredIDs(t *testing.T) {
	server, placeIDs := startLookupServer(t, 101)

	response := server.Post(t, "/places/lookup", apigen.LookUpPlacesJSONBody{PlaceIds: placeIDs})

	assert.Contains(t, apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest), "100")
}
