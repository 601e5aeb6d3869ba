package app

import (
	"context"

	"gorm.io/gorm"

	"sumac/internal/config"
	"sumac/internal/httpapi"
	"sumac/internal/job"
	"sumac/internal/maintenance"
	"sumac/internal/notification"
	"sumac/internal/web"
)

// StartWorker runs jobs and their schedules in the background, until Close.
func (a *App) StartWorker(ctx context.Context) error {
	return a.worker.Start(ctx)
}

// wireWorker defines every job, on the services that the router uses.
func (a *App) wireWorker(settings config.Config, options Options, db *gorm.DB, dependencies httpapi.Dependencies) error {
	mailer, err := notification.NewMailer(settings)
	if err != nil {
		return err
	}
	outbox := notification.NewOutbox(db, mailer, settings.PublicURL+web.ModerationPath)
	scheduled := &maintenance.Service{
		DB:             db,
		Now:            options.Now,
		PlaceRetention: settings.PlaceRetention,
		Jobs:           dependencies.Jobs,
		Accounts:       dependencies.Accounts,
		DinerPhotos:    dependencies.DinerPhotos,
		Moderators:     a.Moderators,
		Places:         dependencies.Places,
		Reports:        dependencies.Reports,
	}
	a.worker = job.NewWorker(dependencies.Jobs, []job.Definition{
		{Type: job.ProcessPhoto, Handler: dependencies.DinerPhotos.ProcessPhoto},
		{Type: job.DeleteObjects, Handler: job.IgnorePayload(dependencies.DinerPhotos.DeleteDueObjects)},
		{Type: job.SendNotifications, Handler: job.IgnorePayload(outbox.SendPending)},
		{Type: job.EnqueueMissed, Handler: job.IgnorePayload(scheduled.EnqueueMissedJobs), CronSpec: "*/5 * * * *"},
		{Type: job.RefreshPlaces, Handler: job.IgnorePayload(scheduled.RefreshTaggedPlaces), CronSpec: "10 * * * *"},
		{Type: job.Purge, Handler: job.IgnorePayload(scheduled.PurgeExpiredData), CronSpec: "40 * * * *"},
	}, options.JobPollInterval, options.Now)
	return nil
}
