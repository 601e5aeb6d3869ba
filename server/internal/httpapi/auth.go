package httpapi

import (
	"context"

	"gorm.io/gorm"

	"sumac/internal/account"
	"sumac/internal/apigen"
	"sumac/internal/contribution"
	"sumac/internal/identity"
	"sumac/internal/job"
	"sumac/internal/place"
)

// SignInWithGoogle handles POST /auth/google.
func (h *handler) SignInWithGoogle(
	ctx context.Context, request apigen.SignInWithGoogleRequestObject,
) (apigen.SignInWithGoogleResponseObject, error) {
	token, err := h.Accounts.SignIn(ctx, account.Credentials{
		Provider: identity.Google,
		IDToken:  request.Body.IDToken,
		Nonce:    request.Body.Nonce,
	})
	if err != nil {
		return nil, err
	}
	return apigen.SignInWithGoogle200JSONResponse{SessionIssuedJSONResponse: buildSessionResponse(token)}, nil
}

// SignInWithApple handles POST /auth/apple.
func (h *handler) SignInWithApple(
	ctx context.Context, request apigen.SignInWithAppleRequestObject,
) (apigen.SignInWithAppleResponseObject, error) {
	token, err := h.Accounts.SignIn(ctx, account.Credentials{
		Provider:          identity.Apple,
		IDToken:           request.Body.IDToken,
		Nonce:             request.Body.Nonce,
		AuthorizationCode: getOrDefault(request.Body.AuthorizationCode, ""),
	})
	if err != nil {
		return nil, err
	}
	return apigen.SignInWithApple200JSONResponse{SessionIssuedJSONResponse: buildSessionResponse(token)}, nil
}

// RenewSession handles POST /auth/session.
func (h *handler) RenewSession(
	ctx context.Context, _ apigen.RenewSessionRequestObject,
) (apigen.RenewSessionResponseObject, error) {
	token, err := h.Accounts.RenewSession(ctx, getSession(ctx).ID)
	if err != nil {
		return nil, err
	}
	return apigen.RenewSession200JSONResponse{SessionIssuedJSONResponse: buildSessionResponse(token)}, nil
}

// SignOut handles DELETE /auth/session.
func (h *handler) SignOut(ctx context.Context, _ apigen.SignOutRequestObject) (apigen.SignOutResponseObject, error) {
	session := getSession(ctx)
	if err := h.Accounts.RevokeSession(ctx, session.ID); err != nil {
		return nil, err
	}
	h.Notifier.CloseRevokedSockets(session.User.ID)
	return apigen.SignOut204Response{}, nil
}

// DeleteAccount handles DELETE /me.
func (h *handler) DeleteAccount(
	ctx context.Context, _ apigen.DeleteAccountRequestObject,
) (apigen.DeleteAccountResponseObject, error) {
	userID := getSession(ctx).User.ID
	var recountedCards []place.Card
	err := h.Accounts.DeleteUser(ctx, userID, func(tx *gorm.DB) (err error) {
		recountedCards, err = contribution.DetachUser(ctx, tx, userID)
		return err
	})
	if err != nil {
		return nil, err
	}
	h.Notifier.CloseRevokedSockets(userID)
	for _, card := range recountedCards {
		h.notifyWatchers(card)
	}
	h.Jobs.Enqueue(ctx, job.DeleteObjects)
	return apigen.DeleteAccount204Response{}, nil
}

func buildSessionResponse(token account.SessionToken) apigen.SessionIssuedJSONResponse {
	return apigen.SessionIssuedJSONResponse{
		SessionToken: token.Value,
		ExpiresAt:    normalizeTimestamp(token.ExpiresAt),
		User: apigen.User{
			ID:           token.User.ID,
			AuthProvider: apigen.AuthProvider(token.User.AuthProvider),
			CreatedAt:    normalizeTimestamp(token.User.CreatedAt),
			Entitlement:  apigen.Entitlement(buildEntitlementResponse(token.User)),
		},
	}
}
