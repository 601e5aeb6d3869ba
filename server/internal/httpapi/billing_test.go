package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func getEntitlement(t *testing.T, client apitest.Client) apigen.Entitlement {
	t.Helper()
	return apitest.GetJSON[apigen.Entitlement](t, client, "/me/entitlement")
}

func buildPremiumEntitlement(monthCount int) apigen.Entitlement {
	expiresAt := apitest.StartTime.AddDate(0, monthCount, 0)
	return apigen.Entitlement{Entitlement: apigen.TierPremium, EntitlementExpiresAt: &expiresAt}
}

// startWithMonthlyPlan returns a device, ten days after its account bought a month.
func startWithMonthlyPlan(t *testing.T) (phone apitest.Client, receipt string) {
	t.Helper()
	phone, receipt = startSignedIn(t), apitest.BuildReceipt("monthly")
	require.Equal(t, buildPremiumEntitlement(1), phone.RedeemReceipt(t, receipt))
	phone.Server.Clock.Advance(10 * day)
	return phone, receipt
}

func TestPurchaseGivesPremiumToEveryDevice(t *testing.T) {
	phone, _ := startWithMonthlyPlan(t)

	assert.Equal(t, buildPremiumEntitlement(1), signInAgain(t, phone).User.Entitlement)
}

func TestPurchaseThatEndsLastDecidesTheExpiry(t *testing.T) {
	phone := startSignedIn(t)
	phone.RedeemReceipt(t, apitest.BuildReceipt("yearly"))

	assert.Equal(t, buildPremiumEntitlement(12), phone.RedeemReceipt(t, apitest.BuildReceipt("monthly")))
}

func TestPremiumEndsExactlyAtItsExpiry(t *testing.T) {
	phone, _ := startWithMonthlyPlan(t)
	expiresAt := *getEntitlement(t, phone).EntitlementExpiresAt

	phone.Server.Clock.Set(expiresAt.Add(-time.Millisecond))
	assert.Equal(t, apigen.TierPremium, getEntitlement(t, phone).Entitlement)
	phone.Server.Clock.Set(expiresAt)
	assert.Equal(t, freeEntitlement, getEntitlement(t, phone))
}

func TestReplayedReceiptAddsNoTime(t *testing.T) {
	phone, receipt := startWithMonthlyPlan(t)
	transactionID := strings.TrimPrefix(receipt, "sandbox:monthly:")

	for _, replay := range []string{receipt, "sandbox:monthly:" + strings.ToUpper(transactionID), "sandbox:yearly:" + transactionID} {
		assert.Equal(t, buildPremiumEntitlement(1), phone.RedeemReceipt(t, replay))
	}
}

func TestExpiredReceiptGrantsNothing(t *testing.T) {
	phone, receipt := startWithMonthlyPlan(t)
	phone.Server.Clock.Advance(30 * day)

	assert.Equal(t, freeEntitlement, phone.RedeemReceipt(t, receipt))
}

func TestReceiptRestoredAfterAccountDeletionAddsNoTime(t *testing.T) {
	phone, receipt := startWithMonthlyPlan(t)
	deleteAccount(t, phone)

	assert.Equal(t, buildPremiumEntitlement(1), signInAgain(t, phone).RedeemReceipt(t, receipt))
}

func TestRestoringOnAnotherAccountMovesThePurchase(t *testing.T) {
	phone, receipt := startWithMonthlyPlan(t)

	assert.Equal(t, buildPremiumEntitlement(1), phone.Server.SignIn(t, otherSubject).RedeemReceipt(t, receipt))
	assert.Equal(t, freeEntitlement, getEntitlement(t, phone))
}

func sendReceiptKeepingOwner(t *testing.T, client apitest.Client, receipt string) apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPost, "/me/purchases", apigen.RedeemReceiptJSONBody{Receipt: receipt, KeepOwner: true})
}

func TestKeepOwnerLeavesThePurchaseWithItsAccount(t *testing.T) {
	phone, receipt := startWithMonthlyPlan(t)

	response := sendReceiptKeepingOwner(t, phone.Server.SignIn(t, otherSubject), receipt)

	apitest.RequireError(t, response, http.StatusConflict, apigen.ErrorCodeReceiptInUse)
	assert.Equal(t, buildPremiumEntitlement(1), getEntitlement(t, phone))
}

func TestKeepOwnerAcceptsANewReceiptAndItsReplay(t *testing.T) {
	phone, receipt := startSignedIn(t), apitest.BuildReceipt("monthly")

	for range 2 {
		response := sendReceiptKeepingOwner(t, phone, receipt)
		assert.Equal(t, buildPremiumEntitlement(1), apitest.DecodeJSON[apigen.Entitlement](t, response, http.StatusOK))
	}
}

func TestReceiptSentByTwoAccountsAtOnceBelongsToOne(t *testing.T) {
	phone, receipt := startSignedIn(t), apitest.BuildReceipt("monthly")
	other := phone.Server.SignIn(t, otherSubject)

	var group sync.WaitGroup
	group.Go(func() { phone.RedeemReceipt(t, receipt) })
	group.Go(func() { other.RedeemReceipt(t, receipt) })
	group.Wait()

	assert.ElementsMatch(t, []apigen.Entitlement{freeEntitlement, buildPremiumEntitlement(1)},
		[]apigen.Entitlement{getEntitlement(t, phone), getEntitlement(t, other)})
}
