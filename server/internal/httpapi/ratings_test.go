package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
	"sumac/dev/fakegoogle"
	"sumac/internal/apigen"
)

func buildDinerRating(mean float64, ratingCount int) apigen.DinerRating {
	return apigen.DinerRating{DinerRating: &mean, DinerRatingCount: ratingCount}
}

func TestDinersRatingIsTheMeanOfTheirStars(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner.Server.SignIn(t, otherSubject), 5, nil)

	assert.Equal(t, buildDinerRating(3.5, 2), ratePlace(t, diner, 2, nil))
}

func TestNewRatingReplacesTheOldOne(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner, 5, nil)

	assert.Equal(t, buildDinerRating(2, 1), ratePlace(t, diner, 2, nil))
}

func TestOlderQueuedRatingDoesNotReplaceANewerOne(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner, 1, new(buildTime(8)))
	ratePlace(t, diner, 5, new(buildTime(10)))

	assert.Equal(t, buildDinerRating(5, 1), ratePlace(t, diner, 2, new(buildTime(9))))
}

func TestDinersRatingLeavesGooglesUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithPlace(t, func(place *fakegoogle.Place) { place.Rating, place.RatingCount = 4.5, 12 })

	ratePlace(t, server.SignIn(t, subject), 1, nil)

	detail := getPlaceDetail(t, server)
	assert.Equal(t, []any{new(4.5), 12}, []any{detail.Rating, detail.RatingCount})
}

func TestContributionHasTheVotesTheStarsAndTheirLatestTime(t *testing.T) {
	diner := startWithDiner(t)
	castQueuedVote(t, diner, rejectKosher, buildTime(8))
	ratePlace(t, diner, 4, new(buildTime(9)))
	castQueuedVote(t, diner, confirmKosher, buildTime(10))

	expected := apigen.Contribution{Votes: []apigen.DietVote{confirmKosher}, Stars: new(4), UpdatedAt: new(buildTime(10))}
	assert.Equal(t, expected, getContribution(t, diner))
}
