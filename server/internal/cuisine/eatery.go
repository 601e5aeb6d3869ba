package cuisine

import (
	"slices"
	"strings"
)

// eateryTypes are the Google types, other than restaurants, that serve food ready to eat.
var eateryTypes = []string{
	"acai_shop", "bagel_shop", "bakery", "bar_and_grill", "beer_garden", "bistro", "brewpub", "cafe",
	"cafeteria", "cake_shop", "cat_cafe", "coffee_shop", "coffee_stand", "deli", "dessert_shop",
	"diner", "dog_cafe", "donut_shop", "food_court", "gastropub", "hot_dog_stand", "ice_cream_shop",
	"irish_pub", "juice_shop", "kebab_shop", "meal_takeaway", "noodle_shop", "pastry_shop", "pub",
	"salad_shop", "sandwich_shop", "snack_bar", "steak_house", "tea_house",
}

// retailTypes are the Google types of shops that sell groceries.
var retailTypes = []string{
	"asian_grocery_store", "butcher_shop", "convenience_store", "discount_supermarket",
	"gas_station", "grocery_store", "health_food_store", "hypermarket", "liquor_store",
	"supermarket", "warehouse_store", "wholesaler",
}

// IsEatery reports whether a place with these Google types is a place to eat. primaryType, which
// may be empty, takes precedence: a supermarket with a bakery counter is not one.
func IsEatery(primaryType string, types []string) bool {
	switch {
	case isEateryType(primaryType):
		return true
	case isRetailType(primaryType):
		return false
	case slices.ContainsFunc(types, isRetailType):
		return slices.ContainsFunc(types, isRestaurantType)
	default:
		return slices.ContainsFunc(types, isEateryType)
	}
}

func isRestaurantType(placeType string) bool {
	return placeType == "restaurant" || strings.HasSuffix(placeType, restaurantSuffix)
}

func isEateryType(placeType string) bool {
	return isRestaurantType(placeType) || slices.Contains(eateryTypes, placeType)
}

func isRetailType(placeType string) bool { return slices.Contains(retailTypes, placeType) }
