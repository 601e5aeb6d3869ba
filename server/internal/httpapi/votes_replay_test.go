package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sumac/dev/apitest"
)

func TestReplayedVoteChangesNothing(t *testing.T) {
	for title, createdAt := range map[string]time.Time{
		"correct clock":  buildTime(9),
		"clock in 2030":  buildTime(9).AddDate(3, 0, 0),
		"in nanoseconds": buildTime(9).Add(123_456_389),
	} {
		t.Run(title, func(t *testing.T) {
			diner := startWithDiner(t)
			expected := castQueuedVote(t, diner, confirmKosher, createdAt)
			diner.Server.Clock.Advance(3 * day)

			assert.Equal(t, expected, castQueuedVote(t, diner, confirmKosher, createdAt))
		})
	}
}

func TestOlderQueuedVoteDoesNotReplaceANewerOne(t *testing.T) {
	diner := startWithDiner(t)
	expected := castQueuedVote(t, diner, rejectKosher, buildTime(10))

	assert.Equal(t, expected, castQueuedVote(t, diner, confirmKosher, buildTime(9)))
}

func TestNewerQueuedVoteReplacesAnOlderOne(t *testing.T) {
	diner := startWithDiner(t)
	castQueuedVote(t, diner, rejectKosher, buildTime(9))

	assert.Equal(t, [2]int{1, 0}, getCounts(castQueuedVote(t, diner, confirmKosher, buildTime(10))))
}

func TestReplayFromAFastClockDoesNotReplaceAVoteWithoutATimestamp(t *testing.T) {
	diner := startWithDiner(t)
	castQueuedVote(t, diner, confirmKosher, buildTime(13))
	castVotes(t, diner, rejectKosher)

	assert.Equal(t, [2]int{0, 1}, getCounts(castQueuedVote(t, diner, confirmKosher, buildTime(13))))
}

func TestVoteDatedYearsAheadCanBeCorrected(t *testing.T) {
	diner := startWithDiner(t)
	castQueuedVote(t, diner, confirmKosher, apitest.StartTime.AddDate(3, 0, 0))
	diner.Server.Clock.Set(buildTime(13))

	assert.Equal(t, [2]int{0, 1}, getCounts(castQueuedVote(t, diner, rejectKosher, buildTime(13))))
}

func TestQueuedConfirmationIsDatedByItsCreation(t *testing.T) {
	tag := castQueuedVote(t, startWithDiner(t), confirmKosher, buildTime(9).Add(-5*day))

	assert.Equal(t, new(buildTime(0).Add(-5*day)), tag.LastConfirmedAt)
}

func TestLastConfirmationIsNeverInTheFuture(t *testing.T) {
	tag := castQueuedVote(t, startWithDiner(t), confirmKosher, buildTime(9).Add(5*day))

	assert.Equal(t, new(buildTime(0)), tag.LastConfirmedAt)
}

func TestWithdrawnConfirmationNoLongerDatesTheTag(t *testing.T) {
	diner := startWithDiner(t)
	expected := castNewDinerVotes(t, diner.Server, apitest.PlaceID, 1, confirmKosher).LastConfirmedAt
	diner.Server.Clock.Advance(3 * day)
	castVotes(t, diner, confirmKosher)

	assert.Equal(t, expected, castVotes(t, diner, rejectKosher)[0].LastConfirmedAt)
}
