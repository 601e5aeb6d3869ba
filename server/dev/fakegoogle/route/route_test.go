package route

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle/seeded"
	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

var paris = geo.Point{Lat: 48.8566, Lng: 2.3522}

func buildKilometreRoute(travelMode, languageTag string) wire.Route {
	return BuildRoutes(paris, paris.Translate(70, 1000), travelMode, languageTag)[0]
}

func TestPolylineMatchesGooglesPublishedExample(t *testing.T) {
	path := []geo.Point{{Lat: 38.5, Lng: -120.2}, {Lat: 40.7, Lng: -120.95}, {Lat: 43.252, Lng: -126.453}}

	assert.Equal(t, "_p~iF~ps|U_ulLnnqC_mqNvxq`@", encodePolyline(path))
}

func TestPathJoinsItsEndsWithAModestDetourAnywhere(t *testing.T) {
	random := seeded.NewRandom()
	for _, origin := range []geo.Point{paris, {Lat: 90}, {Lat: -17, Lng: 179.999}} {
		for range 100 {
			destination := origin.Translate(360*random.Float64(), 10+10_000*random.Float64())

			path := buildPath(random, origin, destination)

			lengthM := 0.0
			for index, point := range path[1:] {
				lengthM += path[index].DistanceTo(point)
			}
			require.Equal(t, []geo.Point{origin, destination}, []geo.Point{path[0], path[len(path)-1]})
			require.Less(t, lengthM, 1.6*origin.DistanceTo(destination))
		}
	}
}

func TestManeuverFollowsTheChangeOfBearing(t *testing.T) {
	for bearing, expected := range map[float64]string{
		-90: "TURN_LEFT", -45: "TURN_SLIGHT_LEFT", 5: "STRAIGHT", 45: "TURN_SLIGHT_RIGHT", 90: "TURN_RIGHT",
	} {
		northboundPath := []geo.Point{paris.Translate(180, 100), paris, paris.Translate(bearing, 100)}

		assert.Equal(t, expected, classifyManeuver(northboundPath, 1))
	}
}

func TestTimesFitTheTravelMode(t *testing.T) {
	for travelMode, expectedMinutes := range map[string]float64{Walk: 16, Drive: 4} {
		duration, err := time.ParseDuration(buildKilometreRoute(travelMode, "en").Duration)

		require.NoError(t, err)
		assert.InEpsilon(t, expectedMinutes, duration.Minutes(), 0.3, travelMode)
	}
}

func TestOnlyWalkingRoutesHaveTheBetaWarning(t *testing.T) {
	assert.Contains(t, buildKilometreRoute(Walk, "en").Warnings[0], "beta")
	assert.Empty(t, buildKilometreRoute(Drive, "en").Warnings)
}

func TestStepsAreInTheRequestedLanguage(t *testing.T) {
	assert.Contains(t, buildKilometreRoute(Walk, "fr-FR").Legs[0].Steps[0].NavigationInstruction.Instructions, "Prendre")
}

func TestEveryLanguageHasEveryMessage(t *testing.T) {
	expected := slices.Sorted(maps.Keys(messagesByLanguage["en"]))
	for _, languageCode := range []string{"fr", "ja", "tr", "ar"} {
		assert.Equal(t, expected, slices.Sorted(maps.Keys(messagesByLanguage[languageCode])), languageCode)
	}
}

func TestSouthKoreaHasNoRoutes(t *testing.T) {
	seoul := geo.Point{Lat: 37.5665, Lng: 126.978}

	assert.Empty(t, BuildRoutes(seoul, seoul.Translate(0, 500), Walk, "en"))
}

func TestVeryLongDistanceHasNoRoute(t *testing.T) {
	assert.Empty(t, BuildRoutes(paris, geo.Point{Lat: 40.7, Lng: -74}, Drive, "en"))
}
