package place

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/textnorm"
)

// Query selects the nearest Limit places inside Area that match every one of Diets.
type Query struct {
	Area  geo.Circle
	Diets []diet.Diet
	// Cuisine is empty to accept any.
	Cuisine cuisine.Cuisine
	Limit   int
}

// Match is a place that satisfies a Query.
type Match struct {
	Card
	// DistanceM is the great-circle distance from the centre of the query's area.
	DistanceM float64
}

// FindNearest returns the operational eateries that satisfy query and were fetched after
// fetchedAfter, sorted by distance, then by name.
func (s *Store) FindNearest(ctx context.Context, query Query, fetchedAfter time.Time) ([]Match, error) {
	center := query.Area.Center
	statement := s.db.WithContext(ctx).Model(&contentRow{}).
		Where("position <@ cube_enlarge(to_position(?, ?), ?, 3)", center.Lat, center.Lng, query.Area.RadiusM).
		Where("is_eatery and business_status = ? and fetched_at > ?", Operational, fetchedAfter)
	for _, selected := range query.Diets {
		if !selected.IsValid() {
			return nil, fmt.Errorf("query.Diets holds the unknown value %q", selected)
		}
		// The planner uses a diet's partial index only if the condition repeats its literal.
		statement = statement.Where("matching_diets @> '{" + string(selected) + "}'")
	}
	if query.Cuisine != "" {
		// The inequality is the predicate of the cuisine index.
		statement = statement.Where("cuisine = ? and cuisine <> 'other'", query.Cuisine)
	}

	// Ordering by name too would rule out the nearest-neighbour scan, so ties are broken in Go.
	// The subquery hides the limit from the planner, which underestimates the rows in the box and
	// would otherwise choose to sort them all.
	var cards []Card
	err := statement.Order(clause.OrderBy{Expression: gorm.Expr(
		"position <-> to_position(?, ?) fetch first (select ?::int) rows with ties", center.Lat, center.Lng, query.Limit,
	)}).Find(&cards).Error
	if err != nil {
		return nil, fmt.Errorf("find nearest places: %w", err)
	}
	return rankCards(cards, query), nil
}

// rankCards drops the cards in the corners of the index's bounding box, then sorts and truncates.
func rankCards(cards []Card, query Query) []Match {
	const millimetresPerMetre = 1000
	matches := make([]Match, 0, len(cards))
	for _, card := range cards {
		// Rounding keeps floating-point error from deciding the order of equidistant places.
		distanceM := math.Round(query.Area.Center.DistanceTo(card.Location)*millimetresPerMetre) / millimetresPerMetre
		if distanceM <= query.Area.RadiusM {
			matches = append(matches, Match{Card: card, DistanceM: distanceM})
		}
	}
	slices.SortFunc(matches, compareMatches)
	return matches[:min(len(matches), query.Limit)]
}

func compareMatches(a, b Match) int {
	if a.DistanceM != b.DistanceM {
		return cmp.Compare(a.DistanceM, b.DistanceM)
	}
	return cmp.Or(cmp.Compare(textnorm.Fold(a.Name), textnorm.Fold(b.Name)), cmp.Compare(a.ID, b.ID))
}
