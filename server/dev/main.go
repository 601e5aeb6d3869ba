// Command dev runs the server for development, with stand-ins in place of hosted services.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"sumac/dev/fakeidentity"
	"sumac/dev/sandboxbilling"
	"sumac/dev/seed"
	"sumac/internal/app"
	"sumac/internal/config"
)

type flags struct {
	placesFile  string
	shouldReset bool
}

func main() {
	var options flags
	flag.BoolVar(&options.shouldReset, "reset", false, "drop the database of DATABASE_URL and its photos, and start with an empty one")
	flag.StringVar(&options.placesFile, "places-file", "", "serve the places of this JSON Lines `file` instead of invented ones")
	flag.Parse()
	if flag.NArg() > 0 {
		fmt.Fprintf(os.Stderr, "unexpected argument %q\n", flag.Arg(0))
		flag.Usage()
		os.Exit(2)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, env.ToMap(os.Environ()), options, slog.New(slog.NewTextHandler(os.Stdout, nil)))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string, options flags, logger *slog.Logger) error {
	applyDefaults(environment)
	if options.shouldReset {
		if err := resetData(ctx, environment["DATABASE_URL"]); err != nil {
			return err
		}
	}
	source, err := startPlaceSource(environment, options.placesFile)
	if err != nil {
		return err
	}
	defer source.stop()
	stopRedis, err := startRedis(environment)
	if err != nil {
		return err
	}
	defer stopRedis()
	stopObjectStorage, err := startObjectStorage(environment)
	if err != nil {
		return err
	}
	defer stopObjectStorage()
	stopMailServer, err := startMailServer(ctx, environment, logger)
	if err != nil {
		return err
	}
	defer stopMailServer()
	identityProvider := fakeidentity.Start(environment, time.Now)
	defer identityProvider.Close()

	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.DatabaseURL, source.id); err != nil {
		return err
	}
	if source.id == inventedSourceID {
		if err := seed.PopulateCities(ctx, settings, time.Now); err != nil {
			return err
		}
	}
	logger.InfoContext(ctx, "database ready", "place_source", source.id)

	application, err := app.New(ctx, settings, app.Options{
		Logger:            logger,
		Now:               time.Now,
		IdentityEndpoints: identityProvider.Endpoints,
		ReceiptVerifier:   sandboxbilling.Verifier{Now: time.Now},
	})
	if err != nil {
		return err
	}
	defer application.Close()
	identityProvider.RegisterRoutes(application.Router)
	if err := startModeration(ctx, application, settings.PublicURL, logger); err != nil {
		return err
	}
	if err := application.StartMetricsServer(ctx, settings.MetricsAddress); err != nil {
		return err
	}
	return application.ListenAndServe(ctx, settings.ListenAddress)
}
