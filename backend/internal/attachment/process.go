package attachment

import (
	"bytes"
	"context"
	"errors"
	"io"

	"snagline/internal/photo"
	"snagline/internal/video"
)

var jpegSignature = []byte{0xFF, 0xD8, 0xFF}

// processedFile is validated content without metadata.
type processedFile struct {
	kind        string
	contentType string
	content     *io.SectionReader
	// thumbnail is nil for a video that was uploaded without one.
	thumbnail   []byte
	durationSec *int
}

func (s *Service) processFile(ctx context.Context, file *temporaryFile, videoThumbnail []byte) (processedFile, error) {
	signature := make([]byte, len(jpegSignature))
	if _, err := file.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return processedFile{}, mapProcessingError(err)
	}
	if bytes.Equal(signature, jpegSignature) {
		return s.processPhoto(ctx, file)
	}
	return s.processVideo(ctx, file, videoThumbnail)
}

func (s *Service) processPhoto(ctx context.Context, file *temporaryFile) (processedFile, error) {
	result, err := s.photos.Process(ctx, file, file.sizeBytes)
	if err != nil {
		return processedFile{}, mapProcessingError(err)
	}
	return processedFile{
		kind:        kindPhoto,
		contentType: jpegContentType,
		content:     io.NewSectionReader(bytes.NewReader(result.Image), 0, int64(len(result.Image))),
		thumbnail:   result.Thumbnail,
	}, nil
}

func (s *Service) processVideo(ctx context.Context, file *temporaryFile, thumbnail []byte) (processedFile, error) {
	header, err := video.Process(file, file.sizeBytes)
	if err != nil {
		return processedFile{}, mapProcessingError(err)
	}
	processed := processedFile{
		kind:        kindVideo,
		contentType: header.ContentType,
		content:     io.NewSectionReader(file, 0, file.sizeBytes),
		durationSec: &header.DurationSec,
	}
	if len(thumbnail) == 0 {
		return processed, nil
	}

	result, err := s.photos.Process(ctx, bytes.NewReader(thumbnail), int64(len(thumbnail)))
	if errors.Is(err, photo.ErrUndecodable) {
		return processedFile{}, errInvalidThumbnail
	}
	if err != nil {
		return processedFile{}, mapProcessingError(err)
	}
	processed.thumbnail = result.Thumbnail
	return processed, nil
}
