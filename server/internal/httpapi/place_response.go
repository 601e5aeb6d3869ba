package httpapi

import (
	"time"

	"sumac/internal/apigen"
	"sumac/internal/diet"
	"sumac/internal/hours"
	"sumac/internal/place"
	"sumac/internal/sliceutil"
)

// buildPlaceResponse is the one mapping from a card to the API's Place. Its hours count from now.
func (h *handler) buildPlaceResponse(card place.Card, now time.Time) apigen.Place {
	availability := card.Hours.ComputeAvailability(now)
	response := apigen.Place{
		PlaceID:          card.ID,
		Name:             card.Name,
		Lat:              card.Location.Lat,
		Lng:              card.Location.Lng,
		Address:          card.Address,
		Locality:         card.Locality,
		CountryCode:      card.CountryCode,
		Cuisine:          string(card.Cuisine),
		BusinessStatus:   apigen.PlaceBusinessStatus(card.BusinessStatus),
		Rating:           card.Rating,
		RatingCount:      card.RatingCount,
		DinerRating:      card.DinerSummary.ComputeRating(),
		DinerRatingCount: card.DinerSummary.RatingCount,
		DietTags:         sliceutil.Map(card.DietTags(), buildDietTag),
		OpenIntervals:    sliceutil.Map(availability.OpenIntervals, buildOpenInterval),
		IsAlwaysOpen:     availability.IsAlwaysOpen,
		HoursValidUntil:  availability.ValidUntil,
		UtcOffsetMinutes: availability.UTCOffsetMinutes,
	}
	if card.PhotoCount > 0 {
		response.PhotoURL = new(h.PhotoSigner.SignURL(card.ID, 0))
	}
	return response
}

func (h *handler) buildNearbyPlaces(matches []place.Match) []apigen.NearbyPlace {
	now := h.Now()
	return sliceutil.Map(matches, func(match place.Match) apigen.NearbyPlace {
		return apigen.NearbyPlace{Place: h.buildPlaceResponse(match.Card, now), DistanceM: match.DistanceM}
	})
}

func buildDietTag(tag diet.Tag) apigen.DietTag {
	return apigen.DietTag{
		Diet:            apigen.Diet(tag.Diet),
		ProviderSignal:  tag.ProviderSignal,
		ConfirmCount:    tag.ConfirmCount,
		RejectCount:     tag.RejectCount,
		State:           apigen.DietTagState(tag.State),
		IsMatch:         tag.IsMatch,
		IsMixed:         tag.IsMixed,
		IsDedicated:     tag.IsDedicated,
		LastConfirmedAt: omitZero(tag.LastConfirmedOn),
	}
}

func buildOpenInterval(interval hours.Interval) apigen.OpenInterval {
	return apigen.OpenInterval{Start: interval.Start, End: interval.End}
}
