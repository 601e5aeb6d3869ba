package fakegoogle

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRequestsPastGooglesLimitsAreRefused(t *testing.T) {
	const (
		text   = `{"textQuery":"a",`
		nearby = `{"locationRestriction":` + parisCircle + `,`
		photo  = "/v1/places/p0/photos/g0-0/media"
	)
	server := buildServer(Place{PhotoCount: 1})
	for name, test := range map[string]struct{ target, fieldMask, body, expectedMessage string }{
		"missing mask":        {"/v1/places/p0", "", "", "FieldMask"},
		"unknown mask field":  {"/v1/places/p0", "id,displayName.value", "", "displayName.value"},
		"space in mask":       {"/v1/places/p0", "id, location", "", "' location'"},
		"mask without prefix": {textSearchPath, "id", `{"textQuery":"a"}`, "'id'"},
		"paging in nearby":    {nearbySearchPath, "nextPageToken", nearby + `"maxResultCount":1}`, "nextPageToken"},
		"made-up id":          {"/v1/places/other", "id", "", "other"},
		"long session token":  {"/v1/places/p0?sessionToken=" + strings.Repeat("a", 37), "id", "", "sessionToken"},
		"empty query":         {textSearchPath, "*", `{"textQuery":" "}`, "textQuery"},
		"circle restriction":  {textSearchPath, "*", text + `"locationRestriction":` + parisCircle + `}`, "circle"},
		"radius over 50 km":   {textSearchPath, "*", text + `"locationBias":{"circle":{"radius":50001}}}`, "radius"},
		"latitude over 90":    {textSearchPath, "*", text + `"locationBias":{"circle":{"center":{"latitude":91}}}}`, "latitude"},
		"unknown type":        {textSearchPath, "*", text + `"includedType":"kosher_restaurant"}`, "kosher_restaurant"},
		"unknown ranking":     {textSearchPath, "*", text + `"rankPreference":"POPULARITY"}`, "rankPreference"},
		"missing circle":      {nearbySearchPath, "*", `{}`, "locationRestriction"},
		"unknown body field":  {nearbySearchPath, "*", nearby + `"keyword":"a"}`, "keyword"},
		"21 results":          {nearbySearchPath, "*", nearby + `"maxResultCount":21}`, "maxResultCount"},
		"51 types":            {nearbySearchPath, "*", nearby + `"includedTypes":[` + strings.Repeat(`"bar",`, 50) + `"pub"]}`, "51"},
		"photo without size":  {photo, "", "", "maxWidthPx"},
		"photo over 4800 px":  {photo + "?maxHeightPx=4801", "", "", "4801"},
		"cities with a type":  {autocompletePath, "", `{"input":"a","includedPrimaryTypes":["(cities)","bar"]}`, "alone"},
		"traffic on foot":     {routesPath, "*", `{"travelMode":"WALK","routingPreference":"TRAFFIC_AWARE"}`, "WALK"},
		"missing origin":      {routesPath, "*", `{"destination":{"placeId":"p0"}}`, "origin"},
	} {
		t.Run(name, func(t *testing.T) {
			response := sendRequest(t, server, test.target, test.fieldMask, test.body)

			assert.Equal(t, http.StatusBadRequest, response.Code)
			assert.Contains(t, response.Body.String(), `"status":"INVALID_ARGUMENT"`)
			assert.Contains(t, response.Body.String(), test.expectedMessage)
		})
	}
}

func TestKeyIsEnforced(t *testing.T) {
	for key, expected := range map[string]string{"": "PERMISSION_DENIED", "wrong": "API_KEY_INVALID"} {
		request := buildRequest(t, "/v4/geocode/address/Paris", "", "")
		request.Header.Set("X-Goog-Api-Key", key)

		assert.Contains(t, serveRequest(buildServer(), request).Body.String(), expected)
	}
}

func TestResponseHoldsOnlyMaskedFields(t *testing.T) {
	server := buildServer(Place{Name: "Mill", Rating: 4.5, ServesBeer: new(false)})

	response := sendRequest(t, server, textSearchPath, "places.displayName.text,places.servesBeer,places.photos",
		buildTextSearch("mill", ""))

	assert.JSONEq(t, `{"places":[{"displayName":{"text":"Mill"},"servesBeer":false}]}`, response.Body.String())
}
