package invented

import (
	"fmt"
	"slices"
	"strings"

	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/diet"
)

// dietProfiles gives every pair of diets at least 2% of places, about 100 within 10 km. The
// remaining places state no diet.
var dietProfiles = []struct {
	percent int
	diets   []diet.Diet
}{
	{9, []diet.Diet{diet.Vegetarian}},
	{3, []diet.Diet{diet.Vegetarian, diet.GlutenFree}},
	{7, []diet.Diet{diet.Vegan}},
	{7, []diet.Diet{diet.Vegan, diet.GlutenFree}},
	{2, []diet.Diet{diet.Vegan, diet.AlcoholFree}},
	{4, []diet.Diet{diet.Halal}},
	{4, []diet.Diet{diet.Halal, diet.AlcoholFree}},
	{2, []diet.Diet{diet.Halal, diet.Vegetarian, diet.AlcoholFree}},
	{2, []diet.Diet{diet.Halal, diet.GlutenFree}},
	{2, []diet.Diet{diet.Halal, diet.GlutenFree, diet.AlcoholFree}},
	{2, []diet.Diet{diet.Halal, diet.Vegan, diet.GlutenFree}},
	{2, []diet.Diet{diet.Halal, diet.Kosher}},
	{3, []diet.Diet{diet.Kosher}},
	{2, []diet.Diet{diet.Kosher, diet.GlutenFree, diet.DairyFree}},
	{2, []diet.Diet{diet.Kosher, diet.Vegan, diet.AlcoholFree}},
	{3, []diet.Diet{diet.Pescatarian}},
	{2, []diet.Diet{diet.Pescatarian, diet.GlutenFree}},
	{4, []diet.Diet{diet.GlutenFree}},
	{3, []diet.Diet{diet.GlutenFree, diet.DairyFree}},
	{2, []diet.Diet{diet.DairyFree}},
	{2, []diet.Diet{diet.AlcoholFree}},
}

var statementFormats = []string{"Serves %s dishes.", "Plenty of %s options.", "Offers a %s menu."}

// localAdjectives holds, by country, the words for a diet in a restaurant's name.
var localAdjectives = map[string]map[diet.Diet]string{
	"FR": {diet.Kosher: "Casher", diet.GlutenFree: "Sans Gluten"},
	"TR": {diet.Halal: "Helal", diet.Kosher: "Koşer", diet.GlutenFree: "Glutensiz"},
}

func (d *draft) pickDiets() []diet.Diet {
	if d.menu.IsOftenHalal && d.drawPercent(30) {
		return seeded.PickItem(d.random, [][]diet.Diet{{diet.Halal}, {diet.Halal, diet.AlcoholFree}})
	}
	remainder := d.random.IntN(100)
	for _, profile := range dietProfiles {
		if remainder -= profile.percent; remainder < 0 {
			return profile.diets
		}
	}
	return nil
}

func (d *draft) stateDiets() {
	for _, name := range d.diets {
		d.place.Keywords = append(d.place.Keywords, string(name))
		d.stateDiet(name)
	}
	// A decoy: Text Search returns it for a diet, as Google does on the word of one review.
	if len(d.diets) == 0 && d.drawPercent(30) {
		d.place.Keywords = []string{string(seeded.PickItem(d.random, diet.ListAll()))}
	}
	if !d.excludesContent("alcohol") && d.drawPercent(70) {
		d.place.ServesBeer, d.place.ServesWine, d.place.ServesCocktails = new(true), new(true), new(d.drawPercent(40))
	}
}

// stateDiet states name in one of the fields that Google would use for it.
func (d *draft) stateDiet(name diet.Diet) {
	place := &d.place
	adjective := formatAdjective(name)
	title := strings.ToUpper(adjective[:1]) + adjective[1:]
	// A name and a label hold one diet each, so only the first diet may use them.
	fitsTitle := name == d.diets[0] &&
		slices.Contains([]diet.Diet{diet.Halal, diet.Kosher, diet.Vegan, diet.GlutenFree}, name)

	switch {
	case name == diet.AlcoholFree:
		place.ServesBeer, place.ServesWine, place.ServesCocktails = new(false), new(false), new(false)
	case fitsTitle && d.drawPercent(10):
		if localAdjective, exists := localAdjectives[d.site.City.CountryCode][name]; exists {
			title = localAdjective
		}
		d.nameWord += " " + title
	case name == diet.Halal && d.drawPercent(80):
		place.Types = append(place.Types, "halal_restaurant")
	case name == diet.Pescatarian && d.drawPercent(70):
		place.Types = append(place.Types, "seafood_restaurant")
	case (name == diet.Vegan || name == diet.Vegetarian) && d.drawPercent(45):
		place.Types = slices.Insert(place.Types, 0, adjective+"_restaurant")
	case name == diet.Vegetarian:
		place.ServesVegetarianFood = new(true)
	case fitsTitle && d.drawPercent(25):
		place.TypeLabel = title + " restaurant"
	default:
		sentence := fmt.Sprintf(seeded.PickItem(d.random, statementFormats), adjective)
		place.Summary = strings.TrimSpace(place.Summary + " " + sentence)
	}
}

func formatAdjective(name diet.Diet) string {
	return strings.ReplaceAll(string(name), "_", "-")
}
