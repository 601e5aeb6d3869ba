package database_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sumac/internal/database"
	"sumac/internal/database/databasetest"
	"sumac/migrations"
)

func TestConcurrentInstancesApplyEachMigrationOnce(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	var group errgroup.Group
	appliedCounts := make([]int, 2)
	for index := range appliedCounts {
		group.Go(func() (err error) {
			appliedCounts[index], err = database.Migrate(t.Context(), databaseURL)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.ElementsMatch(t, []int{0, len(fileNames)}, appliedCounts)
}

func TestConnectBoundsThePool(t *testing.T) {
	pool, err := database.Connect(t.Context(), databasetest.CreateEmpty(t), 3)
	require.NoError(t, err)
	defer pool.Close()

	assert.Equal(t, 3, pool.Stats().MaxOpenConnections)
}

func TestConnectFailsWhenPostgreSQLIsUnreachable(t *testing.T) {
	_, err := database.Connect(t.Context(), "postgres:///sumac?host="+t.TempDir(), 1)

	assert.ErrorContains(t, err, "connect to PostgreSQL")
}

func TestSchemaOfALaterReleaseIsAccepted(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("insert into goose_db_version (version_id, is_applied) values (99999, true)").Error)
	pool, err := db.DB()
	require.NoError(t, err)

	assert.NoError(t, database.CheckSchema(t.Context(), pool))
}
