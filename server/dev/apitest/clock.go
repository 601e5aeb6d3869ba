package apitest

import (
	"sync"
	"time"
)

// Clock is a time source that changes only when a test changes it. It is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set replaces the current time with now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance adds duration to the current time.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
