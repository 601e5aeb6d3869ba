package wire

// Area holds exactly one of a circle and a rectangle.
type Area struct {
	Circle    *Circle    `json:"circle"`
	Rectangle *Rectangle `json:"rectangle"`
}

// Circle has a radius in metres.
type Circle struct {
	Center LatLng  `json:"center"`
	Radius float64 `json:"radius"`
}

// Rectangle spans from its south-west corner Low to its north-east corner High.
type Rectangle struct {
	Low  LatLng `json:"low"`
	High LatLng `json:"high"`
}

// TextSearchRequest is the body of places:searchText.
type TextSearchRequest struct {
	TextQuery           string `json:"textQuery"`
	IncludedType        string `json:"includedType"`
	StrictTypeFiltering bool   `json:"strictTypeFiltering"`
	PageSize            int    `json:"pageSize"`
	PageToken           string `json:"pageToken"`
	RankPreference      string `json:"rankPreference"`
	LocationBias        *Area  `json:"locationBias"`
	LocationRestriction *Area  `json:"locationRestriction"`
	LanguageCode        string `json:"languageCode"`
	RegionCode          string `json:"regionCode"`
}

// NearbySearchRequest is the body of places:searchNearby.
type NearbySearchRequest struct {
	LocationRestriction  Area     `json:"locationRestriction"`
	IncludedTypes        []string `json:"includedTypes"`
	ExcludedTypes        []string `json:"excludedTypes"`
	IncludedPrimaryTypes []string `json:"includedPrimaryTypes"`
	ExcludedPrimaryTypes []string `json:"excludedPrimaryTypes"`
	MaxResultCount       int      `json:"maxResultCount"`
	RankPreference       string   `json:"rankPreference"`
	LanguageCode         string   `json:"languageCode"`
	RegionCode           string   `json:"regionCode"`
}

// TextSearchResponse is one page of results.
type TextSearchResponse struct {
	Places        []Place `json:"places,omitempty"`
	NextPageToken string  `json:"nextPageToken,omitempty"`
}

// NearbySearchResponse has no paging.
type NearbySearchResponse struct {
	Places []Place `json:"places,omitempty"`
}
