package placesfile

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/internal/geo"
)

const validLine = `{"id":"node/1","name":"Mill","lat":51.5,"lng":-0.12,"cuisine":["burger","regional","thai","vegan"],` +
	`"diets":{},"openingHours":"24/7","address":"1 High Street"}`

func writeFile(t *testing.T, lines ...string) string {
	path := filepath.Join(t.TempDir(), "places.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(strings.Join(lines, "\n")+"\n"), 0o600))
	return path
}

func TestLoadInventsNothingAboutARealPlace(t *testing.T) {
	catalog, err := Load(writeFile(t, validLine))
	require.NoError(t, err)

	entry, err := catalog.GetEntry("node_1")

	require.NoError(t, err)
	assert.Equal(t, fakegoogle.Place{
		ID:           "node_1",
		Name:         "Mill",
		Location:     geo.Point{Lat: 51.5, Lng: -0.12},
		Types:        []string{"hamburger_restaurant", "thai_restaurant", "restaurant"},
		Address:      "1 High Street",
		CountryCode:  "GB",
		TimeZone:     "Europe/London",
		Attributions: attributions,
	}, entry.Place)
}

func TestDietsAreStatedAsGoogleMight(t *testing.T) {
	for _, test := range []struct {
		diet, level string
		lineNumber  int
		expected    fakegoogle.Place
	}{
		{"halal", "yes", 1, fakegoogle.Place{Types: []string{"halal_restaurant"}}},
		{"halal", "only", 2, fakegoogle.Place{Types: []string{"halal_restaurant"}}},
		{"vegan", "only", 1, fakegoogle.Place{Types: []string{"vegan_restaurant"}}},
		{"vegetarian", "only", 1, fakegoogle.Place{Types: []string{"vegetarian_restaurant"}}},
		{"vegetarian", "yes", 2, fakegoogle.Place{ServesVegetarianFood: new(true)}},
		{"kosher", "only", 1, fakegoogle.Place{Summary: "The whole menu is kosher."}},
		{"vegan", "yes", 2, fakegoogle.Place{Summary: "Serves vegan dishes."}},
		{"vegan", "yes", 1, fakegoogle.Place{}},
	} {
		t.Run(fmt.Sprint(test.diet, " ", test.level, " on line ", test.lineNumber), func(t *testing.T) {
			var place fakegoogle.Place

			applyDiets(&place, map[string]string{test.diet: test.level}, test.lineNumber)

			test.expected.Keywords = []string{test.diet}
			assert.Equal(t, test.expected, place)
		})
	}
}

func TestRefusedAndUnsupportedDietsAreIgnored(t *testing.T) {
	var place fakegoogle.Place

	applyDiets(&place, map[string]string{"halal": "no", "lactose_free": "only"}, 2)

	assert.Zero(t, place)
}

func TestLinesCountFromOne(t *testing.T) {
	const format = `{"id":"node/%d","name":"Mill","lat":0,"lng":0,"diets":{"gluten_free":"yes"},"address":null}`

	places, err := ReadPlaces(writeFile(t, fmt.Sprintf(format, 1), fmt.Sprintf(format, 2)))

	require.NoError(t, err)
	assert.Empty(t, places[0].Summary)
	assert.Equal(t, "Serves gluten-free dishes.", places[1].Summary)
}

func TestErrorNamesTheInvalidLine(t *testing.T) {
	for line, expected := range map[string]string{
		`{"id":`:                                 "line 3: unexpected end",
		`{"id":"a","lat":0,"lng":0}`:             "line 3: id and name are required",
		`{"id":"a","name":"A","lat":0}`:          "line 3: lat and lng are required",
		`{"id":"a","name":"A","lat":91,"lng":0}`: "line 3: lat 91",
		`{"id":"a","name":"A","lat":0,"lng":0,"diets":{"vegan":"maybe"}}`: `line 3: diets.vegan is "maybe"`,
		validLine: `line 3: id "node_1" is also on line 1`,
	} {
		_, err := Load(writeFile(t, validLine, "", line))

		assert.ErrorContains(t, err, expected)
	}
}

func TestEmptyFileIsAnError(t *testing.T) {
	_, err := Load(writeFile(t))

	assert.ErrorContains(t, err, "has no places")
}
