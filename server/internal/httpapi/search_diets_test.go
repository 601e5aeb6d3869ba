package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/diet"
)

func TestSearchRequiresEverySelectedDiet(t *testing.T) {
	server := startSearchServer(t,
		placetest.BuildPlace("first-only", 100, "halal_restaurant"),
		placetest.BuildPlace("second-only", 200, "vegan_restaurant"),
		placetest.BuildPlace("both", 300, "halal_restaurant", "vegan_restaurant"))

	assert.Equal(t, []string{"both"}, searchPlaceIDs(t, server, "&diets=vegan,halal,vegan&limit=1"))
}

func TestSearchMatchesOnlyStatedAndImpliedDiets(t *testing.T) {
	for title, testCase := range map[string]struct {
		source   fakegoogle.Place
		expected []diet.Diet
	}{
		"vegetarian is not vegan": {
			fakegoogle.Place{Types: []string{"vegetarian_restaurant"}},
			[]diet.Diet{diet.Vegetarian, diet.Pescatarian},
		},
		"vegan is not halal, kosher, gluten-free or alcohol-free": {
			fakegoogle.Place{Types: []string{"vegan_restaurant"}},
			[]diet.Diet{diet.Vegan, diet.Vegetarian, diet.Pescatarian, diet.DairyFree},
		},
		"no beer, wine or cocktails": {
			fakegoogle.Place{ServesBeer: new(false), ServesWine: new(false), ServesCocktails: new(false)},
			[]diet.Diet{diet.AlcoholFree},
		},
		"no beer, wine unknown":  {source: fakegoogle.Place{ServesBeer: new(false), ServesCocktails: new(false)}},
		"national cuisine":       {source: fakegoogle.Place{Types: []string{"turkish_restaurant", "lebanese_restaurant"}}},
		"part of a word":         {source: fakegoogle.Place{Name: "Halali"}},
		"style suffix":           {source: fakegoogle.Place{Name: "Kosher-Style Deli"}},
		"negation":               {source: fakegoogle.Place{Name: "Non-Vegetarian Grill"}},
		"kosher salt":            {source: fakegoogle.Place{Summary: "Steaks finished with kosher salt."}},
		"alcohol-free cocktails": {source: fakegoogle.Place{Summary: "Known for its alcohol-free cocktails."}},
		"text search hit":        {source: fakegoogle.Place{Keywords: []string{"halal"}}},
		"review":                 {source: fakegoogle.Place{Reviews: []fakegoogle.Review{{Text: "Great halal food."}}}},
	} {
		t.Run(title, func(t *testing.T) {
			testCase.source.ID, testCase.source.Location = "cafe", placetest.Center
			server := startSearchServer(t, testCase.source)
			require.Equal(t, []string{"cafe"}, searchPlaceIDs(t, server, ""))

			var matchedDiets []diet.Diet
			for _, selected := range diet.ListAll() {
				if len(searchPlaceIDs(t, server, "&diets="+string(selected))) > 0 {
					matchedDiets = append(matchedDiets, selected)
				}
			}

			assert.Equal(t, testCase.expected, matchedDiets)
		})
	}
}

func TestAlcoholFreeSearchUsesHalalPlacesAsCandidatesOnly(t *testing.T) {
	alcoholFree := placetest.BuildPlace("stated", 200, "halal_restaurant")
	alcoholFree.ServesBeer, alcoholFree.ServesWine, alcoholFree.ServesCocktails = new(false), new(false), new(false)
	server := startSearchServer(t, alcoholFree, placetest.BuildPlace("unknown", 100, "halal_restaurant"))

	assert.Equal(t, []string{"stated"}, searchPlaceIDs(t, server, "&diets=alcohol_free"))
}
