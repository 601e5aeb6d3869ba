package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
	"sumac/internal/identity"
)

func signInWithApple(t *testing.T, server *apitest.Server, authorizationCode *string) apitest.Client {
	t.Helper()
	return server.RequireSession(t, server.Post(t, "/auth/apple", apigen.AppleSignInRequest{
		SignInRequest:     server.BuildSignInRequest(identity.Apple, subject),
		AuthorizationCode: authorizationCode,
	}))
}

func startWithAppleToken(t *testing.T) (phone apitest.Client, refreshToken string) {
	t.Helper()
	server := startEmptyServer(t)
	phone = signInWithApple(t, server, new(server.Identity.IssueAuthorizationCode(subject)))
	refreshToken = server.Identity.GetRefreshToken(subject)
	require.NotEmpty(t, refreshToken)
	return phone, refreshToken
}

func TestDeletionRevokesApplesToken(t *testing.T) {
	phone, _ := startWithAppleToken(t)

	deleteAccount(t, phone)

	assert.Empty(t, phone.Server.Identity.GetRefreshToken(subject))
}

func TestSignInWithoutACodeKeepsTheTokenToRevoke(t *testing.T) {
	phone, _ := startWithAppleToken(t)

	deleteAccount(t, signInWithApple(t, phone.Server, nil))

	assert.Empty(t, phone.Server.Identity.GetRefreshToken(subject))
}

func TestApplesTokenIsStoredEncrypted(t *testing.T) {
	phone, refreshToken := startWithAppleToken(t)

	var stored []byte
	row := databasetest.OpenURL(t, phone.Server.DatabaseURL).Raw("select encrypted_apple_token from users").Row()
	require.NoError(t, row.Scan(&stored))

	assert.NotEmpty(t, stored)
	assert.NotContains(t, string(stored), refreshToken)
}

func TestDeletionSucceedsWhenRevocationFails(t *testing.T) {
	phone, refreshToken := startWithAppleToken(t)
	phone.Server.Identity.SetUnavailable(true)

	deleteAccount(t, phone)

	assert.Zero(t, phone.Server.CountRows(t, "users"))
	assert.Contains(t, phone.Server.Log.String(), "Apple token revocation failed")
	assert.NotContains(t, phone.Server.Log.String(), refreshToken)
}

func TestSignInSucceedsWhenAppleRefusesTheCode(t *testing.T) {
	phone := signInWithApple(t, startEmptyServer(t), new("expired-code"))

	assert.True(t, isSignedIn(t, phone))
	assert.Contains(t, phone.Server.Log.String(), "invalid_grant")
}

func TestDeletionNeverRevokesAnotherPersonsToken(t *testing.T) {
	server := startEmptyServer(t)

	deleteAccount(t, signInWithApple(t, server, new(server.Identity.IssueAuthorizationCode(otherSubject))))

	assert.NotEmpty(t, server.Identity.GetRefreshToken(otherSubject))
}
