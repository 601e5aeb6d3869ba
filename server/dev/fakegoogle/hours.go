package fakegoogle

import (
	"cmp"
	"slices"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.

	"sumac/dev/fakegoogle/wire"
)

const (
	daysPerWeek = 7
	week        = daysPerWeek * 24 * time.Hour
)

// Period is one weekly opening. Open and Close count from the midnight that starts Day, so an
// overnight period has a Close above 24 hours.
type Period struct {
	Day   time.Weekday
	Open  time.Duration
	Close time.Duration
}

// BuildDailyHours returns the same period for every day of the week.
func BuildDailyHours(openTime, closeTime time.Duration) []Period {
	periods := make([]Period, daysPerWeek)
	for day := range periods {
		periods[day] = Period{Day: time.Weekday(day), Open: openTime, Close: closeTime}
	}
	return periods
}

// BuildAlwaysOpenHours returns the hours of a place that never closes.
func BuildAlwaysOpenHours() []Period {
	return []Period{{Day: time.Sunday, Close: week}}
}

// encodeHours returns the regular and the current week. It computes with wall-clock times that are
// labelled UTC, so that a daylight-saving change moves no opening time.
func encodeHours(periods []Period, localNow time.Time) (regular, current *wire.OpeningHours) {
	_, offsetSeconds := localNow.Zone()
	now := localNow.UTC().Add(time.Duration(offsetSeconds) * time.Second)
	windowStart := now.Truncate(24 * time.Hour)
	windowEnd := windowStart.Add(week - time.Minute)
	isAlwaysOpen := slices.Equal(periods, BuildAlwaysOpenHours())

	regular = &wire.OpeningHours{
		OpenNow:             new(isAlwaysOpen),
		Periods:             []wire.Period{},
		WeekdayDescriptions: describeWeek(periods, isAlwaysOpen),
	}
	current = new(*regular)
	addCurrentPeriod := func(start, end time.Time) {
		current.Periods = append(current.Periods, wire.Period{
			Open:  encodeDatedPoint(start, windowStart, windowEnd),
			Close: encodeDatedPoint(end, windowStart, windowEnd),
		})
	}
	if isAlwaysOpen {
		regular.Periods = []wire.Period{{Open: &wire.TimePoint{}}}
		addCurrentPeriod(windowStart.Add(-week), windowEnd.Add(week))
		return regular, current
	}

	for _, period := range periods {
		midnight := windowStart.AddDate(0, 0, int(period.Day-now.Weekday()+daysPerWeek)%daysPerWeek)
		regular.Periods = append(regular.Periods, wire.Period{
			Open:  encodePoint(midnight.Add(period.Open)),
			Close: encodePoint(midnight.Add(period.Close)),
		})
		// Last week's occurrence can run overnight into the window.
		for _, dayStart := range []time.Time{midnight.Add(-week), midnight} {
			if start, end := dayStart.Add(period.Open), dayStart.Add(period.Close); end.After(windowStart) {
				addCurrentPeriod(start, end)
				*regular.OpenNow = *regular.OpenNow || !now.Before(start) && now.Before(end)
			}
		}
	}
	return regular, current
}

func encodePoint(instant time.Time) *wire.TimePoint {
	return &wire.TimePoint{Day: int(instant.Weekday()), Hour: instant.Hour(), Minute: instant.Minute()}
}

func encodeDatedPoint(instant, windowStart, windowEnd time.Time) *wire.TimePoint {
	clamped := time.Unix(min(max(instant.Unix(), windowStart.Unix()), windowEnd.Unix()), 0).UTC()
	point := encodePoint(clamped)
	point.Date = wire.Date{Year: clamped.Year(), Month: int(clamped.Month()), Day: clamped.Day()}
	point.Truncated = !clamped.Equal(instant)
	return point
}

// describeWeek returns one line a day, starting on Monday.
func describeWeek(periods []Period, isAlwaysOpen bool) []string {
	formatTime := func(offset time.Duration) string { return time.Time{}.Add(offset).Format("3:04 PM") }
	descriptions := make([]string, daysPerWeek)
	for index := range descriptions {
		day := time.Weekday((index + 1) % daysPerWeek)
		var ranges []string
		for _, period := range periods {
			if isAlwaysOpen {
				ranges = append(ranges, "Open 24 hours")
			} else if period.Day == day {
				ranges = append(ranges, formatTime(period.Open)+" – "+formatTime(period.Close))
			}
		}
		descriptions[index] = day.String() + ": " + cmp.Or(strings.Join(ranges, ", "), "Closed")
	}
	return descriptions
}

// zoneByName caches time.LoadLocation, which reads a file on every call.
var zoneByName sync.Map

// loadZone returns UTC for an invalid name, so that a test can send one to the client.
func loadZone(name string) *time.Location {
	cached, _ := zoneByName.Load(name)
	if zone, isCached := cached.(*time.Location); isCached {
		return zone
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return time.UTC
	}
	zoneByName.Store(name, zone)
	return zone
}
