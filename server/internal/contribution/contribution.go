// Package contribution stores diners' votes and ratings, and recounts them. See docs/diet-rules.md.
package contribution

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"sumac/internal/account"
	"sumac/internal/diet"
	"sumac/internal/place"
)

// Contribution is one user's current answers about one place.
type Contribution struct {
	// Votes is in the order of diet.ListAll.
	Votes []Vote
	// Stars is 0 without a rating.
	Stars int
	// UpdatedAt is the latest creation time of the answers, or zero.
	UpdatedAt time.Time
}

// Submission says who answered about which place, and when.
type Submission struct {
	UserID  string
	PlaceID string
	// CreatedAt is the time of the answer by the device's clock. Without it, the answer is new.
	CreatedAt *time.Time
}

// Result is the place after a submission.
type Result struct {
	Card place.Card
	// HasChanged is false if the submission was a replay, or older than the stored answers.
	HasChanged bool
}

// Service reads and writes contributions.
type Service struct {
	db     *gorm.DB
	places *place.Service
	now    func() time.Time
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, places *place.Service, now func() time.Time) *Service {
	return &Service{db: db, places: places, now: now}
}

// Get returns the contribution of userID to placeID, which may be empty.
func (s *Service) Get(ctx context.Context, userID, placeID string) (Contribution, error) {
	db := s.db.WithContext(ctx)
	votes, err := loadVotes(db, userID, placeID)
	if err != nil {
		return Contribution{}, err
	}
	rating, err := loadRating(db, userID, placeID)
	if err != nil {
		return Contribution{}, err
	}

	contribution := Contribution{Stars: rating.Stars}
	creationTimes := []time.Time{rating.Timestamps.CreatedAt}
	for _, votedDiet := range diet.ListAll() {
		if row, exists := votes[votedDiet]; exists {
			contribution.Votes = append(contribution.Votes, row.Vote)
			creationTimes = append(creationTimes, row.Timestamps.CreatedAt)
		}
	}
	contribution.UpdatedAt = slices.MaxFunc(creationTimes, time.Time.Compare).UTC()
	return contribution, nil
}

// applySubmission runs write, which stores answers and recounts them, in a transaction that locks
// the user and the place. It also returns the errors of place.Service.Get.
func (s *Service) applySubmission(
	ctx context.Context, submission Submission, write func(tx *gorm.DB) (hasChanged bool, err error),
) (Result, error) {
	// A search finds only cached places, so the place is fetched if it is missing.
	if _, err := s.places.Get(ctx, submission.PlaceID); err != nil {
		return Result{}, err
	}
	var result Result
	err := account.WriteUserData(ctx, s.db, submission.UserID, func(tx *gorm.DB) error {
		cards, err := place.NewStore(tx).ApplyRecount(ctx, []string{submission.PlaceID}, func() (err error) {
			result.HasChanged, err = write(tx)
			return err
		})
		if err != nil {
			return err
		}
		if len(cards) == 0 {
			return place.ErrNotCached
		}
		result.Card = cards[0]
		return nil
	})
	if err != nil {
		return Result{}, err
	}
	return result, nil
}
