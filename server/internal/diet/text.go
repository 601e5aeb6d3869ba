package diet

import "slices"

// FindMentions returns the diets that text refers to, favourably or not. It serves to highlight
// reviews and is never a signal. The result is never nil.
func FindMentions(text string) []Diet {
	tokens := tokenizeText(text)
	return filterDiets(func(diet Diet) bool {
		return slices.ContainsFunc(tokens, func(candidate token) bool { return candidate.diet == diet })
	})
}

// findStatedDiets returns the diets that one text of evidence states and none denies.
func findStatedDiets(evidence Evidence) []Diet {
	titleMentions := slices.Concat(parseMentions(evidence.Name), parseMentions(evidence.TypeLabel))
	summaryMentions := parseMentions(evidence.Summary)
	allMentions := slices.Concat(titleMentions, summaryMentions)

	return filterDiets(func(diet Diet) bool {
		isStated := hasMention(titleMentions, diet, isTitleStatement) ||
			hasMention(summaryMentions, diet, isSummaryStatement)
		return isStated && !hasMention(allMentions, diet, mention.isDenied)
	})
}

func hasMention(mentions []mention, diet Diet, predicate func(mention) bool) bool {
	return slices.ContainsFunc(mentions, func(candidate mention) bool {
		return candidate.term.diet == diet && predicate(candidate)
	})
}

// isTitleStatement is the rule for a name or a type label, which describes the place by nature.
func isTitleStatement(candidate mention) bool {
	return candidate.isAffirmed() && !candidate.describesProduct()
}

// isSummaryStatement excludes AlcoholFree, which in a summary usually describes some of the drinks.
func isSummaryStatement(candidate mention) bool {
	return candidate.term.role == roleTerm && candidate.term.diet != AlcoholFree &&
		candidate.isAffirmed() && candidate.describesPlaceOrFood()
}
