// Package imagefile checks uploaded images, and re-encodes them for publication.
package imagefile

import (
	"bufio"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
)

const (
	// MaxByteCount is the size of the largest accepted file.
	MaxByteCount  = 10 << 20
	maxPixelCount = 50_000_000
	// maxSideLength bounds the resampling tables, which take about 100 bytes per pixel of a side.
	maxSideLength = 20_000
)

// The reasons for which a file is refused.
var (
	ErrTooLarge        = fmt.Errorf("photo has more than %d bytes", MaxByteCount)
	ErrUnsupportedType = errors.New("photo is neither JPEG nor PNG")
	ErrTooManyPixels   = fmt.Errorf("photo has more than %d pixels, or more than %d on a side", maxPixelCount, maxSideLength)
	ErrCorrupt         = errors.New("photo is truncated or malformed")
)

type format struct {
	signature    string
	decodeConfig func(io.Reader) (image.Config, error)
	skipToEnd    func(*bufio.Reader) error
}

// formats replaces the registry of package image, to which imaging adds GIF, TIFF and BMP.
var formats = []format{
	{jpegSignature, jpeg.DecodeConfig, skipToJPEGEnd},
	{pngSignature, png.DecodeConfig, skipToPNGEnd},
}

// Validate checks the size, type, dimensions and completeness of file, without decoding its pixels.
func Validate(file io.ReaderAt, byteCount int64) error {
	if byteCount > MaxByteCount {
		return ErrTooLarge
	}
	reader := bufio.NewReader(io.NewSectionReader(file, 0, byteCount))
	fileFormat, err := detectFormat(reader)
	if err != nil {
		return err
	}
	config, err := fileFormat.decodeConfig(io.NewSectionReader(file, 0, byteCount))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	if err := validateDimensions(config.Width, config.Height); err != nil {
		return fmt.Errorf("%w: width %d, height %d", err, config.Width, config.Height)
	}
	if err := fileFormat.skipToEnd(reader); err != nil {
		return fmt.Errorf("%w: end marker not found: %w", ErrCorrupt, err)
	}
	return nil
}

func detectFormat(reader *bufio.Reader) (format, error) {
	for _, candidate := range formats {
		if prefix, _ := reader.Peek(len(candidate.signature)); string(prefix) == candidate.signature {
			return candidate, nil
		}
	}
	return format{}, ErrUnsupportedType
}

func validateDimensions(width, height int) error {
	switch {
	case min(width, height) == 0:
		return ErrCorrupt
	case max(width, height) > maxSideLength || width*height > maxPixelCount:
		return ErrTooManyPixels
	default:
		return nil
	}
}
