package coalesce_test

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/internal/coalesce"
)

// buildOperation returns an operation that takes one second and returns its execution count.
func buildOperation() func(context.Context) (int32, error) {
	var executionCount atomic.Int32
	return func(ctx context.Context) (int32, error) {
		count := executionCount.Add(1)
		select {
		case <-time.After(time.Second):
			return count, nil
		case <-ctx.Done():
			return 0, ctx.Err()
		}
	}
}

func TestConcurrentCallersShareOneExecutionPerKey(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group coalesce.Group[int32]
		operation := buildOperation()

		results := make([]int32, 3)
		var callers sync.WaitGroup
		for index, key := range []string{"first", "first", "second"} {
			callers.Go(func() { results[index], _ = group.Do(t.Context(), key, time.Minute, operation) })
			synctest.Wait()
		}
		callers.Wait()

		assert.Equal(t, []int32{1, 1, 2}, results)
	})
}

func TestCancellingTheFirstCallerDoesNotFailTheSecond(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group coalesce.Group[int32]
		operation := buildOperation()
		cancelledCtx, cancel := context.WithCancel(t.Context())
		cancel()
		_, err := group.Do(cancelledCtx, "key", time.Minute, operation)
		require.ErrorIs(t, err, context.Canceled)

		executionCount, err := group.Do(t.Context(), "key", time.Minute, operation)

		require.NoError(t, err)
		assert.EqualValues(t, 1, executionCount)
	})
}

func TestOperationEndsAtTheTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group coalesce.Group[int32]

		_, err := group.Do(t.Context(), "key", time.Millisecond, buildOperation())

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestPanicBecomesAnError(t *testing.T) {
	var group coalesce.Group[int]

	_, err := group.Do(t.Context(), "key", time.Minute, func(context.Context) (int, error) { panic("nil map") })

	assert.ErrorContains(t, err, "nil map")
}
