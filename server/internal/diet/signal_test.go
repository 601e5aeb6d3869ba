package diet

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDetectSignals(t *testing.T) {
	yes, no := new(true), new(false)
	testCases := []struct {
		name     string
		evidence Evidence
		expected []Diet
	}{
		{"no evidence gives an empty list", Evidence{}, []Diet{}},
		{"halal type", Evidence{Types: []string{"restaurant", "halal_restaurant"}}, []Diet{Halal}},
		{"vegan type states nothing else", Evidence{Types: []string{"vegan_restaurant"}}, []Diet{Vegan}},
		{"vegetarian type is not vegan", Evidence{Types: []string{"vegetarian_restaurant"}}, []Diet{Vegetarian}},
		{"seafood type", Evidence{Types: []string{"seafood_restaurant"}}, []Diet{Pescatarian}},
		{"sushi type", Evidence{Types: []string{"sushi_restaurant"}}, []Diet{Pescatarian}},
		{"oyster type", Evidence{Types: []string{"oyster_bar_restaurant"}}, []Diet{Pescatarian}},
		{"fish and chips type", Evidence{Types: []string{"fish_and_chips_restaurant"}}, []Diet{Pescatarian}},
		{"national cuisine is no signal", Evidence{Types: []string{"turkish_restaurant", "lebanese_restaurant", "israeli_restaurant"}}, []Diet{}},
		{"type label", Evidence{TypeLabel: "Kosher restaurant"}, []Diet{Kosher}},
		{"serves vegetarian food", Evidence{ServesVegetarianFood: yes}, []Diet{Vegetarian}},
		{"serves no vegetarian food", Evidence{ServesVegetarianFood: no}, []Diet{}},
		{"three false alcohol flags", Evidence{ServesBeer: no, ServesWine: no, ServesCocktails: no}, []Diet{AlcoholFree}},
		{"an absent alcohol flag is unknown", Evidence{ServesBeer: no, ServesCocktails: no}, []Diet{}},
		{"one true alcohol flag", Evidence{ServesBeer: no, ServesWine: no, ServesCocktails: yes}, []Diet{}},
		{"a true alcohol flag overrides the name", Evidence{Name: "Alcohol-Free Bar", ServesBeer: yes}, []Diet{}},
		{"sources combine without repeats", Evidence{Name: "Vegan Corner", Summary: "Kosher and vegan food.", Types: []string{"vegan_restaurant"}}, []Diet{Kosher, Vegan}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, DetectSignals(testCase.evidence))
		})
	}
}

func TestIsValidAcceptsOnlyListedDiets(t *testing.T) {
	assert.True(t, GlutenFree.IsValid())
	assert.False(t, Diet("gluten-free").IsValid())
}
