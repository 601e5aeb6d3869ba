package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sumac/internal/database/databasetest"
)

// CountRows returns the row count of table, which may be a subquery with an alias.
func (s *Server) CountRows(tb testing.TB, table string) int {
	tb.Helper()
	var rowCount int64
	require.NoError(tb, databasetest.OpenURL(tb, s.DatabaseURL).Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
