// Package app wires the server's components together and runs them. The production entry, the
// development entry and the tests all start the server through it.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"net/http"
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
	"sumac/internal/metrics"
	"sumac/internal/moderator"
	"sumac/internal/pubsub"
	"sumac/internal/redact"
)

// Options holds what an entry point supplies besides the settings.
type Options struct {
	Logger            *slog.Logger
	Now               func() time.Time
	IdentityEndpoints identity.Endpoints
	ReceiptVerifier   billing.Verifier
	// PasswordHashCost is bcrypt's cost for moderators' passwords. Zero means bcrypt.DefaultCost.
	PasswordHashCost int
	// JobPollInterval is how often an idle worker checks its queue. Zero means 250 ms.
	JobPollInterval time.Duration
}

// App is the wired server.
type App struct {
	// Router serves every route. An entry point may add its own before calling Serve.
	Router *gin.Engine
	// Moderators lets an entry point create a moderator.
	Moderators *moderator.Store

	logger  *slog.Logger
	pool    *sql.DB
	redis   *redis.Client
	hub     *pubsub.Hub
	relay   *pubsub.Relay
	sockets *live.Server
	worker  *job.Worker
	metrics *metrics.Registry
	// metricsServer is nil until StartMetricsServer.
	metricsServer *http.Server
	closeOnce     sync.Once
}

// New connects to the database, checks its schema and builds every component. The caller must call
// Close.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	options.Logger = redact.WrapLogger(options.Logger)
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	if err := database.CheckSchema(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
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

// Close closes the sockets and stops the worker and the metrics server, then closes the connections
// to Redis and PostgreSQL. Later calls do nothing.
func (a *App) Close() (err error) {
	a.closeOnce.Do(func() {
		a.sockets.Close()
		a.worker.Stop()
		if a.metricsServer != nil {
			err = a.metricsServer.Close()
		}
		err = errors.Join(err, a.closeConnections())
	})
	return err
}

func (a *App) closeConnections() error {
	a.relay.Close()
	return errors.Join(a.redis.Close(), a.pool.Close())
}
