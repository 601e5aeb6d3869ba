package search

import (
	"context"
	"fmt"
	"math"
	"time"

	"golang.org/x/sync/errgroup"

	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
	"sumac/internal/sliceutil"
)

const (
	// fetchRadiusM lets one fetch for a rare diet cover a whole city.
	fetchRadiusM = 30_000
	// minCoverageRadiusM exceeds the 79 m by which rounding can move a centre, so a fetch always
	// covers the gap that caused it.
	minCoverageRadiusM = 100
	// fetchTimeout exceeds a search's time budget, so that a slow fetch still serves the next search.
	fetchTimeout = 20 * time.Second
)

// fetchRequest is one run of query around center. Equal requests have equal keys.
type fetchRequest struct {
	key    string
	query  providerQuery
	center geo.Point
}

// newFetchRequest rounds point to three decimals, because it can be a user's position.
func newFetchRequest(query providerQuery, point geo.Point) fetchRequest {
	center := geo.Point{Lat: roundCoordinate(point.Lat), Lng: roundCoordinate(point.Lng)}
	return fetchRequest{key: fmt.Sprint(query.key, center), query: query, center: center}
}

// roundCoordinate goes through int to avoid negative zero, which would give a different key.
func roundCoordinate(degrees float64) float64 {
	const scale = 1000
	return float64(int(math.Round(degrees*scale))) / scale
}

// runFetches runs requests concurrently, and waits until all return or ctx ends. One failure does
// not cancel the others, whose calls are already billed.
func (s *Service) runFetches(ctx context.Context, requests []fetchRequest) error {
	var group errgroup.Group
	for _, request := range requests {
		group.Go(func() error {
			_, err := s.fetches.Do(ctx, request.key, fetchTimeout, func(ctx context.Context) (struct{}, error) {
				return struct{}{}, s.runFetch(ctx, request)
			})
			return err
		})
	}
	return group.Wait()
}

// runFetch caches every page of request, and only then records its coverage. The circle and its
// places share one timestamp, so the circle is never fresh after they are stale.
func (s *Service) runFetch(ctx context.Context, request fetchRequest) error {
	fetchedAt := s.now()
	placeIDs, radiusM, err := s.cachePages(ctx, request, fetchedAt)
	if err != nil {
		return err
	}
	if expected := request.query.expected; expected != nil {
		radiusM, err = s.limitToNearestOmission(ctx, geo.Circle{Center: request.center, RadiusM: radiusM}, *expected, placeIDs)
		if err != nil {
			return err
		}
	}
	return saveCoverage(s.db.WithContext(ctx), coverageRow{
		QueryKey:  request.query.key,
		Center:    request.center,
		RadiusM:   max(minCoverageRadiusM, radiusM),
		FetchedAt: fetchedAt,
	})
}

// cachePages stores the results of request, and returns their ids and the radius inside which they
// are complete.
func (s *Service) cachePages(
	ctx context.Context, request fetchRequest, fetchedAt time.Time,
) (placeIDs []string, radiusM float64, err error) {
	var pageToken string
	var lastDistanceM float64
	for pageCount := 1; ; pageCount++ {
		page, err := s.cachePage(ctx, request, pageToken, fetchedAt)
		if err != nil {
			return nil, 0, err
		}
		placeIDs = append(placeIDs, listPlaceIDs(page)...)
		if placeCount := len(page.Places); placeCount > 0 {
			lastDistanceM = request.center.DistanceTo(page.Places[placeCount-1].Location.Point())
		}

		pageToken = page.NextPageToken
		isTruncated := pageCount == request.query.maxPageCount && (page.IsFull || pageToken != "")
		if isTruncated {
			return placeIDs, min(lastDistanceM, fetchRadiusM), nil
		}
		if pageToken == "" {
			return placeIDs, fetchRadiusM, nil
		}
	}
}

func (s *Service) cachePage(
	ctx context.Context, request fetchRequest, pageToken string, fetchedAt time.Time,
) (googlemaps.SearchPage, error) {
	page, err := s.fetchPage(ctx, request, pageToken)
	if err != nil {
		return googlemaps.SearchPage{}, err
	}
	places := sliceutil.Map(page.Places, func(source googlemaps.Place) place.Place {
		return place.ConvertGooglePlace(source, fetchedAt)
	})
	return page, s.placeStore.Upsert(ctx, places...)
}

func (s *Service) fetchPage(ctx context.Context, request fetchRequest, pageToken string) (googlemaps.SearchPage, error) {
	area := geo.Circle{Center: request.center, RadiusM: fetchRadiusM}
	if request.query.text == "" {
		return s.provider.SearchNearby(ctx, area, request.query.placeTypes)
	}
	return s.provider.SearchText(ctx, googlemaps.TextSearchRequest{Text: request.query.text, Bias: area, PageToken: pageToken})
}

func listPlaceIDs(page googlemaps.SearchPage) []string {
	return sliceutil.Map(page.Places, func(source googlemaps.Place) string { return source.ID })
}
