package httpapi_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

// openWatcher returns a signed-out socket that watches apitest.PlaceID.
func openWatcher(t *testing.T, server *apitest.Server) apitest.Socket {
	t.Helper()
	socket := server.OpenSocket(t)
	socket.WatchPlaces(t, apitest.PlaceID)
	return socket
}

// requireNoPlaceChange rates the place, and requires that this is the next change that socket gets.
func requireNoPlaceChange(t *testing.T, diner apitest.Client, socket apitest.Socket) {
	t.Helper()
	socket.WatchPlaces(t, apitest.PlaceID)
	ratePlace(t, diner, 4, nil)
	require.Equal(t, new(4.0), socket.ReadPlaceChange(t).DinerRating)
}

func TestSignedOutWatcherReceivesTheNewValuesOfAPlace(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner, 4, nil)
	socket := openWatcher(t, diner.Server)

	tags := castVotes(t, diner, confirmKosher)

	assert.Equal(t, apigen.PlaceChangedMessage{
		Type: apigen.PlaceChangedMessageTypePlaceChanged, PlaceID: apitest.PlaceID,
		DietTags: tags, DinerRating: new(4.0), DinerRatingCount: 1,
	}, socket.ReadPlaceChange(t))
}

func TestPlaceChangeReachesAnotherInstance(t *testing.T) {
	diner := startWithDiner(t)
	socket := openWatcher(t, diner.Server.StartInstance(t))

	expected := castVotes(t, diner, confirmKosher)

	assert.Equal(t, expected, socket.ReadPlaceChange(t).DietTags)
}

func TestWatchListReplacesThePreviousOne(t *testing.T) {
	diner := startWithDiner(t)
	socket := openWatcher(t, diner.Server)
	socket.WatchPlaces(t, "another-place")

	castVotes(t, diner, confirmKosher)

	requireNoPlaceChange(t, diner, socket)
}

func TestReplayedVoteSendsNoPlaceChange(t *testing.T) {
	diner := startWithDiner(t)
	castQueuedVote(t, diner, confirmKosher, buildTime(9))
	socket := openWatcher(t, diner.Server)

	castQueuedVote(t, diner, confirmKosher, buildTime(9))

	requireNoPlaceChange(t, diner, socket)
}

func TestAuthenticationKeepsTheWatchList(t *testing.T) {
	diner := startWithDiner(t)
	socket := openWatcher(t, diner.Server)
	socket.SendToken(t, diner.SessionToken)
	socket.RequireMessage(t, apigen.LiveServerMessageTypeReady)

	expected := castVotes(t, diner, confirmKosher)

	assert.Equal(t, expected, socket.ReadPlaceChange(t).DietTags)
}

func TestWatchListKeepsTheUsersMessages(t *testing.T) {
	diner := startWithDiner(t)
	socket := diner.OpenSocket(t)
	socket.WatchPlaces(t, apitest.PlaceID)

	putFavorites(t, diner, buildFavorite("cafe", "", 9))

	socket.RequireMessage(t, apigen.LiveServerMessageTypeFavoritesChanged)
}

func TestDeletionSendsWatchersTheRecountedRating(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner, 4, nil)
	socket := openWatcher(t, diner.Server)

	deleteAccount(t, diner)

	assert.Nil(t, socket.ReadPlaceChange(t).DinerRating)
}

func TestConcurrentVotesReachAWatcherInOrder(t *testing.T) {
	const dinerCount = 20
	server := startWithDiner(t).Server
	socket := openWatcher(t, server)
	instances := []*apitest.Server{server, server.StartInstance(t)}

	var requests sync.WaitGroup
	for index, diner := range signInDiners(t, server, dinerCount) {
		diner.Server = instances[index%len(instances)]
		requests.Go(func() { sendVotes(t, diner, apitest.PlaceID, nil, confirmKosher) })
	}
	requests.Wait()

	for previousCount := 0; previousCount < dinerCount; {
		confirmCount := socket.ReadPlaceChange(t).DietTags[0].ConfirmCount
		require.Greater(t, confirmCount, previousCount)
		previousCount = confirmCount
	}
}

func TestWatchListPastItsLimitClosesTheSocket(t *testing.T) {
	socket := startEmptyServer(t).OpenSocket(t)
	placeIDs := slices.Repeat([]string{"ChIJN1t_tDeuEmsRUsoyG83frY4"}, 201)
	socket.WatchPlaces(t, placeIDs[:200]...)

	require.NoError(t, socket.WriteJSON(apigen.WatchPlacesMessage{Type: apigen.WatchPlacesMessageTypeWatchPlaces, PlaceIds: placeIDs}))

	socket.RequireClose(t, websocket.ClosePolicyViolation)
}
