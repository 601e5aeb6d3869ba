package database_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"sumac/internal/database"
)

func TestServerErrorIsAnOutageOnlyIfTheServerCannotServe(t *testing.T) {
	for name, testCase := range map[string]struct {
		code     string
		expected bool
	}{
		"shutting down":        {"57P01", true},
		"starting up":          {"57P03", true},
		"too many connections": {"53300", true},
		"read-only replica":    {"25006", true},
		"missing table":        {"42P01", false},
		"violated check":       {"23514", false},
	} {
		err := fmt.Errorf("read session: %w", &pgconn.PgError{Code: testCase.code})

		assert.Equal(t, testCase.expected, database.IsUnavailable(err), name)
	}
}
