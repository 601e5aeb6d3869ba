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

	"sumac/internal/geo"
	"sumac/internal/textnorm"
)

// Match is a place that satisfies a Query.
type Match struct {
	Card
	// DistanceM is the great-circle distance from the centre of the query's area.
	DistanceM float64
}

// FindNearest returns the places that satisfy query and were fetched after fetchedAfter. Like every
// Find method, it sorts by distance, then by name.
func (s *Store) FindNearest(ctx context.Context, query Query, fetchedAfter time.Time) ([]Match, error) {
	return findMatches(s.db.WithContext(ctx).Where("fetched_at > ?", fetchedAfter), query)
}

// FindStaleDinerTagged returns the places with a confirmation that satisfy query, and that
// FindNearest omits for their age.
func (s *Store) FindStaleDinerTagged(ctx context.Context, query Query, cutoff time.Time) ([]Match, error) {
	return findMatches(s.db.WithContext(ctx).Where("is_diner_tagged and fetched_at <= ?", cutoff), query)
}

// FindBeyond returns the places farther than minDistanceM that satisfy query, and that a search
// around them would return or refresh.
func (s *Store) FindBeyond(ctx context.Context, query Query, minDistanceM float64, cutoff time.Time) ([]Match, error) {
	center := query.Area.Center
	return findMatches(s.db.WithContext(ctx).
		Where("position <-> to_position(?, ?) > ?", center.Lat, center.Lng, minDistanceM).
		Where("(is_diner_tagged or fetched_at > ?)", cutoff), query)
}

// FindNearestOmitted returns at most one place: the nearest inside area that has traits, was
// fetched after fetchedAfter and is not among placeIDs.
func (s *Store) FindNearestOmitted(
	ctx context.Context, area geo.Circle, traits Traits, placeIDs []string, fetchedAfter time.Time,
) ([]Match, error) {
	statement := s.db.WithContext(ctx).Where("stated_diets @> ? and fetched_at > ?", traits.StatedDiets, fetchedAfter)
	if len(placeIDs) > 0 {
		statement = statement.Where("place_id not in ?", placeIDs)
	}
	return findMatches(statement, Query{Area: area, Diets: traits.StatedDiets, Cuisine: traits.Cuisine, Limit: 1})
}

// FindByIDs returns the operational eateries of any age among placeIDs that are inside area.
func (s *Store) FindByIDs(ctx context.Context, area geo.Circle, placeIDs []string) ([]Match, error) {
	if len(placeIDs) == 0 {
		return nil, nil
	}
	return findMatches(s.db.WithContext(ctx).Where("place_id in ?", placeIDs), Query{Area: area, Limit: len(placeIDs)})
}

// FindByNameWords returns the places of any age that satisfy query and whose name holds every one
// of words, which come from FoldName.
func (s *Store) FindByNameWords(ctx context.Context, query Query, words []string) ([]Match, error) {
	statement := s.db.WithContext(ctx)
	for _, word := range words {
		statement = statement.Where("strpos(folded_name, ?) > 0", word)
	}
	return findMatches(statement, query)
}

// findMatches returns the matches of query that also satisfy the conditions of statement.
func findMatches(statement *gorm.DB, query Query) ([]Match, error) {
	const rowLimitGrowth = 4
	statement, err := query.addConditions(statement.Model(&contentRow{}))
	if err != nil {
		return nil, err
	}
	statement = statement.Session(&gorm.Session{})

	// One read is enough, unless content over a week old lets closed places through the conditions.
	for rowLimit := query.Limit; ; rowLimit *= rowLimitGrowth {
		cards, err := readNearestCards(statement, query.Area.Center, rowLimit)
		if err != nil {
			return nil, err
		}
		isExhausted := len(cards) < rowLimit
		cards = slices.DeleteFunc(cards, query.rejectsHours)
		if isExhausted || len(cards) >= query.Limit {
			return rankCards(cards, query), nil
		}
	}
}

func readNearestCards(statement *gorm.DB, center geo.Point, rowLimit int) ([]Card, error) {
	// Ordering by name too would rule out the nearest-neighbour scan, so ties are broken in Go.
	// The subquery hides the limit from the planner, which underestimates the rows in the box and
	// would otherwise choose to sort them all.
	var cards []Card
	err := statement.Order(clause.OrderBy{Expression: gorm.Expr(
		"position <-> to_position(?, ?) fetch first (select ?::int) rows with ties", center.Lat, center.Lng, rowLimit,
	)}).Find(&cards).Error
	if err != nil {
		return nil, fmt.Errorf("find nearest places: %w", err)
	}
	return cards, nil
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
