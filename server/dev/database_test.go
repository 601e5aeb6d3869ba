package main

import (
	"crypto/rand"
	"errors"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

const searchPath = "/places/search?centerLat=48.8566&centerLng=2.3522"

// searchAfterRestart caches one place from firstSourceID, replaces it in the provider, restarts on
// secondSourceID and returns the name that a search then finds.
func searchAfterRestart(t *testing.T, firstSourceID, secondSourceID string) string {
	t.Helper()
	server := apitest.StartServerWithPlace(t)
	require.NoError(t, prepareDatabase(t.Context(), server.DatabaseURL, firstSourceID))
	server.Get(t, searchPath)
	server.Catalog.Retire(apitest.PlaceID)
	server.Catalog.Put(apitest.BuildPlace(func(place *fakegoogle.Place) { place.ID, place.Name = "other", "Other Source" }))

	require.NoError(t, prepareDatabase(t.Context(), server.DatabaseURL, secondSourceID))

	places := apitest.GetJSON[apigen.SearchResult](t, server, searchPath).Places
	require.Len(t, places, 1)
	return places[0].Name
}

func TestSwitchingThePlaceSourceDiscardsCachedPlaces(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Other Source", searchAfterRestart(t, "invented", googleSourceID))
}

func TestRestartingOnTheSamePlaceSourceKeepsCachedPlaces(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Maison Zaatar", searchAfterRestart(t, "invented", "invented"))
}

func buildMissingDatabaseURL(t *testing.T) string {
	t.Helper()
	existingURL := databasetest.CreateEmpty(t)
	existing := databasetest.OpenURL(t, existingURL)
	name := "sumac_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() { assert.NoError(t, existing.Exec("drop database "+name+" with (force)").Error) })
	return existingURL + "&dbname=" + name
}

func TestDropDatabaseDiscardsItsTables(t *testing.T) {
	t.Parallel()
	databaseURL := buildMissingDatabaseURL(t)
	connection, err := connectOrCreate(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "create table obsolete ()")
	require.NoError(t, errors.Join(err, connection.Close(t.Context())))

	require.NoError(t, dropDatabase(t.Context(), databaseURL))

	require.NoError(t, prepareDatabase(t.Context(), databaseURL, "invented"))
	assert.False(t, databasetest.OpenURL(t, databaseURL).Migrator().HasTable("obsolete"))
}

func TestPrepareDatabaseCreatesAndMigratesAMissingDatabase(t *testing.T) {
	t.Parallel()
	missingURL := buildMissingDatabaseURL(t)

	require.NoError(t, prepareDatabase(t.Context(), missingURL, "invented"))

	assert.True(t, databasetest.OpenURL(t, missingURL).Migrator().HasTable("places"))
}

func TestStartupSaysWhenPostgreSQLIsUnreachable(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": "postgres:///sumac?host=" + t.TempDir()}

	err := runServer(t.Context(), environment, flags{}, slog.New(slog.DiscardHandler))

	assert.ErrorContains(t, err, "PostgreSQL is unreachable")
}
