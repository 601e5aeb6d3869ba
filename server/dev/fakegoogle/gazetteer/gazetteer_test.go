package gazetteer

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/geo"
)

func listIDs(cities []City) []string {
	var ids []string
	for _, city := range cities {
		ids = append(ids, city.ID)
	}
	return ids
}

func TestAtLeast100CitiesHaveUniqueURLSafeIDs(t *testing.T) {
	require.GreaterOrEqual(t, len(cities), 100)
	for _, city := range cities {
		resolved, _ := GetCity(city.ID)

		assert.Regexp(t, `^[A-Za-z0-9_-]+$`, city.ID)
		assert.Equal(t, city, resolved)
	}
}

func TestEveryPointHasAValidZone(t *testing.T) {
	points := []geo.Point{{Lat: -90}, {Lat: 10, Lng: 180}, {Lat: -60, Lng: -180}}
	for _, city := range cities {
		points = append(points, city.Location)
	}
	for _, point := range points {
		_, err := time.LoadLocation(DescribeSite(point).TimeZone)

		assert.NoError(t, err)
	}
}

func TestRemotePointTakesTheZoneOfItsLongitude(t *testing.T) {
	assert.Equal(t, "Etc/GMT+8", DescribeSite(geo.Point{Lat: -48, Lng: -123}).TimeZone)
}

func TestFindCitiesAcceptsSpellingVariants(t *testing.T) {
	for expectedID, addresses := range map[string][]string{
		"city_istanbul_tr":   {"İstanbul", "istanbul", "ISTANBUL", " Istanbul ", "اسطنبول"},
		"city_saopaulo_spbr": {"Sao Paulo", "São Paulo", "saopaulo, brazil"},
		"city_tokyo_jp":      {"東京", "Tokyo, Japon"},
		"city_paris_txus":    {"Paris, TX", "Paris, TX, USA"},
	} {
		for _, address := range addresses {
			assert.Equal(t, []string{expectedID}, listIDs(FindCities(address)), address)
		}
	}
}

func TestSuggestionsRankSameNamedCitiesByProminence(t *testing.T) {
	assert.Equal(t, []string{"city_london_gb", "city_london_onca"}, listIDs(SuggestCities("lond")))
}

func TestPunctuationAloneSuggestsNothing(t *testing.T) {
	assert.Empty(t, SuggestCities("?!"))
}
