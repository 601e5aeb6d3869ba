package googlemaps

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

// apiRequest describes one billable call.
type apiRequest struct {
	operation string
	origin    string
	path      string
	query     url.Values
	fieldMask string
	// body is sent as JSON in a POST. A nil body makes the request a GET.
	body any
	// unknownResourceErr, when set, is returned if Google rejects the identifier in path.
	unknownResourceErr error
}

// callAPI is fetchJSON behind the circuit breaker and the budget.
func (c *Client) callAPI(ctx context.Context, request apiRequest, result any) error {
	return c.guardCall(ctx, request.operation, func() error { return c.fetchJSON(ctx, request, result) })
}

// fetchJSON sends request and decodes the JSON response into result.
func (c *Client) fetchJSON(ctx context.Context, request apiRequest, result any) error {
	httpRequest, err := c.buildHTTPRequest(ctx, request)
	if err != nil {
		return newUnavailableError(request.operation, err)
	}
	response, err := c.sendRequest(httpRequest)
	if err != nil {
		return newUnavailableError(request.operation, err)
	}
	if response.statusCode != http.StatusOK {
		return classifyFailure(request, response)
	}
	if json.Unmarshal(response.body, result) != nil {
		// The decoder's error can quote a value from the body.
		return newUnavailableError(request.operation, errMalformedResponse)
	}
	return nil
}

func (c *Client) buildHTTPRequest(ctx context.Context, request apiRequest) (*http.Request, error) {
	method := http.MethodGet
	var body bytes.Buffer
	if request.body != nil {
		method = http.MethodPost
		if err := json.NewEncoder(&body).Encode(request.body); err != nil {
			return nil, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, method, cmp.Or(c.baseURL, request.origin)+request.path, &body)
	if err != nil {
		return nil, err
	}
	httpRequest.URL.RawQuery = request.query.Encode()
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("X-Goog-Api-Key", c.apiKey)
	if request.fieldMask != "" {
		httpRequest.Header.Set("X-Goog-FieldMask", request.fieldMask)
	}
	return httpRequest, nil
}

type httpResponse struct {
	statusCode  int
	contentType string
	body        []byte
}

func (c *Client) sendRequest(request *http.Request) (httpResponse, error) {
	response, err := c.httpClient.Do(request)
	if err != nil {
		return httpResponse{}, err
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return httpResponse{}, err
	}
	if len(body) > maxResponseBytes {
		return httpResponse{}, fmt.Errorf("response body exceeds %d bytes", maxResponseBytes)
	}
	return httpResponse{response.StatusCode, response.Header.Get("Content-Type"), body}, nil
}

// buildQuery returns a query string of one parameter, or an empty one when value is empty.
func buildQuery(name, value string) url.Values {
	if value == "" {
		return nil
	}
	return url.Values{name: {value}}
}
