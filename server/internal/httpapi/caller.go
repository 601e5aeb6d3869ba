package httpapi

import (
	"context"

	"sumac/internal/tier"
)

// getCallerTier returns the tier whose limits apply to the request. Every caller is anonymous.
func getCallerTier(context.Context) tier.Tier {
	return tier.Free
}
