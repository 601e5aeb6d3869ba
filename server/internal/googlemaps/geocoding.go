package googlemaps

import (
	"context"
	"net/url"
	"slices"
	"strings"
)

// pathSyntaxEscaper escapes what url.PathEscape leaves: dots form a relative path segment, and
// a colon starts a custom method in Google's URLs.
var pathSyntaxEscaper = strings.NewReplacer(".", "%2E", ":", "%3A")

// GeocodeResult is one match for an address.
type GeocodeResult struct {
	FormattedAddress  string            `json:"formattedAddress"`
	AddressComponents AddressComponents `json:"addressComponents"`
	Types             []string          `json:"types"`
	Location          *LatLng           `json:"location"`
}

// GeocodeAddress returns the matches for address, best first, each with a Location. No match is not
// an error.
func (c *Client) GeocodeAddress(ctx context.Context, address, language string) ([]GeocodeResult, error) {
	var response struct {
		Results []GeocodeResult `json:"results"`
	}
	err := c.callAPI(ctx, apiRequest{
		operation: "geocode",
		origin:    geocodingOrigin,
		path:      "/v4/geocode/address/" + pathSyntaxEscaper.Replace(url.PathEscape(address)),
		query:     buildQuery("languageCode", language),
	}, &response)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(response.Results, func(result GeocodeResult) bool { return result.Location == nil }), nil
}
