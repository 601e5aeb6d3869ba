// Package databasetest gives each test its own PostgreSQL database. It connects as the current
// user over the local socket, unless TEST_DATABASE_URL is set. The role must be a superuser.
package databasetest

import (
	"cmp"
	"net/url"
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/goosemigrator"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sumac/internal/database"
	"sumac/migrations"
)

// MaxConnections is the pool size of one test. Parallel tests share PostgreSQL's max_connections.
const MaxConnections = 4

const defaultServerURL = "postgres:///postgres"

// Open returns a GORM handle on a new, migrated database.
func Open(tb testing.TB) *gorm.DB {
	tb.Helper()
	return OpenURL(tb, Create(tb))
}

// OpenURL returns a GORM handle on databaseURL that is closed when the test ends.
func OpenURL(tb testing.TB, databaseURL string) *gorm.DB {
	tb.Helper()
	pool, err := database.Connect(tb.Context(), databaseURL, MaxConnections)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, pool.Close()) })

	db, err := database.NewGORM(pool, time.Now)
	require.NoError(tb, err)
	return db
}

// Create returns the URL of a new, migrated database, which is dropped if the test passes.
func Create(tb testing.TB) string {
	tb.Helper()
	return createWith(tb, goosemigrator.New(".", goosemigrator.WithFS(migrations.Files)))
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(tb testing.TB) string {
	tb.Helper()
	return createWith(tb, pgtestdb.NoopMigrator{})
}

func createWith(tb testing.TB, migrator pgtestdb.Migrator) string {
	tb.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(tb, err, "TEST_DATABASE_URL is invalid")

	// pgtestdb does not escape its URL, so a socket path or a password must go in the query.
	options := url.Values{"host": {server.Host}, "password": {server.Password}}
	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Database:                  server.Database,
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, migrator).URL()
}
