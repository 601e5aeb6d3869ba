package googlemaps

import (
	"context"
	"strings"

	"sumac/internal/geo"
)

const (
	// PageSize is the most places that one search call returns.
	PageSize = 20
	// MaxTextSearchResults is the most places that all pages of a Text Search return.
	MaxTextSearchResults = 60

	// placeLanguage is fixed because every user shares the cached places.
	placeLanguage  = "en"
	rankByDistance = "DISTANCE"
)

var searchFieldMask = "places." + strings.Join(placeFields, ",places.")

// TextSearchRequest asks for one page of a Text Search.
type TextSearchRequest struct {
	Text string
	// Type, when set, excludes the places that lack this place type.
	Type string
	// Bias is a preference: results can lie outside it.
	Bias geo.Circle
	// PageToken is the NextPageToken of the previous page. The other fields must be unchanged.
	PageToken string
}

// SearchPage is one page of places, nearest first. NextPageToken is empty on the last page.
type SearchPage struct {
	Places        []Place `json:"places"`
	NextPageToken string  `json:"nextPageToken"`
}

type circle struct {
	Center LatLng  `json:"center"`
	Radius float64 `json:"radius"`
}

type rectangle struct {
	Low  LatLng `json:"low"`
	High LatLng `json:"high"`
}

type area struct {
	Circle    circle    `json:"circle,omitzero"`
	Rectangle rectangle `json:"rectangle,omitzero"`
}

func newCircularArea(source geo.Circle) area {
	return area{Circle: circle{Center: LatLng(source.Center), Radius: source.RadiusM}}
}

// SearchText returns one page of the places that fit request, ranked by distance.
func (c *Client) SearchText(ctx context.Context, request TextSearchRequest) (SearchPage, error) {
	var page SearchPage
	err := c.callAPI(ctx, apiRequest{
		operation: "text_search",
		origin:    placesOrigin,
		path:      "/v1/places:searchText",
		fieldMask: searchFieldMask + ",nextPageToken",
		body: textSearchBody{
			TextQuery:           request.Text,
			IncludedType:        request.Type,
			StrictTypeFiltering: request.Type != "",
			LocationBias:        newCircularArea(request.Bias),
			RankPreference:      rankByDistance,
			LanguageCode:        placeLanguage,
			PageSize:            PageSize,
			PageToken:           request.PageToken,
		},
	}, &page)
	return page, err
}

type textSearchBody struct {
	TextQuery           string `json:"textQuery"`
	IncludedType        string `json:"includedType,omitempty"`
	StrictTypeFiltering bool   `json:"strictTypeFiltering,omitempty"`
	LocationBias        area   `json:"locationBias"`
	RankPreference      string `json:"rankPreference"`
	LanguageCode        string `json:"languageCode"`
	PageSize            int    `json:"pageSize"`
	PageToken           string `json:"pageToken,omitempty"`
}

// SearchNearby returns the nearest PageSize places inside restriction that have any of placeTypes.
func (c *Client) SearchNearby(ctx context.Context, restriction geo.Circle, placeTypes []string) ([]Place, error) {
	var page SearchPage
	err := c.callAPI(ctx, apiRequest{
		operation: "nearby_search",
		origin:    placesOrigin,
		path:      "/v1/places:searchNearby",
		fieldMask: searchFieldMask,
		body: map[string]any{
			"includedTypes":       placeTypes,
			"locationRestriction": newCircularArea(restriction),
			"rankPreference":      rankByDistance,
			"languageCode":        placeLanguage,
			"maxResultCount":      PageSize,
		},
	}, &page)
	return page.Places, err
}
