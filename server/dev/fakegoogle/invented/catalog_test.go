package invented

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
)

var centerByName = map[string]geo.Point{
	"Paris":        {Lat: 48.8566, Lng: 2.3522},
	"Tokyo":        {Lat: 35.6812, Lng: 139.7671},
	"New York":     {Lat: 40.7359, Lng: -73.9911},
	"Istanbul":     {Lat: 41.0122, Lng: 28.9603},
	"London":       {Lat: 51.5074, Lng: -0.1278},
	"Dubai":        {Lat: 25.2048, Lng: 55.2708},
	"antimeridian": {Lat: -16.8, Lng: 180},
	"North Pole":   {Lat: 90},
}

func detectSignals(place fakegoogle.Place) []diet.Diet {
	return diet.DetectSignals(diet.Evidence{
		Name: place.Name, TypeLabel: place.TypeLabel, Summary: place.Summary, Types: place.Types,
		ServesVegetarianFood: place.ServesVegetarianFood,
		ServesBeer:           place.ServesBeer, ServesWine: place.ServesWine, ServesCocktails: place.ServesCocktails,
	})
}

// listMatchingDiets returns the diets whose searches show place in the app.
func listMatchingDiets(place fakegoogle.Place) []diet.Diet {
	if place.BusinessStatus != "" || !cuisine.IsEatery(place.Types[0], place.Types) {
		return nil
	}
	return diet.ListMatches(diet.BuildTags(detectSignals(place), "", nil))
}

func listEntries(centerName string, radiusM float64) []*fakegoogle.Entry {
	return NewCatalog().ListCandidates(geo.Circle{Center: centerByName[centerName], RadiusM: radiusM})
}

func TestEveryPairOfDietsMatchesWithin3KmAndOver60TimesWithin10Km(t *testing.T) {
	for _, name := range []string{"Paris", "antimeridian", "North Pole"} {
		distancesByPair := map[[2]diet.Diet][]float64{}
		for _, entry := range listEntries(name, 10_000) {
			diets, distanceM := listMatchingDiets(entry.Place), centerByName[name].DistanceTo(entry.Location)
			for _, first := range diets {
				for _, second := range diets {
					pair := [2]diet.Diet{first, second}
					distancesByPair[pair] = append(distancesByPair[pair], distanceM)
				}
			}
		}

		require.Len(t, distancesByPair, 8*8, name)
		for pair, distances := range distancesByPair {
			assert.Greater(t, len(distances), 60, "%s, %v", name, pair)
			assert.Less(t, slices.Min(distances), 3000.0, "%s, %v", name, pair)
		}
	}
}

func TestEveryCuisineIsWithin3Km(t *testing.T) {
	for name := range centerByName {
		var cuisines []cuisine.Cuisine
		for _, entry := range listEntries(name, 3000) {
			cuisines = append(cuisines, cuisine.ClassifyPlace(entry.Types[0], entry.Types))
		}

		assert.Subset(t, cuisines, cuisine.ListAll(), name)
	}
}

func TestNamesDoNotRepeatWithin7Km(t *testing.T) {
	isUsed := map[string]bool{}
	for _, entry := range listEntries("Tokyo", 7000) {
		require.False(t, isUsed[entry.Name], entry.Name)
		isUsed[entry.Name] = true
	}
}

func TestAnotherCatalogResolvesAnIDToTheSamePlace(t *testing.T) {
	for name := range centerByName {
		for _, entry := range listEntries(name, 500) {
			resolved, err := NewCatalog().GetEntry(entry.ID)

			require.NoError(t, err)
			assert.Equal(t, entry, resolved)
			assert.Regexp(t, `^[A-Za-z0-9_-]+$`, entry.ID)
		}
	}
}

func TestIDOffTheGridIsUnknown(t *testing.T) {
	for _, id := range []string{"other", "invented_-1_0", "invented_80000_0", "invented_0_9", "invented_05_5", "invented_5_5x"} {
		_, err := NewCatalog().GetEntry(id)

		assert.ErrorIs(t, err, fakegoogle.ErrUnknownID, id)
	}
}
