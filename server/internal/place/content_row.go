package place

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"sumac/internal/diet"
	"sumac/internal/hours"
	"sumac/internal/sliceutil"
)

type contentRow struct {
	Card
	FoldedName string
	// ProviderStatus is the BusinessStatus that the place has when it is not hidden.
	ProviderStatus    BusinessStatus
	PossibleOpenTimes string
	Tags              tagColumns `gorm:"embedded"`
	Details           Details    `gorm:"serializer:json"`
}

func (contentRow) TableName() string { return "place_contents" }

// tagColumns are what a search filters on. They derive from Card.DietTags alone.
type tagColumns struct {
	MatchingDiets  DietArray `gorm:"type:text[]" json:"matching_diets"`
	VerifiedDiets  DietArray `gorm:"type:text[]" json:"verified_diets"`
	DedicatedDiets DietArray `gorm:"type:text[]" json:"dedicated_diets"`
	// IsDinerTagged means that a diet has a confirmation, so no provider query may return the place.
	IsDinerTagged bool `json:"is_diner_tagged"`
}

func buildContentRow(source Place, state localState) contentRow {
	card := source.Card
	card.DinerSummary = state.summary
	if state.isHidden {
		card.BusinessStatus = ClosedPermanently
	}
	return contentRow{
		Card:              card,
		FoldedName:        FoldName(card.Name),
		ProviderStatus:    source.BusinessStatus,
		PossibleOpenTimes: formatPossibleOpenTimes(card.Hours, card.FetchedAt),
		Tags:              buildTagColumns(card),
		Details:           source.Details,
	}
}

func buildTagColumns(card Card) tagColumns {
	tags := card.DietTags()
	return tagColumns{
		MatchingDiets:  diet.ListMatches(tags),
		VerifiedDiets:  diet.ListTagged(tags, func(tag diet.Tag) bool { return tag.State == diet.Verified }),
		DedicatedDiets: diet.ListTagged(tags, func(tag diet.Tag) bool { return tag.IsDedicated }),
		IsDinerTagged:  slices.ContainsFunc(tags, func(tag diet.Tag) bool { return tag.ConfirmCount > 0 }),
	}
}

// formatPossibleOpenTimes returns a multirange literal of the openings in about a week from
// fetchedAt, and of all later time. It lets SQL skip closed places without knowing the hours rules.
func formatPossibleOpenTimes(schedule hours.Schedule, fetchedAt time.Time) string {
	if schedule.Regular == nil && schedule.Current == nil {
		return "{}"
	}
	availability := schedule.ComputeAvailability(fetchedAt)
	ranges := sliceutil.Map(availability.OpenIntervals, func(interval hours.Interval) string {
		return "[" + interval.Start.Format(time.RFC3339) + "," + interval.End.Format(time.RFC3339) + ")"
	})
	ranges = append(ranges, "["+cmp.Or(availability.ValidUntil, &fetchedAt).Format(time.RFC3339)+",)")
	return "{" + strings.Join(ranges, ",") + "}"
}
