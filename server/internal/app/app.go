// Package app wires the server's components together and runs them. The production entry, the
// development entry and the tests all start the server through it.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"sumac/internal/billing"
	"sumac/internal/config"
	"sumac/internal/database"
	"sumac/internal/identity"
	"sumac/internal/job"
	"sumac/internal/live"
	"sumac/internal/moderator"
	"sumac/internal/pubsub"
)

// Options holds what an entry point supplies besides the settings.
type Options struct {
	Logger            *slog.Logger
	Now               func() time.Time
	IdentityEndpoints identity.Endpoints
	ReceiptVerifier   billing.Verifier
}

// App is the wired server.
type App struct {
	// Router serves every route. An entry point may add its own before calling Serve.
	Router *gin.Engine
	// Moderators lets an entry point create a moderator.
	Moderators *moderator.Store

	logger    *slog.Logger
	pool      *sql.DB
	redis     *redis.Client
	hub       *pubsub.Hub
	relay     *pubsub.Relay
	sockets   *live.Server
	worker    *job.Worker
	closeOnce sync.Once
}

// New connects to the database and builds every component. The caller must call Close.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	redisClient, err := database.NewRedisClient(settings.RedisURL)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	application := &App{logger: options.Logger, pool: pool, redis: redisClient, hub: pubsub.NewHub()}
	application.relay = pubsub.StartRelay(application.hub, redisClient, options.Logger)
	if err := application.wireServices(settings, options); err != nil {
		return nil, errors.Join(err, application.closeConnections())
	}
	return application, nil
}

// Close closes the sockets and stops the worker, then closes the connections to Redis and
// PostgreSQL. Later calls do nothing.
func (a *App) Close() (err error) {
	a.closeOnce.Do(func() {
		a.sockets.Close()
		a.worker.Stop()
		err = a.closeConnections()
	})
	return err
}

func (a *App) closeConnections() error {
	a.relay.Close()
	return errors.Join(a.redis.Close(), a.pool.Close())
}
