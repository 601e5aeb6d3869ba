package httpapi

import (
	"context"
	"time"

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
	query := buildPlaceQuery(request.Params, getCallerTier(ctx).Limits(), h.Now())
	result, err := h.Search.FindPlaces(ctx, query)
	if err != nil {
		return nil, err
	}
	h.Metrics.RecordSearch(result)
	return apigen.SearchPlaces200JSONResponse{
		Places:       h.buildNearbyPlaces(result.Matches),
		RadiusM:      int(query.Area.RadiusM),
		Limit:        query.Limit,
		IsStale:      result.IsStale,
		IsPartial:    result.IsPartial,
		NearestMatch: buildNearestMatch(result.NearestMatch),
	}, nil
}

// FindPlacesByName handles GET /places/find.
func (h *handler) FindPlacesByName(
	ctx context.Context, request apigen.FindPlacesByNameRequestObject,
) (apigen.FindPlacesByNameResponseObject, error) {
	name, err := parseTextQuery(request.Params.Query)
	if err != nil {
		return nil, err
	}
	center := geo.Point{Lat: request.Params.CenterLat, Lng: request.Params.CenterLng}
	result, err := h.Search.FindByName(ctx, string(name), center)
	if err != nil {
		return nil, err
	}
	return apigen.FindPlacesByName200JSONResponse{Places: h.buildNearbyPlaces(result.Matches), IsStale: result.IsStale}, nil
}

func buildPlaceQuery(params apigen.SearchPlacesParams, limits tier.Limits, now time.Time) place.Query {
	query := place.Query{
		Area: geo.Circle{
			Center:  geo.Point{Lat: params.CenterLat, Lng: params.CenterLng},
			RadiusM: float64(limits.ClampRadiusM(params.RadiusM)),
		},
		Diets:         convertStrings[diet.Diet](getOrDefault(params.Diets, nil)),
		Cuisine:       cuisine.Cuisine(getOrDefault(params.Cuisine, "")),
		VerifiedOnly:  getOrDefault(params.VerifiedOnly, false),
		DedicatedOnly: getOrDefault(params.DedicatedOnly, false),
		Limit:         limits.ClampResultCount(params.Limit),
	}
	if getOrDefault(params.OpenNow, false) {
		// Hours have no seconds, and concurrent searches run once only if their queries are equal.
		query.OpenAt = now.Truncate(time.Minute)
	}
	return query
}

func buildNearestMatch(match *place.Match) *apigen.NearestMatch {
	if match == nil {
		return nil
	}
	return &apigen.NearestMatch{
		Lat:       match.Location.Lat,
		Lng:       match.Location.Lng,
		DistanceM: match.DistanceM,
		Locality:  match.Locality,
	}
}
