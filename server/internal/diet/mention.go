package diet

import "slices"

var (
	joinerRoles   = []role{roleConjunction, roleSeparator}
	listItemRoles = []role{roleTerm, roleInformalTerm, roleRelatedTerm, roleModifier}
	nounRoles     = []role{roleSubject, roleGeneric, roleProduct, roleUnrelated}
)

// mention is one use of a diet term. The term stands in a list of adjectives that share their
// context: in "no vegan or gluten-free options", both terms are between "no" and "options".
type mention struct {
	term token
	// before and after hold the rest of the sentence on each side of the list.
	before, after tokenSequence
	// previous is the token just before term, which may be part of the list.
	previous   token
	isQuestion bool
}

// tokenSequence holds the tokens on one side of a mention, nearest first.
type tokenSequence []token

// parseMentions returns the uses of roleTerm and roleInformalTerm phrases in text.
func parseMentions(text string) []mention {
	var mentions []mention
	tokens := append(tokenizeText(text), token{entry: entry{role: roleSentenceEnd}})
	sentenceStart := 0
	for index, current := range tokens {
		if current.hasRole(roleSentenceEnd, roleQuestionEnd) {
			mentions = append(mentions, parseSentence(tokens[sentenceStart:index], current.role == roleQuestionEnd)...)
			sentenceStart = index + 1
		}
	}
	return mentions
}

func parseSentence(sentence tokenSequence, isQuestion bool) []mention {
	reversed := slices.Clone(sentence)
	slices.Reverse(reversed)

	var mentions []mention
	for index, current := range sentence {
		if current.hasRole(roleTerm, roleInformalTerm) {
			preceding := reversed[len(sentence)-index:]
			mentions = append(mentions, mention{
				term:       current,
				before:     preceding.skipListItems(),
				after:      sentence[index+1:].skipListItems(),
				previous:   preceding.getFirst(),
				isQuestion: isQuestion,
			})
		}
	}
	return mentions
}

// getFirst returns the nearest token, or a roleSentenceEnd token when s is empty.
func (s tokenSequence) getFirst() token {
	if len(s) == 0 {
		return token{entry: entry{role: roleSentenceEnd}}
	}
	return s[0]
}

func (s tokenSequence) startsWith(roles ...role) bool { return s.getFirst().hasRole(roles...) }

func (s tokenSequence) containsRole(roles ...role) bool { return len(s.skipUntil(roles...)) > 0 }

// skipWhile returns s from its first token that has none of roles.
func (s tokenSequence) skipWhile(roles ...role) tokenSequence {
	for len(s) > 0 && s[0].hasRole(roles...) {
		s = s[1:]
	}
	return s
}

// skipUntil returns s from its first token that has one of roles.
func (s tokenSequence) skipUntil(roles ...role) tokenSequence {
	for len(s) > 0 && !s[0].hasRole(roles...) {
		s = s[1:]
	}
	return s
}

// takeUntil returns the tokens that skipUntil skips.
func (s tokenSequence) takeUntil(roles ...role) tokenSequence {
	return s[:len(s)-len(s.skipUntil(roles...))]
}

// skipListItems returns s after the last item of the adjective list that it continues.
func (s tokenSequence) skipListItems() tokenSequence {
	for {
		rest := s.skipWhile(joinerRoles...)
		if !rest.startsWith(listItemRoles...) {
			return s
		}
		s = rest[1:]
	}
}
