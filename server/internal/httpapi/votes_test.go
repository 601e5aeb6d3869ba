package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

func TestConfirmationCreatesATagWithItsEvidence(t *testing.T) {
	expected := apigen.DietTag{
		Diet: apigen.DietKosher, ConfirmCount: 1, State: apigen.DietTagStateUnverified, IsMatch: true,
		LastConfirmedAt: new(buildTime(0)),
	}

	assert.Equal(t, []apigen.DietTag{expected}, castVotes(t, startWithDiner(t), confirmKosher))
}

func TestFifthConfirmationVerifiesATag(t *testing.T) {
	diner := startWithDiner(t)
	require.Equal(t, apigen.DietTagStateUnverified, castNewDinerVotes(t, diner.Server, apitest.PlaceID, 4, confirmKosher).State)

	assert.Equal(t, apigen.DietTagStateVerified, castVotes(t, diner, confirmKosher)[0].State)
}

func TestSecondRejectionTurnsFiveConfirmationsFromVerifiedToMixed(t *testing.T) {
	diner := startWithDiner(t)
	castNewDinerVotes(t, diner.Server, apitest.PlaceID, 5, confirmKosher)
	require.Equal(t, apigen.DietTagStateVerified, castNewDinerVotes(t, diner.Server, apitest.PlaceID, 1, rejectKosher).State)

	tag := castVotes(t, diner, rejectKosher)[0]

	assert.Equal(t, apigen.DietTagStateUnverified, tag.State)
	assert.True(t, tag.IsMixed)
}

func TestThirdRejectionDisputesATag(t *testing.T) {
	diner := startWithDiner(t)
	require.Equal(t, apigen.DietTagStateUnverified, castNewDinerVotes(t, diner.Server, apitest.PlaceID, 2, rejectKosher).State)

	assert.Equal(t, apigen.DietTagStateDisputed, castVotes(t, diner, rejectKosher)[0].State)
}

func TestRevoteMovesOneCount(t *testing.T) {
	diner := startWithDiner(t)
	castVotes(t, diner, confirmKosher)
	castNewDinerVotes(t, diner.Server, apitest.PlaceID, 2, confirmKosher)

	assert.Equal(t, [2]int{2, 1}, getCounts(castVotes(t, diner, rejectKosher)[0]))
}

func TestVoteLeavesTheDinersOtherDietsUnchanged(t *testing.T) {
	diner := startWithDiner(t)
	castVotes(t, diner, buildMenuAnswer(apigen.DietVegan, false), confirmKosher)

	castVotes(t, diner, rejectKosher)

	assert.Equal(t, []apigen.DietVote{rejectKosher, buildMenuAnswer(apigen.DietVegan, false)}, getContribution(t, diner).Votes)
}

func TestPlainConfirmationKeepsADinersTagDedicated(t *testing.T) {
	diner := startWithDiner(t)
	castNewDinerVotes(t, diner.Server, apitest.PlaceID, 3, buildMenuAnswer(apigen.DietKosher, true))

	tag := castNewDinerVotes(t, diner.Server, apitest.PlaceID, 4, confirmKosher)

	assert.Equal(t, 7, tag.ConfirmCount)
	assert.True(t, tag.IsDedicated)
}

func TestPlainConfirmationKeepsAVeganRestaurantDedicated(t *testing.T) {
	tag := castVotes(t, startWithDiner(t, "vegan_restaurant"), buildConfirmation(apigen.DietVegan))[0]

	assert.Equal(t, 1, tag.ConfirmCount)
	assert.True(t, tag.IsDedicated)
}

func TestAnswerOfNoOverridesThePrimaryType(t *testing.T) {
	tag := castVotes(t, startWithDiner(t, "vegan_restaurant"), buildMenuAnswer(apigen.DietVegan, false))[0]

	assert.False(t, tag.IsDedicated)
}

func TestWholeMenuIsIgnoredOnARejection(t *testing.T) {
	diner := startWithDiner(t)

	castVotes(t, diner, apigen.DietVote{Diet: apigen.DietKosher, Vote: apigen.DietVoteVoteReject, IsWholeMenu: new(true)})

	assert.Equal(t, []apigen.DietVote{rejectKosher}, getContribution(t, diner).Votes)
}

func TestEveryCardCarriesTheTagsAndTheDinersRating(t *testing.T) {
	diner := startWithDiner(t)
	expectedTags := castVotes(t, diner, confirmKosher)
	ratePlace(t, diner, 4, nil)

	for route, card := range map[string]apigen.Place{
		"detail": getPlaceDetail(t, diner.Server).Place,
		"lookup": lookUpPlaces(t, diner.Server, apitest.PlaceID).Places[0],
		"search": searchPlaces(t, diner.Server, "").Places[0].Place,
		"find":   findByName(t, diner.Server, "zaatar").Places[0].Place,
	} {
		assert.Equal(t, []any{expectedTags, new(4.0), 1}, []any{card.DietTags, card.DinerRating, card.DinerRatingCount}, route)
	}
}

func TestContributionHoldsOnlyTheCallersAnswers(t *testing.T) {
	diner := startWithDiner(t)
	castVotes(t, diner, confirmKosher)
	ratePlace(t, diner, 4, nil)

	assert.Equal(t, apigen.Contribution{Votes: []apigen.DietVote{}}, getContribution(t, diner.Server.SignIn(t, otherSubject)))
}

func TestVoteOnAStalePlaceCountsWhileTheProviderAndRedisAreDown(t *testing.T) {
	diner := startWithDiner(t)
	getPlaceDetail(t, diner)
	diner.Server.Clock.Advance(2 * day)
	diner.Server.Google.SetFault(fakegoogle.FaultQuota)
	diner.Server.Redis.SetError("unavailable")

	assert.Equal(t, 1, castVotes(t, diner, confirmKosher)[0].ConfirmCount)
}

func TestVoteOnAnUncachedPlaceIsRetriableWhileTheProviderIsDown(t *testing.T) {
	diner := startWithDiner(t)
	diner.Server.Google.SetFault(fakegoogle.FaultQuota)

	response := sendVotes(t, diner, apitest.PlaceID, nil, confirmKosher)

	apitest.RequireError(t, response, http.StatusServiceUnavailable, apigen.ErrorCodeProviderUnavailable)
}

func TestLogHasNoVote(t *testing.T) {
	diner := startWithDiner(t)

	castVotes(t, diner, confirmKosher)
	sendVotes(t, diner, apitest.PlaceID, nil, confirmKosher, rejectKosher)

	assert.Contains(t, diner.Server.Log.String(), "route=/places/:placeId/votes status=400")
	assert.NotRegexp(t, "kosher|"+apitest.PlaceID, diner.Server.Log.String())
}
