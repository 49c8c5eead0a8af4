package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"time"

	"github.com/google/uuid"

	"snagline/api"
	"snagline/dev/harness"
	"snagline/internal/video/videotest"
)

const (
	minPhotoSize   = 64
	videoByteCount = 128 << 10
)

// A file's content depends on its attachment ID, so a check can tell it from another's. A photo
// carries the ID in its width, because the server re-encodes the pixels. It is too small for its
// thumbnail to be scaled.
func getPhotoWidth(id uuid.UUID) int {
	return minPhotoSize + int(id[0])
}

func buildVideoFrames(id uuid.UUID) []byte {
	return bytes.Repeat(id[:], videoByteCount/len(id))
}

func generatePhoto(id uuid.UUID) []byte {
	return harness.GeneratePhoto(getPhotoWidth(id), minPhotoSize)
}

func generateVideo(id uuid.UUID) []byte {
	return videotest.BuildMP4(10*time.Second, buildVideoFrames(id))
}

func (v *verifier) checkAttachments(ctx context.Context) error {
	for _, ticket := range v.tickets {
		for _, attachment := range ticket.attachments {
			if err := v.checkAttachment(ctx, ticket.reporterToken, attachment); err != nil {
				return fmt.Errorf("attachment id=%s: %w", attachment.ID, err)
			}
		}
	}
	return nil
}

func (v *verifier) checkAttachment(ctx context.Context, token string, attachment api.Attachment) error {
	path := "/attachments/" + attachment.ID.String()
	file, err := v.system.pickReplica().Fetch(ctx, harness.NewGetRequest(token, path))
	if err != nil {
		return err
	}
	if int64(len(file.Body)) != attachment.SizeBytes {
		return fmt.Errorf("size expected=%d actual=%d", attachment.SizeBytes, len(file.Body))
	}
	if attachment.Kind == "video" {
		return checkVideo(file.Body, attachment.ID)
	}
	thumbnail, err := v.system.pickReplica().Fetch(ctx, harness.NewGetRequest(token, path+"/thumb"))
	if err != nil {
		return err
	}
	return errors.Join(checkPhoto(file.Body, attachment.ID), checkPhoto(thumbnail.Body, attachment.ID))
}

func checkVideo(content []byte, id uuid.UUID) error {
	if !bytes.Contains(content, buildVideoFrames(id)) {
		return errors.New("the frames differ from the uploaded ones")
	}
	return nil
}

func checkPhoto(content []byte, id uuid.UUID) error {
	photo, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return err
	}
	if expected, actual := getPhotoWidth(id), photo.Bounds().Dx(); actual != expected {
		return fmt.Errorf("width expected=%d actual=%d", expected, actual)
	}
	return nil
}
