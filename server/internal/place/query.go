package place

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
)

// Query selects the nearest Limit operational eateries inside Area that match every one of Diets.
type Query struct {
	Area  geo.Circle
	Diets []diet.Diet
	// Cuisine is empty to accept any.
	Cuisine cuisine.Cuisine
	// OpenAt is an instant at which a place must be known to be open, or zero to accept any hours.
	OpenAt time.Time
	// VerifiedOnly and DedicatedOnly apply to the tag of every one of Diets, or without Diets to
	// any one tag.
	VerifiedOnly  bool
	DedicatedOnly bool
	Limit         int
}

// Traits selects places by the provider's data alone, without votes or implied diets.
type Traits struct {
	StatedDiets DietArray
	// Cuisine is empty to accept any.
	Cuisine cuisine.Cuisine
}

// addConditions returns statement with the conditions of q. They also let through the corners of
// the box around Area, and the places that only may be open.
func (q Query) addConditions(statement *gorm.DB) (*gorm.DB, error) {
	statement = statement.
		Where("position <@ cube_enlarge(to_position(?, ?), ?, 3)", q.Area.Center.Lat, q.Area.Center.Lng, q.Area.RadiusM).
		Where("is_eatery and business_status = ?", Operational)

	// The planner uses a partial index only if a condition repeats its predicate, literal included.
	var dietColumns []string
	if q.VerifiedOnly {
		statement = statement.Where("verified_diets <> '{}'")
		dietColumns = append(dietColumns, "verified_diets")
	}
	if q.DedicatedOnly {
		statement = statement.Where("dedicated_diets <> '{}'")
		dietColumns = append(dietColumns, "dedicated_diets")
	}
	if len(dietColumns) == 0 {
		dietColumns = []string{"matching_diets"}
	}
	for _, selected := range q.Diets {
		if !selected.IsValid() {
			return nil, fmt.Errorf("query.Diets holds the unknown value %q", selected)
		}
		for _, column := range dietColumns {
			statement = statement.Where(column + " @> '{" + string(selected) + "}'")
		}
	}
	if q.Cuisine != "" {
		statement = statement.Where("cuisine = ? and cuisine <> 'other'", q.Cuisine)
	}
	if !q.OpenAt.IsZero() {
		statement = statement.Where("possible_open_times @> ?::timestamptz", q.OpenAt)
	}
	return statement, nil
}

func (q Query) rejectsHours(card Card) bool {
	return !q.OpenAt.IsZero() && !card.Hours.IsOpenAt(q.OpenAt)
}
