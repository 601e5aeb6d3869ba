package googlemaps

import (
	"cmp"
	"context"
	"slices"
)

// globalArea is sent as the location bias, because without one Google biases by the server's IP.
var globalArea = area{Rectangle: rectangle{Low: LatLng{Lat: -90, Lng: -180}, High: LatLng{Lat: 90, Lng: 180}}}

// AutocompleteRequest asks for the cities whose name starts like Input.
type AutocompleteRequest struct {
	Input        string `json:"input"`
	Language     string `json:"languageCode,omitempty"`
	SessionToken string `json:"sessionToken,omitempty"`
}

// CitySuggestion is one autocomplete prediction. GetLocation resolves its PlaceID.
type CitySuggestion struct {
	PlaceID string
	Name    string
	// Region is the state and country, or empty.
	Region string
}

type autocompleteBody struct {
	AutocompleteRequest
	IncludedPrimaryTypes []string `json:"includedPrimaryTypes"`
	LocationBias         area     `json:"locationBias"`
}

type placePrediction struct {
	PlaceID          string        `json:"placeId"`
	Text             LocalizedText `json:"text"`
	StructuredFormat struct {
		MainText      LocalizedText `json:"mainText"`
		SecondaryText LocalizedText `json:"secondaryText"`
	} `json:"structuredFormat"`
}

// SuggestCities returns up to five cities, best first.
func (c *Client) SuggestCities(ctx context.Context, request AutocompleteRequest) ([]CitySuggestion, error) {
	var response struct {
		Suggestions []struct {
			Prediction placePrediction `json:"placePrediction"`
		} `json:"suggestions"`
	}
	err := c.callAPI(ctx, apiRequest{
		operation: "autocomplete",
		origin:    placesOrigin,
		path:      "/v1/places:autocomplete",
		body:      autocompleteBody{request, []string{"(cities)"}, globalArea},
	}, &response)
	if err != nil {
		return nil, err
	}

	cities := make([]CitySuggestion, len(response.Suggestions))
	for index, suggestion := range response.Suggestions {
		prediction := suggestion.Prediction
		cities[index] = CitySuggestion{
			PlaceID: prediction.PlaceID,
			Name:    cmp.Or(prediction.StructuredFormat.MainText.Text, prediction.Text.Text),
			Region:  prediction.StructuredFormat.SecondaryText.Text,
		}
	}
	return slices.DeleteFunc(cities, func(city CitySuggestion) bool { return city.PlaceID == "" || city.Name == "" }), nil
}
