package search_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/diet"
	"sumac/internal/googlemaps"
)

func TestFailedLaterPageIsNotRecordedAsCoverage(t *testing.T) {
	fixture := startDenseFixture(t)
	fixture.Google.SetFault(fakegoogle.FaultLaterPage)
	require.True(t, fixture.findPlaces(t, buildQuery(diet.Halal)).IsStale)
	fixture.Google.SetFault(fakegoogle.FaultNone)

	assert.Equal(t, 3, fixture.countSearchCalls(t, buildQuery(diet.Halal)))
}

func TestFailedQueryDoesNotDiscardTheOthers(t *testing.T) {
	fixture := startFixture(t, placetest.BuildPlace("greens", 100, "vegan_restaurant"))
	fixture.Google.SetFault(fakegoogle.FaultServerError, fakegoogle.NearbySearch)

	result := fixture.findPlaces(t, buildQuery(diet.Pescatarian))

	assert.Equal(t, []string{"greens"}, placetest.ListMatchIDs(result.Matches))
	assert.True(t, result.IsStale)
}

func TestSpentTimeBudgetGivesAPartialResult(t *testing.T) {
	fixture := startFixture(t)
	fixture.config.TimeBudget = 100 * time.Millisecond
	fixture.Google.SetFault(fakegoogle.FaultHang)

	assert.True(t, fixture.findPlaces(t, buildQuery(diet.Halal)).IsPartial)
}

func TestProviderTimeoutInsideTheBudgetIsAFailure(t *testing.T) {
	fixture := startFixture(t)
	fixture.Client = googlemaps.NewClient(googlemaps.Config{BaseURL: fixture.BaseURL, Timeout: 10 * time.Millisecond})
	fixture.Google.SetFault(fakegoogle.FaultHang)

	_, err := fixture.buildService().FindPlaces(t.Context(), buildQuery(diet.Halal))

	assert.ErrorIs(t, err, googlemaps.ErrUnavailable)
}
