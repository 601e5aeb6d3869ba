package search_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/database/databasetest"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
	"sumac/internal/search"
)

const freshness = 24 * time.Hour

var searchArea = geo.Circle{Center: placetest.Center, RadiusM: 3000}

type searchFixture struct {
	placetest.Provider
	db     *gorm.DB
	config search.Config
}

func startFixture(t *testing.T, places ...fakegoogle.Place) searchFixture {
	t.Helper()
	t.Parallel()
	return searchFixture{
		Provider: placetest.StartProvider(t, places...),
		db:       databasetest.Open(t),
		config:   search.Config{Freshness: freshness, MaxRounds: 4, TimeBudget: time.Minute},
	}
}

// startDenseFixture serves more halal places than one fetch returns.
func startDenseFixture(t *testing.T) searchFixture {
	t.Helper()
	return startFixture(t, placetest.ScatterPlaces(searchArea, 150, "halal_restaurant")...)
}

func (f searchFixture) buildService() *search.Service {
	places := place.NewService(place.NewStore(f.db), f.Client, freshness, f.Clock.Now)
	return search.NewService(f.db, places, f.Client, f.config, f.Clock.Now, slog.New(slog.DiscardHandler))
}

func (f searchFixture) findPlaces(t *testing.T, query place.Query) search.Result {
	t.Helper()
	result, err := f.buildService().FindPlaces(t.Context(), query)
	require.NoError(t, err)
	return result
}

func (f searchFixture) findPlaceIDs(t *testing.T, query place.Query) []string {
	t.Helper()
	return placetest.ListMatchIDs(f.findPlaces(t, query).Matches)
}

// countSearchCalls runs query and returns the number of provider calls that it made.
func (f searchFixture) countSearchCalls(t *testing.T, query place.Query) int {
	t.Helper()
	previousCount := f.Google.CountCalls()
	f.findPlaces(t, query)
	return f.Google.CountCalls() - previousCount
}

func buildQuery(diets ...diet.Diet) place.Query {
	return place.Query{Area: searchArea, Diets: diets, Limit: 20}
}

func translateQuery(query place.Query, distanceM float64) place.Query {
	query.Area.Center = query.Area.Center.Translate(0, distanceM)
	return query
}
