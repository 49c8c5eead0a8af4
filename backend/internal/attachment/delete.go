package attachment

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/jobs"
	"snagline/internal/ticket"
)

// ticketBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const ticketBatchSize = 10_000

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
		deletions[index].Args = FileDeletionArgs{StorageKey: row.StorageKey}
	}
	for batch := range slices.Chunk(ticketIDs, ticketBatchSize) {
		if err := ticket.IncrementVersions(tx, batch); err != nil {
			return err
		}
	}
	return queue.Enqueue(tx.Statement.Context, tx, deletions...)
}
