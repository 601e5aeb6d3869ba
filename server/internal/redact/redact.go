// Package redact removes users' data from logged errors. Sumac's own errors hold none, but those of
// PostgreSQL and its driver quote the values that they refuse, and a panic can hold anything.
package redact

import (
	"context"
	"log/slog"
	"regexp"
	"strings"

	"sumac/internal/diet"
)

const (
	errorKey    = "error"
	replacement = "[redacted]"
)

var (
	jwtPattern = regexp.MustCompile(`eyJ[\w-]+\.[\w-]+\.[\w-]*`)
	// dottedNumberPattern also matches IP addresses and versions, which redactCoordinate keeps.
	dottedNumberPattern = regexp.MustCompile(`\d+(\.\d+)+`)
	dietPattern         = compileDietPattern()
)

// WrapLogger returns a logger that writes to logger, without the tokens, coordinates and diets in
// each "error" attribute.
func WrapLogger(logger *slog.Logger) *slog.Logger {
	return slog.New(handler{logger.Handler()})
}

type handler struct {
	slog.Handler
}

func (h handler) Handle(ctx context.Context, record slog.Record) error {
	redacted := slog.NewRecord(record.Time, record.Level, record.Message, record.PC)
	for attribute := range record.Attrs {
		redacted.AddAttrs(redactAttribute(attribute))
	}
	return h.Handler.Handle(ctx, redacted)
}

func (h handler) WithAttrs(attributes []slog.Attr) slog.Handler {
	redacted := make([]slog.Attr, len(attributes))
	for index, attribute := range attributes {
		redacted[index] = redactAttribute(attribute)
	}
	return handler{h.Handler.WithAttrs(redacted)}
}

func (h handler) WithGroup(name string) slog.Handler {
	return handler{h.Handler.WithGroup(name)}
}

func redactAttribute(attribute slog.Attr) slog.Attr {
	if attribute.Key != errorKey {
		return attribute
	}
	text := jwtPattern.ReplaceAllString(attribute.Value.String(), replacement)
	text = dietPattern.ReplaceAllString(text, replacement)
	return slog.String(errorKey, dottedNumberPattern.ReplaceAllStringFunc(text, redactCoordinate))
}

func redactCoordinate(dottedNumber string) string {
	if strings.Count(dottedNumber, ".") > 1 {
		return dottedNumber
	}
	return replacement
}

// compileDietPattern matches each diet in any case, with any separator between its words.
func compileDietPattern() *regexp.Regexp {
	separatorReplacer := strings.NewReplacer("_", ".?", "-", ".?")
	var alternatives []string
	for _, name := range diet.ListAll() {
		alternatives = append(alternatives, separatorReplacer.Replace(string(name)))
	}
	return regexp.MustCompile("(?i)" + strings.Join(alternatives, "|"))
}
