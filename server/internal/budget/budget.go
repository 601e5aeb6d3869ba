// Package budget limits the provider calls of all instances per UTC day. The count is in
// PostgreSQL, so it is exact, survives restarts and does not depend on Redis.
package budget

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"gorm.io/gorm"
)

// Daily is the budget of the current UTC day. It is safe for concurrent use.
type Daily struct {
	db           *gorm.DB
	maxCallCount int
	now          func() time.Time
	// exhaustedDate saves a query, and its row lock, for each refused call.
	exhaustedDate atomic.Value
}

// NewDaily returns a budget of maxCallCount calls a day. maxCallCount must be positive.
func NewDaily(db *gorm.DB, maxCallCount int, now func() time.Time) *Daily {
	return &Daily{db: db, maxCallCount: maxCallCount, now: now}
}

// ReserveCall counts one call, or returns false if today's budget is exhausted. It takes a
// connection from the pool, so the caller must not hold a transaction.
func (d *Daily) ReserveCall(ctx context.Context) (bool, error) {
	date := d.formatCurrentDate()
	if d.exhaustedDate.Load() == date {
		return false, nil
	}
	result := d.db.WithContext(ctx).Exec(`insert into provider_usage (utc_date, call_count) values (?, 1)
		on conflict (utc_date) do update set call_count = provider_usage.call_count + 1
		where provider_usage.call_count < ?`, date, d.maxCallCount)
	if result.Error != nil {
		return false, fmt.Errorf("reserve provider call: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		d.exhaustedDate.Store(date)
		return false, nil
	}
	return true, nil
}

// CountCalls returns the number of calls that all instances reserved today.
func (d *Daily) CountCalls(ctx context.Context) (int, error) {
	var callCount int
	err := d.db.WithContext(ctx).
		Raw("select call_count from provider_usage where utc_date = ?", d.formatCurrentDate()).Scan(&callCount).Error
	if err != nil {
		return 0, fmt.Errorf("read provider usage: %w", err)
	}
	return callCount, nil
}

// MaxCallCount returns the size of the budget.
func (d *Daily) MaxCallCount() int {
	return d.maxCallCount
}

func (d *Daily) formatCurrentDate() string {
	return d.now().UTC().Format(time.DateOnly)
}
