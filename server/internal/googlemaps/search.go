package googlemaps

import (
	"context"
	"slices"
	"strings"

	"sumac/internal/geo"
)

const (
	// MaxTextSearchPages is the page count after which Google ends a Text Search.
	MaxTextSearchPages = 3

	pageSize = 20
	// placeLanguage is fixed because every user shares the cached places.
	placeLanguage  = "en"
	rankByDistance = "DISTANCE"
)

var searchFieldMask = "places." + strings.Join(placeFields, ",places.")

// TextSearchRequest asks for one page of a Text Search.
type TextSearchRequest struct {
	Text string
	// Bias is a preference: results can lie outside it.
	Bias geo.Circle
	// PageToken is the NextPageToken of the previous page. The other fields must be unchanged.
	PageToken string
}

// SearchPage is one page of places, nearest first, each with an ID and a Location. NextPageToken is
// empty on the last page.
type SearchPage struct {
	Places        []Place `json:"places"`
	NextPageToken string  `json:"nextPageToken"`
	// IsFull means that Google sent as many places as a page holds.
	IsFull bool `json:"-"`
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
	return c.searchPlaces(ctx, apiRequest{
		operation: "text_search",
		origin:    placesOrigin,
		path:      "/v1/places:searchText",
		fieldMask: searchFieldMask + ",nextPageToken",
		body: textSearchBody{
			TextQuery:      request.Text,
			LocationBias:   newCircularArea(request.Bias),
			RankPreference: rankByDistance,
			LanguageCode:   placeLanguage,
			PageSize:       pageSize,
			PageToken:      request.PageToken,
		},
	})
}

type textSearchBody struct {
	TextQuery      string `json:"textQuery"`
	LocationBias   area   `json:"locationBias"`
	RankPreference string `json:"rankPreference"`
	LanguageCode   string `json:"languageCode"`
	PageSize       int    `json:"pageSize"`
	PageToken      string `json:"pageToken,omitempty"`
}

// SearchNearby returns the only page of the places inside restriction that have any of placeTypes.
func (c *Client) SearchNearby(ctx context.Context, restriction geo.Circle, placeTypes []string) (SearchPage, error) {
	return c.searchPlaces(ctx, apiRequest{
		operation: "nearby_search",
		origin:    placesOrigin,
		path:      "/v1/places:searchNearby",
		fieldMask: searchFieldMask,
		body: map[string]any{
			"includedTypes":       placeTypes,
			"locationRestriction": newCircularArea(restriction),
			"rankPreference":      rankByDistance,
			"languageCode":        placeLanguage,
			"maxResultCount":      pageSize,
		},
	})
}

func (c *Client) searchPlaces(ctx context.Context, request apiRequest) (SearchPage, error) {
	var page SearchPage
	if err := c.callAPI(ctx, request, &page); err != nil {
		return SearchPage{}, err
	}
	page.IsFull = len(page.Places) >= pageSize
	page.Places = slices.DeleteFunc(page.Places, func(place Place) bool {
		return place.ID == "" || place.Location == nil
	})
	return page, nil
}
