// Package imagetest builds image files for tests.
package imagetest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// GPSLatitude is 48° 51′ 24″, as the three rationals that BuildCameraJPEG stores.
const GPSLatitude = "\x00\x00\x00\x30\x00\x00\x00\x01\x00\x00\x00\x33\x00\x00\x00\x01\x00\x00\x00\x18\x00\x00\x00\x01"

const cameraEXIF = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" + // The first directory has two entries:
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation 6, a clockwise quarter turn,
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // and the offset of the GPS directory.
	"\x00\x00\x00\x00" +
	"\x00\x01" + // The GPS directory has one entry:
	"\x00\x02\x00\x05\x00\x00\x00\x03\x00\x00\x00\x38" + // GPSLatitude.
	"\x00\x00\x00\x00" + GPSLatitude

// EncodeImage returns source as a file of format.
func EncodeImage(tb testing.TB, source image.Image, format imaging.Format) []byte {
	tb.Helper()
	var file bytes.Buffer
	require.NoError(tb, imaging.Encode(&file, source, format))
	return file.Bytes()
}

// DecodeImage returns the pixels of file as they are stored, whatever its orientation tag says.
func DecodeImage(tb testing.TB, file []byte) *image.NRGBA {
	tb.Helper()
	decoded, err := imaging.Decode(bytes.NewReader(file))
	require.NoError(tb, err)
	return imaging.Clone(decoded)
}

// BuildFile returns an image whose left half is black and whose right half is white.
func BuildFile(tb testing.TB, format imaging.Format, width, height int) []byte {
	tb.Helper()
	leftHalf := imaging.New(width/2, height, color.Black)
	return EncodeImage(tb, imaging.Paste(imaging.New(width, height, color.White), leftHalf, image.Point{}), format)
}

// BuildCameraJPEG returns a 64×32 JPEG with a GPS tag. Upright, it is 32×64 with a black top half.
func BuildCameraJPEG(tb testing.TB) []byte {
	tb.Helper()
	return InsertEXIF(BuildFile(tb, imaging.JPEG, 64, 32), []byte(cameraEXIF))
}

// InsertEXIF returns a copy of a JPEG file with payload in an APP1 segment.
func InsertEXIF(file, payload []byte) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(file[:2], header, payload, file[2:])
}

// BuildJPEGWithFalseSize returns a complete small JPEG whose header declares width and height, so
// that its pixel data is too short to decode.
func BuildJPEGWithFalseSize(tb testing.TB, width, height uint16) []byte {
	tb.Helper()
	file := BuildFile(tb, imaging.JPEG, 8, 8)
	_, frameHeader, _ := bytes.Cut(file, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return file
}

// PadFile returns a copy of file with zeros appended, up to byteCount.
func PadFile(file []byte, byteCount int) []byte {
	return slices.Concat(file, make([]byte, byteCount-len(file)))
}
