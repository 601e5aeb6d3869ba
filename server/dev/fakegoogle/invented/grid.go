package invented

import (
	"fmt"
	"math"
	"math/rand/v2"

	"sumac/dev/fakegoogle/seeded"
	"sumac/internal/geo"
)

const (
	// rowCount makes a cell about 250 m square.
	rowCount         = 80_000
	degreesPerRow    = 180.0 / rowCount
	radiansPerDegree = math.Pi / 180
	placeIDFormat    = "invented_%d_%d"
	// tileSize is the period, in cells, after which cuisines and names repeat: about 16 km.
	tileSize = 64
)

var serialNumbers = seeded.NewRandom("serial numbers").Perm(tileSize * tileSize)

// cell counts rows from the South Pole, and columns east from the antimeridian.
type cell struct{ row, column int }

func (c cell) formatPlaceID() string {
	return fmt.Sprintf(placeIDFormat, c.row, c.column)
}

func parsePlaceID(placeID string) (cell, bool) {
	var c cell
	_, err := fmt.Sscanf(placeID, placeIDFormat, &c.row, &c.column)
	isOnGrid := c.row >= 0 && c.row < rowCount && c.column >= 0 && c.column < countColumns(c.row)
	return c, err == nil && isOnGrid && c.formatPlaceID() == placeID
}

// getSerialNumber returns a number that no other cell has within tileSize cells.
func (c cell) getSerialNumber() int {
	return serialNumbers[c.row%tileSize*tileSize+c.column%tileSize]
}

func (c cell) pickPoint(random *rand.Rand) geo.Point {
	return geo.Point{
		Lat: (float64(c.row)+random.Float64())*degreesPerRow - 90,
		Lng: (float64(c.column)+random.Float64())*360/float64(countColumns(c.row)) - 180,
	}
}

func countColumns(row int) int {
	lat := (float64(row)+0.5)*degreesPerRow - 90
	return int(math.Ceil(2 * rowCount * math.Cos(lat*radiansPerDegree)))
}

// listCells returns the cells that overlap the bounding box of area.
func listCells(area geo.Circle) []cell {
	center, radius := area.Center, area.RadiusM/geo.EarthRadiusM
	halfHeight, halfWidth := radius/radiansPerDegree, 180.0
	if containsPole := math.Abs(center.Lat)+halfHeight >= 90; !containsPole {
		halfWidth = math.Asin(math.Sin(radius)/math.Cos(center.Lat*radiansPerDegree)) / radiansPerDegree
	}
	firstRow := max(int((center.Lat-halfHeight+90)/degreesPerRow), 0)
	lastRow := min(int((center.Lat+halfHeight+90)/degreesPerRow), rowCount-1)

	var cells []cell
	for row := firstRow; row <= lastRow; row++ {
		columnCount := countColumns(row)
		// Adding a full turn keeps the columns positive across the antimeridian.
		toColumn := func(lng float64) int { return int((lng + 180 + 360) / 360 * float64(columnCount)) }
		firstColumn := toColumn(center.Lng - halfWidth)
		for offset := range min(toColumn(center.Lng+halfWidth)-firstColumn+1, columnCount) {
			cells = append(cells, cell{row, (firstColumn + offset) % columnCount})
		}
	}
	return cells
}
