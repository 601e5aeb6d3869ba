package httpapi

import (
	"context"
	"errors"

	"sumac/internal/apigen"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/sliceutil"
)

var travelModes = map[apigen.TravelMode]googlemaps.TravelMode{
	apigen.TravelModeWalk:  googlemaps.TravelModeWalk,
	apigen.TravelModeDrive: googlemaps.TravelModeDrive,
}

// GetDirections handles GET /directions.
func (h *handler) GetDirections(
	ctx context.Context, request apigen.GetDirectionsRequestObject,
) (apigen.GetDirectionsResponseObject, error) {
	route, err := h.Directions.GetRoute(ctx, googlemaps.RouteRequest{
		Origin:             geo.Point{Lat: request.Params.OriginLat, Lng: request.Params.OriginLng},
		DestinationPlaceID: request.Params.PlaceID,
		Mode:               travelModes[request.Params.Mode],
		Language:           resolveLanguage(request.Params.Language),
	}, getCallerTier(ctx).Limits())
	if errors.Is(err, googlemaps.ErrNoRoute) {
		return apigen.GetDirections200JSONResponse{Route: nil}, nil
	}
	if err != nil {
		return nil, err
	}
	return apigen.GetDirections200JSONResponse{Route: &apigen.Route{
		DurationSeconds: int(route.Duration.Seconds()),
		DistanceM:       route.DistanceM,
		Polyline:        route.Polyline,
		StepCount:       route.StepCount,
		Steps:           sliceutil.Map(route.Steps, buildRouteStep),
		Warnings:        append([]string{}, route.Warnings...),
	}}, nil
}

func buildRouteStep(step googlemaps.RouteStep) apigen.RouteStep {
	return apigen.RouteStep{Instruction: step.Instruction, Maneuver: step.Maneuver, DistanceM: step.DistanceM}
}
