package account

import (
	"context"
	"fmt"

	"sumac/internal/identity"
)

// storeAppleToken exchanges authorizationCode and stores the refresh token, encrypted for userID.
func (s *Service) storeAppleToken(
	ctx context.Context, userID string, owner identity.Identity, authorizationCode string,
) error {
	refreshToken, err := s.options.Apple.ExchangeCode(ctx, owner, authorizationCode)
	if err != nil {
		return err
	}
	encrypted := s.appleCipher.Seal(nil, nil, []byte(refreshToken), []byte(userID)) //nolint:gosec // The cipher generates the nonce.
	return s.db.WithContext(ctx).Where("id = ?", userID).
		Updates(&userRow{AppleClientID: &owner.ClientID, EncryptedAppleToken: encrypted}).Error
}

func (s *Service) revokeAppleToken(ctx context.Context, user userRow) error {
	refreshToken, err := s.appleCipher.Open(nil, nil, user.EncryptedAppleToken, []byte(user.ID))
	if err != nil {
		return fmt.Errorf("decrypt refresh token: %w", err)
	}
	return s.options.Apple.RevokeToken(ctx, *user.AppleClientID, string(refreshToken))
}
