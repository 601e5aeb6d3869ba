package fakegoogle

import (
	"fmt"
	"hash/crc32"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"sumac/dev/fakegoogle/scene"
	"sumac/dev/fakegoogle/wire"
)

const (
	maxPhotoCount  = 10
	maxPhotoSizePx = 4800
)

var photographers = []string{
	"Amara Okafor", "Jonas Lindqvist", "Mei Tanabe", "Selin Aksoy", "Tomás Ferreira", "Noor Haddad",
	"Claire Vasseur", "Ravi Menon", "Hannah Brandt", "Idris Bello", "Lucia Moretti",
}

func (s *Server) encodePhotos(entry *Entry) []wire.Photo {
	photos := make([]wire.Photo, min(entry.PhotoCount, maxPhotoCount))
	photographerOffset := int(crc32.ChecksumIEEE([]byte(entry.ID)))
	for index := range photos {
		pageURI := fmt.Sprintf("%s/place/%s/photos/%d", mapsOrigin, entry.ID, index)
		photographer := photographers[(photographerOffset+index)%len(photographers)]
		photos[index] = wire.Photo{
			Name:               fmt.Sprintf("places/%s/photos/g%d-%d", entry.ID, s.photoGeneration.Load(), index),
			WidthPx:            scene.Width,
			HeightPx:           scene.Height,
			AuthorAttributions: []wire.Author{encodeAuthor(photographer)},
			GoogleMapsURI:      pageURI,
			FlagContentURI:     pageURI + "/report",
		}
	}
	return photos
}

func (s *Server) getPhotoMedia(request *http.Request) (any, error) {
	query := request.URL.Query()
	if err := validatePhotoSize(query); err != nil {
		return nil, err
	}
	entry, err := s.resolvePlaceID(request.PathValue("placeID"))
	if err != nil {
		return nil, err
	}
	name := fmt.Sprintf("places/%s/photos/%s", entry.ID, request.PathValue("reference"))
	index := slices.IndexFunc(s.encodePhotos(entry), func(photo wire.Photo) bool { return photo.Name == name })
	if index < 0 {
		return nil, newInvalidArgument("The photo resource %s is invalid or has expired.", name)
	}

	imageURL := fmt.Sprintf("http://%s/images/%s/%d", request.Host, url.PathEscape(entry.ID), index)
	if query.Get("skipHttpRedirect") == "true" {
		return wire.PhotoMedia{Name: name + "/media", PhotoURI: imageURL}, nil
	}
	return redirectURL(imageURL), nil
}

func validatePhotoSize(query url.Values) error {
	parameters := []string{"maxWidthPx", "maxHeightPx"}
	if !slices.ContainsFunc(parameters, query.Has) {
		return newInvalidArgument("At least one of maxWidthPx and maxHeightPx is required.")
	}
	for _, parameter := range parameters {
		size, err := strconv.Atoi(query.Get(parameter))
		if query.Has(parameter) && (err != nil || size < 1 || size > maxPhotoSizePx) {
			return newInvalidArgument("%s must be in [1, %d]: %q.", parameter, maxPhotoSizePx, query.Get(parameter))
		}
	}
	return nil
}

// serveImage replaces Google's image host, which needs no key and is not billed.
func (s *Server) serveImage(writer http.ResponseWriter, request *http.Request) {
	entry, entryErr := s.catalog.GetEntry(request.PathValue("placeID"))
	index, indexErr := strconv.Atoi(request.PathValue("index"))
	if entryErr != nil || indexErr != nil || index < 0 || index >= entry.PhotoCount {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Content-Type", "image/svg+xml")
	_, _ = io.WriteString(writer, scene.RenderSVG(entry.PhotoSeries, entry.ID, index))
}
