package textnorm

import (
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

var multilingualText = rapid.StringOf(rapid.RuneFrom([]rune(" \t-'\u0301\u3099"),
	unicode.Latin, unicode.Arabic, unicode.Hiragana, unicode.Katakana, unicode.Han))

func TestFold(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"empty", "", ""},
		{"upper case", "ISTANBUL", "istanbul"},
		{"dotted capital I", "İstanbul", "istanbul"},
		{"dotless i", "Diyarbakır", "diyarbakir"},
		{"accents", "São Paulo", "sao paulo"},
		{"letters without a decomposition", "Łódź Tromsø Gießen Œuf", "lodz tromso giessen oeuf"},
		{"spaces", " New\u00a0\t York\u3000", "new york"},
		{"curly apostrophe", "L’Aquila", "l'aquila"},
		{"invisible characters", "\u200fPa\u00adris\u200b", "paris"},
		{"full width", "ＴＯＫＹＯ１", "tokyo1"},
		{"half-width kana", "ｳﾞｨｰｶﾞﾝ", "ヴィーガン"},
		{"voicing marks survive", "ハバパ ぎんざ", "ハバパ ぎんざ"},
		{"ideographs and Hangul survive", "東京 서울", "東京 서울"},
		{"Thai vowels survive", "กรุงเทพ", "กรุงเทพ"},
		{"Arabic diacritics and tatweel", "حَـــلَال", "حلال"},
		{"Arabic letter variants", "أبو ظبى الشارقة", "ابو ظبي الشارقه"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, Fold(testCase.text))
		})
	}
}

func TestFoldIsIdempotent(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		folded := Fold(multilingualText.Draw(t, "text"))
		assert.Equal(t, folded, Fold(folded))
	})
}

func TestFoldIgnoresUnicodeComposition(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		text := multilingualText.Draw(t, "text")
		assert.Equal(t, Fold(norm.NFC.String(text)), Fold(norm.NFD.String(text)))
	})
}
