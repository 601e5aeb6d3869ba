package contribution

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type ratingRow struct {
	UserID     string `gorm:"primaryKey"`
	PlaceID    string `gorm:"primaryKey"`
	Stars      int
	Timestamps timestamps `gorm:"embedded"`
}

func (ratingRow) TableName() string { return "ratings" }

// RatePlace stores stars, from 1 to 5, over the user's older rating, and recounts the place's.
func (s *Service) RatePlace(ctx context.Context, submission Submission, stars int) (Result, error) {
	return s.applySubmission(ctx, submission, func(tx *gorm.DB) (bool, error) {
		stored, err := loadRating(tx, submission.UserID, submission.PlaceID)
		if err != nil {
			return false, err
		}
		next, isNewer := stored.Timestamps.computeSuccessor(submission.CreatedAt, s.now())
		if !isNewer {
			return false, nil
		}
		row := ratingRow{UserID: submission.UserID, PlaceID: submission.PlaceID, Stars: stars, Timestamps: next}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return false, fmt.Errorf("save rating: %w", err)
		}
		return true, recountRatings(tx, []string{submission.PlaceID})
	})
}

// loadRating returns the zero value if userID has not rated placeID.
func loadRating(db *gorm.DB, userID, placeID string) (ratingRow, error) {
	var row ratingRow
	if err := db.Find(&row, "user_id = ? and place_id = ?", userID, placeID).Error; err != nil {
		return ratingRow{}, fmt.Errorf("read rating: %w", err)
	}
	return row, nil
}

func recountRatings(tx *gorm.DB, placeIDs []string) error {
	err := tx.Exec(`update places set (diner_star_sum, diner_rating_count)
		= (select coalesce(sum(stars), 0), count(*) from ratings where place_id = id) where id in ?`, placeIDs).Error
	if err != nil {
		return fmt.Errorf("recount the ratings of %d places: %w", len(placeIDs), err)
	}
	return nil
}
