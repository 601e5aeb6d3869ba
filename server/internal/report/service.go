package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/account"
	"sumac/internal/dinerphoto"
	"sumac/internal/job"
	"sumac/internal/notification"
)

const maxDailyReportCount = 20

// ErrLimitReached means that the account has used its reports of the last 24 hours.
var ErrLimitReached = fmt.Errorf("an account sends at most %d reports in 24 hours", maxDailyReportCount)

// Service stores reports and has the moderators notified.
type Service struct {
	db   *gorm.DB
	jobs *job.Queue
	now  func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, jobs *job.Queue, now func() time.Time) *Service {
	return &Service{db: db, jobs: jobs, now: now}
}

// SubmitReport stores report, unless it adds nothing to an open one of its user. It returns
// ErrLimitReached, or dinerphoto.ErrNotFound if PhotoID is not an approved photo of the place.
func (s *Service) SubmitReport(ctx context.Context, report Report) error {
	err := account.WriteUserData(ctx, s.db, report.UserID, func(tx *gorm.DB) error {
		if err := lockReportedPhoto(tx, report); err != nil {
			return err
		}
		if isDuplicate, err := s.checkAdmission(tx, report); err != nil || isDuplicate {
			return err
		}
		if err := tx.Create(&report).Error; err != nil {
			return fmt.Errorf("insert report: %w", err)
		}
		return notification.Record(tx,
			notification.Notification{Title: report.Reason.Title(), PlaceID: report.PlaceID, Note: report.Note})
	})
	if err != nil {
		return err
	}
	s.jobs.Enqueue(ctx, job.SendNotifications)
	return nil
}

// DeleteResolved deletes the reports that were resolved before cutoff.
func (s *Service) DeleteResolved(ctx context.Context, cutoff time.Time) error {
	if err := s.db.WithContext(ctx).Delete(&Report{}, "resolved_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete resolved reports: %w", err)
	}
	return nil
}

// lockReportedPhoto keeps the photo from being removed before its report is committed.
func lockReportedPhoto(tx *gorm.DB, report Report) error {
	if report.PhotoID == nil {
		return nil
	}
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Take(&dinerphoto.Photo{},
		"id = ? and place_id = ? and status = ?", report.PhotoID, report.PlaceID, dinerphoto.Approved).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return dinerphoto.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("lock reported photo: %w", err)
	}
	return nil
}

func (s *Service) checkAdmission(tx *gorm.DB, report Report) (isDuplicate bool, err error) {
	var history struct{ DuplicateCount, DailyCount int }
	err = tx.Raw(`select
		count(*) filter (where created_at > @since) as daily_count,
		count(*) filter (where resolved_at is null and place_id = @place and reason = @reason
			and photo_id is not distinct from @photo and @note in (note, '')) as duplicate_count
		from reports where user_id = @user`,
		map[string]any{
			"user": report.UserID, "place": report.PlaceID, "reason": report.Reason, "photo": report.PhotoID,
			"note": report.Note, "since": s.now().Add(-24 * time.Hour),
		}).Scan(&history).Error
	switch {
	case err != nil:
		return false, fmt.Errorf("read report history: %w", err)
	case history.DuplicateCount == 0 && history.DailyCount >= maxDailyReportCount:
		return false, ErrLimitReached
	default:
		return history.DuplicateCount > 0, nil
	}
}
