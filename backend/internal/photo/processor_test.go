package photo

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/photo/phototest"
)

func processBytes(ctx context.Context, content []byte) (Result, error) {
	return NewProcessor().Process(ctx, bytes.NewReader(content), int64(len(content)))
}

func TestProcessLimitsLongEdgeWithoutUpscaling(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ size, expectedImage, expectedThumbnail image.Point }{
		"landscape":     {image.Pt(2000, 500), image.Pt(1600, 400), image.Pt(320, 80)},
		"portrait":      {image.Pt(500, 2000), image.Pt(400, 1600), image.Pt(80, 320)},
		"within limit":  {image.Pt(640, 480), image.Pt(640, 480), image.Pt(320, 240)},
		"one pixel":     {image.Pt(1, 1), image.Pt(1, 1), image.Pt(1, 1)},
		"one pixel row": {image.Pt(60000, 1), image.Pt(1600, 1), image.Pt(320, 1)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			result, err := processBytes(t.Context(), phototest.EncodeJPEG(t, testCase.size.X, testCase.size.Y))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedImage, phototest.DecodeSize(t, result.Image))
			assert.Equal(t, testCase.expectedThumbnail, phototest.DecodeSize(t, result.Thumbnail))
		})
	}
}

func TestProcessRemovesMetadata(t *testing.T) {
	t.Parallel()
	plain := phototest.EncodeJPEG(t, 64, 48)
	cases := map[string][]byte{
		"EXIF segment":         phototest.InsertEXIF(plain, phototest.BuildEXIF(binary.BigEndian, 1)),
		"data after the image": append(bytes.Clone(plain), phototest.GPSValue...),
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			result, err := processBytes(t.Context(), content)

			require.NoError(t, err)
			assert.NotContains(t, string(result.Image), phototest.GPSValue)
			assert.NotContains(t, string(result.Thumbnail), phototest.GPSValue)
		})
	}
}

func TestProcessRejectsExcessPixelsBeforeDecoding(t *testing.T) {
	t.Parallel()

	_, err := processBytes(t.Context(), phototest.EncodeJPEGHeader(t, 4001, 4000))

	require.ErrorIs(t, err, ErrTooManyPixels)
}

func TestReadPixelCountAcceptsExactLimit(t *testing.T) {
	t.Parallel()

	pixelCount, err := readPixelCount(bytes.NewReader(phototest.EncodeJPEGHeader(t, 4000, 4000)))

	require.NoError(t, err)
	assert.EqualValues(t, 16_000_000, pixelCount)
}

func TestProcessRejectsUndecodableContent(t *testing.T) {
	t.Parallel()
	complete := phototest.EncodeJPEG(t, 640, 480)
	cases := map[string][]byte{
		"empty":          {},
		"signature only": complete[:3],
		"truncated":      complete[:len(complete)/2],
		"zero height":    phototest.EncodeJPEGHeader(t, 8, 0),
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			_, err := processBytes(t.Context(), content)

			require.ErrorIs(t, err, ErrUndecodable)
		})
	}
}

func TestProcessWaitsForPixelBudget(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		processor := NewProcessor()
		content := bytes.NewReader(phototest.EncodeJPEG(t, 10, 10))
		require.True(t, processor.pixelBudget.TryAcquire(maxPixelCount-99))
		results := make(chan error, 1)

		go func() {
			_, err := processor.Process(t.Context(), content, content.Size())
			results <- err
		}()

		synctest.Wait()
		require.Empty(t, results)
		processor.pixelBudget.Release(1)
		require.NoError(t, <-results)
	})
}

func TestProcessReleasesPixelBudgetAfterDecodeError(t *testing.T) {
	t.Parallel()
	processor := NewProcessor()
	content := bytes.NewReader(phototest.EncodeJPEGHeader(t, 500, 500))

	_, err := processor.Process(t.Context(), content, content.Size())

	require.ErrorIs(t, err, ErrUndecodable)
	assert.True(t, processor.pixelBudget.TryAcquire(maxPixelCount))
}

func TestDecodeImageDoesNotReportCancellationAsBadContent(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := decodeImage(ctx, bytes.NewReader(phototest.EncodeJPEG(t, 8, 8)))

	require.ErrorIs(t, err, context.Canceled)
	require.NotErrorIs(t, err, ErrUndecodable)
}
