package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/media"
)

const (
	orphanDeletionDelay = time.Hour
	lowestJobPriority   = 4
)

// FileDeletion is the job that deletes a file and its thumbnail unless an attachment refers to them.
type FileDeletion struct {
	StorageKey string `json:"storageKey"`
}

// Kind implements river.JobArgs.
func (FileDeletion) Kind() string {
	return "delete_unreferenced_file"
}

// InsertOpts implements river.JobArgsWithInsertOpts. A backlog must not delay urgent reminders.
func (FileDeletion) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Priority: lowestJobPriority}
}

// FileDeletionWorker executes FileDeletion jobs.
type FileDeletionWorker struct {
	river.WorkerDefaults[FileDeletion]
	db    *gorm.DB
	store media.Store
}

// NewFileDeletionWorker returns a worker that deletes from store.
func NewFileDeletionWorker(db *gorm.DB, store media.Store) *FileDeletionWorker {
	return &FileDeletionWorker{db: db, store: store}
}

// Work implements river.Worker.
func (w *FileDeletionWorker) Work(ctx context.Context, job *river.Job[FileDeletion]) error {
	storageKey := job.Args.StorageKey
	var referenceCount int64
	err := w.db.WithContext(ctx).Model(&Attachment{}).Where("storage_key = ?", storageKey).Count(&referenceCount).Error
	if err != nil {
		return fmt.Errorf("count attachments storageKey=%s: %w", storageKey, err)
	}
	if referenceCount > 0 {
		return nil
	}
	return deleteFiles(ctx, w.store, storageKey)
}

// scheduleOrphanDeletion runs before the files are stored, so that a crash leaves none behind.
func (s *Service) scheduleOrphanDeletion(ctx context.Context, storageKey string) error {
	return s.queue.Enqueue(ctx, s.db, river.InsertManyParams{
		Args:       FileDeletion{StorageKey: storageKey},
		InsertOpts: &river.InsertOpts{ScheduledAt: s.now().Add(orphanDeletionDelay)},
	})
}

// discardFiles only logs a failure, because the scheduled job repeats the deletion.
func (s *Service) discardFiles(ctx context.Context, storageKey string) {
	if err := deleteFiles(ctx, s.store, storageKey); err != nil {
		s.logger.WarnContext(ctx, "deleting the files of a refused upload failed", "error", err)
	}
}

func deleteFiles(ctx context.Context, store media.Store, storageKey string) error {
	return errors.Join(store.Delete(ctx, storageKey), store.Delete(ctx, getThumbnailKey(storageKey)))
}
