package contribution

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/diet"
)

// recountTagsStatement counts from the rows, so that no error can accumulate.
const recountTagsStatement = `
insert into diet_tags as stored
  (place_id, diet, confirm_count, reject_count, whole_menu_count, partial_menu_count, last_confirmed_on)
select place_id, diet,
  count(*) filter (where vote = 'confirm'), count(*) filter (where vote = 'reject'),
  count(*) filter (where is_whole_menu), count(*) filter (where not is_whole_menu),
  max(voted_on) filter (where vote = 'confirm')
from votes where place_id = ? group by place_id, diet
on conflict (place_id, diet) do update
set (confirm_count, reject_count, whole_menu_count, partial_menu_count, last_confirmed_on)
  = (excluded.confirm_count, excluded.reject_count, excluded.whole_menu_count, excluded.partial_menu_count,
    greatest(excluded.last_confirmed_on, stored.retained_confirmed_on))`

// Verdict says whether a place suits a diet.
type Verdict string

// The verdicts.
const (
	Confirm Verdict = "confirm"
	Reject  Verdict = "reject"
)

// Vote is a diner's answer about one diet.
type Vote struct {
	Diet    diet.Diet
	Verdict Verdict `gorm:"column:vote"`
	// IsWholeMenu is nil if the diner did not answer. It is ignored unless Verdict is Confirm.
	IsWholeMenu *bool
}

type voteRow struct {
	UserID  string
	PlaceID string
	Vote
	Timestamps timestamps `gorm:"embedded"`
}

func (voteRow) TableName() string { return "votes" }

// CastVotes stores each of votes over the user's older one on its diet, and recounts the place's
// tags. votes holds a diet at most once.
func (s *Service) CastVotes(ctx context.Context, submission Submission, votes []Vote) (Result, error) {
	return s.applySubmission(ctx, submission, func(tx *gorm.DB) (bool, error) {
		stored, err := loadVotes(tx, submission.UserID, submission.PlaceID)
		if err != nil {
			return false, err
		}
		var rows []voteRow
		for _, vote := range votes {
			if vote.Verdict != Confirm {
				vote.IsWholeMenu = nil
			}
			if next, isNewer := stored[vote.Diet].Timestamps.computeSuccessor(submission.CreatedAt, s.now()); isNewer {
				rows = append(rows, voteRow{UserID: submission.UserID, PlaceID: submission.PlaceID, Vote: vote, Timestamps: next})
			}
		}
		if len(rows) == 0 {
			return false, nil
		}
		return true, saveVotes(tx, submission.PlaceID, rows)
	})
}

func saveVotes(tx *gorm.DB, placeID string, rows []voteRow) error {
	key := []clause.Column{{Name: "user_id"}, {Name: "place_id"}, {Name: "diet"}}
	if err := tx.Clauses(clause.OnConflict{Columns: key, UpdateAll: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("save %d votes: %w", len(rows), err)
	}
	if err := tx.Exec(recountTagsStatement, placeID).Error; err != nil {
		return fmt.Errorf("recount votes: %w", err)
	}
	return nil
}

func loadVotes(db *gorm.DB, userID, placeID string) (map[diet.Diet]voteRow, error) {
	var rows []voteRow
	if err := db.Find(&rows, "user_id = ? and place_id = ?", userID, placeID).Error; err != nil {
		return nil, fmt.Errorf("read votes: %w", err)
	}
	rowByDiet := make(map[diet.Diet]voteRow, len(rows))
	for _, row := range rows {
		rowByDiet[row.Diet] = row
	}
	return rowByDiet, nil
}
