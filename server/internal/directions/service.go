// Package directions computes the route to a place and applies the limits of the caller's tier.
package directions

import (
	"context"

	"sumac/internal/googlemaps"
	"sumac/internal/place"
	"sumac/internal/tier"
)

// Service computes routes. It caches nothing, as the provider's terms require.
type Service struct {
	places   *place.Service
	provider *googlemaps.Client
}

// NewService returns a Service that calls provider.
func NewService(places *place.Service, provider *googlemaps.Client) *Service {
	return &Service{places: places, provider: provider}
}

// GetRoute returns the route for request, place.ErrNotFound or googlemaps.ErrNoRoute.
func (s *Service) GetRoute(ctx context.Context, request googlemaps.RouteRequest, limits tier.Limits) (Route, error) {
	// The Routes API's error for an unknown place id cannot be told from its other failures.
	if _, err := s.places.Get(ctx, request.DestinationPlaceID); err != nil {
		return Route{}, err
	}
	source, err := s.provider.ComputeRoute(ctx, request)
	if err != nil {
		return Route{}, err
	}
	return buildRoute(source, limits), nil
}
