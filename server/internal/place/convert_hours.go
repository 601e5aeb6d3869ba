package place

import (
	"slices"
	"time"

	"sumac/internal/googlemaps"
	"sumac/internal/hours"
)

// convertHours keeps the current hours only if they differ from the regular ones, because decoding
// hours is the largest cost of a cached search.
func convertHours(source googlemaps.Place, fetchedAt time.Time) hours.Schedule {
	schedule := hours.Schedule{TimeZone: source.TimeZone.ID, Regular: source.RegularOpeningHours.Periods}
	if current := source.CurrentOpeningHours.Periods; !isRegularWeek(current, schedule.Regular) {
		schedule.Current = current
		schedule.FetchedAt = fetchedAt
	}
	return schedule
}

func isRegularWeek(current, regular []hours.Period) bool {
	if regular == nil || len(current) != len(regular) {
		return false
	}
	for _, usual := range regular {
		if !slices.ContainsFunc(current, func(dated hours.Period) bool { return isOccurrence(dated, usual) }) {
			return false
		}
	}
	return true
}

func isOccurrence(dated, usual hours.Period) bool {
	return dated.Close != nil && usual.Close != nil &&
		removeDate(dated.Open) == usual.Open && removeDate(*dated.Close) == *usual.Close
}

func removeDate(point hours.Point) hours.Point {
	point.Date = nil
	return point
}
