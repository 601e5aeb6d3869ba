package hours

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCurrentPeriodsOverrideRegularOnesInsideTheirWindow(t *testing.T) {
	testCases := []struct {
		name             string
		regular, current []Period
		expected         []string
	}{
		{"holiday hours", buildDailyPeriods(900, 1700), []Period{buildJanuaryPeriod(12, 1000, 12, 1400)},
			[]string{"Jan 12 10:00Z to Jan 12 14:00Z", "Jan 18 09:00Z to Jan 18 17:00Z"}},
		{"closed for the whole window", buildDailyPeriods(900, 1700), []Period{},
			[]string{"Jan 18 09:00Z to Jan 18 17:00Z"}},
		{"a truncated start takes the regular opening time", buildDailyPeriods(1900, 200), []Period{buildJanuaryPeriod(11, 0, 11, 200)},
			[]string{"Jan 10 19:00Z to Jan 11 02:00Z", "Jan 18 19:00Z to Jan 19 02:00Z"}},
		{"a truncated end takes the regular closing time", buildDailyPeriods(1900, 200), []Period{buildJanuaryPeriod(17, 1900, 17, 2359)},
			[]string{"Jan 17 19:00Z to Jan 18 02:00Z", "Jan 18 19:00Z to Jan 19 02:00Z"}},
		{"a closed last evening does not continue after midnight", buildDailyPeriods(1900, 200), []Period{},
			[]string{"Jan 18 19:00Z to Jan 19 02:00Z"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			schedule := buildLondonSchedule(testCase.regular, testCase.current)
			assert.Equal(t, testCase.expected, formatIntervals(schedule.ComputeAvailability(schedule.FetchedAt)))
		})
	}
}

func TestValidityEndsBeforeOpeningWithUnknownClosingTime(t *testing.T) {
	schedule := buildLondonSchedule(buildDailyPeriods(900, 1700), []Period{buildJanuaryPeriod(17, 1900, 17, 2359)})

	availability := schedule.ComputeAvailability(schedule.FetchedAt)

	assert.Equal(t, buildJanuaryInstant(17, 1900), availability.ValidUntil.UTC())
}

func TestStatusIsUnknownDuringOpeningWithUnknownClosingTime(t *testing.T) {
	schedule := buildLondonSchedule(nil, []Period{buildJanuaryPeriod(17, 1900, 17, 2359)})

	assert.Nil(t, schedule.ComputeAvailability(buildJanuaryInstant(17, 2330)).ValidUntil)
}

func buildAlwaysOpenScheduleWithHoliday() Schedule {
	return buildLondonSchedule(alwaysOpen, []Period{buildJanuaryPeriod(11, 0, 12, 1800), buildJanuaryPeriod(14, 600, 17, 2359)})
}

func TestAlwaysOpenPlaceHasClosingTimeBeforeHoliday(t *testing.T) {
	availability := buildAlwaysOpenScheduleWithHoliday().ComputeAvailability(buildJanuaryInstant(12, 1200))

	assert.False(t, availability.IsAlwaysOpen)
	assert.Equal(t, buildJanuaryInstant(12, 1800), availability.OpenIntervals[0].End.UTC())
}

func TestPlaceIsAlwaysOpenAgainAfterHoliday(t *testing.T) {
	assert.True(t, buildAlwaysOpenScheduleWithHoliday().ComputeAvailability(buildJanuaryInstant(14, 600)).IsAlwaysOpen)
}

func TestCurrentPeriodsAloneAreValidToEndOfWindow(t *testing.T) {
	schedule := buildLondonSchedule(nil, []Period{buildJanuaryPeriod(12, 1000, 12, 1400)})

	assert.Equal(t, buildJanuaryInstant(18, 0), schedule.ComputeAvailability(buildJanuaryInstant(15, 0)).ValidUntil.UTC())
	assert.Nil(t, schedule.ComputeAvailability(buildJanuaryInstant(18, 0)).ValidUntil)
}

func TestExpiredCurrentPeriodsAreIgnored(t *testing.T) {
	schedule := buildLondonSchedule(buildDailyPeriods(900, 1700), []Period{buildJanuaryPeriod(17, 1900, 17, 2359)})

	assert.True(t, schedule.IsOpenAt(buildJanuaryInstant(18, 1200)))
}
