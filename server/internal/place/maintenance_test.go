package place_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sumac/dev/apitest"
	"sumac/internal/database/databasetest"
	"sumac/internal/place"
)

// openWithAgedPlaces stores each place of ageInDaysByID as fetched that long before apitest.StartTime.
func openWithAgedPlaces(t *testing.T, ageInDaysByID map[string]int) (*gorm.DB, *place.Store) {
	t.Helper()
	t.Parallel()
	db := databasetest.Open(t)
	store := place.NewStore(db)
	for placeID, ageInDays := range ageInDaysByID {
		aged := buildPlace(placeID)
		aged.FetchedAt = apitest.StartTime.AddDate(0, 0, -ageInDays)
		require.NoError(t, store.Upsert(t.Context(), aged))
	}
	return db, store
}

func TestPurgeDeletesOnlyContentBeforeTheCutoff(t *testing.T) {
	db, store := openWithAgedPlaces(t, map[string]int{"before": 31, "at": 30})

	require.NoError(t, store.PurgeContent(t.Context(), apitest.StartTime.AddDate(0, 0, -30)))

	var placeIDs []string
	require.NoError(t, db.Table("place_contents").Pluck("place_id", &placeIDs).Error)
	assert.Equal(t, []string{"at"}, placeIDs)
}

func TestDinerTaggedPlacesAreListedPurgedFirstThenStalest(t *testing.T) {
	db, store := openWithAgedPlaces(t, map[string]int{
		"purged": 40, "staler": 25, "stale": 22, "recent": 5, "hidden": 25, "retired": 40, "untagged": 25,
	})
	for _, placeID := range []string{"purged", "staler", "stale", "recent", "hidden", "retired"} {
		require.NoError(t, recordConfirmation(t, db, placeID))
	}
	require.NoError(t, store.SetHidden(t.Context(), "hidden", true))
	require.NoError(t, db.Exec("update places set retired_at = now() where id = 'retired'").Error)
	require.NoError(t, store.PurgeContent(t.Context(), apitest.StartTime.AddDate(0, 0, -30)))

	placeIDs, err := store.ListDinerTaggedIDs(t.Context(), apitest.StartTime.AddDate(0, 0, -20), 10)

	require.NoError(t, err)
	assert.Equal(t, []string{"purged", "staler", "stale"}, placeIDs)
}

func TestUnknownPlaceCannotBeHidden(t *testing.T) {
	_, store := openWithAgedPlaces(t, nil)

	assert.ErrorIs(t, store.SetHidden(t.Context(), "unknown", true), place.ErrNotFound)
}
