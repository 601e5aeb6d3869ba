// Package sandboxbilling verifies the receipts of the app's fake store.
package sandboxbilling

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"sumac/internal/billing"
)

var (
	receiptPattern   = regexp.MustCompile(`^sandbox:(monthly|yearly):([[:xdigit:]]{8}(?:-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12})$`)
	monthCountByPlan = map[string]int{"monthly": 1, "yearly": 12}
)

// Verifier accepts "sandbox:monthly:<uuid>" and "sandbox:yearly:<uuid>".
type Verifier struct {
	Now func() time.Time
}

// VerifyReceipt implements billing.Verifier. A receipt holds no date, so its period starts when the
// server first sees it.
func (v Verifier) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return billing.Purchase{}, fmt.Errorf("%w: expected sandbox:<monthly|yearly>:<uuid>", billing.ErrInvalidReceipt)
	}
	plan, transactionID := match[1], match[2]
	return billing.Purchase{
		ID:        "sandbox:" + strings.ToLower(transactionID),
		ExpiresAt: v.Now().Truncate(time.Second).AddDate(0, monthCountByPlan[plan], 0),
	}, nil
}
