package diet

import "strings"

// entry is the meaning of one phrase. diet is empty unless the phrase refers to one.
type entry struct {
	role role
	diet Diet
}

// lexicon indexes every vocabulary. A key is a phrase's units, joined by spaces.
type lexicon struct {
	phrases map[string]entry
	// prefixes holds the keys that a longer phrase starts with.
	prefixes map[string]bool
	stems    map[string]entry
}

// A text's language is unknown, and names mix languages, so one lexicon serves them all.
var sharedLexicon = buildLexicon()

func buildLexicon() lexicon {
	index := lexicon{phrases: map[string]entry{}, prefixes: map[string]bool{}, stems: map[string]entry{}}
	visitPhrases(index.addPhrase)
	return index
}

// visitPhrases calls visit with every phrase of every vocabulary.
func visitPhrases(visit func(phrase string, meaning entry)) {
	visitList := func(list string, meaning entry) {
		for pattern := range strings.SplitSeq(list, ",") {
			base, suffixes, hasSuffixes := strings.Cut(strings.TrimSpace(pattern), "(")
			visit(base, meaning)
			if hasSuffixes {
				for suffix := range strings.SplitSeq(strings.TrimSuffix(suffixes, ")"), "|") {
					visit(base+suffix, meaning)
				}
			}
		}
	}
	for _, language := range vocabularies {
		for termRole, listsByDiet := range language.terms {
			for diet, list := range listsByDiet {
				visitList(list, entry{role: termRole, diet: diet})
			}
		}
		for wordRole, list := range language.words {
			visitList(list, entry{role: wordRole})
		}
	}
}

func (l lexicon) addPhrase(phrase string, meaning entry) {
	units := splitUnits(phrase)
	if strings.HasSuffix(phrase, "*") {
		l.stems[units[0]] = meaning
		return
	}
	l.phrases[strings.Join(units, " ")] = meaning
	for unitCount := 1; unitCount < len(units); unitCount++ {
		l.prefixes[strings.Join(units[:unitCount], " ")] = true
	}
}

// matchPhrase returns the longest phrase that units starts with. unitCount is 0 without a match.
func (l lexicon) matchPhrase(units []string) (meaning entry, unitCount int) {
	for index := range units {
		key := strings.Join(units[:index+1], " ")
		if candidate, isKnown := l.phrases[key]; isKnown {
			meaning, unitCount = candidate, index+1
		}
		if !l.prefixes[key] {
			break
		}
	}
	return meaning, unitCount
}

// matchStem returns the meaning of the longest stem that word starts with, else roleUnknown.
func (l lexicon) matchStem(word string) entry {
	for length := len(word); length > 0; length-- {
		if meaning, isKnown := l.stems[word[:length]]; isKnown {
			return meaning
		}
	}
	return entry{role: roleUnknown}
}
