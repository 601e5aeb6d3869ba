package imagefile

import (
	"bufio"
	"encoding/binary"
)

const (
	jpegSignature    = "\xff\xd8\xff"
	jpegMarkerPrefix = 0xff
	jpegEndOfImage   = 0xd9

	pngSignature      = "\x89PNG\r\n\x1a\n"
	pngChecksumLength = 4
)

// skipToJPEGEnd reads up to the end-of-image marker. That need not end the file, because phones
// append video to it. Segments are skipped whole, because a thumbnail has an end marker of its own.
func skipToJPEGEnd(reader *bufio.Reader) error {
	var previous byte
	for {
		current, err := reader.ReadByte()
		if err != nil {
			return err
		}
		if previous == jpegMarkerPrefix && current == jpegEndOfImage {
			return nil
		}
		if previous == jpegMarkerPrefix && isJPEGSegmentMarker(current) {
			if err := skipJPEGSegment(reader); err != nil {
				return err
			}
		}
		previous = current
	}
}

// isJPEGSegmentMarker is false for an escaped byte, a fill byte, and RST0 to RST7, SOI and EOI.
func isJPEGSegmentMarker(code byte) bool {
	return (code >= 0xc0 && code <= 0xcf) || (code >= 0xda && code <= 0xfe)
}

func skipJPEGSegment(reader *bufio.Reader) error {
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return err
	}
	_, err := reader.Discard(int(length) - binary.Size(length))
	return err
}

// skipToPNGEnd reads up to the end of the IEND chunk.
func skipToPNGEnd(reader *bufio.Reader) error {
	if _, err := reader.Discard(len(pngSignature)); err != nil {
		return err
	}
	var chunk struct {
		Length uint32
		Type   [4]byte
	}
	for string(chunk.Type[:]) != "IEND" {
		if err := binary.Read(reader, binary.BigEndian, &chunk); err != nil {
			return err
		}
		if _, err := reader.Discard(int(chunk.Length) + pngChecksumLength); err != nil {
			return err
		}
	}
	return nil
}
