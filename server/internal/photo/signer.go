// Package photo signs the URLs of place photos and downloads the photos from the provider.
package photo

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"net/url"

	"sumac/internal/secret"
)

// ErrInvalidSignature means that this server did not issue the photo URL.
var ErrInvalidSignature = errors.New("signature does not match placeId and index")

// Signer issues photo URLs. Each download is billed and some photos are locked, so only a URL that
// a response contained is served.
type Signer struct {
	key []byte
}

// NewSigner returns a Signer whose key derives from signingSecret.
func NewSigner(signingSecret string) *Signer {
	return &Signer{key: secret.DeriveKey(signingSecret, "photo-url")}
}

// SignURL returns the URL, relative to the server's address, of the photo of placeID at index. The
// URL is constant, so that clients can cache the photo by it.
func (s *Signer) SignURL(placeID string, index int) string {
	return fmt.Sprintf("/places/%s/photos/%d?signature=%s",
		url.PathEscape(placeID), index, s.computeSignature(placeID, index))
}

// VerifySignature returns ErrInvalidSignature unless SignURL issued signature for placeID and index.
func (s *Signer) VerifySignature(placeID string, index int, signature string) error {
	if !hmac.Equal([]byte(signature), []byte(s.computeSignature(placeID, index))) {
		return ErrInvalidSignature
	}
	return nil
}

func (s *Signer) computeSignature(placeID string, index int) string {
	mac := hmac.New(sha256.New, s.key)
	mac.Write(fmt.Appendf(nil, "%d:%s", index, placeID))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
