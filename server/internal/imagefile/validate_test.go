package imagefile_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sumac/dev/imagetest"
	"sumac/internal/imagefile"
	"sumac/internal/propertytest"
)

const longestSignatureLength = 8

func validateFile(file []byte) error {
	return imagefile.Validate(bytes.NewReader(file), int64(len(file)))
}

func generateValidFiles(t *testing.T) *rapid.Generator[[]byte] {
	t.Helper()
	thumbnail := imagetest.BuildFile(t, imaging.JPEG, 8, 8)
	return rapid.SampledFrom([][]byte{
		imagetest.BuildCameraJPEG(t),
		imagetest.InsertEXIF(imagetest.BuildFile(t, imaging.JPEG, 300, 300), thumbnail),
		imagetest.BuildFile(t, imaging.PNG, 300, 300),
	})
}

func TestEveryTruncatedFileIsCorrupt(t *testing.T) {
	files := generateValidFiles(t)
	propertytest.CheckProperty(t, func(t *rapid.T) {
		file := files.Draw(t, "file")
		missingCount := rapid.IntRange(1, len(file)-longestSignatureLength).Draw(t, "missingCount")

		require.ErrorIs(t, validateFile(file[:len(file)-missingCount]), imagefile.ErrCorrupt)
	})
}

func TestDataAfterTheEndMarkerIsAccepted(t *testing.T) {
	files := generateValidFiles(t)
	propertytest.CheckProperty(t, func(t *rapid.T) {
		file := slices.Concat(files.Draw(t, "file"), rapid.SliceOf(rapid.Byte()).Draw(t, "trailer"))

		require.NoError(t, validateFile(file))
	})
}

func TestOnlyJPEGAndPNGAreAccepted(t *testing.T) {
	for name, file := range map[string][]byte{
		"GIF":   imagetest.BuildFile(t, imaging.GIF, 8, 8),
		"TIFF":  imagetest.BuildFile(t, imaging.TIFF, 8, 8),
		"BMP":   imagetest.BuildFile(t, imaging.BMP, 8, 8),
		"SVG":   []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"empty": {},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, validateFile(file), imagefile.ErrUnsupportedType)
		})
	}
}

func TestDimensionsAreLimited(t *testing.T) {
	for name, testCase := range map[string]struct {
		width, height uint16
		expected      error
	}{
		"at both limits":       {20_000, 2_500, nil},
		"past the pixel limit": {10_000, 5_001, imagefile.ErrTooManyPixels},
		"past the side limit":  {1, 20_001, imagefile.ErrTooManyPixels},
		"no pixels":            {8, 0, imagefile.ErrCorrupt},
	} {
		t.Run(name, func(t *testing.T) {
			file := imagetest.BuildJPEGWithFalseSize(t, testCase.width, testCase.height)

			assert.ErrorIs(t, validateFile(file), testCase.expected)
		})
	}
}
