package identity

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	clientSecretLifetime  = 5 * time.Minute
	maxAppleResponseBytes = 64 << 10
)

// AppleClient obtains and revokes the refresh tokens of Sign in with Apple.
type AppleClient struct {
	Origin        string
	TeamID        string
	KeyID         string
	PrivateKeyPEM string
	// RedirectURL is the redirect_uri of the app's authorization request.
	RedirectURL string
	Now         func() time.Time
}

type appleResponse struct {
	RefreshToken string `json:"refresh_token"`
	IDToken      string `json:"id_token"`
	Error        string `json:"error"`
}

// ExchangeCode returns the refresh token for authorizationCode, which must belong to owner.
func (c AppleClient) ExchangeCode(ctx context.Context, owner Identity, authorizationCode string) (string, error) {
	response, err := c.postForm(ctx, "/auth/token", owner.ClientID, url.Values{
		"grant_type":   {"authorization_code"},
		"code":         {authorizationCode},
		"redirect_uri": {c.RedirectURL},
	})
	if err != nil {
		return "", err
	}

	// The token comes directly from Apple over TLS, so its signature needs no check.
	var claims jwt.RegisteredClaims
	if _, _, err := jwt.NewParser().ParseUnverified(response.IDToken, &claims); err != nil {
		return "", fmt.Errorf("parse id_token: %w", err)
	}
	if claims.Subject != owner.Subject {
		return "", errors.New("authorizationCode belongs to another subject")
	}
	return response.RefreshToken, nil
}

// RevokeToken ends the authorization that refreshToken gives to clientID.
func (c AppleClient) RevokeToken(ctx context.Context, clientID, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", clientID,
		url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	return err
}

func (c AppleClient) postForm(ctx context.Context, path, clientID string, form url.Values) (appleResponse, error) {
	clientSecret, err := c.signClientSecret(clientID)
	if err != nil {
		return appleResponse{}, fmt.Errorf("sign client_secret: %w", err)
	}
	form.Set("client_id", clientID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.Origin+path, strings.NewReader(form.Encode()))
	if err != nil {
		return appleResponse{}, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response, err := httpClient.Do(request)
	if err != nil {
		return appleResponse{}, err
	}
	defer response.Body.Close()

	var body appleResponse
	err = json.NewDecoder(io.LimitReader(response.Body, maxAppleResponseBytes)).Decode(&body)
	if response.StatusCode != http.StatusOK {
		return appleResponse{}, fmt.Errorf("POST %s: HTTP %d, error %q", path, response.StatusCode, body.Error)
	}
	// A successful revocation has no body.
	if err != nil && !errors.Is(err, io.EOF) {
		return appleResponse{}, fmt.Errorf("POST %s: decode response: %w", path, err)
	}
	return body, nil
}

func (c AppleClient) signClientSecret(clientID string) (string, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(c.PrivateKeyPEM))
	if err != nil {
		return "", err
	}
	now := c.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.TeamID,
		"sub": clientID,
		"aud": appleIssuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.KeyID
	return token.SignedString(privateKey)
}
