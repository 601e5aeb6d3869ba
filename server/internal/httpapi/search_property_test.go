package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/propertytest"
)

var filterDiets = []string{"halal", "vegan", "vegetarian"}

type searchFilters struct {
	diets                                []string
	openNow, verifiedOnly, dedicatedOnly bool
	hour, limit                          int
}

// addVotedPlaces adds places with seeded types, hours and votes, and returns their details, nearest first.
func addVotedPlaces(t *testing.T, server *apitest.Server) []apigen.PlaceDetail {
	t.Helper()
	random := rand.New(rand.NewPCG(1, 1))
	diners := signInDiners(t, server, 6)
	details := make([]apigen.PlaceDetail, 24)
	for index := range details {
		openHour := 8 + random.IntN(10)
		source := buildPlaceWithHours(fmt.Sprint("place-", index), 100*float64(index+1), openHour, openHour+6)
		source.Types = []string{filterDiets[random.IntN(len(filterDiets))] + "_restaurant"}
		if index%5 == 0 {
			source.Hours = nil
		}
		server.Catalog.Put(source)

		rejectPercent := []int{0, 15, 70}[index%3]
		for _, diner := range diners[random.IntN(3):] {
			var votes []apigen.DietVote
			for _, name := range filterDiets[index%2:] {
				vote := buildMenuAnswer(apigen.Diet(name), random.IntN(100) < 60)
				if random.IntN(100) < rejectPercent {
					vote = buildRejection(vote.Diet)
				}
				votes = append(votes, vote)
			}
			decodeTags(t, sendVotes(t, diner, source.ID, nil, votes...))
		}
		details[index] = apitest.GetJSON[apigen.PlaceDetail](t, server, "/places/"+source.ID)
	}
	return details
}

func (f searchFilters) formatParameters() string {
	parameters := fmt.Sprintf("&openNow=%t&verifiedOnly=%t&dedicatedOnly=%t&limit=%d", f.openNow, f.verifiedOnly, f.dedicatedOnly, f.limit)
	if len(f.diets) > 0 {
		parameters += "&diets=" + strings.Join(f.diets, ",")
	}
	return parameters
}

func (f searchFilters) acceptsPlace(detail apigen.PlaceDetail) bool {
	hasTags := func(predicate func(apigen.DietTag) bool) bool {
		tags := slices.DeleteFunc(slices.Clone(detail.DietTags), func(tag apigen.DietTag) bool {
			return !predicate(tag) || (len(f.diets) > 0 && !slices.Contains(f.diets, string(tag.Diet)))
		})
		return len(tags) >= max(1, len(f.diets))
	}
	isOpen := slices.ContainsFunc(detail.OpenIntervals, func(interval apigen.OpenInterval) bool {
		return !interval.Start.After(buildTime(f.hour)) && interval.End.After(buildTime(f.hour))
	})
	return (len(f.diets) == 0 || hasTags(func(tag apigen.DietTag) bool { return tag.IsMatch })) &&
		(!f.verifiedOnly || hasTags(func(tag apigen.DietTag) bool { return tag.State == apigen.DietTagStateVerified })) &&
		(!f.dedicatedOnly || hasTags(func(tag apigen.DietTag) bool { return tag.IsDedicated })) &&
		(!f.openNow || isOpen)
}

func TestFilteredSearchEqualsBruteForce(t *testing.T) {
	server := startSearchServer(t)
	details := addVotedPlaces(t, server)

	propertytest.CheckProperty(t, func(property *rapid.T) {
		filters := searchFilters{
			diets:         rapid.SliceOfNDistinct(rapid.SampledFrom(filterDiets), 0, 2, rapid.ID).Draw(property, "diets"),
			openNow:       rapid.Bool().Draw(property, "openNow"),
			verifiedOnly:  rapid.Bool().Draw(property, "verifiedOnly"),
			dedicatedOnly: rapid.Bool().Draw(property, "dedicatedOnly"),
			hour:          rapid.IntRange(12, 23).Draw(property, "hour"),
			limit:         rapid.IntRange(1, 20).Draw(property, "limit"),
		}
		var expected []string
		for _, detail := range details {
			if filters.acceptsPlace(detail) && len(expected) < filters.limit {
				expected = append(expected, detail.PlaceID)
			}
		}
		server.Clock.Set(buildTime(filters.hour))

		assert.Equal(property, expected, searchPlaceIDs(t, server, filters.formatParameters()))
	})
}
