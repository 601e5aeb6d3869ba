// Package googlemaps is a client for Google's Places (New), Geocoding v4 and Routes APIs.
//
// Its errors are safe to log: they hold no key, URL, position or query text.
package googlemaps

import (
	"cmp"
	"net/http"
	"strings"
	"sync"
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
	// BreakerTimeout is how long an open circuit breaker refuses calls. Zero means 15 seconds.
	BreakerTimeout time.Duration
	// Budget, when set, limits the calls.
	Budget Budget
	// RecordCall, when set, receives the outcome of each attempt.
	RecordCall func(operation string, outcome Outcome)
}

// Client calls Google Maps Platform. It is safe for concurrent use.
type Client struct {
	apiKey     string
	baseURL    string
	httpClient *http.Client
	budget     Budget
	recordCall func(operation string, outcome Outcome)

	breakerTimeout time.Duration
	breakersMutex  sync.Mutex
	breakers       map[string]*circuitBreaker
}

// NewClient returns a Client for config.
func NewClient(config Config) *Client {
	return &Client{
		apiKey:         config.APIKey,
		baseURL:        strings.TrimSuffix(config.BaseURL, "/"),
		budget:         config.Budget,
		recordCall:     config.RecordCall,
		breakerTimeout: cmp.Or(config.BreakerTimeout, defaultBreakerTimeout),
		breakers:       map[string]*circuitBreaker{},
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
