package googlemaps

import (
	"cmp"
	"context"
	"errors"
	"time"

	"sumac/internal/geo"
)

const routeFieldMask = "routes.duration,routes.distanceMeters,routes.polyline.encodedPolyline,routes.warnings," +
	"routes.legs.steps.distanceMeters,routes.legs.steps.navigationInstruction"

// ErrNoRoute means that Google answered, and has no route in the requested mode.
var ErrNoRoute = errors.New("no route")

// TravelMode is the Routes API's name for a way to travel.
type TravelMode string

// The supported travel modes.
const (
	TravelModeWalk  TravelMode = "WALK"
	TravelModeDrive TravelMode = "DRIVE"
)

// RouteRequest asks for the route from a position to a place.
type RouteRequest struct {
	Origin             geo.Point
	DestinationPlaceID string
	Mode               TravelMode
	Language           string
}

// Route is Google's preferred route. Warnings must be shown to the user.
type Route struct {
	Duration  time.Duration
	DistanceM int
	Polyline  string
	Steps     []RouteStep
	Warnings  []string
}

// RouteStep is one step of a Route. Any field may be empty.
type RouteStep struct {
	Instruction string
	Maneuver    string
	DistanceM   int
}

type routeBody struct {
	Duration       string `json:"duration"`
	DistanceMeters int    `json:"distanceMeters"`
	Polyline       struct {
		EncodedPolyline string `json:"encodedPolyline"`
	} `json:"polyline"`
	Warnings []string `json:"warnings"`
	Legs     []struct {
		Steps []struct {
			DistanceMeters int `json:"distanceMeters"`
			Navigation     struct {
				Maneuver     string `json:"maneuver"`
				Instructions string `json:"instructions"`
			} `json:"navigationInstruction"`
		} `json:"steps"`
	} `json:"legs"`
}

// ComputeRoute returns the route for request, or ErrNoRoute.
func (c *Client) ComputeRoute(ctx context.Context, request RouteRequest) (Route, error) {
	const operation = "route"
	var response struct {
		Routes []routeBody `json:"routes"`
	}
	err := c.callAPI(ctx, apiRequest{
		operation: operation,
		origin:    routesOrigin,
		path:      "/directions/v2:computeRoutes",
		fieldMask: routeFieldMask,
		body: map[string]any{
			"origin":       map[string]any{"location": map[string]any{"latLng": LatLng(request.Origin)}},
			"destination":  map[string]any{"placeId": request.DestinationPlaceID},
			"travelMode":   request.Mode,
			"languageCode": request.Language,
		},
	}, &response)
	if err != nil {
		return Route{}, err
	}
	if len(response.Routes) == 0 {
		return Route{}, ErrNoRoute
	}

	body := response.Routes[0]
	duration, err := time.ParseDuration(cmp.Or(body.Duration, "0s"))
	if err != nil {
		return Route{}, newUnavailableError(operation, errMalformedResponse)
	}
	return Route{
		Duration:  duration,
		DistanceM: body.DistanceMeters,
		Polyline:  body.Polyline.EncodedPolyline,
		Steps:     body.flattenSteps(),
		Warnings:  body.Warnings,
	}, nil
}

func (r routeBody) flattenSteps() []RouteStep {
	var steps []RouteStep
	for _, leg := range r.Legs {
		for _, step := range leg.Steps {
			steps = append(steps, RouteStep{
				Instruction: step.Navigation.Instructions,
				Maneuver:    step.Navigation.Maneuver,
				DistanceM:   step.DistanceMeters,
			})
		}
	}
	return steps
}
