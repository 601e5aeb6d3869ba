package search_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/diet"
	"sumac/internal/geo"
)

func TestNeighbouringSearchReusesCoverage(t *testing.T) {
	fixture := startDenseFixture(t)
	fixture.findPlaces(t, buildQuery(diet.Halal))

	assert.Zero(t, fixture.countSearchCalls(t, translateQuery(buildQuery(diet.Halal), 200)))
}

func TestTruncatedResponseCoversOnlyOutToItsLastResult(t *testing.T) {
	fixture := startDenseFixture(t)
	fixture.findPlaces(t, buildQuery(diet.Halal))

	assert.Equal(t, 3, fixture.countSearchCalls(t, translateQuery(buildQuery(diet.Halal), 2800)))
}

func TestOneCallCoversACityForARareDiet(t *testing.T) {
	fixture := startFixture(t, placetest.BuildPlace("Kosher", 21_000))
	fixture.findPlaces(t, buildQuery(diet.Kosher))

	placeIDs := fixture.findPlaceIDs(t, translateQuery(buildQuery(diet.Kosher), 20_000))

	assert.Equal(t, []string{"Kosher"}, placeIDs)
	assert.Equal(t, 1, fixture.Google.CountCalls())
}

func TestDistantResultsDoNotExtendCoverageBeyondTheRequestedRadius(t *testing.T) {
	distantArea := translateQuery(buildQuery(), 100_000).Area
	fixture := startFixture(t, placetest.ScatterPlaces(distantArea, 60, "halal_restaurant")...)
	fixture.findPlaces(t, buildQuery(diet.Halal))

	assert.Positive(t, fixture.countSearchCalls(t, translateQuery(buildQuery(diet.Halal), 40_000)))
}

func TestSearchCompletesWhenEveryResultSharesOnePosition(t *testing.T) {
	fixture := startFixture(t, placetest.ScatterPlaces(geo.Circle{Center: placetest.Center}, 70, "halal_restaurant")...)

	assert.False(t, fixture.findPlaces(t, translateQuery(buildQuery(diet.Halal), 30)).IsPartial)
}

func TestPairNeedsCoverageOfTheRarerDietOnly(t *testing.T) {
	fixture := startDenseFixture(t)

	result := fixture.findPlaces(t, buildQuery(diet.Halal, diet.Kosher))

	assert.False(t, result.IsPartial)
	assert.Equal(t, 3+1, fixture.Google.CountCalls())
}

func TestRepeatingAPartialSearchCompletesIt(t *testing.T) {
	fixture := startDenseFixture(t)
	fixture.config.MaxRounds = 1
	query := buildQuery(diet.AlcoholFree)
	require.True(t, fixture.findPlaces(t, query).IsPartial)

	for range 5 {
		fixture.findPlaces(t, query)
	}

	assert.False(t, fixture.findPlaces(t, query).IsPartial)
}

func TestCoverageExpiresWithItsPlaces(t *testing.T) {
	fixture := startFixture(t, placetest.BuildPlace("grill", 100, "halal_restaurant"))

	for _, elapsed := range []time.Duration{0, freshness - time.Microsecond, time.Microsecond, time.Microsecond} {
		fixture.Clock.Advance(elapsed)
		assert.Equal(t, []string{"grill"}, fixture.findPlaceIDs(t, buildQuery(diet.Halal)))
	}
	assert.Equal(t, 2, fixture.Google.CountCalls())
}

func TestPlaceThatDroppedADietDisappearsOnceStale(t *testing.T) {
	fixture := startFixture(t, placetest.BuildPlace("grill", 100, "halal_restaurant"))
	fixture.findPlaces(t, buildQuery(diet.Halal))
	fixture.Catalog.Put(placetest.BuildPlace("grill", 100))
	fixture.Clock.Advance(freshness)

	assert.Empty(t, fixture.findPlaceIDs(t, buildQuery(diet.Halal)))
}

func TestProviderReceivesARoundedCentre(t *testing.T) {
	fixture := startFixture(t)
	query := buildQuery(diet.Halal)
	query.Area.Center = geo.Point{Lat: 51.501234, Lng: -0.123789}

	fixture.findPlaces(t, query)

	assert.Contains(t, fixture.Google.ListRequests(fakegoogle.TextSearch)[0].Body, `{"latitude":51.501,"longitude":-0.124}`)
}

func TestConcurrentEqualSearchesCostTheCallsOfOne(t *testing.T) {
	fixture := startDenseFixture(t)
	service := fixture.buildService()

	var group errgroup.Group
	for range 100 {
		group.Go(func() error {
			result, err := service.FindPlaces(t.Context(), buildQuery(diet.Halal))
			assert.Len(t, result.Matches, 20)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 3, fixture.Google.CountCalls())
}
