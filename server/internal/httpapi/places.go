package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/hours"
	"sumac/internal/place"
	"sumac/internal/review"
	"sumac/internal/sliceutil"
	"sumac/internal/tier"
)

// GetPlace handles GET /places/{placeId}.
func (h *handler) GetPlace(
	ctx context.Context, request apigen.GetPlaceRequestObject,
) (apigen.GetPlaceResponseObject, error) {
	source, err := h.Places.Get(ctx, request.PlaceID)
	if err != nil {
		return nil, err
	}
	dinerPhotos, err := h.DinerPhotos.ListApproved(ctx, source.ID)
	if err != nil {
		return nil, err
	}
	limits := getCallerTier(ctx).Limits()
	photos, lockedPhotoCount := tier.TruncateItems(source.Photos, limits.PhotoCount)
	reviews, lockedReviewCount := tier.TruncateItems(review.RankByDietMention(source.Reviews), limits.ReviewCount)

	return apigen.GetPlace200JSONResponse{
		Place:             h.buildPlaceResponse(source.Card, h.Now()),
		Photos:            h.buildPhotos(source.ID, photos),
		LockedPhotoCount:  lockedPhotoCount,
		DinerPhotos:       sliceutil.Map(dinerPhotos, buildDinerPhoto),
		Reviews:           sliceutil.Map(reviews, buildReview),
		LockedReviewCount: lockedReviewCount,
		WeeklyHours:       sliceutil.Map(source.Hours.ListWeeklyHours(), buildDayHours),
		Attributions:      sliceutil.Map(source.Attributions, buildAttribution),
		Summary:           omitZero(source.Summary),
		PriceLevel:        omitZero(source.PriceLevel),
		PhoneNumber:       omitZero(source.PhoneNumber),
		WebsiteURL:        omitZero(source.WebsiteURL),
		GoogleMapsURL:     omitZero(source.GoogleMapsURL),
	}, nil
}

func (h *handler) buildPhotos(placeID string, photos []place.Photo) []apigen.Photo {
	responses := make([]apigen.Photo, len(photos))
	for index, source := range photos {
		responses[index] = apigen.Photo{
			URL:           h.PhotoSigner.SignURL(placeID, index),
			Authors:       sliceutil.Map(source.Authors, buildAttribution),
			GoogleMapsURL: omitZero(source.GoogleMapsURL),
			FlagURL:       omitZero(source.FlagURL),
		}
	}
	return responses
}

func buildReview(source review.Ranked) apigen.Review {
	return apigen.Review{
		Author:         buildAttribution(source.Author),
		AuthorInitials: review.ExtractInitials(source.Author.Name),
		Rating:         source.Rating,
		Text:           source.Text,
		Time:           source.Time,
		VisitMonth:     omitZero(source.VisitMonth),
		MentionedDiets: convertStrings[apigen.Diet](source.MentionedDiets),
		GoogleMapsURL:  omitZero(source.GoogleMapsURL),
		FlagURL:        omitZero(source.FlagURL),
	}
}

func buildDayHours(day hours.DayHours) apigen.DayHours {
	return apigen.DayHours{
		Weekday:      int(day.Weekday),
		IsOpenAllDay: day.IsOpenAllDay,
		Periods: sliceutil.Map(day.Periods, func(period hours.DayPeriod) apigen.HoursPeriod {
			return apigen.HoursPeriod{OpensAt: period.OpensAt, ClosesAt: period.ClosesAt}
		}),
	}
}

func buildAttribution(source place.Attribution) apigen.Attribution {
	return apigen.Attribution{Name: source.Name, URL: omitZero(source.URL)}
}
