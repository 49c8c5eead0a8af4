// Package video validates the header of an MP4 or MOV file and erases its metadata in place. It
// decodes no frames.
package video

import (
	"errors"
	"fmt"
	"io"
	"math"

	"github.com/abema/go-mp4"
)

// maxDurationSec limits the duration, rounded to whole seconds.
const maxDurationSec = 60

var (
	// ErrUnsupported reports content that is not a complete, unfragmented MP4 or MOV video.
	ErrUnsupported = errors.New("content is not a supported MP4 or MOV video")
	// ErrTooLong reports a video of more than maxDurationSec seconds.
	ErrTooLong = errors.New("video is too long")
)

// File is a video that can be changed in place.
type File interface {
	io.ReaderAt
	io.WriterAt
}

// Header describes a valid video.
type Header struct {
	ContentType string
	DurationSec int
}

// Process validates the video and erases its metadata, which includes its location. The size of
// the file and the offsets of its frames do not change.
func Process(file File, sizeBytes int64) (Header, error) {
	boxes, err := readBoxes(file, sizeBytes)
	if err != nil {
		return Header{}, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	header, err := readHeader(boxes)
	if err != nil {
		return Header{}, fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	if header.DurationSec > maxDurationSec {
		return Header{}, fmt.Errorf("%w: durationSec=%d", ErrTooLong, header.DurationSec)
	}
	return header, eraseMetadata(file, boxes)
}

func readHeader(boxes []box) (Header, error) {
	if len(findBoxes(boxes, "/mdat")) == 0 {
		return Header{}, errors.New("no mdat box")
	}
	// The mvhd box of a fragmented file does not include the duration of the fragments.
	if len(findBoxes(boxes, "/moov/mvex")) > 0 {
		return Header{}, errors.New("file is fragmented")
	}
	if err := requireVideoTrack(boxes); err != nil {
		return Header{}, err
	}
	contentType, contentTypeErr := readContentType(boxes)
	durationSec, durationErr := readDurationSec(boxes)
	return Header{ContentType: contentType, DurationSec: durationSec}, errors.Join(contentTypeErr, durationErr)
}

func requireVideoTrack(boxes []box) error {
	const handlerTypeOffset = 8
	for _, handler := range findBoxes(boxes, "/moov/trak/mdia/hdlr") {
		handlerType, err := handler.readFourCC(handlerTypeOffset)
		if err != nil || handlerType == "vide" {
			return err
		}
	}
	return errors.New("no video track")
}

func readContentType(boxes []box) (string, error) {
	fileTypes := findBoxes(boxes, "/ftyp")
	// Only QuickTime allows a file without an ftyp box.
	if len(fileTypes) == 0 {
		return "video/quicktime", nil
	}
	majorBrand, err := fileTypes[0].readFourCC(0)
	if majorBrand == "qt  " {
		return "video/quicktime", nil
	}
	return "video/mp4", err
}

func readDurationSec(boxes []box) (int, error) {
	movieHeaders := findBoxes(boxes, "/moov/mvhd")
	if len(movieHeaders) != 1 {
		return 0, fmt.Errorf("mvhd box count=%d, expected 1", len(movieHeaders))
	}
	var movie mp4.Mvhd
	payload := movieHeaders[0].payload
	if _, err := mp4.Unmarshal(payload, uint64(payload.Size()), &movie, mp4.Context{}); err != nil {
		return 0, fmt.Errorf("parse mvhd box: %w", err)
	}
	if movie.Timescale == 0 || movie.GetDuration() == 0 {
		return 0, fmt.Errorf("mvhd box has timescale=%d duration=%d", movie.Timescale, movie.GetDuration())
	}
	seconds := math.Round(float64(movie.GetDuration()) / float64(movie.Timescale))
	return int(min(seconds, math.MaxInt32)), nil
}
