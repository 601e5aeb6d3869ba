package search

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
	"sumac/internal/propertytest"
)

func TestPlannedRoundsEndWithoutRepeatingAFetch(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		disc := geo.Circle{
			Center:  geo.Point{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")},
			RadiusM: float64(rapid.IntRange(0, 600).Draw(t, "radiusM")),
		}
		groups := listQueryGroups(place.Query{Diets: rapid.SliceOfN(rapid.SampledFrom(diet.ListAll()), 0, 2).Draw(t, "diets")})

		covered := coverage{}
		for requests := planRound(groups, covered, disc); len(requests) > 0; requests = planRound(groups, covered, disc) {
			for _, request := range requests {
				circle := geo.Circle{Center: request.center, RadiusM: minCoverageRadiusM}
				require.NotContains(t, covered[request.query.key], circle)
				covered[request.query.key] = append(covered[request.query.key], circle)
			}
		}
		require.NotEmpty(t, covered)
	})
}
