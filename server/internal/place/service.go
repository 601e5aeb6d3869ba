package place

import (
	"context"
	"errors"
	"time"

	"sumac/internal/coalesce"
	"sumac/internal/googlemaps"
)

const refreshTimeout = 10 * time.Second

// Service returns single places from the cache or the provider.
type Service struct {
	store     *Store
	provider  *googlemaps.Client
	freshness time.Duration
	now       func() time.Time
	refreshes coalesce.Group[Place]
}

// NewService returns a Service that serves a cached place for freshness after it was fetched.
func NewService(store *Store, provider *googlemaps.Client, freshness time.Duration, now func() time.Time) *Service {
	return &Service{store: store, provider: provider, freshness: freshness, now: now}
}

// Get returns the cached place if it is fresh, else the provider's, else the stale one. It returns
// ErrNotFound for an unknown or retired id, and googlemaps.ErrUnavailable if the provider fails
// and nothing is cached.
func (s *Service) Get(ctx context.Context, placeID string) (Place, error) {
	cutoff := s.now().Add(-s.freshness)
	cached, err := s.store.Get(ctx, placeID)
	if errors.Is(err, ErrNotCached) {
		return s.getUncached(ctx, placeID, cutoff)
	}
	if err != nil {
		return Place{}, err
	}
	if cached.FetchedAt.After(cutoff) {
		return cached, nil
	}

	refreshed, err := s.Refresh(ctx, placeID)
	if errors.Is(err, googlemaps.ErrUnavailable) {
		return cached, nil
	}
	return refreshed, err
}

func (s *Service) getUncached(ctx context.Context, placeID string, cutoff time.Time) (Place, error) {
	isRetired, err := s.store.isRetiredAfter(ctx, placeID, cutoff)
	if err != nil {
		return Place{}, err
	}
	if isRetired {
		return Place{}, ErrNotFound
	}
	return s.Refresh(ctx, placeID)
}

// Refresh fetches and caches the place whatever the age of its content. Concurrent calls for one
// placeID share a provider call. It returns ErrNotFound or googlemaps.ErrUnavailable on failure.
func (s *Service) Refresh(ctx context.Context, placeID string) (Place, error) {
	return s.refreshes.Do(ctx, placeID, refreshTimeout, func(ctx context.Context) (Place, error) {
		return s.fetchPlace(ctx, placeID)
	})
}

func (s *Service) fetchPlace(ctx context.Context, placeID string) (Place, error) {
	fetchedAt := s.now()
	source, err := s.provider.GetPlace(ctx, placeID)
	if errors.Is(err, googlemaps.ErrNotFound) {
		if err := s.store.retirePlace(ctx, placeID, fetchedAt); err != nil {
			return Place{}, err
		}
		return Place{}, ErrNotFound
	}
	if err != nil {
		return Place{}, err
	}

	// Google can answer with a newer id, but links and users' data hold the requested one.
	source.ID = placeID
	if err := s.store.Upsert(ctx, ConvertGooglePlace(source, fetchedAt)); err != nil {
		return Place{}, err
	}
	// Only the stored place has its votes, its ratings and its hidden status.
	return s.store.Get(ctx, placeID)
}
