package httpapi

import (
	"context"
	"errors"

	"sumac/internal/apigen"
	"sumac/internal/city"
	"sumac/internal/googlemaps"
	"sumac/internal/sliceutil"
)

// SuggestCities handles GET /cities/suggestions.
func (h *handler) SuggestCities(
	ctx context.Context, request apigen.SuggestCitiesRequestObject,
) (apigen.SuggestCitiesResponseObject, error) {
	query, err := parseTextQuery(request.Params.Query)
	if err != nil {
		return nil, err
	}
	suggestions, err := h.Cities.ListSuggestions(ctx, query,
		resolveLanguage(request.Params.Language), formatSessionToken(request.Params.AutocompleteSession))
	if err != nil {
		return nil, err
	}
	return apigen.SuggestCities200JSONResponse{Suggestions: sliceutil.Map(suggestions, buildCitySuggestion)}, nil
}

// GetCityCenter handles GET /cities/{cityId}.
func (h *handler) GetCityCenter(
	ctx context.Context, request apigen.GetCityCenterRequestObject,
) (apigen.GetCityCenterResponseObject, error) {
	center, err := h.Cities.GetCenter(ctx, request.CityID, formatSessionToken(request.Params.AutocompleteSession))
	if err != nil {
		return nil, err
	}
	return apigen.GetCityCenter200JSONResponse{Lat: center.Lat, Lng: center.Lng}, nil
}

// GeocodeCity handles GET /geocode.
func (h *handler) GeocodeCity(
	ctx context.Context, request apigen.GeocodeCityRequestObject,
) (apigen.GeocodeCityResponseObject, error) {
	query, err := parseTextQuery(request.Params.Query)
	if err != nil {
		return nil, err
	}
	match, err := h.Cities.FindByName(ctx, query, resolveLanguage(request.Params.Language))
	if errors.Is(err, city.ErrNotFound) {
		return apigen.GeocodeCity200JSONResponse{City: nil}, nil
	}
	if err != nil {
		return nil, err
	}
	return apigen.GeocodeCity200JSONResponse{
		City: &apigen.City{Name: match.Name, Region: match.Region, Lat: match.Center.Lat, Lng: match.Center.Lng},
	}, nil
}

func formatSessionToken(session *apigen.AutocompleteSession) string {
	if session == nil {
		return ""
	}
	return session.String()
}

func buildCitySuggestion(suggestion googlemaps.CitySuggestion) apigen.CitySuggestion {
	return apigen.CitySuggestion{CityID: suggestion.PlaceID, Name: suggestion.Name, Region: suggestion.Region}
}
