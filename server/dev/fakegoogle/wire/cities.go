package wire

// AutocompleteRequest is the body of places:autocomplete.
type AutocompleteRequest struct {
	Input                string   `json:"input"`
	IncludedPrimaryTypes []string `json:"includedPrimaryTypes"`
	SessionToken         string   `json:"sessionToken"`
	LocationBias         *Area    `json:"locationBias"`
	LocationRestriction  *Area    `json:"locationRestriction"`
	LanguageCode         string   `json:"languageCode"`
	RegionCode           string   `json:"regionCode"`
}

// AutocompleteResponse holds at most five suggestions.
type AutocompleteResponse struct {
	Suggestions []Suggestion `json:"suggestions,omitempty"`
}

// Suggestion wraps one prediction.
type Suggestion struct {
	PlacePrediction PlacePrediction `json:"placePrediction"`
}

// PlacePrediction has no coordinates; Details resolves its PlaceID.
type PlacePrediction struct {
	PlaceID          string           `json:"placeId"`
	Text             Text             `json:"text"`
	StructuredFormat StructuredFormat `json:"structuredFormat"`
}

// StructuredFormat splits a prediction into a name and its region.
type StructuredFormat struct {
	MainText      Text `json:"mainText"`
	SecondaryText Text `json:"secondaryText"`
}

// GeocodeResponse is the response of Geocoding v4.
type GeocodeResponse struct {
	Results []GeocodeResult `json:"results,omitempty"`
}

// GeocodeResult is one match for an address.
type GeocodeResult struct {
	PlaceID           string             `json:"placeId"`
	FormattedAddress  string             `json:"formattedAddress"`
	AddressComponents []AddressComponent `json:"addressComponents"`
	Types             []string           `json:"types"`
	Location          *LatLng            `json:"location"`
}
