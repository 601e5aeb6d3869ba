package fakegoogle

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/geo"
)

func TestTextSearchPagesThroughTheNearest60(t *testing.T) {
	server := buildServer(make([]Place, 75)...)

	first := fetchPage(t, server, "")
	second := fetchPage(t, server, first.NextPageToken)
	third := fetchPage(t, server, second.NextPageToken)

	places := slices.Concat(first.Places, second.Places, third.Places)
	require.Len(t, places, 60)
	for index, place := range places {
		assert.Equal(t, fmt.Sprint("p", index), place.ID)
	}
	assert.Empty(t, third.NextPageToken)
}

func TestPageTokenIsRefusedForAnotherQuery(t *testing.T) {
	server := buildServer(make([]Place, 21)...)
	token := fetchPage(t, server, "").NextPageToken

	response := sendRequest(t, server, textSearchPath, "places.id", buildTextSearch("vegan", token))

	assert.Equal(t, http.StatusBadRequest, response.Code)
}

func TestTextSearchMatchesQueries(t *testing.T) {
	server := buildServer(
		Place{Name: "Nando’s Café"},
		Place{Name: "Helal Lokanta"},
		Place{Name: "Meat Market", Types: []string{"butcher_shop"}, Keywords: []string{"halal"}},
		Place{Name: "銀座すし", Types: []string{"sushi_restaurant"}},
		Place{Name: "Mill", Summary: "Serves gluten-free dishes.", ServesVegetarianFood: new(true)},
	)
	for query, expected := range map[string][]string{
		"restaurant":             {"p0", "p1", "p3", "p4"},
		"halal restaurant":       {"p1", "p2"},
		"gluten free restaurant": {"p4"},
		"vegetarian restaurant":  {"p4"},
		"japanese restaurant":    {"p3"},
		" NANDOS  cafe":          {"p0"},
		"すし":                     {"p3"},
		"kosher restaurant":      nil,
	} {
		assert.Equal(t, expected, searchIDs(t, server, textSearchPath, buildTextSearch(query, "")), query)
	}
}

func TestIncludedTypeBindsOnlyWithStrictFiltering(t *testing.T) {
	server := buildServer(Place{}, Place{Types: []string{"thai_restaurant"}})
	const body = `{"textQuery":"restaurant","includedType":"thai_restaurant","strictTypeFiltering":%t}`

	assert.Len(t, searchIDs(t, server, textSearchPath, fmt.Sprintf(body, false)), 2)
	assert.Equal(t, []string{"p1"}, searchIDs(t, server, textSearchPath, fmt.Sprintf(body, true)))
}

func TestRectangleRestrictionCrossesTheAntimeridian(t *testing.T) {
	server := New(NewFixedCatalog(
		Place{ID: "west", Location: geo.Point{Lng: 179.95}},
		Place{ID: "east", Location: geo.Point{Lng: -179.95}},
		Place{ID: "outside", Location: geo.Point{Lng: 179.8}},
	))

	ids := searchIDs(t, server, textSearchPath, `{"textQuery":"restaurant","locationRestriction":{"rectangle":
		{"low":{"latitude":-1,"longitude":179.9},"high":{"latitude":1,"longitude":-179.9}}}}`)

	assert.ElementsMatch(t, []string{"west", "east"}, ids)
}

func TestNearbySearchFiltersByTypeInsideItsCircle(t *testing.T) {
	places := make([]Place, 40)
	places[1].Types = []string{"vegan_restaurant"}
	places[2].Types = []string{"cafe", "vegan_restaurant"}
	places[35].Types = []string{"vegan_restaurant"}
	server := buildServer(places...)

	for filter, expected := range map[string][]string{
		`"includedTypes":["vegan_restaurant"]`:                          {"p1", "p2"},
		`"includedPrimaryTypes":["cafe"]`:                               {"p2"},
		`"includedTypes":["vegan_restaurant"],"excludedTypes":["cafe"]`: {"p1"},
		`"includedTypes":["restaurant"],"maxResultCount":2`:             {"p0", "p1"},
	} {
		body := `{"rankPreference":"DISTANCE","locationRestriction":` + parisCircle + `,` + filter + `}`
		assert.Equal(t, expected, searchIDs(t, server, nearbySearchPath, body), filter)
	}
}

func TestNearbySearchReturnsThe20MostPopularByDefault(t *testing.T) {
	places := make([]Place, 30)
	places[29].RatingCount = 500

	ids := searchIDs(t, buildServer(places...), nearbySearchPath, `{"locationRestriction":`+parisCircle+`}`)

	require.Len(t, ids, 20)
	assert.Equal(t, "p29", ids[0])
}

func TestSearchWithoutResultsIsAnEmptyObject(t *testing.T) {
	response := sendRequest(t, buildServer(), textSearchPath, "*", buildTextSearch("restaurant", ""))

	assert.JSONEq(t, `{}`, response.Body.String())
}

func BenchmarkTextSearchOn20000Places(b *testing.B) {
	random := seeded.NewRandom()
	places := make([]Place, 20_000)
	for index := range places {
		places[index] = Place{ID: fmt.Sprint("p", index), Location: paris.Translate(360*random.Float64(), 20_000*random.Float64())}
	}
	server := New(NewFixedCatalog(places...))
	for _, query := range []string{"restaurant", "kosher restaurant"} {
		b.Run(query, func(b *testing.B) {
			for b.Loop() {
				sendRequest(b, server, textSearchPath, "*", buildTextSearch(query, ""))
			}
		})
	}
}
