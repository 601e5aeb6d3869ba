package invented

import (
	"encoding/xml"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/scene"
	"sumac/internal/diet"
	"sumac/internal/geo"
)

func generateRestaurants(centerName string) []*draft {
	var drafts []*draft
	for _, cell := range listCells(geo.Circle{Center: centerByName[centerName], RadiusM: 4000}) {
		if draft := generateDraft(cell); draft.place.Types[0] != "butcher_shop" {
			drafts = append(drafts, draft)
		}
	}
	return drafts
}

func TestSignalRulesReadExactlyTheDietsThatAPlaceStates(t *testing.T) {
	for _, name := range []string{"Paris", "Istanbul", "London"} {
		for _, draft := range generateRestaurants(name) {
			expected := draft.diets
			if slices.Contains(draft.place.Types, "sushi_restaurant") && !slices.Contains(expected, diet.Pescatarian) {
				expected = append(slices.Clone(expected), diet.Pescatarian)
			}

			require.ElementsMatch(t, expected, detectSignals(draft.place), "%s: %s", draft.place.Name, draft.place.Summary)
		}
	}
}

func TestEveryTypeIsOneOfGoogles(t *testing.T) {
	for _, draft := range generateRestaurants("Paris") {
		for _, placeType := range draft.place.Types {
			require.True(t, fakegoogle.IsFoodType(placeType), placeType)
		}
	}
}

func TestPhotosShowNothingThatADietExcludes(t *testing.T) {
	excludedIconsByDiet := map[diet.Diet][]string{
		diet.Pescatarian: {"cut-of-meat", "poultry-leg", "hamburger", "hot-dog", "pizza", "stuffed-flatbread"},
		diet.Vegetarian:  {"sushi", "fried-shrimp", "oyster"},
		diet.Vegan:       {"cooking", "fondue", "ice-cream"},
		diet.Halal:       {"hot-dog", "pizza", "wine-glass"},
		diet.Kosher:      {"hot-dog", "hamburger", "oyster"},
		diet.GlutenFree:  {"croissant", "spaghetti"},
		diet.AlcoholFree: {"wine-glass"},
	}
	for _, draft := range generateRestaurants("Paris") {
		for _, name := range listMatchingDiets(draft.place) {
			for _, icon := range excludedIconsByDiet[name] {
				require.NotContains(t, draft.place.PhotoSeries.Dishes, icon, name)
			}
		}
	}
}

func TestEveryIconOfTheMenusRendersAsPlainSVG(t *testing.T) {
	for _, menu := range menuFile.Menus {
		icons := slices.Concat(menu.DishIcons, menu.IngredientIcons, menuFile.SideIcons)
		for index, icon := range icons {
			svg := scene.RenderSVG(scene.Series{Dishes: icons, Ingredients: menu.IngredientIcons}, "", index)

			require.NoError(t, xml.Unmarshal([]byte(svg), &struct{}{}), icon)
			for _, unsupported := range []string{"<filter", "<style", "<mask", "href="} {
				require.NotContains(t, svg, unsupported, icon)
			}
		}
	}
}

func TestContactsAndZoneFitThePopularCities(t *testing.T) {
	for name, expected := range map[string]struct{ address, phone, zone string }{
		"Paris":    {`^\d+ .+, 750\d\d Paris, France$`, `+33 1 99 00`, "Europe/Paris"},
		"Tokyo":    {`^\d-\d+-\d+ \w+, Tokyo \d{3}-\d{4}, Japan$`, `+81 3-0000`, "Asia/Tokyo"},
		"New York": {`^\d+ .+, New York, NY 1\d{4}, United States$`, `+1 212-555-01`, "America/New_York"},
		"Istanbul": {` No:\d+, 34\d{3} .+/Istanbul, `, `+90 212 000`, "Europe/Istanbul"},
		"London":   {`^\d+ .+, London \w+ \w{3}, United Kingdom$`, `+44 20 7946 0`, "Europe/London"},
		"Dubai":    {`^\d+ Al .+, Dubai, United Arab Emirates$`, `+971 4 000`, "Asia/Dubai"},
	} {
		entries := listEntries(name, 500)
		entry := entries[slices.IndexFunc(entries, func(entry *fakegoogle.Entry) bool {
			return entry.Phone != "" && entry.Website != ""
		})]

		assert.Regexp(t, expected.address, entry.Address)
		assert.Contains(t, entry.Phone, expected.phone)
		assert.Regexp(t, `^https://[a-z]+\.example/$`, entry.Website)
		assert.Equal(t, expected.zone, entry.TimeZone)
	}
}

func TestEveryKindOfPlaceIsWithin3Km(t *testing.T) {
	type entry = *fakegoogle.Entry
	entries := listEntries("Paris", 3000)
	for kind, isKind := range map[string]func(entry) bool{
		"butcher":       func(e entry) bool { return e.Types[0] == "butcher_shop" },
		"closed":        func(e entry) bool { return e.BusinessStatus == fakegoogle.StatusClosedPermanently },
		"decoy":         func(e entry) bool { return len(e.Keywords) > 0 && len(detectSignals(e.Place)) == 0 },
		"unrated":       func(e entry) bool { return e.PhotoCount > 0 && e.Rating == 0 },
		"no photos":     func(e entry) bool { return e.PhotoCount == 0 && e.Rating > 0 },
		"all media":     func(e entry) bool { return e.PhotoCount == 10 && len(e.Reviews) == 5 },
		"unknown hours": func(e entry) bool { return e.Hours == nil },
		"always open":   func(e entry) bool { return slices.Equal(e.Hours, fakegoogle.BuildAlwaysOpenHours()) },
		"overnight":     func(e entry) bool { return len(e.Hours) == 7 && e.Hours[0].Close > 24*time.Hour },
		"split hours":   func(e entry) bool { return len(e.Hours) == 14 },
	} {
		assert.True(t, slices.ContainsFunc(entries, isKind), kind)
	}
}
