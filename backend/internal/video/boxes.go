package video

import (
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"
)

// maxBoxCount bounds the work on a file of empty boxes. A phone's video has about 50.
const maxBoxCount = 1000

// containerPaths are the boxes whose children are read. The sample tables are below them.
var containerPaths = []string{"/moov", "/moov/trak", "/moov/trak/mdia"}

type box struct {
	// parentPath is empty at the top level, and otherwise one of containerPaths.
	parentPath    string
	boxType       string
	offset        int64
	payloadOffset int64
	payload       *io.SectionReader
}

func (b box) getPath() string {
	return b.parentPath + "/" + b.boxType
}

func (b box) getEndOffset() int64 {
	return b.payloadOffset + b.payload.Size()
}

func (b box) readFourCC(payloadOffset int64) (string, error) {
	var code [4]byte
	if _, err := b.payload.ReadAt(code[:], payloadOffset); err != nil {
		return "", fmt.Errorf("read box path=%q payloadOffset=%d: %w", b.getPath(), payloadOffset, err)
	}
	return string(code[:]), nil
}

// readBoxes lists the top-level boxes and the children of containerPaths. Unlike
// mp4.ReadBoxStructure, it checks every size against its parent and parses no payload.
func readBoxes(file io.ReaderAt, sizeBytes int64) ([]box, error) {
	return appendBoxes(nil, io.NewSectionReader(file, 0, sizeBytes), "", 0, sizeBytes)
}

func appendBoxes(boxes []box, file *io.SectionReader, parentPath string, offset, endOffset int64) ([]box, error) {
	// QuickTime may end a container with 4 zero bytes, which are not a box.
	for endOffset-offset >= mp4.SmallHeaderSize {
		if len(boxes) == maxBoxCount {
			return nil, fmt.Errorf("more than maxBoxCount=%d boxes", maxBoxCount)
		}
		child, err := readBox(file, parentPath, offset, endOffset)
		if err != nil {
			return nil, fmt.Errorf("read box at offset=%d: %w", offset, err)
		}
		boxes = append(boxes, child)
		offset = child.getEndOffset()
		if !slices.Contains(containerPaths, child.getPath()) {
			continue
		}
		if boxes, err = appendBoxes(boxes, file, child.getPath(), child.payloadOffset, offset); err != nil {
			return nil, err
		}
	}
	return boxes, nil
}

func readBox(file *io.SectionReader, parentPath string, offset, endOffset int64) (box, error) {
	availableBytes := endOffset - offset
	info, err := mp4.ReadBoxInfo(io.NewSectionReader(file, offset, availableBytes))
	if err != nil {
		return box{}, err
	}
	if info.Size < info.HeaderSize || info.Size > uint64(availableBytes) {
		return box{}, fmt.Errorf("invalid size=%d with availableBytes=%d", info.Size, availableBytes)
	}
	payloadOffset := offset + int64(info.HeaderSize)
	return box{
		parentPath:    parentPath,
		boxType:       string(info.Type[:]),
		offset:        offset,
		payloadOffset: payloadOffset,
		payload:       io.NewSectionReader(file, payloadOffset, int64(info.Size-info.HeaderSize)),
	}, nil
}

func findBoxes(boxes []box, path string) []box {
	var matches []box
	for _, candidate := range boxes {
		if candidate.getPath() == path {
			matches = append(matches, candidate)
		}
	}
	return matches
}
