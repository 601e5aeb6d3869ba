package googlemaps

import (
	"context"
	"net/url"
	"strings"

	"sumac/internal/geo"
)

var detailsFieldMask = strings.Join(placeFields, ",")

// GetPlace returns the place with placeID, whose Location is never nil, or ErrNotFound.
func (c *Client) GetPlace(ctx context.Context, placeID string) (Place, error) {
	return c.getDetails(ctx, "place_details", placeID, detailsFieldMask, buildQuery("languageCode", placeLanguage))
}

// GetLocation returns the position of placeID, or ErrNotFound. It is billed at the Essentials
// rate, and closes the autocomplete session of sessionToken, which may be empty.
func (c *Client) GetLocation(ctx context.Context, placeID, sessionToken string) (geo.Point, error) {
	place, err := c.getDetails(ctx, "place_location", placeID, "location", buildQuery("sessionToken", sessionToken))
	if err != nil {
		return geo.Point{}, err
	}
	return place.Location.Point(), nil
}

func (c *Client) getDetails(ctx context.Context, operation, placeID, fieldMask string, query url.Values) (Place, error) {
	var place Place
	err := c.callAPI(ctx, apiRequest{
		operation:          operation,
		origin:             placesOrigin,
		path:               "/v1/places/" + url.PathEscape(placeID),
		query:              query,
		fieldMask:          fieldMask,
		unknownResourceErr: ErrNotFound,
	}, &place)
	if err != nil {
		return Place{}, err
	}
	if place.Location == nil {
		return Place{}, newUnavailableError(operation, errMalformedResponse)
	}
	return place, nil
}
