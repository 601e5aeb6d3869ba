package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
	"sumac/internal/place"
)

func setPlaceHidden(t *testing.T, server *apitest.Server, isHidden bool) {
	t.Helper()
	store := place.NewStore(databasetest.OpenURL(t, server.DatabaseURL))
	require.NoError(t, store.SetHidden(t.Context(), apitest.PlaceID, isHidden))
}

func startWithHiddenPlace(t *testing.T) *apitest.Server {
	t.Helper()
	server := startWithDiner(t).Server
	searchPlaces(t, server, "")
	setPlaceHidden(t, server, true)
	return server
}

func TestHiddenPlaceLeavesSearchAndFind(t *testing.T) {
	server := startWithHiddenPlace(t)

	assert.Empty(t, searchPlaceIDs(t, server, ""))
	assert.Empty(t, findIDsByName(t, server, "zaatar"))
}

func TestHiddenPlaceIsReportedAsClosedAfterItIsFetchedAgain(t *testing.T) {
	server := startWithHiddenPlace(t)

	purgeCache(t, server)

	assert.Equal(t, apigen.PlaceBusinessStatusClosedPermanently, getPlaceDetail(t, server).BusinessStatus)
}

func TestUnhiddenPlaceReturnsToSearch(t *testing.T) {
	server := startWithHiddenPlace(t)

	setPlaceHidden(t, server, false)

	assert.Equal(t, []string{apitest.PlaceID}, searchPlaceIDs(t, server, ""))
}

func TestUnhidingDoesNotReopenAPlaceThatTheProviderClosed(t *testing.T) {
	server := startWithHiddenPlace(t)
	server.Catalog.ClosePlace(apitest.PlaceID)
	server.Clock.Advance(2 * day)
	getPlaceDetail(t, server)

	setPlaceHidden(t, server, false)

	assert.Equal(t, apigen.PlaceBusinessStatusClosedPermanently, getPlaceDetail(t, server).BusinessStatus)
}
