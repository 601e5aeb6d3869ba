package web_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
)

func TestOpenStatusUsesThePlacesLocalTime(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) {
		place.TimeZone = "Asia/Tokyo"
		place.Hours = []fakegoogle.Period{
			{Day: time.Monday, Open: 10 * time.Hour, Close: 18 * time.Hour},
			{Day: time.Friday, Open: 10 * time.Hour, Close: 18 * time.Hour},
		}
	})

	for _, testCase := range []struct{ now, expected string }{
		{"2027-01-14T23:00:00Z", "Friday · Today"},
		{"2027-01-14T23:00:00Z", "Closed · opens 10:00"},
		{"2027-01-15T01:00:00Z", "Open until 18:00"},
		{"2027-01-15T08:00:00Z", "Closes soon · 18:00"},
		{"2027-01-15T09:00:00Z", "Closed · opens Monday 10:00"},
	} {
		now, err := time.Parse(time.RFC3339, testCase.now)
		require.NoError(t, err)
		server.Clock.Set(now)

		assert.Contains(t, extractText(getPage(t, server, pagePath, http.StatusOK)), testCase.expected)
	}
}

func TestPlaceThatNeverClosesShowsNoClosingTime(t *testing.T) {
	t.Parallel()
	page := renderPlacePage(t, func(place *fakegoogle.Place) { place.Hours = fakegoogle.BuildAlwaysOpenHours() })

	assert.Contains(t, extractText(page), "Restaurant Open 24 hours")
}

func TestPlaceThatIsOutOfBusinessSaysSoInPlaceOfItsHours(t *testing.T) {
	t.Parallel()
	for status, expected := range map[string]string{
		fakegoogle.StatusClosedPermanently: "Permanently closed",
		fakegoogle.StatusClosedTemporarily: "Temporarily closed",
	} {
		text := extractText(renderPlacePage(t, addDetails, func(place *fakegoogle.Place) { place.BusinessStatus = status }))

		assert.Contains(t, text, expected)
		assert.NotContains(t, text, "22:00")
	}
}
