package video_test

import (
	"bytes"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/video"
	"snagline/internal/video/videotest"
)

var (
	fileType    = videotest.BuildFileType("isom")
	mediaData   = videotest.BuildBox("mdat", []byte("frames"))
	movieHeader = videotest.BuildMovieHeader(5 * time.Second)
	videoTrack  = videotest.BuildTrack("vide")
	movie       = videotest.BuildBox("moov", movieHeader, videoTrack)
)

// memoryFile panics on a write past its end.
type memoryFile []byte

func (f memoryFile) ReadAt(buffer []byte, offset int64) (int, error) {
	return bytes.NewReader(f).ReadAt(buffer, offset)
}

func (f memoryFile) WriteAt(buffer []byte, offset int64) (int, error) {
	return copy(f[offset:int(offset)+len(buffer):len(f)], buffer), nil
}

func processBytes(content []byte) (video.Header, []byte, error) {
	file := memoryFile(bytes.Clone(content))
	header, err := video.Process(file, int64(len(file)))
	return header, file, err
}

func buildFile(movieChildren ...[]byte) []byte {
	return slices.Concat(fileType, mediaData, videotest.BuildBox("moov", movieChildren...))
}

func TestProcessDetectsContentType(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		fileType []byte
		expected string
	}{
		"MP4 brand":       {videotest.BuildFileType("mp42"), "video/mp4"},
		"QuickTime brand": {videotest.BuildFileType("qt  "), "video/quicktime"},
		"no ftyp box":     {nil, "video/quicktime"},
	}
	for name, testCase := range cases {
		header, _, err := processBytes(slices.Concat(testCase.fileType, mediaData, movie))

		require.NoError(t, err, name)
		assert.Equal(t, testCase.expected, header.ContentType, name)
	}
}

func TestProcessRoundsDurationToWholeSeconds(t *testing.T) {
	t.Parallel()
	for durationMs, expected := range map[time.Duration]int{400: 0, 1500: 2, 60_000: 60, 60_499: 60} {
		header, _, err := processBytes(videotest.BuildMP4(durationMs*time.Millisecond, nil))

		require.NoError(t, err)
		assert.Equal(t, expected, header.DurationSec)
	}
}

func TestProcessRejectsExcessDuration(t *testing.T) {
	t.Parallel()
	version1Header := make([]byte, 112)
	version1Header[0], version1Header[23] = 1, 1
	copy(version1Header[24:], bytes.Repeat([]byte{0xFF}, 8))
	cases := map[string][]byte{
		"rounds to 61 seconds":    videotest.BuildMovieHeader(60_500 * time.Millisecond),
		"maximum 64-bit duration": videotest.BuildBox("mvhd", version1Header),
	}
	for name, header := range cases {
		_, _, err := processBytes(buildFile(header, videoTrack))

		require.ErrorIs(t, err, video.ErrTooLong, name)
	}
}

func TestProcessAcceptsEveryBoxLayout(t *testing.T) {
	t.Parallel()
	cases := map[string][]byte{
		"movie before media data": slices.Concat(fileType, movie, mediaData),
		"box extends to the end":  slices.Concat(fileType, movie, []byte("\x00\x00\x00\x00mdatframes")),
		"64-bit box size":         slices.Concat(fileType, []byte("\x00\x00\x00\x01mdat\x00\x00\x00\x00\x00\x00\x00\x16frames"), movie),
		"audio track first":       buildFile(movieHeader, videotest.BuildTrack("soun"), videoTrack),
		"container terminator":    buildFile(movieHeader, videoTrack, make([]byte, 4)),
	}
	for name, content := range cases {
		header, _, err := processBytes(content)

		require.NoError(t, err, name)
		assert.Equal(t, 5, header.DurationSec, name)
	}
}

func TestProcessRejectsUnsupportedContent(t *testing.T) {
	t.Parallel()
	cases := map[string][]byte{
		"empty":                   {},
		"text":                    []byte("not a video, only text"),
		"HEIC image":              slices.Concat(videotest.BuildFileType("heic"), videotest.BuildBox("meta"), mediaData),
		"audio only":              buildFile(movieHeader, videotest.BuildTrack("soun")),
		"fragmented":              buildFile(movieHeader, videoTrack, videotest.BuildBox("mvex")),
		"no media data":           slices.Concat(fileType, movie),
		"truncated media data":    slices.Concat(fileType, movie, mediaData[:len(mediaData)-1]),
		"no movie header":         buildFile(videoTrack),
		"two movie headers":       buildFile(movieHeader, movieHeader, videoTrack),
		"truncated movie header":  buildFile(videotest.BuildBox("mvhd", make([]byte, 10)), videoTrack),
		"zero duration":           buildFile(videotest.BuildMovieHeader(0), videoTrack),
		"size below header size":  slices.Concat([]byte("\x00\x00\x00\x04free"), buildFile(movieHeader, videoTrack)),
		"size overflows an int64": slices.Concat(fileType, movie, []byte("\x00\x00\x00\x01mdat\xff\xff\xff\xff\xff\xff\xff\xf0")),
		"too many boxes":          buildFile(movieHeader, videoTrack, bytes.Repeat(videotest.BuildBox("free"), 1000)),
	}
	for name, content := range cases {
		_, _, err := processBytes(content)

		require.ErrorIs(t, err, video.ErrUnsupported, name)
	}
}
