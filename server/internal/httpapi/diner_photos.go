package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"mime/multipart"
	"net/http"
	"strings"

	"sumac/internal/apigen"
	"sumac/internal/dinerphoto"
	"sumac/internal/imagefile"
)

const (
	// maxUploadMemoryBytes is the size from which an uploaded file goes to a temporary file.
	maxUploadMemoryBytes = 64 << 10
	// dinerPhotoCacheControl is short, because a photo can be removed.
	dinerPhotoCacheControl = "public, max-age=3600"
)

// UploadDinerPhoto handles POST /places/{placeId}/diner-photos.
func (h *handler) UploadDinerPhoto(
	ctx context.Context, request apigen.UploadDinerPhotoRequestObject,
) (apigen.UploadDinerPhotoResponseObject, error) {
	form, err := request.Body.ReadForm(maxUploadMemoryBytes)
	if err != nil {
		return nil, describeUploadError(err)
	}
	defer func() { _ = form.RemoveAll() }()
	kind, fileHeader, err := parseUploadForm(form)
	if err != nil {
		return nil, err
	}
	file, err := fileHeader.Open()
	if err != nil {
		return nil, fmt.Errorf("open upload: %w", err)
	}
	defer file.Close()

	if _, err := h.Places.Get(ctx, request.PlaceID); err != nil {
		return nil, err
	}
	photoID, err := h.DinerPhotos.AddPhoto(ctx, dinerphoto.Upload{
		UserID: getSession(ctx).User.ID, PlaceID: request.PlaceID, Kind: kind, File: file, ByteCount: fileHeader.Size,
	})
	if err != nil {
		return nil, err
	}
	return apigen.UploadDinerPhoto202JSONResponse{PhotoID: photoID}, nil
}

// GetDinerPhoto handles GET /diner-photos/{photoId}.
func (h *handler) GetDinerPhoto(
	ctx context.Context, request apigen.GetDinerPhotoRequestObject,
) (apigen.GetDinerPhotoResponseObject, error) {
	object, err := h.DinerPhotos.OpenApproved(ctx, request.PhotoID)
	if err != nil {
		return nil, err
	}
	// The generated response closes Body.
	return apigen.GetDinerPhoto200ImageJpegResponse{
		Body:          object.Body,
		ContentLength: object.ByteCount,
		Headers:       apigen.GetDinerPhoto200ResponseHeaders{CacheControl: dinerPhotoCacheControl},
	}, nil
}

// parseUploadForm makes the checks of the request validator, which skips a multipart body.
func parseUploadForm(form *multipart.Form) (dinerphoto.Kind, *multipart.FileHeader, error) {
	kind := strings.Join(form.Value["kind"], ",")
	if !apigen.DinerPhotoKind(kind).Valid() {
		return "", nil, newParameterError("kind", kind, "expected menu or certificate")
	}
	files := form.File["photo"]
	if len(files) != 1 {
		return "", nil, fmt.Errorf(`%w: part "photo" has %d files, expected 1`, errInvalidRequest, len(files))
	}
	return dinerphoto.Kind(kind), files[0], nil
}

func describeUploadError(err error) error {
	switch {
	case errors.As(err, new(*http.MaxBytesError)):
		return imagefile.ErrTooLarge
	case errors.As(err, new(*fs.PathError)):
		return fmt.Errorf("write upload to a temporary file: %w", err)
	default:
		return describeBodyError(err)
	}
}

func buildDinerPhoto(source dinerphoto.Photo) apigen.DinerPhoto {
	return apigen.DinerPhoto{
		PhotoID:   source.ID,
		Kind:      apigen.DinerPhotoKind(source.Kind),
		URL:       "/diner-photos/" + source.ID,
		CreatedAt: normalizeTimestamp(source.CreatedAt),
	}
}
