package diet

import "slices"

const minWholeMenuAnswers = 3

// FindPrimaryDiet returns the diet of the whole menu that Google's primaryType states, or "".
func FindPrimaryDiet(primaryType string) Diet {
	for _, diet := range []Diet{Vegan, Vegetarian} {
		if slices.Contains(googleTypes[diet], primaryType) {
			return diet
		}
	}
	return ""
}

// NeedsVotesToBeDedicated reports whether no primary type makes a tag of d dedicated.
func (d Diet) NeedsVotesToBeDedicated() bool { return !isDedicatedByProvider(d, Vegan, nil) }

func isDedicatedByVotes(counts VoteCounts) bool {
	return counts.State() != Disputed &&
		counts.WholeMenuCount >= minWholeMenuAnswers && counts.WholeMenuCount > counts.PartialMenuCount
}

// isDedicatedByProvider follows impliedBy, since a wholly vegan menu is also wholly vegetarian.
func isDedicatedByProvider(diet, primaryDiet Diet, votes map[Diet]VoteCounts) bool {
	counts := votes[diet]
	if counts.PartialMenuCount > counts.WholeMenuCount || counts.RejectCount > counts.ConfirmCount {
		return false
	}
	source, isImplied := impliedBy[diet]
	return diet == primaryDiet || (isImplied && isDedicatedByProvider(source, primaryDiet, votes))
}
