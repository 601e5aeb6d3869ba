package fakegoogle

import (
	"errors"
	"math"

	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

const (
	maxCircleRadiusM = 50_000
	globeRadiusM     = math.Pi * geo.EarthRadiusM
)

func toPoint(position wire.LatLng) geo.Point {
	return geo.Point{Lat: position.Latitude, Lng: position.Longitude}
}

func toLatLng(point geo.Point) *wire.LatLng {
	return &wire.LatLng{Latitude: point.Lat, Longitude: point.Lng}
}

func validateLatLng(field string, position wire.LatLng) error {
	if math.Abs(position.Latitude) > 90 || math.Abs(position.Longitude) > 180 {
		return newInvalidArgument("%s must have a latitude in [-90, 90] and a longitude in [-180, 180].", field)
	}
	return nil
}

// validateArea also accepts a nil area.
func validateArea(field string, area *wire.Area) error {
	switch {
	case area == nil:
		return nil
	case (area.Circle == nil) == (area.Rectangle == nil):
		return newInvalidArgument("%s must have exactly one of circle and rectangle.", field)
	case area.Circle != nil:
		if radius := area.Circle.Radius; radius < 0 || radius > maxCircleRadiusM {
			return newInvalidArgument("%s.circle.radius must be in [0, %d]: %v.", field, maxCircleRadiusM, radius)
		}
		return validateLatLng(field, area.Circle.Center)
	case area.Rectangle.Low.Latitude > area.Rectangle.High.Latitude:
		return newInvalidArgument("%s.rectangle has low.latitude above high.latitude.", field)
	default:
		return errors.Join(validateLatLng(field, area.Rectangle.Low), validateLatLng(field, area.Rectangle.High))
	}
}

func validateBiasAndRestriction(bias, restriction *wire.Area) error {
	if bias != nil && restriction != nil {
		return newInvalidArgument("locationBias and locationRestriction cannot both be set.")
	}
	return errors.Join(validateArea("locationBias", bias), validateArea("locationRestriction", restriction))
}

// computeBoundingCircle returns a circle around the centre of area that contains it.
func computeBoundingCircle(area *wire.Area) geo.Circle {
	if area.Circle != nil {
		return geo.Circle{Center: toPoint(area.Circle.Center), RadiusM: area.Circle.Radius}
	}
	low, high := toPoint(area.Rectangle.Low), toPoint(area.Rectangle.High)
	center := geo.Point{
		Lat: (low.Lat + high.Lat) / 2,
		Lng: math.Remainder(low.Lng+measureEastward(low.Lng, high.Lng)/2, 360),
	}
	return geo.Circle{Center: center, RadiusM: max(center.DistanceTo(low), center.DistanceTo(high))}
}

// isInside treats a nil area as the whole globe.
func isInside(area *wire.Area, point geo.Point) bool {
	if area == nil {
		return true
	}
	if area.Circle != nil {
		return computeBoundingCircle(area).Contains(point)
	}
	low, high := toPoint(area.Rectangle.Low), toPoint(area.Rectangle.High)
	return point.Lat >= low.Lat && point.Lat <= high.Lat &&
		measureEastward(low.Lng, point.Lng) <= measureEastward(low.Lng, high.Lng)
}

// measureEastward returns the degrees from fromLng east to toLng, across the antimeridian if needed.
func measureEastward(fromLng, toLng float64) float64 {
	if toLng < fromLng {
		return toLng - fromLng + 360
	}
	return toLng - fromLng
}
