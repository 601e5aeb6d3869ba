package googlemaps_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/googlemaps"
)

func connectToFixedBody(t *testing.T, body string) *googlemaps.Client {
	t.Helper()
	return connectToHandler(t, func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, body) })
}

func TestGeocodeResultWithoutALocationIsDropped(t *testing.T) {
	client := connectToFixedBody(t, `{"results": [{"formattedAddress": "Paris"}]}`)

	results, err := client.GeocodeAddress(t.Context(), "Paris", "en")

	require.NoError(t, err)
	assert.Empty(t, results)
}

func TestSuggestionWithoutAnIDOrANameIsDropped(t *testing.T) {
	client := connectToFixedBody(t, `{"suggestions": [
		{"placePrediction": {"text": {"text": "Paris"}}}, {"placePrediction": {"placeId": "paris"}}
	]}`)

	cities, err := client.SuggestCities(t.Context(), googlemaps.AutocompleteRequest{Input: "Pari"})

	require.NoError(t, err)
	assert.Empty(t, cities)
}
