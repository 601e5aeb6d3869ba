// Package cuisine maps Google's place types to cuisines and identifies places to eat.
package cuisine

import (
	"maps"
	"slices"
)

// Cuisine is one of the 23 world cuisines, or Other.
type Cuisine string

// The cuisines. Other labels a place that has none of them, and is not a search filter.
const (
	Italian       Cuisine = "italian"
	Japanese      Cuisine = "japanese"
	Indian        Cuisine = "indian"
	Mexican       Cuisine = "mexican"
	Thai          Cuisine = "thai"
	Korean        Cuisine = "korean"
	Turkish       Cuisine = "turkish"
	Lebanese      Cuisine = "lebanese"
	Mediterranean Cuisine = "mediterranean"
	Chinese       Cuisine = "chinese"
	Vietnamese    Cuisine = "vietnamese"
	Indonesian    Cuisine = "indonesian"
	Pakistani     Cuisine = "pakistani"
	Persian       Cuisine = "persian"
	MiddleEastern Cuisine = "middle_eastern"
	Moroccan      Cuisine = "moroccan"
	African       Cuisine = "african"
	Greek         Cuisine = "greek"
	French        Cuisine = "french"
	Spanish       Cuisine = "spanish"
	American      Cuisine = "american"
	Brazilian     Cuisine = "brazilian"
	Caribbean     Cuisine = "caribbean"
	Other         Cuisine = "other"
)

const restaurantSuffix = "_restaurant"

// subtypeStems lists each cuisine's Google types other than its own, without restaurantSuffix.
var subtypeStems = map[Cuisine][]string{
	Italian:       {"pizza"},
	Japanese:      {"sushi", "ramen", "japanese_curry", "japanese_izakaya", "tonkatsu", "yakiniku", "yakitori"},
	Indian:        {"north_indian", "south_indian"},
	Mexican:       {"taco", "burrito", "tex_mex"},
	Thai:          nil,
	Korean:        {"korean_barbecue"},
	Turkish:       nil,
	Lebanese:      nil,
	Mediterranean: nil,
	Chinese:       {"cantonese", "chinese_noodle", "dim_sum", "hot_pot"},
	Vietnamese:    nil,
	Indonesian:    nil,
	Pakistani:     nil,
	Persian:       nil,
	MiddleEastern: {"israeli", "falafel", "shawarma"},
	Moroccan:      nil,
	African:       {"ethiopian"},
	Greek:         {"gyro"},
	French:        nil,
	Spanish:       {"tapas", "basque"},
	American:      {"hamburger", "hot_dog", "cajun", "californian", "soul_food", "southwestern_us"},
	Brazilian:     nil,
	Caribbean:     {"cuban"},
}

var cuisineByGoogleType = indexGoogleTypes()

// ListAll returns the 23 cuisines in alphabetical order, without Other.
func ListAll() []Cuisine { return slices.Sorted(maps.Keys(subtypeStems)) }

// GoogleTypes returns the place types of c, its own type first. Other has none.
func (c Cuisine) GoogleTypes() []string {
	stems, isKnown := subtypeStems[c]
	if !isKnown {
		return nil
	}
	types := []string{string(c) + restaurantSuffix}
	for _, stem := range stems {
		types = append(types, stem+restaurantSuffix)
	}
	return types
}

// ClassifyPlace returns the cuisine of primaryType, else that of the first of types to have one,
// else Other.
func ClassifyPlace(primaryType string, types []string) Cuisine {
	for _, placeType := range slices.Concat([]string{primaryType}, types) {
		if cuisine, isKnown := cuisineByGoogleType[placeType]; isKnown {
			return cuisine
		}
	}
	return Other
}

func indexGoogleTypes() map[string]Cuisine {
	index := map[string]Cuisine{}
	for _, cuisine := range ListAll() {
		for _, placeType := range cuisine.GoogleTypes() {
			index[placeType] = cuisine
		}
	}
	return index
}
