package httpapi

import (
	"context"
	"fmt"

	"sumac/internal/apigen"
	"sumac/internal/favorite"
	"sumac/internal/sliceutil"
)

// ListFavorites handles GET /me/favorites.
func (h *handler) ListFavorites(
	ctx context.Context, _ apigen.ListFavoritesRequestObject,
) (apigen.ListFavoritesResponseObject, error) {
	collection, err := h.Favorites.List(ctx, getSession(ctx).User.ID)
	if err != nil {
		return nil, err
	}
	return apigen.ListFavorites200JSONResponse{CurrentFavoritesJSONResponse: buildFavoritesResponse(collection)}, nil
}

// MergeFavorites handles PUT /me/favorites.
func (h *handler) MergeFavorites(
	ctx context.Context, request apigen.MergeFavoritesRequestObject,
) (apigen.MergeFavoritesResponseObject, error) {
	versions, err := parseFavoriteChanges(request.Body.Favorites)
	if err != nil {
		return nil, err
	}
	merged, err := h.mergeFavoriteVersions(ctx, versions)
	if err != nil {
		return nil, err
	}
	return apigen.MergeFavorites200JSONResponse{CurrentFavoritesJSONResponse: buildFavoritesResponse(merged)}, nil
}

// DeleteFavorite handles DELETE /me/favorites.
func (h *handler) DeleteFavorite(
	ctx context.Context, request apigen.DeleteFavoriteRequestObject,
) (apigen.DeleteFavoriteResponseObject, error) {
	tombstone := favorite.NewTombstone(request.Params.PlaceID, normalizeTimestamp(request.Params.UpdatedAt))
	merged, err := h.mergeFavoriteVersions(ctx, []favorite.Version{tombstone})
	if err != nil {
		return nil, err
	}
	return apigen.DeleteFavorite200JSONResponse{CurrentFavoritesJSONResponse: buildFavoritesResponse(merged)}, nil
}

func (h *handler) mergeFavoriteVersions(ctx context.Context, versions []favorite.Version) (favorite.Collection, error) {
	userID := getSession(ctx).User.ID
	merged, hasChanged, err := h.Favorites.Merge(ctx, userID, versions)
	if hasChanged {
		h.Notifier.NotifyUser(userID, apigen.LiveServerMessageTypeFavoritesChanged)
	}
	return merged, err
}

func parseFavoriteChanges(changes []apigen.FavoriteChange) ([]favorite.Version, error) {
	versions := make([]favorite.Version, len(changes))
	for index, change := range changes {
		labelText := getOrDefault(change.TripLabel, "")
		tripLabel, err := favorite.ParseTripLabel(labelText)
		if err != nil {
			return nil, newParameterError(fmt.Sprintf("body.favorites.%d.tripLabel", index), labelText, err.Error())
		}
		versions[index] = favorite.Version{
			PlaceID:   change.PlaceID,
			TripLabel: tripLabel,
			CreatedAt: normalizeTimestamp(getOrDefault(change.CreatedAt, change.UpdatedAt)),
			UpdatedAt: normalizeTimestamp(change.UpdatedAt),
		}
	}
	return versions, nil
}

func buildFavoritesResponse(collection favorite.Collection) apigen.CurrentFavoritesJSONResponse {
	return apigen.CurrentFavoritesJSONResponse{
		Favorites: sliceutil.Map(collection.Favorites, func(version favorite.Version) apigen.Favorite {
			return apigen.Favorite{
				PlaceID:   version.PlaceID,
				TripLabel: omitZero(version.TripLabel),
				CreatedAt: normalizeTimestamp(version.CreatedAt),
				UpdatedAt: normalizeTimestamp(version.UpdatedAt),
			}
		}),
		Tombstones: sliceutil.Map(collection.Tombstones, func(version favorite.Version) apigen.FavoriteTombstone {
			return apigen.FavoriteTombstone{PlaceID: version.PlaceID, UpdatedAt: normalizeTimestamp(version.UpdatedAt)}
		}),
	}
}
