package diet

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"sumac/internal/textnorm"
)

var (
	// unitPattern matches a number or a word, else one Japanese character or symbol. Apostrophes
	// and hyphens only separate words, but a hyphen between spaces is a symbol.
	unitPattern = regexp.MustCompile(`\pN+|[^\pN\pP\pS\pZ\p{Han}\p{Hiragana}\p{Katakana}ー]+| [-–] |[^ '–-]`)
	// arabicCliticPattern matches a word with "and" (group 1) or the definite article attached.
	arabicCliticPattern = regexp.MustCompile(`^(?:(و)|بال|ال|لل)(..+)$`)
)

// token is one phrase of a text.
type token struct {
	entry
	text string
}

func (t token) hasRole(roles ...role) bool { return slices.Contains(roles, t.role) }

// tokenizeText splits text into the longest known phrases and the unknown words between them.
func tokenizeText(text string) []token {
	var tokens []token
	for units := splitUnits(text); len(units) > 0; {
		meaning, unitCount := sharedLexicon.matchPhrase(units)
		if unitCount == 0 {
			meaning, unitCount = classifyUnit(units[0]), 1
		}
		next := token{meaning, strings.Join(units[:unitCount], " ")}
		units = units[unitCount:]
		// A run of unknown Japanese characters counts as one word.
		if len(tokens) == 0 || !isUnknownJapanese(next) || !isUnknownJapanese(tokens[len(tokens)-1]) {
			tokens = append(tokens, next)
		}
	}
	distributeFreeSuffix(tokens)
	return tokens
}

// splitUnits folds text and splits it into the units that phrases consist of.
func splitUnits(text string) []string {
	var units []string
	for _, unit := range unitPattern.FindAllString(textnorm.Fold(text), -1) {
		units = appendUnit(units, unit)
	}
	return units
}

func appendUnit(units []string, unit string) []string {
	groups := arabicCliticPattern.FindStringSubmatch(unit)
	if groups == nil {
		return append(units, unit)
	}
	if conjunction := groups[1]; conjunction != "" {
		units = append(units, conjunction)
	}
	return appendUnit(units, groups[2])
}

// classifyUnit returns the meaning of a unit that starts no listed phrase.
func classifyUnit(unit string) entry {
	if symbolRole, isListed := symbolRoles[unit]; isListed {
		return entry{role: symbolRole}
	}
	if strings.ContainsFunc(unit, func(char rune) bool { return unicode.In(char, unicode.P, unicode.S) }) {
		return entry{role: roleSeparator}
	}
	if turkishNegativeVerb.MatchString(unit) {
		return entry{role: roleTrailingNegator}
	}
	return sharedLexicon.matchStem(unit)
}

func isUnknownJapanese(candidate token) bool {
	return candidate.role == roleUnknown && strings.ContainsFunc(candidate.text, func(char rune) bool {
		return char == 'ー' || unicode.In(char, unicode.Han, unicode.Hiragana, unicode.Katakana)
	})
}

// distributeFreeSuffix rewrites "gluten-, nut- and dairy-free" as if each item ended in "-free".
func distributeFreeSuffix(tokens []token) {
	const suffix = " free"
	isBeforeSuffix := false
	for index, current := range slices.Backward(tokens) {
		switch {
		case isBeforeSuffix && current.role == roleAllergen:
			tokens[index].entry = sharedLexicon.phrases[current.text+suffix]
		case !current.hasRole(roleConjunction, roleSeparator):
			isBeforeSuffix = strings.HasSuffix(current.text, suffix)
		}
	}
}
