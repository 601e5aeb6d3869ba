package place

import (
	"strings"
	"unicode"

	"sumac/internal/textnorm"
)

// FoldName returns the words of name for comparison: folded, without punctuation or symbols, and
// separated by single spaces. "Joe’s Café" gives "joes cafe".
func FoldName(name string) string {
	words := strings.FieldsFunc(strings.ReplaceAll(textnorm.Fold(name), "'", ""), func(char rune) bool {
		return !unicode.In(char, unicode.Letter, unicode.Number, unicode.Mark)
	})
	return strings.Join(words, " ")
}
