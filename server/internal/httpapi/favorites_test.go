package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func TestFavoriteReachesAnotherDeviceWithItsTimestampsInMilliseconds(t *testing.T) {
	phone := startSignedIn(t)

	phone.Send(t, http.MethodPut, "/me/favorites", `{"favorites": [{"placeId": "cafe", "tripLabel": "Paris \"27\" \\u0000 ?",
		"createdAt": "2027-01-14T09:00:00+01:00", "updatedAt": "2031-01-14T09:00:00.123999Z"}]}`)

	assert.JSONEq(t, `{"tombstones": [], "favorites": [{"placeId": "cafe", "tripLabel": "Paris \"27\" \\u0000 ?",
		"createdAt": "2027-01-14T08:00:00Z", "updatedAt": "2031-01-14T09:00:00.123Z"}]}`,
		signInAgain(t, phone).Get(t, "/me/favorites").Body)
}

func TestFavoriteOfAnUncachedPlaceCostsNoProviderCall(t *testing.T) {
	phone := startSignedIn(t)

	assert.Len(t, putFavorites(t, phone, buildFavorite("never-cached", "", 9)).Favorites, 1)
	assert.Zero(t, phone.Server.Google.CountCalls())
}

func TestFavoritesAreListedLatestFirst(t *testing.T) {
	phone := startSignedIn(t)

	putFavorites(t, phone, buildFavorite("b", "", 9), buildFavorite("c", "", 10))
	putFavorites(t, phone, buildFavorite("a", "", 9))

	assert.Equal(t, []string{"c", "a", "b"}, listFavoriteIDs(t, phone))
}

func TestEmptyBatchChangesNothing(t *testing.T) {
	phone := startSignedIn(t)
	expected := putFavorites(t, phone, buildFavorite("cafe", "", 9))

	assert.Equal(t, expected, putFavorites(t, phone, []apigen.FavoriteChange{}...))
}

func TestDeviceThatWasOfflineDoesNotRestoreADeletedFavorite(t *testing.T) {
	phone := startSignedIn(t)
	putFavorites(t, phone, buildFavorite("cafe", "", 9))
	deleteFavorite(t, phone, "cafe", buildTime(10))

	synced := putFavorites(t, signInAgain(t, phone), buildFavorite("cafe", "", 9))

	assert.Empty(t, synced.Favorites)
	assert.Equal(t, []apigen.FavoriteTombstone{{PlaceID: "cafe", UpdatedAt: buildTime(10)}}, synced.Tombstones)
	assert.Equal(t, synced, listFavorites(t, phone))
}

func TestLaterFavoriteReplacesATombstone(t *testing.T) {
	phone := startSignedIn(t)
	deleteFavorite(t, phone, "cafe", buildTime(10))

	restored := putFavorites(t, phone, buildFavorite("cafe", "", 12))

	assert.Equal(t, []apigen.Favorite{{PlaceID: "cafe", CreatedAt: buildTime(12), UpdatedAt: buildTime(12)}}, restored.Favorites)
	assert.Empty(t, restored.Tombstones)
}

func TestEarlierDeletionIsIgnored(t *testing.T) {
	phone := startSignedIn(t)
	expected := putFavorites(t, phone, buildFavorite("cafe", "Paris", 10))

	assert.Equal(t, expected, deleteFavorite(t, phone, "cafe", buildTime(9)))
}

func TestDeletionWinsATie(t *testing.T) {
	phone := startSignedIn(t)
	putFavorites(t, phone, buildFavorite("cafe", "Paris", 10))

	assert.Empty(t, deleteFavorite(t, phone, "cafe", buildTime(10)).Favorites)
	assert.Empty(t, putFavorites(t, phone, buildFavorite("cafe", "Paris", 10)).Favorites)
}

func TestTripLabelIsTrimmedAndCountedInCharacters(t *testing.T) {
	label := strings.Repeat("東", 39) + "🍜"

	saved := putFavorites(t, startSignedIn(t), buildFavorite("cafe", "\u3000 "+label+"\n", 9))

	assert.Equal(t, &label, saved.Favorites[0].TripLabel)
}

func TestBlankTripLabelClearsTheLabel(t *testing.T) {
	phone := startSignedIn(t)
	putFavorites(t, phone, buildFavorite("cafe", "Paris", 9))

	assert.Nil(t, putFavorites(t, phone, buildFavorite("cafe", "  ", 10)).Favorites[0].TripLabel)
}

func TestLongTripLabelRefusesItsBatch(t *testing.T) {
	phone := startSignedIn(t)

	response := sendFavorites(t, phone, buildFavorite("cafe", "", 9), buildFavorite("bistro", strings.Repeat("a", 41), 9))

	message := apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
	require.Contains(t, message, "body.favorites.1.tripLabel")
	assert.Empty(t, listFavoriteIDs(t, phone))
}
