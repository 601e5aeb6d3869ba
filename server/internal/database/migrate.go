package database

import (
	"context"
	"database/sql"
	"errors"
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

// CheckSchema fails if a migration of this release is pending. It accepts a newer schema, which the
// previous release serves during a deployment.
func CheckSchema(ctx context.Context, pool *sql.DB) error {
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database has pending migrations: run `sumac migrate` first")
	}
	return nil
}
