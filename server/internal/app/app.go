// Package app wires the server's components together and runs them. The production entry, the
// development entry and the tests all start the server through it.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"sumac/internal/config"
	"sumac/internal/database"
)

// Options holds what an entry point supplies besides the settings.
type Options struct {
	Logger *slog.Logger
	Now    func() time.Time
}

// App is the wired server.
type App struct {
	// Router serves every route. An entry point may add its own before calling Serve.
	Router *gin.Engine

	logger *slog.Logger
	pool   *sql.DB
}

// New connects to the database and builds every component. The caller must call Close.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	router, err := buildRouter(settings, options, pool)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &App{Router: router, logger: options.Logger, pool: pool}, nil
}

// Close releases the database connections.
func (a *App) Close() error {
	return a.pool.Close()
}
