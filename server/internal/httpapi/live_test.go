package httpapi_test

import (
	"testing"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

const (
	closeUnauthorized  = 4401
	favoritesChanged   = apigen.LiveServerMessageTypeFavoritesChanged
	preferencesChanged = apigen.LiveServerMessageTypePreferencesChanged
	entitlementChanged = apigen.LiveServerMessageTypeEntitlementChanged
)

// requireNoPendingMessage causes one more message, which must be the next: they arrive in order.
func requireNoPendingMessage(t *testing.T, client apitest.Client, socket apitest.Socket) {
	t.Helper()
	client.RedeemReceipt(t, apitest.BuildReceipt("monthly"))
	socket.RequireMessage(t, entitlementChanged)
}

func TestEachChangeIsAnnouncedToTheUsersOtherDevice(t *testing.T) {
	phone := startSignedIn(t)
	socket := signInAgain(t, phone).OpenSocket(t)

	populateAccount(t, phone)

	for _, expectedType := range []apigen.LiveServerMessageType{
		favoritesChanged, favoritesChanged, preferencesChanged, entitlementChanged,
	} {
		socket.RequireMessage(t, expectedType)
	}
}

func TestReplayedChangeIsNotAnnounced(t *testing.T) {
	phone := startWithGlutenFree(t)
	putFavorites(t, phone, buildFavorite("cafe", "", 9))
	socket := phone.OpenSocket(t)

	putPreferences(t, phone, buildPreferences(10, apigen.DietGlutenFree))
	putFavorites(t, phone, buildFavorite("cafe", "", 9))

	requireNoPendingMessage(t, phone, socket)
}

func TestAnotherUsersChangeIsNotAnnounced(t *testing.T) {
	phone := startSignedIn(t)
	socket := phone.OpenSocket(t)

	populateAccount(t, phone.Server.SignIn(t, otherSubject))

	requireNoPendingMessage(t, phone, socket)
}

func TestSignedOutSocketReceivesNothingUntilItAuthenticates(t *testing.T) {
	phone := startSignedIn(t)
	socket := phone.Server.OpenSocket(t)
	populateAccount(t, phone)

	socket.SendToken(t, phone.SessionToken)

	socket.RequireMessage(t, apigen.LiveServerMessageTypeReady)
}

func TestSocketFollowsOnlyItsLatestUser(t *testing.T) {
	phone := startSignedIn(t)
	other := phone.Server.SignIn(t, otherSubject)
	socket := phone.OpenSocket(t)
	socket.SendToken(t, other.SessionToken)
	socket.RequireMessage(t, apigen.LiveServerMessageTypeReady)

	populateAccount(t, phone)
	signOut(t, phone)

	requireNoPendingMessage(t, other, socket)
}

func TestAccountThatLosesItsPurchaseIsNotified(t *testing.T) {
	phone, receipt := startWithMonthlyPlan(t)
	socket := phone.OpenSocket(t)

	phone.Server.SignIn(t, otherSubject).RedeemReceipt(t, receipt)

	socket.RequireMessage(t, entitlementChanged)
}

func TestRevokedTokenClosesTheSocket(t *testing.T) {
	phone := startSignedIn(t)
	signOut(t, phone)
	socket := phone.Server.OpenSocket(t)

	socket.SendToken(t, phone.SessionToken)

	socket.RequireClose(t, closeUnauthorized)
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	phone := startSignedIn(t)
	tablet := signInAgain(t, phone)
	phoneSocket, tabletSocket := phone.OpenSocket(t), tablet.OpenSocket(t)

	signOut(t, phone)

	phoneSocket.RequireClose(t, closeUnauthorized)
	requireNoPendingMessage(t, tablet, tabletSocket)
}

func TestDeletionClosesTheSocketsOfOtherDevices(t *testing.T) {
	phone := startSignedIn(t)
	socket := signInAgain(t, phone).OpenSocket(t)

	deleteAccount(t, phone)

	socket.RequireClose(t, closeUnauthorized)
}

func TestSocketOfAnExpiredSessionIsClosedInsteadOfNotified(t *testing.T) {
	phone := startSignedIn(t)
	socket := phone.OpenSocket(t)
	phone.Server.Clock.Set(phone.ExpiresAt)

	populateAccount(t, signInAgain(t, phone))

	socket.RequireClose(t, closeUnauthorized)
}

func TestSocketOfARenewedSessionOutlivesItsFirstToken(t *testing.T) {
	phone := startSignedIn(t)
	socket := phone.OpenSocket(t)
	phone.Server.Clock.Advance(day)
	renewed := renewSession(t, phone)

	phone.Server.Clock.Set(phone.ExpiresAt)

	requireNoPendingMessage(t, renewed, socket)
}
