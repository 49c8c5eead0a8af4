package photo

import (
	"encoding/binary"
	"fmt"
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/photo/phototest"
)

func TestProcessAppliesEXIFOrientation(t *testing.T) {
	t.Parallel()
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	cases := []struct {
		orientation    uint16
		expectedSize   image.Point
		expectedCorner string
	}{
		{1, landscape, "top-left"},
		{2, landscape, "top-right"},
		{3, landscape, "bottom-right"},
		{4, landscape, "bottom-left"},
		{5, portrait, "top-left"},
		{6, portrait, "top-right"},
		{7, portrait, "bottom-right"},
		{8, portrait, "bottom-left"},
	}
	for _, byteOrder := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
		for _, testCase := range cases {
			t.Run(fmt.Sprintf("%s %d", byteOrder, testCase.orientation), func(t *testing.T) {
				t.Parallel()
				tiff := phototest.BuildEXIF(byteOrder, testCase.orientation)

				result, err := processBytes(t.Context(), phototest.InsertEXIF(phototest.EncodeJPEG(t, 64, 32), tiff))

				require.NoError(t, err)
				assert.Equal(t, testCase.expectedSize, phototest.DecodeSize(t, result.Image))
				assert.Equal(t, []string{testCase.expectedCorner}, phototest.FindWhiteCorners(t, result.Image))
			})
		}
	}
}

func TestProcessAppliesOrientationAfterFillBytes(t *testing.T) {
	t.Parallel()
	content := phototest.InsertEXIF(phototest.EncodeJPEG(t, 64, 32), phototest.BuildEXIF(binary.BigEndian, 6))

	result, err := processBytes(t.Context(), slices.Insert(content, 2, 0xFF, 0xFF))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(32, 64), phototest.DecodeSize(t, result.Image))
}

func TestProcessIgnoresMalformedEXIF(t *testing.T) {
	t.Parallel()
	cases := map[string][]byte{
		"empty":                   {},
		"truncated entry":         phototest.BuildEXIF(binary.BigEndian, 6)[:16],
		"unknown orientation":     phototest.BuildEXIF(binary.BigEndian, 9),
		"IFD offset out of range": []byte("MM\x00\x2a\xff\xff\xff\xff"),
		"cycle of two IFDs":       []byte("MM\x00\x2a\x00\x00\x00\x08" + "\x00\x00\x00\x00\x00\x0e" + "\x00\x00\x00\x00\x00\x08"),
	}
	for name, tiff := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			result, err := processBytes(t.Context(), phototest.InsertEXIF(phototest.EncodeJPEG(t, 64, 32), tiff))

			require.NoError(t, err)
			assert.Equal(t, []string{"top-left"}, phototest.FindWhiteCorners(t, result.Image))
		})
	}
}

func FuzzParseOrientation(f *testing.F) {
	f.Add(phototest.BuildEXIF(binary.BigEndian, 6))
	f.Add(phototest.BuildEXIF(binary.LittleEndian, 3))
	f.Fuzz(func(t *testing.T, tiff []byte) {
		assert.NotPanics(t, func() { parseOrientation(tiff) })
	})
}
