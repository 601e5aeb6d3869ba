// Package tier defines the subscription tiers and the limits that the server enforces for each.
package tier

// Tier is a subscription level.
type Tier string

// The subscription levels.
const (
	Free    Tier = "free"
	Premium Tier = "premium"
)

// Limits are the maximums of one tier.
type Limits struct {
	RadiusM       int
	ResultCount   int
	PhotoCount    int
	ReviewCount   int
	HasRouteSteps bool
}

// Limits returns the limits of t. Any value other than Premium gets those of Free.
func (t Tier) Limits() Limits {
	if t == Premium {
		// The provider returns at most 10 photos and 5 reviews.
		return Limits{RadiusM: 10_000, ResultCount: 60, PhotoCount: 10, ReviewCount: 5, HasRouteSteps: true}
	}
	return Limits{RadiusM: 3_000, ResultCount: 20, PhotoCount: 2, ReviewCount: 2}
}

// ClampRadiusM restricts requested to the range 1 to RadiusM. Nil gives RadiusM.
func (l Limits) ClampRadiusM(requested *int) int { return clampValue(requested, l.RadiusM) }

// ClampResultCount restricts requested to the range 1 to ResultCount. Nil gives ResultCount.
func (l Limits) ClampResultCount(requested *int) int { return clampValue(requested, l.ResultCount) }

// TruncateItems returns at most the first limit items, and the count of those left out.
func TruncateItems[T any](items []T, limit int) (unlocked []T, lockedCount int) {
	unlockedCount := min(len(items), limit)
	return items[:unlockedCount:unlockedCount], len(items) - unlockedCount
}

func clampValue(requested *int, maximum int) int {
	if requested == nil {
		return maximum
	}
	return max(1, min(*requested, maximum))
}
