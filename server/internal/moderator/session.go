package moderator

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sumac/internal/textinput"
)

// SessionLifetime is how long a sign-in lasts.
const SessionLifetime = 12 * time.Hour

// ErrUnauthenticated means that an email address, a password or a session token is not valid.
var ErrUnauthenticated = errors.New("moderator credentials are invalid")

type sessionRow struct {
	TokenHash   []byte
	ModeratorID string
	ExpiresAt   time.Time
}

func (sessionRow) TableName() string { return "moderator_sessions" }

// SignIn returns the token of a new session, or ErrUnauthenticated.
func (s *Store) SignIn(ctx context.Context, email, password string) (string, error) {
	email = NormalizeEmail(email)
	if !textinput.IsEmailAddress(email) || len(password) > maxPasswordByteCount {
		return "", ErrUnauthenticated
	}
	found, err := s.findModerator(ctx, "email = ?", email)
	if err != nil {
		// Hashing takes as long as comparing, so the response time does not reveal an unknown address.
		_, _ = s.hashPassword(password)
		return "", err
	}
	if bcrypt.CompareHashAndPassword([]byte(found.PasswordHash), []byte(password)) != nil {
		return "", ErrUnauthenticated
	}

	token := rand.Text()
	session := sessionRow{TokenHash: hashToken(token), ModeratorID: found.ID, ExpiresAt: s.now().Add(SessionLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create moderator session: %w", err)
	}
	return token, nil
}

// AuthenticateToken returns the moderator whose session has token, or ErrUnauthenticated.
func (s *Store) AuthenticateToken(ctx context.Context, token string) (Moderator, error) {
	return s.findModerator(ctx,
		"id = (select moderator_id from moderator_sessions where token_hash = ? and expires_at > ?)",
		hashToken(token), s.now())
}

// SignOut ends the session that has token.
func (s *Store) SignOut(ctx context.Context, token string) error {
	return s.deleteSessions(ctx, "token_hash = ?", hashToken(token))
}

// DeleteExpiredSessions deletes the sessions that AuthenticateToken no longer accepts.
func (s *Store) DeleteExpiredSessions(ctx context.Context) error {
	return s.deleteSessions(ctx, "expires_at <= ?", s.now())
}

func (s *Store) deleteSessions(ctx context.Context, condition string, value any) error {
	if err := s.db.WithContext(ctx).Delete(&sessionRow{}, condition, value).Error; err != nil {
		return fmt.Errorf("delete moderator sessions: %w", err)
	}
	return nil
}

func (s *Store) findModerator(ctx context.Context, condition string, values ...any) (Moderator, error) {
	var found Moderator
	err := s.db.WithContext(ctx).Where(condition, values...).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Moderator{}, ErrUnauthenticated
	}
	if err != nil {
		return Moderator{}, fmt.Errorf("read moderator: %w", err)
	}
	return found, nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
