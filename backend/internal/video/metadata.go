package video

import (
	"fmt"
	"io"
	"slices"
)

const (
	boxTypeOffset   = 4
	zeroBufferBytes = 32 << 10
)

var (
	// playbackBoxTypes are the top-level boxes that playback needs. Vendors add others for
	// their own metadata.
	playbackBoxTypes = []string{"ftyp", "moov", "mdat", "wide"}
	// metadataBoxTypes are the nested boxes that can hold a location. XMP uses uuid, and an
	// editor can leave replaced metadata in free or skip.
	metadataBoxTypes = []string{"udta", "meta", "uuid", "free", "skip"}
)

func eraseMetadata(file io.WriterAt, boxes []box) error {
	for _, candidate := range boxes {
		if !isMetadata(candidate) {
			continue
		}
		if err := eraseBox(file, candidate); err != nil {
			return fmt.Errorf("erase box path=%q offset=%d: %w", candidate.getPath(), candidate.offset, err)
		}
	}
	return nil
}

func isMetadata(candidate box) bool {
	if candidate.parentPath == "" {
		return !slices.Contains(playbackBoxTypes, candidate.boxType)
	}
	return slices.Contains(metadataBoxTypes, candidate.boxType)
}

// eraseBox overwrites target with a zeroed free box of the same size.
func eraseBox(file io.WriterAt, target box) error {
	if _, err := file.WriteAt([]byte("free"), target.offset+boxTypeOffset); err != nil {
		return err
	}
	zeros := make([]byte, min(target.payload.Size(), zeroBufferBytes))
	endOffset := target.getEndOffset()
	for offset := target.payloadOffset; offset < endOffset; offset += zeroBufferBytes {
		if _, err := file.WriteAt(zeros[:min(endOffset-offset, zeroBufferBytes)], offset); err != nil {
			return err
		}
	}
	return nil
}
