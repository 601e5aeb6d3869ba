package search

import (
	"context"
	"errors"
	"slices"
	"strings"

	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

const maxNameResultCount = 10

// FindByName returns the restaurants around center that fit the typed name, whatever their diets.
// If the provider fails it answers from the cache, or with googlemaps.ErrUnavailable.
func (s *Service) FindByName(ctx context.Context, name string, center geo.Point) (Result, error) {
	words := strings.Fields(place.FoldName(name))
	if len(words) == 0 {
		return Result{}, nil
	}
	area := geo.Circle{Center: center, RadiusM: fetchRadiusM}

	placeIDs, err := s.fetchNamePage(ctx, newFetchRequest(newTextQuery(name), center))
	if errors.Is(err, googlemaps.ErrUnavailable) {
		matches, readErr := s.placeStore.FindByNameWords(ctx, place.Query{Area: area, Limit: maxNameResultCount}, words)
		if readErr != nil {
			return Result{}, readErr
		}
		return s.buildStaleResult(ctx, matches, err)
	}
	if err != nil {
		return Result{}, err
	}

	matches, err := s.placeStore.FindByIDs(ctx, area, placeIDs)
	if err != nil {
		return Result{}, err
	}
	matches, looseMatches := partitionByName(matches, words)
	// Loose matches catch typos and other scripts, but for "vegan" they would be a diet search.
	if len(diet.FindMentions(name)) == 0 {
		matches = append(matches, looseMatches...)
	}
	return Result{Matches: matches[:min(len(matches), maxNameResultCount)]}, nil
}

// fetchNamePage caches the first page of request, and returns its place ids. It records no
// coverage, which would store what a user typed.
func (s *Service) fetchNamePage(ctx context.Context, request fetchRequest) ([]string, error) {
	return s.nameFetches.Do(ctx, request.key, fetchTimeout, func(ctx context.Context) ([]string, error) {
		page, err := s.cachePage(ctx, request, "", s.now())
		return listPlaceIDs(page), err
	})
}

// partitionByName separates the matches whose name holds every one of words from the others.
func partitionByName(matches []place.Match, words []string) (nameMatches, looseMatches []place.Match) {
	for _, match := range matches {
		foldedName := place.FoldName(match.Name)
		if slices.ContainsFunc(words, func(word string) bool { return !strings.Contains(foldedName, word) }) {
			looseMatches = append(looseMatches, match)
		} else {
			nameMatches = append(nameMatches, match)
		}
	}
	return nameMatches, looseMatches
}
