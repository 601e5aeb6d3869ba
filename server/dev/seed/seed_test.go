package seed

import (
	"fmt"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/dev/fakegoogle/invented"
	"sumac/internal/apigen"
	"sumac/internal/config"
	"sumac/internal/database/databasetest"
	"sumac/internal/diet"
	"sumac/internal/geo"
)

// listTagStates returns the states of the tags of selected in its free search, and of any disputed tag.
func listTagStates(t *testing.T, server *apitest.Server, center geo.Point, selected diet.Diet) (states []string) {
	t.Helper()
	target := fmt.Sprintf("/places/search?centerLat=%v&centerLng=%v&diets=%s", center.Lat, center.Lng, selected)
	for _, found := range apitest.GetJSON[apigen.SearchResult](t, server, target).Places {
		for _, tag := range found.DietTags {
			if tag.State != apigen.DietTagStateDisputed && (tag.ConfirmCount == 0 || diet.Diet(tag.Diet) != selected) {
				continue
			}
			for state, holds := range map[string]bool{
				string(tag.State): true,
				"mixed":           tag.IsMixed,
				"dedicated":       tag.IsDedicated,
				"diner-only":      tag.IsMatch && !tag.ProviderSignal,
				"outdated":        tag.IsMatch && tag.LastConfirmedAt.Before(apitest.StartTime.AddDate(-1, 0, 0)),
				"almost verified": tag.ConfirmCount == 4 && tag.RejectCount == 0,
			} {
				if holds {
					states = append(states, state)
				}
			}
		}
	}
	return slices.Compact(slices.Sorted(slices.Values(states)))
}

// The subtests share one seeded database, which takes seconds to build.
func TestPopulateCities(t *testing.T) {
	google := fakegoogle.New(invented.NewCatalog())
	standIn := httptest.NewServer(google)
	t.Cleanup(standIn.Close)
	server := apitest.StartServer(t, apitest.Options{Environment: map[string]string{"GOOGLE_MAPS_BASE_URL": standIn.URL}})
	settings := config.Config{
		DatabaseURL: server.DatabaseURL, DatabaseMaxConnections: databasetest.MaxConnections,
		GoogleMapsAPIKey: fakegoogle.APIKey, GoogleMapsBaseURL: standIn.URL, PlaceFreshness: time.Hour,
	}
	require.NoError(t, PopulateCities(t.Context(), settings, server.Clock.Now))

	t.Run("each common diet shows every state in each city", func(t *testing.T) {
		expected := []string{"verified", "unverified", "disputed", "mixed", "outdated", "dedicated", "diner-only"}
		for cityName, center := range cityCenters {
			for _, common := range commonDiets {
				assert.Subset(t, listTagStates(t, server, center, common.diet), expected, "%s, %s", cityName, common.diet)
			}
		}
	})

	t.Run("each common pair of diets has a verified place in each city", func(t *testing.T) {
		for cityName, center := range cityCenters {
			for _, pair := range commonPairs {
				target := fmt.Sprintf("/places/search?centerLat=%v&centerLng=%v&diets=%s,%s&verifiedOnly=true",
					center.Lat, center.Lng, pair[0], pair[1])
				assert.NotEmpty(t, apitest.GetJSON[apigen.SearchResult](t, server, target).Places, "%s, %s", cityName, pair)
			}
		}
	})

	t.Run("a kosher tag in each city needs one more confirmation", func(t *testing.T) {
		for cityName, center := range cityCenters {
			assert.Contains(t, listTagStates(t, server, center, diet.Kosher), "almost verified", cityName)
		}
	})

	t.Run("a second run does no work", func(t *testing.T) {
		expected := google.CountCalls()

		require.NoError(t, PopulateCities(t.Context(), settings, server.Clock.Now))

		assert.Equal(t, expected, google.CountCalls())
	})
}
