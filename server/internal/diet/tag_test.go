package diet

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

type votesByDiet = map[Diet]VoteCounts

func TestStateFollowsThresholds(t *testing.T) {
	for counts, expected := range map[VoteCounts]State{
		{0, 0}: Unverified,
		{4, 0}: Unverified,
		{5, 0}: Verified,
		{5, 1}: Verified,
		{5, 2}: Unverified,
		{6, 2}: Verified,
		{0, 2}: Unverified,
		{0, 3}: Disputed,
		{3, 3}: Unverified,
		{5, 6}: Disputed,
	} {
		assert.Equal(t, expected, counts.State(), "%+v", counts)
	}
}

func TestListMatches(t *testing.T) {
	disputed := VoteCounts{RejectCount: 3}
	testCases := []struct {
		name     string
		stated   []Diet
		votes    votesByDiet
		expected []Diet
	}{
		{"no evidence matches nothing", nil, nil, []Diet{}},
		{"vegan implies three diets", []Diet{Vegan}, nil, []Diet{Vegan, Vegetarian, Pescatarian, DairyFree}},
		{"vegetarian implies only pescatarian", []Diet{Vegetarian}, nil, []Diet{Vegetarian, Pescatarian}},
		{"halal and kosher imply nothing", []Diet{Halal, Kosher}, nil, []Diet{Halal, Kosher}},
		{"one confirmation matches", nil, votesByDiet{Kosher: {1, 2}}, []Diet{Kosher}},
		{"a rejection alone does not match", nil, votesByDiet{Kosher: {0, 1}}, []Diet{}},
		{"votes imply nothing", nil, votesByDiet{Vegan: {9, 0}}, []Diet{Vegan}},
		{"a dispute overrides the provider", []Diet{Halal}, votesByDiet{Halal: disputed}, []Diet{}},
		{"a disputed source implies nothing", []Diet{Vegan}, votesByDiet{Vegan: disputed}, []Diet{}},
		{"a dispute breaks a chain of implications", []Diet{Vegan}, votesByDiet{Vegetarian: disputed}, []Diet{Vegan, DairyFree}},
		{"a stated diet survives a disputed source", []Diet{Vegan, DairyFree}, votesByDiet{Vegan: disputed}, []Diet{DairyFree}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ListMatches(BuildTags(testCase.stated, testCase.votes)))
		})
	}
}

func TestDisputedTagKeepsItsEvidence(t *testing.T) {
	tags := BuildTags([]Diet{Halal}, votesByDiet{Halal: {1, 4}})

	assert.Equal(t, []Tag{{Diet: Halal, ProviderSignal: true, ConfirmCount: 1, RejectCount: 4, State: Disputed}}, tags)
}

func TestZeroCountsGiveNoTag(t *testing.T) {
	assert.Equal(t, []Tag{}, BuildTags(nil, votesByDiet{Halal: {}}))
}

func TestRejectionNeverAddsMatch(t *testing.T) {
	diets := rapid.SampledFrom(ListAll())
	voteCounts := rapid.Custom(func(t *rapid.T) VoteCounts {
		return VoteCounts{rapid.IntRange(0, 7).Draw(t, "confirmCount"), rapid.IntRange(0, 7).Draw(t, "rejectCount")}
	})
	propertytest.CheckProperty(t, func(t *rapid.T) {
		stated := rapid.SliceOf(diets).Draw(t, "stated")
		votes := rapid.MapOf(diets, voteCounts).Draw(t, "votes")
		matchesBefore := ListMatches(BuildTags(stated, votes))

		rejected := diets.Draw(t, "rejected")
		votes[rejected] = VoteCounts{votes[rejected].ConfirmCount, votes[rejected].RejectCount + 1}

		assert.Subset(t, matchesBefore, ListMatches(BuildTags(stated, votes)))
	})
}
