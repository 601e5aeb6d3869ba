// Package googlemaps is a client for Google's Places (New), Geocoding v4 and Routes APIs.
//
// Its errors are safe to log: they hold no key, URL, position or query text.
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
	"strings"
	"time"
)

const (
	placesOrigin    = "https://places.googleapis.com"
	geocodingOrigin = "https://geocode.googleapis.com"
	routesOrigin    = "https://routes.googleapis.com"

	defaultTimeout      = 5 * time.Second
	maxResponseBytes    = 10 << 20
	maxIdleConnsPerHost = 32
)

// Config holds the settings of a Client.
type Config struct {
	APIKey string
	// BaseURL, when set, replaces the scheme and host of every Google API.
	BaseURL string
	// Timeout limits each HTTP request. Zero means 5 seconds.
	Timeout time.Duration
}

// Client calls Google Maps Platform. It is safe for concurrent use.
type Client struct {
	apiKey     string
	baseURL    string
	httpClient *http.Client
}

// NewClient returns a Client for config.
func NewClient(config Config) *Client {
	return &Client{
		apiKey:  config.APIKey,
		baseURL: strings.TrimSuffix(config.BaseURL, "/"),
		httpClient: &http.Client{
			Timeout: cmp.Or(config.Timeout, defaultTimeout),
			Transport: &http.Transport{
				Proxy:               http.ProxyFromEnvironment,
				MaxIdleConnsPerHost: maxIdleConnsPerHost,
				IdleConnTimeout:     90 * time.Second,
			},
			// net/http would forward the key header to the target of a redirect.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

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

// callAPI sends request and decodes the JSON response into result. Every API call goes through it.
func (c *Client) callAPI(ctx context.Context, request apiRequest, result any) error {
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
