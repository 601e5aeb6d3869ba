// Package seed gives the invented places near each popular city's centre tags in every state, by
// casting votes and ratings through the real service.
package seed

import (
	"context"
	"fmt"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"sumac/internal/config"
	"sumac/internal/contribution"
	"sumac/internal/database"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

// cityCenters are those of lib/utils/popularCities.ts.
var cityCenters = map[string]geo.Point{
	"paris":    {Lat: 48.8566, Lng: 2.3522},
	"tokyo":    {Lat: 35.6812, Lng: 139.7671},
	"new-york": {Lat: 40.7549, Lng: -73.984},
	"istanbul": {Lat: 41.0082, Lng: 28.9784},
	"london":   {Lat: 51.5074, Lng: -0.1278},
	"dubai":    {Lat: 25.2048, Lng: 55.2708},
}

type seeder struct {
	db            *gorm.DB
	provider      *googlemaps.Client
	contributions *contribution.Service
	now           func() time.Time
	// planMutex serializes the provider calls. The stand-in generates places under one lock, so the
	// calls of concurrent cities could exceed the client's timeout.
	planMutex sync.Mutex
}

// PopulateCities seeds each city once per database. settings must name the stand-in that serves the
// invented places.
func PopulateCities(ctx context.Context, settings config.Config, now func() time.Time) error {
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer pool.Close()
	db, err := database.NewGORM(pool, now)
	if err != nil {
		return err
	}
	if err := db.WithContext(ctx).Exec("create table if not exists dev_seeded_cities (name text not null)").Error; err != nil {
		return fmt.Errorf("create dev_seeded_cities: %w", err)
	}

	provider := googlemaps.NewClient(googlemaps.Config{APIKey: settings.GoogleMapsAPIKey, BaseURL: settings.GoogleMapsBaseURL})
	places := place.NewService(place.NewStore(db), provider, settings.PlaceFreshness, now)
	seeder := &seeder{db: db, provider: provider, contributions: contribution.NewService(db, places, now), now: now}

	group, ctx := errgroup.WithContext(ctx)
	for cityName, center := range cityCenters {
		group.Go(func() error {
			if err := seeder.populateCity(ctx, cityName, center); err != nil {
				return fmt.Errorf("seed city %q: %w", cityName, err)
			}
			return nil
		})
	}
	return group.Wait()
}

// populateCity records the city last. After an interruption, the same users cast the same votes.
func (s *seeder) populateCity(ctx context.Context, cityName string, center geo.Point) error {
	db := s.db.WithContext(ctx)
	var isSeeded bool
	err := db.Raw("select exists (select from dev_seeded_cities where name = ?)", cityName).Scan(&isSeeded).Error
	if err != nil || isSeeded {
		return err
	}

	var userIDs []string
	err = db.Raw(`insert into users (auth_provider, subject, created_at)
		select 'google', ? || number, ? from generate_series(1, ?) as number
		on conflict (auth_provider, subject) do update set subject = excluded.subject returning id`,
		"seed-"+cityName+"-", s.now(), userCount).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("create users: %w", err)
	}
	s.planMutex.Lock()
	tags, err := planTags(ctx, s.provider, center)
	s.planMutex.Unlock()
	if err != nil {
		return err
	}
	for _, tag := range tags {
		if err := s.submitAnswers(ctx, userIDs, tag); err != nil {
			return err
		}
	}
	return db.Exec("insert into dev_seeded_cities values (?)", cityName).Error
}

func (s *seeder) submitAnswers(ctx context.Context, userIDs []string, tag plannedTag) error {
	createdAt := s.now().AddDate(0, 0, -tag.ageInDays)
	for index, vote := range tag.listVotes() {
		submission := contribution.Submission{UserID: userIDs[index], PlaceID: tag.placeID, CreatedAt: &createdAt}
		if _, err := s.contributions.CastVotes(ctx, submission, []contribution.Vote{vote}); err != nil {
			return err
		}
		if index < len(tag.stars) {
			if _, err := s.contributions.RatePlace(ctx, submission, tag.stars[index]); err != nil {
				return err
			}
		}
	}
	return nil
}
