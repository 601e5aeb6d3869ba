package place_test

import (
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/dev/apitest"
	"sumac/dev/placetest"
	"sumac/internal/database/databasetest"
	"sumac/internal/geo"
	"sumac/internal/hours"
	"sumac/internal/place"
	"sumac/internal/propertytest"
)

func drawSchedule(t *rapid.T) hours.Schedule {
	points := rapid.Custom(func(t *rapid.T) hours.Point {
		return hours.Point{Day: rapid.IntRange(0, 6).Draw(t, "day"), Hour: rapid.IntRange(0, 23).Draw(t, "hour")}
	})
	periods := rapid.Custom(func(t *rapid.T) hours.Period {
		return hours.Period{Open: points.Draw(t, "open"), Close: new(points.Draw(t, "close"))}
	})
	unknown, alwaysOpen := rapid.Just[[]hours.Period](nil), rapid.Just([]hours.Period{{}})
	return hours.Schedule{
		TimeZone:  rapid.SampledFrom([]string{"Asia/Tokyo", "America/New_York", ""}).Draw(t, "timeZone"),
		Regular:   rapid.OneOf(rapid.SliceOfN(periods, 0, 2), unknown, alwaysOpen).Draw(t, "regular"),
		Current:   rapid.OneOf(unknown, rapid.SliceOfN(periods, 0, 2)).Draw(t, "current"),
		FetchedAt: apitest.StartTime,
	}
}

func TestOpenFilterEqualsBruteForceOnContentOfAnyAge(t *testing.T) {
	t.Parallel()
	store := place.NewStore(databasetest.Open(t))

	propertytest.CheckProperty(t, func(t *rapid.T) {
		places := make([]place.Place, 12)
		for index := range places {
			places[index] = drawPlace(t, strconv.Itoa(index), placetest.Center)
			places[index].Hours = drawSchedule(t)
		}
		require.NoError(t, store.Upsert(t.Context(), places...))
		query := place.Query{
			Area: geo.Circle{Center: placetest.Center, RadiusM: 10_000},
			OpenAt: apitest.StartTime.AddDate(0, 0, rapid.IntRange(0, 30).Draw(t, "ageInDays")).
				Add(time.Duration(rapid.IntRange(0, 23).Draw(t, "hourOffset")) * time.Hour),
			Limit: rapid.IntRange(1, 5).Draw(t, "limit"),
		}

		matches, err := store.FindNearest(t.Context(), query, time.Time{})

		require.NoError(t, err)
		places = slices.DeleteFunc(places, func(candidate place.Place) bool { return !candidate.Hours.IsOpenAt(query.OpenAt) })
		assert.Equal(t, findIDsByBruteForce(places, query), placetest.ListMatchIDs(matches))
	})
}
