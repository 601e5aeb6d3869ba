// Package moderation lists what awaits a moderator, and applies their decisions.
package moderation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sumac/internal/dinerphoto"
	"sumac/internal/job"
	"sumac/internal/place"
	"sumac/internal/report"
)

// ErrAlreadyHandled means that an action changed nothing: its subject was decided on or deleted
// after the page was loaded.
var ErrAlreadyHandled = errors.New("moderation action affected no row")

// Service reads and changes the moderation state.
type Service struct {
	db   *gorm.DB
	jobs *job.Queue
	now  func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, jobs *job.Queue, now func() time.Time) *Service {
	return &Service{db: db, jobs: jobs, now: now}
}

// ApprovePhoto publishes a pending photo.
func (s *Service) ApprovePhoto(ctx context.Context, photoID string) error {
	return requireAffectedRow(s.db.WithContext(ctx).Model(&dinerphoto.Photo{}).
		Where("id = ? and status = ?", photoID, dinerphoto.Pending).Update("status", dinerphoto.Approved))
}

// RejectPhoto deletes the content of a pending or approved photo, and resolves its reports.
func (s *Service) RejectPhoto(ctx context.Context, photoID string) error {
	defer s.jobs.Enqueue(ctx, job.DeleteObjects)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireAffectedRow(rejectPhotos(tx.Where("id = ?", photoID))); err != nil {
			return err
		}
		return s.resolveReports(tx.Where("photo_id = ?", photoID)).Error
	})
}

// ResolveReport closes a report and changes nothing else.
func (s *Service) ResolveReport(ctx context.Context, reportID string) error {
	return requireAffectedRow(s.resolveReports(s.db.WithContext(ctx).Where("id = ?", reportID)))
}

// HidePlace takes a place out of every search, and resolves the reports that it is closed.
func (s *Service) HidePlace(ctx context.Context, placeID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := place.NewStore(tx).SetHidden(ctx, placeID, true); err != nil {
			return err
		}
		return s.resolveReports(tx.Where("place_id = ? and reason = ?", placeID, report.Closed)).Error
	})
}

// RestorePlace undoes HidePlace, but leaves the reports resolved.
func (s *Service) RestorePlace(ctx context.Context, placeID string) error {
	return place.NewStore(s.db).SetHidden(ctx, placeID, false)
}

// BlockUploader refuses the user's uploads, and rejects their photos that are not yet approved.
func (s *Service) BlockUploader(ctx context.Context, userID string) error {
	defer s.jobs.Enqueue(ctx, job.DeleteObjects)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock waits for an upload that is being inserted, so that it is rejected too.
		err := requireAffectedRow(tx.Exec(`insert into blocked_uploaders (user_id, created_at)
			select id, ? from users where id = ? for no key update on conflict do nothing`, s.now(), userID))
		if err != nil {
			return err
		}
		return rejectPhotos(tx.Where("user_id = ? and status <> ?", userID, dinerphoto.Approved)).Error
	})
}

// UnblockUploader accepts the user's uploads again.
func (s *Service) UnblockUploader(ctx context.Context, userID string) error {
	return requireAffectedRow(s.db.WithContext(ctx).Exec("delete from blocked_uploaders where user_id = ?", userID))
}

// rejectPhotos rejects the photos that selection matches. A trigger schedules their objects' deletion.
func rejectPhotos(selection *gorm.DB) *gorm.DB {
	return selection.Model(&dinerphoto.Photo{}).Where("status <> ?", dinerphoto.Rejected).
		Updates(map[string]any{"status": dinerphoto.Rejected, "object_key": nil})
}

// resolveReports resolves the open reports that selection matches.
func (s *Service) resolveReports(selection *gorm.DB) *gorm.DB {
	return selection.Model(&report.Report{}).Where("resolved_at is null").Update("resolved_at", s.now())
}

func requireAffectedRow(result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("apply moderation action: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrAlreadyHandled
	}
	return nil
}
