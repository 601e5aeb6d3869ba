package place

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/sliceutil"
)

// ErrNotCached means that the store has no content for a place id.
var ErrNotCached = errors.New("place not cached")

type placeRow struct {
	ID        string
	RetiredAt *time.Time
}

func (placeRow) TableName() string { return "places" }

// Store reads and writes cached places.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db, which may be a transaction.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// Get returns the cached place of any age, or ErrNotCached.
func (s *Store) Get(ctx context.Context, placeID string) (Place, error) {
	var row contentRow
	err := s.db.WithContext(ctx).Take(&row, "place_id = ?", placeID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Place{}, ErrNotCached
	}
	if err != nil {
		return Place{}, fmt.Errorf("read place: %w", err)
	}
	return Place{Card: row.Card, Details: row.Details}, nil
}

// Upsert stores the provider's data on places, except over content that was fetched later. The
// places keep their votes, their ratings and their hidden status.
func (s *Store) Upsert(ctx context.Context, places ...Place) error {
	if len(places) == 0 {
		return nil
	}
	// Concurrent upserts overlap, and would deadlock unless all lock their rows in the same order.
	places = slices.SortedFunc(slices.Values(places), func(a, b Place) int { return strings.Compare(a.ID, b.ID) })
	places = slices.CompactFunc(places, func(a, b Place) bool { return a.ID == b.ID })
	placeIDs := sliceutil.Map(places, func(source Place) string { return source.ID })
	idRows := sliceutil.Map(placeIDs, func(placeID string) placeRow { return placeRow{ID: placeID} })

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// This also locks the rows that it does not update, so no recount can follow the read below.
		if err := tx.Clauses(buildUpsertClause("places.retired_at is not null")).Create(&idRows).Error; err != nil {
			return err
		}
		states, err := NewStore(tx).loadLocalStates(ctx, placeIDs)
		if err != nil {
			return err
		}
		contents := sliceutil.Map(places, func(source Place) contentRow { return buildContentRow(source, states[source.ID]) })
		return tx.Clauses(buildUpsertClause("place_contents.fetched_at <= excluded.fetched_at")).Create(&contents).Error
	})
	if err != nil {
		return fmt.Errorf("upsert %d places: %w", len(places), err)
	}
	return nil
}

// buildUpsertClause makes an insert overwrite the existing rows that satisfy condition.
func buildUpsertClause(condition string) clause.OnConflict {
	return clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{gorm.Expr(condition)}}}
}

// retirePlace deletes the content of placeID and keeps its id. An id never stored leaves no row.
func (s *Store) retirePlace(ctx context.Context, placeID string, retiredAt time.Time) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&placeRow{}).Where("id = ?", placeID).Update("retired_at", retiredAt).Error; err != nil {
			return err
		}
		return tx.Delete(&contentRow{}, "place_id = ?", placeID).Error
	})
	if err != nil {
		return fmt.Errorf("retire place: %w", err)
	}
	return nil
}

func (s *Store) isRetiredAfter(ctx context.Context, placeID string, cutoff time.Time) (bool, error) {
	var rowCount int64
	err := s.db.WithContext(ctx).Model(&placeRow{}).
		Where("id = ? and retired_at > ?", placeID, cutoff).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("read place retirement: %w", err)
	}
	return rowCount > 0, nil
}
