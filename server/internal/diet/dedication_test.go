package diet

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

func buildAnswers(wholeMenuCount, partialMenuCount, rejectCount int) VoteCounts {
	return VoteCounts{
		ConfirmCount: wholeMenuCount + partialMenuCount, RejectCount: rejectCount,
		WholeMenuCount: wholeMenuCount, PartialMenuCount: partialMenuCount,
	}
}

func isDedicated(tag Tag) bool { return tag.IsDedicated }

func TestOnlyTheVeganAndVegetarianTypesArePrimaryDiets(t *testing.T) {
	for primaryType, expected := range map[string]Diet{
		"vegan_restaurant": Vegan, "vegetarian_restaurant": Vegetarian, "halal_restaurant": "", "seafood_restaurant": "", "": "",
	} {
		assert.Equal(t, expected, FindPrimaryDiet(primaryType), primaryType)
	}
}

func TestDedicatedDiets(t *testing.T) {
	testCases := []struct {
		name        string
		primaryDiet Diet
		votes       votesByDiet
		expected    []Diet
	}{
		{"two answers are too few", "", votesByDiet{Halal: buildAnswers(2, 0, 0)}, []Diet{}},
		{"three answers and a majority suffice", "", votesByDiet{Halal: buildAnswers(3, 2, 0)}, []Diet{Halal}},
		{"a tie is no majority", "", votesByDiet{Halal: buildAnswers(3, 3, 0)}, []Diet{}},
		{"a dispute overrides the answers", "", votesByDiet{Halal: buildAnswers(3, 0, 4)}, []Diet{}},
		{"answers imply nothing", "", votesByDiet{Vegan: buildAnswers(3, 0, 0)}, []Diet{Vegan}},
		{"a vegan type covers the implied diets", Vegan, nil, []Diet{Vegan, Vegetarian, Pescatarian, DairyFree}},
		{"a vegetarian type does not cover vegan", Vegetarian, nil, []Diet{Vegetarian, Pescatarian}},
		{"more noes than yeses override the type", Vegan, votesByDiet{Vegan: buildAnswers(0, 1, 0)}, []Diet{}},
		{"more rejections than confirmations override the type", Vegan, votesByDiet{Vegan: buildAnswers(0, 0, 1)}, []Diet{}},
		{"a tie leaves the type", Vegetarian, votesByDiet{Vegetarian: buildAnswers(1, 1, 2)}, []Diet{Vegetarian, Pescatarian}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			tags := BuildTags([]Diet{testCase.primaryDiet}, testCase.primaryDiet, testCase.votes)

			assert.Equal(t, testCase.expected, ListTagged(tags, isDedicated))
		})
	}
}

func TestVerifiedOrDedicatedTagAlwaysMatches(t *testing.T) {
	diets, counts := rapid.SampledFrom(ListAll()), rapid.IntRange(0, 7)
	answers := rapid.Custom(func(t *rapid.T) VoteCounts {
		return buildAnswers(counts.Draw(t, "wholeMenuCount"), counts.Draw(t, "partialMenuCount"), counts.Draw(t, "rejectCount"))
	})
	propertytest.CheckProperty(t, func(t *rapid.T) {
		tags := BuildTags(rapid.SliceOf(diets).Draw(t, "stated"),
			rapid.SampledFrom([]Diet{"", Vegan, Vegetarian}).Draw(t, "primaryDiet"), rapid.MapOf(diets, answers).Draw(t, "votes"))

		assert.Subset(t, ListMatches(tags), ListTagged(tags, func(tag Tag) bool { return tag.IsDedicated || tag.State == Verified }))
	})
}
