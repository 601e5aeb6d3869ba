// Package placesfile loads real restaurants from a JSON Lines file, for the stand-in to serve.
// They are real businesses, so they get no invented ratings, reviews, photos or hours.
package placesfile

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"os"
	"strings"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/wire"
	"sumac/internal/geo"
)

var attributions = []wire.Attribution{
	{Provider: "© OpenStreetMap contributors", ProviderURI: "https://www.openstreetmap.org/copyright"},
}

// record is one line of the file.
type record struct {
	ID      string   `json:"id"`
	Name    string   `json:"name"`
	Lat     *float64 `json:"lat"`
	Lng     *float64 `json:"lng"`
	Cuisine []string `json:"cuisine"`
	// Diets maps a diet to "only", "yes" or "no".
	Diets   map[string]string `json:"diets"`
	Address string            `json:"address"`
}

// Load returns a catalog of the places in the file at path.
func Load(path string) (*fakegoogle.FixedCatalog, error) {
	places, err := ReadPlaces(path)
	if err != nil {
		return nil, err
	}
	return fakegoogle.NewFixedCatalog(places...), nil
}

// ReadPlaces returns the places in the file at path, in order. An error names the invalid line.
func ReadPlaces(path string) ([]fakegoogle.Place, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read places file: %w", err)
	}
	var places []fakegoogle.Place
	lineNumberByID := map[string]int{}
	for index, line := range bytes.Split(content, []byte("\n")) {
		lineNumber := index + 1
		if len(bytes.TrimSpace(line)) == 0 {
			continue
		}
		place, err := parseLine(line, lineNumber)
		if err != nil {
			return nil, fmt.Errorf("%s, line %d: %w", path, lineNumber, err)
		}
		if earlier, isDuplicate := lineNumberByID[place.ID]; isDuplicate {
			return nil, fmt.Errorf("%s, line %d: id %q is also on line %d", path, lineNumber, place.ID, earlier)
		}
		lineNumberByID[place.ID] = lineNumber
		places = append(places, place)
	}
	if len(places) == 0 {
		return nil, fmt.Errorf("%s has no places", path)
	}
	return places, nil
}

func parseLine(line []byte, lineNumber int) (fakegoogle.Place, error) {
	var row record
	if err := json.Unmarshal(line, &row); err != nil {
		return fakegoogle.Place{}, err
	}
	if err := validateRecord(row); err != nil {
		return fakegoogle.Place{}, err
	}
	location := geo.Point{Lat: *row.Lat, Lng: *row.Lng}
	site := gazetteer.DescribeSite(location)
	place := fakegoogle.Place{
		ID:           strings.ReplaceAll(row.ID, "/", "_"),
		Name:         row.Name,
		Location:     location,
		Types:        mapCuisines(row.Cuisine),
		Address:      row.Address,
		CountryCode:  site.City.CountryCode,
		TimeZone:     site.TimeZone,
		Attributions: attributions,
	}
	applyDiets(&place, row.Diets, lineNumber)
	return place, nil
}

func validateRecord(row record) error {
	switch {
	case row.ID == "" || row.Name == "":
		return errors.New("id and name are required")
	case row.Lat == nil || row.Lng == nil:
		return errors.New("lat and lng are required")
	case math.Abs(*row.Lat) > 90 || math.Abs(*row.Lng) > 180:
		return fmt.Errorf("lat %v or lng %v is out of range", *row.Lat, *row.Lng)
	}
	for name, level := range row.Diets {
		if level != levelOnly && level != levelYes && level != levelNo {
			return fmt.Errorf("diets.%s is %q; expected only, yes or no", name, level)
		}
	}
	return nil
}
