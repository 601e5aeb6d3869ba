package hours

import "time"

// wallTime is a reading of the local clock, in minutes since 1970-01-01 00:00. Every day has the
// same length in it, so daylight saving matters only in toInstant.
type wallTime int64

const (
	minute wallTime = 1
	hour            = 60 * minute
	day             = 24 * hour
	week            = 7 * day

	secondsPerMinute = 60
)

// toWallTime returns the clock reading of instant in its own location.
func toWallTime(instant time.Time) wallTime {
	_, offsetSeconds := instant.Zone()
	return wallTime((instant.Unix() + int64(offsetSeconds)) / secondsPerMinute)
}

// toCalendar returns a time whose date and clock fields are those of w.
func (w wallTime) toCalendar() time.Time { return time.Unix(int64(w)*secondsPerMinute, 0).UTC() }

func (w wallTime) truncateToDay() wallTime { return w - w%day }

// truncateToWeek returns the last Sunday 00:00 at or before w.
func (w wallTime) truncateToWeek() wallTime {
	return w.truncateToDay() - wallTime(w.toCalendar().Weekday())*day
}

// toInstant returns the instant at which clocks in location read w. A reading that daylight saving
// skips gives the instant of the transition.
func (w wallTime) toInstant(location *time.Location) time.Time {
	instant := time.Date(1970, time.January, 1, 0, int(w), 0, 0, location)
	reading := toWallTime(instant)
	if reading == w {
		return instant
	}
	zoneStart, zoneEnd := instant.ZoneBounds()
	if reading > w {
		return zoneStart
	}
	return zoneEnd
}

// resolveFrom returns the time of p: on its Date if it has one, else its first weekly occurrence
// at or after earliest.
func (p Point) resolveFrom(earliest wallTime) wallTime {
	if p.Date != nil {
		return toWallTime(time.Date(p.Date.Year, time.Month(p.Date.Month), p.Date.Day, p.Hour, p.Minute, 0, 0, time.UTC))
	}
	occurrence := earliest.truncateToWeek() + wallTime(p.Day)*day + wallTime(p.Hour)*hour + wallTime(p.Minute)
	if occurrence < earliest {
		return occurrence + week
	}
	return occurrence
}
