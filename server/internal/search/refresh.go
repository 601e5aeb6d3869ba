package search

import (
	"context"
	"errors"

	"golang.org/x/sync/errgroup"

	"sumac/internal/place"
)

const maxConcurrentRefreshes = 10

// refreshPlaces fetches each of matches by id. It starts no more calls after a failure or the end
// of ctx.
func (s *Service) refreshPlaces(ctx context.Context, matches []place.Match) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentRefreshes)
	for _, match := range matches {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			if _, err := s.placeService.Refresh(ctx, match.ID); !errors.Is(err, place.ErrNotFound) {
				return err
			}
			return nil
		})
	}
	return group.Wait()
}
