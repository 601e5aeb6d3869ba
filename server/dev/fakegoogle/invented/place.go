package invented

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strings"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/diet"
)

var summaryFormats = []string{
	"Cozy %s spot known for its %s.",
	"Family-run %s kitchen with a following for its %s.",
	"Bright, casual room serving %s favorites such as %s.",
	"Modern %s cooking, from small plates to %s.",
	"Lively neighborhood %s restaurant where regulars order the %s.",
}

// draft is a place under construction, with the facts that keep its parts consistent.
type draft struct {
	place  fakegoogle.Place
	cell   cell
	random *rand.Rand
	site   gazetteer.Site
	menu   menu
	// nameWord fills the locale's name pattern.
	nameWord string
	// diets are the diets that the place states.
	diets []diet.Diet
}

func generateDraft(cell cell) *draft {
	random := seeded.NewRandom(cell.row, cell.column)
	location := cell.pickPoint(random)
	serialNumber, menuCount := cell.getSerialNumber(), len(menuFile.Menus)
	menu, nameIndex := menuFile.Menus[serialNumber%menuCount], serialNumber/menuCount
	d := &draft{
		place:    fakegoogle.Place{ID: cell.formatPlaceID(), Location: location},
		cell:     cell,
		random:   random,
		site:     gazetteer.DescribeSite(location),
		menu:     menu,
		nameWord: menu.NameWords[nameIndex%len(menu.NameWords)],
	}
	if d.drawPercent(1) {
		d.describeButcher()
	} else {
		d.describeRestaurant()
	}
	d.place.Name = fmt.Sprintf(d.site.Locale.NamePatterns[nameIndex/len(menu.NameWords)], d.nameWord)
	d.addAddress()
	d.addContacts()
	d.addHours()
	if d.drawPercent(3) {
		d.place.BusinessStatus = seeded.PickItem(random,
			[]string{fakegoogle.StatusClosedPermanently, fakegoogle.StatusClosedTemporarily})
	}
	return d
}

// describeButcher makes a shop that a diet's text search returns, although nobody can eat there.
func (d *draft) describeButcher() {
	d.nameWord += seeded.PickItem(d.random, []string{" Halal Butchers", " Kosher Butchers"})
	d.place.Types = []string{"butcher_shop", "food_store", "store"}
	d.place.TypeLabel = "Butcher shop"
}

func (d *draft) describeRestaurant() {
	d.diets = d.pickDiets()
	d.addPhotos()

	d.place.Types = []string{strings.ReplaceAll(strings.ToLower(d.menu.Label), " ", "_") + "_restaurant"}
	if speciality, exists := d.menu.TypeByDishIcon[d.place.PhotoSeries.Dishes[0]]; exists {
		d.place.Types = slices.Insert(d.place.Types, 0, speciality)
	}
	d.place.TypeLabel = d.menu.Label + " restaurant"
	if d.drawPercent(75) {
		d.place.Summary = fmt.Sprintf(seeded.PickItem(d.random, summaryFormats), d.menu.Label, d.shuffleDishes()[0])
	}
	d.stateDiets()

	d.place.PriceLevel = seeded.PickItem(d.random, []int{0, 1, 1, 1, 2, 2, 2, 2, 2, 3, 3, 4})
	if d.drawPercent(95) {
		d.place.Rating = float64(36+d.random.IntN(7)+d.random.IntN(8)) / 10
		d.place.RatingCount = int(math.Pow(10, 1.2+2.2*d.random.Float64()))
		d.addReviews()
	}
}

// drawPercent returns true with a probability of percent in 100.
func (d *draft) drawPercent(percent int) bool {
	return d.random.IntN(100) < percent
}
