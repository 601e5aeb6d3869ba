package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"sumac/internal/tier"
)

const tokenLifetime = 90 * 24 * time.Hour

// Session is one device's sign-in.
type Session struct {
	ID   string
	User User
}

// SessionToken is a newly issued bearer token.
type SessionToken struct {
	Value     string
	ExpiresAt time.Time
	User      User
}

type sessionRow struct {
	ID        string `gorm:"default:gen_random_uuid()"`
	UserID    string
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// AuthenticateToken returns the session of token, or ErrInvalidSession.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.sessionKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.options.Now))
	if err != nil {
		return Session{}, ErrInvalidSession
	}
	return s.GetSession(ctx, claims.Subject)
}

// GetSession returns the session with its user's entitlement in one query, or ErrInvalidSession.
func (s *Service) GetSession(ctx context.Context, sessionID string) (Session, error) {
	now := s.options.Now()
	var row struct {
		User
		PaidUntil *time.Time
	}
	err := s.db.WithContext(ctx).Model(&userRow{}).
		Select("id, auth_provider, created_at, (select max(expires_at) from purchases where user_id = users.id) as paid_until").
		Take(&row, "id = (select user_id from sessions where id = ? and expires_at > ?)", sessionID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, ErrInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	row.Entitlement = tier.ComputeEntitlement(row.PaidUntil, now)
	return Session{ID: sessionID, User: row.User}, nil
}

// RenewSession extends the session and returns a new token. Its earlier tokens stay valid.
func (s *Service) RenewSession(ctx context.Context, sessionID string) (SessionToken, error) {
	expiresAt := s.computeTokenExpiry()
	err := s.db.WithContext(ctx).Model(&sessionRow{}).Where("id = ?", sessionID).Update("expires_at", expiresAt).Error
	if err != nil {
		return SessionToken{}, fmt.Errorf("extend session: %w", err)
	}
	return s.issueToken(ctx, sessionID, expiresAt)
}

// RevokeSession invalidates every token of the session.
func (s *Service) RevokeSession(ctx context.Context, sessionID string) error {
	if err := s.db.WithContext(ctx).Delete(&sessionRow{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) computeTokenExpiry() time.Time {
	return s.options.Now().Add(tokenLifetime).Truncate(jwt.TimePrecision)
}

func (s *Service) issueToken(ctx context.Context, sessionID string, expiresAt time.Time) (SessionToken, error) {
	session, err := s.GetSession(ctx, sessionID)
	if err != nil {
		return SessionToken{}, err
	}
	claims := jwt.RegisteredClaims{ID: rand.Text(), Subject: sessionID, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	value, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.sessionKey)
	if err != nil {
		return SessionToken{}, fmt.Errorf("sign session token: %w", err)
	}
	return SessionToken{Value: value, ExpiresAt: expiresAt, User: session.User}, nil
}
