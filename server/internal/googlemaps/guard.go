package googlemaps

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/sony/gobreaker/v2"
)

const (
	// breakerFailureCount consecutive failures of one operation open its circuit breaker.
	breakerFailureCount   = 5
	defaultBreakerTimeout = 15 * time.Second
)

// Outcome is how one attempt to call Google ended.
type Outcome string

// The outcomes. With the last two, no request was sent.
const (
	OutcomeSuccess Outcome = "success"
	// OutcomeRejected means that Google works, and refused the id or another value of this request.
	OutcomeRejected Outcome = "rejected"
	OutcomeFailure  Outcome = "failure"
	// OutcomeAborted means that the caller's context ended, or that the budget could not be read.
	OutcomeAborted         Outcome = "aborted"
	OutcomeBreakerOpen     Outcome = "breaker_open"
	OutcomeBudgetExhausted Outcome = "budget_exhausted"
)

var (
	errAborted         = errors.New("provider call aborted")
	errBudgetExhausted = errors.New("PROVIDER_DAILY_BUDGET is exhausted")
)

// Budget limits the billable calls.
type Budget interface {
	// ReserveCall counts one call, or returns false if none is left.
	ReserveCall(ctx context.Context) (bool, error)
}

type circuitBreaker = gobreaker.CircuitBreaker[struct{}]

// guardCall runs call unless the breaker of operation is open or the budget is exhausted. Every
// billable request goes through it.
func (c *Client) guardCall(ctx context.Context, operation string, call func() error) error {
	_, err := c.getBreaker(operation).Execute(func() (struct{}, error) {
		return struct{}{}, c.runBudgetedCall(ctx, operation, call)
	})
	outcome := classifyOutcome(err)
	if c.recordCall != nil {
		c.recordCall(operation, outcome)
	}
	if outcome == OutcomeBreakerOpen {
		return newUnavailableError(operation, err)
	}
	return err
}

func (c *Client) runBudgetedCall(ctx context.Context, operation string, call func() error) error {
	if c.budget != nil {
		isReserved, err := c.budget.ReserveCall(ctx)
		if err != nil {
			return fmt.Errorf("%w: %w", errAborted, err)
		}
		if !isReserved {
			return newUnavailableError(operation, errBudgetExhausted)
		}
	}
	err := call()
	if err != nil && ctx.Err() != nil {
		return fmt.Errorf("%w: %w", errAborted, err)
	}
	return err
}

// getBreaker returns the breaker of operation. Google sets its quotas per method, so one method
// can fail while the others work.
func (c *Client) getBreaker(operation string) *circuitBreaker {
	c.breakersMutex.Lock()
	defer c.breakersMutex.Unlock()
	if c.breakers[operation] == nil {
		c.breakers[operation] = newCircuitBreaker(c.breakerTimeout)
	}
	return c.breakers[operation]
}

func newCircuitBreaker(timeout time.Duration) *circuitBreaker {
	return gobreaker.NewCircuitBreaker[struct{}](gobreaker.Settings{
		Timeout:      timeout,
		ReadyToTrip:  func(counts gobreaker.Counts) bool { return counts.ConsecutiveFailures >= breakerFailureCount },
		IsExcluded:   func(err error) bool { return errors.Is(err, errAborted) || errors.Is(err, errBudgetExhausted) },
		IsSuccessful: func(err error) bool { return classifyOutcome(err) != OutcomeFailure },
	})
}

func classifyOutcome(err error) Outcome {
	switch {
	case err == nil:
		return OutcomeSuccess
	case errors.Is(err, errAborted):
		return OutcomeAborted
	case errors.Is(err, ErrNotFound), errors.Is(err, ErrPhotoExpired), errors.Is(err, errRejectedRequest):
		return OutcomeRejected
	case errors.Is(err, gobreaker.ErrOpenState), errors.Is(err, gobreaker.ErrTooManyRequests):
		return OutcomeBreakerOpen
	case errors.Is(err, errBudgetExhausted):
		return OutcomeBudgetExhausted
	default:
		return OutcomeFailure
	}
}
