package place

import (
	"context"
	"encoding/json"
	"fmt"

	"sumac/internal/diet"
)

// lockStatement locks in byte order, as Upsert does, so that the two cannot deadlock.
const lockStatement = `
update places set revision = revision + 1
where id in (select id from places where id in ? order by id collate "C" for no key update)`

const updateSummariesStatement = `
update place_contents as stored
set (diner_summary, matching_diets, verified_diets, dedicated_diets, is_diner_tagged)
  = (batch.diner_summary, batch.matching_diets, batch.verified_diets, batch.dedicated_diets, batch.is_diner_tagged)
from json_populate_recordset(null::place_contents, ?) as batch
where stored.place_id = batch.place_id`

// DinerSummary is the recount of a place's votes and ratings. It is stored as JSON, so its JSON
// names cannot change without a migration.
type DinerSummary struct {
	Votes       map[diet.Diet]diet.VoteCounts `json:"votes,omitempty"`
	StarSum     int                           `json:"starSum,omitempty"`
	RatingCount int                           `json:"ratingCount,omitempty"`
	// Revision is greater in a later summary of the same place.
	Revision int64 `json:"revision,omitempty"`
}

// ComputeRating returns the mean of the diners' stars, or nil if there are none.
func (s DinerSummary) ComputeRating() *float64 {
	if s.RatingCount == 0 {
		return nil
	}
	return new(float64(s.StarSum) / float64(s.RatingCount))
}

// summaryUpdate is one row of updateSummariesStatement.
type summaryUpdate struct {
	PlaceID      string       `json:"place_id"`
	DinerSummary DinerSummary `json:"diner_summary"`
	tagColumns
}

// localState is what the provider's data on a place lacks. It outlives the cached content.
type localState struct {
	isHidden bool
	summary  DinerSummary
}

// ApplyRecount locks placeIDs against other recounts and upserts, runs recount, and copies its
// result into their cached content. It returns the cards of the places that are cached. The store
// must be on a transaction, in which recount writes diet_tags or the ratings of places.
func (s *Store) ApplyRecount(ctx context.Context, placeIDs []string, recount func() error) ([]Card, error) {
	db := s.db.WithContext(ctx)
	if err := db.Exec(lockStatement, placeIDs).Error; err != nil {
		return nil, fmt.Errorf("lock %d places: %w", len(placeIDs), err)
	}
	if err := recount(); err != nil {
		return nil, err
	}
	states, err := s.loadLocalStates(ctx, placeIDs)
	if err != nil {
		return nil, err
	}
	var cards []Card
	if err := db.Model(&contentRow{}).Find(&cards, "place_id in ?", placeIDs).Error; err != nil {
		return nil, fmt.Errorf("read %d places: %w", len(placeIDs), err)
	}

	updates := make([]summaryUpdate, len(cards))
	for index := range cards {
		card := &cards[index]
		card.DinerSummary = states[card.ID].summary
		updates[index] = summaryUpdate{card.ID, card.DinerSummary, buildTagColumns(*card)}
	}
	batch, err := json.Marshal(updates)
	if err != nil {
		return nil, fmt.Errorf("encode diner summaries: %w", err)
	}
	if err := db.Exec(updateSummariesStatement, string(batch)).Error; err != nil {
		return nil, fmt.Errorf("update %d diner summaries: %w", len(cards), err)
	}
	return cards, nil
}

func (s *Store) loadLocalStates(ctx context.Context, placeIDs []string) (map[string]localState, error) {
	var rows []struct {
		ID               string
		IsHidden         bool
		DinerStarSum     int
		DinerRatingCount int
		Revision         int64
		// Diet is empty in the one row of a place without votes.
		Diet diet.Diet
		diet.VoteCounts
	}
	err := s.db.WithContext(ctx).Raw(`
		select id, is_hidden, diner_star_sum, diner_rating_count, revision,
			diet, confirm_count, reject_count, whole_menu_count, partial_menu_count, last_confirmed_on
		from places left join diet_tags on place_id = id where id in ?`, placeIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read the recounts of %d places: %w", len(placeIDs), err)
	}

	states := make(map[string]localState, len(placeIDs))
	for _, row := range rows {
		state, exists := states[row.ID]
		if !exists {
			state = localState{isHidden: row.IsHidden, summary: DinerSummary{
				Votes:       map[diet.Diet]diet.VoteCounts{},
				StarSum:     row.DinerStarSum,
				RatingCount: row.DinerRatingCount,
				Revision:    row.Revision,
			}}
			states[row.ID] = state
		}
		if row.Diet != "" {
			state.summary.Votes[row.Diet] = row.VoteCounts
		}
	}
	return states, nil
}
