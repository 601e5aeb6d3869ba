package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"sumac/migrations"
)

// Migrate applies the pending migrations and returns their count. An advisory lock serializes
// instances that migrate concurrently.
func Migrate(ctx context.Context, databaseURL string) (int, error) {
	pool, err := Connect(ctx, databaseURL, 1)
	if err != nil {
		return 0, err
	}
	defer pool.Close()

	const retryPeriodSeconds, retryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryPeriodSeconds, retryCount))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	applied, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(applied), nil
}
