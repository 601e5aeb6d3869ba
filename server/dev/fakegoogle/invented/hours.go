package invented

import (
	"slices"
	"time"

	"sumac/dev/fakegoogle"
)

func (d *draft) addHours() {
	d.place.TimeZone = d.site.TimeZone

	var periods []fakegoogle.Period
	switch percentile := d.random.IntN(100); {
	case percentile < 6: // Unknown.
		return
	case percentile < 14:
		d.place.Hours = fakegoogle.BuildAlwaysOpenHours()
		return
	case percentile < 28: // Overnight.
		periods = d.pickDailyHours(17, 25)
	case percentile < 48: // Lunch and dinner.
		periods = append(d.pickDailyHours(11, 14), d.pickDailyHours(18, 22)...)
		slices.SortStableFunc(periods, func(a, b fakegoogle.Period) int { return int(a.Day - b.Day) })
	case percentile < 58:
		periods = d.pickDailyHours(7, 17)
	default:
		periods = d.pickDailyHours(10, 22)
	}
	if d.drawPercent(30) {
		closedDay := time.Weekday(d.random.IntN(3))
		periods = slices.DeleteFunc(periods, func(period fakegoogle.Period) bool { return period.Day == closedDay })
	}
	d.place.Hours = periods
}

// pickDailyHours returns a week that opens and closes up to an hour after openHour and closeHour.
// A place that is open in the evening closes 30 minutes later on Friday and Saturday.
func (d *draft) pickDailyHours(openHour, closeHour int) []fakegoogle.Period {
	pickTime := func(hour int) time.Duration { return time.Duration(hour*60+30*d.random.IntN(3)) * time.Minute }
	periods := fakegoogle.BuildDailyHours(pickTime(openHour), pickTime(closeHour))
	if closeHour >= 22 {
		periods[time.Friday].Close += 30 * time.Minute
		periods[time.Saturday].Close += 30 * time.Minute
	}
	return periods
}
