package web

import (
	"slices"
	"time"

	"sumac/internal/hours"
	"sumac/internal/place"
)

const closesSoonThreshold = time.Hour

// statusView is the open status. Class is the CSS class of Label.
type statusView struct {
	Class  string
	Label  string
	Detail string
}

type dayView struct {
	hours.DayHours
	IsToday bool
}

// buildHoursViews returns no weekly hours for a place that is out of business.
func buildHoursViews(card place.Card, now time.Time) (statusView, []dayView) {
	switch card.BusinessStatus {
	case place.ClosedPermanently:
		return statusView{Class: "danger", Label: "Permanently closed"}, nil
	case place.ClosedTemporarily:
		return statusView{Class: "danger", Label: "Temporarily closed"}, nil
	default:
		availability := card.Hours.ComputeAvailability(now)
		return buildStatusView(availability, now), buildDayViews(card.Hours, availability.UTCOffsetMinutes, now)
	}
}

func buildDayViews(schedule hours.Schedule, utcOffsetMinutes *int, now time.Time) []dayView {
	var days []dayView
	for _, day := range schedule.ListWeeklyHours() {
		isToday := utcOffsetMinutes != nil &&
			day.Weekday == now.UTC().Add(time.Duration(*utcOffsetMinutes)*time.Minute).Weekday()
		days = append(days, dayView{DayHours: day, IsToday: isToday})
	}
	return days
}

func buildStatusView(availability hours.Availability, now time.Time) statusView {
	if availability.ValidUntil == nil || now.After(*availability.ValidUntil) {
		return statusView{Class: "muted", Label: "Hours unknown"}
	}
	if availability.IsAlwaysOpen {
		return statusView{Class: "success", Label: "Open 24 hours"}
	}
	index := slices.IndexFunc(availability.OpenIntervals, func(interval hours.Interval) bool {
		return interval.End.After(now)
	})
	if index < 0 {
		return statusView{Class: "danger", Label: "Closed"}
	}

	switch interval := availability.OpenIntervals[index]; {
	case now.Before(interval.Start):
		return statusView{Class: "danger", Label: "Closed", Detail: "· opens " + formatLocalTime(interval.Start, now)}
	case interval.End.Sub(now) <= closesSoonThreshold:
		return statusView{Class: "warning", Label: "Closes soon · " + formatLocalTime(interval.End, now)}
	default:
		return statusView{Class: "success", Label: "Open", Detail: "until " + formatLocalTime(interval.End, now)}
	}
}

// formatLocalTime adds the weekday when the time alone would be ambiguous.
func formatLocalTime(instant, now time.Time) string {
	if instant.Sub(now) >= 24*time.Hour {
		return instant.Format("Monday 15:04")
	}
	return instant.Format("15:04")
}
