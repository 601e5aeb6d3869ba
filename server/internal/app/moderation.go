package app

import (
	"context"

	"gorm.io/gorm"

	"sumac/internal/config"
	"sumac/internal/dinerphoto"
	"sumac/internal/httpapi"
	"sumac/internal/job"
	"sumac/internal/maintenance"
	"sumac/internal/moderation"
	"sumac/internal/moderator"
	"sumac/internal/notification"
	"sumac/internal/objectstore"
	"sumac/internal/report"
	"sumac/internal/web"
)

// StartWorker runs jobs and their schedules in the background, until Close.
func (a *App) StartWorker(ctx context.Context) error {
	return a.worker.Start(ctx)
}

// wireModeration adds the job queue, diners' photos, reports and the moderation page to dependencies.
func (a *App) wireModeration(settings config.Config, db *gorm.DB, dependencies *httpapi.Dependencies) {
	now := dependencies.Now
	jobs := job.NewQueue(a.redis, settings.JobQueue, a.logger)
	bucket := objectstore.NewBucket(objectstore.Config{
		Endpoint:        settings.S3Endpoint,
		Region:          settings.S3Region,
		Bucket:          settings.S3Bucket,
		AccessKeyID:     settings.S3AccessKeyID,
		SecretAccessKey: settings.S3SecretAccessKey,
	})
	a.Moderators = moderator.NewStore(db, now)

	dependencies.Jobs = jobs
	dependencies.DinerPhotos = dinerphoto.NewService(db, bucket, jobs, now)
	dependencies.Reports = report.NewService(db, jobs, now)
	dependencies.ModerationSite = &web.ModerationSite{
		Settings:    settings,
		Moderators:  a.Moderators,
		Moderation:  moderation.NewService(db, jobs, now),
		DinerPhotos: dependencies.DinerPhotos,
	}
}

// wireWorker defines every job, on the services that the router uses.
func (a *App) wireWorker(settings config.Config, db *gorm.DB, dependencies httpapi.Dependencies) error {
	mailer, err := notification.NewMailer(settings)
	if err != nil {
		return err
	}
	outbox := notification.NewOutbox(db, mailer, settings.PublicURL+web.ModerationPath)
	scheduled := &maintenance.Service{
		DB:             db,
		Now:            dependencies.Now,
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
		{Type: job.Sweep, Handler: job.IgnorePayload(scheduled.EnqueueMissedJobs), CronSpec: "*/5 * * * *"},
		{Type: job.RefreshPlaces, Handler: job.IgnorePayload(scheduled.RefreshTaggedPlaces), CronSpec: "10 * * * *"},
		{Type: job.Purge, Handler: job.IgnorePayload(scheduled.PurgeExpiredData), CronSpec: "40 * * * *"},
	}, dependencies.Now)
	return nil
}
