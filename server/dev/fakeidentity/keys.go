package fakeidentity

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"sync"

	"github.com/go-jose/go-jose/v4"

	"sumac/internal/identity"
)

const (
	signingKeyID = "stand-in"
	teamKeyID    = "SUMACKEY00"
)

type issuer struct {
	url           string
	clientID      string
	getSigningKey func() *rsa.PrivateKey
}

// Keys are generated once per process, on first use, so none is stored in the repository.
var (
	issuers = map[identity.Provider]issuer{
		identity.Apple:  {"https://appleid.apple.com", AppleClientID, sync.OnceValue(generateSigningKey)},
		identity.Google: {"https://accounts.google.com", GoogleClientID, sync.OnceValue(generateSigningKey)},
	}
	// getTeamKey returns the key that Apple gives a developer to sign client secrets with.
	getTeamKey = sync.OnceValue(func() *ecdsa.PrivateKey {
		return mustSucceed(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	})
)

func generateSigningKey() *rsa.PrivateKey {
	return mustSucceed(rsa.GenerateKey(rand.Reader, 2048))
}

// encodeTeamKey returns the team key in the format of Apple's .p8 file.
func encodeTeamKey() string {
	block := pem.Block{Type: "PRIVATE KEY", Bytes: mustSucceed(x509.MarshalPKCS8PrivateKey(getTeamKey()))}
	return string(pem.EncodeToMemory(&block))
}

func (i issuer) serveKeys(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{
		{Key: i.getSigningKey().Public(), KeyID: signingKeyID, Algorithm: "RS256", Use: "sig"},
	}})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}

// mustSucceed is for cryptographic calls that fail only on an invalid key type or size.
func mustSucceed[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}
