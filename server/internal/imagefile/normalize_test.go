package imagefile_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sumac/dev/imagetest"
	"sumac/internal/imagefile"
)

func normalizeFile(t *testing.T, file []byte) *image.NRGBA {
	t.Helper()
	normalized, err := imagefile.Normalize(file)
	require.NoError(t, err)
	return imagetest.DecodeImage(t, normalized)
}

func TestLargeImageIsReducedInProportion(t *testing.T) {
	assert.Equal(t, image.Pt(2560, 50), normalizeFile(t, imagetest.BuildFile(t, imaging.JPEG, 5120, 100)).Rect.Size())
}

func TestSmallImageIsNotEnlarged(t *testing.T) {
	assert.Equal(t, image.Pt(40, 30), normalizeFile(t, imagetest.BuildFile(t, imaging.PNG, 40, 30)).Rect.Size())
}

func TestThinImageKeepsOnePixel(t *testing.T) {
	assert.Equal(t, image.Pt(2560, 1), normalizeFile(t, imagetest.BuildFile(t, imaging.PNG, 20_000, 1)).Rect.Size())
}

func TestTransparencyBecomesWhite(t *testing.T) {
	file := imagetest.EncodeImage(t, imaging.New(8, 8, color.Transparent), imaging.PNG)

	assert.Equal(t, color.NRGBA{R: 255, G: 255, B: 255, A: 255}, normalizeFile(t, file).NRGBAAt(4, 4))
}
