package diet

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

type votesByDiet = map[Diet]VoteCounts

func buildCounts(confirmCount, rejectCount int) VoteCounts {
	return VoteCounts{ConfirmCount: confirmCount, RejectCount: rejectCount}
}

func TestStateFollowsThresholds(t *testing.T) {
	for counts, expected := range map[VoteCounts]State{
		buildCounts(0, 0): Unverified,
		buildCounts(4, 0): Unverified,
		buildCounts(5, 0): Verified,
		buildCounts(5, 1): Verified,
		buildCounts(5, 2): Unverified,
		buildCounts(6, 2): Verified,
		buildCounts(0, 2): Unverified,
		buildCounts(0, 3): Disputed,
		buildCounts(3, 3): Unverified,
		buildCounts(5, 6): Disputed,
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
		{"one confirmation matches", nil, votesByDiet{Kosher: buildCounts(1, 2)}, []Diet{Kosher}},
		{"a rejection alone does not match", nil, votesByDiet{Kosher: buildCounts(0, 1)}, []Diet{}},
		{"votes imply nothing", nil, votesByDiet{Vegan: buildCounts(9, 0)}, []Diet{Vegan}},
		{"a dispute overrides the provider", []Diet{Halal}, votesByDiet{Halal: disputed}, []Diet{}},
		{"a disputed source implies nothing", []Diet{Vegan}, votesByDiet{Vegan: disputed}, []Diet{}},
		{"a dispute breaks a chain of implications", []Diet{Vegan}, votesByDiet{Vegetarian: disputed}, []Diet{Vegan, DairyFree}},
		{"a stated diet survives a disputed source", []Diet{Vegan, DairyFree}, votesByDiet{Vegan: disputed}, []Diet{DairyFree}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ListMatches(BuildTags(testCase.stated, "", testCase.votes)))
		})
	}
}

func TestDisputedTagKeepsItsEvidence(t *testing.T) {
	tags := BuildTags([]Diet{Halal}, "", votesByDiet{Halal: buildCounts(1, 4)})

	assert.Equal(t, []Tag{{Diet: Halal, ProviderSignal: true, ConfirmCount: 1, RejectCount: 4, State: Disputed}}, tags)
}

func TestZeroCountsGiveNoTag(t *testing.T) {
	assert.Equal(t, []Tag{}, BuildTags(nil, "", votesByDiet{Halal: {}}))
}

func TestRejectionNeverAddsMatch(t *testing.T) {
	diets := rapid.SampledFrom(ListAll())
	voteCounts := rapid.Custom(func(t *rapid.T) VoteCounts {
		return buildCounts(rapid.IntRange(0, 7).Draw(t, "confirmCount"), rapid.IntRange(0, 7).Draw(t, "rejectCount"))
	})
	propertytest.CheckProperty(t, func(t *rapid.T) {
		stated := rapid.SliceOf(diets).Draw(t, "stated")
		votes := rapid.MapOf(diets, voteCounts).Draw(t, "votes")
		matchesBefore := ListMatches(BuildTags(stated, "", votes))

		rejected := diets.Draw(t, "rejected")
		votes[rejected] = buildCounts(votes[rejected].ConfirmCount, votes[rejected].RejectCount+1)

		assert.Subset(t, matchesBefore, ListMatches(BuildTags(stated, "", votes)))
	})
}

func TestTagIsMixedWhenBothKindsOfVoteGiveNoVerdict(t *testing.T) {
	for counts, expected := range map[VoteCounts]bool{
		buildCounts(1, 1): true,
		buildCounts(5, 2): true,
		buildCounts(4, 0): false,
		buildCounts(0, 2): false,
		buildCounts(6, 2): false,
		buildCounts(1, 3): false,
	} {
		assert.Equal(t, expected, BuildTags(nil, "", votesByDiet{Halal: counts})[0].IsMixed, "%+v", counts)
	}
}
