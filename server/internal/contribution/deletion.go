package contribution

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"sumac/internal/place"
)

// detachStatements run in order, each with the user's id. A timestamp would link the votes of one
// meal, so only a day that the tag already shows is retained.
var detachStatements = []string{
	`update diet_tags as tag set retained_confirmed_on = last_confirmed_on from votes
	where (votes.place_id, votes.diet, votes.voted_on) = (tag.place_id, tag.diet, tag.last_confirmed_on)
		and votes.vote = 'confirm' and votes.user_id = ?`,
	`update votes set user_id = null, created_at = null, received_at = null where user_id = ?`,
	`delete from ratings where user_id = ?`,
}

// DetachUser anonymises the votes of userID, and deletes and recounts its ratings. tx must be the
// transaction that deletes the user. It returns the cached cards of the places concerned.
func DetachUser(ctx context.Context, tx *gorm.DB, userID string) ([]place.Card, error) {
	var placeIDs []string
	err := tx.Raw("select place_id from votes where user_id = ? union select place_id from ratings where user_id = ?",
		userID, userID).Scan(&placeIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the places of contributions: %w", err)
	}
	return place.NewStore(tx).ApplyRecount(ctx, placeIDs, func() error {
		for _, statement := range detachStatements {
			if err := tx.Exec(statement, userID).Error; err != nil {
				return fmt.Errorf("detach contributions: %w", err)
			}
		}
		return recountRatings(tx, placeIDs)
	})
}
