package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"sumac/internal/database"
)

const (
	connectTimeout          = 5 * time.Second
	sqlStateMissingDatabase = "3D000"
)

// prepareDatabase creates and migrates the database, and leaves in it only places of sourceID.
func prepareDatabase(ctx context.Context, databaseURL, sourceID string) error {
	connection, err := connectOrCreate(ctx, databaseURL)
	if err != nil {
		return explainConnectionError(err)
	}
	defer connection.Close(ctx)

	if _, err := database.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	err = pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) error { return switchPlaceSource(ctx, tx, sourceID) })
	if err != nil {
		return fmt.Errorf("switch to place source %q: %w", sourceID, err)
	}
	return nil
}

func connectOrCreate(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	target, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}

	connection, err := pgx.ConnectConfig(ctx, target)
	if refusal, ok := errors.AsType[*pgconn.PgError](err); !ok || refusal.Code != sqlStateMissingDatabase {
		return connection, err
	}
	if err := execDatabaseCommand(ctx, target, "create database"); err != nil {
		return nil, fmt.Errorf("create database %q: %w", target.Database, err)
	}
	return pgx.ConnectConfig(ctx, target)
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	target, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	if err := execDatabaseCommand(ctx, target, "drop database if exists"); err != nil {
		return explainConnectionError(err)
	}
	return nil
}

func parseDatabaseURL(databaseURL string) (*pgx.ConnConfig, error) {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	target.ConnectTimeout = cmp.Or(target.ConnectTimeout, connectTimeout)
	return target, nil
}

// execDatabaseCommand runs command on the database of target, from the maintenance database.
func execDatabaseCommand(ctx context.Context, target *pgx.ConnConfig, command string) error {
	maintenance := target.Copy()
	maintenance.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, command+" "+pgx.Identifier{target.Database}.Sanitize())
	return err
}

func explainConnectionError(err error) error {
	if errors.As(err, new(*pgconn.PgError)) {
		return fmt.Errorf("PostgreSQL refused access. Set DATABASE_URL with a role that may create databases.\n  %w", err)
	}
	return fmt.Errorf("PostgreSQL is unreachable. Start it, or set DATABASE_URL to its address.\n  %w", err)
}

// switchPlaceSource empties the provider cache if another source filled it. Users' data stays.
func switchPlaceSource(ctx context.Context, tx pgx.Tx, sourceID string) error {
	if _, err := tx.Exec(ctx, "create table if not exists dev_place_source (id text not null)"); err != nil {
		return err
	}
	// Without a row, only the production entry can have filled the cache.
	previousID := googleSourceID
	err := tx.QueryRow(ctx, "delete from dev_place_source returning id").Scan(&previousID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if previousID != sourceID {
		if _, err := tx.Exec(ctx, `truncate place_contents, coverage_circles;
			update places set retired_at = null where retired_at is not null`); err != nil {
			return err
		}
	}
	_, err = tx.Exec(ctx, "insert into dev_place_source (id) values ($1)", sourceID)
	return err
}
