package geo

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

const metresPerDegree = EarthRadiusM * math.Pi / 180

func drawPoint(t *rapid.T) Point {
	return Point{rapid.Float64Range(-90, 90).Draw(t, "lat"), rapid.Float64Range(-180, 180).Draw(t, "lng")}
}

func TestDistanceTo(t *testing.T) {
	testCases := []struct {
		name            string
		from, to        Point
		expectedDegrees float64
	}{
		{"same point", Point{48.85, 2.35}, Point{48.85, 2.35}, 0},
		{"along a meridian", Point{-1, 30}, Point{2, 30}, 3},
		{"oblique", Point{0, 0}, Point{45, 45}, 60},
		{"across the antimeridian", Point{0, 179.5}, Point{0, -179.5}, 1},
		{"across a pole", Point{89, 0}, Point{89, 180}, 2},
		{"antipodes", Point{10, 20}, Point{-10, -160}, 180},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedDegrees*metresPerDegree, testCase.from.DistanceTo(testCase.to), 0.5)
		})
	}
}

func TestTranslateByOneDegree(t *testing.T) {
	testCases := []struct {
		name           string
		from           Point
		bearingDegrees float64
		expected       Point
	}{
		{"north", Point{10, 20}, 0, Point{11, 20}},
		{"west", Point{0, 20}, 270, Point{0, 19}},
		{"across the antimeridian", Point{0, 179.5}, 90, Point{0, -179.5}},
		{"across a pole", Point{89.5, 10}, 0, Point{89.5, -170}},
		{"from a pole", Point{90, 10}, 180, Point{89, 10}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := testCase.from.Translate(testCase.bearingDegrees, metresPerDegree)
			assert.InDelta(t, testCase.expected.Lat, actual.Lat, 1e-9)
			assert.InDelta(t, testCase.expected.Lng, actual.Lng, 1e-9)
		})
	}
}

func TestCircleContainsPointsUpToItsBoundary(t *testing.T) {
	center, boundary := Point{51.5, 0}, Point{51.6, 0}
	circle := Circle{center, center.DistanceTo(boundary)}

	assert.True(t, circle.Contains(boundary))
	assert.False(t, circle.Contains(Point{51.6001, 0}))
}

func TestDistanceIsSymmetric(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		from, to := drawPoint(t), drawPoint(t)
		assert.InDelta(t, from.DistanceTo(to), to.DistanceTo(from), 0.5)
	})
}

func TestTranslateMovesByGivenDistance(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		from := drawPoint(t)
		distanceM := rapid.Float64Range(0, 10_000_000).Draw(t, "distanceM")
		to := from.Translate(rapid.Float64Range(0, 360).Draw(t, "bearingDegrees"), distanceM)
		assert.InDelta(t, distanceM, from.DistanceTo(to), 0.001)
	})
}
