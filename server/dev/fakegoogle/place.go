package fakegoogle

import (
	"time"

	"sumac/dev/fakegoogle/scene"
	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

// Values of Place.BusinessStatus.
const (
	StatusOperational       = "OPERATIONAL"
	StatusClosedTemporarily = "CLOSED_TEMPORARILY"
	StatusClosedPermanently = "CLOSED_PERMANENTLY"
)

// Place is a business that the stand-in serves. Only ID, Name and Location are required. A field
// with its zero value is absent from responses, unless its comment names a default.
type Place struct {
	ID       string
	Name     string
	Location geo.Point

	// Types starts with the primary type. The default is "restaurant", which is also added to any
	// of its sub-types.
	Types     []string
	TypeLabel string
	Summary   string
	// Keywords make Text Search return the place, and appear in no response.
	Keywords []string

	ServesVegetarianFood *bool
	ServesBeer           *bool
	ServesWine           *bool
	ServesCocktails      *bool

	Address string
	// ShortAddress defaults to Address.
	ShortAddress string
	Sublocality  string
	Locality     string
	// CountryCode is an ISO 3166-1 alpha-2 code.
	CountryCode string
	Phone       string
	Website     string

	// BusinessStatus defaults to StatusOperational.
	BusinessStatus string
	MovedPlaceID   string
	// TimeZone is an IANA zone name.
	TimeZone string
	// Hours is nil when unknown, and empty when the place never opens.
	Hours []Period

	Rating      float64
	RatingCount int
	// PriceLevel is 1 (inexpensive) to 4 (very expensive).
	PriceLevel int
	PhotoCount int
	// PhotoSeries sets what the photos show. The default is a salad and vegetables.
	PhotoSeries  scene.Series
	Reviews      []Review
	Attributions []wire.Attribution
}

// Review is one diner's review of a Place.
type Review struct {
	Author      string
	Rating      int
	Text        string
	PublishedAt time.Time
}
