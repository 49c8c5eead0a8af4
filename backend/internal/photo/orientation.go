package photo

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
)

// The values of the EXIF orientation tag, named by the transform that makes the image upright.
// Rotations are counter-clockwise.
const (
	orientationUpright = iota + 1
	orientationFlipHorizontal
	orientationRotate180
	orientationFlipVertical
	orientationTranspose
	orientationRotate270
	orientationTransverse
	orientationRotate90
)

// The layout of the TIFF structure that holds EXIF tags.
const (
	tiffHeaderBytes     = 8
	ifdEntryCountBytes  = 2
	ifdEntryBytes       = 12
	ifdEntryValueOffset = 8
	orientationTagID    = 0x0112
)

// maxMetadataBytes bounds the search for the EXIF segment, which belongs at the start of a file.
const maxMetadataBytes = 256 << 10

// readOrientation treats malformed metadata as absent, since the pixels are still usable. It
// searches for the EXIF signature, because imaging's segment parser rejects valid fill bytes.
func readOrientation(content io.Reader) (uint16, error) {
	metadata, err := io.ReadAll(io.LimitReader(content, maxMetadataBytes))
	if err != nil {
		return 0, fmt.Errorf("read JPEG metadata: %w", err)
	}
	_, tiff, _ := bytes.Cut(metadata, []byte("Exif\x00\x00"))
	return parseOrientation(tiff), nil
}

// parseOrientation reads one tag of the first image file directory (IFD). The EXIF parser behind
// imaging.AutoOrientation is unsafe for uploads: two IFDs that link to each other make it
// allocate without limit.
func parseOrientation(tiff []byte) uint16 {
	if len(tiff) < tiffHeaderBytes {
		return orientationUpright
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	ifdOffset := int64(byteOrder.Uint32(tiff[4:]))
	if ifdOffset+ifdEntryCountBytes > int64(len(tiff)) {
		return orientationUpright
	}
	entryCount := int(byteOrder.Uint16(tiff[ifdOffset:]))
	entries := tiff[ifdOffset+ifdEntryCountBytes:]
	for index := range min(entryCount, len(entries)/ifdEntryBytes) {
		if entry := entries[index*ifdEntryBytes:]; byteOrder.Uint16(entry) == orientationTagID {
			return byteOrder.Uint16(entry[ifdEntryValueOffset:])
		}
	}
	return orientationUpright
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	switch orientation {
	case orientationFlipHorizontal:
		return imaging.FlipH(source)
	case orientationRotate180:
		return imaging.Rotate180(source)
	case orientationFlipVertical:
		return imaging.FlipV(source)
	case orientationTranspose:
		return imaging.Transpose(source)
	case orientationRotate270:
		return imaging.Rotate270(source)
	case orientationTransverse:
		return imaging.Transverse(source)
	case orientationRotate90:
		return imaging.Rotate90(source)
	default:
		return source
	}
}
