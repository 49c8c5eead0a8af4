package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/jobs"
	"snagline/internal/media"
	"snagline/internal/ticket"
)

const orphanDeletionDelay = time.Hour

// FileDeletion is the job that deletes a file and its thumbnail unless an attachment refers to them.
type FileDeletion struct {
	StorageKey string `json:"storageKey"`
}

// Kind implements river.JobArgs.
func (FileDeletion) Kind() string {
	return "delete_unreferenced_file"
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

// DeleteByUploader deletes the user's attachments in tx, and enqueues the deletion of their files.
func DeleteByUploader(tx *gorm.DB, queue *jobs.Queue, userID uuid.UUID) error {
	var deleted []Attachment
	if err := tx.Clauses(clause.Returning{}).Where("uploader_id = ?", userID).Delete(&deleted).Error; err != nil {
		return fmt.Errorf("delete attachments uploaderID=%s: %w", userID, err)
	}
	ticketIDs := make([]uuid.UUID, len(deleted))
	deletions := make([]river.InsertManyParams, len(deleted))
	for index, row := range deleted {
		ticketIDs[index] = row.TicketID
		deletions[index].Args = FileDeletion{StorageKey: row.StorageKey}
	}
	if err := ticket.IncrementVersions(tx, ticketIDs); err != nil {
		return err
	}
	return queue.Enqueue(tx.Statement.Context, tx, deletions...)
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
