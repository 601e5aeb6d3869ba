package googlemaps

import (
	"slices"
	"time"

	"sumac/internal/geo"
	"sumac/internal/hours"
)

// placeFields is the field mask of Place. Searches and Details share it, so a place cached by a
// search needs no Details call.
var placeFields = []string{
	"id", "displayName", "formattedAddress", "addressComponents", "location", "types", "primaryType",
	"googleMapsTypeLabel", "businessStatus", "rating", "userRatingCount", "priceLevel",
	"editorialSummary", "internationalPhoneNumber", "websiteUri", "googleMapsUri", "attributions",
	"regularOpeningHours", "currentOpeningHours", "timeZone", "photos", "reviews",
	"servesVegetarianFood", "servesBeer", "servesWine", "servesCocktails",
}

// Place is Google's place resource. Any field may be absent, and a nil boolean means unknown.
type Place struct {
	ID                       string            `json:"id"`
	DisplayName              LocalizedText     `json:"displayName"`
	FormattedAddress         string            `json:"formattedAddress"`
	AddressComponents        AddressComponents `json:"addressComponents"`
	Location                 *LatLng           `json:"location"`
	Types                    []string          `json:"types"`
	PrimaryType              string            `json:"primaryType"`
	GoogleMapsTypeLabel      LocalizedText     `json:"googleMapsTypeLabel"`
	BusinessStatus           string            `json:"businessStatus"`
	Rating                   *float64          `json:"rating"`
	UserRatingCount          int               `json:"userRatingCount"`
	PriceLevel               string            `json:"priceLevel"`
	EditorialSummary         LocalizedText     `json:"editorialSummary"`
	InternationalPhoneNumber string            `json:"internationalPhoneNumber"`
	WebsiteURI               string            `json:"websiteUri"`
	GoogleMapsURI            string            `json:"googleMapsUri"`
	Attributions             []Attribution     `json:"attributions"`
	RegularOpeningHours      OpeningHours      `json:"regularOpeningHours"`
	CurrentOpeningHours      OpeningHours      `json:"currentOpeningHours"`
	TimeZone                 TimeZone          `json:"timeZone"`
	Photos                   []Photo           `json:"photos"`
	Reviews                  []Review          `json:"reviews"`
	ServesVegetarianFood     *bool             `json:"servesVegetarianFood"`
	ServesBeer               *bool             `json:"servesBeer"`
	ServesWine               *bool             `json:"servesWine"`
	ServesCocktails          *bool             `json:"servesCocktails"`
}

// LocalizedText is text with its BCP 47 language code.
type LocalizedText struct {
	Text         string `json:"text"`
	LanguageCode string `json:"languageCode"`
}

// LatLng is a position in Google's wire format.
type LatLng struct {
	Lat float64 `json:"latitude"`
	Lng float64 `json:"longitude"`
}

// Point returns the position as a geo.Point.
func (l LatLng) Point() geo.Point { return geo.Point(l) }

// AddressComponent is one part of an address, such as its locality or country.
type AddressComponent struct {
	LongText  string   `json:"longText"`
	ShortText string   `json:"shortText"`
	Types     []string `json:"types"`
}

// AddressComponents lists the parts of an address.
type AddressComponents []AddressComponent

// FindByType returns the component of the first of componentTypes that is present, or the zero value.
func (a AddressComponents) FindByType(componentTypes ...string) AddressComponent {
	for _, componentType := range componentTypes {
		for _, component := range a {
			if slices.Contains(component.Types, componentType) {
				return component
			}
		}
	}
	return AddressComponent{}
}

// Attribution credits a third party that supplied data on a place.
type Attribution struct {
	Provider    string `json:"provider"`
	ProviderURI string `json:"providerUri"`
}

// TimeZone holds an IANA time zone name.
type TimeZone struct {
	ID string `json:"id"`
}

// OpeningHours lists periods. Nil Periods means unknown, and empty Periods means never open.
type OpeningHours struct {
	Periods []hours.Period `json:"periods"`
}

// YearMonth is a calendar month.
type YearMonth struct {
	Year  int `json:"year"`
	Month int `json:"month"`
}

// Author credits the author of a photo or review.
type Author struct {
	DisplayName string `json:"displayName"`
	URI         string `json:"uri"`
}

// Photo describes a photo. Name is the argument of DownloadPhoto, and it expires.
type Photo struct {
	Name           string   `json:"name"`
	Authors        []Author `json:"authorAttributions"`
	GoogleMapsURI  string   `json:"googleMapsUri"`
	FlagContentURI string   `json:"flagContentUri"`
}

// Review is a Google user's review.
type Review struct {
	Rating         float64       `json:"rating"`
	Text           LocalizedText `json:"text"`
	OriginalText   LocalizedText `json:"originalText"`
	PublishTime    time.Time     `json:"publishTime"`
	Author         Author        `json:"authorAttribution"`
	VisitDate      *YearMonth    `json:"visitDate"`
	GoogleMapsURI  string        `json:"googleMapsUri"`
	FlagContentURI string        `json:"flagContentUri"`
}
