package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

const updatedAtMember = `"updatedAt": "2027-01-14T09:00:00Z"`

func TestBadBodyNamesTheFieldAndItsValue(t *testing.T) {
	phone := startSignedIn(t)

	for _, testCase := range []struct{ resource, body, field, value string }{
		{"favorites", ``, "body", "required"},
		{"favorites", `{"favorites": [`, "body", "EOF"},
		{"favorites", `{"favorites": []} {"favorites": []}`, "body", "after top-level value"},
		{"favorites", `{"favorites": null}`, "favorites", `"null"`},
		{"favorites", `{"favorites": {}}`, "favorites", `"{}"`},
		{"favorites", `{}`, "favorites", "missing"},
		{"favorites", `{"favorites": [{"placeId": "a b", ` + updatedAtMember + `}]}`, "favorites.0.placeId", "a b"},
		{"favorites", `{"favorites": [{"placeId": "a", "tripLabel": "a\u0000b", ` + updatedAtMember + `}]}`, "tripLabel", `a\x00b`},
		{"favorites", `{"favorites": [{"placeId": "a", "updatedAt": "yesterday"}]}`, "updatedAt", "yesterday"},
		{"favorites", `{"favorites": [{"placeId": "a", "updatedAt": "9999-12-31T23:00:00-10:00"}]}`, "updatedAt", "9999"},
		{"preferences", `{"diets": ["paleo"], "cuisineFilter": null, "units": "km", ` + updatedAtMember + `}`, "diets.0", "paleo"},
		{"preferences", `{"diets": [], "cuisineFilter": "martian", "units": "km", ` + updatedAtMember + `}`, "cuisineFilter", "martian"},
		{"preferences", `{"cuisineFilter": null, "units": "km", ` + updatedAtMember + `}`, "diets", "missing"},
	} {
		response := phone.Send(t, http.MethodPut, "/me/"+testCase.resource, testCase.body)

		message := apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest)
		assert.Contains(t, message, testCase.field)
		assert.Contains(t, message, testCase.value)
	}
}

func TestUndeclaredPropertyIsIgnoredEvenIfOnlyItsCaseDiffers(t *testing.T) {
	phone := startSignedIn(t)

	phone.Send(t, http.MethodPut, "/me/favorites",
		`{"favorites": [{"placeId": "cafe", "placeid": "not validated", "syncState": "local", `+updatedAtMember+`}]}`)

	assert.Equal(t, []string{"cafe"}, listFavoriteIDs(t, phone))
}

func TestBodyOverTwoMebibytesIsRefused(t *testing.T) {
	response := startEmptyServer(t).Post(t, "/places/lookup", `{"placeIds": []}`+strings.Repeat(" ", 2<<20))

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, apigen.ErrorCodeRequestTooLarge)
}

func TestIntegerWrittenWithAZeroFractionIsAccepted(t *testing.T) {
	t.Parallel()
	phone := apitest.StartServerWithPlace(t).SignIn(t, "diner")

	response := phone.Send(t, http.MethodPost, "/places/"+apitest.PlaceID+"/rating", `{"stars": 4.0}`)

	assert.JSONEq(t, `{"dinerRating": 4, "dinerRatingCount": 1}`, response.Body)
}
