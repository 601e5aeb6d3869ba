// Package dinerphoto receives, processes, serves and deletes diners' photos of menus and
// certificates.
package dinerphoto

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"

	"sumac/internal/job"
	"sumac/internal/objectstore"
)

// maxListedCountPerKind applies to each kind, so that menus never displace a certificate.
const maxListedCountPerKind = 10

// ErrNotFound means that a photo does not exist, or that the caller may not see it.
var ErrNotFound = errors.New("diner photo not found")

// Kind says what a photo shows: "menu" or "certificate".
type Kind string

// Status is the stage that a photo has reached.
type Status string

// The statuses, in order. A photo can be Rejected at any stage, which deletes its object.
const (
	Processing Status = "processing"
	Pending    Status = "pending"
	Approved   Status = "approved"
	Rejected   Status = "rejected"
)

// Photo is a row of diner_photos.
type Photo struct {
	ID         string `gorm:"default:gen_random_uuid()"`
	PlaceID    string
	UserID     string
	Kind       Kind
	Status     Status
	UploadHash []byte
	ObjectKey  string
	CreatedAt  time.Time
}

// TableName implements GORM's schema.Tabler.
func (Photo) TableName() string { return "diner_photos" }

// Service keeps photos' rows in PostgreSQL and their content in a bucket.
type Service struct {
	db     *gorm.DB
	bucket *objectstore.Bucket
	jobs   *job.Queue
	now    func() time.Time
	// decodeMutex admits one photo at a time, because a decoded one takes hundreds of megabytes.
	decodeMutex sync.Mutex
}

// NewService returns a Service on db and bucket.
func NewService(db *gorm.DB, bucket *objectstore.Bucket, jobs *job.Queue, now func() time.Time) *Service {
	return &Service{db: db, bucket: bucket, jobs: jobs, now: now}
}

// ListApproved returns the latest approved photos of each kind for placeID, newest first.
func (s *Service) ListApproved(ctx context.Context, placeID string) ([]Photo, error) {
	var photos []Photo
	// The status is a literal, so that a prepared statement can use the partial index.
	ranked := s.db.Model(&Photo{}).
		Select("*, row_number() over (partition by kind order by created_at desc, id) as kind_rank").
		Where("place_id = ? and status = 'approved'", placeID)
	err := s.db.WithContext(ctx).Table("(?) as ranked", ranked).
		Order("created_at desc, id").Find(&photos, "kind_rank <= ?", maxListedCountPerKind).Error
	if err != nil {
		return nil, fmt.Errorf("list approved photos: %w", err)
	}
	return photos, nil
}

// OpenApproved returns the content of an approved photo, or ErrNotFound.
func (s *Service) OpenApproved(ctx context.Context, photoID string) (objectstore.Object, error) {
	return s.openPhoto(ctx, photoID, Approved)
}

// OpenForReview is OpenApproved that also returns a pending photo. It never returns an original.
func (s *Service) OpenForReview(ctx context.Context, photoID string) (objectstore.Object, error) {
	return s.openPhoto(ctx, photoID, Pending, Approved)
}

// DeleteRejected deletes the rows of the rejected photos that were uploaded before cutoff.
func (s *Service) DeleteRejected(ctx context.Context, cutoff time.Time) error {
	if err := s.db.WithContext(ctx).Delete(&Photo{}, "status = ? and created_at < ?", Rejected, cutoff).Error; err != nil {
		return fmt.Errorf("delete rejected photos: %w", err)
	}
	return nil
}

func (s *Service) openPhoto(ctx context.Context, photoID string, statuses ...Status) (objectstore.Object, error) {
	photo, err := s.getPhoto(ctx, photoID, statuses...)
	if err != nil {
		return objectstore.Object{}, err
	}
	return s.bucket.OpenObject(ctx, photo.ObjectKey)
}

// getPhoto returns ErrNotFound unless the photo has one of statuses.
func (s *Service) getPhoto(ctx context.Context, photoID string, statuses ...Status) (Photo, error) {
	var photo Photo
	err := s.db.WithContext(ctx).Take(&photo, "id = ? and status in ?", photoID, statuses).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Photo{}, ErrNotFound
	}
	if err != nil {
		return Photo{}, fmt.Errorf("read photo: %w", err)
	}
	return photo, nil
}
