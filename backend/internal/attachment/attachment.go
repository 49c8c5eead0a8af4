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
)

const (
	// MaxFileBytes limits the size of an uploaded file.
	MaxFileBytes = 50_000_000

	maxCountPerTicket = 5
	jpegContentType   = "image/jpeg"
)

// Kind is the type of an attachment's content.
type Kind string

// The kinds of attachments.
const (
	KindPhoto Kind = "photo"
	KindVideo Kind = "video"
)

// Attachment is a row of the attachments table. Its ID is the clientId of its upload.
type Attachment struct {
	ID           uuid.UUID
	TicketID     uuid.UUID
	UploaderID   uuid.UUID
	Kind         Kind
	ContentType  string
	StorageKey   string
	SizeBytes    int64
	DurationSec  *int
	HasThumbnail bool
	CreatedAt    time.Time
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
