package tier

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/internal/propertytest"
)

func TestFreeLimits(t *testing.T) {
	assert.Equal(t, Limits{RadiusM: 3000, ResultCount: 20, PhotoCount: 2, ReviewCount: 2}, Free.Limits())
}

func TestPremiumLimits(t *testing.T) {
	expected := Limits{RadiusM: 10000, ResultCount: 60, PhotoCount: 10, ReviewCount: 5, HasRouteSteps: true}
	assert.Equal(t, expected, Premium.Limits())
}

func TestUnknownTierGetsFreeLimits(t *testing.T) {
	assert.Equal(t, Free.Limits(), Tier("").Limits())
}

func TestAbsentValuesDefaultToLimits(t *testing.T) {
	assert.Equal(t, 10000, Premium.Limits().ClampRadiusM(nil))
	assert.Equal(t, 60, Premium.Limits().ClampResultCount(nil))
}

func TestClampRadiusM(t *testing.T) {
	for requested, expected := range map[int]int{-5: 1, 500: 500, 3000: 3000, 3001: 3000} {
		assert.Equal(t, expected, Free.Limits().ClampRadiusM(&requested), "requested %d", requested)
	}
}

func TestClampResultCount(t *testing.T) {
	for requested, expected := range map[int]int{0: 1, 5: 5, 20: 20, 60: 20} {
		assert.Equal(t, expected, Free.Limits().ClampResultCount(&requested), "requested %d", requested)
	}
}

func TestTruncateItemsKeepsFirstItems(t *testing.T) {
	unlocked, lockedCount := TruncateItems([]string{"a", "b", "c"}, 2)

	assert.Equal(t, []string{"a", "b"}, unlocked)
	assert.Equal(t, 1, lockedCount)
}

func TestTruncateItemsAccountsForEveryItem(t *testing.T) {
	propertytest.CheckProperty(t, func(t *rapid.T) {
		items := rapid.SliceOf(rapid.Int()).Draw(t, "items")
		limit := rapid.IntRange(0, 10).Draw(t, "limit")

		unlocked, lockedCount := TruncateItems(items, limit)

		assert.LessOrEqual(t, len(unlocked), limit)
		assert.Len(t, items, len(unlocked)+lockedCount)
	})
}
