package redact_test

import (
	"errors"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/internal/redact"
)

func captureLog(writeRecord func(logger *slog.Logger)) string {
	var output strings.Builder
	writeRecord(redact.WrapLogger(slog.New(slog.NewTextHandler(&output, nil))))
	return output.String()
}

func logError(message string) string {
	return captureLog(func(logger *slog.Logger) { logger.Error("failed", "error", errors.New(message)) })
}

func TestErrorLosesItsTokensCoordinatesAndDiets(t *testing.T) {
	for message, expected := range map[string]string{
		"bad cube (48.8566,-0.12)":             "bad cube ([redacted],-[redacted])",
		"bad array {halal,gluten_free}":        "bad array {[redacted],[redacted]}",
		"bad text Dairy-Free restaurant":       "bad text [redacted] restaurant",
		"bad header Bearer eyJhbGc.eyJzd.c-_2": "bad header Bearer [redacted]",
	} {
		assert.Contains(t, logError(message), `error="`+expected+`"`)
	}
}

func TestErrorKeepsAddressesVersionsAndCodes(t *testing.T) {
	const message = "dial tcp 192.0.2.17:5432 in gin@v1.12.0/context.go:192 (SQLSTATE 57P03)"

	assert.Contains(t, logError(message), message)
}

func TestDerivedLoggerAlsoRedacts(t *testing.T) {
	output := captureLog(func(logger *slog.Logger) {
		logger.With("error", "vegan").WithGroup("job").Error("failed", "error", "kosher")
	})

	assert.Contains(t, output, "error=[redacted] job.error=[redacted]")
}
