package place

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// SetHidden hides or restores a place. A hidden place leaves every search and reads as closed
// permanently, whatever the provider says later. It returns ErrNotFound for an id never stored.
func (s *Store) SetHidden(ctx context.Context, placeID string, isHidden bool) error {
	var status any = gorm.Expr("provider_status")
	if isHidden {
		status = ClosedPermanently
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&placeRow{}).Where("id = ?", placeID).Update("is_hidden", isHidden)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrNotFound
		}
		return tx.Model(&contentRow{}).Where("place_id = ?", placeID).Update("business_status", status).Error
	})
	if err != nil {
		return fmt.Errorf("set is_hidden to %t: %w", isHidden, err)
	}
	return nil
}

// PurgeContent deletes the provider's data that was fetched before cutoff. Ids, votes, ratings and
// their counts remain.
func (s *Store) PurgeContent(ctx context.Context, cutoff time.Time) error {
	// Waiting for a row that an upsert has locked could deadlock with it.
	err := s.db.WithContext(ctx).Exec(`delete from place_contents where place_id in (
		select place_id from place_contents where fetched_at < ? for update skip locked)`, cutoff).Error
	if err != nil {
		return fmt.Errorf("purge place content: %w", err)
	}
	return nil
}

// ListDinerTaggedIDs returns up to limit places that have a confirmation and were last fetched
// before fetchedBefore: the purged ones first, then the stalest. It omits hidden and retired places.
func (s *Store) ListDinerTaggedIDs(ctx context.Context, fetchedBefore time.Time, limit int) ([]string, error) {
	var placeIDs []string
	err := s.db.WithContext(ctx).Model(&placeRow{}).
		Joins("left join place_contents on place_id = id").
		Where("id in (select place_id from diet_tags where confirm_count > 0)").
		Where("retired_at is null and not is_hidden and (fetched_at is null or fetched_at < ?)", fetchedBefore).
		Order("fetched_at nulls first, id").Limit(limit).Pluck("id", &placeIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list diner-tagged places: %w", err)
	}
	return placeIDs, nil
}
