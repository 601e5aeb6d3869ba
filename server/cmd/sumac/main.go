// Command sumac is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"sumac/internal/app"
	"sumac/internal/billing"
	"sumac/internal/config"
	"sumac/internal/database"
	"sumac/internal/identity"
)

const usage = `Usage: sumac <command>

Commands:
  serve    Serve the API until SIGINT or SIGTERM.
  migrate  Apply the pending database migrations.

Settings come from the environment: see docs/configuration.md.`

type command func(ctx context.Context, settings config.Config, logger *slog.Logger) error

var commands = map[string]command{
	"serve":   runServer,
	"migrate": runMigrations,
}

func main() {
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	if err := runCommand(commands[os.Args[1]]); err != nil {
		fmt.Fprintln(os.Stderr, "sumac:", err)
		os.Exit(1)
	}
}

func runCommand(run command) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	return run(ctx, settings, slog.New(slog.NewJSONHandler(os.Stdout, nil)))
}

func runServer(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	application, err := app.New(ctx, settings, app.Options{
		Logger:            logger,
		Now:               time.Now,
		IdentityEndpoints: identity.ProductionEndpoints,
		ReceiptVerifier:   billing.RejectingVerifier{},
	})
	if err != nil {
		return err
	}
	defer application.Close()
	return application.ListenAndServe(ctx, settings.ListenAddress)
}

func runMigrations(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	appliedCount, err := database.Migrate(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "database migrated", "applied_count", appliedCount)
	return nil
}
