// Package preference merges and stores the preferences that a user's devices share.
package preference

import (
	"cmp"
	"slices"
	"time"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/place"
)

// Preferences has two parts, each with its own timestamp. A diet can be medical, so a later change
// of cuisine or units must never bring a device's outdated diets with it.
type Preferences struct {
	Diets          place.DietArray `gorm:"type:text[]"`
	DietsUpdatedAt time.Time

	// CuisineFilter is empty for every cuisine.
	CuisineFilter cuisine.Cuisine
	Units         string
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

// buildDefaults returns the preferences of an account that has saved none.
func buildDefaults() Preferences {
	epoch := time.Unix(0, 0)
	return Preferences{DietsUpdatedAt: epoch, Units: "km", UpdatedAt: epoch}
}

// mergeVersions returns the later version of each part. The result is the same in any order.
func mergeVersions(a, b Preferences) Preferences {
	merged := slices.MaxFunc([]Preferences{a, b}, compareSettings)
	switch {
	case a.DietsUpdatedAt.After(b.DietsUpdatedAt):
		merged.Diets, merged.DietsUpdatedAt = a.Diets, a.DietsUpdatedAt
	case b.DietsUpdatedAt.After(a.DietsUpdatedAt):
		merged.Diets, merged.DietsUpdatedAt = b.Diets, b.DietsUpdatedAt
	default:
		merged.Diets = slices.Concat(a.Diets, b.Diets)
	}
	merged.Diets = diet.NormalizeList(merged.Diets)
	return merged
}

// compareSettings orders the cuisine and units part by time, then by value.
func compareSettings(a, b Preferences) int {
	return cmp.Or(
		a.UpdatedAt.Compare(b.UpdatedAt),
		cmp.Compare(a.CuisineFilter, b.CuisineFilter),
		cmp.Compare(a.Units, b.Units),
	)
}

func areEqual(a, b Preferences) bool {
	return compareSettings(a, b) == 0 && a.DietsUpdatedAt.Equal(b.DietsUpdatedAt) && slices.Equal(a.Diets, b.Diets)
}
