// Package account holds users and their sessions.
package account

import (
	"context"
	"crypto/cipher"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/identity"
	"sumac/internal/secret"
	"sumac/internal/tier"
)

// ErrInvalidSession means that the caller must sign in.
var ErrInvalidSession = errors.New("session token is missing, malformed, expired or revoked")

// User is an account and its current entitlement.
type User struct {
	ID           string
	AuthProvider identity.Provider
	CreatedAt    time.Time
	Entitlement  tier.Entitlement `gorm:"-"`
}

type userRow struct {
	ID                  string `gorm:"default:gen_random_uuid()"`
	AuthProvider        identity.Provider
	Subject             string
	CreatedAt           time.Time
	AppleClientID       *string
	EncryptedAppleToken []byte
}

func (userRow) TableName() string { return "users" }

// Options holds what a Service depends on.
type Options struct {
	Verifier      *identity.Verifier
	Apple         identity.AppleClient
	SigningSecret string
	Now           func() time.Time
	Logger        *slog.Logger
}

// Service signs users in and out, and deletes their accounts.
type Service struct {
	db          *gorm.DB
	options     Options
	sessionKey  []byte
	appleCipher cipher.AEAD
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, options Options) (*Service, error) {
	appleCipher, err := secret.NewCipher(options.SigningSecret, "apple-refresh-token")
	if err != nil {
		return nil, err
	}
	sessionKey := secret.DeriveKey(options.SigningSecret, "session-token")
	return &Service{db: db, options: options, sessionKey: sessionKey, appleCipher: appleCipher}, nil
}

// DeleteUser deletes the account and its data in one transaction: beforeDelete handles the data
// that a foreign key cannot. It then revokes Apple's token, and only logs a failure to do so.
func (s *Service) DeleteUser(ctx context.Context, userID string, beforeDelete func(tx *gorm.DB) error) error {
	var deleted userRow
	err := WriteUserData(ctx, s.db, userID, func(tx *gorm.DB) error {
		if err := beforeDelete(tx); err != nil {
			return err
		}
		return tx.Clauses(clause.Returning{}).Delete(&deleted, "id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	if deleted.AppleClientID == nil {
		return nil
	}
	// The token is no longer stored, so a client that disconnects must not cancel the revocation.
	if err := s.revokeAppleToken(context.WithoutCancel(ctx), deleted); err != nil {
		s.options.Logger.WarnContext(ctx, "Apple token revocation failed", "error", err)
	}
	return nil
}

// WriteUserData runs write in a transaction that excludes the deletion of userID and its other
// writes. It returns ErrInvalidSession if the account no longer exists.
func WriteUserData(ctx context.Context, db *gorm.DB, userID string, write func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: "no key update"}).Select("id").Take(&userRow{}, "id = ?", userID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrInvalidSession
		}
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		return write(tx)
	})
}
