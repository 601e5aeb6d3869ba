// Package moderator holds the accounts and sessions of the people who use the moderation page.
package moderator

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/textinput"
)

const (
	minPasswordLength = 12
	// maxPasswordByteCount is bcrypt's limit.
	maxPasswordByteCount = 72
)

// Moderator is a row of moderators.
type Moderator struct {
	ID           string `gorm:"default:gen_random_uuid()"`
	Email        string
	PasswordHash string
}

// Store creates moderators and signs them in and out.
type Store struct {
	db       *gorm.DB
	hashCost int
	now      func() time.Time
}

// NewStore returns a Store on db. A hashCost of zero means bcrypt.DefaultCost.
func NewStore(db *gorm.DB, hashCost int, now func() time.Time) *Store {
	return &Store{db: db, hashCost: cmp.Or(hashCost, bcrypt.DefaultCost), now: now}
}

// SaveModerator creates a moderator. If email exists, it replaces the password and ends the sessions.
func (s *Store) SaveModerator(ctx context.Context, email, password string) error {
	email = NormalizeEmail(email)
	if !textinput.IsEmailAddress(email) {
		return fmt.Errorf("email is %q: expected an email address", email)
	}
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordByteCount {
		return fmt.Errorf("password must have at least %d characters and at most %d bytes",
			minPasswordLength, maxPasswordByteCount)
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		saved := Moderator{Email: email, PasswordHash: string(passwordHash)}
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "email"}},
			DoUpdates: clause.AssignmentColumns([]string{"password_hash"}),
		}).Create(&saved).Error
		if err != nil {
			return err
		}
		return tx.Delete(&sessionRow{}, "moderator_id = ?", saved.ID).Error
	})
	if err != nil {
		return fmt.Errorf("save moderator: %w", err)
	}
	return nil
}

// NormalizeEmail returns email as it is stored.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func (s *Store) hashPassword(password string) ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(password), s.hashCost)
}
