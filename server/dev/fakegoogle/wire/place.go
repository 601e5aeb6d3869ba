// Package wire declares the JSON bodies of Google Maps Platform. It shares no type with the real
// client, so that a mistake in either fails against the other.
package wire

// LatLng is a position in degrees.
type LatLng struct {
	Latitude  float64 `json:"latitude"`
	Longitude float64 `json:"longitude"`
}

// Text is a localized string.
type Text struct {
	Text         string `json:"text,omitempty"`
	LanguageCode string `json:"languageCode,omitempty"`
}

// Place is the Place resource of the Places API.
type Place struct {
	Name                     string             `json:"name,omitempty"`
	ID                       string             `json:"id,omitempty"`
	DisplayName              Text               `json:"displayName,omitzero"`
	FormattedAddress         string             `json:"formattedAddress,omitempty"`
	ShortFormattedAddress    string             `json:"shortFormattedAddress,omitempty"`
	AddressComponents        []AddressComponent `json:"addressComponents,omitempty"`
	Location                 *LatLng            `json:"location,omitempty"`
	Types                    []string           `json:"types,omitempty"`
	PrimaryType              string             `json:"primaryType,omitempty"`
	GoogleMapsTypeLabel      Text               `json:"googleMapsTypeLabel,omitzero"`
	EditorialSummary         Text               `json:"editorialSummary,omitzero"`
	Rating                   float64            `json:"rating,omitempty"`
	UserRatingCount          int                `json:"userRatingCount,omitempty"`
	PriceLevel               string             `json:"priceLevel,omitempty"`
	BusinessStatus           string             `json:"businessStatus,omitempty"`
	MovedPlaceID             string             `json:"movedPlaceId,omitempty"`
	GoogleMapsURI            string             `json:"googleMapsUri,omitempty"`
	WebsiteURI               string             `json:"websiteUri,omitempty"`
	InternationalPhoneNumber string             `json:"internationalPhoneNumber,omitempty"`
	Attributions             []Attribution      `json:"attributions,omitempty"`
	ServesVegetarianFood     *bool              `json:"servesVegetarianFood,omitempty"`
	ServesBeer               *bool              `json:"servesBeer,omitempty"`
	ServesWine               *bool              `json:"servesWine,omitempty"`
	ServesCocktails          *bool              `json:"servesCocktails,omitempty"`
	TimeZone                 TimeZone           `json:"timeZone,omitzero"`
	UTCOffsetMinutes         *int               `json:"utcOffsetMinutes,omitempty"`
	RegularOpeningHours      *OpeningHours      `json:"regularOpeningHours,omitempty"`
	CurrentOpeningHours      *OpeningHours      `json:"currentOpeningHours,omitempty"`
	Photos                   []Photo            `json:"photos,omitempty"`
	Reviews                  []Review           `json:"reviews,omitempty"`
}

// AddressComponent is one part of an address.
type AddressComponent struct {
	LongText  string   `json:"longText,omitempty"`
	ShortText string   `json:"shortText,omitempty"`
	Types     []string `json:"types,omitempty"`
}

// Attribution credits a data provider.
type Attribution struct {
	Provider    string `json:"provider,omitempty"`
	ProviderURI string `json:"providerUri,omitempty"`
}

// TimeZone holds an IANA zone name.
type TimeZone struct {
	ID string `json:"id,omitempty"`
}

// OpeningHours is a regular or current week.
type OpeningHours struct {
	OpenNow *bool `json:"openNow,omitempty"`
	// Periods is the one list that is sent when empty, which means that the place never opens.
	Periods             []Period `json:"periods,omitzero"`
	WeekdayDescriptions []string `json:"weekdayDescriptions,omitempty"`
}

// Period is one opening. Close is absent when the place is always open.
type Period struct {
	Open  *TimePoint `json:"open,omitempty"`
	Close *TimePoint `json:"close,omitempty"`
}

// TimePoint is a local time of the week. Day 0 is Sunday.
type TimePoint struct {
	Day       int  `json:"day"`
	Hour      int  `json:"hour"`
	Minute    int  `json:"minute"`
	Date      Date `json:"date,omitzero"`
	Truncated bool `json:"truncated,omitempty"`
}

// Date is a calendar date, or a month when Day is 0.
type Date struct {
	Year  int `json:"year,omitempty"`
	Month int `json:"month,omitempty"`
	Day   int `json:"day,omitempty"`
}

// Author credits a review or a photo.
type Author struct {
	DisplayName string `json:"displayName,omitempty"`
	URI         string `json:"uri,omitempty"`
	PhotoURI    string `json:"photoUri,omitempty"`
}

// Photo refers to an image by a name that expires.
type Photo struct {
	Name               string   `json:"name,omitempty"`
	WidthPx            int      `json:"widthPx,omitempty"`
	HeightPx           int      `json:"heightPx,omitempty"`
	AuthorAttributions []Author `json:"authorAttributions,omitempty"`
	GoogleMapsURI      string   `json:"googleMapsUri,omitempty"`
	FlagContentURI     string   `json:"flagContentUri,omitempty"`
}

// PhotoMedia is the response to a photo request with skipHttpRedirect.
type PhotoMedia struct {
	Name     string `json:"name"`
	PhotoURI string `json:"photoUri"`
}

// Review is one diner's review.
type Review struct {
	Rating                         int    `json:"rating,omitempty"`
	Text                           Text   `json:"text,omitzero"`
	OriginalText                   Text   `json:"originalText,omitzero"`
	PublishTime                    string `json:"publishTime,omitempty"`
	RelativePublishTimeDescription string `json:"relativePublishTimeDescription,omitempty"`
	AuthorAttribution              Author `json:"authorAttribution,omitzero"`
	GoogleMapsURI                  string `json:"googleMapsUri,omitempty"`
	FlagContentURI                 string `json:"flagContentUri,omitempty"`
	VisitDate                      Date   `json:"visitDate,omitzero"`
}
