// Package invented generates fictional restaurants around any point on the globe. Each cell of a
// grid holds one place, which depends on nothing but the cell, so ids are stable across restarts.
package invented

import (
	"sync"

	"sumac/dev/fakegoogle"
	"sumac/internal/geo"
)

const (
	// maxScanRadiusM bounds the work for a query that matches little. It exceeds the Premium radius.
	maxScanRadiusM   = 12_000
	maxCachedEntries = 30_000
)

// Catalog is a fakegoogle.Catalog of invented places.
type Catalog struct {
	mutex       sync.Mutex
	entryByCell map[cell]*fakegoogle.Entry
}

// NewCatalog returns the catalog of invented places.
func NewCatalog() *Catalog {
	return &Catalog{entryByCell: map[cell]*fakegoogle.Entry{}}
}

// ListCandidates returns the entries inside area, up to 12 km from its centre.
func (c *Catalog) ListCandidates(area geo.Circle) []*fakegoogle.Entry {
	area.RadiusM = min(area.RadiusM, maxScanRadiusM)
	var entries []*fakegoogle.Entry
	for _, cell := range listCells(area) {
		if entry := c.loadEntry(cell); area.Contains(entry.Location) {
			entries = append(entries, entry)
		}
	}
	return entries
}

// GetEntry implements fakegoogle.Catalog.
func (c *Catalog) GetEntry(placeID string) (*fakegoogle.Entry, error) {
	cell, isValid := parsePlaceID(placeID)
	if !isValid {
		return nil, fakegoogle.ErrUnknownID
	}
	return c.loadEntry(cell), nil
}

func (c *Catalog) loadEntry(cell cell) *fakegoogle.Entry {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	entry, isCached := c.entryByCell[cell]
	if !isCached {
		if len(c.entryByCell) == maxCachedEntries {
			clear(c.entryByCell)
		}
		entry = fakegoogle.NewEntry(generateDraft(cell).place)
		c.entryByCell[cell] = entry
	}
	return entry
}
