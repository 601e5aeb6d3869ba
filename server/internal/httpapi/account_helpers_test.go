package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
)

const (
	subject      = "first-subject"
	otherSubject = "second-subject"
	day          = 24 * time.Hour
)

var freeEntitlement = apigen.Entitlement{Entitlement: apigen.TierFree}

func startEmptyServer(t *testing.T) *apitest.Server {
	t.Helper()
	return startSearchServer(t)
}

func startServerWithSetting(t *testing.T, variable, value string) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.StartServer(t, apitest.Options{Environment: map[string]string{variable: value}})
}

func startSignedIn(t *testing.T) apitest.Client {
	t.Helper()
	return startEmptyServer(t).SignIn(t, subject)
}

// signInAgain returns another device of the account of startSignedIn.
func signInAgain(t *testing.T, client apitest.Client) apitest.Client {
	t.Helper()
	return client.Server.SignIn(t, subject)
}

func isSignedIn(t *testing.T, client apitest.Client) bool {
	t.Helper()
	response := client.Get(t, "/me/entitlement")
	if response.Status != http.StatusOK {
		apitest.RequireError(t, response, http.StatusUnauthorized, apigen.ErrorCodeUnauthorized)
	}
	return response.Status == http.StatusOK
}

// replaceSignature returns the claims of token, signed with method and key.
func replaceSignature(t *testing.T, token string, method jwt.SigningMethod, key any) string {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	signed, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

// buildTime returns that hour of the test server's first day.
func buildTime(hour int) time.Time {
	return apitest.StartTime.Truncate(day).Add(time.Duration(hour) * time.Hour)
}

func buildFavorite(placeID, tripLabel string, hour int) apigen.FavoriteChange {
	return apigen.FavoriteChange{PlaceID: placeID, TripLabel: &tripLabel, UpdatedAt: buildTime(hour)}
}

func sendFavorites(t *testing.T, client apitest.Client, changes ...apigen.FavoriteChange) apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPut, "/me/favorites", apigen.MergeFavoritesJSONBody{Favorites: changes})
}

func putFavorites(t *testing.T, client apitest.Client, changes ...apigen.FavoriteChange) apigen.FavoriteList {
	t.Helper()
	return apitest.DecodeJSON[apigen.FavoriteList](t, sendFavorites(t, client, changes...), http.StatusOK)
}

func deleteFavorite(t *testing.T, client apitest.Client, placeID string, deletedAt time.Time) apigen.FavoriteList {
	t.Helper()
	target := fmt.Sprintf("/me/favorites?placeId=%s&updatedAt=%s", placeID, deletedAt.Format(time.RFC3339Nano))
	return apitest.DecodeJSON[apigen.FavoriteList](t, client.Send(t, http.MethodDelete, target, nil), http.StatusOK)
}

func listFavorites(t *testing.T, client apitest.Client) apigen.FavoriteList {
	t.Helper()
	return apitest.GetJSON[apigen.FavoriteList](t, client, "/me/favorites")
}

func listFavoriteIDs(t *testing.T, client apitest.Client) []string {
	t.Helper()
	var placeIDs []string
	for _, saved := range listFavorites(t, client).Favorites {
		placeIDs = append(placeIDs, saved.PlaceID)
	}
	return placeIDs
}
