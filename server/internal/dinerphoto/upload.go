package dinerphoto

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"sumac/internal/account"
	"sumac/internal/imagefile"
	"sumac/internal/job"
)

const maxDailyUploadCount = 10

var (
	// ErrUploaderBlocked means that a moderator has blocked the account's uploads.
	ErrUploaderBlocked = errors.New("account is blocked from uploading photos")
	// ErrLimitReached means that the account has used its uploads of the last 24 hours.
	ErrLimitReached = fmt.Errorf("an account uploads at most %d photos in 24 hours", maxDailyUploadCount)
)

// Upload is a file as a diner sent it.
type Upload struct {
	UserID    string
	PlaceID   string
	Kind      Kind
	File      io.ReaderAt
	ByteCount int64
}

func (u Upload) newReader() io.ReadSeeker {
	return io.NewSectionReader(u.File, 0, u.ByteCount)
}

// AddPhoto stores upload for processing and returns the photo's id, which is that of the earlier
// photo if upload repeats one. A refused file gives an error of package imagefile.
func (s *Service) AddPhoto(ctx context.Context, upload Upload) (string, error) {
	if err := imagefile.Validate(upload.File, upload.ByteCount); err != nil {
		return "", err
	}
	hash := sha256.New()
	if _, err := io.Copy(hash, upload.newReader()); err != nil {
		return "", fmt.Errorf("hash upload: %w", err)
	}
	photo := Photo{
		UserID: upload.UserID, PlaceID: upload.PlaceID, Kind: upload.Kind, Status: Processing, UploadHash: hash.Sum(nil),
	}

	// This check only saves the transfer to the bucket. insertPhoto repeats it under a lock.
	if duplicateID, err := s.checkAdmission(s.db.WithContext(ctx), photo); err != nil || duplicateID != "" {
		return duplicateID, err
	}
	var err error
	if photo.ObjectKey, err = s.putUnreferencedObject(ctx, originalKeyPrefix, upload.newReader()); err != nil {
		return "", err
	}
	photoID, err := s.insertPhoto(ctx, photo)
	if err != nil {
		return "", err
	}
	s.jobs.EnqueueWithPayload(ctx, job.ProcessPhoto, photoID)
	return photoID, nil
}

func (s *Service) insertPhoto(ctx context.Context, photo Photo) (string, error) {
	err := account.WriteUserData(ctx, s.db, photo.UserID, func(tx *gorm.DB) (err error) {
		if photo.ID, err = s.checkAdmission(tx, photo); err != nil || photo.ID != "" {
			return err
		}
		if err := tx.Create(&photo).Error; err != nil {
			return fmt.Errorf("insert photo: %w", err)
		}
		return nil
	})
	return photo.ID, err
}

// checkAdmission returns an error if the user may not add photo, or the id of a photo that it repeats.
func (s *Service) checkAdmission(db *gorm.DB, photo Photo) (duplicateID string, err error) {
	var history struct {
		IsBlocked   bool
		DuplicateID string
		DailyCount  int
	}
	err = db.Raw(`select
		exists (select from blocked_uploaders where user_id = @user) as is_blocked,
		(select count(*) from diner_photos where user_id = @user and created_at > @since) as daily_count,
		(select id from diner_photos where user_id = @user and place_id = @place and kind = @kind
			and upload_hash = @hash and status <> 'rejected') as duplicate_id`,
		map[string]any{
			"user": photo.UserID, "place": photo.PlaceID, "kind": photo.Kind, "hash": photo.UploadHash,
			"since": s.now().Add(-24 * time.Hour),
		}).Scan(&history).Error
	switch {
	case err != nil:
		return "", fmt.Errorf("read upload history: %w", err)
	case history.IsBlocked:
		return "", ErrUploaderBlocked
	case history.DuplicateID == "" && history.DailyCount >= maxDailyUploadCount:
		return "", ErrLimitReached
	default:
		return history.DuplicateID, nil
	}
}
