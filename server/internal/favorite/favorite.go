// Package favorite merges and stores the favorites that a user's devices share.
package favorite

import (
	"fmt"
	"time"

	"sumac/internal/textinput"
)

const (
	maxBatchSize       = 1_000
	maxFavoriteCount   = 2_000
	maxTombstoneCount  = 5_000
	maxTripLabelLength = 40
)

var (
	// ErrBatchTooLarge means that one merge was given too many versions.
	ErrBatchTooLarge = fmt.Errorf("a batch holds at most %d favorites", maxBatchSize)
	// ErrLimitReached means that a merge would leave the account with too many favorites.
	ErrLimitReached = fmt.Errorf("an account holds at most %d favorites", maxFavoriteCount)
)

// Version is the state that one change gave a favorite. A deleted version is a tombstone. The JSON
// names are the columns of mergeStatement.
type Version struct {
	PlaceID string `json:"place_id"`
	// TripLabel is empty for no label.
	TripLabel string    `json:"trip_label"`
	CreatedAt time.Time `json:"created_at"`
	UpdatedAt time.Time `json:"updated_at"`
	IsDeleted bool      `json:"is_deleted"`
}

// TableName implements GORM's schema.Tabler.
func (Version) TableName() string { return "favorites" }

// NewTombstone returns the version that deletes the favorite of placeID.
func NewTombstone(placeID string, deletedAt time.Time) Version {
	return Version{PlaceID: placeID, CreatedAt: deletedAt, UpdatedAt: deletedAt, IsDeleted: true}
}

// Collection is the winning version of each of a user's places. Both lists are sorted by latest
// CreatedAt, then by PlaceID.
type Collection struct {
	Favorites  []Version
	Tombstones []Version
}

// ParseTripLabel trims text and checks its length.
func ParseTripLabel(text string) (string, error) {
	return textinput.TrimAndCheckLength(text, maxTripLabelLength)
}
