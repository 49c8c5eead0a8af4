// Package photo converts uploaded JPEG images to upright, downscaled copies without metadata.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"runtime"
	"time"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	// maxPixelCount limits one image, and also the sum of the images being decoded at one time.
	maxPixelCount = 16_000_000

	maxEdgePixels       = 1600
	thumbnailEdgePixels = 320
	jpegQuality         = 70
	// decodeTimeout bounds a progressive JPEG, whose scan count the pixel limit does not bound.
	decodeTimeout = 20 * time.Second
)

var (
	// ErrUndecodable reports content that is not a complete JPEG image.
	ErrUndecodable = errors.New("content is not a decodable JPEG image")
	// ErrTooManyPixels reports an image of more than maxPixelCount pixels.
	ErrTooManyPixels = errors.New("image has too many pixels")
)

// Result holds two encoded JPEG images.
type Result struct {
	Image     []byte
	Thumbnail []byte
}

// Processor converts images within a pixel budget that bounds its memory use.
type Processor struct {
	pixelBudget *semaphore.Weighted
}

// NewProcessor returns a Processor with a budget of maxPixelCount.
func NewProcessor() *Processor {
	return &Processor{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// Process re-encodes content, which discards every kind of metadata. It waits until the budget
// has capacity for the image.
func (p *Processor) Process(ctx context.Context, content io.ReaderAt, sizeBytes int64) (Result, error) {
	pixelCount, err := readPixelCount(io.NewSectionReader(content, 0, sizeBytes))
	if err != nil {
		return Result{}, err
	}
	if err := p.pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return Result{}, fmt.Errorf("acquire budget for pixelCount=%d: %w", pixelCount, err)
	}
	defer p.releaseBudget(pixelCount)

	original, err := decodeImage(ctx, io.NewSectionReader(content, 0, sizeBytes))
	if err != nil {
		return Result{}, err
	}
	orientation, err := readOrientation(io.NewSectionReader(content, 0, sizeBytes))
	if err != nil {
		return Result{}, err
	}
	upright := applyOrientation(limitEdge(original, maxEdgePixels), orientation)

	encodedImage, imageErr := encodeImage(upright)
	encodedThumbnail, thumbnailErr := encodeImage(limitEdge(upright, thumbnailEdgePixels))
	return Result{Image: encodedImage, Thumbnail: encodedThumbnail}, errors.Join(imageErr, thumbnailErr)
}

func (p *Processor) releaseBudget(pixelCount int64) {
	// Otherwise the next decode allocates before a large image is collected, which doubles the
	// peak. The app downscales its photos, so they never cause a collection.
	if pixelCount > maxEdgePixels*maxEdgePixels {
		runtime.GC()
	}
	p.pixelBudget.Release(pixelCount)
}

func limitEdge(source image.Image, edgePixels int) image.Image {
	// A target dimension of 0 preserves the aspect ratio.
	switch size := source.Bounds().Size(); {
	case max(size.X, size.Y) <= edgePixels:
		return source
	case size.X >= size.Y:
		return imaging.Resize(source, edgePixels, 0, imaging.Linear)
	default:
		return imaging.Resize(source, 0, edgePixels, imaging.Linear)
	}
}

func encodeImage(source image.Image) ([]byte, error) {
	// The encoder has a fast path for NRGBA, but allocates for each pixel of an NRGB image.
	if _, isNRGB := source.(*imaging.NRGB); isNRGB {
		source = imaging.AsNRGBA(source)
	}
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG size=%s: %w", source.Bounds().Size(), err)
	}
	return encoded.Bytes(), nil
}
