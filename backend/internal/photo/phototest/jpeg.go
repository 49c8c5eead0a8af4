// Package phototest builds JPEG fixtures.
package phototest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// GPSValue is the value of a GPS tag in the result of BuildEXIF.
const GPSValue = "51.5007N 0.1246W"

// EncodeJPEG returns a black image whose top-left quadrant is white.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, canvas, nil))
	return encoded.Bytes()
}

// BuildEXIF returns a TIFF structure with an orientation tag and a GPS directory.
func BuildEXIF(byteOrder binary.AppendByteOrder, orientation uint16) []byte {
	const (
		asciiType, shortType, longType               = 2, 3, 4
		firstIFDOffset, gpsIFDOffset, gpsValueOffset = 8, 38, 56
	)
	tiff := []byte("MM")
	if byteOrder == binary.LittleEndian {
		tiff = []byte("II")
	}
	appendShorts := func(values ...uint16) {
		for _, value := range values {
			tiff = byteOrder.AppendUint16(tiff, value)
		}
	}
	appendLongs := func(values ...uint32) {
		for _, value := range values {
			tiff = byteOrder.AppendUint32(tiff, value)
		}
	}

	appendShorts(42)
	appendLongs(firstIFDOffset)
	// Each IFD is an entry count, entries of (tag, type, count, value), and the next IFD's offset.
	appendShorts(2, 0x0112, shortType)
	appendLongs(1)
	appendShorts(orientation, 0, 0x8825, longType)
	appendLongs(1, gpsIFDOffset, 0)
	appendShorts(1, 0x0012, asciiType)
	appendLongs(uint32(len(GPSValue)), gpsValueOffset, 0)
	return append(tiff, GPSValue...)
}

// InsertEXIF returns a copy of content with tiff in an APP1 segment.
func InsertEXIF(content, tiff []byte) []byte {
	payload := append([]byte("Exif\x00\x00"), tiff...)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], segmentHeader, payload, content[2:])
}

// EncodeJPEGHeader returns a file that declares the given size but lacks most of its pixels.
func EncodeJPEGHeader(t testing.TB, width, height uint16) []byte {
	t.Helper()
	content := EncodeJPEG(t, 8, 8)
	frameHeader := content[bytes.Index(content, []byte{0xFF, 0xC0}):]
	binary.BigEndian.PutUint16(frameHeader[5:], height)
	binary.BigEndian.PutUint16(frameHeader[7:], width)
	return content
}

// DecodeSize returns the width and height of a JPEG image.
func DecodeSize(t testing.TB, content []byte) image.Point {
	t.Helper()
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(t, err)
	return image.Pt(header.Width, header.Height)
}

// FindWhiteCorners names the corners, such as "top-left", at which a JPEG image is white.
func FindWhiteCorners(t testing.TB, content []byte) []string {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	right, bottom := decoded.Bounds().Dx()-1, decoded.Bounds().Dy()-1
	corners := map[string]image.Point{
		"top-left": {}, "top-right": {X: right}, "bottom-left": {Y: bottom}, "bottom-right": {X: right, Y: bottom},
	}
	var names []string
	for name, corner := range corners {
		if luminance, _, _, _ := color.GrayModel.Convert(decoded.At(corner.X, corner.Y)).RGBA(); luminance > 0x8000 {
			names = append(names, name)
		}
	}
	return names
}
