package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func TestContributionsRequireASession(t *testing.T) {
	server := startWithDiner(t).Server

	for _, response := range []apitest.Response{
		server.Post(t, placePath+"/votes", `{"votes": []}`),
		server.Post(t, placePath+"/rating", `{"stars": 3}`),
		server.Get(t, "/me/contributions/"+apitest.PlaceID),
	} {
		apitest.RequireError(t, response, http.StatusUnauthorized, apigen.ErrorCodeUnauthorized)
	}
}

func TestVoteOnAnUnknownPlaceIsRefused(t *testing.T) {
	response := sendVotes(t, startWithDiner(t), "unknown", nil, confirmKosher)

	apitest.RequireError(t, response, http.StatusNotFound, apigen.ErrorCodePlaceNotFound)
}

func TestEmptyVoteListReturnsTheTags(t *testing.T) {
	response := startWithDiner(t, "halal_restaurant").Send(t, http.MethodPost, placePath+"/votes", `{"votes": []}`)

	assert.Len(t, decodeTags(t, response), 1)
}

func TestInvalidContributionNamesItsField(t *testing.T) {
	diner := startWithDiner(t)

	for _, testCase := range []struct{ route, body, expectedPattern string }{
		{"/votes", `{"votes": [{"diet": "keto", "vote": "confirm"}]}`, `votes\.0\.diet.*keto`},
		{"/votes", `{"votes": [{"diet": "vegan", "vote": "skip"}]}`, `votes\.0\.vote.*skip`},
		{"/votes", `{"votes": [{"diet": "vegan", "vote": "confirm"}, {"diet": "vegan", "vote": "reject"}]}`, `votes\.1\.diet.*repeated`},
		{"/votes", `{"votes": [], "createdAt": "yesterday"}`, `createdAt.*yesterday`},
		{"/rating", `{"stars": 0}`, `stars.*0`},
		{"/rating", `{"stars": 6}`, `stars.*6`},
		{"/rating", `{"stars": 4.5}`, `stars.*4\.5`},
		{"/rating", `{}`, `stars`},
	} {
		response := diner.Send(t, http.MethodPost, placePath+testCase.route, testCase.body)

		assert.Regexp(t, testCase.expectedPattern,
			apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidRequest))
	}
}
