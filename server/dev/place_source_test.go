package main

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStandInListensOnLoopbackWithoutAKey(t *testing.T) {
	environment := map[string]string{}

	source, err := startPlaceSource(environment, "")

	require.NoError(t, err)
	defer source.stop()
	assert.Contains(t, environment["GOOGLE_MAPS_BASE_URL"], "http://127.0.0.1:")
}

func TestKeyDisablesTheStandIn(t *testing.T) {
	environment := map[string]string{"GOOGLE_MAPS_API_KEY": "key"}

	_, err := startPlaceSource(environment, "")

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"GOOGLE_MAPS_API_KEY": "key"}, environment)
}

func TestPlacesFileIsRefusedTogetherWithAKey(t *testing.T) {
	_, err := startPlaceSource(map[string]string{"GOOGLE_MAPS_API_KEY": "key"}, "places.jsonl")

	assert.ErrorContains(t, err, "unset GOOGLE_MAPS_API_KEY")
}

func TestEditedPlacesFileIsAnotherSource(t *testing.T) {
	path := filepath.Join(t.TempDir(), "places.jsonl")
	loadSourceID := func(placeName string) string {
		require.NoError(t, os.WriteFile(path, fmt.Appendf(nil, `{"id": "node/1", "name": %q, "lat": 1, "lng": 2}`, placeName), 0o600))
		_, sourceID, err := loadCatalog(path)
		require.NoError(t, err)
		return sourceID
	}

	assert.NotEqual(t, loadSourceID("Before"), loadSourceID("After"))
}
