package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func TestBadInputNamesTheParameterAndItsValue(t *testing.T) {
	t.Parallel()
	const validSearch = "/places/search?centerLat=1&centerLng=2"
	server := apitest.StartServer(t, apitest.Options{})

	for _, testCase := range []struct{ target, parameter, value string }{
		{"/places/search?centerLng=2", "centerLat", "required"},
		{"/places/search?centerLng=2&centerLat=", "centerLat", `""`},
		{"/places/search?centerLng=2&centerLat=91.5", "centerLat", "91.5"},
		{"/places/search?centerLng=2&centerLat=north", "centerLat", "north"},
		{"/places/search?centerLng=2&centerLat=NaN", "centerLat", "NaN"},
		{"/places/search?centerLat=1&centerLng=Inf", "centerLng", "Inf"},
		{validSearch + "&radiusM=-5", "radiusM", "-5"},
		{validSearch + "&limit=1.5", "limit", "1.5"},
		{validSearch + "&limit=0x10", "limit", "0x10"},
		{validSearch + "&limit=99999999999999999999", "limit", "99999999999999999999"},
		{validSearch + "&diets=vegan,paleo", "diets", "paleo"},
		{validSearch + "&diets=vegan,,halal", "diets", "vegan,,halal"},
		{validSearch + "&diets=paleo,", "diets", "paleo,"},
		{validSearch + "&diets=", "diets", `""`},
		{validSearch + "&diets[]=vegan", "diets[]", "vegan"},
		{validSearch + "&diets=vegan&diets=halal", "diets", "vegan,halal"},
		{validSearch + "&diets=vegan;halal", "diets", "vegan;halal"},
		{validSearch + "&diets=%zz", "diets", "%zz"},
		{validSearch + "&cuisine=martian", "cuisine", "martian"},
		{validSearch + "&cuisine=", "cuisine", `""`},
		{"/geocode?query=pa%00ris", "query", `pa\x00ris`},
		{"/geocode?query=pa%FFris", "query", `pa\xffris`},
		{"/geocode?query=paris&language=xx", "language", "xx"},
		{"/cities/suggestions?query=paris&autocompleteSession=session-1", "autocompleteSession", "session-1"},
		{"/places/a%20b", "placeId", "a b"},
		{"/places/a%00b", "placeId", `a\x00b`},
		{"/places/a/photos/-1?signature=a", "index", "-1"},
		{directionsPath + "&mode=fly", "mode", "fly"},
	} {
		message := apitest.RequireError(t, server.Get(t, testCase.target), http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
		assert.Contains(t, message, testCase.parameter)
		assert.Contains(t, message, testCase.value)
	}
	assert.Zero(t, server.Google.CountCalls())
}

func TestErrorMessageTruncatesALongValue(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t, apitest.Options{}).Get(t, "/places/search?centerLat="+strings.Repeat("a", 5000))

	message := apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)

	assert.Less(t, len(message), 1000)
}
