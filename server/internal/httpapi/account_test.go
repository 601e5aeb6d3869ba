package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

func deleteAccount(t *testing.T, client apitest.Client) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.Send(t, http.MethodDelete, "/me", nil).Status)
}

// populateAccount gives the account one row of each kind.
func populateAccount(t *testing.T, client apitest.Client) {
	t.Helper()
	putFavorites(t, client, buildFavorite("cafe", "Honeymoon", 9))
	deleteFavorite(t, client, "bistro", buildTime(9))
	putPreferences(t, client, buildPreferences(9, apigen.DietKosher))
	client.RedeemReceipt(t, apitest.BuildReceipt("monthly"))
}

func readAccount(t *testing.T, client apitest.Client) []any {
	t.Helper()
	return []any{listFavorites(t, client), getPreferences(t, client), getEntitlement(t, client)}
}

func TestNoUserReadsAnothersData(t *testing.T) {
	phone := startSignedIn(t)
	expected := readAccount(t, phone)

	populateAccount(t, phone.Server.SignIn(t, otherSubject))

	assert.Equal(t, expected, readAccount(t, phone))
}

func TestNoUserChangesAnothersData(t *testing.T) {
	phone := startSignedIn(t)
	populateAccount(t, phone)
	expected := readAccount(t, phone)
	other := phone.Server.SignIn(t, otherSubject)

	putFavorites(t, other, buildFavorite("cafe", "Other", 10), buildFavorite("bistro", "", 10))
	deleteFavorite(t, other, "cafe", buildTime(11))
	putPreferences(t, other, buildPreferences(11, apigen.DietVegan))
	other.RedeemReceipt(t, apitest.BuildReceipt("yearly"))
	deleteAccount(t, other)

	assert.Equal(t, expected, readAccount(t, phone))
}

func TestSignInAfterDeletionStartsAnEmptyAccount(t *testing.T) {
	phone := startSignedIn(t)
	expected := readAccount(t, phone)
	populateAccount(t, phone)

	deleteAccount(t, phone)

	recreated := signInAgain(t, phone)
	assert.NotEqual(t, phone.User.ID, recreated.User.ID)
	assert.Equal(t, expected, readAccount(t, recreated))
}

func TestDeletionLeavesNoRowOfTheUser(t *testing.T) {
	phone := startSignedIn(t)
	populateAccount(t, phone)

	deleteAccount(t, phone)

	for _, table := range []string{"users", "sessions", "preferences", "favorites"} {
		assert.Zero(t, phone.Server.CountRows(t, table), table)
	}
}

func TestDeletionSignsOutEveryDevice(t *testing.T) {
	phone := startSignedIn(t)
	tablet := signInAgain(t, phone)

	deleteAccount(t, phone)

	assert.False(t, isSignedIn(t, phone))
	assert.False(t, isSignedIn(t, tablet))
}

func TestLogHasNoAccountData(t *testing.T) {
	phone := startSignedIn(t)
	populateAccount(t, phone)

	assert.Contains(t, phone.Server.Log.String(), "route=/me/preferences status=200")
	for _, privateValue := range []string{phone.SessionToken, phone.User.ID, subject, "kosher", "Honeymoon", "sandbox:"} {
		assert.NotContains(t, phone.Server.Log.String(), privateValue)
	}
}
