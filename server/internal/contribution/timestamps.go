package contribution

import "time"

// maxClockSkew is how far a device's clock may run ahead before its timestamps count as wrong.
const maxClockSkew = 24 * time.Hour

// timestamps order the versions of one answer. The zero value precedes every other.
type timestamps struct {
	// CreatedAt is by the device's clock. It is stored as sent, which is what identifies a replay.
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
	// ReceivedAt is by the server's clock.
	ReceivedAt time.Time
}

// computeSuccessor returns the timestamps of an answer that was created at createdAt and arrives at
// now, and whether that answer replaces the one of s. With a nil createdAt it always does.
func (s timestamps) computeSuccessor(createdAt *time.Time, now time.Time) (next timestamps, isNewer bool) {
	maxCreatedAt := now.Add(maxClockSkew)
	hasWrongClock := s.CreatedAt.After(maxCreatedAt)

	if createdAt == nil {
		next = timestamps{CreatedAt: now.Truncate(time.Millisecond), ReceivedAt: now}
		if s.CreatedAt.After(now) {
			next.CreatedAt = s.CreatedAt
		}
		return next, true
	}
	next = timestamps{CreatedAt: createdAt.Truncate(time.Millisecond), ReceivedAt: now}
	// An answer dated years ahead must not block its author's corrections until then.
	if hasWrongClock && !next.CreatedAt.After(maxCreatedAt) {
		return next, !next.CreatedAt.Before(s.ReceivedAt)
	}
	return next, next.CreatedAt.After(s.CreatedAt)
}
