package hours

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

var (
	fixedOffsetZones    = []string{"Asia/Tokyo", "Asia/Kathmandu", "Pacific/Kiritimati", "Pacific/Pago_Pago"}
	daylightSavingZones = []string{"Europe/Paris", "America/New_York", "America/Santiago", "Australia/Lord_Howe"}
)

func drawPoint(t *rapid.T) Point {
	return Point{
		Day:    rapid.IntRange(0, 6).Draw(t, "day"),
		Hour:   rapid.IntRange(0, 23).Draw(t, "hour"),
		Minute: 15 * rapid.IntRange(0, 3).Draw(t, "quarter"),
	}
}

// drawSchedule returns regular hours and a local time, near a transition if the zone has one.
func drawSchedule(t *rapid.T, zones []string) (Schedule, time.Time) {
	period := rapid.Custom(func(t *rapid.T) Period { return Period{drawPoint(t), new(drawPoint(t))} })
	schedule := Schedule{
		TimeZone: rapid.SampledFrom(zones).Draw(t, "zone"),
		Regular:  rapid.SliceOfN(period, 1, 4).Draw(t, "regular"),
	}
	location, err := time.LoadLocation(schedule.TimeZone)
	require.NoError(t, err)

	now := buildJanuaryInstant(1, 0).AddDate(0, rapid.IntRange(0, 11).Draw(t, "month"), 0).In(location)
	if _, transition := now.ZoneBounds(); !transition.IsZero() {
		now = transition
	}
	return schedule, now.Add(time.Duration(rapid.IntRange(-10_000, 1_000).Draw(t, "minutes")) * time.Minute)
}

func TestIsOpenAtAgreesWithMinuteOfWeek(t *testing.T) {
	const minutesPerWeek = 7 * 24 * 60
	countMinutes := func(from, to Point) int {
		return (((to.Day-from.Day)*24+to.Hour-from.Hour)*60 + to.Minute - from.Minute + minutesPerWeek) % minutesPerWeek
	}
	propertytest.CheckProperty(t, func(t *rapid.T) {
		schedule, now := drawSchedule(t, fixedOffsetZones)
		reading := Point{Day: int(now.Weekday()), Hour: now.Hour(), Minute: now.Minute()}

		expected := slices.ContainsFunc(schedule.Regular, func(period Period) bool {
			duration := countMinutes(period.Open, *period.Close)
			return duration == 0 || countMinutes(period.Open, reading) < duration
		})

		assert.Equal(t, expected, schedule.IsOpenAt(now))
	})
}

func TestIntervalsAreSortedDisjointAndNotEmpty(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		schedule, now := drawSchedule(t, daylightSavingZones)

		var previousEnd time.Time
		for _, interval := range schedule.ComputeAvailability(now).OpenIntervals {
			assert.Less(t, previousEnd, interval.Start)
			assert.Less(t, interval.Start, interval.End)
			previousEnd = interval.End
		}
	})
}

func TestEveryIntervalEndsAtRealClosingTimeUnlessAlwaysOpen(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		schedule, now := drawSchedule(t, daylightSavingZones)

		availability := schedule.ComputeAvailability(now)

		for _, interval := range availability.OpenIntervals {
			assert.Equal(t, availability.IsAlwaysOpen, schedule.IsOpenAt(interval.End))
		}
	})
}

func TestCachedIntervalsStayCorrectWhileValid(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		schedule, now := drawSchedule(t, daylightSavingZones)
		cached := schedule.ComputeAvailability(now)
		validMinutes := int(cached.ValidUntil.Sub(now).Minutes())
		later := now.Add(time.Duration(rapid.IntRange(0, validMinutes-1).Draw(t, "age")) * time.Minute)

		isOpen := slices.ContainsFunc(cached.OpenIntervals, func(interval Interval) bool {
			return !later.Before(interval.Start) && later.Before(interval.End)
		})

		assert.Equal(t, schedule.IsOpenAt(later), isOpen)
	})
}
