package fakegoogle

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"sumac/dev/fakegoogle/gazetteer"
	"sumac/dev/fakegoogle/wire"
)

const (
	maxSuggestionCount       = 5
	maxAutocompleteTypeCount = 5
)

// suggestPlaces predicts cities only.
func suggestPlaces(request *http.Request) (any, error) {
	body, err := decodeBody(request, validateAutocomplete)
	if err != nil {
		return nil, err
	}
	cities := slices.DeleteFunc(gazetteer.SuggestCities(body.Input), func(city gazetteer.City) bool {
		return !isInside(body.LocationRestriction, city.Location)
	})
	languageCode := gazetteer.SelectLanguage(body.LanguageCode)

	var response wire.AutocompleteResponse
	for _, city := range takeFirst(cities, maxSuggestionCount) {
		response.Suggestions = append(response.Suggestions, wire.Suggestion{PlacePrediction: wire.PlacePrediction{
			PlaceID: city.ID,
			Text:    wire.Text{Text: city.FormatAddress(languageCode)},
			StructuredFormat: wire.StructuredFormat{
				MainText:      wire.Text{Text: city.FormatName(languageCode)},
				SecondaryText: wire.Text{Text: city.FormatRegion(languageCode)},
			},
		}})
	}
	return response, nil
}

func validateAutocomplete(body wire.AutocompleteRequest) error {
	switch types := body.IncludedPrimaryTypes; {
	case strings.TrimSpace(body.Input) == "":
		return newInvalidArgument("input must not be empty.")
	case len(types) > maxAutocompleteTypeCount, len(types) > 1 && slices.Contains(types, "(cities)"):
		return newInvalidArgument("includedPrimaryTypes takes up to 5 types, or (cities) alone: %v.", types)
	}
	return errors.Join(
		validateSessionToken(body.SessionToken),
		validateBiasAndRestriction(body.LocationBias, body.LocationRestriction),
	)
}

func geocodeAddress(request *http.Request) (any, error) {
	var response wire.GeocodeResponse
	for _, city := range gazetteer.FindCities(request.PathValue("address")) {
		place := encodeCity(city, request.URL.Query().Get("languageCode"))
		response.Results = append(response.Results, wire.GeocodeResult{
			PlaceID:           place.ID,
			FormattedAddress:  place.FormattedAddress,
			AddressComponents: place.AddressComponents,
			Types:             place.Types,
			Location:          place.Location,
		})
	}
	return response, nil
}

func encodeCity(city gazetteer.City, languageTag string) wire.Place {
	languageCode := gazetteer.SelectLanguage(languageTag)
	name := city.FormatName(languageCode)
	return wire.Place{
		Name:              "places/" + city.ID,
		ID:                city.ID,
		DisplayName:       wire.Text{Text: name, LanguageCode: languageCode},
		FormattedAddress:  city.FormatAddress(languageCode),
		AddressComponents: encodeAddressComponents(&Place{Locality: name, CountryCode: city.CountryCode}, languageCode),
		Location:          toLatLng(city.Location),
		Types:             []string{"locality", "political"},
		TimeZone:          wire.TimeZone{ID: city.TimeZone},
	}
}
