package diet

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

func samplePhrases() *rapid.Generator[string] {
	phrases := []string{",", ".", "(", ")", "?"}
	visitPhrases(func(phrase string, _ entry) { phrases = append(phrases, phrase) })
	slices.Sort(phrases)
	return rapid.SampledFrom(phrases)
}

func drawText(t *rapid.T) string {
	terms := rapid.Map(rapid.SampledFrom(ListAll()), formatAdjective)
	return strings.Join(rapid.SliceOfN(rapid.OneOf(terms, samplePhrases()), 0, 8).Draw(t, "phrases"), " ")
}

func formatAdjective(diet Diet) string { return strings.ReplaceAll(string(diet), "_", "-") }

func drawAdjectiveList(t *rapid.T) (text string, diets []Diet) {
	summaryDiets := filterDiets(func(diet Diet) bool { return diet != AlcoholFree })
	diets = rapid.SliceOfNDistinct(rapid.SampledFrom(summaryDiets), 1, -1, rapid.ID).Draw(t, "diets")
	parts := []string{formatAdjective(diets[0])}
	for _, diet := range diets[1:] {
		joiner := rapid.SampledFrom([]string{", ", " or ", " and ", ", and ", " & ", "/"}).Draw(t, "joiner")
		parts = append(parts, joiner, formatAdjective(diet))
	}
	return strings.Join(parts, ""), diets
}

func TestStatementCoversEveryListItem(t *testing.T) {
	templates := []string{"Cafe with %s options.", "Serves %s dishes.", "The menu is %s.", "A %s bakery"}
	propertytest.CheckProperty(t, func(t *rapid.T) {
		list, diets := drawAdjectiveList(t)
		summary := fmt.Sprintf(rapid.SampledFrom(templates).Draw(t, "template"), list)
		assert.ElementsMatch(t, diets, detectInSummary(summary), summary)
	})
}

func TestCancellationCoversEveryListItem(t *testing.T) {
	templates := []string{
		"Cafe with no %s options.", "%s dishes are not available.", "Formerly a %s deli.", "%s-style deli",
		"Bar with %s wines.", "Pas de plats %s.", "%s yemek yok.", "%sメニューはありません。", "مطعم غير %s",
	}
	propertytest.CheckProperty(t, func(t *rapid.T) {
		list, _ := drawAdjectiveList(t)
		text := fmt.Sprintf(rapid.SampledFrom(templates).Draw(t, "template"), list)
		assert.Empty(t, DetectSignals(Evidence{Name: text, Summary: text}), text)
	})
}

func TestEveryStatedDietIsAlsoMentioned(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		text := drawText(t) + " " + rapid.String().Draw(t, "suffix")
		assert.Subset(t, FindMentions(text), DetectSignals(Evidence{Name: text, Summary: text}), text)
	})
}

func TestCaseAndSpacingDoNotChangeSignals(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		text := drawText(t)
		retyped := strings.ToUpper(strings.ReplaceAll(text, " ", " \u00a0"))
		assert.Equal(t, detectInName(text), detectInName(retyped), text)
	})
}
