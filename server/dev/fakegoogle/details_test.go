package fakegoogle

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sumac/dev/fakegoogle/wire"
)

func buildMediaURL(t *testing.T, server *Server) string {
	return "/v1/" + getFirstPlace(t, server).Photos[0].Name + "/media?maxWidthPx=800"
}

func TestClosedPlaceReportsItsStatus(t *testing.T) {
	catalog := NewFixedCatalog(Place{ID: "p0"})

	catalog.ClosePlace("p0")

	assert.Equal(t, "CLOSED_PERMANENTLY", getFirstPlace(t, New(catalog)).BusinessStatus)
}

func TestRetiredPlaceIsNotFound(t *testing.T) {
	catalog := NewFixedCatalog(Place{ID: "p0", Location: paris})
	server := New(catalog)

	catalog.Retire("p0")

	assert.Equal(t, http.StatusNotFound, sendRequest(t, server, "/v1/places/p0", "id", "").Code)
	assert.Empty(t, fetchPage(t, server, "").Places)
}

func TestPlaceHasAtMost10PhotosAnd5Reviews(t *testing.T) {
	place := getFirstPlace(t, buildServer(Place{PhotoCount: 12, Reviews: make([]Review, 7)}))

	assert.Len(t, place.Photos, 10)
	assert.Len(t, place.Reviews, 5)
}

func TestPhotoRedirectsToAnSVGImage(t *testing.T) {
	server := buildServer(Place{PhotoCount: 1})

	redirect := sendRequest(t, server, buildMediaURL(t, server), "", "")
	image := sendRequest(t, server, redirect.Header().Get("Location"), "", "")

	assert.Equal(t, http.StatusFound, redirect.Code)
	assert.Equal(t, "image/svg+xml", image.Header().Get("Content-Type"))
}

func TestSkipHTTPRedirectReturnsTheImageURL(t *testing.T) {
	server := buildServer(Place{PhotoCount: 1})

	response := sendRequest(t, server, buildMediaURL(t, server)+"&skipHttpRedirect=true", "", "")

	assert.Equal(t, "http://example.com/images/p0/0", decodeResponse[wire.PhotoMedia](t, response).PhotoURI)
}

func TestExpiredPhotoNameIsRefusedAndANewOneIsIssued(t *testing.T) {
	server := buildServer(Place{PhotoCount: 1})
	expiredURL := buildMediaURL(t, server)

	server.ExpirePhotoNames()

	assert.Equal(t, http.StatusBadRequest, sendRequest(t, server, expiredURL, "", "").Code)
	assert.Equal(t, http.StatusFound, sendRequest(t, server, buildMediaURL(t, server), "", "").Code)
}

func TestHoursFollowGooglesFormat(t *testing.T) {
	overnight := []Period{{Day: time.Saturday, Open: 19 * time.Hour, Close: 26 * time.Hour}}
	for name, test := range map[string]struct {
		hours               []Period
		fieldMask, expected string
	}{
		"unknown":    {nil, "regularOpeningHours", `{}`},
		"never open": {[]Period{}, "regularOpeningHours.periods", `{"regularOpeningHours":{"periods":[]}}`},
		"always open": {BuildAlwaysOpenHours(), "regularOpeningHours.periods",
			`{"regularOpeningHours":{"periods":[{"open":{"day":0,"hour":0,"minute":0}}]}}`},
		"overnight": {overnight, "regularOpeningHours.periods,regularOpeningHours.openNow",
			`{"regularOpeningHours":{"openNow":true,"periods":[
				{"open":{"day":6,"hour":19,"minute":0},"close":{"day":0,"hour":2,"minute":0}}]}}`},
		"truncated at the end of the current week": {overnight, "currentOpeningHours.periods.close",
			`{"currentOpeningHours":{"periods":[
				{"close":{"day":0,"hour":2,"minute":0,"date":{"year":2027,"month":1,"day":10}}},
				{"close":{"day":6,"hour":23,"minute":59,"date":{"year":2027,"month":1,"day":16},"truncated":true}}]}}`},
	} {
		t.Run(name, func(t *testing.T) {
			server := buildServer(Place{TimeZone: "Asia/Tokyo", Hours: test.hours})
			// Sunday 01:00 in Tokyo.
			server.Now = func() time.Time { return time.Date(2027, time.January, 9, 16, 0, 0, 0, time.UTC) }

			assert.JSONEq(t, test.expected, sendRequest(t, server, "/v1/places/p0", test.fieldMask, "").Body.String())
		})
	}
}
