package video_test

import (
	"bytes"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/video/videotest"
)

func TestProcessReplacesMetadataWithZeroedFreeBox(t *testing.T) {
	t.Parallel()
	buildersByParent := map[string]func(box []byte) []byte{
		"file":  func(box []byte) []byte { return slices.Concat(fileType, box, mediaData, movie) },
		"movie": func(box []byte) []byte { return buildFile(movieHeader, box, videoTrack) },
		"track": func(box []byte) []byte { return buildFile(movieHeader, videotest.BuildTrack("vide", box)) },
	}
	freeBox := videotest.BuildBox("free", make([]byte, len(videotest.Location)))
	for parent, buildAround := range buildersByParent {
		for _, boxType := range []string{"udta", "meta", "uuid", "free", "skip"} {
			_, actual, err := processBytes(buildAround(videotest.BuildBox(boxType, []byte(videotest.Location))))

			require.NoError(t, err)
			assert.Equal(t, buildAround(freeBox), actual, "boxType=%s parent=%s", boxType, parent)
		}
	}
}

func TestProcessErasesWholeOfLargeVendorBox(t *testing.T) {
	t.Parallel()
	payload := bytes.Repeat([]byte(videotest.Location), 10_000)
	expected := slices.Concat(fileType, videotest.BuildBox("free", make([]byte, len(payload))), mediaData, movie)

	_, actual, err := processBytes(slices.Concat(fileType, videotest.BuildBox("sefd", payload), mediaData, movie))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func FuzzProcess(f *testing.F) {
	f.Add(videotest.BuildMP4(time.Minute, []byte("frames")))
	f.Add(slices.Concat(videotest.BuildFileType("qt  "), movie, []byte("\x00\x00\x00\x00mdatframes")))
	f.Add(slices.Concat([]byte("\x00\x00\x00\x01uuid\x00\x00\x00\x00\x00\x00\x00\x11x"), mediaData, movie))
	f.Fuzz(func(t *testing.T, content []byte) {
		header, processed, err := processBytes(content)
		if err != nil {
			require.Equal(t, content, processed, "a rejected file is unchanged")
			return
		}
		require.GreaterOrEqual(t, header.DurationSec, 0)
		require.LessOrEqual(t, header.DurationSec, 60)

		secondHeader, reprocessed, err := processBytes(processed)
		require.NoError(t, err, "an accepted file stays valid")
		require.Equal(t, header, secondHeader)
		require.Equal(t, processed, reprocessed)
	})
}
