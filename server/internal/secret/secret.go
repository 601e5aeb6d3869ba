// Package secret derives a separate key for each use of SIGNING_SECRET.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
)

// DeriveKey returns the 32-byte key for purpose.
func DeriveKey(signingSecret, purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(signingSecret))
	mac.Write([]byte("key:" + purpose))
	return mac.Sum(nil)
}

// NewCipher returns AES-256-GCM with the key for purpose. It generates its own nonces.
func NewCipher(signingSecret, purpose string) (cipher.AEAD, error) {
	block, err := aes.NewCipher(DeriveKey(signingSecret, purpose))
	if err != nil {
		return nil, fmt.Errorf("create cipher for purpose %q: %w", purpose, err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}
