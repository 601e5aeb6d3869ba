package search

import (
	"fmt"
	"math"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/geo"
)

// coverage maps a query's key to the circles inside which its results are all cached.
type coverage map[string][]geo.Circle

func (c coverage) containsPoint(query providerQuery, point geo.Point) bool {
	return slices.ContainsFunc(c[query.key], func(circle geo.Circle) bool { return circle.Contains(point) })
}

// findNearestRadius returns the radius of the circle of query whose boundary is nearest to point, or
// fetchRadiusM if query has no circle.
func (c coverage) findNearestRadius(query providerQuery, point geo.Point) float64 {
	radiusM, minDistanceM := float64(fetchRadiusM), math.Inf(1)
	for _, circle := range c[query.key] {
		if distanceM := circle.Center.DistanceTo(point) - circle.RadiusM; distanceM < minDistanceM {
			radiusM, minDistanceM = circle.RadiusM, distanceM
		}
	}
	return radiusM
}

type coverageRow struct {
	QueryKey  string
	Center    geo.Point `gorm:"embedded"`
	RadiusM   float64
	FetchedAt time.Time
}

func (coverageRow) TableName() string { return "coverage_circles" }

// loadCoverage returns the circles of queryKeys that may overlap area and were fetched after cutoff.
func loadCoverage(db *gorm.DB, queryKeys []string, area geo.Circle, cutoff time.Time) (coverage, error) {
	var rows []coverageRow
	err := db.
		Where("bounds && cube_enlarge(to_position(?, ?), ?, 3)", area.Center.Lat, area.Center.Lng, area.RadiusM).
		Where("query_key in ? and fetched_at > ?", queryKeys, cutoff).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load coverage: %w", err)
	}
	circles := coverage{}
	for _, row := range rows {
		circles[row.QueryKey] = append(circles[row.QueryKey], geo.Circle{Center: row.Center, RadiusM: row.RadiusM})
	}
	return circles, nil
}

func saveCoverage(db *gorm.DB, row coverageRow) error {
	err := db.Clauses(clause.OnConflict{
		OnConstraint: "coverage_circles_pkey",
		DoUpdates:    clause.AssignmentColumns([]string{"radius_m", "fetched_at"}),
	}).Create(&row).Error
	if err != nil {
		return fmt.Errorf("save coverage: %w", err)
	}
	return nil
}
