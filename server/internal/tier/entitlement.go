package tier

import "time"

// Entitlement is an account's tier at one instant.
type Entitlement struct {
	Tier Tier
	// ExpiresAt is the first instant without Premium, or nil on the Free tier.
	ExpiresAt *time.Time
}

// ComputeEntitlement returns the entitlement at now. paidUntil is nil for an account with no purchase.
func ComputeEntitlement(paidUntil *time.Time, now time.Time) Entitlement {
	if paidUntil == nil || !now.Before(*paidUntil) {
		return Entitlement{Tier: Free}
	}
	return Entitlement{Tier: Premium, ExpiresAt: new(paidUntil.UTC())}
}
