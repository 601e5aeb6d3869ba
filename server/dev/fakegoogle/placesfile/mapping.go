package placesfile

import (
	"cmp"
	"slices"
	"strings"

	"sumac/dev/fakegoogle"
	"sumac/internal/diet"
)

const (
	levelOnly = "only"
	levelYes  = "yes"
	levelNo   = "no"
)

// typeByCuisine holds the OpenStreetMap cuisines whose Google type has another name.
var typeByCuisine = map[string]string{
	"afghan":        "afghani_restaurant",
	"arab":          "middle_eastern_restaurant",
	"bagel":         "bagel_shop",
	"bubble_tea":    "tea_house",
	"burger":        "hamburger_restaurant",
	"cake":          "cake_shop",
	"donut":         "donut_shop",
	"ice_cream":     "ice_cream_shop",
	"italian_pizza": "pizza_restaurant",
	"jamaican":      "caribbean_restaurant",
	"juice":         "juice_shop",
	"kebab":         "kebab_shop",
	"nigerian":      "african_restaurant",
	"noodle":        "noodle_shop",
	"pasta":         "italian_restaurant",
	"salad":         "salad_shop",
	"sandwich":      "sandwich_shop",
	"tea":           "tea_house",
	"tex-mex":       "tex_mex_restaurant",
}

// mapCuisines returns the Google types of the cuisines that have one, or else "restaurant".
func mapCuisines(cuisines []string) []string {
	var types []string
	for _, cuisine := range cuisines {
		for _, placeType := range []string{cmp.Or(typeByCuisine[cuisine], cuisine), cuisine + "_restaurant"} {
			if fakegoogle.IsFoodType(placeType) && !slices.Contains(types, placeType) && !isDietType(placeType) {
				types = append(types, placeType)
			}
		}
	}
	if len(types) == 0 {
		return []string{"restaurant"}
	}
	return types
}

// isDietType identifies the types that only the diets field may give, never a cuisine.
func isDietType(placeType string) bool {
	return diet.Diet(strings.TrimSuffix(placeType, "_restaurant")).IsValid()
}

// applyDiets states diets as Google might. Text Search finds every "yes" and "only", but a "yes"
// on an odd line that has no type or boolean is stated nowhere, like much of Google's real data.
func applyDiets(place *fakegoogle.Place, levelByDiet map[string]string, lineNumber int) {
	var sentences []string
	for _, name := range diet.ListAll() {
		level := levelByDiet[string(name)]
		if level != levelOnly && level != levelYes {
			continue
		}
		adjective := strings.ReplaceAll(string(name), "_", "-")
		place.Keywords = append(place.Keywords, adjective)

		switch {
		case name == diet.Halal:
			place.Types = append(place.Types, "halal_restaurant")
		case (name == diet.Vegan || name == diet.Vegetarian) && level == levelOnly:
			place.Types = slices.Insert(place.Types, 0, adjective+"_restaurant")
		case name == diet.Vegetarian:
			place.ServesVegetarianFood = new(true)
		case level == levelOnly:
			sentences = append(sentences, "The whole menu is "+adjective+".")
		case lineNumber%2 == 0:
			sentences = append(sentences, "Serves "+adjective+" dishes.")
		}
	}
	place.Summary = strings.Join(sentences, " ")

	for _, name := range diet.FindMentions(place.Name) {
		place.Keywords = append(place.Keywords, string(name))
	}
}
