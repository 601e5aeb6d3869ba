package httpapi_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

func buildBatch(idPrefix string, favoriteCount int) []apigen.FavoriteChange {
	changes := make([]apigen.FavoriteChange, favoriteCount)
	for index := range changes {
		changes[index] = buildFavorite(fmt.Sprintf("%s-%d", idPrefix, index), "", 9)
	}
	return changes
}

func startWithFullAccount(t *testing.T) apitest.Client {
	t.Helper()
	phone := startSignedIn(t)
	putFavorites(t, phone, buildBatch("a", 1000)...)
	require.Len(t, putFavorites(t, phone, buildBatch("b", 1000)...).Favorites, 2000)
	return phone
}

func TestBatchOfMoreThanAThousandIsRefused(t *testing.T) {
	response := sendFavorites(t, startSignedIn(t), buildBatch("a", 1001)...)

	apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeFavoriteBatchTooLarge)
}

func TestFullAccountRefusesAnotherFavorite(t *testing.T) {
	phone := startWithFullAccount(t)

	response := sendFavorites(t, phone, buildFavorite("cafe", "", 10))

	apitest.RequireError(t, response, http.StatusConflict, apigen.ErrorCodeFavoriteLimitReached)
	assert.NotContains(t, listFavoriteIDs(t, phone), "cafe")
}

func TestFullAccountAcceptsAnEdit(t *testing.T) {
	saved := putFavorites(t, startWithFullAccount(t), buildFavorite("b-7", "Paris", 10))

	assert.Equal(t, new("Paris"), saved.Favorites[0].TripLabel)
}

func TestTombstoneDoesNotCountTowardsTheLimit(t *testing.T) {
	phone := startWithFullAccount(t)
	deleteFavorite(t, phone, "a-0", buildTime(10))

	assert.Len(t, putFavorites(t, phone, buildFavorite("cafe", "", 10)).Favorites, 2000)
}

func TestConcurrentBatchesCannotExceedTheLimit(t *testing.T) {
	phone := startSignedIn(t)

	var group sync.WaitGroup
	for _, idPrefix := range []string{"a", "b", "c", "d"} {
		group.Go(func() { sendFavorites(t, phone, buildBatch(idPrefix, 700)...) })
	}
	group.Wait()

	assert.Len(t, listFavoriteIDs(t, phone), 1400)
}

func TestOnlyTheLatestFiveThousandTombstonesAreKept(t *testing.T) {
	phone := startSignedIn(t)
	putFavorites(t, phone, buildFavorite("kept", "", 1))
	deleteFavorite(t, phone, "oldest", buildTime(2))
	require.NoError(t, databasetest.OpenURL(t, phone.Server.DatabaseURL).Exec(`
		with added as (insert into places (id) select generate_series(1, 4999) returning id)
		insert into favorites select ?, id, '', ?, ?, true from added`, phone.User.ID, buildTime(3), buildTime(3)).Error)

	merged := deleteFavorite(t, phone, "latest", buildTime(4))

	assert.Len(t, merged.Favorites, 1)
	assert.Len(t, merged.Tombstones, 5000)
	assert.NotContains(t, merged.Tombstones, apigen.FavoriteTombstone{PlaceID: "oldest", UpdatedAt: buildTime(2)})
	assert.Equal(t, merged, listFavorites(t, phone))
}
