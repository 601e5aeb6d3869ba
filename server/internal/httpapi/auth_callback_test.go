package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func postCallback(t *testing.T, form string) apitest.Response {
	t.Helper()
	server := startServerWithSetting(t, "CORS_ALLOWED_ORIGINS", previewOrigin)
	request := apitest.NewRequest(t, http.MethodPost, "/auth/callback", map[string]string{
		"Content-Type": "application/x-www-form-urlencoded",
		"Origin":       "https://appleid.apple.com",
	})
	request.Body = io.NopCloser(strings.NewReader(form))
	return server.Send(t, request)
}

func TestCallbackForwardsAFormFromTheProvidersOriginToTheApp(t *testing.T) {
	response := postCallback(t, "state=s1&code=c1&id_token=a.b.c")

	assert.Equal(t, http.StatusSeeOther, response.Status)
	assert.Equal(t, "sumac://auth-callback#code=c1&id_token=a.b.c&state=s1", response.Header.Get("Location"))
}

func TestCallbackForwardsOnlyKnownFields(t *testing.T) {
	response := postCallback(t, "error=user_cancelled_authorize&user=name&redirect_uri=https://other.example")

	assert.Equal(t, "sumac://auth-callback#error=user_cancelled_authorize", response.Header.Get("Location"))
}

func TestCallbackEscapesAValue(t *testing.T) {
	const form = "state=a%26id_token%3Db%0D%0A%23c"

	assert.Equal(t, "sumac://auth-callback#"+form, postCallback(t, form).Header.Get("Location"))
}

func TestCallbackRefusesAnOversizedForm(t *testing.T) {
	response := postCallback(t, "state="+strings.Repeat("a", 16<<10))

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, apigen.ErrorCodeRequestTooLarge)
}
