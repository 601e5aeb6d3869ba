// Package coalesce lets concurrent callers share one execution of an operation.
package coalesce

import (
	"context"
	"fmt"
	"runtime/debug"
	"time"

	"golang.org/x/sync/singleflight"
)

// Group coalesces operations that return a T. The zero value is ready to use.
type Group[T any] struct {
	calls singleflight.Group
}

// Do returns the result of operation, which runs once for all concurrent callers with the same key.
// Callers share the result and must not modify it. The end of ctx releases this caller only:
// operation continues until it returns or timeout elapses.
func (g *Group[T]) Do(
	ctx context.Context, key string, timeout time.Duration, operation func(context.Context) (T, error),
) (T, error) {
	results := g.calls.DoChan(key, func() (_ any, err error) {
		// DoChan rethrows a panic on a new goroutine, which would end the process.
		defer func() {
			if cause := recover(); cause != nil {
				err = fmt.Errorf("coalesced operation panicked: %v\n%s", cause, debug.Stack())
			}
		}()
		// Not derived from ctx, because Gin reuses a handler's context after the handler returns.
		operationCtx, cancel := context.WithTimeout(context.Background(), timeout)
		defer cancel()
		return operation(operationCtx)
	})

	select {
	case result := <-results:
		value, _ := result.Val.(T)
		return value, result.Err
	case <-ctx.Done():
		var zero T
		return zero, ctx.Err()
	}
}
