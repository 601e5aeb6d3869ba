// Command sumac is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"sumac/internal/config"
)

const usage = `Usage: sumac <command>

Commands:
  serve                     Serve the API until SIGINT or SIGTERM.
  worker                    Run background and scheduled jobs until SIGINT or SIGTERM.
  migrate                   Apply the pending database migrations.
  create-moderator <email>  Create a moderator, or replace their password. The password is the
                            first line of standard input.

Settings come from the environment: see docs/operations.md.`

// invocation is what a command receives.
type invocation struct {
	arguments []string
	settings  config.Config
	logger    *slog.Logger
}

type command struct {
	run           func(ctx context.Context, call invocation) error
	argumentCount int
}

var commands = map[string]command{
	"serve":            {run: runServer},
	"worker":           {run: runWorker},
	"migrate":          {run: runMigrations},
	"create-moderator": {run: createModerator, argumentCount: 1},
}

func main() {
	if len(os.Args) < 2 {
		exitWithUsage()
	}
	selected, isKnown := commands[os.Args[1]]
	arguments := os.Args[2:]
	if !isKnown || len(arguments) != selected.argumentCount {
		exitWithUsage()
	}
	if err := runCommand(selected, arguments); err != nil {
		fmt.Fprintln(os.Stderr, "sumac:", err)
		os.Exit(1)
	}
}

func exitWithUsage() {
	fmt.Fprintln(os.Stderr, usage)
	os.Exit(2)
}

func runCommand(selected command, arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.LoadProduction(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	return selected.run(ctx, invocation{arguments: arguments, settings: settings, logger: logger})
}
