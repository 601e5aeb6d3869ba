package gazetteer

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"slices"

	"sumac/internal/geo"
)

const (
	// A point takes the zone and country of the nearest city up to maxCityDistanceM.
	maxCityDistanceM     = 1_500_000
	maxDistrictDistanceM = 25_000
	// districtWidthM is the width of the rings around a city that share a generic district name.
	districtWidthM = 1200
)

var (
	//go:embed districts.csv
	districtsCSV string
	//go:embed locales.json
	localesJSON []byte

	districts = parseDistricts()
	// locales starts with the default one.
	locales = parseLocales()
)

// Locale holds the naming conventions of a group of countries.
type Locale struct {
	Countries []string
	// NamePatterns are formats that make a restaurant's name from one word.
	NamePatterns []string
	// StreetAddress and CityAddress are templates of the two halves of an address.
	StreetAddress string
	CityAddress   string
	Streets       []string
	// Districts are generic names, for cities that have no rows in districts.csv.
	Districts []string
}

// District is a neighbourhood.
type District struct {
	Name     string
	Postcode string
	location geo.Point
}

// Site describes the surroundings of a point.
type Site struct {
	// City is the nearest city, however far.
	City     City
	District District
	TimeZone string
	Locale   Locale
}

// DescribeSite returns the Site of any point on the globe.
func DescribeSite(point geo.Point) Site {
	city, cityDistanceM := findNearest(cities, point, func(city City) geo.Point { return city.Location })
	localeIndex := slices.IndexFunc(locales, func(locale Locale) bool {
		return slices.Contains(locale.Countries, city.CountryCode)
	})
	site := Site{City: city, TimeZone: city.TimeZone, Locale: locales[max(localeIndex, 0)]}
	if cityDistanceM > maxCityDistanceM {
		// The sign in an Etc zone's name is the opposite of its offset.
		site.TimeZone = fmt.Sprintf("Etc/GMT%+d", -int(math.Round(point.Lng/15)))
	}

	district, distanceM := findNearest(districts, point, func(district District) geo.Point { return district.location })
	if distanceM > maxDistrictDistanceM {
		names := site.Locale.Districts
		district = District{Name: names[int(cityDistanceM/districtWidthM)%len(names)]}
	}
	site.District = district
	return site
}

func findNearest[Item any](items []Item, point geo.Point, getLocation func(Item) geo.Point) (Item, float64) {
	const metresPerDegree = geo.EarthRadiusM * math.Pi / 180
	var nearest Item
	minDistanceM := math.Inf(1)
	for _, item := range items {
		location := getLocation(item)
		// The difference in latitude is a lower bound that costs no trigonometry.
		if math.Abs(location.Lat-point.Lat)*metresPerDegree > minDistanceM {
			continue
		}
		if distanceM := point.DistanceTo(location); distanceM < minDistanceM {
			nearest, minDistanceM = item, distanceM
		}
	}
	return nearest, minDistanceM
}

func parseDistricts() []District {
	var parsed []District
	for _, row := range mustParseCSV(districtsCSV) {
		location := geo.Point{Lat: mustParseFloat(row[2]), Lng: mustParseFloat(row[3])}
		parsed = append(parsed, District{Name: row[0], Postcode: row[1], location: location})
	}
	return parsed
}

func parseLocales() []Locale {
	var parsed []Locale
	if err := json.Unmarshal(localesJSON, &parsed); err != nil {
		panic(err)
	}
	return parsed
}
