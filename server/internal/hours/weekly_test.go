package hours

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func listWeeklyHours(periods ...Period) []DayHours {
	return Schedule{Regular: periods}.ListWeeklyHours()
}

func TestWeeklyHoursAreEmptyWhenUnknown(t *testing.T) {
	assert.Equal(t, []DayHours{}, Schedule{}.ListWeeklyHours())
}

func TestWeeklyHoursListSevenClosedDaysFromMonday(t *testing.T) {
	var expected []DayHours
	for _, weekday := range []time.Weekday{1, 2, 3, 4, 5, 6, 0} {
		expected = append(expected, DayHours{Weekday: weekday, Periods: []DayPeriod{}})
	}
	assert.Equal(t, expected, Schedule{Regular: []Period{}}.ListWeeklyHours())
}

func TestWeeklyHoursSortPeriodsOfDay(t *testing.T) {
	days := listWeeklyHours(buildPeriod(time.Monday, 1800, time.Monday, 2300), buildPeriod(time.Monday, 930, time.Monday, 1500))

	assert.Equal(t, []DayPeriod{{"09:30", "15:00"}, {"18:00", "23:00"}}, days[0].Periods)
}

func TestWeeklyHoursListOvernightPeriodOnItsFirstDayOnly(t *testing.T) {
	days := listWeeklyHours(buildPeriod(time.Sunday, 1900, time.Monday, 200))

	assert.Equal(t, []DayPeriod{{"19:00", "02:00"}}, days[6].Periods)
	assert.Empty(t, days[0].Periods)
}

func TestWeeklyHoursSplitPeriodOfSeveralDays(t *testing.T) {
	days := listWeeklyHours(buildPeriod(time.Friday, 900, time.Sunday, 2200))

	assert.Equal(t, []DayHours{
		{time.Friday, false, []DayPeriod{{"09:00", "00:00"}}},
		{time.Saturday, true, []DayPeriod{}},
		{time.Sunday, false, []DayPeriod{{"00:00", "22:00"}}},
	}, days[4:])
}

func TestWeeklyHoursOfAlwaysOpenPlaceAreWholeDays(t *testing.T) {
	days := listWeeklyHours(alwaysOpen...)

	for index := range 7 {
		assert.True(t, days[index].IsOpenAllDay, "days[%d]", index)
	}
}
