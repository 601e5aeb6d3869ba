package search_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/wire"
	"sumac/dev/placetest"
	"sumac/internal/cuisine"
	"sumac/internal/diet"
)

// startCrowdedFixture serves places among more of each of two types than one fetch returns.
func startCrowdedFixture(t *testing.T, firstType, secondType string, places ...fakegoogle.Place) searchFixture {
	t.Helper()
	return startFixture(t, slices.Concat(
		placetest.ScatterPlaces(searchArea, 150, firstType), placetest.ScatterPlaces(searchArea, 140, secondType), places,
	)...)
}

func (f searchFixture) listTextQueries(t *testing.T) []string {
	t.Helper()
	var texts []string
	for _, request := range f.Google.ListRequests(fakegoogle.TextSearch) {
		var body wire.TextSearchRequest
		require.NoError(t, json.Unmarshal([]byte(request.Body), &body))
		if body.PageToken == "" {
			texts = append(texts, body.TextQuery)
		}
	}
	return texts
}

func TestPairOfCommonDietsIsCoveredByOneCombinedQuery(t *testing.T) {
	both := placetest.BuildPlace("both", 2900, "halal_restaurant", "vegan_restaurant")
	fixture := startCrowdedFixture(t, "halal_restaurant", "vegan_restaurant", both)

	placeIDs := fixture.findPlaceIDs(t, buildQuery(diet.Vegan, diet.Halal))

	assert.Equal(t, []string{"both"}, placeIDs)
	assert.ElementsMatch(t, []string{"halal restaurant", "vegan restaurant", "halal vegan restaurant"}, fixture.listTextQueries(t))
}

func TestCombinedQueriesFindAnImpliedDietAtASubtypeOfTheCuisine(t *testing.T) {
	veganPizzeria := placetest.BuildPlace("greens", 2900, "pizza_restaurant", "vegan_restaurant")
	fixture := startCrowdedFixture(t, "vegan_restaurant", "pizza_restaurant", veganPizzeria)
	query := buildQuery(diet.Vegetarian)
	query.Cuisine = cuisine.Italian

	assert.Equal(t, []string{"greens"}, fixture.findPlaceIDs(t, query))
	assert.Contains(t, fixture.listTextQueries(t), "vegan italian restaurant")
}

func TestCombinedQueriesFindAPescatarianPlaceByItsType(t *testing.T) {
	harbour := placetest.BuildPlace("harbour", 2900, "sushi_restaurant", "halal_restaurant")
	fixture := startCrowdedFixture(t, "halal_restaurant", "sushi_restaurant", harbour)

	assert.Equal(t, []string{"harbour"}, fixture.findPlaceIDs(t, buildQuery(diet.Halal, diet.Pescatarian)))
}

func TestDietIsNotCombinedWithOneThatItImplies(t *testing.T) {
	fixture := startCrowdedFixture(t, "vegan_restaurant", "vegetarian_restaurant")
	query := buildQuery(diet.Vegan, diet.Vegetarian)
	query.Limit = 100

	assert.Len(t, fixture.findPlaceIDs(t, query), 100)
	assert.NotContains(t, fixture.listTextQueries(t), "vegan vegetarian restaurant")
}

func TestCombinedQueryThatOmitsAKnownMatchCoversOnlyUpToIt(t *testing.T) {
	both := placetest.BuildPlace("both", 200, "halal_restaurant", "vegan_restaurant")
	fixture := startCrowdedFixture(t, "halal_restaurant", "vegan_restaurant", both)
	fixture.findPlaces(t, buildQuery(diet.Halal))
	fixture.Catalog.Retire("both")
	// The second round runs the combined query, which would otherwise complete the search.
	fixture.config.MaxRounds = 2

	assert.True(t, fixture.findPlaces(t, buildQuery(diet.Halal, diet.Vegan)).IsPartial)
}
