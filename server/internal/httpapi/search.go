package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/place"
	"sumac/internal/tier"
)

// SearchPlaces implements GET /places/search.
func (h *handler) SearchPlaces(
	ctx context.Context, request apigen.SearchPlacesRequestObject,
) (apigen.SearchPlacesResponseObject, error) {
	query := buildPlaceQuery(request.Params, getCallerTier(ctx).Limits())
	result, err := h.Search.FindPlaces(ctx, query)
	if err != nil {
		return nil, err
	}

	now := h.Now()
	places := make([]apigen.NearbyPlace, len(result.Matches))
	for index, match := range result.Matches {
		places[index] = apigen.NearbyPlace{Place: h.buildPlaceResponse(match.Card, now), DistanceM: match.DistanceM}
	}
	return apigen.SearchPlaces200JSONResponse{
		Places:    places,
		RadiusM:   int(query.Area.RadiusM),
		Limit:     query.Limit,
		IsStale:   result.IsStale,
		IsPartial: result.IsPartial,
	}, nil
}

func buildPlaceQuery(params apigen.SearchPlacesParams, limits tier.Limits) place.Query {
	return place.Query{
		Area: geo.Circle{
			Center:  geo.Point{Lat: params.CenterLat, Lng: params.CenterLng},
			RadiusM: float64(limits.ClampRadiusM(params.RadiusM)),
		},
		Diets:   convertStrings[diet.Diet](getOrDefault(params.Diets, nil)),
		Cuisine: cuisine.Cuisine(getOrDefault(params.Cuisine, "")),
		Limit:   limits.ClampResultCount(params.Limit),
	}
}
