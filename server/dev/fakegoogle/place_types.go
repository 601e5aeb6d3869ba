package fakegoogle

import (
	"slices"
	"strings"
)

const (
	restaurantType   = "restaurant"
	restaurantSuffix = "_restaurant"
	maxTypesPerList  = 50
)

// The names below are those of Google's Place Types, Table A.
var (
	// specialitiesByCuisine and otherRestaurants omit restaurantSuffix.
	specialitiesByCuisine = map[string]string{
		"italian":        "pizza",
		"japanese":       "sushi ramen japanese_curry japanese_izakaya tonkatsu yakiniku yakitori",
		"indian":         "north_indian south_indian",
		"mexican":        "taco burrito tex_mex",
		"korean":         "korean_barbecue",
		"chinese":        "cantonese chinese_noodle dim_sum hot_pot",
		"middle_eastern": "israeli falafel shawarma",
		"african":        "ethiopian",
		"greek":          "gyro",
		"spanish":        "tapas basque",
		"american":       "hamburger hot_dog cajun californian soul_food southwestern_us",
		"caribbean":      "cuban",
		"seafood":        "oyster_bar fish_and_chips",
	}
	otherRestaurants = strings.Fields(`halal vegan vegetarian thai turkish lebanese mediterranean
		vietnamese indonesian pakistani persian moroccan french brazilian afghani argentinian asian
		asian_fusion australian austrian bangladeshi barbecue bavarian belgian breakfast british brunch
		buffet burmese cambodian chicken chicken_wings chilean colombian croatian czech danish dessert
		dumpling dutch eastern_european european family fast_food filipino fine_dining fondue fusion
		german hawaiian hungarian irish latin_american malaysian mongolian_barbecue peruvian polish
		portuguese romanian russian scandinavian soup south_american sri_lankan swiss taiwanese tibetan
		ukrainian western`)
	otherFoodTypes = strings.Fields(`acai_shop bagel_shop bakery bar bar_and_grill beer_garden bistro
		brewery brewpub cafe cafeteria cake_shop candy_store cat_cafe chocolate_factory chocolate_shop
		cocktail_bar coffee_roastery coffee_shop coffee_stand confectionery deli dessert_shop diner
		dog_cafe donut_shop food_court gastropub hookah_bar hot_dog_stand ice_cream_shop irish_pub
		juice_shop kebab_shop lounge_bar meal_delivery meal_takeaway noodle_shop pastry_shop
		pizza_delivery pub restaurant salad_shop sandwich_shop snack_bar sports_bar steak_house tea_house
		wine_bar winery`)
	shopTypes = strings.Fields(`butcher_shop grocery_store supermarket food_store health_food_store
		convenience_store market store`)

	foodTypes, parentCuisineByType = indexTypes()
)

func indexTypes() (map[string]bool, map[string]string) {
	types, parents := map[string]bool{}, map[string]string{}
	for cuisine, specialities := range specialitiesByCuisine {
		types[cuisine+restaurantSuffix] = true
		for speciality := range strings.FieldsSeq(specialities) {
			types[speciality+restaurantSuffix] = true
			parents[speciality+restaurantSuffix] = cuisine
		}
	}
	for _, name := range otherRestaurants {
		types[name+restaurantSuffix] = true
	}
	for _, name := range otherFoodTypes {
		types[name] = true
	}
	return types, parents
}

// IsFoodType reports whether placeType is one of Google's food and drink types.
func IsFoodType(placeType string) bool {
	return foodTypes[placeType]
}

func isRestaurantSubtype(placeType string) bool {
	return strings.HasSuffix(placeType, restaurantSuffix)
}

func completeTypes(types []string) []string {
	isRestaurant := len(types) == 0 || slices.ContainsFunc(types, isRestaurantSubtype)
	if isRestaurant && !slices.Contains(types, restaurantType) {
		return append(slices.Clip(types), restaurantType)
	}
	return types
}

func validateTypes(field string, types ...string) error {
	if len(types) > maxTypesPerList {
		return newInvalidArgument("%s has %d types; the maximum is %d.", field, len(types), maxTypesPerList)
	}
	for _, placeType := range types {
		if !IsFoodType(placeType) && !slices.Contains(shopTypes, placeType) {
			return newInvalidArgument("Unsupported type in %s: %q.", field, placeType)
		}
	}
	return nil
}
