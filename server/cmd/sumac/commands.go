package main

import (
	"bufio"
	"context"
	"fmt"
	"os"
	"os/signal"
	"time"

	"sumac/internal/app"
	"sumac/internal/billing"
	"sumac/internal/database"
	"sumac/internal/identity"
)

func runServer(ctx context.Context, call invocation) error {
	return runWithApp(ctx, call, func(application *app.App) error {
		if err := application.StartMetricsServer(ctx, call.settings.MetricsAddress); err != nil {
			return err
		}
		return application.ListenAndServe(ctx, call.settings.ListenAddress)
	})
}

func runWorker(ctx context.Context, call invocation) error {
	return runWithApp(ctx, call, func(application *app.App) error {
		if err := application.StartMetricsServer(ctx, call.settings.MetricsAddress); err != nil {
			return err
		}
		if err := application.StartWorker(ctx); err != nil {
			return err
		}
		<-ctx.Done()
		call.logger.InfoContext(ctx, "worker shutting down")
		return nil
	})
}

func runMigrations(ctx context.Context, call invocation) error {
	appliedCount, err := database.Migrate(ctx, call.settings.DatabaseURL)
	if err != nil {
		return err
	}
	call.logger.InfoContext(ctx, "database migrated", "applied_count", appliedCount)
	return nil
}

func createModerator(ctx context.Context, call invocation) error {
	// ctx cannot interrupt a read, so SIGINT gets its default action back.
	signal.Reset()
	input := bufio.NewScanner(os.Stdin)
	if !input.Scan() && input.Err() != nil {
		return fmt.Errorf("read password from standard input: %w", input.Err())
	}
	return runWithApp(ctx, call, func(application *app.App) error {
		if err := application.Moderators.SaveModerator(ctx, call.arguments[0], input.Text()); err != nil {
			return err
		}
		call.logger.InfoContext(ctx, "moderator saved")
		return nil
	})
}

// runWithApp wires the production application, calls run and closes the application.
func runWithApp(ctx context.Context, call invocation, run func(application *app.App) error) error {
	application, err := app.New(ctx, call.settings, app.Options{
		Logger:            call.logger,
		Now:               time.Now,
		IdentityEndpoints: identity.ProductionEndpoints,
		ReceiptVerifier:   billing.RejectingVerifier{},
	})
	if err != nil {
		return err
	}
	defer application.Close()
	return run(application)
}
