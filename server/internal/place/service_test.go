package place_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sumac/dev/fakegoogle"
	"sumac/dev/placetest"
	"sumac/internal/database/databasetest"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

const freshness = 24 * time.Hour

type serviceFixture struct {
	placetest.Provider
	db      *gorm.DB
	service *place.Service
}

// startService caches the place "cafe" under the name "Cached", then renames it at the provider.
func startService(t *testing.T) serviceFixture {
	t.Helper()
	t.Parallel()
	fixture := serviceFixture{Provider: placetest.StartProvider(t), db: databasetest.Open(t)}
	fixture.service = place.NewService(place.NewStore(fixture.db), fixture.Client, freshness, fixture.Clock.Now)
	fixture.setProviderName("Cached")
	require.Equal(t, "Cached", fixture.getName(t))
	fixture.setProviderName("Renamed")
	return fixture
}

func (f serviceFixture) setProviderName(name string) {
	f.Catalog.Put(fakegoogle.Place{ID: "cafe", Name: name, Location: placetest.Center})
}

func (f serviceFixture) getName(t *testing.T) string {
	t.Helper()
	found, err := f.service.Get(t.Context(), "cafe")
	require.NoError(t, err)
	return found.Name
}

func (f serviceFixture) retirePlace(t *testing.T) {
	t.Helper()
	f.Catalog.Retire("cafe")
	_, err := f.service.Refresh(t.Context(), "cafe")
	require.ErrorIs(t, err, place.ErrNotFound)
}

func (f serviceFixture) listStoredIDs(t *testing.T) []string {
	t.Helper()
	var placeIDs []string
	require.NoError(t, f.db.Table("places").Pluck("id", &placeIDs).Error)
	return placeIDs
}

func TestGetServesAFreshPlaceFromTheCache(t *testing.T) {
	fixture := startService(t)
	fixture.Clock.Advance(freshness - time.Second)

	assert.Equal(t, "Cached", fixture.getName(t))
}

func TestGetFetchesAStalePlaceAgain(t *testing.T) {
	fixture := startService(t)
	fixture.Clock.Advance(freshness)

	assert.Equal(t, "Renamed", fixture.getName(t))
}

func TestGetFetchesAPurgedPlaceAgain(t *testing.T) {
	fixture := startService(t)
	require.NoError(t, fixture.db.Exec("delete from place_contents").Error)

	assert.Equal(t, "Renamed", fixture.getName(t))
}

func TestGetServesAStalePlaceWhenTheProviderFails(t *testing.T) {
	fixture := startService(t)
	fixture.Clock.Advance(freshness)
	fixture.Google.SetFault(fakegoogle.FaultQuota)

	assert.Equal(t, "Cached", fixture.getName(t))
}

func TestGetIsUnavailableWhenTheProviderFailsAndNothingIsCached(t *testing.T) {
	fixture := startService(t)
	fixture.Google.SetFault(fakegoogle.FaultQuota)

	_, err := fixture.service.Get(t.Context(), "uncached")

	assert.ErrorIs(t, err, googlemaps.ErrUnavailable)
}

func TestRefreshReplacesAFreshPlace(t *testing.T) {
	fixture := startService(t)

	_, err := fixture.service.Refresh(t.Context(), "cafe")

	require.NoError(t, err)
	assert.Equal(t, "Renamed", fixture.getName(t))
}

func TestNULInAProviderNameIsDropped(t *testing.T) {
	fixture := startService(t)
	fixture.setProviderName("Ca\x00fe")
	fixture.Clock.Advance(freshness)

	assert.Equal(t, "Cafe", fixture.getName(t))
}

func TestUnknownIDIsNotStored(t *testing.T) {
	fixture := startService(t)

	_, err := fixture.service.Get(t.Context(), "unknown")

	require.ErrorIs(t, err, place.ErrNotFound)
	assert.NotContains(t, fixture.listStoredIDs(t), "unknown")
}

func TestRetiredPlaceKeepsItsID(t *testing.T) {
	fixture := startService(t)

	fixture.retirePlace(t)

	assert.Equal(t, []string{"cafe"}, fixture.listStoredIDs(t))
}

func TestRetirementIsServedFromTheCache(t *testing.T) {
	fixture := startService(t)
	fixture.retirePlace(t)
	fixture.Google.SetFault(fakegoogle.FaultServerError)

	_, err := fixture.service.Get(t.Context(), "cafe")

	assert.ErrorIs(t, err, place.ErrNotFound)
}

func TestStaleRetirementIsCheckedAgain(t *testing.T) {
	fixture := startService(t)
	fixture.retirePlace(t)
	fixture.setProviderName("Restored")
	fixture.Clock.Advance(freshness)

	assert.Equal(t, "Restored", fixture.getName(t))
}
