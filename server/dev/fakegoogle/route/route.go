// Package route invents street-like routes between two points.
package route

import (
	"fmt"
	"math"

	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/seeded"
	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

// The travel modes.
const (
	Walk  = "WALK"
	Drive = "DRIVE"
)

const maxRouteDistanceM = 300_000

// BuildRoutes returns one route, or none over 300 km or in South Korea, where Google has none.
func BuildRoutes(origin, destination geo.Point, travelMode, languageTag string) []wire.Route {
	site := gazetteer.DescribeSite(destination)
	if site.City.CountryCode == "KR" || origin.DistanceTo(destination) > maxRouteDistanceM {
		return nil
	}
	random := seeded.NewRandom(destination, travelMode)
	path := buildPath(random, origin, destination)
	streets := seeded.ShuffleItems(random, site.Locale.Streets)
	messages := messagesByLanguage[gazetteer.SelectLanguage(languageTag)]

	steps := make([]wire.Step, len(path)-1)
	totalDistanceM, totalSeconds := 0, 0
	for index := range steps {
		distanceM := math.Round(path[index].DistanceTo(path[index+1]))
		seconds := estimateSeconds(distanceM, travelMode)
		maneuver := classifyManeuver(path, index)
		steps[index] = wire.Step{
			DistanceMeters: int(distanceM),
			StaticDuration: fmt.Sprintf("%ds", seconds),
			NavigationInstruction: wire.NavigationInstruction{
				Maneuver:     maneuver,
				Instructions: fmt.Sprintf(messages[maneuver], streets[index%len(streets)]),
			},
		}
		totalDistanceM += int(distanceM)
		totalSeconds += seconds
	}
	// Like Google, append the arrival to the last step as a second line.
	steps[len(steps)-1].NavigationInstruction.Instructions += "\n" + messages[arrivalMessage]

	route := wire.Route{
		Duration:       fmt.Sprintf("%ds", totalSeconds),
		DistanceMeters: totalDistanceM,
		Polyline:       wire.Polyline{EncodedPolyline: encodePolyline(path)},
		Legs:           []wire.Leg{{Steps: steps}},
	}
	if travelMode == Walk {
		route.Warnings = []string{messages[walkWarningMessage]}
	}
	return []wire.Route{route}
}

func estimateSeconds(distanceM float64, travelMode string) int {
	metresPerSecond := 1.3
	if travelMode == Drive {
		// A longer step is on a faster road: 14 km/h in a side street, up to 90 km/h.
		metresPerSecond = min(4+distanceM/300, 25)
	}
	return int(math.Ceil(distanceM / metresPerSecond))
}
