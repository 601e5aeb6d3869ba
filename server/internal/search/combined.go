package search

import (
	"context"
	"slices"
	"strings"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
)

// term is one part of a Text Search. Its diet or cuisine is set if the term alone should find every
// place that states it. Pescatarian and alcohol-free have other signals too, so theirs have neither.
type term struct {
	text    string
	diet    diet.Diet
	cuisine cuisine.Cuisine
}

// appendCombinedGroup returns groups and, if there are several, their combination.
func appendCombinedGroup(groups []queryGroup) []queryGroup {
	if len(groups) == 1 {
		return groups
	}
	return append(slices.Clip(groups), combineGroups(groups))
}

// combineGroups returns the queries that name one term of every group, such as "halal vegan
// restaurant". They have far fewer results to page through.
func combineGroups(groups []queryGroup) queryGroup {
	combinations := [][]term{nil}
	for _, group := range groups {
		combinations = extendCombinations(combinations, group)
	}

	// "vegan" finds all that "dairy-free vegan" does, so the longer combination is dropped.
	slices.SortStableFunc(combinations, func(a, b []term) int { return len(a) - len(b) })
	var combined queryGroup
	for index, terms := range combinations {
		if !slices.ContainsFunc(combinations[:index], func(earlier []term) bool { return containsAll(terms, earlier) }) {
			combined = append(combined, newCombinedQuery(terms))
		}
	}
	return combined
}

func extendCombinations(combinations [][]term, group queryGroup) [][]term {
	var extended [][]term
	for _, terms := range combinations {
		for _, query := range group {
			for _, next := range query.terms {
				if slices.Contains(terms, next) {
					extended = append(extended, terms)
				} else {
					extended = append(extended, append(slices.Clip(terms), next))
				}
			}
		}
	}
	return extended
}

func containsAll(terms, subset []term) bool {
	return !slices.ContainsFunc(subset, func(member term) bool { return !slices.Contains(terms, member) })
}

func newCombinedQuery(terms []term) providerQuery {
	query := newTextQuery(formatTerms(terms))
	if len(terms) == 1 {
		return query
	}
	var expected place.Traits
	for _, source := range terms {
		switch {
		case source.diet != "":
			expected.StatedDiets = append(expected.StatedDiets, source.diet)
		case source.cuisine != "":
			expected.Cuisine = source.cuisine
		default:
			return query
		}
	}
	query.expected = &expected
	return query
}

func formatTerms(terms []term) string {
	var text strings.Builder
	for _, source := range terms {
		text.WriteString(source.text + " ")
	}
	return text.String() + "restaurant"
}

// limitToNearestOmission returns the radius of area, or less if the response with placeIDs omitted
// a cached place that has the expected traits. Google does not document how it combines terms, and
// the smaller circle makes a search fall back on the queries of one diet or cuisine.
func (s *Service) limitToNearestOmission(
	ctx context.Context, area geo.Circle, expected place.Traits, placeIDs []string,
) (float64, error) {
	omitted, err := s.placeStore.FindNearestOmitted(ctx, area, expected, placeIDs, s.now().Add(-s.config.Freshness))
	if len(omitted) == 0 {
		return area.RadiusM, err
	}
	return omitted[0].DistanceM, nil
}
