package httpapi_test

import (
	"cmp"
	"crypto/rand"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/propertytest"
)

const deviceCount = 3

// syncRequest is a PUT of changes or, if isDeletion, a DELETE of each.
type syncRequest struct {
	deviceIndex int
	isDeletion  bool
	changes     []apigen.FavoriteChange
}

// Few places and hours make most changes conflict, and many tie.
var (
	conflictPlaceIDs        = []string{"bistro", "cafe"}
	favoriteChangeGenerator = rapid.Custom(func(t *rapid.T) apigen.FavoriteChange {
		change := buildFavorite(rapid.SampledFrom(conflictPlaceIDs).Draw(t, "placeID"),
			rapid.SampledFrom([]string{"", "Zürich", "athens", "東京"}).Draw(t, "tripLabel"),
			rapid.IntRange(3, 5).Draw(t, "updateHour"))
		change.CreatedAt = new(buildTime(rapid.IntRange(1, 2).Draw(t, "creationHour")))
		return change
	})
	syncRequestGenerator = rapid.Custom(func(t *rapid.T) syncRequest {
		return syncRequest{
			deviceIndex: rapid.IntRange(0, deviceCount-1).Draw(t, "deviceIndex"),
			isDeletion:  rapid.Bool().Draw(t, "isDeletion"),
			changes:     rapid.SliceOfN(favoriteChangeGenerator, 1, 3).Draw(t, "changes"),
		}
	})
)

func sendSyncRequest(t *testing.T, client apitest.Client, request syncRequest) {
	t.Helper()
	if !request.isDeletion {
		putFavorites(t, client, request.changes...)
		return
	}
	for _, change := range request.changes {
		deleteFavorite(t, client, change.PlaceID, change.UpdatedAt)
	}
}

// findLatestChange returns the greatest deletion or edit of placeID, or one with a zero UpdatedAt.
func findLatestChange(requests []syncRequest, placeID string, isDeletion bool) (latest apigen.FavoriteChange) {
	for _, request := range requests {
		for _, change := range request.changes {
			if request.isDeletion != isDeletion || change.PlaceID != placeID {
				continue
			}
			if latest.UpdatedAt.IsZero() || cmp.Or(change.UpdatedAt.Compare(latest.UpdatedAt),
				cmp.Compare(*change.TripLabel, *latest.TripLabel), change.CreatedAt.Compare(*latest.CreatedAt)) > 0 {
				latest = change
			}
		}
	}
	return latest
}

// computeExpectedList applies the rule of openapi.yaml to requests, regardless of their order.
func computeExpectedList(requests []syncRequest) (expected apigen.FavoriteList) {
	for _, placeID := range conflictPlaceIDs {
		edit, deletion := findLatestChange(requests, placeID, false), findLatestChange(requests, placeID, true)
		if edit.UpdatedAt.After(deletion.UpdatedAt) {
			saved := apigen.Favorite{PlaceID: placeID, CreatedAt: *edit.CreatedAt, UpdatedAt: edit.UpdatedAt}
			if *edit.TripLabel != "" {
				saved.TripLabel = edit.TripLabel
			}
			expected.Favorites = append(expected.Favorites, saved)
		} else if !deletion.UpdatedAt.IsZero() {
			expected.Tombstones = append(expected.Tombstones, apigen.FavoriteTombstone{PlaceID: placeID, UpdatedAt: deletion.UpdatedAt})
		}
	}
	return expected
}

func TestFavoritesOfThreeDevicesConvergeAfterAnyOrderDelayOrReplay(t *testing.T) {
	server := apitest.StartServer(t, apitest.Options{})

	propertytest.CheckProperty(t, func(property *rapid.T) {
		requests := rapid.SliceOfN(syncRequestGenerator, 2, 6).Draw(property, "requests")
		replays := rapid.SliceOfN(rapid.SampledFrom(requests), 0, 3).Draw(property, "replays")
		arrivals := rapid.Permutation(slices.Concat(requests, replays)).Draw(property, "arrivals")
		newSubject := rand.Text()
		var devices [deviceCount]apitest.Client
		for index := range devices {
			devices[index] = server.SignIn(t, newSubject)
		}

		for _, request := range arrivals {
			sendSyncRequest(t, devices[request.deviceIndex], request)
		}

		expected := computeExpectedList(requests)
		for _, device := range devices {
			actual := listFavorites(t, device)
			require.ElementsMatch(property, expected.Favorites, actual.Favorites)
			require.ElementsMatch(property, expected.Tombstones, actual.Tombstones)
		}
	})
}
