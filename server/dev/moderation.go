package main

import (
	"context"
	"log/slog"

	"sumac/internal/app"
	"sumac/internal/web"
)

const (
	testModeratorEmail    = "moderator@sumac.example"
	testModeratorPassword = "sumac-moderator"
)

// startModeration creates the test moderator and runs the worker in this process.
func startModeration(ctx context.Context, application *app.App, publicURL string, logger *slog.Logger) error {
	if err := application.Moderators.SaveModerator(ctx, testModeratorEmail, testModeratorPassword); err != nil {
		return err
	}
	logger.InfoContext(ctx, "test moderator ready",
		"url", publicURL+web.ModerationPath, "email", testModeratorEmail, "password", testModeratorPassword)
	return application.StartWorker(ctx)
}
