package main

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http/httptest"
	"os"

	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/invented"
	"sumac/dev/fakegoogle/placesfile"
)

const (
	googleSourceID   = "google"
	inventedSourceID = "invented"
)

// placeSource is where the server gets its places. Sources with one id serve the same places.
type placeSource struct {
	id   string
	stop func()
}

// startPlaceSource starts the Google stand-in and points environment at it, unless environment
// already has a key.
func startPlaceSource(environment map[string]string, placesFile string) (placeSource, error) {
	if environment["GOOGLE_MAPS_API_KEY"] != "" {
		if placesFile != "" {
			return placeSource{}, errors.New("-places-file needs the stand-in: unset GOOGLE_MAPS_API_KEY")
		}
		return placeSource{id: googleSourceID, stop: func() {}}, nil
	}

	catalog, sourceID, err := loadCatalog(placesFile)
	if err != nil {
		return placeSource{}, fmt.Errorf("load -places-file: %w", err)
	}
	standIn := httptest.NewServer(fakegoogle.New(catalog))
	environment["GOOGLE_MAPS_API_KEY"] = fakegoogle.APIKey
	environment["GOOGLE_MAPS_BASE_URL"] = standIn.URL
	return placeSource{id: sourceID, stop: standIn.Close}, nil
}

func loadCatalog(placesFile string) (catalog fakegoogle.Catalog, sourceID string, err error) {
	if placesFile == "" {
		return invented.NewCatalog(), inventedSourceID, nil
	}
	content, err := os.ReadFile(placesFile)
	if err != nil {
		return nil, "", err
	}
	catalog, err = placesfile.Load(placesFile)
	return catalog, fmt.Sprintf("file:%.8x", sha256.Sum256(content)), err
}
