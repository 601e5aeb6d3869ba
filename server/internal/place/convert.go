package place

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/googlemaps"
	"sumac/internal/sliceutil"
)

var closedStatuses = map[string]BusinessStatus{
	"CLOSED_TEMPORARILY": ClosedTemporarily,
	"FUTURE_OPENING":     ClosedTemporarily,
	"CLOSED_PERMANENTLY": ClosedPermanently,
}

var priceLevels = map[string]int{
	"PRICE_LEVEL_INEXPENSIVE":    1,
	"PRICE_LEVEL_MODERATE":       2,
	"PRICE_LEVEL_EXPENSIVE":      3,
	"PRICE_LEVEL_VERY_EXPENSIVE": 4,
}

// localityTypes is in order of preference. British and Turkish addresses have no "locality".
var localityTypes = []string{
	"locality", "postal_town", "sublocality_level_1", "administrative_area_level_2", "administrative_area_level_1",
}

// ConvertGooglePlace returns the Place for source, which the provider returned at fetchedAt.
func ConvertGooglePlace(source googlemaps.Place, fetchedAt time.Time) Place {
	return Place{Card: convertCard(source, fetchedAt), Details: convertDetails(source)}
}

func convertCard(source googlemaps.Place, fetchedAt time.Time) Card {
	return Card{
		ID:             source.ID,
		Name:           removeNULs(source.DisplayName.Text),
		Location:       source.Location.Point(),
		Address:        removeNULs(source.FormattedAddress),
		Locality:       removeNULs(source.AddressComponents.FindByType(localityTypes...).LongText),
		CountryCode:    source.AddressComponents.FindByType("country").ShortText,
		Cuisine:        cuisine.ClassifyPlace(source.PrimaryType, source.Types),
		BusinessStatus: cmp.Or(closedStatuses[source.BusinessStatus], Operational),
		IsEatery:       cuisine.IsEatery(source.PrimaryType, source.Types),
		Rating:         source.Rating,
		RatingCount:    source.UserRatingCount,
		PhotoCount:     len(source.Photos),
		StatedDiets: diet.DetectSignals(diet.Evidence{
			Name:                 source.DisplayName.Text,
			TypeLabel:            source.GoogleMapsTypeLabel.Text,
			Summary:              source.EditorialSummary.Text,
			Types:                slices.Concat(source.Types, []string{source.PrimaryType}),
			ServesVegetarianFood: source.ServesVegetarianFood,
			ServesBeer:           source.ServesBeer,
			ServesWine:           source.ServesWine,
			ServesCocktails:      source.ServesCocktails,
		}),
		PrimaryDiet: diet.FindPrimaryDiet(source.PrimaryType),
		Hours:       convertHours(source, fetchedAt),
		FetchedAt:   fetchedAt,
	}
}

func convertDetails(source googlemaps.Place) Details {
	return Details{
		Photos:        sliceutil.Map(source.Photos, convertPhoto),
		Reviews:       sliceutil.Map(source.Reviews, convertReview),
		Attributions:  sliceutil.Map(source.Attributions, convertAttribution),
		Summary:       source.EditorialSummary.Text,
		PriceLevel:    priceLevels[source.PriceLevel],
		PhoneNumber:   source.InternationalPhoneNumber,
		WebsiteURL:    sanitizeURL(source.WebsiteURI),
		GoogleMapsURL: sanitizeURL(source.GoogleMapsURI),
	}
}

func convertPhoto(source googlemaps.Photo) Photo {
	return Photo{
		Name:          source.Name,
		Authors:       sliceutil.Map(source.Authors, convertAuthor),
		GoogleMapsURL: sanitizeURL(source.GoogleMapsURI),
		FlagURL:       sanitizeURL(source.FlagContentURI),
	}
}

func convertReview(source googlemaps.Review) Review {
	review := Review{
		Author:        convertAuthor(source.Author),
		Rating:        int(source.Rating),
		Text:          cmp.Or(source.Text.Text, source.OriginalText.Text),
		Time:          source.PublishTime,
		GoogleMapsURL: sanitizeURL(source.GoogleMapsURI),
		FlagURL:       sanitizeURL(source.FlagContentURI),
	}
	if source.VisitDate != nil {
		review.VisitMonth = fmt.Sprintf("%04d-%02d", source.VisitDate.Year, source.VisitDate.Month)
	}
	return review
}

func convertAuthor(source googlemaps.Author) Attribution {
	return Attribution{Name: source.DisplayName, URL: sanitizeURL(source.URI)}
}

func convertAttribution(source googlemaps.Attribution) Attribution {
	return Attribution{Name: source.Provider, URL: sanitizeURL(source.ProviderURI)}
}

// sanitizeURL returns rawURL as an HTTP(S) URL, or "". A phone opens other schemes in other apps.
func sanitizeURL(rawURL string) string {
	if strings.HasPrefix(rawURL, "//") {
		return "https:" + rawURL
	}
	if strings.HasPrefix(rawURL, "https://") || strings.HasPrefix(rawURL, "http://") {
		return rawURL
	}
	return ""
}

// removeNULs drops the one character that a PostgreSQL text column refuses.
func removeNULs(text string) string { return strings.ReplaceAll(text, "\x00", "") }
