// Package place holds restaurants and caches the provider's data on them in PostgreSQL.
package place

import (
	"errors"
	"time"

	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/hours"
)

// ErrNotFound means that the provider does not know the place id, or has retired it.
var ErrNotFound = errors.New("place not found")

// BusinessStatus says whether a place is in business.
type BusinessStatus string

// The business statuses. Only an Operational place appears in a search.
const (
	Operational       BusinessStatus = "operational"
	ClosedTemporarily BusinessStatus = "closed_temporarily"
	ClosedPermanently BusinessStatus = "closed_permanently"
)

// Place is all that is cached about one place.
type Place struct {
	Card
	Details
}

// Card is the part of a Place that lists show. Each field is a column of place_contents.
type Card struct {
	ID             string `gorm:"column:place_id;primaryKey"`
	Name           string
	Location       geo.Point `gorm:"embedded"`
	Address        string
	Locality       string
	CountryCode    string
	Cuisine        cuisine.Cuisine
	BusinessStatus BusinessStatus
	// IsEatery is false for shops and other places that a text search also returns.
	IsEatery    bool
	Rating      *float64
	RatingCount int
	PhotoCount  int
	// StatedDiets are the diets that the provider's data states directly, without the implied ones.
	StatedDiets DietArray `gorm:"type:text[]"`
	// PrimaryDiet is the diet of the provider's primary type, or empty.
	PrimaryDiet  diet.Diet
	DinerSummary DinerSummary   `gorm:"serializer:json"`
	Hours        hours.Schedule `gorm:"serializer:json"`
	FetchedAt    time.Time
}

// DietTags returns the place's tags. Responses and the columns that searches filter on derive from it.
func (c Card) DietTags() []diet.Tag {
	return diet.BuildTags(c.StatedDiets, c.PrimaryDiet, c.DinerSummary.Votes)
}

// Details is the part of a Place that only its own page shows. It is stored as JSON, so its JSON
// names cannot change without a migration.
type Details struct {
	Photos       []Photo       `json:"photos,omitzero"`
	Reviews      []Review      `json:"reviews,omitzero"`
	Attributions []Attribution `json:"attributions,omitzero"`
	Summary      string        `json:"summary,omitempty"`
	// PriceLevel is 1 to 4, or 0 when unknown.
	PriceLevel    int    `json:"priceLevel,omitempty"`
	PhoneNumber   string `json:"phoneNumber,omitempty"`
	WebsiteURL    string `json:"websiteUrl,omitempty"`
	GoogleMapsURL string `json:"googleMapsUrl,omitempty"`
}

// Attribution credits an author or a data source. URL may be empty.
type Attribution struct {
	Name string `json:"name"`
	URL  string `json:"url,omitempty"`
}

// Photo describes one of the provider's photos.
type Photo struct {
	// Name is the provider's resource name, which expires.
	Name          string        `json:"name"`
	Authors       []Attribution `json:"authors,omitzero"`
	GoogleMapsURL string        `json:"googleMapsUrl,omitempty"`
	FlagURL       string        `json:"flagUrl,omitempty"`
}

// Review is one of the provider's reviews.
type Review struct {
	Author Attribution `json:"author"`
	Rating int         `json:"rating"`
	Text   string      `json:"text"`
	Time   time.Time   `json:"time"`
	// VisitMonth is YYYY-MM, or empty when unknown.
	VisitMonth    string `json:"visitMonth,omitempty"`
	GoogleMapsURL string `json:"googleMapsUrl,omitempty"`
	FlagURL       string `json:"flagUrl,omitempty"`
}
