package fakegoogle

import (
	"cmp"
	"errors"
	"net/http"

	"sumac/dev/fakegoogle/route"
	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

func (s *Server) computeRoutes(request *http.Request) (any, error) {
	mask, err := parseFieldMask[wire.RouteResponse](request)
	if err != nil {
		return nil, err
	}
	body, err := decodeBody(request, validateRouteRequest)
	if err != nil {
		return nil, err
	}
	origin, originErr := s.resolveWaypoint("origin", body.Origin)
	destination, destinationErr := s.resolveWaypoint("destination", body.Destination)
	if err := errors.Join(originErr, destinationErr); err != nil {
		return nil, err
	}
	routes := route.BuildRoutes(origin, destination, cmp.Or(body.TravelMode, route.Drive), body.LanguageCode)
	return applyMask(mask, wire.RouteResponse{Routes: routes}), nil
}

func (s *Server) resolveWaypoint(field string, waypoint wire.Waypoint) (geo.Point, error) {
	if (waypoint.Location == nil) == (waypoint.PlaceID == "") {
		return geo.Point{}, newInvalidArgument("%s must have exactly one of location and placeId.", field)
	}
	if waypoint.Location != nil {
		return toPoint(waypoint.Location.LatLng), validateLatLng(field, waypoint.Location.LatLng)
	}
	entry, err := s.resolvePlaceID(waypoint.PlaceID)
	if err != nil {
		return geo.Point{}, err
	}
	return entry.Location, nil
}

func validateRouteRequest(body wire.RouteRequest) error {
	if body.TravelMode == route.Walk && body.RoutingPreference != "" {
		return newInvalidArgument("routingPreference cannot be set when travelMode is WALK.")
	}
	return errors.Join(
		validateEnum("travelMode", body.TravelMode, route.Walk, route.Drive),
		validateEnum("units", body.Units, "METRIC", "IMPERIAL"),
		validateEnum("routingPreference", body.RoutingPreference,
			"TRAFFIC_UNAWARE", "TRAFFIC_AWARE", "TRAFFIC_AWARE_OPTIMAL"),
	)
}
