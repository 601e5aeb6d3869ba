package hours

import "time"

// DayHours is the regular opening hours of one weekday.
type DayHours struct {
	Weekday      time.Weekday
	IsOpenAllDay bool
	// Periods start on this day. It is empty, and never nil, when closed or open all day.
	Periods []DayPeriod
}

// DayPeriod is an opening in local times, as HH:MM. ClosesAt may be on the next day.
type DayPeriod struct {
	OpensAt  string
	ClosesAt string
}

// ListWeeklyHours returns the regular hours of seven days from Monday, or an empty list when they
// are unknown.
func (s Schedule) ListWeeklyHours() []DayHours {
	days := []DayHours{}
	if s.Regular == nil {
		return days
	}
	// Every week is alike in wall time, so any one serves.
	sunday := (2 * week).truncateToWeek()
	spans := expandRegular(s.Regular, sunday)
	for dayStart := sunday + day; dayStart <= sunday+week; dayStart += day {
		days = append(days, buildDayHours(spans, dayStart))
	}
	return days
}

func buildDayHours(spans []span, dayStart wallTime) DayHours {
	dayHours := DayHours{Weekday: dayStart.toCalendar().Weekday(), Periods: []DayPeriod{}}
	dayEnd := dayStart + day
	for _, opening := range spans {
		// Two clock times cannot express 24 hours or more, so such an opening is split at midnight.
		if opening.end-opening.start >= day {
			opening = span{start: max(opening.start, dayStart), end: min(opening.end, dayEnd)}
		}
		switch {
		case opening.start == dayStart && opening.end >= dayEnd-minute:
			dayHours.IsOpenAllDay = true
		case dayStart <= opening.start && opening.start < min(opening.end, dayEnd):
			dayHours.Periods = append(dayHours.Periods, DayPeriod{formatClock(opening.start), formatClock(opening.end)})
		}
	}
	return dayHours
}

func formatClock(reading wallTime) string { return reading.toCalendar().Format("15:04") }
