// Package maintenance holds the scheduled jobs.
package maintenance

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"sumac/internal/account"
	"sumac/internal/dinerphoto"
	"sumac/internal/job"
	"sumac/internal/moderator"
	"sumac/internal/place"
	"sumac/internal/report"
	"sumac/internal/search"
)

const (
	// moderationRetention applies to resolved reports and the rows of rejected photos. The privacy
	// page states it.
	moderationRetention = 90 * 24 * time.Hour
	// maxRefreshCount bounds the provider calls of one attempt, since each is billed.
	maxRefreshCount = 200
	// maxRefreshFailureCount lets an attempt continue past a failing place, but not through an outage.
	maxRefreshFailureCount = 5
)

// Service holds what the scheduled jobs work on.
type Service struct {
	DB             *gorm.DB
	Now            func() time.Time
	PlaceRetention time.Duration
	Jobs           *job.Queue
	Accounts       *account.Service
	DinerPhotos    *dinerphoto.Service
	Moderators     *moderator.Store
	Places         *place.Service
	Reports        *report.Service
}

// EnqueueMissedJobs covers the jobs that Redis never received or lost, or that ran out of retries.
func (s *Service) EnqueueMissedJobs(ctx context.Context) error {
	s.Jobs.Enqueue(ctx, job.SendNotifications)
	s.Jobs.Enqueue(ctx, job.DeleteObjects)
	return s.DinerPhotos.EnqueueUnprocessed(ctx)
}

// RefreshTaggedPlaces fetches the diner-tagged places that are in the last tenth of PlaceRetention.
// No provider query finds them by their tags, so once purged they would leave those searches.
func (s *Service) RefreshTaggedPlaces(ctx context.Context) error {
	fetchedBefore := s.Now().Add(-s.PlaceRetention + s.PlaceRetention/10)
	placeIDs, err := place.NewStore(s.DB).ListDinerTaggedIDs(ctx, fetchedBefore, maxRefreshCount)
	if err != nil {
		return err
	}
	var failures []error
	for _, placeID := range placeIDs {
		if _, err := s.Places.Refresh(ctx, placeID); err != nil && !errors.Is(err, place.ErrNotFound) {
			failures = append(failures, err)
		}
		if len(failures) == maxRefreshFailureCount {
			break
		}
	}
	return errors.Join(failures...)
}

// PurgeExpiredData deletes all that is past its retention. One failing step does not stop the others.
func (s *Service) PurgeExpiredData(ctx context.Context) error {
	now := s.Now()
	return errors.Join(
		s.Accounts.DeleteExpiredRows(ctx),
		s.Moderators.DeleteExpiredSessions(ctx),
		s.Reports.DeleteResolved(ctx, now.Add(-moderationRetention)),
		s.DinerPhotos.DeleteRejected(ctx, now.Add(-moderationRetention)),
		search.PurgeCache(ctx, s.DB, now.Add(-s.PlaceRetention)),
	)
}
