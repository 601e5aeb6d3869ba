package dinerphoto

import (
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"time"
)

const (
	originalKeyPrefix  = "originals/"
	processedKeyPrefix = "photos/"
	// referenceTimeout exceeds the longest request and the longest attempt of a job.
	referenceTimeout = time.Hour
)

// objectDeletion is also written by the trigger on diner_photos, which inserts a row when a photo
// stops referencing an object, and deletes it when one starts to.
type objectDeletion struct {
	ObjectKey string
	DueAt     time.Time
}

// putUnreferencedObject stores content at a new key, which it returns. The object is deleted unless
// a photo references it within referenceTimeout, so no later failure leaves it in the bucket.
func (s *Service) putUnreferencedObject(ctx context.Context, keyPrefix string, content io.ReadSeeker) (string, error) {
	deletion := objectDeletion{ObjectKey: keyPrefix + rand.Text(), DueAt: s.now().Add(referenceTimeout)}
	if err := s.db.WithContext(ctx).Create(&deletion).Error; err != nil {
		return "", fmt.Errorf("schedule object deletion: %w", err)
	}
	return deletion.ObjectKey, s.bucket.PutObject(ctx, deletion.ObjectKey, content)
}

// DeleteDueObjects deletes from the bucket the objects that no photo references any longer.
func (s *Service) DeleteDueObjects(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var keys []string
	if err := db.Model(&objectDeletion{}).Where("due_at <= ?", s.now()).Pluck("object_key", &keys).Error; err != nil {
		return fmt.Errorf("list object deletions: %w", err)
	}
	for _, key := range keys {
		if err := s.bucket.DeleteObject(ctx, key); err != nil {
			return err
		}
		if err := db.Delete(&objectDeletion{}, "object_key = ?", key).Error; err != nil {
			return fmt.Errorf("complete object deletion: %w", err)
		}
	}
	return nil
}
