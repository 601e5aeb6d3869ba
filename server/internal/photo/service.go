package photo

import (
	"context"
	"errors"
	"fmt"

	"sumac/internal/googlemaps"
	"sumac/internal/place"
)

// maxWidthPx fills the width of a phone at 3x. Cards share the size, because each download is billed.
const maxWidthPx = 1200

// ErrNotFound means that the place exists and has no photo at the index.
var ErrNotFound = errors.New("photo not found")

// Service downloads place photos, so that the provider's key and URLs never reach a client.
type Service struct {
	places   *place.Service
	provider *googlemaps.Client
}

// NewService returns a Service that takes photo names from places.
func NewService(places *place.Service, provider *googlemaps.Client) *Service {
	return &Service{places: places, provider: provider}
}

// Download returns the photo of placeID at index. If the provider refuses the cached photo name,
// it refreshes the place and tries once more.
func (s *Service) Download(ctx context.Context, placeID string, index int) (googlemaps.Image, error) {
	cached, err := s.places.Get(ctx, placeID)
	if err != nil {
		return googlemaps.Image{}, err
	}
	image, err := s.downloadAtIndex(ctx, cached.Photos, index)
	if !errors.Is(err, googlemaps.ErrPhotoExpired) {
		return image, err
	}

	refreshed, err := s.places.Refresh(ctx, placeID)
	if err != nil {
		return googlemaps.Image{}, err
	}
	image, err = s.downloadAtIndex(ctx, refreshed.Photos, index)
	if errors.Is(err, googlemaps.ErrPhotoExpired) {
		return googlemaps.Image{}, fmt.Errorf("%w: %w", googlemaps.ErrUnavailable, err)
	}
	return image, err
}

func (s *Service) downloadAtIndex(ctx context.Context, photos []place.Photo, index int) (googlemaps.Image, error) {
	if index >= len(photos) {
		return googlemaps.Image{}, fmt.Errorf("%w: index %d, photo count %d", ErrNotFound, index, len(photos))
	}
	return s.provider.DownloadPhoto(ctx, photos[index].Name, maxWidthPx)
}
