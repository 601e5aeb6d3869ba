package diet

import "slices"

// Evidence is the provider's data that can state a diet. A nil boolean is unknown, not false.
type Evidence struct {
	Name string
	// TypeLabel is Google's googleMapsTypeLabel.
	TypeLabel string
	// Summary is Google's editorialSummary.
	Summary string
	// Types are Google's place types, the primary one included.
	Types                []string
	ServesVegetarianFood *bool
	ServesBeer           *bool
	ServesWine           *bool
	ServesCocktails      *bool
}

// DetectSignals returns the diets that evidence states directly; BuildTags adds the implied ones.
// The result is never nil.
func DetectSignals(evidence Evidence) []Diet {
	textDiets := findStatedDiets(evidence)
	alcoholFlags := []*bool{evidence.ServesBeer, evidence.ServesWine, evidence.ServesCocktails}

	return filterDiets(func(diet Diet) bool {
		isStated := slices.Contains(textDiets, diet) || hasDietType(evidence.Types, diet)
		if diet == AlcoholFree {
			hasEveryFlag := !slices.Contains(alcoholFlags, nil)
			return (isStated || hasEveryFlag) && !slices.ContainsFunc(alcoholFlags, isTrue)
		}
		return isStated || (diet == Vegetarian && isTrue(evidence.ServesVegetarianFood))
	})
}

func hasDietType(types []string, diet Diet) bool {
	return slices.ContainsFunc(googleTypes[diet], func(dietType string) bool {
		return slices.Contains(types, dietType)
	})
}

func isTrue(flag *bool) bool { return flag != nil && *flag }
