package fakegoogle

import (
	"cmp"
	"slices"

	"sumac/internal/geo"
)

const (
	rankByDistance     = "DISTANCE"
	initialScanRadiusM = 1000
)

type match struct {
	entry     *Entry
	distanceM float64
}

// findMatches returns every accepted entry inside area, nearest first.
func (s *Server) findMatches(area geo.Circle, isAccepted func(*Entry) bool) []match {
	var matches []match
	for _, entry := range s.catalog.ListCandidates(area) {
		if !isAccepted(entry) {
			continue
		}
		if distanceM := area.Center.DistanceTo(entry.Location); distanceM <= area.RadiusM {
			matches = append(matches, match{entry, distanceM})
		}
	}
	slices.SortFunc(matches, func(a, b match) int {
		if a.distanceM == b.distanceM {
			return cmp.Compare(a.entry.ID, b.entry.ID)
		}
		return cmp.Compare(a.distanceM, b.distanceM)
	})
	return matches
}

// findNearest returns the first limit results of findMatches. It scans growing circles, so that a
// common query reads a small part of a large catalog.
func (s *Server) findNearest(area geo.Circle, limit int, isAccepted func(*Entry) bool) []match {
	for radiusM := float64(initialScanRadiusM); radiusM < min(area.RadiusM, maxCircleRadiusM); radiusM *= 4 {
		matches := s.findMatches(geo.Circle{Center: area.Center, RadiusM: radiusM}, isAccepted)
		if len(matches) >= limit {
			return matches[:limit]
		}
	}
	return takeFirst(s.findMatches(area, isAccepted), limit)
}

func sortByPopularity(matches []match) {
	slices.SortStableFunc(matches, func(a, b match) int {
		return cmp.Compare(b.entry.RatingCount, a.entry.RatingCount)
	})
}

func takeFirst[Item any](items []Item, limit int) []Item {
	return items[:min(limit, len(items))]
}
