// Package placetest builds stand-in places, and serves them to the real Google client for tests
// that run below the router.
package placetest

import (
	"fmt"
	"math"
	"math/rand/v2"
	"net/http/httptest"
	"testing"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

// Center is the point around which BuildPlace positions places.
var Center = geo.Point{Lat: 51.5, Lng: -0.12}

// Provider is a running stand-in and a client for it.
type Provider struct {
	Catalog *fakegoogle.FixedCatalog
	Google  *fakegoogle.Server
	Clock   *apitest.Clock
	BaseURL string
	Client  *googlemaps.Client
}

// StartProvider serves places until the test ends.
func StartProvider(tb testing.TB, places ...fakegoogle.Place) Provider {
	tb.Helper()
	provider := Provider{Catalog: fakegoogle.NewFixedCatalog(places...), Clock: &apitest.Clock{}}
	provider.Clock.Set(apitest.StartTime)
	provider.Google = fakegoogle.New(provider.Catalog)
	provider.Google.Now = provider.Clock.Now

	server := httptest.NewServer(provider.Google)
	tb.Cleanup(func() {
		// Close would wait for a request that FaultHang holds.
		server.CloseClientConnections()
		server.Close()
	})
	provider.BaseURL = server.URL
	provider.Client = googlemaps.NewClient(googlemaps.Config{APIKey: fakegoogle.APIKey, BaseURL: server.URL})
	return provider
}

// BuildPlace returns a place distanceM north of Center, whose id and name are both placeID.
func BuildPlace(placeID string, distanceM float64, types ...string) fakegoogle.Place {
	return fakegoogle.Place{ID: placeID, Name: placeID, Location: Center.Translate(0, distanceM), Types: types}
}

// ScatterPlaces returns placeCount places of placeType, at repeatable random positions inside area.
func ScatterPlaces(area geo.Circle, placeCount int, placeType string) []fakegoogle.Place {
	random := rand.New(rand.NewPCG(1, uint64(placeCount)))
	places := make([]fakegoogle.Place, placeCount)
	for index := range places {
		places[index] = BuildPlace(fmt.Sprintf("%s-%d", placeType, index), 0, placeType)
		places[index].Location = area.Center.Translate(360*random.Float64(), area.RadiusM*math.Sqrt(random.Float64()))
	}
	return places
}

// ListMatchIDs returns the place id of each match.
func ListMatchIDs(matches []place.Match) []string {
	placeIDs := make([]string, len(matches))
	for index, match := range matches {
		placeIDs[index] = match.ID
	}
	return placeIDs
}
