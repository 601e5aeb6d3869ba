// Package review orders a place's reviews and derives what is shown beside them.
package review

import (
	"slices"
	"strings"
	"unicode"

	"sumac/internal/diet"
	"sumac/internal/place"
)

// Ranked is a review with the diets that its text names, favourably or not.
type Ranked struct {
	place.Review
	MentionedDiets []diet.Diet
}

// RankByDietMention returns the reviews that mention a diet, then the others with text, then those
// without, each in the provider's order. The order must not depend on the request: a free caller
// could otherwise vary it to read every locked review.
func RankByDietMention(reviews []place.Review) []Ranked {
	var withMention, withText, withoutText []Ranked
	for _, source := range reviews {
		ranked := Ranked{Review: source, MentionedDiets: diet.FindMentions(source.Text)}
		switch {
		case len(ranked.MentionedDiets) > 0:
			withMention = append(withMention, ranked)
		case source.Text != "":
			withText = append(withText, ranked)
		default:
			withoutText = append(withoutText, ranked)
		}
	}
	return slices.Concat(withMention, withText, withoutText)
}

// ExtractInitials returns the first letters of the first and last words of name, in upper case.
func ExtractInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		characters := []rune(word)
		if index := slices.IndexFunc(characters, unicode.IsLetter); index >= 0 {
			initials = append(initials, unicode.ToUpper(characters[index]))
		}
	}
	if len(initials) > 2 {
		initials = []rune{initials[0], initials[len(initials)-1]}
	}
	return string(initials)
}
