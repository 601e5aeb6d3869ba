package hours

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

func TestAnyPeriodsSurviveStorage(t *testing.T) {
	date := rapid.Custom(func(t *rapid.T) Date {
		return Date{rapid.IntRange(2000, 9999).Draw(t, "year"), rapid.IntRange(1, 12).Draw(t, "month"), rapid.IntRange(1, 31).Draw(t, "day")}
	})
	point := rapid.Custom(func(t *rapid.T) Point {
		drawn := drawPoint(t)
		drawn.Date, drawn.Truncated = rapid.Ptr(date, true).Draw(t, "date"), rapid.Bool().Draw(t, "truncated")
		return drawn
	})
	periods := rapid.SliceOf(rapid.Custom(func(t *rapid.T) Period {
		return Period{point.Draw(t, "open"), rapid.Ptr(point, true).Draw(t, "close")}
	}))

	propertytest.CheckProperty(t, func(t *rapid.T) {
		expected := Schedule{Regular: periods.Draw(t, "regular"), Current: periods.Draw(t, "current")}
		encoded, err := json.Marshal(expected)
		require.NoError(t, err)

		var actual Schedule
		require.NoError(t, json.Unmarshal(encoded, &actual))
		assert.Equal(t, expected, actual)
	})
}

func TestJSONKeepsAbsentAndEmptyPeriodsApart(t *testing.T) {
	for _, expected := range []Schedule{
		{},
		buildLondonSchedule([]Period{}, nil),
		buildLondonSchedule(nil, []Period{}),
		buildLondonSchedule(alwaysOpen, []Period{buildJanuaryPeriod(11, 0, 17, 2359)}),
	} {
		encoded, err := json.Marshal(expected)
		require.NoError(t, err)
		var actual Schedule
		require.NoError(t, json.Unmarshal(encoded, &actual))
		assert.Equal(t, expected, actual)
	}
}
