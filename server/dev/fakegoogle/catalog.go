package fakegoogle

import (
	"cmp"
	"errors"
	"maps"
	"math"
	"slices"
	"sort"
	"sync"

	"sumac/internal/geo"
)

// Errors of Catalog.GetEntry.
var (
	ErrUnknownID = errors.New("place id was never issued")
	ErrRetiredID = errors.New("place id is retired")
)

// Catalog is the source of the places that a Server serves. It is safe for concurrent use.
type Catalog interface {
	// ListCandidates returns the entries inside area, and possibly others. The slice is read-only.
	ListCandidates(area geo.Circle) []*Entry
	// GetEntry returns the entry with placeID, ErrUnknownID or ErrRetiredID.
	GetEntry(placeID string) (*Entry, error)
}

// FixedCatalog is a Catalog of listed places.
type FixedCatalog struct {
	mutex      sync.RWMutex
	entryByID  map[string]*Entry
	retiredIDs map[string]bool
	// byLatitude is replaced on every change, never modified, because readers hold slices of it.
	byLatitude []*Entry
}

// NewFixedCatalog returns a catalog that holds places.
func NewFixedCatalog(places ...Place) *FixedCatalog {
	catalog := &FixedCatalog{entryByID: map[string]*Entry{}, retiredIDs: map[string]bool{}}
	catalog.Put(places...)
	return catalog
}

// Put adds places, replacing any that have the same ID.
func (c *FixedCatalog) Put(places ...Place) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, place := range places {
		c.entryByID[place.ID] = NewEntry(place)
	}
	c.rebuildIndex()
}

// ClosePlace marks a place as permanently closed. It panics if placeID is not in the catalog.
func (c *FixedCatalog) ClosePlace(placeID string) {
	entry, err := c.GetEntry(placeID)
	if err != nil {
		panic("close place " + placeID + ": " + err.Error())
	}
	place := entry.Place
	place.BusinessStatus = StatusClosedPermanently
	c.Put(place)
}

// Retire removes a place, so that Details responds to placeID with 404.
func (c *FixedCatalog) Retire(placeID string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.entryByID, placeID)
	c.retiredIDs[placeID] = true
	c.rebuildIndex()
}

// ListCandidates returns the entries in the band of latitudes that area spans.
func (c *FixedCatalog) ListCandidates(area geo.Circle) []*Entry {
	c.mutex.RLock()
	entries := c.byLatitude
	c.mutex.RUnlock()

	radiusDegrees := area.RadiusM / geo.EarthRadiusM * 180 / math.Pi
	start := sort.Search(len(entries), func(index int) bool {
		return entries[index].Location.Lat >= area.Center.Lat-radiusDegrees
	})
	end := sort.Search(len(entries), func(index int) bool {
		return entries[index].Location.Lat > area.Center.Lat+radiusDegrees
	})
	return entries[start:end]
}

// GetEntry implements Catalog.
func (c *FixedCatalog) GetEntry(placeID string) (*Entry, error) {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	if entry, exists := c.entryByID[placeID]; exists {
		return entry, nil
	}
	if c.retiredIDs[placeID] {
		return nil, ErrRetiredID
	}
	return nil, ErrUnknownID
}

func (c *FixedCatalog) rebuildIndex() {
	c.byLatitude = slices.SortedFunc(maps.Values(c.entryByID), func(a, b *Entry) int {
		return cmp.Compare(a.Location.Lat, b.Location.Lat)
	})
}
