// Package city finds cities by name through the provider.
package city

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"

	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/textinput"
)

// ErrNotFound means that the provider answered and knows no such city. A failed request never gives it.
var ErrNotFound = errors.New("city not found")

// City is a named search centre.
type City struct {
	Name string
	// Region is the state and country, or empty.
	Region string
	Center geo.Point
}

// Service looks up cities. It caches nothing, as the provider's terms require.
type Service struct {
	provider *googlemaps.Client
}

// NewService returns a Service that calls provider.
func NewService(provider *googlemaps.Client) *Service {
	return &Service{provider: provider}
}

// ListSuggestions returns up to five cities for a partial name, best first.
func (s *Service) ListSuggestions(
	ctx context.Context, query textinput.Query, language, sessionToken string,
) ([]googlemaps.CitySuggestion, error) {
	return s.provider.SuggestCities(ctx, googlemaps.AutocompleteRequest{
		Input: string(query), Language: language, SessionToken: sessionToken,
	})
}

// GetCenter returns the centre of a suggested city, and ends the billing session of sessionToken.
func (s *Service) GetCenter(ctx context.Context, cityID, sessionToken string) (geo.Point, error) {
	center, err := s.provider.GetLocation(ctx, cityID, sessionToken)
	if errors.Is(err, googlemaps.ErrNotFound) {
		return geo.Point{}, ErrNotFound
	}
	return center, err
}

// FindByName returns the geocoder's best match for query, or ErrNotFound.
func (s *Service) FindByName(ctx context.Context, query textinput.Query, language string) (City, error) {
	results, err := s.provider.GeocodeAddress(ctx, string(query), language)
	if err != nil {
		return City{}, err
	}
	if len(results) == 0 {
		return City{}, ErrNotFound
	}
	best := results[0]
	name := selectName(best)
	return City{Name: name, Region: formatRegion(best, name), Center: best.Location.Point()}, nil
}

// selectName returns an area's own name, since Tokyo is a prefecture and Singapore a country. A
// street, postcode or landmark takes the name of its city.
func selectName(result googlemaps.GeocodeResult) string {
	components := result.AddressComponents
	if slices.Contains(result.Types, "political") && len(components) > 0 {
		return components[0].LongText
	}
	return cmp.Or(components.FindByType("locality", "postal_town").LongText, result.FormattedAddress)
}

func formatRegion(result googlemaps.GeocodeResult, cityName string) string {
	var parts []string
	for _, componentType := range []string{"administrative_area_level_1", "country"} {
		part := result.AddressComponents.FindByType(componentType).LongText
		if part != "" && part != cityName {
			parts = append(parts, part)
		}
	}
	return strings.Join(parts, ", ")
}
