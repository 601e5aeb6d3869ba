package search

import (
	"slices"
	"strings"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

// providerQuery is a Text Search for text, or a Nearby Search for any of placeTypes.
type providerQuery struct {
	// key identifies the query in coverage_circles. It derives from the other fields, so a changed
	// query starts without coverage.
	key        string
	text       string
	placeTypes []string
	// maxPageCount is the page count at which the provider truncates the results.
	maxPageCount int
	// terms stand for this query in a combined query, each as an alternative.
	terms []term
	// expected describes the places that a combined query must return. It is nil if unknown.
	expected *place.Traits
}

// queryGroup holds the queries that together find every candidate for one diet or cuisine.
type queryGroup []providerQuery

var (
	restaurantQuery = newTextQuery("restaurant")
	halalQuery      = newTermQuery(term{text: "halal", diet: diet.Halal})
	veganQuery      = newTermQuery(term{text: "vegan", diet: diet.Vegan})
	vegetarianQuery = newTermQuery(term{text: "vegetarian", diet: diet.Vegetarian})
)

var dietQueryGroups = map[diet.Diet]queryGroup{
	diet.Halal:      {halalQuery},
	diet.Kosher:     {newTermQuery(term{text: "kosher", diet: diet.Kosher})},
	diet.Vegan:      {veganQuery},
	diet.Vegetarian: {vegetarianQuery, veganQuery},
	diet.Pescatarian: {
		newTermQuery(term{text: "pescatarian"}), vegetarianQuery, veganQuery,
		newTypeQuery(diet.Pescatarian.GoogleTypes(), term{text: "seafood"}, term{text: "sushi"}),
	},
	diet.GlutenFree: {newTermQuery(term{text: "gluten-free", diet: diet.GlutenFree})},
	diet.DairyFree:  {newTermQuery(term{text: "dairy-free", diet: diet.DairyFree}), veganQuery},
	// No query selects on the alcohol booleans, so halal places serve as candidates.
	diet.AlcoholFree: {newTermQuery(term{text: "alcohol-free"}), halalQuery},
}

func newTextQuery(text string, terms ...term) providerQuery {
	return providerQuery{key: "text:" + text, text: text, maxPageCount: googlemaps.MaxTextSearchPages, terms: terms}
}

func newTermQuery(source term) providerQuery {
	return newTextQuery(formatTerms([]term{source}), source)
}

func newTypeQuery(placeTypes []string, terms ...term) providerQuery {
	return providerQuery{key: "types:" + strings.Join(placeTypes, ","), placeTypes: placeTypes, maxPageCount: 1, terms: terms}
}

// buildCuisineGroup also asks for the cuisine's subtypes, since a text search for Japanese
// restaurants is not known to include the sushi ones.
func buildCuisineGroup(selected cuisine.Cuisine) queryGroup {
	group := queryGroup{newTermQuery(term{text: strings.ReplaceAll(string(selected), "_", " "), cuisine: selected})}
	if placeTypes := selected.GoogleTypes(); len(placeTypes) > 1 {
		group = append(group, newTypeQuery(placeTypes[1:]))
	}
	return group
}

// listQueryGroups returns one group for each diet and cuisine of query, and at least one group.
func listQueryGroups(query place.Query) []queryGroup {
	var groups []queryGroup
	for _, selected := range query.Diets {
		groups = append(groups, dietQueryGroups[selected])
	}
	if query.Cuisine != "" {
		groups = append(groups, buildCuisineGroup(query.Cuisine))
	}
	if query.DedicatedOnly && len(query.Diets) == 0 {
		// Without votes, only a vegan or vegetarian restaurant is dedicated.
		groups = append(groups, dietQueryGroups[diet.Vegetarian])
	}
	if len(groups) == 0 {
		return []queryGroup{{restaurantQuery}}
	}
	return groups
}

func listQueryKeys(groups []queryGroup) []string {
	var keys []string
	for _, query := range slices.Concat(appendCombinedGroup(groups)...) {
		keys = append(keys, query.key)
	}
	return keys
}
