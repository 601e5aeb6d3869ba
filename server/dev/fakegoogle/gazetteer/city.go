// Package gazetteer holds the stand-in's cities, with their time zones and address conventions.
package gazetteer

import (
	"cmp"
	_ "embed"
	"encoding/csv"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"sumac/internal/geo"
)

//go:embed cities.csv
var citiesCSV string

// cities is in order of prominence, which ranks those of the same name.
var cities = parseCities()

// City is one row of the geocode table.
type City struct {
	ID          string
	Name        string
	State       string
	CountryCode string
	Location    geo.Point
	TimeZone    string

	nameByLanguage map[string]string
	// nameKeys holds every name of the city, as returned by buildKey.
	nameKeys []string
}

// GetCity returns the city with cityID.
func GetCity(cityID string) (City, bool) {
	index := slices.IndexFunc(cities, func(city City) bool { return city.ID == cityID })
	if index < 0 {
		return City{}, false
	}
	return cities[index], true
}

// FormatName returns the city's name in languageCode, or else in English.
func (c City) FormatName(languageCode string) string {
	return cmp.Or(c.nameByLanguage[languageCode], c.Name)
}

// FormatRegion returns the state, if any, and the country in languageCode.
func (c City) FormatRegion(languageCode string) string {
	return strings.TrimPrefix(c.State+", "+FormatCountry(c.CountryCode, languageCode), ", ")
}

// FormatAddress returns the name and the region in languageCode.
func (c City) FormatAddress(languageCode string) string {
	return c.FormatName(languageCode) + ", " + c.FormatRegion(languageCode)
}

// FormatCountry returns the name of countryCode in languageCode, or "" for an invalid countryCode.
func FormatCountry(countryCode, languageCode string) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return ""
	}
	return display.Regions(language.Make(languageCode)).Name(region)
}

func parseCities() []City {
	var parsed []City
	for _, row := range mustParseCSV(citiesCSV) {
		city := City{
			Name:           row[0],
			State:          row[1],
			CountryCode:    row[2],
			Location:       geo.Point{Lat: mustParseFloat(row[3]), Lng: mustParseFloat(row[4])},
			TimeZone:       row[5],
			nameByLanguage: map[string]string{},
			nameKeys:       []string{buildKey(row[0])},
		}
		city.ID = "city_" + buildKey(city.Name) + "_" + buildKey(city.State+city.CountryCode)
		for otherName := range strings.FieldsFuncSeq(row[6], func(char rune) bool { return char == '|' }) {
			if languageCode, translation, isTranslation := strings.Cut(otherName, "="); isTranslation {
				city.nameByLanguage[languageCode] = translation
				otherName = translation
			}
			city.nameKeys = append(city.nameKeys, buildKey(otherName))
		}
		parsed = append(parsed, city)
	}
	return parsed
}

// mustParseCSV returns the rows after the header.
func mustParseCSV(text string) [][]string {
	rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	if err != nil {
		panic(err)
	}
	return rows[1:]
}

func mustParseFloat(text string) float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return value
}
