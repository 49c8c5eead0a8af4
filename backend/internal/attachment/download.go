package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/ticket"
)

// File is an open stored file. The caller closes Content.
type File struct {
	Content     io.ReadSeekCloser
	ContentType string
	// Key identifies the content, which never changes.
	Key string
}

// OpenFile opens the photo or video of an attachment whose ticket the actor can see.
func (s *Service) OpenFile(ctx context.Context, actor account.Actor, id uuid.UUID) (File, error) {
	row, err := s.findVisibleAttachment(ctx, actor, id)
	if err != nil {
		return File{}, err
	}
	return s.openObject(ctx, row.StorageKey, row.ContentType)
}

// OpenThumbnail opens the thumbnail of an attachment whose ticket the actor can see.
func (s *Service) OpenThumbnail(ctx context.Context, actor account.Actor, id uuid.UUID) (File, error) {
	row, err := s.findVisibleAttachment(ctx, actor, id)
	if err != nil {
		return File{}, err
	}
	if !row.HasThumbnail {
		return File{}, errNoThumbnail
	}
	return s.openObject(ctx, getThumbnailKey(row.StorageKey), jpegContentType)
}

func (s *Service) findVisibleAttachment(ctx context.Context, actor account.Actor, id uuid.UUID) (Attachment, error) {
	var row Attachment
	err := s.db.WithContext(ctx).
		Joins("JOIN tickets ON tickets.id = attachments.ticket_id").
		Scopes(ticket.FilterVisible(actor)).
		Take(&row, "attachments.id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Attachment{}, errNotFound
	}
	if err != nil {
		return Attachment{}, fmt.Errorf("load attachment id=%s: %w", id, err)
	}
	return row, nil
}

// openObject reports media.ErrNotFound as an outage too: a row without its file means that the
// store is unmounted or misconfigured.
func (s *Service) openObject(ctx context.Context, key, contentType string) (File, error) {
	content, err := s.store.Open(ctx, key)
	if err != nil {
		return File{}, apperror.NewUnavailable(err)
	}
	return File{Content: content, ContentType: contentType, Key: key}, nil
}
