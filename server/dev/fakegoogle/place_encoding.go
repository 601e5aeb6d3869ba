package fakegoogle

import (
	"cmp"
	"fmt"
	"net/url"
	"slices"
	"time"

	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/wire"
)

const (
	maxReviewCount = 5
	// mapsOrigin replaces Google Maps in links, since these places have no page there.
	mapsOrigin = "https://maps.google.example"
)

var priceLevels = []string{
	"", "PRICE_LEVEL_INEXPENSIVE", "PRICE_LEVEL_MODERATE", "PRICE_LEVEL_EXPENSIVE", "PRICE_LEVEL_VERY_EXPENSIVE",
}

func (s *Server) encodeMatches(matches []match) []wire.Place {
	places := make([]wire.Place, len(matches))
	for index, match := range matches {
		places[index] = s.encodePlace(match.entry)
	}
	return places
}

// encodePlace returns a value that shares no struct with entry, because applyMask modifies it.
func (s *Server) encodePlace(entry *Entry) wire.Place {
	now := s.Now()
	place := wire.Place{
		Name:                     "places/" + entry.ID,
		ID:                       entry.ID,
		DisplayName:              encodeText(entry.Name),
		FormattedAddress:         entry.Address,
		ShortFormattedAddress:    cmp.Or(entry.ShortAddress, entry.Address),
		AddressComponents:        encodeAddressComponents(&entry.Place, "en"),
		Location:                 toLatLng(entry.Location),
		Types:                    entry.Types,
		PrimaryType:              entry.Types[0],
		GoogleMapsTypeLabel:      encodeText(entry.TypeLabel),
		EditorialSummary:         encodeText(entry.Summary),
		Rating:                   entry.Rating,
		UserRatingCount:          entry.RatingCount,
		PriceLevel:               priceLevels[entry.PriceLevel],
		BusinessStatus:           cmp.Or(entry.BusinessStatus, StatusOperational),
		MovedPlaceID:             entry.MovedPlaceID,
		GoogleMapsURI:            mapsOrigin + "/place/" + entry.ID,
		WebsiteURI:               entry.Website,
		InternationalPhoneNumber: entry.Phone,
		Attributions:             slices.Clone(entry.Attributions),
		ServesVegetarianFood:     entry.ServesVegetarianFood,
		ServesBeer:               entry.ServesBeer,
		ServesWine:               entry.ServesWine,
		ServesCocktails:          entry.ServesCocktails,
		TimeZone:                 wire.TimeZone{ID: entry.TimeZone},
		Photos:                   s.encodePhotos(entry),
		Reviews:                  encodeReviews(entry, now),
	}
	localNow := now.In(loadZone(entry.TimeZone))
	if entry.TimeZone != "" {
		_, offsetSeconds := localNow.Zone()
		place.UTCOffsetMinutes = new(offsetSeconds / 60)
	}
	if entry.Hours != nil {
		place.RegularOpeningHours, place.CurrentOpeningHours = encodeHours(entry.Hours, localNow)
	}
	return place
}

func encodeText(text string) wire.Text {
	if text == "" {
		return wire.Text{}
	}
	return wire.Text{Text: text, LanguageCode: "en"}
}

func encodeAddressComponents(place *Place, languageCode string) []wire.AddressComponent {
	var components []wire.AddressComponent
	addComponent := func(longText, shortText string, types ...string) {
		if shortText != "" {
			components = append(components,
				wire.AddressComponent{LongText: longText, ShortText: shortText, Types: append(types, "political")})
		}
	}
	addComponent(place.Sublocality, place.Sublocality, "sublocality_level_1", "sublocality")
	addComponent(place.Locality, place.Locality, "locality")
	addComponent(gazetteer.FormatCountry(place.CountryCode, languageCode), place.CountryCode, "country")
	return components
}

func encodeReviews(entry *Entry, now time.Time) []wire.Review {
	var reviews []wire.Review
	for index, review := range takeFirst(entry.Reviews, maxReviewCount) {
		reviewURI := fmt.Sprintf("%s/place/%s/reviews/%d", mapsOrigin, entry.ID, index)
		reviews = append(reviews, wire.Review{
			Rating:                         review.Rating,
			Text:                           encodeText(review.Text),
			OriginalText:                   encodeText(review.Text),
			PublishTime:                    review.PublishedAt.UTC().Format(time.RFC3339),
			RelativePublishTimeDescription: describeAge(now.Sub(review.PublishedAt)),
			AuthorAttribution:              encodeAuthor(review.Author),
			GoogleMapsURI:                  reviewURI,
			FlagContentURI:                 reviewURI + "/report",
			VisitDate:                      wire.Date{Year: review.PublishedAt.Year(), Month: int(review.PublishedAt.Month())},
		})
	}
	return reviews
}

func encodeAuthor(name string) wire.Author {
	profileURI := mapsOrigin + "/contrib/" + url.PathEscape(name)
	return wire.Author{DisplayName: name, URI: profileURI, PhotoURI: profileURI + "/avatar"}
}

func describeAge(age time.Duration) string {
	switch monthCount := int(age.Hours() / 24 / 30); {
	case monthCount >= 24:
		return fmt.Sprintf("%d years ago", monthCount/12)
	case monthCount >= 2:
		return fmt.Sprintf("%d months ago", monthCount)
	default:
		return "a month ago"
	}
}
