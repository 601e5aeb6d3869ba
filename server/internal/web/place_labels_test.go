package web

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/diet"
)

func renderTags(t *testing.T, statedDiets []diet.Diet, votes map[diet.Diet]diet.VoteCounts) string {
	t.Helper()
	var view placeView
	view.MatchingTags, view.DisputedTags = buildTagViews(diet.BuildTags(statedDiets, "", votes))
	var page strings.Builder
	require.NoError(t, placePage.Execute(&page, view))
	return page.String()
}

func TestVerifiedTagHasABadgeAndItsVoteCounts(t *testing.T) {
	page := renderTags(t, nil, map[diet.Diet]diet.VoteCounts{diet.GlutenFree: {ConfirmCount: 6, RejectCount: 1}})

	assert.Contains(t, page, "Gluten-free")
	assert.Contains(t, page, "Verified by diners")
	assert.Contains(t, page, "6 diners confirmed · 1 diner rejected")
}

func TestDisputedTagAppearsOnlyAsAWarning(t *testing.T) {
	page := renderTags(t, []diet.Diet{diet.Halal}, map[diet.Diet]diet.VoteCounts{diet.Halal: {RejectCount: 3}})

	assert.Contains(t, page, "Halal is disputed.")
	assert.Equal(t, 1, strings.Count(page, "Halal"))
}

func TestTagThatDoesNotMatchIsOmitted(t *testing.T) {
	assert.NotContains(t, renderTags(t, nil, map[diet.Diet]diet.VoteCounts{diet.Kosher: {RejectCount: 1}}), "Kosher")
}

func TestEveryDietHasAnIcon(t *testing.T) {
	icons, err := staticFiles.ReadFile("static/icons.svg")
	require.NoError(t, err)

	for _, value := range diet.ListAll() {
		assert.Contains(t, string(icons), `id="`+string(value)+`"`)
	}
}
