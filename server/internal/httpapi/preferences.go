package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/cuisine"
	"sumac/internal/diet"
	"sumac/internal/preference"
)

// GetPreferences handles GET /me/preferences.
func (h *handler) GetPreferences(
	ctx context.Context, _ apigen.GetPreferencesRequestObject,
) (apigen.GetPreferencesResponseObject, error) {
	stored, err := h.Preferences.Get(ctx, getSession(ctx).User.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetPreferences200JSONResponse{CurrentPreferencesJSONResponse: buildPreferencesResponse(stored)}, nil
}

// MergePreferences handles PUT /me/preferences.
func (h *handler) MergePreferences(
	ctx context.Context, request apigen.MergePreferencesRequestObject,
) (apigen.MergePreferencesResponseObject, error) {
	userID, change := getSession(ctx).User.ID, request.Body
	merged, hasChanged, err := h.Preferences.Merge(ctx, userID, preference.Preferences{
		Diets:          convertStrings[diet.Diet](change.Diets),
		DietsUpdatedAt: normalizeTimestamp(getOrDefault(change.DietsUpdatedAt, change.UpdatedAt)),
		CuisineFilter:  cuisine.Cuisine(getOrDefault(change.CuisineFilter, "")),
		Units:          string(change.Units),
		UpdatedAt:      normalizeTimestamp(change.UpdatedAt),
	})
	if err != nil {
		return nil, err
	}
	if hasChanged {
		h.Notifier.NotifyUser(userID, apigen.LiveServerMessageTypePreferencesChanged)
	}
	return apigen.MergePreferences200JSONResponse{CurrentPreferencesJSONResponse: buildPreferencesResponse(merged)}, nil
}

func buildPreferencesResponse(source preference.Preferences) apigen.CurrentPreferencesJSONResponse {
	return apigen.CurrentPreferencesJSONResponse{
		PreferenceFields: apigen.PreferenceFields{
			Diets:         convertStrings[apigen.Diet](source.Diets),
			CuisineFilter: omitZero(apigen.Cuisine(source.CuisineFilter)),
			Units:         apigen.Units(source.Units),
			UpdatedAt:     normalizeTimestamp(source.UpdatedAt),
		},
		DietsUpdatedAt: normalizeTimestamp(source.DietsUpdatedAt),
	}
}
