package diet

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryPhraseHasOneMeaningAcrossLanguages(t *testing.T) {
	meaningByKey := map[string]entry{}
	visitPhrases(func(phrase string, meaning entry) {
		key := strings.Join(splitUnits(phrase), " ")
		if earlier, isRepeated := meaningByKey[key]; isRepeated {
			assert.Equal(t, earlier, meaning, phrase)
		}
		meaningByKey[key] = meaning
	})
}

func TestEveryLanguageHasTermsForEveryDiet(t *testing.T) {
	for index, language := range vocabularies {
		for _, diet := range ListAll() {
			assert.NotEmpty(t, language.terms[roleTerm][diet], "vocabularies[%d], %s", index, diet)
		}
	}
}

func TestEveryTermAsNameStatesOnlyItsDiet(t *testing.T) {
	visitPhrases(func(phrase string, meaning entry) {
		if meaning.role == roleTerm {
			assert.Equal(t, []Diet{meaning.diet}, detectInName(phrase), phrase)
		}
	})
}
