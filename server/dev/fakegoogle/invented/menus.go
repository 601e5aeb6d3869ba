package invented

import (
	_ "embed"
	"encoding/json"
	"slices"

	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/diet"
)

//go:embed menus.json
var menusJSON []byte

var menuFile = parseMenuFile()

type menuData struct {
	Menus []menu
	// SideIcons are the drinks and desserts that follow a menu's own dishes in the photos.
	SideIcons []string
	// IconsByContent lists the icons that show each thing that a diet can exclude.
	IconsByContent map[string][]string
}

// menu describes the restaurants of one cuisine.
type menu struct {
	// Label in snake case is also the stem of the cuisine's Google type.
	Label        string
	IsOftenHalal bool
	NameWords    []string
	DishIcons    []string
	// TypeByDishIcon gives the primary type of a place whose first photo shows the icon.
	TypeByDishIcon  map[string]string
	IngredientIcons []string
	// PlantDishes suit every diet. MeatDishes suit every diet that allows meat.
	PlantDishes []string
	MeatDishes  []string
}

var excludedContentsByDiet = map[diet.Diet][]string{
	diet.Halal:       {"pork", "alcohol"},
	diet.Kosher:      {"pork", "shellfish", "meat_with_dairy"},
	diet.Vegan:       {"meat", "fish", "shellfish", "egg", "dairy"},
	diet.Vegetarian:  {"meat", "fish", "shellfish"},
	diet.Pescatarian: {"meat"},
	diet.GlutenFree:  {"gluten"},
	diet.DairyFree:   {"dairy"},
	diet.AlcoholFree: {"alcohol"},
}

func parseMenuFile() menuData {
	var data menuData
	if err := json.Unmarshal(menusJSON, &data); err != nil {
		panic(err)
	}
	return data
}

func (d *draft) excludesContent(content string) bool {
	return slices.ContainsFunc(d.diets, func(name diet.Diet) bool {
		return slices.Contains(excludedContentsByDiet[name], content)
	})
}

// shuffleDishes returns, in random order, the names of the dishes that the place serves.
func (d *draft) shuffleDishes() []string {
	if d.excludesContent("meat") {
		return seeded.ShuffleItems(d.random, d.menu.PlantDishes)
	}
	return seeded.ShuffleItems(d.random, slices.Concat(d.menu.PlantDishes, d.menu.MeatDishes))
}
