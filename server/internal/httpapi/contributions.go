package httpapi

import (
	"context"
	"fmt"
	"slices"

	"sumac/internal/apigen"
	"sumac/internal/contribution"
	"sumac/internal/diet"
	"sumac/internal/place"
	"sumac/internal/sliceutil"
)

// CastVotes handles POST /places/{placeId}/votes.
func (h *handler) CastVotes(
	ctx context.Context, request apigen.CastVotesRequestObject,
) (apigen.CastVotesResponseObject, error) {
	votes, err := parseVotes(request.Body.Votes)
	if err != nil {
		return nil, err
	}
	result, err := h.Contributions.CastVotes(ctx, buildSubmission(ctx, request.PlaceID, request.Body.CreatedAt), votes)
	if err != nil {
		return nil, err
	}
	if result.HasChanged {
		h.notifyWatchers(result.Card)
	}
	return apigen.CastVotes200JSONResponse{DietTags: sliceutil.Map(result.Card.DietTags(), buildDietTag)}, nil
}

// RatePlace handles POST /places/{placeId}/rating.
func (h *handler) RatePlace(
	ctx context.Context, request apigen.RatePlaceRequestObject,
) (apigen.RatePlaceResponseObject, error) {
	submission := buildSubmission(ctx, request.PlaceID, request.Body.CreatedAt)
	result, err := h.Contributions.RatePlace(ctx, submission, request.Body.Stars)
	if err != nil {
		return nil, err
	}
	if result.HasChanged {
		h.notifyWatchers(result.Card)
	}
	summary := result.Card.DinerSummary
	return apigen.RatePlace200JSONResponse{DinerRating: summary.ComputeRating(), DinerRatingCount: summary.RatingCount}, nil
}

// GetContribution handles GET /me/contributions/{placeId}.
func (h *handler) GetContribution(
	ctx context.Context, request apigen.GetContributionRequestObject,
) (apigen.GetContributionResponseObject, error) {
	stored, err := h.Contributions.Get(ctx, getSession(ctx).User.ID, request.PlaceID)
	if err != nil {
		return nil, err
	}
	return apigen.GetContribution200JSONResponse{
		Votes:     sliceutil.Map(stored.Votes, buildVoteResponse),
		Stars:     omitZero(stored.Stars),
		UpdatedAt: omitZero(stored.UpdatedAt),
	}, nil
}

func (h *handler) notifyWatchers(card place.Card) {
	h.Notifier.NotifyWatchers(apigen.PlaceChangedMessage{
		Type:             apigen.PlaceChangedMessageTypePlaceChanged,
		PlaceID:          card.ID,
		DietTags:         sliceutil.Map(card.DietTags(), buildDietTag),
		DinerRating:      card.DinerSummary.ComputeRating(),
		DinerRatingCount: card.DinerSummary.RatingCount,
	}, card.DinerSummary.Revision)
}

func buildSubmission(ctx context.Context, placeID string, createdAt *apigen.Timestamp) contribution.Submission {
	return contribution.Submission{UserID: getSession(ctx).User.ID, PlaceID: placeID, CreatedAt: createdAt}
}

func parseVotes(items []apigen.DietVote) ([]contribution.Vote, error) {
	votes := make([]contribution.Vote, len(items))
	for index, item := range items {
		if slices.ContainsFunc(items[:index], func(earlier apigen.DietVote) bool { return earlier.Diet == item.Diet }) {
			return nil, newParameterError(fmt.Sprintf("body.votes.%d.diet", index), string(item.Diet), "must not be repeated")
		}
		votes[index] = contribution.Vote{
			Diet:        diet.Diet(item.Diet),
			Verdict:     contribution.Verdict(item.Vote),
			IsWholeMenu: item.IsWholeMenu,
		}
	}
	return votes, nil
}

func buildVoteResponse(vote contribution.Vote) apigen.DietVote {
	return apigen.DietVote{Diet: apigen.Diet(vote.Diet), Vote: apigen.DietVoteVote(vote.Verdict), IsWholeMenu: vote.IsWholeMenu}
}
