package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/dev/placetest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
	"sumac/internal/search"
)

var (
	confirmKosher = buildConfirmation(apigen.DietKosher)
	rejectKosher  = buildRejection(apigen.DietKosher)
)

func buildConfirmation(diet apigen.Diet) apigen.DietVote {
	return apigen.DietVote{Diet: diet, Vote: apigen.DietVoteVoteConfirm}
}

func buildRejection(diet apigen.Diet) apigen.DietVote {
	return apigen.DietVote{Diet: diet, Vote: apigen.DietVoteVoteReject}
}

func buildMenuAnswer(diet apigen.Diet, isWholeMenu bool) apigen.DietVote {
	return apigen.DietVote{Diet: diet, Vote: apigen.DietVoteVoteConfirm, IsWholeMenu: &isWholeMenu}
}

// startWithDiner serves one place of placeTypes, with id apitest.PlaceID, 100 m from the search centre.
func startWithDiner(t *testing.T, placeTypes ...string) apitest.Client {
	t.Helper()
	return startSearchServer(t, placetest.BuildPlace(apitest.PlaceID, 100, placeTypes...)).SignIn(t, subject)
}

func sendVotes(t *testing.T, client apitest.Client, placeID string, createdAt *time.Time, votes ...apigen.DietVote) apitest.Response {
	t.Helper()
	body := apigen.CastVotesJSONBody{Votes: votes, CreatedAt: createdAt}
	return client.Send(t, http.MethodPost, "/places/"+placeID+"/votes", body)
}

func decodeTags(t *testing.T, response apitest.Response) []apigen.DietTag {
	t.Helper()
	return apitest.DecodeJSON[apigen.CastVotes200JSONResponse](t, response, http.StatusOK).DietTags
}

func castVotes(t *testing.T, client apitest.Client, votes ...apigen.DietVote) []apigen.DietTag {
	t.Helper()
	return decodeTags(t, sendVotes(t, client, apitest.PlaceID, nil, votes...))
}

// castQueuedVote sends vote as the offline queue does, and returns its tag.
func castQueuedVote(t *testing.T, client apitest.Client, vote apigen.DietVote, createdAt time.Time) apigen.DietTag {
	t.Helper()
	return findTag(t, decodeTags(t, sendVotes(t, client, apitest.PlaceID, &createdAt, vote)), vote.Diet)
}

// castNewDinerVotes has dinerCount new users cast vote, and returns its tag.
func castNewDinerVotes(t *testing.T, server *apitest.Server, placeID string, dinerCount int, vote apigen.DietVote) (tag apigen.DietTag) {
	t.Helper()
	for range dinerCount {
		tag = findTag(t, decodeTags(t, sendVotes(t, server.SignIn(t, rand.Text()), placeID, nil, vote)), vote.Diet)
	}
	return tag
}

func findTag(t *testing.T, tags []apigen.DietTag, diet apigen.Diet) apigen.DietTag {
	t.Helper()
	index := slices.IndexFunc(tags, func(tag apigen.DietTag) bool { return tag.Diet == diet })
	require.NotEqual(t, -1, index, "no tag for %s in %v", diet, tags)
	return tags[index]
}

// getCounts returns the confirmations and the rejections of tag.
func getCounts(tag apigen.DietTag) [2]int { return [2]int{tag.ConfirmCount, tag.RejectCount} }

func ratePlace(t *testing.T, client apitest.Client, stars int, createdAt *time.Time) apigen.DinerRating {
	t.Helper()
	response := client.Send(t, http.MethodPost, placePath+"/rating", apigen.RatePlaceJSONBody{Stars: stars, CreatedAt: createdAt})
	return apitest.DecodeJSON[apigen.DinerRating](t, response, http.StatusOK)
}

func getContribution(t *testing.T, client apitest.Client) apigen.Contribution {
	t.Helper()
	return apitest.GetJSON[apigen.Contribution](t, client, "/me/contributions/"+apitest.PlaceID)
}

func purgeCache(t *testing.T, server *apitest.Server) {
	t.Helper()
	db := databasetest.OpenURL(t, server.DatabaseURL)
	require.NoError(t, search.PurgeCache(t.Context(), db, server.Clock.Now().Add(time.Second)))
}
