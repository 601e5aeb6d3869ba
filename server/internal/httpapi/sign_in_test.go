package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakeidentity"
	"sumac/internal/apigen"
	"sumac/internal/identity"
)

func setClaim(name string, value any) func(jwt.MapClaims) {
	return func(claims jwt.MapClaims) { claims[name] = value }
}

func deleteClaim(name string) func(jwt.MapClaims) {
	return func(claims jwt.MapClaims) { delete(claims, name) }
}

func requireSignInRefusal(t *testing.T, server *apitest.Server, request apigen.SignInRequest) {
	t.Helper()
	response := server.Post(t, "/auth/google", request)
	apitest.RequireError(t, response, http.StatusUnauthorized, apigen.ErrorCodeInvalidIdentityToken)
}

func TestFirstSignInCreatesAFreeAccount(t *testing.T) {
	user := startSignedIn(t).User

	assert.Equal(t, apigen.AuthProviderGoogle, user.AuthProvider)
	assert.Equal(t, apitest.StartTime, user.CreatedAt)
	assert.Equal(t, freeEntitlement, user.Entitlement)
}

func TestLaterSignInFindsTheSameAccount(t *testing.T) {
	phone := startSignedIn(t)
	phone.Server.Clock.Advance(time.Hour)

	assert.Equal(t, phone.User, signInAgain(t, phone).User)
}

func TestEqualSubjectsOfTwoProvidersAreSeparateAccounts(t *testing.T) {
	phone := startSignedIn(t)

	appleUser := signInWithApple(t, phone.Server, nil).User

	assert.Equal(t, apigen.AuthProviderApple, appleUser.AuthProvider)
	assert.NotEqual(t, phone.User.ID, appleUser.ID)
}

func TestSignInRefusesATokenWithABadClaim(t *testing.T) {
	server := startEmptyServer(t)

	for name, customize := range map[string]func(jwt.MapClaims){
		"other issuer":        setClaim("iss", "https://issuer.example"),
		"other audience":      setClaim("aud", "other-app"),
		"Apple's audience":    setClaim("aud", fakeidentity.AppleClientID),
		"additional audience": setClaim("aud", []string{fakeidentity.GoogleClientID, "other-app"}),
		"no audience":         deleteClaim("aud"),
		"expired":             setClaim("exp", apitest.StartTime.Unix()-1),
		"no expiry":           deleteClaim("exp"),
		"no subject":          deleteClaim("sub"),
		"other nonce":         setClaim("nonce", apitest.HashNonce("other")),
		"no nonce":            deleteClaim("nonce"),
	} {
		t.Run(name, func(t *testing.T) {
			requireSignInRefusal(t, server, server.BuildSignInRequest(identity.Google, subject, customize))
		})
	}
}

func TestSignInRefusesATokenSignedWithAnotherKey(t *testing.T) {
	server := startEmptyServer(t)

	requireSignInRefusal(t, server, server.BuildSignInRequest(identity.Apple, subject,
		setClaim("iss", "https://accounts.google.com"), setClaim("aud", fakeidentity.GoogleClientID)))
}

func TestSignInRefusesAnUnsignedToken(t *testing.T) {
	server := startEmptyServer(t)
	request := server.BuildSignInRequest(identity.Google, subject)

	request.IDToken = replaceSignature(t, request.IDToken, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)

	requireSignInRefusal(t, server, request)
}

func TestIdentityTokenIsRefusedWithoutItsNonce(t *testing.T) {
	server := startEmptyServer(t)
	request := server.BuildSignInRequest(identity.Google, subject)

	request.Nonce = apitest.HashNonce(request.Nonce)

	requireSignInRefusal(t, server, request)
}

func TestNonceIsAcceptedOnceAmongConcurrentRequests(t *testing.T) {
	server := startEmptyServer(t)
	request := server.BuildSignInRequest(identity.Google, subject)

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.Post(t, "/auth/google", request).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnauthorized, http.StatusUnauthorized}, statuses)
}

func TestNonceIsStoredUntilItsTokenExpires(t *testing.T) {
	server := startEmptyServer(t)
	request := server.BuildSignInRequest(identity.Google, subject)
	server.RequireSession(t, server.Post(t, "/auth/google", request))

	server.Clock.Advance(fakeidentity.TokenLifetime)

	requireSignInRefusal(t, server, request)
}

func TestSignInAcceptsGooglesIssuerWithoutAScheme(t *testing.T) {
	server := startEmptyServer(t)
	request := server.BuildSignInRequest(identity.Google, subject, setClaim("iss", "accounts.google.com"))

	assert.Equal(t, http.StatusOK, server.Post(t, "/auth/google", request).Status)
}

func TestSignInAcceptsEveryConfiguredClientID(t *testing.T) {
	server := startServerWithSetting(t, "GOOGLE_CLIENT_IDS", "web, ios")

	for _, clientID := range []string{"web", "ios"} {
		request := server.BuildSignInRequest(identity.Google, subject, setClaim("aud", clientID))
		assert.Equal(t, http.StatusOK, server.Post(t, "/auth/google", request).Status)
	}
}

func TestProviderWithoutClientIDsAcceptsNoToken(t *testing.T) {
	server := startServerWithSetting(t, "GOOGLE_CLIENT_IDS", "")

	requireSignInRefusal(t, server, server.BuildSignInRequest(identity.Google, subject))
}

func TestSignInCanBeRepeatedAfterAKeyOutage(t *testing.T) {
	server := startEmptyServer(t)
	request := server.BuildSignInRequest(identity.Google, subject)
	server.Identity.SetUnavailable(true)
	response := server.Post(t, "/auth/google", request)
	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeIdentityProviderUnavailable)

	server.Identity.SetUnavailable(false)

	// A request that immediately follows the failed download can still share its result.
	require.Eventually(t, func() bool { return server.Post(t, "/auth/google", request).Status == http.StatusOK },
		apitest.WaitTimeout, time.Millisecond)
}

func TestSignInHasATenthOfTheRateLimit(t *testing.T) {
	server := startServerWithSetting(t, "RATE_LIMIT_PER_MINUTE", "10")
	phone := server.SignIn(t, subject)

	response := server.Post(t, "/auth/apple", server.BuildSignInRequest(identity.Apple, subject))

	apitest.RequireError(t, response, http.StatusTooManyRequests, apigen.ErrorCodeRateLimited)
	assert.True(t, isSignedIn(t, phone))
}
