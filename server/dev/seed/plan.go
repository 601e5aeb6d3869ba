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
	searchRadiusM = 3000
	// placesPerPair is how many places are verified for both diets of a common pair.
	placesPerPair = 2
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

var commonPairs = [][2]diet.Diet{
	{diet.Vegan, diet.GlutenFree},
	{diet.Halal, diet.AlcoholFree},
	{diet.Pescatarian, diet.DairyFree},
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

// planTags verifies the common pairs at the places nearest to center, and then gives every scenario
// to one more place for each common diet.
func planTags(ctx context.Context, provider *googlemaps.Client, center geo.Point) ([]plannedTag, error) {
	candidates, err := fetchCandidates(ctx, provider, center)
	if err != nil {
		return nil, err
	}
	tags := planPairTags(candidates)
	var dinerOnlyIDs []string
	for dietIndex, common := range commonDiets {
		verified := getVerifiedScenario(dietIndex)
		scenarios := []scenario{verified, dedicated, unverified, mixed, outdated}
		if common.diet == diet.Kosher {
			scenarios = []scenario{verified, dedicated, almostVerified, mixed, outdated}
		}
		matches := slices.DeleteFunc(slices.Clone(candidates), func(card place.Card) bool {
			return !matchesDiet(card, common.diet) || hasPlannedTag(tags, card)
		})
		// A diner-only tag of any other diet is most plausible on a vegetarian place.
		untaggedIndex := slices.IndexFunc(candidates, func(card place.Card) bool {
			isPlausible := common.diet == diet.Vegetarian || matchesDiet(card, diet.Vegetarian)
			return isPlausible && !matchesDiet(card, common.diet) && !slices.Contains(dinerOnlyIDs, card.ID)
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
		dinerOnlyIDs = append(dinerOnlyIDs, candidates[untaggedIndex].ID)
	}
	return tags, nil
}

func planPairTags(candidates []place.Card) (tags []plannedTag) {
	for _, pair := range commonPairs {
		matches := slices.DeleteFunc(slices.Clone(candidates), func(card place.Card) bool {
			return !matchesDiet(card, pair[0]) || !matchesDiet(card, pair[1]) || hasPlannedTag(tags, card)
		})
		for _, card := range matches[:min(placesPerPair, len(matches))] {
			for _, selected := range pair {
				tags = append(tags, plannedTag{getVerifiedScenario(len(tags)), card.ID, selected})
			}
		}
	}
	return tags
}

func getVerifiedScenario(index int) scenario {
	return verifiedScenarios[index%len(verifiedScenarios)]
}

func hasPlannedTag(tags []plannedTag, card place.Card) bool {
	return slices.ContainsFunc(tags, func(tag plannedTag) bool { return tag.placeID == card.ID })
}

// fetchCandidates returns the distinct restaurants with photos of one provider page for each common
// diet, nearest first. It bypasses the cache, so that earlier votes do not change the plan.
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
			if card.IsEatery && card.BusinessStatus == place.Operational && card.PhotoCount > 0 && !isListed {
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
