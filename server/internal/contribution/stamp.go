package contribution

import "time"

// maxClockSkew is how far a device's clock may run ahead before its timestamps count as wrong.
const maxClockSkew = 24 * time.Hour

// stamp orders the versions of one answer. The zero value precedes every other.
type stamp struct {
	// CreatedAt is by the device's clock. It is stored as sent, which is what identifies a replay.
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
	// ReceivedAt is by the server's clock.
	ReceivedAt time.Time
}

// computeSuccessor returns the stamp of an answer that was created at createdAt and arrives at now,
// and whether that answer replaces the one stamped s. With a nil createdAt it always does.
func (s stamp) computeSuccessor(createdAt *time.Time, now time.Time) (next stamp, isNewer bool) {
	horizon := now.Add(maxClockSkew)
	hasWrongClock := s.CreatedAt.After(horizon)

	if createdAt == nil {
		next = stamp{CreatedAt: now.Truncate(time.Millisecond), ReceivedAt: now}
		if s.CreatedAt.After(now) {
			next.CreatedAt = s.CreatedAt
		}
		return next, true
	}
	next = stamp{CreatedAt: createdAt.Truncate(time.Millisecond), ReceivedAt: now}
	// An answer dated years ahead must not block its author's corrections until then.
	if hasWrongClock && !next.CreatedAt.After(horizon) {
		return next, !next.CreatedAt.Before(s.ReceivedAt)
	}
	return next, next.CreatedAt.After(s.CreatedAt)
}
