package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

func TestDeletionKeepsTheTags(t *testing.T) {
	diner := startWithDiner(t)
	castNewDinerVotes(t, diner.Server, apitest.PlaceID, 2, buildMenuAnswer(apigen.DietKosher, true))
	expected := castVotes(t, diner, buildMenuAnswer(apigen.DietKosher, true), buildRejection(apigen.DietVegan))

	deleteAccount(t, diner)

	assert.Equal(t, expected, getPlaceDetail(t, diner.Server).DietTags)
}

func TestAnonymisedVoteSurvivesALaterRecount(t *testing.T) {
	diner := startWithDiner(t)
	castVotes(t, diner, confirmKosher)
	deleteAccount(t, diner)

	tag := castNewDinerVotes(t, diner.Server, apitest.PlaceID, 1, rejectKosher)

	assert.Equal(t, [2]int{1, 1}, getCounts(tag))
	assert.Equal(t, new(buildTime(0)), tag.LastConfirmedAt)
}

func TestAnonymisedVoteHoldsOnlyItsAnswer(t *testing.T) {
	diner := startWithDiner(t)
	castVotes(t, diner, confirmKosher)

	deleteAccount(t, diner)

	var row string
	require.NoError(t, databasetest.OpenURL(t, diner.Server.DatabaseURL).
		Raw("select jsonb_strip_nulls(to_jsonb(votes) - 'id') from votes").Scan(&row).Error)
	assert.JSONEq(t, `{"place_id": "maison-zaatar", "diet": "kosher", "vote": "confirm"}`, row)
}

func TestDeletionRemovesTheRatingFromTheMean(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner, 1, nil)
	ratePlace(t, diner.Server.SignIn(t, otherSubject), 4, nil)

	deleteAccount(t, diner)

	detail := getPlaceDetail(t, diner.Server)
	assert.Equal(t, []any{new(4.0), 1}, []any{detail.DinerRating, detail.DinerRatingCount})
}

func TestDeletionRecountsAPurgedPlace(t *testing.T) {
	diner := startWithDiner(t)
	ratePlace(t, diner, 1, nil)
	purgeCache(t, diner.Server)

	deleteAccount(t, diner)

	assert.Nil(t, getPlaceDetail(t, diner.Server).DinerRating)
}
