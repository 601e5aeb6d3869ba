// Package billing records the purchases that give an account Premium.
package billing

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// ErrInvalidReceipt means that the store rejects a receipt.
var ErrInvalidReceipt = errors.New("invalid receipt")

// Purchase is one paid period.
type Purchase struct {
	// ID is the same for every receipt of the period, and differs for a renewal.
	ID        string
	ExpiresAt time.Time
}

// Verifier checks receipts with a store.
type Verifier interface {
	// VerifyReceipt returns the purchase that receipt proves. It returns ErrInvalidReceipt only for
	// a final refusal: after any other error, the app sends the receipt again.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// RejectingVerifier is the Verifier of a server that is connected to no store.
type RejectingVerifier struct{}

// VerifyReceipt implements Verifier.
func (RejectingVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, fmt.Errorf("%w: this server is connected to no store", ErrInvalidReceipt)
}
