package httpapi

import (
	"bytes"
	"context"

	"sumac/internal/apigen"
)

// photoCacheControl lets clients keep a photo for seven days.
const photoCacheControl = "public, max-age=604800, immutable"

// GetPlacePhoto handles GET /places/{placeId}/photos/{index}.
func (h *handler) GetPlacePhoto(
	ctx context.Context, request apigen.GetPlacePhotoRequestObject,
) (apigen.GetPlacePhotoResponseObject, error) {
	if err := h.PhotoSigner.VerifySignature(request.PlaceID, request.Index, request.Params.Signature); err != nil {
		return nil, err
	}
	image, err := h.Photos.Download(ctx, request.PlaceID, request.Index)
	if err != nil {
		return nil, err
	}
	return apigen.GetPlacePhoto200ImageResponse{
		Body:          bytes.NewReader(image.Data),
		ContentType:   image.ContentType,
		ContentLength: int64(len(image.Data)),
		Headers:       apigen.GetPlacePhoto200ResponseHeaders{CacheControl: photoCacheControl},
	}, nil
}
