package search

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"gorm.io/gorm"

	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
)

// snapshot is what the cache holds for one search at one instant.
type snapshot struct {
	matches []place.Match
	// staleMatches are the diner-tagged places that could enter matches once they are refreshed.
	staleMatches []place.Match
	// disc is the area in which an uncached place could change matches.
	disc     geo.Circle
	coverage coverage
}

// readSnapshot reads the places and circles fetched after cutoff. Without repeatable read, a fetch
// that commits between the queries would contribute its circle but not its places.
func readSnapshot(ctx context.Context, db *gorm.DB, query place.Query, queryKeys []string, cutoff time.Time) (snapshot, error) {
	var cached snapshot
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		store := place.NewStore(tx)
		if cached.matches, err = store.FindNearest(ctx, query, cutoff); err != nil {
			return err
		}
		cached.disc = computeDisc(query, cached.matches)

		narrowed := query
		narrowed.Area = cached.disc
		if cached.staleMatches, err = store.FindStaleDinerTagged(ctx, narrowed, cutoff); err != nil {
			return err
		}

		if relaxed, hasChanged := removeVoteFilters(query); hasChanged {
			candidates, err := store.FindNearest(ctx, relaxed, cutoff)
			if err != nil {
				return err
			}
			cached.disc = computeDisc(relaxed, candidates)
		}
		cached.coverage, err = loadCoverage(tx, queryKeys, cached.disc, cutoff)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return cached, err
}

// computeDisc returns the area of query, out to the last of matches if that list is full.
func computeDisc(query place.Query, matches []place.Match) geo.Circle {
	disc := query.Area
	if matchCount := len(matches); matchCount == query.Limit {
		disc.RadiusM = matches[matchCount-1].DistanceM
	}
	return disc
}

// removeVoteFilters drops the filters that only votes can satisfy. They must not widen the disc,
// because a place with votes is already known.
func removeVoteFilters(query place.Query) (relaxed place.Query, hasChanged bool) {
	relaxed = query
	relaxed.VerifiedOnly = false
	if slices.ContainsFunc(query.Diets, diet.Diet.NeedsVotesToBeDedicated) {
		relaxed.DedicatedOnly = false
	}
	return relaxed, query.VerifiedOnly || query.DedicatedOnly != relaxed.DedicatedOnly
}
