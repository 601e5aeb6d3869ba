package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/identity"
)

func renewSession(t *testing.T, client apitest.Client) apitest.Client {
	t.Helper()
	return client.Server.RequireSession(t, client.Send(t, http.MethodPost, "/auth/session", nil))
}

func signOut(t *testing.T, client apitest.Client) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.Send(t, http.MethodDelete, "/auth/session", nil).Status)
}

func TestEveryAccountRouteRequiresASession(t *testing.T) {
	signedOut := apitest.Client{Server: startEmptyServer(t)}
	spec, err := apigen.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range spec.Paths.Map() {
		if !strings.HasPrefix(path, "/me") && path != "/auth/session" {
			continue
		}
		for method := range pathItem.Operations() {
			apitest.RequireError(t, signedOut.Send(t, method, path, nil), http.StatusUnauthorized, apigen.ErrorCodeUnauthorized)
		}
	}
}

func TestTokenThatTheServerDidNotSignIsRefused(t *testing.T) {
	phone := startSignedIn(t)

	for _, token := range []string{
		"not-a-token",
		replaceSignature(t, phone.SessionToken, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		replaceSignature(t, phone.SessionToken, jwt.SigningMethodHS256, []byte{}),
		phone.Server.BuildSignInRequest(identity.Google, subject).IDToken,
	} {
		phone.SessionToken = token
		assert.False(t, isSignedIn(t, phone), token)
	}
}

func TestTokenExpiresAfterNinetyDays(t *testing.T) {
	phone := startSignedIn(t)
	require.Equal(t, apitest.StartTime.Add(90*day), phone.ExpiresAt)

	phone.Server.Clock.Set(phone.ExpiresAt.Add(-time.Second))
	assert.True(t, isSignedIn(t, phone))
	phone.Server.Clock.Set(phone.ExpiresAt)
	assert.False(t, isSignedIn(t, phone))
}

func TestRenewedTokenOutlivesTheFirst(t *testing.T) {
	first := startSignedIn(t)
	first.Server.Clock.Advance(80 * day)
	renewed := renewSession(t, first)

	first.Server.Clock.Advance(80 * day)

	assert.True(t, isSignedIn(t, renewed))
	assert.False(t, isSignedIn(t, first))
}

func TestLostRenewalResponseKeepsTheOldTokenValid(t *testing.T) {
	phone := startSignedIn(t)

	require.NotEqual(t, phone.SessionToken, renewSession(t, phone).SessionToken)

	assert.True(t, isSignedIn(t, phone))
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	first := startSignedIn(t)
	renewed := renewSession(t, first)

	signOut(t, renewed)

	assert.False(t, isSignedIn(t, first))
	assert.False(t, isSignedIn(t, renewed))
}

func TestSignOutLeavesOtherDevicesSignedIn(t *testing.T) {
	phone := startSignedIn(t)

	signOut(t, signInAgain(t, phone))

	assert.True(t, isSignedIn(t, phone))
}

func TestRevokedTokenIsRefusedWhereATokenIsOptional(t *testing.T) {
	phone := startSignedIn(t)
	signOut(t, phone)

	for _, target := range []string{searchTarget, placePath, directionsPath + "&mode=walk"} {
		apitest.RequireError(t, phone.Get(t, target), http.StatusUnauthorized, apigen.ErrorCodeUnauthorized)
	}
}

func TestRevokedTokenDoesNotPreventSigningIn(t *testing.T) {
	phone := startSignedIn(t)
	signOut(t, phone)

	response := phone.Send(t, http.MethodPost, "/auth/google", phone.Server.BuildSignInRequest(identity.Google, subject))

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestDatabaseOutageIsNotReportedAsARevokedSession(t *testing.T) {
	phone := startSignedIn(t)
	require.NoError(t, phone.Server.App.Close())

	assert.GreaterOrEqual(t, phone.Get(t, "/me/favorites").Status, http.StatusInternalServerError)
}
