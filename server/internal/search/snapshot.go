package search

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"sumac/internal/geo"
	"sumac/internal/place"
)

// snapshot is what the cache holds for one search at one instant.
type snapshot struct {
	matches []place.Match
	// disc is the area in which an uncached place could change matches.
	disc     geo.Circle
	coverage coverage
}

// readSnapshot reads the places and circles fetched after cutoff. Without repeatable read, a fetch
// that commits between the two queries would contribute its circle but not its places.
func readSnapshot(ctx context.Context, db *gorm.DB, query place.Query, queryKeys []string, cutoff time.Time) (snapshot, error) {
	cached := snapshot{disc: query.Area}
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		cached.matches, err = place.NewStore(tx).FindNearest(ctx, query, cutoff)
		if err != nil {
			return err
		}
		if matchCount := len(cached.matches); matchCount == query.Limit {
			cached.disc.RadiusM = cached.matches[matchCount-1].DistanceM
		}
		cached.coverage, err = loadCoverage(tx, queryKeys, cached.disc, cutoff)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return cached, err
}
