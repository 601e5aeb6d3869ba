package route

import (
	"math"
	"math/cmplx"
	"math/rand/v2"

	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/geo"
)

const (
	minSegmentCount  = 3
	maxSegmentCount  = 10
	radiansPerDegree = math.Pi / 180
)

// buildPath walks at random on a street grid in the complex plane, then rotates and scales the walk
// so that it runs from origin to destination.
func buildPath(random *rand.Rand, origin, destination geo.Point) []geo.Point {
	distanceM, bearing := origin.DistanceTo(destination), computeBearing(origin, destination)
	corners := make([]complex128, min(minSegmentCount+int(distanceM/200), maxSegmentCount))
	var end complex128
	firstAxis := random.IntN(2)
	for index := range corners {
		// Most segments alternate between the grid's axes; the others take a diagonal avenue.
		axisDegrees := float64((firstAxis+index)%2) * 90
		degrees := seeded.PickItem(random, []float64{axisDegrees, axisDegrees, axisDegrees, 45})
		end += cmplx.Rect(0.4+random.Float64(), (degrees+8*random.Float64())*radiansPerDegree)
		corners[index] = end
	}

	path := []geo.Point{origin}
	for _, corner := range corners[:len(corners)-1] {
		fraction, angle := cmplx.Polar(corner / end)
		path = append(path, origin.Translate(bearing+angle/radiansPerDegree, fraction*distanceM))
	}
	return append(path, destination)
}

// classifyManeuver names the change of direction at path[index].
func classifyManeuver(path []geo.Point, index int) string {
	if index == 0 {
		return depart
	}
	before, after := computeBearing(path[index-1], path[index]), computeBearing(path[index], path[index+1])
	switch degrees := math.Remainder(after-before, 360); {
	case degrees < -65:
		return turnLeft
	case degrees < -20:
		return turnSlightLeft
	case degrees <= 20:
		return straight
	case degrees <= 65:
		return turnSlightRight
	default:
		return turnRight
	}
}

// computeBearing returns the initial great-circle bearing, in degrees clockwise from north.
func computeBearing(from, to geo.Point) float64 {
	sinFrom, cosFrom := math.Sincos(from.Lat * radiansPerDegree)
	sinTo, cosTo := math.Sincos(to.Lat * radiansPerDegree)
	sinLng, cosLng := math.Sincos((to.Lng - from.Lng) * radiansPerDegree)
	return math.Atan2(sinLng*cosTo, cosFrom*sinTo-sinFrom*cosTo*cosLng) / radiansPerDegree
}

// encodePolyline implements Google's encoded polyline algorithm, with a precision of 1e-5 degrees.
func encodePolyline(path []geo.Point) string {
	var encoded []byte
	var previous [2]int
	for _, point := range path {
		for axis, degrees := range [2]float64{point.Lat, point.Lng} {
			value := int(math.Round(degrees * 1e5))
			bits := (value - previous[axis]) << 1
			if bits < 0 {
				bits = ^bits
			}
			for ; bits >= 0x20; bits >>= 5 {
				encoded = append(encoded, byte(0x20|bits&0x1f)+63)
			}
			encoded = append(encoded, byte(bits)+63)
			previous[axis] = value
		}
	}
	return string(encoded)
}
