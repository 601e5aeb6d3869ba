package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/billing"
)

// fakeVerifier gives every receipt the answer that the test sets.
type fakeVerifier struct {
	purchase billing.Purchase
	err      error
}

func (v *fakeVerifier) VerifyReceipt(context.Context, string) (billing.Purchase, error) {
	return v.purchase, v.err
}

func startWithVerifier(t *testing.T, verifier billing.Verifier) apitest.Client {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t, apitest.Options{ReceiptVerifier: verifier}).SignIn(t, subject)
}

func requireReceiptRefusal(t *testing.T, client apitest.Client, receipt string) {
	t.Helper()
	response := client.Send(t, http.MethodPost, "/me/purchases", apigen.RedeemReceiptJSONBody{Receipt: receipt})
	apitest.RequireError(t, response, http.StatusBadRequest, apigen.ErrorCodeInvalidReceipt)
	require.Equal(t, freeEntitlement, getEntitlement(t, client))
}

func TestMalformedReceiptIsRefused(t *testing.T) {
	phone := startSignedIn(t)

	for _, receipt := range []string{"premium", "sandbox:monthly:1", apitest.BuildReceipt("lifetime")} {
		requireReceiptRefusal(t, phone, receipt)
	}
}

func TestProductionVerifierRefusesASandboxReceipt(t *testing.T) {
	requireReceiptRefusal(t, startWithVerifier(t, billing.RejectingVerifier{}), apitest.BuildReceipt("yearly"))
}

func TestStoreOutageIsNotReportedAsARefusedReceipt(t *testing.T) {
	phone := startWithVerifier(t, &fakeVerifier{err: errors.New("store timed out")})

	response := phone.Send(t, http.MethodPost, "/me/purchases", `{"receipt": "receipt"}`)

	assert.Equal(t, http.StatusInternalServerError, response.Status)
}

func TestRefundEndsThePeriod(t *testing.T) {
	verifier := &fakeVerifier{purchase: billing.Purchase{ID: "period", ExpiresAt: apitest.StartTime.Add(day)}}
	phone := startWithVerifier(t, verifier)
	require.Equal(t, apigen.TierPremium, phone.RedeemReceipt(t, "receipt").Entitlement)

	verifier.purchase.ExpiresAt = apitest.StartTime

	assert.Equal(t, freeEntitlement, phone.RedeemReceipt(t, "receipt"))
}
