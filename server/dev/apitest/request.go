package apitest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/internal/apigen"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   string
}

// Get sends a GET request for target, a path with its query string.
func (s *Server) Get(tb testing.TB, target string) Response {
	tb.Helper()
	return s.Send(tb, NewRequest(tb, http.MethodGet, target, nil))
}

// NewRequest returns a request without a body, for Send.
func NewRequest(tb testing.TB, method, target string, headers map[string]string) *http.Request {
	tb.Helper()
	request := httptest.NewRequestWithContext(tb.Context(), method, target, nil)
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	return request
}

// NewFormRequest returns a POST request with form as its body, for Send.
func NewFormRequest(tb testing.TB, target string, form url.Values) *http.Request {
	tb.Helper()
	request := NewRequest(tb, http.MethodPost, target, map[string]string{"Content-Type": "application/x-www-form-urlencoded"})
	request.Body = io.NopCloser(strings.NewReader(form.Encode()))
	return request
}

// FetchURL sends a GET request over TCP, to a listener that the test started.
func FetchURL(tb testing.TB, targetURL string) Response {
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), http.MethodGet, targetURL, nil)
	require.NoError(tb, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(tb, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(tb, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(body)}
}

// Send passes request to the router. It fails the test if the response violates openapi.yaml.
func (s *Server) Send(tb testing.TB, request *http.Request) Response {
	tb.Helper()
	recorder := httptest.NewRecorder()
	s.App.Router.ServeHTTP(recorder, request)
	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.String()}
	if err := validateResponse(request, response); err != nil {
		tb.Errorf("response to %s %s violates openapi.yaml: %v", request.Method, request.URL, err)
	}
	return response
}

// Getter is a Server, which sends requests signed out, or a Client.
type Getter interface {
	Get(tb testing.TB, target string) Response
}

// GetJSON sends a GET request for target, requires a 200 and returns the decoded body.
func GetJSON[Body any](tb testing.TB, getter Getter, target string) Body {
	tb.Helper()
	return DecodeJSON[Body](tb, getter.Get(tb, target), http.StatusOK)
}

// DecodeJSON requires expectedStatus and returns the decoded body of response.
func DecodeJSON[Body any](tb testing.TB, response Response, expectedStatus int) Body {
	tb.Helper()
	require.Equal(tb, expectedStatus, response.Status, response.Body)
	var body Body
	require.NoError(tb, json.Unmarshal([]byte(response.Body), &body))
	return body
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its
// message.
func RequireError(tb testing.TB, response Response, expectedStatus int, expectedCode apigen.ErrorCode) string {
	tb.Helper()
	failure := DecodeJSON[apigen.Error](tb, response, expectedStatus)
	require.Equal(tb, expectedCode, failure.Code, failure.Message)
	return failure.Message
}
