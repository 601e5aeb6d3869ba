package httpapi_test

import (
	"net/http"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/apitest"
	"sumac/internal/apigen"
	"sumac/internal/database/databasetest"
)

func signInDiners(t *testing.T, server *apitest.Server, dinerCount int) []apitest.Client {
	t.Helper()
	diners := make([]apitest.Client, dinerCount)
	for index := range diners {
		diners[index] = server.SignIn(t, strconv.Itoa(index))
	}
	return diners
}

func TestConcurrentVotesAndRevotesLeaveCountsEqualToTheRows(t *testing.T) {
	server := startWithDiner(t).Server
	diners := signInDiners(t, server, 50)

	var requests sync.WaitGroup
	for index := range 200 {
		vote := []apigen.DietVote{confirmKosher, confirmKosher, rejectKosher}[index%3]
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, sendVotes(t, diners[index%len(diners)], apitest.PlaceID, nil, vote).Status)
		})
	}
	requests.Wait()

	var rowCounts [2]int
	require.NoError(t, databasetest.OpenURL(t, server.DatabaseURL).
		Raw("select count(*) filter (where vote = 'confirm'), count(*) filter (where vote = 'reject') from votes").
		Row().Scan(&rowCounts[0], &rowCounts[1]))
	assert.Len(t, diners, rowCounts[0]+rowCounts[1])
	assert.Equal(t, rowCounts, getCounts(getPlaceDetail(t, server).DietTags[0]))
}

func TestRatingsThatRaceWithDeletionsLeaveNoRating(t *testing.T) {
	server := startWithDiner(t).Server
	getPlaceDetail(t, server)

	var requests sync.WaitGroup
	for _, diner := range signInDiners(t, server, 20) {
		ratePlace(t, diner, 5, nil)
		requests.Go(func() {
			response := diner.Send(t, http.MethodPost, placePath+"/rating", `{"stars": 3}`)
			assert.Contains(t, []int{http.StatusOK, http.StatusUnauthorized}, response.Status)
		})
		requests.Go(func() { assert.Equal(t, http.StatusNoContent, diner.Send(t, http.MethodDelete, "/me", nil).Status) })
	}
	requests.Wait()

	assert.Zero(t, getPlaceDetail(t, server).DinerRatingCount)
}
