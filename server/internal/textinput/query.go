package textinput

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	minQueryLength = 2
	maxQueryLength = 80
)

// Query is a typed name of a city or a restaurant that ParseQuery has validated.
type Query string

// ParseQuery trims text, collapses its spaces and checks its length in characters. Case and accents
// are kept: the provider ignores them where they do not distinguish two names.
func ParseQuery(text string) (Query, error) {
	// NFC makes a letter with a combining accent count as one character.
	text = norm.NFC.String(strings.Join(strings.Fields(text), " "))
	if length := utf8.RuneCountInString(text); length < minQueryLength || length > maxQueryLength {
		return "", fmt.Errorf("length after trimming is %d, expected %d to %d characters",
			length, minQueryLength, maxQueryLength)
	}
	return Query(text), nil
}
