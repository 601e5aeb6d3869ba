// Package geo provides great-circle geometry on a spherical Earth.
package geo

import "math"

// EarthRadiusM is the mean Earth radius. The SQL function to_position uses the same value.
const EarthRadiusM = 6371008.8

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// Circle is the set of points at most RadiusM metres from Center.
type Circle struct {
	Center  Point
	RadiusM float64
}

// DistanceTo returns the great-circle distance from p to other, in metres.
func (p Point) DistanceTo(other Point) float64 {
	sinHalfLat := math.Sin(toRadians(other.Lat-p.Lat) / 2)
	sinHalfLng := math.Sin(toRadians(other.Lng-p.Lng) / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(toRadians(p.Lat))*math.Cos(toRadians(other.Lat))*sinHalfLng*sinHalfLng
	return 2 * EarthRadiusM * math.Asin(math.Sqrt(min(1, haversine)))
}

// Translate returns the point distanceM metres from p along bearingDegrees, measured clockwise
// from north. It is defined at the poles and wraps across the antimeridian.
func (p Point) Translate(bearingDegrees, distanceM float64) Point {
	sinLat, cosLat := math.Sincos(toRadians(p.Lat))
	sinBearing, cosBearing := math.Sincos(toRadians(bearingDegrees))
	sinAngle, cosAngle := math.Sincos(distanceM / EarthRadiusM)

	// The result as a unit vector, in a frame where p has longitude 0.
	x := cosLat*cosAngle - sinLat*sinAngle*cosBearing
	y := sinAngle * sinBearing
	z := sinLat*cosAngle + cosLat*sinAngle*cosBearing

	return Point{
		Lat: toDegrees(math.Atan2(z, math.Hypot(x, y))),
		Lng: math.Remainder(p.Lng+toDegrees(math.Atan2(y, x)), 360),
	}
}

// Contains reports whether point lies inside c or on its boundary.
func (c Circle) Contains(point Point) bool {
	return c.Center.DistanceTo(point) <= c.RadiusM
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

func toDegrees(radians float64) float64 { return radians * 180 / math.Pi }
