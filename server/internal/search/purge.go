package search

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sumac/internal/place"
)

// PurgeCache deletes the coverage and the provider's data that were fetched before cutoff. The
// coverage goes first, so that no circle outlives its places.
func PurgeCache(ctx context.Context, db *gorm.DB, cutoff time.Time) error {
	if err := db.WithContext(ctx).Delete(&coverageRow{}, "fetched_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("purge coverage: %w", err)
	}
	return place.NewStore(db).PurgeContent(ctx, cutoff)
}
