// Package diet decides which diets a place suits, from the provider's data and diners' votes.
package diet

import "slices"

// Diet is one of the eight supported diets.
type Diet string

// The supported diets.
const (
	Halal       Diet = "halal"
	Kosher      Diet = "kosher"
	Vegan       Diet = "vegan"
	Vegetarian  Diet = "vegetarian"
	Pescatarian Diet = "pescatarian"
	GlutenFree  Diet = "gluten_free"
	DairyFree   Diet = "dairy_free"
	AlcoholFree Diet = "alcohol_free"
)

var googleTypes = map[Diet][]string{
	Halal:       {"halal_restaurant"},
	Vegan:       {"vegan_restaurant"},
	Vegetarian:  {"vegetarian_restaurant"},
	Pescatarian: {"seafood_restaurant", "sushi_restaurant", "oyster_bar_restaurant", "fish_and_chips_restaurant"},
}

// ListAll returns the eight diets. Every list that this package returns is in the same order.
func ListAll() []Diet {
	return []Diet{Halal, Kosher, Vegan, Vegetarian, Pescatarian, GlutenFree, DairyFree, AlcoholFree}
}

// IsValid reports whether d is one of the eight diets.
func (d Diet) IsValid() bool { return slices.Contains(ListAll(), d) }

// GoogleTypes returns the place types that are a provider signal for d.
func (d Diet) GoogleTypes() []string { return slices.Clone(googleTypes[d]) }

// NormalizeList returns diets without duplicates, in the order of ListAll.
func NormalizeList(diets []Diet) []Diet {
	return filterDiets(func(diet Diet) bool { return slices.Contains(diets, diet) })
}

// filterDiets returns the diets that satisfy predicate. The result is never nil.
func filterDiets(predicate func(Diet) bool) []Diet {
	return slices.DeleteFunc(ListAll(), func(diet Diet) bool { return !predicate(diet) })
}
