// Package database opens the connections to PostgreSQL and Redis, and applies the migrations.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 10 * time.Second
	connectionMaxIdleTime = 5 * time.Minute
)

// Connect returns a pool of at most maxConnections, after checking that PostgreSQL answers.
func Connect(ctx context.Context, databaseURL string, maxConnections int) (*sql.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse databaseURL: %w", err)
	}
	// The pool also connects in the background, where no request's deadline applies.
	config.ConnectTimeout = cmp.Or(config.ConnectTimeout, connectTimeout)
	pool := stdlib.OpenDB(*config)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(connectionMaxIdleTime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return pool, nil
}

// NewGORM returns a GORM handle on pool that takes its timestamps from now.
func NewGORM(pool *sql.DB, now func() time.Time) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints SQL values, which include positions and diets.
		Logger:         logger.Discard,
		NowFunc:        now,
		TranslateError: true,
	})
	if err != nil {
		return nil, fmt.Errorf("initialize GORM: %w", err)
	}
	return db, nil
}
