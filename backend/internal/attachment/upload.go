package attachment

import (
	"bytes"
	"context"
	"io"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/media"
	"snagline/internal/ticket"
)

// SaveTimeout limits the work after an upload has arrived. It must stay well below
// orphanDeletionDelay, or a file could be deleted as an orphan just before its row commits.
const SaveTimeout = 2 * time.Minute

// Upload is a request to attach a file to a ticket.
type Upload struct {
	TicketID uuid.UUID
	ClientID uuid.UUID
	// Thumbnail is an optional JPEG frame of a video. It is ignored for a photo.
	Thumbnail []byte
	Content   io.Reader
}

// UploadResult is the outcome of an accepted Upload.
type UploadResult struct {
	Attachment Attachment
	// IsReplay is true if an earlier upload with the same ClientID created Attachment.
	IsReplay bool
}

// CreateAttachment validates and stores an upload, which is durable on return. It does not read
// upload.Content for a replay, or if the ticket refuses the attachment. It holds no database
// connection while it reads or stores the file.
func (s *Service) CreateAttachment(ctx context.Context, actor account.Actor, upload Upload) (UploadResult, error) {
	db := s.db.WithContext(ctx)
	if err := ticket.AuthoriseContribution(db, actor, upload.TicketID); err != nil {
		return UploadResult{}, err
	}
	candidate := Attachment{UploaderID: actor.UserID}
	candidate.ID, candidate.TicketID = upload.ClientID, upload.TicketID
	if result, err := checkReplayAndLimit(db, candidate); err != nil || result.IsReplay {
		return result, err
	}

	file, err := createTemporaryFile()
	if err != nil {
		return UploadResult{}, err
	}
	defer file.Close()
	if err := file.receiveContent(upload.Content); err != nil {
		return UploadResult{}, err
	}

	// The whole file has arrived, so it is saved even if the phone now loses its connection.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), SaveTimeout)
	defer cancel()
	processed, err := s.processFile(ctx, file, upload.Thumbnail)
	if err != nil {
		return UploadResult{}, err
	}
	return s.saveAttachment(ctx, actor, candidate, processed)
}

func (s *Service) saveAttachment(ctx context.Context, actor account.Actor, candidate Attachment, file processedFile) (UploadResult, error) {
	candidate.StorageKey = media.GenerateKey()
	candidate.Kind = file.kind
	candidate.ContentType = file.contentType
	candidate.SizeBytes = file.content.Size()
	candidate.DurationSec = file.durationSec
	candidate.HasThumbnail = file.thumbnail != nil

	if err := s.scheduleOrphanDeletion(ctx, candidate.StorageKey); err != nil {
		return UploadResult{}, err
	}
	if err := s.putFiles(ctx, candidate.StorageKey, file); err != nil {
		s.discardFiles(ctx, candidate.StorageKey)
		return UploadResult{}, apperror.NewUnavailable(err)
	}
	result, isInserted, err := s.insertAttachment(ctx, actor, candidate)
	// A commit that reports an error may still have succeeded, so the scheduled job decides that case.
	if !isInserted {
		s.discardFiles(ctx, candidate.StorageKey)
	}
	return result, err
}

func (s *Service) putFiles(ctx context.Context, storageKey string, file processedFile) error {
	var puts errgroup.Group
	puts.Go(func() error { return s.store.Put(ctx, storageKey, file.content, file.content.Size()) })
	if file.thumbnail != nil {
		thumbnail := bytes.NewReader(file.thumbnail)
		puts.Go(func() error { return s.store.Put(ctx, getThumbnailKey(storageKey), thumbnail, thumbnail.Size()) })
	}
	return puts.Wait()
}
