package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/place"
	"sumac/internal/sliceutil"
)

// LookUpPlaces handles POST /places/lookup.
func (h *handler) LookUpPlaces(
	ctx context.Context, request apigen.LookUpPlacesRequestObject,
) (apigen.LookUpPlacesResponseObject, error) {
	lookup, err := h.Places.LookUpCards(ctx, request.Body.PlaceIds)
	if err != nil {
		return nil, err
	}
	now := h.Now()
	buildPlace := func(card place.Card) apigen.Place { return h.buildPlaceResponse(card, now) }
	return apigen.LookUpPlaces200JSONResponse{
		Places:          sliceutil.Map(lookup.Cards, buildPlace),
		RetiredPlaceIds: convertStrings[apigen.PlaceID](lookup.RetiredIDs),
		PendingPlaceIds: convertStrings[apigen.PlaceID](lookup.PendingIDs),
	}, nil
}
