package preference

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/account"
)

type preferencesRow struct {
	UserID string `gorm:"primaryKey"`
	Preferences
}

func (preferencesRow) TableName() string { return "preferences" }

// Store reads and writes preferences.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// Get returns the preferences of userID, with epoch timestamps if it has saved none.
func (s *Store) Get(ctx context.Context, userID string) (Preferences, error) {
	var row preferencesRow
	err := s.db.WithContext(ctx).Take(&row, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return buildDefaults(), nil
	}
	if err != nil {
		return Preferences{}, fmt.Errorf("read preferences: %w", err)
	}
	return row.Preferences, nil
}

// Merge merges incoming into the preferences of userID and returns the result.
func (s *Store) Merge(
	ctx context.Context, userID string, incoming Preferences,
) (merged Preferences, hasChanged bool, err error) {
	err = account.WriteUserData(ctx, s.db, userID, func(tx *gorm.DB) error {
		stored, err := NewStore(tx).Get(ctx, userID)
		if err != nil {
			return err
		}
		merged = mergeVersions(stored, incoming)
		if hasChanged = !areEqual(merged, stored); !hasChanged {
			return nil
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&preferencesRow{userID, merged}).Error
	})
	if err != nil {
		return Preferences{}, false, fmt.Errorf("merge preferences: %w", err)
	}
	return merged, hasChanged, nil
}
