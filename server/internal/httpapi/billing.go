package httpapi

import (
	"context"

	"sumac/internal/account"
	"sumac/internal/apigen"
)

// GetEntitlement handles GET /me/entitlement.
func (h *handler) GetEntitlement(
	ctx context.Context, _ apigen.GetEntitlementRequestObject,
) (apigen.GetEntitlementResponseObject, error) {
	entitlement := buildEntitlementResponse(getSession(ctx).User)
	return apigen.GetEntitlement200JSONResponse{CurrentEntitlementJSONResponse: entitlement}, nil
}

// RedeemReceipt handles POST /me/purchases.
func (h *handler) RedeemReceipt(
	ctx context.Context, request apigen.RedeemReceiptRequestObject,
) (apigen.RedeemReceiptResponseObject, error) {
	affectedUserIDs, err := h.Billing.RedeemReceipt(
		ctx, getSession(ctx).User.ID, request.Body.Receipt, request.Body.KeepOwner)
	if err != nil {
		return nil, err
	}
	for _, userID := range affectedUserIDs {
		h.Notifier.NotifyUser(userID, apigen.LiveServerMessageTypeEntitlementChanged)
	}
	updated, err := h.Accounts.GetSession(ctx, getSession(ctx).ID)
	if err != nil {
		return nil, err
	}
	return apigen.RedeemReceipt200JSONResponse{CurrentEntitlementJSONResponse: buildEntitlementResponse(updated.User)}, nil
}

func buildEntitlementResponse(user account.User) apigen.CurrentEntitlementJSONResponse {
	return apigen.CurrentEntitlementJSONResponse{
		Entitlement:          apigen.Tier(user.Entitlement.Tier),
		EntitlementExpiresAt: user.Entitlement.ExpiresAt,
	}
}
