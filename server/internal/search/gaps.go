package search

import (
	"cmp"
	"math"
	"slices"

	"sumac/internal/geo"
)

const (
	sampleCount        = 200
	goldenAngleDegrees = 360 / (math.Phi * math.Phi)
	degreesPerQuadrant = 90
)

// sample is a point at which coverage is tested. Its quadrant is 0 to 3, clockwise from north.
type sample struct {
	point    geo.Point
	quadrant int
}

// gap is a sample outside every circle of query.
type gap struct {
	sample
	query providerQuery
}

// planRound returns the fetches that next extend covered over disc, or none if it is complete.
func planRound(groups []queryGroup, covered coverage, disc geo.Circle) []fetchRequest {
	center := []sample{{point: disc.Center}}
	if gaps := findGaps(slices.Concat(groups...), covered, center); len(gaps) > 0 {
		return buildFetchRequests(gaps)
	}

	// A match belongs to every group and to their combination, so covering one finds all matches.
	group, gaps := selectCheapestGroup(appendCombinedGroup(groups), covered, spreadSamples(disc))
	if centerGaps := findGaps(group, covered, center); len(centerGaps) > 0 {
		return buildFetchRequests(centerGaps)
	}
	return buildFetchRequests(selectNearestPerQuadrant(gaps))
}

// selectCheapestGroup returns the group whose gaps should take the fewest calls, and those gaps.
func selectCheapestGroup(groups []queryGroup, covered coverage, samples []sample) (cheapest queryGroup, cheapestGaps []gap) {
	minCost := math.Inf(1)
	for _, group := range groups {
		gaps := findGaps(group, covered, samples)
		if cost := estimateCost(gaps, covered); cost < minCost {
			cheapest, cheapestGaps, minCost = group, gaps, cost
		}
	}
	return cheapest, cheapestGaps
}

// estimateCost returns a value proportional to the calls that fill gaps. Each gap stands for an
// equal area, and a fetch covers about as much as the nearest circle of its query.
func estimateCost(gaps []gap, covered coverage) float64 {
	var cost float64
	for _, uncovered := range gaps {
		radiusM := covered.findNearestRadius(uncovered.query, uncovered.point)
		cost += float64(uncovered.query.maxPageCount) / (radiusM * radiusM)
	}
	return cost
}

// spreadSamples spreads points evenly over disc on a Fermat spiral, from the centre to the boundary.
func spreadSamples(disc geo.Circle) []sample {
	samples := make([]sample, sampleCount)
	for index := range samples {
		bearingDegrees := math.Mod(float64(index)*goldenAngleDegrees, 360)
		distanceM := disc.RadiusM * math.Sqrt(float64(index)/(sampleCount-1))
		samples[index] = sample{
			point:    disc.Center.Translate(bearingDegrees, distanceM),
			quadrant: int(bearingDegrees / degreesPerQuadrant),
		}
	}
	return samples
}

// findGaps returns the gaps of the queries in group, in the order of samples.
func findGaps(group queryGroup, covered coverage, samples []sample) []gap {
	var gaps []gap
	for _, candidate := range samples {
		for _, query := range group {
			if !covered.containsPoint(query, candidate.point) {
				gaps = append(gaps, gap{sample: candidate, query: query})
			}
		}
	}
	return gaps
}

// selectNearestPerQuadrant keeps the gaps at the first sample of each quadrant.
func selectNearestPerQuadrant(gaps []gap) []gap {
	var selected []gap
	nearestByQuadrant := map[int]geo.Point{}
	for _, candidate := range gaps {
		if _, hasNearest := nearestByQuadrant[candidate.quadrant]; !hasNearest {
			nearestByQuadrant[candidate.quadrant] = candidate.point
		}
		if nearestByQuadrant[candidate.quadrant] == candidate.point {
			selected = append(selected, candidate)
		}
	}
	return selected
}

// buildFetchRequests returns the distinct fetches that fill gaps.
func buildFetchRequests(gaps []gap) []fetchRequest {
	requests := make([]fetchRequest, len(gaps))
	for index, uncovered := range gaps {
		requests[index] = newFetchRequest(uncovered.query, uncovered.point)
	}
	slices.SortFunc(requests, func(a, b fetchRequest) int { return cmp.Compare(a.key, b.key) })
	return slices.CompactFunc(requests, func(a, b fetchRequest) bool { return a.key == b.key })
}
