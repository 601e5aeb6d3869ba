package hours

import (
	"time"

	"github.com/stretchr/testify/require"
)

// The tests use the week from Monday 2027-01-11. A clock value of 1930 means 19:30.

var alwaysOpen = []Period{{Open: Point{}}}

func buildPoint(weekday time.Weekday, clock int) Point {
	return Point{Day: int(weekday), Hour: clock / 100, Minute: clock % 100}
}

func buildPeriod(openDay time.Weekday, openClock int, closeDay time.Weekday, closeClock int) Period {
	return Period{Open: buildPoint(openDay, openClock), Close: new(buildPoint(closeDay, closeClock))}
}

func buildDailyPeriods(openClock, closeClock int) []Period {
	var periods []Period
	for openDay := range time.Weekday(7) {
		closeDay := openDay
		if closeClock <= openClock {
			closeDay = (openDay + 1) % 7
		}
		periods = append(periods, buildPeriod(openDay, openClock, closeDay, closeClock))
	}
	return periods
}

func buildJanuaryInstant(dayOfMonth, clock int) time.Time {
	return time.Date(2027, time.January, dayOfMonth, clock/100, clock%100, 0, 0, time.UTC)
}

func buildJanuaryPeriod(openDate, openClock, closeDate, closeClock int) Period {
	period := buildPeriod(buildJanuaryInstant(openDate, 0).Weekday(), openClock,
		buildJanuaryInstant(closeDate, 0).Weekday(), closeClock)
	period.Open.Date, period.Close.Date = &Date{2027, 1, openDate}, &Date{2027, 1, closeDate}
	period.Open.Truncated = openDate == 11 && openClock == 0
	period.Close.Truncated = closeDate == 17 && closeClock == 2359
	return period
}

// buildLondonSchedule returns a schedule whose current window is 11 to 17 January.
func buildLondonSchedule(regular, current []Period) Schedule {
	return Schedule{TimeZone: "Europe/London", Regular: regular, Current: current, FetchedAt: buildJanuaryInstant(11, 30)}
}

func parseInstant(t require.TestingT, text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func formatIntervals(availability Availability) []string {
	const layout = "Jan 2 15:04Z07"
	var texts []string
	for _, interval := range availability.OpenIntervals {
		texts = append(texts, interval.Start.Format(layout)+" to "+interval.End.Format(layout))
	}
	return texts
}
