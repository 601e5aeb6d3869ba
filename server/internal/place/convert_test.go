package place_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/hours"
	"sumac/internal/place"
)

func convertJSON(t *testing.T, body string) place.Place {
	t.Helper()
	source := googlemaps.Place{Location: &googlemaps.LatLng{}}
	require.NoError(t, json.Unmarshal([]byte(body), &source))
	return place.ConvertGooglePlace(source, apitest.StartTime)
}

func TestConversionMapsTheCard(t *testing.T) {
	converted := convertJSON(t, `{
		"id": "sofra", "displayName": {"text": "Sofra"}, "location": {"latitude": 51.5, "longitude": -0.1},
		"formattedAddress": "1 High St", "rating": 4.5, "userRatingCount": 12, "photos": [{}, {}],
		"primaryType": "turkish_restaurant", "types": ["vegan_restaurant"], "timeZone": {"id": "Europe/London"},
		"addressComponents": [
			{"longText": "England", "types": ["administrative_area_level_1"]},
			{"longText": "London", "types": ["postal_town"]},
			{"longText": "United Kingdom", "shortText": "GB", "types": ["country"]}
		]
	}`)

	assert.Equal(t, place.Card{
		ID: "sofra", Name: "Sofra", Location: geo.Point{Lat: 51.5, Lng: -0.1},
		Address: "1 High St", Locality: "London", CountryCode: "GB",
		Cuisine: cuisine.Turkish, BusinessStatus: place.Operational, IsEatery: true,
		Rating: new(4.5), RatingCount: 12, PhotoCount: 2, StatedDiets: place.DietArray{diet.Vegan},
		Hours:     hours.Schedule{TimeZone: "Europe/London", FetchedAt: apitest.StartTime},
		FetchedAt: apitest.StartTime,
	}, converted.Card)
}

func TestConversionMapsTheDetails(t *testing.T) {
	converted := convertJSON(t, `{
		"editorialSummary": {"text": "A grill."}, "priceLevel": "PRICE_LEVEL_MODERATE",
		"internationalPhoneNumber": "+44 20 7946 0000", "websiteUri": "http://sofra.example",
		"attributions": [{"provider": "Guide"}],
		"photos": [{"name": "places/a/photos/b", "authorAttributions": [{"displayName": "Mei", "uri": "//maps.example/mei"}]}],
		"reviews": [{
			"rating": 4, "originalText": {"text": "Bon."}, "publishTime": "2026-03-02T10:00:00Z",
			"authorAttribution": {"displayName": "Ada"}, "visitDate": {"year": 2026, "month": 2}
		}]
	}`)

	assert.Equal(t, place.Details{
		Summary: "A grill.", PriceLevel: 2, PhoneNumber: "+44 20 7946 0000", WebsiteURL: "http://sofra.example",
		Attributions: []place.Attribution{{Name: "Guide"}},
		Photos: []place.Photo{
			{Name: "places/a/photos/b", Authors: []place.Attribution{{Name: "Mei", URL: "https://maps.example/mei"}}},
		},
		Reviews: []place.Review{{
			Author: place.Attribution{Name: "Ada"}, Rating: 4, Text: "Bon.", VisitMonth: "2026-02",
			Time: time.Date(2026, time.March, 2, 10, 0, 0, 0, time.UTC),
		}},
	}, converted.Details)
}

func TestConversionDropsURLsWithOtherSchemes(t *testing.T) {
	assert.Empty(t, convertJSON(t, `{"websiteUri": "tel:+442079460000"}`).WebsiteURL)
}

func TestPlaceThatHasNotOpenedYetIsNotOperational(t *testing.T) {
	assert.Equal(t, place.ClosedTemporarily, convertJSON(t, `{"businessStatus": "FUTURE_OPENING"}`).BusinessStatus)
}

func convertThursdayHours(t *testing.T, currentPeriods string) hours.Schedule {
	t.Helper()
	return convertJSON(t, `{
		"timeZone": {"id": "Europe/London"},
		"regularOpeningHours": {"periods": [{"open": {"day": 4, "hour": 9}, "close": {"day": 4, "hour": 22}}]},
		"currentOpeningHours": {"periods": [`+currentPeriods+`]}
	}`).Hours
}

func TestCurrentHoursThatRepeatTheRegularWeekAreDropped(t *testing.T) {
	schedule := convertThursdayHours(t, `{
		"open": {"day": 4, "hour": 9, "date": {"year": 2027, "month": 1, "day": 14}},
		"close": {"day": 4, "hour": 22, "date": {"year": 2027, "month": 1, "day": 14}}
	}`)

	assert.Nil(t, schedule.Current)
	assert.True(t, schedule.IsOpenAt(apitest.StartTime))
}

func TestHolidayHoursOverrideTheRegularWeek(t *testing.T) {
	for title, currentPeriods := range map[string]string{
		"closed all day": "",
		"early closing": `{
			"open": {"day": 4, "hour": 9, "date": {"year": 2027, "month": 1, "day": 14}},
			"close": {"day": 4, "hour": 11, "date": {"year": 2027, "month": 1, "day": 14}}
		}`,
	} {
		assert.False(t, convertThursdayHours(t, currentPeriods).IsOpenAt(apitest.StartTime), title)
	}
}
