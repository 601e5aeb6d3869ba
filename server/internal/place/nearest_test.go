package place_test

import (
	"cmp"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/dev/placetest"
	"sumac/internal/cuisine"
	"sumac/internal/database/databasetest"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
	"sumac/internal/propertytest"
)

func drawQuery(t *rapid.T) place.Query {
	return place.Query{
		Area: geo.Circle{
			Center: geo.Point{
				Lat: rapid.OneOf(rapid.SampledFrom([]float64{-90, 90}), rapid.Float64Range(-90, 90)).Draw(t, "lat"),
				Lng: rapid.OneOf(rapid.SampledFrom([]float64{-180, 180}), rapid.Float64Range(-180, 180)).Draw(t, "lng"),
			},
			RadiusM: rapid.SampledFrom([]float64{10_000, 3000, 1}).Draw(t, "radiusM"),
		},
		Diets:   rapid.SliceOfN(rapid.SampledFrom(diet.ListAll()), 0, 2).Draw(t, "diets"),
		Cuisine: rapid.SampledFrom([]cuisine.Cuisine{"", cuisine.Thai}).Draw(t, "cuisine"),
		Limit:   rapid.IntRange(1, 20).Draw(t, "limit"),
	}
}

// drawPlace uses few distinct positions, so that some places tie.
func drawPlace(t *rapid.T, placeID string, center geo.Point) place.Place {
	drawn := buildPlace(placeID)
	step := float64(rapid.IntRange(0, 20).Draw(t, "step"))
	drawn.Location = center.Translate(77*step, 701*step)
	drawn.Name = rapid.StringMatching("[a-c]").Draw(t, "name")
	drawn.StatedDiets = rapid.SliceOfN(rapid.SampledFrom(diet.ListAll()), 0, 6).Draw(t, "statedDiets")
	drawn.Cuisine = rapid.SampledFrom([]cuisine.Cuisine{cuisine.Thai, cuisine.Greek, cuisine.Other}).Draw(t, "placeCuisine")
	return drawn
}

func findIDsByBruteForce(places []place.Place, query place.Query) []string {
	center := query.Area.Center
	slices.SortFunc(places, func(a, b place.Place) int {
		return cmp.Or(cmp.Compare(center.DistanceTo(a.Location), center.DistanceTo(b.Location)),
			cmp.Compare(a.Name, b.Name), cmp.Compare(a.ID, b.ID))
	})
	placeIDs := []string{}
	for _, candidate := range places {
		isMatch := query.Area.Contains(candidate.Location) && (query.Cuisine == "" || query.Cuisine == candidate.Cuisine)
		for _, selected := range query.Diets {
			isMatch = isMatch && slices.Contains(diet.ListMatches(candidate.DietTags()), selected)
		}
		if isMatch && len(placeIDs) < query.Limit {
			placeIDs = append(placeIDs, candidate.ID)
		}
	}
	return placeIDs
}

func TestFindNearestEqualsBruteForceAnywhereOnTheGlobe(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	propertytest.CheckProperty(t, func(t *rapid.T) {
		tx := db.Begin()
		defer tx.Rollback()
		store := place.NewStore(tx)
		query := drawQuery(t)
		places := make([]place.Place, 30)
		for index := range places {
			places[index] = drawPlace(t, strconv.Itoa(index), query.Area.Center)
		}
		require.NoError(t, store.Upsert(t.Context(), places...))

		matches, err := store.FindNearest(t.Context(), query, time.Time{})

		require.NoError(t, err)
		assert.Equal(t, findIDsByBruteForce(places, query), placetest.ListMatchIDs(matches))
	})
}

func TestFindNearestRefusesAnUnknownDiet(t *testing.T) {
	t.Parallel()
	store := place.NewStore(databasetest.Open(t))

	_, err := store.FindNearest(t.Context(), place.Query{Diets: []diet.Diet{"keto"}, Limit: 1}, time.Time{})

	assert.ErrorContains(t, err, `"keto"`)
}

func TestEveryDietHasAPartialIndex(t *testing.T) {
	t.Parallel()
	var definitions string
	require.NoError(t, databasetest.Open(t).
		Raw("select string_agg(indexdef, ';') from pg_indexes where tablename = 'place_contents'").
		Scan(&definitions).Error)

	for _, indexed := range diet.ListAll() {
		assert.Contains(t, definitions, "matching_diets @> '{"+string(indexed)+"}'")
	}
}
