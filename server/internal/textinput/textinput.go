// Package textinput trims and validates the text that users and operators type.
package textinput

import (
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"
)

// TrimAndCheckLength returns text without surrounding spaces, or an error if more than maxLength
// characters remain.
func TrimAndCheckLength(text string, maxLength int) (string, error) {
	trimmed := strings.TrimSpace(text)
	if length := utf8.RuneCountInString(trimmed); length > maxLength {
		return "", fmt.Errorf("has %d characters after trimming, expected at most %d", length, maxLength)
	}
	return trimmed, nil
}

// IsEmailAddress reports whether text is an email address without a display name.
func IsEmailAddress(text string) bool {
	parsed, err := mail.ParseAddress(text)
	return err == nil && parsed.Address == text
}
