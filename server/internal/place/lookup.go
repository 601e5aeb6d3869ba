package place

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sumac/internal/googlemaps"
)

// maxLookupRefreshCount bounds the provider calls of one lookup, since each is billed.
const maxLookupRefreshCount = 10

// Lookup puts each requested place id in one of three lists, in request order.
type Lookup struct {
	Cards []Card
	// RetiredIDs are unknown to the provider.
	RetiredIDs []string
	// PendingIDs are not cached, and the provider failed or was not asked.
	PendingIDs []string
}

// cacheEntry is what is known about a place id: its card, its retirement or neither.
type cacheEntry struct {
	RequestedID string
	RetiredAt   *time.Time
	Card
}

// getCheckTime returns when the provider last answered for the id, or the zero time.
func (e *cacheEntry) getCheckTime() time.Time {
	if e.RetiredAt != nil {
		return *e.RetiredAt
	}
	return e.FetchedAt
}

// LookUpCards answers from the cache, after refreshing the missing and then the stalest places, up
// to maxLookupRefreshCount. A place that was not refreshed keeps its cached answer.
func (s *Service) LookUpCards(ctx context.Context, placeIDs []string) (Lookup, error) {
	entries, err := s.store.listEntries(ctx, placeIDs)
	if err != nil {
		return Lookup{}, err
	}
	var group errgroup.Group
	for _, entry := range selectStalestEntries(entries, s.now().Add(-s.freshness)) {
		group.Go(func() error { return s.refreshEntry(ctx, entry) })
	}
	if err := group.Wait(); err != nil {
		return Lookup{}, err
	}

	var lookup Lookup
	for _, entry := range entries {
		switch {
		case entry.RetiredAt != nil:
			lookup.RetiredIDs = append(lookup.RetiredIDs, entry.RequestedID)
		case entry.FetchedAt.IsZero():
			lookup.PendingIDs = append(lookup.PendingIDs, entry.RequestedID)
		default:
			lookup.Cards = append(lookup.Cards, entry.Card)
		}
	}
	return lookup, nil
}

func selectStalestEntries(entries []*cacheEntry, cutoff time.Time) []*cacheEntry {
	isFresh := func(entry *cacheEntry) bool { return entry.getCheckTime().After(cutoff) }
	stale := slices.DeleteFunc(slices.Clone(entries), isFresh)
	slices.SortStableFunc(stale, func(a, b *cacheEntry) int { return a.getCheckTime().Compare(b.getCheckTime()) })
	return stale[:min(len(stale), maxLookupRefreshCount)]
}

// refreshEntry replaces entry with the provider's answer, and leaves it if the provider fails.
func (s *Service) refreshEntry(ctx context.Context, entry *cacheEntry) error {
	refreshed, err := s.Refresh(ctx, entry.RequestedID)
	switch {
	case err == nil:
		entry.Card, entry.RetiredAt = refreshed.Card, nil
	case errors.Is(err, ErrNotFound):
		entry.RetiredAt = new(s.now())
	case !errors.Is(err, googlemaps.ErrUnavailable):
		return err
	}
	return nil
}

// listEntries returns an entry for each distinct id of placeIDs, in order, with one query.
func (s *Store) listEntries(ctx context.Context, placeIDs []string) ([]*cacheEntry, error) {
	joined := s.db.Raw(`select id as requested_id, retired_at, place_contents.*
		from places left join place_contents on place_id = id where id in ?`, placeIDs)
	var stored []*cacheEntry
	// QueryFields selects the columns of cacheEntry only, which leaves out the large details column.
	err := s.db.Session(&gorm.Session{Context: ctx, QueryFields: true}).Table("(?) as entries", joined).Find(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("read %d places: %w", len(placeIDs), err)
	}

	var entries []*cacheEntry
	indexByID := map[string]int{}
	for _, placeID := range placeIDs {
		if _, isDuplicate := indexByID[placeID]; !isDuplicate {
			indexByID[placeID] = len(entries)
			entries = append(entries, &cacheEntry{RequestedID: placeID})
		}
	}
	for _, entry := range stored {
		entries[indexByID[entry.RequestedID]] = entry
	}
	return entries, nil
}
