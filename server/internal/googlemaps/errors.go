package googlemaps

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"strings"
)

var (
	// ErrNotFound means that Google does not know the place id, or has retired it.
	ErrNotFound = errors.New("place id not found")
	// ErrPhotoExpired means that Google refused the photo name. Place Details returns a new one.
	ErrPhotoExpired = errors.New("photo name expired")
	// ErrUnavailable is every other failure: network, timeout, key, quota, malformed response, an
	// open circuit breaker or an exhausted budget.
	ErrUnavailable = errors.New("provider unavailable")

	errMalformedResponse = errors.New("malformed response body")
	errRejectedRequest   = errors.New("request rejected")
)

// apiFailure is the error member of Google's error body.
type apiFailure struct {
	Status  string `json:"status"`
	Message string `json:"message"`
	Details []struct {
		Reason string `json:"reason"`
	} `json:"details"`
}

func (f apiFailure) findReason() string {
	for _, detail := range f.Details {
		if detail.Reason != "" {
			return detail.Reason
		}
	}
	return ""
}

// isRejectedValue reports whether Google rejected a value of the request, such as the id in its path.
// A bad key is INVALID_ARGUMENT too, but carries a reason and names the key in its message.
func (f apiFailure) isRejectedValue() bool {
	if f.findReason() != "" || strings.Contains(f.Message, "API key") {
		return false
	}
	return f.Status == "NOT_FOUND" || f.Status == "INVALID_ARGUMENT"
}

// classifyFailure maps a non-200 response to a sentinel error. It leaves out Google's message,
// which can quote the request.
func classifyFailure(request apiRequest, response httpResponse) error {
	var body struct {
		Failure apiFailure `json:"error"`
	}
	if json.Unmarshal(response.body, &body) != nil {
		return newUnavailableError(request.operation, fmt.Errorf("HTTP %d", response.statusCode))
	}
	cause := fmt.Errorf("HTTP %d, status %q, reason %q", response.statusCode, body.Failure.Status, body.Failure.findReason())
	switch {
	case !body.Failure.isRejectedValue():
		return newUnavailableError(request.operation, cause)
	case request.unknownResourceErr != nil:
		return fmt.Errorf("googlemaps %s: %w", request.operation, request.unknownResourceErr)
	default:
		return newUnavailableError(request.operation, fmt.Errorf("%w: %w", errRejectedRequest, cause))
	}
}

// newUnavailableError wraps cause in ErrUnavailable, without the URL that a url.Error prints.
func newUnavailableError(operation string, cause error) error {
	if urlErr, ok := errors.AsType[*url.Error](cause); ok {
		cause = urlErr.Err
	}
	return fmt.Errorf("googlemaps %s: %w: %w", operation, ErrUnavailable, cause)
}
