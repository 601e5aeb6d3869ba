package hours

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestStatusUsesZoneOfPlace(t *testing.T) {
	schedule := Schedule{TimeZone: "Asia/Tokyo", Regular: buildDailyPeriods(1000, 1800)}

	assert.True(t, schedule.IsOpenAt(buildJanuaryInstant(14, 859)))
	assert.False(t, schedule.IsOpenAt(buildJanuaryInstant(14, 925)))
}

func TestOffsetIsKnownWithoutHours(t *testing.T) {
	availability := Schedule{TimeZone: "Asia/Kathmandu"}.ComputeAvailability(buildJanuaryInstant(14, 925))

	assert.Equal(t, Availability{OpenIntervals: []Interval{}, UTCOffsetMinutes: new(345)}, availability)
}

func TestOvernightPeriodIncludesOpeningAndExcludesClosingTime(t *testing.T) {
	schedule := buildLondonSchedule([]Period{buildPeriod(time.Monday, 1900, time.Tuesday, 200)}, nil)

	for instant, expected := range map[time.Time]bool{
		buildJanuaryInstant(11, 1859): false,
		buildJanuaryInstant(11, 1900): true,
		buildJanuaryInstant(11, 2246): true,
		buildJanuaryInstant(12, 115):  true,
		buildJanuaryInstant(12, 200):  false,
	} {
		assert.Equal(t, expected, schedule.IsOpenAt(instant), "at %s", instant)
	}
}

func TestFirstInterval(t *testing.T) {
	splitDays := slices.Concat(buildDailyPeriods(1100, 1500), buildDailyPeriods(1800, 2300))
	testCases := []struct {
		name, zone    string
		regular       []Period
		now, expected string
	}{
		{"carries the offset of the place", "Asia/Tokyo", buildDailyPeriods(1000, 1800),
			"2027-01-14T09:25:00Z", "Jan 15 10:00+09 to Jan 15 18:00+09"},
		{"runs from Saturday into Sunday", "UTC", []Period{buildPeriod(time.Saturday, 1900, time.Sunday, 200)},
			"2027-01-17T01:15:00Z", "Jan 16 19:00Z to Jan 17 02:00Z"},
		{"ends at the break of a split day", "UTC", splitDays,
			"2027-01-11T14:30:00Z", "Jan 11 11:00Z to Jan 11 15:00Z"},
		{"is the evening during the break", "UTC", splitDays,
			"2027-01-11T16:00:00Z", "Jan 11 18:00Z to Jan 11 23:00Z"},
		{"is next week for a place that opens weekly", "UTC", []Period{buildPeriod(time.Monday, 900, time.Monday, 1200)},
			"2027-01-11T13:00:00Z", "Jan 18 09:00Z to Jan 18 12:00Z"},
		{"joins periods that meet at midnight", "UTC", slices.Concat(buildDailyPeriods(1800, 2359), buildDailyPeriods(0, 300)),
			"2027-01-11T23:30:00Z", "Jan 11 18:00Z to Jan 12 03:00Z"},
		{"changes offset when clocks go forward", "Europe/Paris", buildDailyPeriods(1900, 315),
			"2027-03-28T00:30:00Z", "Mar 27 19:00+01 to Mar 28 03:15+02"},
		{"changes offset when clocks go back", "Europe/Paris", buildDailyPeriods(1900, 315),
			"2027-10-31T00:30:00Z", "Oct 30 19:00+02 to Oct 31 03:15+01"},
		{"ends at a transition that skips the closing time, east of UTC", "Europe/Paris", buildDailyPeriods(1900, 230),
			"2027-03-28T00:30:00Z", "Mar 27 19:00+01 to Mar 28 03:00+02"},
		{"ends at a transition that skips the closing time, west of UTC", "America/New_York", buildDailyPeriods(1900, 200),
			"2027-03-14T06:30:00Z", "Mar 13 19:00-05 to Mar 14 03:00-04"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			schedule := Schedule{TimeZone: testCase.zone, Regular: testCase.regular}
			assert.Equal(t, testCase.expected, formatIntervals(schedule.ComputeAvailability(parseInstant(t, testCase.now)))[0])
		})
	}
}

func TestAlwaysOpenPlaceHasOneInterval(t *testing.T) {
	wholeWindow := []Period{buildJanuaryPeriod(11, 0, 17, 2359)}
	for name, schedule := range map[string]Schedule{
		"period without a close":    buildLondonSchedule(alwaysOpen, nil),
		"seven whole days":          buildLondonSchedule(buildDailyPeriods(0, 0), nil),
		"seven days ending 23:59":   buildLondonSchedule(buildDailyPeriods(0, 2359), nil),
		"regular and current hours": buildLondonSchedule(alwaysOpen, wholeWindow),
		"current hours alone":       buildLondonSchedule(nil, wholeWindow),
	} {
		t.Run(name, func(t *testing.T) {
			availability := schedule.ComputeAvailability(buildJanuaryInstant(16, 2330))
			assert.True(t, availability.IsAlwaysOpen)
			assert.Len(t, availability.OpenIntervals, 1)
		})
	}
}

func TestEmptyPeriodsMeanClosedAllWeek(t *testing.T) {
	availability := buildLondonSchedule([]Period{}, nil).ComputeAvailability(buildJanuaryInstant(11, 1200))

	assert.Empty(t, availability.OpenIntervals)
	assert.Equal(t, buildJanuaryInstant(19, 0), availability.ValidUntil.UTC())
}

func TestInvalidZoneMeansUnknownStatus(t *testing.T) {
	for _, zone := range []string{"", "Local", "Mars/Olympus"} {
		availability := Schedule{TimeZone: zone, Regular: alwaysOpen}.ComputeAvailability(buildJanuaryInstant(11, 1200))
		assert.Equal(t, Availability{OpenIntervals: []Interval{}}, availability, "zone %q", zone)
	}
}
