package seed

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"sumac/internal/contribution"
	"sumac/internal/diet"
	"sumac/internal/geo"
	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

const (
	// userCount is the greatest vote count of a scenario.
	userCount     = 6
	searchRadiusM = 3000
)

// scenario is the answers that put one tag in a state.
type scenario struct {
	confirmCount int
	rejectCount  int
	isWholeMenu  *bool
	ageInDays    int
	// stars are the ratings of the first voters.
	stars []int
}

var (
	verified   = scenario{confirmCount: 6, ageInDays: 3, stars: []int{5, 5, 4}}
	dedicated  = scenario{confirmCount: 3, isWholeMenu: new(true), ageInDays: 12, stars: []int{5, 4}}
	unverified = scenario{confirmCount: 2, ageInDays: 20}
	// almostVerified needs one more confirmation.
	almostVerified = scenario{confirmCount: 4, ageInDays: 20}
	mixed          = scenario{confirmCount: 2, rejectCount: 1, ageInDays: 45, stars: []int{3}}
	outdated       = scenario{confirmCount: 1, ageInDays: 450}
	disputed       = scenario{rejectCount: 3, ageInDays: 30}
	dinerOnly      = scenario{confirmCount: 1, ageInDays: 7, stars: []int{4}}
)

// commonDiets gives each diet another on which to show a dispute, because a place with a disputed
// tag leaves that diet's results.
var commonDiets = []struct{ diet, disputedDiet diet.Diet }{
	{diet.Vegan, diet.AlcoholFree},
	{diet.Vegetarian, diet.DairyFree},
	{diet.GlutenFree, diet.DairyFree},
	{diet.Halal, diet.AlcoholFree},
	{diet.Kosher, diet.DairyFree},
}

type plannedTag struct {
	scenario
	placeID string
	diet    diet.Diet
}

func (t plannedTag) listVotes() []contribution.Vote {
	return slices.Concat(
		slices.Repeat([]contribution.Vote{{Diet: t.diet, Verdict: contribution.Confirm, IsWholeMenu: t.isWholeMenu}}, t.confirmCount),
		slices.Repeat([]contribution.Vote{{Diet: t.diet, Verdict: contribution.Reject}}, t.rejectCount),
	)
}

// planTags gives every scenario to one of the places nearest to center, for each common diet.
func planTags(ctx context.Context, provider *googlemaps.Client, center geo.Point) ([]plannedTag, error) {
	candidates, err := fetchCandidates(ctx, provider, center)
	if err != nil {
		return nil, err
	}
	var tags []plannedTag
	for _, common := range commonDiets {
		scenarios := []scenario{verified, dedicated, unverified, mixed, outdated}
		if common.diet == diet.Kosher {
			scenarios = []scenario{verified, dedicated, almostVerified, mixed, outdated}
		}
		matches := slices.DeleteFunc(slices.Clone(candidates), func(card place.Card) bool { return !matchesDiet(card, common.diet) })
		// A diner-only tag of any other diet is most plausible on a vegetarian place.
		untaggedIndex := slices.IndexFunc(candidates, func(card place.Card) bool {
			return !matchesDiet(card, common.diet) && (common.diet == diet.Vegetarian || matchesDiet(card, diet.Vegetarian))
		})
		if untaggedIndex < 0 || len(matches) <= len(scenarios) {
			return nil, fmt.Errorf("diet %q matches %d of %d places, expected more than %d but not all",
				common.diet, len(matches), len(candidates), len(scenarios))
		}

		for index, scenario := range scenarios {
			tags = append(tags, plannedTag{scenario, matches[index].ID, common.diet})
		}
		tags = append(tags,
			plannedTag{disputed, matches[len(scenarios)].ID, common.disputedDiet},
			plannedTag{dinerOnly, candidates[untaggedIndex].ID, common.diet})
	}
	return tags, nil
}

// fetchCandidates returns the distinct restaurants of one provider page for each common diet,
// nearest first. It bypasses the cache, so that earlier votes do not change the plan.
func fetchCandidates(ctx context.Context, provider *googlemaps.Client, center geo.Point) ([]place.Card, error) {
	area := geo.Circle{Center: center, RadiusM: searchRadiusM}
	var cards []place.Card
	for _, common := range commonDiets {
		page, err := provider.SearchText(ctx, googlemaps.TextSearchRequest{Text: string(common.diet), Bias: area})
		if err != nil {
			return nil, err
		}
		for _, source := range page.Places {
			card := place.ConvertGooglePlace(source, time.Time{}).Card
			isListed := slices.ContainsFunc(cards, func(listed place.Card) bool { return listed.ID == card.ID })
			if card.IsEatery && card.BusinessStatus == place.Operational && !isListed {
				cards = append(cards, card)
			}
		}
	}
	slices.SortFunc(cards, func(a, b place.Card) int {
		return cmp.Compare(center.DistanceTo(a.Location), center.DistanceTo(b.Location))
	})
	return cards, nil
}

func matchesDiet(card place.Card, selected diet.Diet) bool {
	return slices.Contains(diet.ListMatches(card.DietTags()), selected)
}
