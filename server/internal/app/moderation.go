package app

import (
	"gorm.io/gorm"

	"sumac/internal/config"
	"sumac/internal/dinerphoto"
	"sumac/internal/httpapi"
	"sumac/internal/job"
	"sumac/internal/moderation"
	"sumac/internal/moderator"
	"sumac/internal/objectstore"
	"sumac/internal/report"
	"sumac/internal/web"
)

// wireModeration adds the job queue, diners' photos, reports and the moderation page to dependencies.
func (a *App) wireModeration(settings config.Config, options Options, db *gorm.DB, dependencies *httpapi.Dependencies) {
	now := options.Now
	jobs := job.NewQueue(a.redis, settings.JobQueue, a.logger)
	bucket := objectstore.NewBucket(objectstore.Config{
		Endpoint:        settings.S3Endpoint,
		Region:          settings.S3Region,
		Bucket:          settings.S3Bucket,
		AccessKeyID:     settings.S3AccessKeyID,
		SecretAccessKey: settings.S3SecretAccessKey,
	})
	a.Moderators = moderator.NewStore(db, options.PasswordHashCost, now)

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
