package cuisine

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

func TestListAllHas23CuisinesWithoutOther(t *testing.T) {
	assert.Len(t, ListAll(), 23)
	assert.NotContains(t, ListAll(), Other)
}

func TestGoogleTypesStartWithOwnType(t *testing.T) {
	assert.Equal(t, []string{"spanish_restaurant", "tapas_restaurant", "basque_restaurant"}, Spanish.GoogleTypes())
}

func TestOtherHasNoGoogleTypes(t *testing.T) {
	assert.Empty(t, Other.GoogleTypes())
}

func TestFirstCuisineTypeLabelsPlaceWithGenericPrimaryType(t *testing.T) {
	assert.Equal(t, Japanese, ClassifyPlace("halal_restaurant", []string{"food", "ramen_restaurant", "thai_restaurant"}))
}

func TestPlaceWithoutCuisineTypeIsOther(t *testing.T) {
	assert.Equal(t, Other, ClassifyPlace("", []string{"vegan_restaurant", "cafe"}))
}

func TestPrimaryTypeTakesPrecedenceOverTypes(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		expected := rapid.SampledFrom(ListAll()).Draw(t, "expected")
		primaryType := rapid.SampledFrom(expected.GoogleTypes()).Draw(t, "primaryType")
		types := rapid.SampledFrom(ListAll()).Draw(t, "secondary").GoogleTypes()

		assert.Equal(t, expected, ClassifyPlace(primaryType, types))
	})
}

func TestIsEatery(t *testing.T) {
	testCases := []struct {
		name        string
		primaryType string
		types       []string
		expected    bool
	}{
		{"restaurant", "restaurant", nil, true},
		{"restaurant of an unlisted cuisine", "tibetan_restaurant", nil, true},
		{"bakery that is also a store", "bakery", []string{"bakery", "food_store", "store"}, true},
		{"restaurant with a butcher's counter", "halal_restaurant", []string{"butcher_shop"}, true},
		{"bar with a restaurant", "bar", []string{"bar", "restaurant"}, true},
		{"cafe without a primary type", "", []string{"cafe", "food"}, true},
		{"butcher with a restaurant type", "butcher_shop", []string{"butcher_shop", "halal_restaurant"}, false},
		{"supermarket with a bakery", "supermarket", []string{"supermarket", "bakery"}, false},
		{"grocer without a primary type", "", []string{"deli", "grocery_store"}, false},
		{"bar without food", "wine_bar", []string{"wine_bar", "bar"}, false},
		{"no types", "", nil, false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, IsEatery(testCase.primaryType, testCase.types))
		})
	}
}
