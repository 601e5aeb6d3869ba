package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/place"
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
	return apigen.LookUpPlaces200JSONResponse{
		Places:          mapSlice(lookup.Cards, func(card place.Card) apigen.Place { return h.buildPlaceResponse(card, now) }),
		RetiredPlaceIds: convertStrings[apigen.PlaceID](lookup.RetiredIDs),
		PendingPlaceIds: convertStrings[apigen.PlaceID](lookup.PendingIDs),
	}, nil
}
