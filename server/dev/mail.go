package main

import (
	"context"
	"log/slog"

	"sumac/dev/fakesmtp"
)

// startMailServer starts an SMTP server that logs and points environment at it, unless SMTP_HOST is set.
func startMailServer(ctx context.Context, environment map[string]string, logger *slog.Logger) (stop func(), err error) {
	if environment["SMTP_HOST"] != "" {
		return func() {}, nil
	}
	standIn, err := fakesmtp.Start(ctx, environment, logger)
	if err != nil {
		return nil, err
	}
	return standIn.Close, nil
}
