package apitest

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sumac/internal/apigen"
	"sumac/internal/identity"
)

// Client is one device. Without a SessionToken it is signed out.
type Client struct {
	apigen.Session
	Server *Server
}

// SignIn returns a new device of the Google account with subject.
func (s *Server) SignIn(tb testing.TB, subject string) Client {
	tb.Helper()
	return s.RequireSession(tb, s.Post(tb, "/auth/google", s.BuildSignInRequest(identity.Google, subject)))
}

// RequireSession requires a 200 with a session, and returns the device that holds it.
func (s *Server) RequireSession(tb testing.TB, response Response) Client {
	tb.Helper()
	return Client{Session: DecodeJSON[apigen.Session](tb, response, http.StatusOK), Server: s}
}

// BuildSignInRequest returns a new nonce and its identity token. customize edits the token's claims.
func (s *Server) BuildSignInRequest(
	provider identity.Provider, subject string, customize ...func(jwt.MapClaims),
) apigen.SignInRequest {
	nonce := rand.Text()
	return apigen.SignInRequest{IDToken: s.Identity.IssueToken(provider, subject, HashNonce(nonce), customize...), Nonce: nonce}
}

// HashNonce returns what the app gives a provider for nonce.
func HashNonce(nonce string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))
}

// Post sends body as JSON, signed out.
func (s *Server) Post(tb testing.TB, target string, body any) Response {
	tb.Helper()
	return Client{Server: s}.Send(tb, http.MethodPost, target, body)
}

// Get sends a GET request for target with the device's token.
func (c Client) Get(tb testing.TB, target string) Response {
	tb.Helper()
	return c.Send(tb, http.MethodGet, target, nil)
}

// Send sends the request that BuildRequest returns.
func (c Client) Send(tb testing.TB, method, target string, body any) Response {
	tb.Helper()
	return c.Server.Send(tb, c.BuildRequest(tb, method, target, body))
}

// BuildRequest returns a request with the device's token. body is nil, a string to send as it is,
// or a value to encode as JSON.
func (c Client) BuildRequest(tb testing.TB, method, target string, body any) *http.Request {
	tb.Helper()
	request := NewRequest(tb, method, target, nil)
	if c.SessionToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.SessionToken)
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
		request.Body = io.NopCloser(bytes.NewReader(encodeBody(tb, body)))
	}
	return request
}

// RedeemReceipt sends receipt, requires a 200 and returns the entitlement.
func (c Client) RedeemReceipt(tb testing.TB, receipt string) apigen.Entitlement {
	tb.Helper()
	response := c.Send(tb, http.MethodPost, "/me/purchases", apigen.RedeemReceiptJSONBody{Receipt: receipt})
	return DecodeJSON[apigen.Entitlement](tb, response, http.StatusOK)
}

// BuildReceipt returns a new sandbox receipt for plan, which is "monthly" or "yearly".
func BuildReceipt(plan string) string {
	return "sandbox:" + plan + ":" + uuid.NewString()
}

func encodeBody(tb testing.TB, body any) []byte {
	tb.Helper()
	if text, isText := body.(string); isText {
		return []byte(text)
	}
	encoded, err := json.Marshal(body)
	require.NoError(tb, err)
	return encoded
}
