package hours

import (
	"slices"
	"time"
)

// lookahead counts from the start of today. It includes the same weekday of next week, so that a
// place that opens once a week always has a next opening.
const lookahead = 8 * day

// Interval is an opening from Start up to but excluding End. Both are in the place's zone.
type Interval struct {
	Start time.Time
	End   time.Time
}

// Availability is a Schedule resolved to instants.
type Availability struct {
	// OpenIntervals is sorted, disjoint and never nil.
	OpenIntervals []Interval
	// IsAlwaysOpen means that the place is open, with no closing time scheduled.
	IsAlwaysOpen bool
	// ValidUntil is the instant after which the open status is unknown. It is nil without hours.
	ValidUntil *time.Time
	// UTCOffsetMinutes is nil when the zone is unknown.
	UTCOffsetMinutes *int
}

// ComputeAvailability returns the openings from now to about a week ahead. An opening whose closing
// time is unknown either sets IsAlwaysOpen or starts at ValidUntil, so that a client never shows
// its End.
func (s Schedule) ComputeAvailability(now time.Time) Availability {
	availability := Availability{OpenIntervals: []Interval{}}
	location, hasZone := loadLocation(s.TimeZone)
	if !hasZone {
		return availability
	}
	now = now.In(location)
	_, offsetSeconds := now.Zone()
	availability.UTCOffsetMinutes = new(offsetSeconds / secondsPerMinute)

	wallNow := toWallTime(now)
	spans, validUntil := s.expandPeriods(wallNow, location)
	for _, opening := range spans {
		if opening.end < wallNow.truncateToDay() || opening.start >= validUntil {
			continue
		}
		// Wall time repeats when clocks go back, so today's openings are compared as instants.
		interval := Interval{opening.start.toInstant(location), opening.end.toInstant(location)}
		if !interval.End.After(now) {
			continue
		}
		availability.appendInterval(interval)
		if opening.isTruncated {
			availability.IsAlwaysOpen = opening.start <= wallNow && opening.end-opening.start > day
			if !availability.IsAlwaysOpen {
				validUntil = opening.start
			}
		}
	}
	if validUntil <= wallNow {
		return Availability{OpenIntervals: []Interval{}, UTCOffsetMinutes: availability.UTCOffsetMinutes}
	}
	availability.ValidUntil = new(validUntil.toInstant(location))
	return availability
}

// IsOpenAt reports whether the place is known to be open at instant.
func (s Schedule) IsOpenAt(instant time.Time) bool {
	return slices.ContainsFunc(s.ComputeAvailability(instant).OpenIntervals, func(interval Interval) bool {
		return !interval.Start.After(instant)
	})
}

// expandPeriods returns the merged openings around now, and the time up to which they are known.
func (s Schedule) expandPeriods(now wallTime, location *time.Location) (spans []span, validUntil wallTime) {
	if s.Regular != nil {
		spans = expandRegular(s.Regular, now.truncateToWeek())
		validUntil = now.truncateToDay() + lookahead
	}
	if s.Current != nil && !s.FetchedAt.IsZero() {
		windowStart := toWallTime(s.FetchedAt.In(location)).truncateToDay()
		spans = overlayCurrent(spans, s.Current, windowStart)
		validUntil = max(validUntil, windowStart+week)
	}
	return spans, validUntil
}

// appendInterval adds next, which a skipped daylight-saving hour can leave empty, or adjacent to the
// previous interval.
func (a *Availability) appendInterval(next Interval) {
	if !next.End.After(next.Start) {
		return
	}
	if lastIndex := len(a.OpenIntervals) - 1; lastIndex >= 0 && a.OpenIntervals[lastIndex].End.Equal(next.Start) {
		a.OpenIntervals[lastIndex].End = next.End
		return
	}
	a.OpenIntervals = append(a.OpenIntervals, next)
}
