package search_test

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
)

func TestGapFillingFindsTheNearestMatchesAnywhereOnTheGlobe(t *testing.T) {
	for title, center := range map[string]geo.Point{
		"London":       {Lat: 51.50741, Lng: -0.12776},
		"origin":       {},
		"antimeridian": {Lat: -16.8, Lng: 179.9996},
		"north pole":   {Lat: 90},
		"south pole":   {Lat: -89.9996, Lng: -120},
	} {
		t.Run(title, func(t *testing.T) {
			// One candidate in eight matches, so the first fetch holds too few matches.
			query := buildQuery(diet.Halal)
			query.Area.Center = center
			places := placetest.ScatterPlaces(query.Area, 400, "restaurant")
			slices.SortFunc(places, func(a, b fakegoogle.Place) int {
				return cmp.Compare(center.DistanceTo(a.Location), center.DistanceTo(b.Location))
			})
			var expectedIDs []string
			for index := range places {
				places[index].Keywords = []string{"halal"}
				if index%8 == 0 {
					places[index].Types = []string{"halal_restaurant"}
					expectedIDs = append(expectedIDs, places[index].ID)
				}
			}

			assert.Equal(t, expectedIDs[:query.Limit], startFixture(t, places...).findPlaceIDs(t, query))
		})
	}
}

func TestEveryDietFindsAPlaceNamedAfterIt(t *testing.T) {
	fixture := startFixture(t)

	for selected, name := range map[diet.Diet]string{
		diet.Halal: "Halal", diet.Kosher: "Kosher", diet.Vegan: "Vegan", diet.Vegetarian: "Vegetarian",
		diet.Pescatarian: "Pescatarian", diet.GlutenFree: "Gluten-Free", diet.DairyFree: "Dairy-Free",
		diet.AlcoholFree: "Alcohol-Free",
	} {
		fixture.Catalog.Put(fakegoogle.Place{ID: "kitchen", Name: name + " Kitchen", Location: placetest.Center})
		fixture.Clock.Advance(freshness)

		assert.Equal(t, []string{"kitchen"}, fixture.findPlaceIDs(t, buildQuery(selected)), selected)
	}
}

func TestImpliedDietsFindAVeganPlaceFromAColdCache(t *testing.T) {
	fixture := startFixture(t, placetest.BuildPlace("greens", 100, "vegan_restaurant"))

	for _, implied := range []diet.Diet{diet.Vegetarian, diet.Pescatarian, diet.DairyFree} {
		fixture.Clock.Advance(freshness)

		assert.Equal(t, []string{"greens"}, fixture.findPlaceIDs(t, buildQuery(implied)), implied)
	}
}

func TestPescatarianFindsPlacesByType(t *testing.T) {
	fixture := startFixture(t, placetest.BuildPlace("harbour", 100, "seafood_restaurant"))

	assert.Equal(t, []string{"harbour"}, fixture.findPlaceIDs(t, buildQuery(diet.Pescatarian)))
}

func TestEveryCuisineFindsAllOfItsPlaceTypes(t *testing.T) {
	fixture := startFixture(t)

	for _, selected := range cuisine.ListAll() {
		for _, placeType := range selected.GoogleTypes() {
			fixture.Catalog.Put(placetest.BuildPlace(placeType, 100, placeType))
		}

		placeIDs := fixture.findPlaceIDs(t, place.Query{Area: searchArea, Cuisine: selected, Limit: 20})

		require.ElementsMatch(t, selected.GoogleTypes(), placeIDs)
	}
}
