package search

import (
	"context"
	"time"

	"sumac/internal/place"
)

// nearestMatchRadiusM bounds the index scan of a query that nothing satisfies.
const nearestMatchRadiusM = 100_000

// findStalePlaces answers query from cached places of any age, after providerErr.
func (s *Service) findStalePlaces(ctx context.Context, query place.Query, providerErr error) (Result, error) {
	matches, err := s.placeStore.FindNearest(ctx, query, time.Time{})
	if err != nil {
		return Result{}, err
	}
	return s.buildStaleResult(ctx, matches, providerErr)
}

// buildStaleResult returns providerErr for no matches, since an empty list would claim that none exist.
func (s *Service) buildStaleResult(ctx context.Context, matches []place.Match, providerErr error) (Result, error) {
	if len(matches) == 0 {
		return Result{}, providerErr
	}
	s.logger.WarnContext(ctx, "search served stale places", "error", providerErr)
	return Result{Matches: matches, IsStale: true}, nil
}

// addNearestMatch sets result.NearestMatch from the cache alone.
func (s *Service) addNearestMatch(ctx context.Context, query place.Query, result *Result) error {
	widened := query
	widened.Area.RadiusM, widened.Limit = nearestMatchRadiusM, 1
	matches, err := s.placeStore.FindBeyond(ctx, widened, query.Area.RadiusM, s.now().Add(-s.config.Freshness))
	if len(matches) > 0 {
		result.NearestMatch = &matches[0]
	}
	return err
}
