package moderation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sumac/internal/dinerphoto"
	"sumac/internal/report"
)

// maxListedCount bounds each queue on the page. Later items appear as earlier ones are handled.
const maxListedCount = 30

// Overview is all that the moderation page shows.
type Overview struct {
	// Photos and Reports are the oldest of PhotoCount and ReportCount.
	Photos           []PendingPhoto
	PhotoCount       int
	Reports          []OpenReport
	ReportCount      int
	HiddenPlaces     []PlaceSummary
	BlockedUploaders []BlockedUploader
}

// PlaceSummary identifies a place. Name and Address are empty if its content is not cached.
type PlaceSummary struct {
	PlaceID string
	Name    string
	Address string
}

// PendingPhoto is a photo that awaits approval.
type PendingPhoto struct {
	PlaceSummary
	ID        string
	Kind      dinerphoto.Kind
	CreatedAt time.Time
	UserID    string
	// RejectedCount counts the uploader's rejected photos.
	RejectedCount int
}

// OpenReport is an unresolved report. It does not identify its sender.
type OpenReport struct {
	PlaceSummary
	ID        string
	Reason    report.Reason
	Note      string
	CreatedAt time.Time
	// PhotoID and UploaderID are empty unless a photo is reported.
	PhotoID    string
	UploaderID string
}

// BlockedUploader is an account whose uploads are refused since CreatedAt.
type BlockedUploader struct {
	UserID    string
	CreatedAt time.Time
}

const (
	pendingPhotosQuery = `select id, kind, created_at, user_id, place_id, name, address,
			(select count(*) from diner_photos where user_id = pending.user_id and status = 'rejected') as rejected_count
		from diner_photos as pending left join place_contents using (place_id)
		where status = 'pending' order by created_at, id limit ?`
	openReportsQuery = `select id, reason, note, created_at, photo_id, place_id, name, address,
			(select user_id from diner_photos where id = reports.photo_id) as uploader_id
		from reports left join place_contents using (place_id)
		where resolved_at is null order by created_at, id limit ?`
	hiddenPlacesQuery = `select id as place_id, name, address
		from places left join place_contents on place_id = id
		where places.is_hidden order by name, id`
)

// GetOverview returns the current state.
func (s *Service) GetOverview(ctx context.Context) (Overview, error) {
	db := s.db.WithContext(ctx)
	var overview Overview
	err := errors.Join(
		db.Raw(pendingPhotosQuery, maxListedCount).Scan(&overview.Photos).Error,
		db.Raw("select count(*) from diner_photos where status = 'pending'").Scan(&overview.PhotoCount).Error,
		db.Raw(openReportsQuery, maxListedCount).Scan(&overview.Reports).Error,
		db.Raw("select count(*) from reports where resolved_at is null").Scan(&overview.ReportCount).Error,
		db.Raw(hiddenPlacesQuery).Scan(&overview.HiddenPlaces).Error,
		db.Order("created_at desc").Find(&overview.BlockedUploaders).Error,
	)
	if err != nil {
		return Overview{}, fmt.Errorf("read moderation overview: %w", err)
	}
	return overview, nil
}
