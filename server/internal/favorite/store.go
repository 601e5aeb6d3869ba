package favorite

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"sumac/internal/account"
)

// mergeStatement keeps the greatest (updated_at, is_deleted, trip_label, created_at) of each place.
// That order is total, so the result does not depend on the order or repetition of merges. Place
// ids are inserted in byte order, as place.Store does, so that the two cannot deadlock.
const mergeStatement = `
with batch as (
  select distinct on (place_id) *
  from json_to_recordset(?) as (
    place_id text, trip_label text collate "C", created_at timestamptz, updated_at timestamptz, is_deleted boolean
  )
  order by place_id, updated_at desc, is_deleted desc, trip_label desc, created_at desc
), new_places as (
  insert into places (id) select place_id from batch order by place_id collate "C" on conflict do nothing
)
insert into favorites as stored (user_id, place_id, trip_label, created_at, updated_at, is_deleted)
select ?, place_id, trip_label, created_at, updated_at, is_deleted from batch
on conflict (user_id, place_id) do update
set (updated_at, is_deleted, trip_label, created_at)
  = (excluded.updated_at, excluded.is_deleted, excluded.trip_label, excluded.created_at)
where (stored.updated_at, stored.is_deleted, stored.trip_label, stored.created_at)
  < (excluded.updated_at, excluded.is_deleted, excluded.trip_label, excluded.created_at)`

// Store reads and writes favorites.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// List returns the favorites and tombstones of userID.
func (s *Store) List(ctx context.Context, userID string) (Collection, error) {
	rows, err := selectVersions(s.db.WithContext(ctx), userID).
		Select("place_id, trip_label, created_at, updated_at, is_deleted").Rows()
	if err != nil {
		return Collection{}, fmt.Errorf("list favorites: %w", err)
	}
	defer rows.Close()

	// Find's reflection would be the largest cost of reading thousands of rows.
	var collection Collection
	var version Version
	for rows.Next() {
		if err := rows.Scan(&version.PlaceID, &version.TripLabel, &version.CreatedAt, &version.UpdatedAt, &version.IsDeleted); err != nil {
			return Collection{}, fmt.Errorf("scan favorite: %w", err)
		}
		if version.IsDeleted {
			collection.Tombstones = append(collection.Tombstones, version)
		} else {
			collection.Favorites = append(collection.Favorites, version)
		}
	}
	if err := rows.Err(); err != nil {
		return Collection{}, fmt.Errorf("read favorites: %w", err)
	}
	return collection, nil
}

// Merge merges versions into the collection of userID and returns the result. With
// ErrBatchTooLarge or ErrLimitReached it stores nothing.
func (s *Store) Merge(
	ctx context.Context, userID string, versions []Version,
) (merged Collection, hasChanged bool, err error) {
	if len(versions) > maxBatchSize {
		return Collection{}, false, fmt.Errorf("%w: favorites has %d items", ErrBatchTooLarge, len(versions))
	}
	batch, err := json.Marshal(versions)
	if err != nil {
		return Collection{}, false, fmt.Errorf("encode favorites: %w", err)
	}

	err = account.WriteUserData(ctx, s.db, userID, func(tx *gorm.DB) error {
		result := tx.Exec(mergeStatement, string(batch), userID)
		if result.Error != nil {
			return fmt.Errorf("merge %d favorites: %w", len(versions), result.Error)
		}
		hasChanged = result.RowsAffected > 0
		if merged, err = NewStore(tx).List(ctx, userID); err != nil {
			return err
		}
		return enforceLimits(tx, userID, &merged)
	})
	if err != nil {
		return Collection{}, false, err
	}
	return merged, hasChanged, nil
}

// enforceLimits refuses too many favorites, and deletes the oldest of too many tombstones.
func enforceLimits(tx *gorm.DB, userID string, collection *Collection) error {
	if len(collection.Favorites) > maxFavoriteCount {
		return fmt.Errorf("%w: the batch would make %d", ErrLimitReached, len(collection.Favorites))
	}
	if len(collection.Tombstones) <= maxTombstoneCount {
		return nil
	}
	collection.Tombstones = collection.Tombstones[:maxTombstoneCount]
	oldest := selectVersions(tx, userID).Select("place_id").Where("is_deleted").Offset(maxTombstoneCount)
	if err := tx.Delete(&Version{}, "user_id = ? and place_id in (?)", userID, oldest).Error; err != nil {
		return fmt.Errorf("delete oldest tombstones: %w", err)
	}
	return nil
}

func selectVersions(db *gorm.DB, userID string) *gorm.DB {
	return db.Model(&Version{}).Where("user_id = ?", userID).Order(`created_at desc, place_id collate "C"`)
}
