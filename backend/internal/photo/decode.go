package photo

import (
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"io"
)

func readPixelCount(content io.Reader) (int64, error) {
	header, err := jpeg.DecodeConfig(content)
	if err != nil {
		return 0, fmt.Errorf("%w: %w", ErrUndecodable, err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 {
		return 0, fmt.Errorf("%w: width=%d height=%d", ErrUndecodable, header.Width, header.Height)
	}
	if pixelCount > maxPixelCount {
		return 0, fmt.Errorf("%w: width=%d height=%d", ErrTooManyPixels, header.Width, header.Height)
	}
	return pixelCount, nil
}

func decodeImage(ctx context.Context, content io.Reader) (image.Image, error) {
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()
	decoded, err := jpeg.Decode(cancellableReader{ctx: ctx, source: content})
	if ctx.Err() != nil {
		return nil, fmt.Errorf("decode JPEG: %w", ctx.Err())
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUndecodable, err)
	}
	return decoded, nil
}

// cancellableReader stops image/jpeg, which takes no context, at its next read.
type cancellableReader struct {
	ctx    context.Context
	source io.Reader
}

func (r cancellableReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.source.Read(buffer)
}
