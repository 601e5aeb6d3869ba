package diet

import (
	"slices"
	"time"
)

// State is the verdict of diners' votes on a tag.
type State string

// The states of a tag.
const (
	Unverified State = "unverified"
	Verified   State = "verified"
	Disputed   State = "disputed"
)

const (
	minConfirmsToVerify  = 5
	minConfirmsPerReject = 3
	minRejectsToDispute  = 3
)

// impliedBy maps a diet to the stricter diet whose provider signal also counts for it.
var impliedBy = map[Diet]Diet{Vegetarian: Vegan, DairyFree: Vegan, Pescatarian: Vegetarian}

// VoteCounts are the votes on one diet at one place. They are stored under their JSON names.
type VoteCounts struct {
	ConfirmCount int `json:"confirmCount,omitempty"`
	RejectCount  int `json:"rejectCount,omitempty"`
	// WholeMenuCount and PartialMenuCount are the confirmations that answered yes and no to whether
	// the whole menu suits the diet.
	WholeMenuCount   int `json:"wholeMenuCount,omitempty"`
	PartialMenuCount int `json:"partialMenuCount,omitempty"`
	// LastConfirmedOn is midnight UTC on the day of the latest confirmation, or zero.
	LastConfirmedOn time.Time `json:"lastConfirmedOn,omitzero"`
}

// State returns the verdict that the counts give.
func (v VoteCounts) State() State {
	switch {
	case v.ConfirmCount >= minConfirmsToVerify && v.ConfirmCount >= minConfirmsPerReject*v.RejectCount:
		return Verified
	case v.RejectCount >= minRejectsToDispute && v.RejectCount > v.ConfirmCount:
		return Disputed
	default:
		return Unverified
	}
}

// Tag is what is known about one diet at one place.
type Tag struct {
	Diet Diet
	// ProviderSignal means that the provider's data states or implies Diet.
	ProviderSignal bool
	ConfirmCount   int
	RejectCount    int
	State          State
	// IsMatch means that a search for Diet includes the place.
	IsMatch bool
	// IsMixed means that there are votes of both kinds, and that they give no verdict.
	IsMixed bool
	// IsDedicated means that the whole menu suits Diet.
	IsDedicated     bool
	LastConfirmedOn time.Time
}

// BuildTags returns a tag for each diet that has a provider signal or a vote. statedDiets is the
// result of DetectSignals, primaryDiet that of FindPrimaryDiet, and votes may be nil. The result is
// never nil.
func BuildTags(statedDiets []Diet, primaryDiet Diet, votes map[Diet]VoteCounts) []Tag {
	tags := []Tag{}
	for _, diet := range ListAll() {
		counts := votes[diet]
		hasSignal := hasProviderSignal(diet, statedDiets, votes)
		if !hasSignal && counts == (VoteCounts{}) {
			continue
		}
		tags = append(tags, Tag{
			Diet:            diet,
			ProviderSignal:  hasSignal,
			ConfirmCount:    counts.ConfirmCount,
			RejectCount:     counts.RejectCount,
			State:           counts.State(),
			IsMatch:         counts.State() != Disputed && (hasSignal || counts.ConfirmCount > 0),
			IsMixed:         counts.State() == Unverified && counts.ConfirmCount > 0 && counts.RejectCount > 0,
			IsDedicated:     isDedicatedByVotes(counts) || (hasSignal && isDedicatedByProvider(diet, primaryDiet, votes)),
			LastConfirmedOn: counts.LastConfirmedOn,
		})
	}
	return tags
}

// ListMatches returns the diets whose searches include a place with tags. The result is never nil.
func ListMatches(tags []Tag) []Diet {
	return ListTagged(tags, func(tag Tag) bool { return tag.IsMatch })
}

// ListTagged returns the diets of the tags that satisfy predicate. The result is never nil.
func ListTagged(tags []Tag, predicate func(Tag) bool) []Diet {
	return filterDiets(func(diet Diet) bool {
		return slices.ContainsFunc(tags, func(tag Tag) bool { return tag.Diet == diet && predicate(tag) })
	})
}

func hasProviderSignal(diet Diet, statedDiets []Diet, votes map[Diet]VoteCounts) bool {
	if slices.Contains(statedDiets, diet) {
		return true
	}
	source, isImplied := impliedBy[diet]
	return isImplied && votes[source].State() != Disputed && hasProviderSignal(source, statedDiets, votes)
}
