package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/identity"
)

// expiredRowRetention keeps a used nonce until no instance's clock can still accept its token.
const expiredRowRetention = time.Hour

// Credentials is what the app received from a provider.
type Credentials struct {
	Provider identity.Provider
	IDToken  string
	Nonce    string
	// AuthorizationCode is Apple's, and may be empty.
	AuthorizationCode string
}

type nonceRow struct {
	NonceHash string
	ExpiresAt time.Time
}

func (nonceRow) TableName() string { return "used_nonces" }

// SignIn starts a session, and creates the account if it is new. It returns
// identity.ErrInvalidToken or identity.ErrUnavailable if credentials cannot be accepted.
func (s *Service) SignIn(ctx context.Context, credentials Credentials) (SessionToken, error) {
	verified, err := s.options.Verifier.VerifyToken(ctx, credentials.Provider, credentials.IDToken, credentials.Nonce)
	if err != nil {
		return SessionToken{}, err
	}
	session, err := s.createSession(ctx, verified)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return SessionToken{}, fmt.Errorf("%w: nonce was already used", identity.ErrInvalidToken)
	}
	if err != nil {
		return SessionToken{}, fmt.Errorf("create session: %w", err)
	}

	// The identity is already proven, so a failed exchange does not fail the sign-in.
	if credentials.AuthorizationCode != "" {
		if err := s.storeAppleToken(ctx, session.UserID, verified, credentials.AuthorizationCode); err != nil {
			s.options.Logger.WarnContext(ctx, "Apple code exchange failed", "error", err)
		}
	}
	return s.issueToken(ctx, session.ID, session.ExpiresAt)
}

func (s *Service) createSession(ctx context.Context, verified identity.Identity) (sessionRow, error) {
	session := sessionRow{ExpiresAt: s.computeTokenExpiry()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&nonceRow{NonceHash: verified.NonceHash, ExpiresAt: verified.ExpiresAt}).Error; err != nil {
			return err
		}
		user := userRow{AuthProvider: verified.Provider, Subject: verified.Subject}
		// The update changes nothing. It makes the statement return the id of an existing user.
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "auth_provider"}, {Name: "subject"}},
			DoUpdates: clause.AssignmentColumns([]string{"subject"}),
		}).Create(&user).Error
		if err != nil {
			return err
		}
		session.UserID = user.ID
		return tx.Create(&session).Error
	})
	return session, err
}

// DeleteExpiredRows deletes the sessions and used nonces whose tokens have expired.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	cutoff := s.options.Now().Add(-expiredRowRetention)
	for _, model := range []any{&nonceRow{}, &sessionRow{}} {
		if err := s.db.WithContext(ctx).Delete(model, "expires_at < ?", cutoff).Error; err != nil {
			return fmt.Errorf("delete expired rows of %T: %w", model, err)
		}
	}
	return nil
}
