package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

const placePath = "/places/" + apitest.PlaceID

func getPlaceDetail(t *testing.T, caller apitest.Getter) apigen.PlaceDetail {
	t.Helper()
	return apitest.GetJSON[apigen.PlaceDetail](t, caller, placePath)
}

func addFiveReviews(place *fakegoogle.Place) {
	for _, text := range []string{"Lovely terrace", "Not really halal", "Slow service", "Good vegan menu", "Kosher too"} {
		place.Reviews = append(place.Reviews,
			fakegoogle.Review{Author: "Amina Khan", Rating: 4, Text: text, PublishedAt: apitest.StartTime})
	}
}

func addEightPhotos(place *fakegoogle.Place) { place.PhotoCount = 8 }

func TestDetailHasTheProvidersFields(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) {
		place.Summary = "Mezze in a courtyard."
		place.PriceLevel = 2
		place.Phone = "+33 1 99 00 12 34"
		place.Website = "https://zaatar.example/"
	})

	detail := getPlaceDetail(t, server)

	assert.Equal(t, "Maison Zaatar", detail.Name)
	assert.Equal(t, new("Mezze in a courtyard."), detail.Summary)
	assert.Equal(t, new(2), detail.PriceLevel)
	assert.Equal(t, new("+33 1 99 00 12 34"), detail.PhoneNumber)
	assert.Equal(t, new("https://zaatar.example/"), detail.WebsiteURL)
	assert.NotNil(t, detail.GoogleMapsURL)
}

func TestDetailOmitsWhatTheProviderLacks(t *testing.T) {
	t.Parallel()
	detail := getPlaceDetail(t, apitest.StartServerWithPlace(t))

	assert.Empty(t, detail.Photos)
	assert.Empty(t, detail.Reviews)
	assert.Empty(t, detail.WeeklyHours)
	assert.Zero(t, detail.LockedPhotoCount+detail.LockedReviewCount)
	assert.Nil(t, detail.PriceLevel)
	assert.Nil(t, detail.PhoneNumber)
}

func TestDetailListsWeeklyHoursFromMonday(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) {
		place.Hours = []fakegoogle.Period{{Day: time.Monday, Open: 19 * time.Hour, Close: 26 * time.Hour}}
	})

	weeklyHours := getPlaceDetail(t, server).WeeklyHours

	require.Len(t, weeklyHours, 7)
	assert.Equal(t, []apigen.DayHours{
		{Weekday: 1, Periods: []apigen.HoursPeriod{{OpensAt: "19:00", ClosesAt: "02:00"}}},
		{Weekday: 2, Periods: []apigen.HoursPeriod{}},
	}, weeklyHours[:2])
}

func TestFreeDetailHasTwoPhotosAndCountsTheRest(t *testing.T) {
	t.Parallel()
	detail := getPlaceDetail(t, apitest.StartServerWithPlace(t, addEightPhotos))

	require.Len(t, detail.Photos, 2)
	assert.Equal(t, 6, detail.LockedPhotoCount)
	assert.NotEmpty(t, detail.Photos[0].Authors)
}

func TestFreeDetailHasTheFirstTwoReviewsThatMentionADiet(t *testing.T) {
	t.Parallel()
	detail := getPlaceDetail(t, apitest.StartServerWithPlace(t, addFiveReviews))

	require.Len(t, detail.Reviews, 2)
	assert.Equal(t, "Not really halal", detail.Reviews[0].Text)
	assert.Equal(t, "Good vegan menu", detail.Reviews[1].Text)
	assert.Equal(t, 3, detail.LockedReviewCount)
}

func TestReviewCreditsItsAuthor(t *testing.T) {
	t.Parallel()
	review := getPlaceDetail(t, apitest.StartServerWithPlace(t, addFiveReviews)).Reviews[0]

	assert.Equal(t, "Amina Khan", review.Author.Name)
	assert.Equal(t, "AK", review.AuthorInitials)
	assert.NotNil(t, review.Author.URL)
	assert.NotNil(t, review.FlagURL)
}

func TestDietMentionedInAReviewIsNotATag(t *testing.T) {
	t.Parallel()
	detail := getPlaceDetail(t, apitest.StartServerWithPlace(t, addFiveReviews))

	assert.Equal(t, []apigen.Diet{apigen.DietHalal}, detail.Reviews[0].MentionedDiets)
	assert.Empty(t, detail.DietTags)
}

func TestDetailDropsAWebsiteThatIsNotHTTP(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) { place.Website = "javascript:alert(1)" })

	assert.Nil(t, getPlaceDetail(t, server).WebsiteURL)
}

func TestDetailOfASearchResultCostsNoDetailsCall(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, addFiveReviews)
	server.Get(t, "/places/search?centerLat=48.8566&centerLng=2.3522")

	assert.NotEmpty(t, getPlaceDetail(t, server).Reviews)
	assert.Zero(t, server.Google.CountCalls(fakegoogle.Details))
}

func TestDetailOfAnUnknownOrRetiredPlaceIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)
	server.Catalog.Retire(apitest.PlaceID)

	for _, target := range []string{placePath, "/places/never-issued"} {
		apitest.RequireError(t, server.Get(t, target), http.StatusNotFound, apigen.ErrorCodePlaceNotFound)
	}
}

func TestStaleDetailIsServedWhileTheProviderFails(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t)
	getPlaceDetail(t, server)
	server.Clock.Advance(25 * time.Hour)
	server.Google.SetFault(fakegoogle.FaultServerError)

	assert.Equal(t, "Maison Zaatar", getPlaceDetail(t, server).Name)
}
