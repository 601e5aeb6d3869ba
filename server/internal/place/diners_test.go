package place_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sumac/dev/apitest"
	"sumac/dev/placetest"
	"sumac/internal/database/databasetest"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
)

// recordConfirmation gives placeID one kosher confirmation.
func recordConfirmation(t *testing.T, db *gorm.DB, placeID string) error {
	t.Helper()
	return db.Transaction(func(tx *gorm.DB) error {
		_, err := place.NewStore(tx).ApplyRecount(t.Context(), []string{placeID}, func() error {
			return tx.Exec("insert into diet_tags values (?, 'kosher', 1, 0, 0, 0)", placeID).Error
		})
		return err
	})
}

// runOverlapping commits first only after second has started to wait for one of its locks.
func runOverlapping(t *testing.T, db *gorm.DB, first, second func(*gorm.DB) error) {
	t.Helper()
	tx := db.Begin()
	defer tx.Rollback()
	require.NoError(t, first(tx))
	var group errgroup.Group
	group.Go(func() error { return second(db) })
	require.Eventually(t, func() (isWaiting bool) {
		db.Raw("select exists (select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock')").Scan(&isWaiting)
		return isWaiting
	}, apitest.WaitTimeout, time.Millisecond)
	require.NoError(t, tx.Commit().Error)
	require.NoError(t, group.Wait())
}

func TestConcurrentRefreshAndRecountBothTakeEffect(t *testing.T) {
	t.Parallel()
	refreshed := buildPlace("cafe")
	refreshed.StatedDiets = place.DietArray{diet.Halal}
	refreshPlace := func(db *gorm.DB) error { return place.NewStore(db).Upsert(t.Context(), refreshed) }
	recountPlace := func(db *gorm.DB) error { return recordConfirmation(t, db, "cafe") }
	query := place.Query{Area: geo.Circle{Center: placetest.Center, RadiusM: 1}, Diets: []diet.Diet{diet.Halal, diet.Kosher}, Limit: 1}

	for title, writes := range map[string][2]func(*gorm.DB) error{
		"recount first": {recountPlace, refreshPlace},
		"refresh first": {refreshPlace, recountPlace},
	} {
		t.Run(title, func(t *testing.T) {
			db := databasetest.Open(t)
			require.NoError(t, place.NewStore(db).Upsert(t.Context(), buildPlace("cafe")))

			runOverlapping(t, db, writes[0], writes[1])

			matches, err := place.NewStore(db).FindNearest(t.Context(), query, time.Time{})
			require.NoError(t, err)
			assert.Len(t, matches, 1)
		})
	}
}
