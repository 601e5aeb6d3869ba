package place_test

import (
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sumac/dev/apitest"
	"sumac/dev/placetest"
	"sumac/internal/cuisine"
	"sumac/internal/database/databasetest"
	"sumac/internal/diet"
	"sumac/internal/hours"
	"sumac/internal/place"
)

func buildPlace(placeID string) place.Place {
	return place.Place{Card: place.Card{
		ID: placeID, Name: placeID, Location: placetest.Center, Cuisine: cuisine.Other, IsEatery: true,
		BusinessStatus: place.Operational, StatedDiets: place.DietArray{}, FetchedAt: apitest.StartTime,
	}}
}

func buildDetailedPlace(placeID string) place.Place {
	detailed := buildPlace(placeID)
	detailed.Rating, detailed.RatingCount, detailed.PhotoCount = new(4.5), 12, 1
	detailed.StatedDiets = place.DietArray{diet.Halal, diet.GlutenFree}
	detailed.Hours = hours.Schedule{TimeZone: "Europe/London", Regular: []hours.Period{}}
	detailed.Photos = []place.Photo{{Name: "places/a/photos/b"}}
	detailed.Reviews = []place.Review{{Text: "It's \"good\"\x00", Time: apitest.StartTime}}
	return detailed
}

// upsertVersions stores each version of one place in turn, and returns what the store then holds.
func upsertVersions(t *testing.T, versions ...place.Place) place.Place {
	t.Helper()
	store := place.NewStore(databasetest.Open(t))
	for _, version := range versions {
		require.NoError(t, store.Upsert(t.Context(), version))
	}
	stored, err := store.Get(t.Context(), versions[0].ID)
	require.NoError(t, err)
	stored.FetchedAt = stored.FetchedAt.UTC()
	return stored
}

func TestStoredPlaceReadsBackUnchanged(t *testing.T) {
	t.Parallel()
	expected := buildDetailedPlace("cafe")

	assert.Equal(t, expected, upsertVersions(t, expected))
}

func TestUpsertClearsValuesThatTheProviderDropped(t *testing.T) {
	t.Parallel()
	expected := buildPlace("cafe")

	assert.Equal(t, expected, upsertVersions(t, buildDetailedPlace("cafe"), expected))
}

func TestUpsertKeepsContentThatWasFetchedLater(t *testing.T) {
	t.Parallel()
	expected := buildPlace("cafe")
	expected.FetchedAt = apitest.StartTime.Add(time.Second)

	assert.Equal(t, expected, upsertVersions(t, expected, buildDetailedPlace("cafe")))
}

func TestUpsertAcceptsARepeatedID(t *testing.T) {
	t.Parallel()
	store := place.NewStore(databasetest.Open(t))

	assert.NoError(t, store.Upsert(t.Context(), buildPlace("cafe"), buildPlace("deli"), buildPlace("cafe")))
}

func TestConcurrentUpsertsInOppositeOrdersDoNotDeadlock(t *testing.T) {
	t.Parallel()
	store := place.NewStore(databasetest.Open(t))
	places := make([]place.Place, 200)
	for index := range places {
		places[index] = buildPlace(strconv.Itoa(index))
	}

	var group errgroup.Group
	for range 12 {
		slices.Reverse(places)
		batch := slices.Clone(places)
		group.Go(func() error { return store.Upsert(t.Context(), batch...) })
	}

	assert.NoError(t, group.Wait())
}
