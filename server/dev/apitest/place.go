package apitest

import (
	"testing"

	"sumac/dev/fakegoogle"
	"sumac/internal/geo"
)

// PlaceID is the id of the place that StartServerWithPlace serves.
const PlaceID = "maison-zaatar"

// StartServerWithPlace starts a server whose provider has one place, in Paris, with id PlaceID.
// customize sets the fields that the test depends on.
func StartServerWithPlace(tb testing.TB, customize ...func(*fakegoogle.Place)) *Server {
	tb.Helper()
	return StartServer(tb, Options{Places: []fakegoogle.Place{BuildPlace(customize...)}})
}

// BuildPlace returns the place of StartServerWithPlace.
func BuildPlace(customize ...func(*fakegoogle.Place)) fakegoogle.Place {
	place := fakegoogle.Place{
		ID:       PlaceID,
		Name:     "Maison Zaatar",
		Location: geo.Point{Lat: 48.8566, Lng: 2.3522},
		TimeZone: "Europe/Paris",
	}
	for _, apply := range customize {
		apply(&place)
	}
	return place
}
