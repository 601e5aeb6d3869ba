package identity

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
)

type issuer struct {
	url  string
	keys *oidc.RemoteKeySet
}

// Verifier checks identity tokens. It fetches each provider's keys on first use and caches them.
type Verifier struct {
	issuers   map[Provider]issuer
	clientIDs map[Provider][]string
	now       func() time.Time
}

// NewVerifier returns a Verifier that accepts only tokens issued to clientIDs.
func NewVerifier(endpoints Endpoints, clientIDs map[Provider][]string, now func() time.Time) *Verifier {
	ctx := oidc.ClientContext(context.Background(), httpClient)
	return &Verifier{
		issuers: map[Provider]issuer{
			Apple:  {appleIssuer, oidc.NewRemoteKeySet(ctx, endpoints.AppleOrigin+"/auth/keys")},
			Google: {googleIssuer, oidc.NewRemoteKeySet(ctx, endpoints.GoogleKeysURL)},
		},
		clientIDs: clientIDs,
		now:       now,
	}
}

// VerifyToken returns the identity in idToken, ErrInvalidToken or ErrUnavailable. The caller must
// accept each Identity.NonceHash only once.
func (v *Verifier) VerifyToken(ctx context.Context, provider Provider, idToken, nonce string) (Identity, error) {
	keys := &recordingKeySet{remote: v.issuers[provider].keys}
	// go-oidc takes one client id, and checks neither the subject nor the nonce.
	options := &oidc.Config{SkipClientIDCheck: true, Now: v.now}
	token, err := oidc.NewVerifier(v.issuers[provider].url, keys, options).Verify(ctx, idToken)
	if keys.fetchErr != nil {
		return Identity{}, fmt.Errorf("%w: %s: %w", ErrUnavailable, provider, keys.fetchErr)
	}
	if err == nil {
		err = checkClaims(token, v.clientIDs[provider], nonce)
	}
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	}
	return Identity{
		Provider:  provider,
		Subject:   token.Subject,
		ClientID:  token.Audience[0],
		NonceHash: token.Nonce,
		ExpiresAt: token.Expiry,
	}, nil
}

func checkClaims(token *oidc.IDToken, clientIDs []string, nonce string) error {
	isUnknownClient := func(audience string) bool { return !slices.Contains(clientIDs, audience) }
	switch {
	case len(token.Audience) == 0 || slices.ContainsFunc(token.Audience, isUnknownClient):
		return fmt.Errorf("aud claim %q is not a configured client id", token.Audience)
	case token.Subject == "":
		return errors.New("sub claim is missing")
	case token.Nonce != fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))):
		return errors.New("nonce claim is not the SHA-256 of nonce")
	}
	return nil
}

// recordingKeySet keeps the error of a failed key download, which the verifier flattens to text.
type recordingKeySet struct {
	remote   *oidc.RemoteKeySet
	fetchErr error
}

func (s *recordingKeySet) VerifySignature(ctx context.Context, token string) ([]byte, error) {
	payload, err := s.remote.VerifySignature(ctx, token)
	// Only a failed download wraps a cause. A wrong signature does not.
	s.fetchErr = errors.Unwrap(err)
	return payload, err
}
