// Package identity verifies Apple's and Google's identity tokens, and calls Apple's token API.
package identity

import (
	"errors"
	"net/http"
	"time"
)

// Provider is a sign-in provider.
type Provider string

// The sign-in providers.
const (
	Apple  Provider = "apple"
	Google Provider = "google"
)

// The issuers are fixed, not discovered: Apple's discovery document has named a different one.
const (
	appleIssuer  = "https://appleid.apple.com"
	googleIssuer = "https://accounts.google.com"
)

var (
	// ErrInvalidToken means that an identity token failed a check.
	ErrInvalidToken = errors.New("invalid identity token")
	// ErrUnavailable means that the provider's keys could not be fetched.
	ErrUnavailable = errors.New("identity provider unavailable")

	httpClient = &http.Client{Timeout: 5 * time.Second}
)

// Endpoints are the providers' addresses. They come from the entry point, not from a setting, so
// that no environment variable can make production trust other keys.
type Endpoints struct {
	AppleOrigin   string
	GoogleKeysURL string
}

// ProductionEndpoints are Apple's and Google's own.
var ProductionEndpoints = Endpoints{
	AppleOrigin:   appleIssuer,
	GoogleKeysURL: "https://www.googleapis.com/oauth2/v3/certs",
}

// Identity is what a valid identity token states.
type Identity struct {
	Provider Provider
	Subject  string
	// ClientID is the token's audience.
	ClientID  string
	NonceHash string
	ExpiresAt time.Time
}
