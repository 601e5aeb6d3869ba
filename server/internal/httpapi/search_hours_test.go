package httpapi_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
)

func searchPlaceWithHours(t *testing.T, timeZone string, periods []fakegoogle.Period, now string) apigen.NearbyPlace {
	t.Helper()
	source := placetest.BuildPlace("cafe", 100)
	source.TimeZone, source.Hours = timeZone, periods
	server := startSearchServer(t, source)
	instant, err := time.Parse(time.RFC3339, now)
	require.NoError(t, err)
	server.Clock.Set(instant)

	places := searchPlaces(t, server, "").Places
	require.Len(t, places, 1)
	return places[0]
}

func TestSearchListsTheCurrentOrNextOpeningFirstInLocalTime(t *testing.T) {
	overnight := []fakegoogle.Period{
		{Day: time.Monday, Open: 19 * time.Hour, Close: 26 * time.Hour},
		{Day: time.Saturday, Open: 19 * time.Hour, Close: 26 * time.Hour},
	}
	split := slices.Concat(
		fakegoogle.BuildDailyHours(11*time.Hour, 15*time.Hour), fakegoogle.BuildDailyHours(18*time.Hour, 23*time.Hour))

	for title, testCase := range map[string]struct {
		timeZone                        string
		periods                         []fakegoogle.Period
		now, expectedStart, expectedEnd string
	}{
		"closed in another time zone": {
			"Asia/Tokyo", fakegoogle.BuildDailyHours(10*time.Hour, 18*time.Hour),
			"2027-01-14T09:25:00Z", "2027-01-15T10:00:00+09:00", "2027-01-15T18:00:00+09:00",
		},
		"overnight, before midnight": {
			"Europe/London", overnight, "2027-01-11T22:46:00Z", "2027-01-11T19:00:00Z", "2027-01-12T02:00:00Z",
		},
		"overnight, after midnight": {
			"Europe/London", overnight, "2027-01-12T01:15:00Z", "2027-01-11T19:00:00Z", "2027-01-12T02:00:00Z",
		},
		"overnight, at closing time": {
			"Europe/London", overnight, "2027-01-12T02:00:00Z", "2027-01-16T19:00:00Z", "2027-01-17T02:00:00Z",
		},
		"overnight, Saturday into Sunday": {
			"Europe/London", overnight, "2027-01-17T01:15:00Z", "2027-01-16T19:00:00Z", "2027-01-17T02:00:00Z",
		},
		"split day, during lunch": {
			"Europe/London", split, "2027-01-14T14:30:00Z", "2027-01-14T11:00:00Z", "2027-01-14T15:00:00Z",
		},
		"split day, between periods": {
			"Europe/London", split, "2027-01-14T16:00:00Z", "2027-01-14T18:00:00Z", "2027-01-14T23:00:00Z",
		},
		"daylight saving starts": {
			"Europe/Paris", fakegoogle.BuildDailyHours(19*time.Hour, 27*time.Hour+15*time.Minute),
			"2027-03-28T00:30:00Z", "2027-03-27T19:00:00+01:00", "2027-03-28T03:15:00+02:00",
		},
	} {
		t.Run(title, func(t *testing.T) {
			intervals := searchPlaceWithHours(t, testCase.timeZone, testCase.periods, testCase.now).OpenIntervals

			require.NotEmpty(t, intervals)
			assert.Equal(t, testCase.expectedStart, intervals[0].Start.Format(time.RFC3339))
			assert.Equal(t, testCase.expectedEnd, intervals[0].End.Format(time.RFC3339))
		})
	}
}

func TestSearchMarksAPeriodWithoutACloseAsAlwaysOpen(t *testing.T) {
	found := searchPlaceWithHours(t, "Europe/London", fakegoogle.BuildAlwaysOpenHours(), "2027-01-16T23:30:00Z")

	assert.True(t, found.IsAlwaysOpen)
}

func TestSearchReportsMissingHoursAsUnknown(t *testing.T) {
	found := searchPlaceWithHours(t, "Europe/London", nil, "2027-01-14T12:00:00Z")

	assert.Nil(t, found.HoursValidUntil)
}

func TestSearchReportsAnEmptyPeriodListAsClosed(t *testing.T) {
	found := searchPlaceWithHours(t, "Europe/London", []fakegoogle.Period{}, "2027-01-14T12:00:00Z")

	assert.Empty(t, found.OpenIntervals)
	assert.NotNil(t, found.HoursValidUntil)
}
