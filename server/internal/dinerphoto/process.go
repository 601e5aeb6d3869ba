package dinerphoto

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"sumac/internal/imagefile"
	"sumac/internal/job"
	"sumac/internal/notification"
)

// ProcessPhoto replaces the original with a normalized copy and submits it for review, or rejects
// a photo that cannot be decoded. It does nothing if the photo is no longer Processing.
func (s *Service) ProcessPhoto(ctx context.Context, photoID string) error {
	s.decodeMutex.Lock()
	defer s.decodeMutex.Unlock()

	photo, err := s.getPhoto(ctx, photoID, Processing)
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	processedKey, err := s.putNormalizedCopy(ctx, photo.ObjectKey)
	if errors.Is(err, imagefile.ErrCorrupt) {
		err = finishProcessing(s.db.WithContext(ctx), photoID, Rejected, nil).Error
	} else if err == nil {
		err = s.submitForReview(ctx, photo, processedKey)
	}
	if err != nil {
		return fmt.Errorf("process photo %s: %w", photoID, err)
	}
	s.jobs.Enqueue(ctx, job.DeleteObjects)
	s.jobs.Enqueue(ctx, job.SendNotifications)
	return nil
}

// EnqueueUnprocessed enqueues a job for each photo that is still Processing.
func (s *Service) EnqueueUnprocessed(ctx context.Context) error {
	var photoIDs []string
	err := s.db.WithContext(ctx).Model(&Photo{}).Where("status = ?", Processing).Order("created_at").Pluck("id", &photoIDs).Error
	if err != nil {
		return fmt.Errorf("list unprocessed photos: %w", err)
	}
	for _, photoID := range photoIDs {
		s.jobs.EnqueueWithPayload(ctx, job.ProcessPhoto, photoID)
	}
	return nil
}

func (s *Service) putNormalizedCopy(ctx context.Context, originalKey string) (string, error) {
	object, err := s.bucket.OpenObject(ctx, originalKey)
	if err != nil {
		return "", err
	}
	defer object.Body.Close()
	// Decoding the stream would report an interrupted download as a corrupt file.
	original, err := io.ReadAll(object.Body)
	if err != nil {
		return "", fmt.Errorf("download original: %w", err)
	}
	normalized, err := imagefile.Normalize(original)
	if err != nil {
		return "", err
	}
	return s.putUnreferencedObject(ctx, processedKeyPrefix, bytes.NewReader(normalized))
}

func (s *Service) submitForReview(ctx context.Context, photo Photo, processedKey string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if result := finishProcessing(tx, photo.ID, Pending, &processedKey); result.RowsAffected == 0 {
			return result.Error
		}
		title := fmt.Sprintf("New %s photo", photo.Kind)
		return notification.Record(tx, notification.Notification{Title: title, PlaceID: photo.PlaceID})
	})
}

// finishProcessing affects no row if the photo was deleted, rejected or processed in the meantime.
func finishProcessing(db *gorm.DB, photoID string, status Status, objectKey *string) *gorm.DB {
	return db.Model(&Photo{}).Where("id = ? and status = ?", photoID, Processing).
		Updates(map[string]any{"status": status, "object_key": objectKey})
}
