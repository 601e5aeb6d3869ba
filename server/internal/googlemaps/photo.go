package googlemaps

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
)

const photoOperation = "photo"

// Image is a downloaded photo. ContentType always starts with "image/".
type Image struct {
	ContentType string
	Data        []byte
}

// DownloadPhoto returns the photo with photoName, scaled down to maxWidthPx, or ErrPhotoExpired.
func (c *Client) DownloadPhoto(ctx context.Context, photoName string, maxWidthPx int) (Image, error) {
	var image Image
	// One guard covers both requests, so that a failing image host also stops the billed one.
	err := c.guardCall(ctx, photoOperation, func() (err error) {
		image, err = c.fetchPhoto(ctx, photoName, maxWidthPx)
		return err
	})
	return image, err
}

func (c *Client) fetchPhoto(ctx context.Context, photoName string, maxWidthPx int) (Image, error) {
	var media struct {
		PhotoURI string `json:"photoUri"`
	}
	err := c.fetchJSON(ctx, apiRequest{
		operation:          photoOperation,
		origin:             placesOrigin,
		path:               "/v1/" + photoName + "/media",
		query:              url.Values{"maxWidthPx": {strconv.Itoa(maxWidthPx)}, "skipHttpRedirect": {"true"}},
		unknownResourceErr: ErrPhotoExpired,
	}, &media)
	if err != nil {
		return Image{}, err
	}
	image, err := c.downloadImage(ctx, media.PhotoURI)
	if err != nil {
		return Image{}, newUnavailableError("photo_download", err)
	}
	return image, nil
}

// downloadImage fetches imageURL without the API key, which the image host must not receive.
func (c *Client) downloadImage(ctx context.Context, imageURL string) (Image, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, imageURL, http.NoBody)
	if err != nil {
		return Image{}, err
	}
	response, err := c.sendRequest(request)
	if err != nil {
		return Image{}, err
	}
	if response.statusCode != http.StatusOK || !strings.HasPrefix(response.contentType, "image/") {
		return Image{}, fmt.Errorf("HTTP %d, Content-Type %q", response.statusCode, response.contentType)
	}
	return Image{ContentType: response.contentType, Data: response.body}, nil
}
