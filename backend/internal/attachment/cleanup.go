package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
)

const (
	orphanDeletionDelay = time.Hour
	lowestJobPriority   = 4
)

// FileDeletionArgs is the job that deletes a file and its thumbnail unless an attachment refers to them.
type FileDeletionArgs struct {
	StorageKey string `json:"storageKey"`
}

// Kind implements river.JobArgs.
func (FileDeletionArgs) Kind() string {
	return "file_deletion"
}

// InsertOpts implements river.JobArgsWithInsertOpts. A backlog must not delay urgent reminders.
func (FileDeletionArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Priority: lowestJobPriority}
}

// NewFileDeletionWorker returns the worker of FileDeletionArgs.
func NewFileDeletionWorker(service *Service) river.Worker[FileDeletionArgs] {
	return river.WorkFunc(func(ctx context.Context, job *river.Job[FileDeletionArgs]) error {
		return service.deleteUnreferencedFiles(ctx, job.Args.StorageKey)
	})
}

func (s *Service) deleteUnreferencedFiles(ctx context.Context, storageKey string) error {
	var referenceCount int64
	err := s.db.WithContext(ctx).Model(&Attachment{}).Where("storage_key = ?", storageKey).Count(&referenceCount).Error
	if err != nil {
		return fmt.Errorf("count attachments storageKey=%s: %w", storageKey, err)
	}
	if referenceCount > 0 {
		return nil
	}
	return s.deleteFiles(ctx, storageKey)
}

// scheduleOrphanDeletion runs before the files are stored, so that a crash leaves none behind.
func (s *Service) scheduleOrphanDeletion(ctx context.Context, storageKey string) error {
	return s.queue.Enqueue(ctx, s.db, river.InsertManyParams{
		Args:       FileDeletionArgs{StorageKey: storageKey},
		InsertOpts: &river.InsertOpts{ScheduledAt: s.now().Add(orphanDeletionDelay)},
	})
}

// discardFiles only logs a failure, because the scheduled job repeats the deletion.
func (s *Service) discardFiles(ctx context.Context, storageKey string) {
	if err := s.deleteFiles(ctx, storageKey); err != nil {
		s.logger.WarnContext(ctx, "deleting the files of a refused upload failed", "error", err)
	}
}

func (s *Service) deleteFiles(ctx context.Context, storageKey string) error {
	return errors.Join(s.store.Delete(ctx, storageKey), s.store.Delete(ctx, getThumbnailKey(storageKey)))
}
