package diet

import (
	"strings"

	"sumac/internal/textnorm"
)

// FindMentions returns the diets that text names, favourably or not. The result is never nil.
func FindMentions(text string) []Diet {
	return filterDiets(func(diet Diet) bool { return containsPhrase(text, string(diet)) })
}

func findTitleDiets(title string) []Diet {
	for _, blocker := range []string{"no", "non", "not", "style", "salt"} {
		if containsPhrase(title, blocker) {
			return nil
		}
	}
	return FindMentions(title)
}

func findSummaryDiets(summary string) []Diet { return findTitleDiets(summary) }

var separatorReplacer = strings.NewReplacer("-", " ", "_", " ", ",", " ", ".", " ")

func containsPhrase(text, phrase string) bool {
	return strings.Contains(separatorReplacer.Replace(" "+textnorm.Fold(text)+" "), separatorReplacer.Replace(" "+phrase+" "))
}
