// Package textnorm folds the spelling variants of a text into one form for comparison.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	kanaVoicedMark     = '\u3099'
	kanaSemiVoicedMark = '\u309A'
	arabicTatweel      = '\u0640'
)

// variantReplacer maps the variants that have no Unicode decomposition.
var variantReplacer = strings.NewReplacer(
	"ı", "i", "ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ς", "σ",
	"ٱ", "ا", "ى", "ي", "ی", "ي", "ک", "ك", "ة", "ه",
	"‘", "'", "’", "'", "ʼ", "'", "`", "'", "‐", "-",
)

// Fold returns text in lower case and standard width, without accents, Arabic diacritics or
// invisible characters, trimmed and with single spaces. Japanese voicing marks are kept, because
// they distinguish words. The result is a comparison key and is not meant for display.
func Fold(text string) string {
	stripped := strings.Map(foldRune, norm.NFKD.String(text))
	composed := norm.NFC.String(variantReplacer.Replace(stripped))
	return strings.Join(strings.Fields(composed), " ")
}

// foldRune returns the lower case of char, or -1 when char is to be dropped.
func foldRune(char rune) rune {
	if char == kanaVoicedMark || char == kanaSemiVoicedMark {
		return char
	}
	// Marks of one script, such as Thai and Devanagari vowels, are part of the spelling.
	isDiacritic := unicode.Is(unicode.Mn, char) &&
		unicode.In(char, unicode.Inherited, unicode.Arabic, unicode.Hebrew)
	if isDiacritic || char == arabicTatweel || unicode.Is(unicode.Cf, char) {
		return -1
	}
	return unicode.ToLower(char)
}
