// Package attachment stores the photos and videos of tickets and controls access to them.
package attachment

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/jobs"
	"snagline/internal/media"
	"snagline/internal/photo"
	"snagline/internal/ticket"
)

const (
	// MaxFileBytes limits the size of an uploaded file.
	MaxFileBytes = 50_000_000

	maxCountPerTicket = 5
	jpegContentType   = "image/jpeg"
)

// The values of the attachment_kind type.
const (
	kindPhoto = "photo"
	kindVideo = "video"
)

// Attachment is a row of the attachments table. Its ID is the clientId of its upload.
type Attachment struct {
	ticket.AttachmentDetail
	UploaderID  uuid.UUID
	ContentType string
}

// Service uploads and downloads attachments.
type Service struct {
	db     *gorm.DB
	queue  *jobs.Queue
	store  media.Store
	photos *photo.Processor
	now    func() time.Time
	logger *slog.Logger
}

// NewService returns a Service that keeps rows in db and files in store.
func NewService(db *gorm.DB, queue *jobs.Queue, store media.Store, now func() time.Time, logger *slog.Logger) *Service {
	return &Service{db: db, queue: queue, store: store, photos: photo.NewProcessor(), now: now, logger: logger}
}

func getThumbnailKey(storageKey string) string {
	return storageKey + ".thumb"
}
