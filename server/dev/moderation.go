package main

import (
	"context"
	"log/slog"
	"net/url"
	"os"
	"path/filepath"

	"sumac/dev/fakes3"
	"sumac/dev/fakesmtp"
	"sumac/internal/app"
	"sumac/internal/web"
)

const (
	testModeratorEmail    = "moderator@sumac.example"
	testModeratorPassword = "sumac-moderator"
)

// startObjectStorage starts a stand-in for S3 and points environment at it, unless S3_BUCKET is set.
func startObjectStorage(environment map[string]string) (stop func(), err error) {
	if environment["S3_BUCKET"] != "" {
		return func() {}, nil
	}
	dataDirectory, err := resolveDataDirectory(environment["DATABASE_URL"])
	if err != nil {
		return nil, err
	}
	standIn, err := fakes3.Start(environment, dataDirectory)
	if err != nil {
		return nil, err
	}
	return standIn.Close, nil
}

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

// startModeration creates the test moderator and runs the worker in this process.
func startModeration(ctx context.Context, application *app.App, publicURL string, logger *slog.Logger) error {
	if err := application.Moderators.SaveModerator(ctx, testModeratorEmail, testModeratorPassword); err != nil {
		return err
	}
	logger.InfoContext(ctx, "test moderator ready",
		"url", publicURL+web.ModerationPath, "email", testModeratorEmail, "password", testModeratorPassword)
	return application.StartWorker(ctx)
}

// resetData drops the database, and then deletes the objects that the stand-in for S3 keeps for it.
func resetData(ctx context.Context, databaseURL string) error {
	dataDirectory, err := resolveDataDirectory(databaseURL)
	if err != nil {
		return err
	}
	if err := dropDatabase(ctx, databaseURL); err != nil {
		return err
	}
	return os.RemoveAll(dataDirectory)
}

// resolveDataDirectory returns a separate directory for each database, since its rows name the objects.
func resolveDataDirectory(databaseURL string) (string, error) {
	target, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return "", err
	}
	return filepath.Join(".data", "s3-"+url.PathEscape(target.Database)), nil
}
