package imagefile

import (
	"bytes"
	"fmt"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
)

const (
	// ContentType is the type of what Normalize returns.
	ContentType = "image/jpeg"
	// maxOutputSideLength keeps the small print of a menu legible.
	maxOutputSideLength = 2560
	outputQuality       = 85
)

// Normalize returns an upright, reduced and opaque JPEG of a file that passed Validate. Only pixels
// are copied, so the result has no metadata. It returns ErrCorrupt if they cannot be decoded.
func Normalize(file []byte) ([]byte, error) {
	decoded, err := imaging.Decode(bytes.NewReader(file), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	reduced := imaging.Fit(decoded, maxOutputSideLength, maxOutputSideLength, imaging.Lanczos)
	background := imaging.New(reduced.Rect.Dx(), reduced.Rect.Dy(), color.White)
	opaque := imaging.Overlay(background, reduced, image.Point{}, 1)

	var output bytes.Buffer
	if err := imaging.Encode(&output, opaque, imaging.JPEG, imaging.JPEGQuality(outputQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}
