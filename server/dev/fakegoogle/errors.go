package fakegoogle

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
)

// statusError is the error object of Google's APIs.
type statusError struct {
	Code    int         `json:"code"`
	Message string      `json:"message"`
	Status  string      `json:"status"`
	Details []errorInfo `json:"details,omitempty"`
}

type errorInfo struct {
	Type   string `json:"@type"`
	Reason string `json:"reason"`
}

func (e *statusError) Error() string { return e.Message }

var (
	errInternal   = newStatusError(http.StatusInternalServerError, "Internal error encountered.")
	errQuota      = newStatusError(http.StatusTooManyRequests, "Quota exceeded for requests per minute.")
	errRefusedKey = newStatusError(http.StatusForbidden, "The API key is missing or not allowed to call this method.")
	errInvalidKey = newStatusError(http.StatusBadRequest, "API key not valid. Please pass a valid API key.",
		errorInfo{Type: "type.googleapis.com/google.rpc.ErrorInfo", Reason: "API_KEY_INVALID"})
)

var statusByCode = map[int]string{
	http.StatusBadRequest:          "INVALID_ARGUMENT",
	http.StatusForbidden:           "PERMISSION_DENIED",
	http.StatusNotFound:            "NOT_FOUND",
	http.StatusTooManyRequests:     "RESOURCE_EXHAUSTED",
	http.StatusInternalServerError: "INTERNAL",
}

func newStatusError(code int, message string, details ...errorInfo) *statusError {
	return &statusError{Code: code, Message: message, Status: statusByCode[code], Details: details}
}

func newInvalidArgument(format string, values ...any) error {
	return newStatusError(http.StatusBadRequest, fmt.Sprintf(format, values...))
}

// writeError sends the first statusError in the tree of err.
func writeError(writer http.ResponseWriter, err error) {
	status, isStatus := errors.AsType[*statusError](err)
	if !isStatus {
		status = newStatusError(http.StatusInternalServerError, err.Error())
	}
	writeJSON(writer, status.Code, map[string]any{"error": status})
}

func writeJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json; charset=UTF-8")
	writer.WriteHeader(statusCode)
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(body)
}
