// Package search finds the nearest places that match a set of diets. It answers from PostgreSQL,
// and calls the provider only where the cache has no coverage. See docs/search.md.
package search

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"gorm.io/gorm"

	"sumac/internal/coalesce"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

const (
	defaultTimeBudget = 8 * time.Second
	// finalReadTimeout is the time left for PostgreSQL after the time budget is spent.
	finalReadTimeout = 4 * time.Second
)

// Config holds the settings of a Service.
type Config struct {
	// Freshness is how long fetched places and their coverage answer searches.
	Freshness time.Duration
	// MaxRounds limits the rounds of provider calls in one search.
	MaxRounds int
	// TimeBudget limits how long one search waits for the provider. Zero means 8 seconds.
	TimeBudget time.Duration
}

// Result is the answer to a search. Concurrent callers share Matches and must not modify it.
type Result struct {
	Matches []place.Match
	// IsCached means that the cache answered without a provider call.
	IsCached bool
	// IsStale means that the provider failed, and Matches holds cached places of any age.
	IsStale bool
	// IsPartial means that coverage still has gaps. Repeating the search continues to fill them.
	IsPartial bool
	// NearestMatch is the nearest cached match beyond the radius. It is nil unless Matches is empty.
	NearestMatch *place.Match
}

// Service runs searches. It is safe for concurrent use.
type Service struct {
	db           *gorm.DB
	placeStore   *place.Store
	placeService *place.Service
	provider     *googlemaps.Client
	config       Config
	now          func() time.Time
	logger       *slog.Logger
	searches     coalesce.Group[Result]
	fetches      coalesce.Group[struct{}]
	nameFetches  coalesce.Group[[]string]
}

// NewService returns a Service that caches the results of provider in db.
func NewService(
	db *gorm.DB, placeService *place.Service, provider *googlemaps.Client,
	config Config, now func() time.Time, logger *slog.Logger,
) *Service {
	config.TimeBudget = cmp.Or(config.TimeBudget, defaultTimeBudget)
	return &Service{
		db:           db,
		placeStore:   place.NewStore(db),
		placeService: placeService,
		provider:     provider,
		config:       config,
		now:          now,
		logger:       logger,
	}
}

// FindPlaces returns the matches of query. It returns googlemaps.ErrUnavailable if the provider
// fails and no match is cached. Concurrent equal searches run once.
func (s *Service) FindPlaces(ctx context.Context, query place.Query) (Result, error) {
	query.Diets = slices.Compact(slices.Sorted(slices.Values(query.Diets)))
	timeout := s.config.TimeBudget + finalReadTimeout
	return s.searches.Do(ctx, fmt.Sprint(query), timeout, func(ctx context.Context) (Result, error) {
		result, err := s.runRounds(ctx, query)
		if errors.Is(err, googlemaps.ErrUnavailable) {
			return s.findStalePlaces(ctx, query, err)
		}
		if err == nil && len(result.Matches) == 0 {
			err = s.addNearestMatch(ctx, query, &result)
		}
		return result, err
	})
}

// runRounds alternates between reading the cache and filling gaps in its coverage. Diner-tagged
// places that are still stale after that get one more round.
func (s *Service) runRounds(ctx context.Context, query place.Query) (Result, error) {
	budgetCtx, cancel := context.WithTimeout(ctx, s.config.TimeBudget)
	defer cancel()
	groups := listQueryGroups(query)
	queryKeys := listQueryKeys(groups)
	cutoff := s.now().Add(-s.config.Freshness)

	for roundCount := 0; ; roundCount++ {
		cached, err := readSnapshot(ctx, s.db, query, queryKeys, cutoff)
		if err != nil {
			return Result{}, err
		}
		requests := planRound(groups, cached.coverage, cached.disc)
		hasTime := budgetCtx.Err() == nil
		switch {
		case hasTime && len(requests) > 0 && roundCount < s.config.MaxRounds:
			err = s.runFetches(budgetCtx, requests)
		case hasTime && len(cached.staleMatches) > 0 && roundCount <= s.config.MaxRounds:
			err = s.refreshPlaces(budgetCtx, cached.staleMatches)
		default:
			isPartial := len(requests) > 0 || len(cached.staleMatches) > 0
			return Result{Matches: cached.matches, IsCached: roundCount == 0, IsPartial: isPartial}, nil
		}
		if err != nil && !isBudgetError(err) {
			return Result{}, err
		}
	}
}

// isBudgetError tells the end of the time budget from the timeout of a provider call.
func isBudgetError(err error) bool {
	return errors.Is(err, context.DeadlineExceeded) && !errors.Is(err, googlemaps.ErrUnavailable)
}
