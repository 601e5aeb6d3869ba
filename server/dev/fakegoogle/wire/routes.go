package wire

// RouteRequest is the body of computeRoutes.
type RouteRequest struct {
	Origin            Waypoint `json:"origin"`
	Destination       Waypoint `json:"destination"`
	TravelMode        string   `json:"travelMode"`
	RoutingPreference string   `json:"routingPreference"`
	LanguageCode      string   `json:"languageCode"`
	Units             string   `json:"units"`
}

// Waypoint holds exactly one of a location and a place id.
type Waypoint struct {
	Location *struct {
		LatLng LatLng `json:"latLng"`
	} `json:"location"`
	PlaceID string `json:"placeId"`
}

// RouteResponse has no routes when none exists.
type RouteResponse struct {
	Routes []Route `json:"routes,omitempty"`
}

// Route has a Duration in seconds, such as "754s".
type Route struct {
	Duration       string   `json:"duration,omitempty"`
	DistanceMeters int      `json:"distanceMeters,omitempty"`
	Polyline       Polyline `json:"polyline,omitzero"`
	Warnings       []string `json:"warnings,omitempty"`
	Legs           []Leg    `json:"legs,omitempty"`
}

// Polyline is a path in Google's encoded polyline format.
type Polyline struct {
	EncodedPolyline string `json:"encodedPolyline,omitempty"`
}

// Leg is the part of a route between two waypoints.
type Leg struct {
	Steps []Step `json:"steps,omitempty"`
}

// Step is one instruction and the distance that follows it.
type Step struct {
	DistanceMeters        int                   `json:"distanceMeters,omitempty"`
	StaticDuration        string                `json:"staticDuration,omitempty"`
	NavigationInstruction NavigationInstruction `json:"navigationInstruction,omitzero"`
}

// NavigationInstruction is a manoeuvre and its localized text.
type NavigationInstruction struct {
	Maneuver     string `json:"maneuver,omitempty"`
	Instructions string `json:"instructions,omitempty"`
}
