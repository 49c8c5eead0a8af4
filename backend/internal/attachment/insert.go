package attachment

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/database"
	"snagline/internal/ticket"
)

// insertAttachment repeats the checks under the ticket's lock, which makes them hold for
// concurrent uploads. isInserted is true once the commit was attempted, even if it failed.
func (s *Service) insertAttachment(ctx context.Context, actor account.Actor, candidate Attachment) (result UploadResult, isInserted bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// An upload can outlast the removal or deletion of its user.
		if err := account.LockActiveUser(tx, actor.UserID); err != nil {
			return err
		}
		if err := ticket.LockForContribution(tx, actor, candidate.TicketID); err != nil {
			return err
		}
		if result, err = checkReplayAndLimit(tx, candidate); err != nil || result.IsReplay {
			return err
		}
		candidate.CreatedAt = s.now()
		if err := insertRow(tx, candidate); err != nil {
			return err
		}
		result, isInserted = UploadResult{Attachment: candidate}, true
		return nil
	})
	return result, isInserted, err
}

// checkReplayAndLimit returns the zero UploadResult if candidate is new and its ticket is below the limit.
func checkReplayAndLimit(db *gorm.DB, candidate Attachment) (UploadResult, error) {
	var stored []Attachment
	if err := db.Where("id = ? OR ticket_id = ?", candidate.ID, candidate.TicketID).Find(&stored).Error; err != nil {
		return UploadResult{}, fmt.Errorf("list attachments ticketID=%s: %w", candidate.TicketID, err)
	}
	index := slices.IndexFunc(stored, func(row Attachment) bool { return row.ID == candidate.ID })
	switch {
	case index < 0 && len(stored) >= maxCountPerTicket:
		return UploadResult{}, errLimitReached
	case index < 0:
		return UploadResult{}, nil
	case stored[index].TicketID != candidate.TicketID || stored[index].UploaderID != candidate.UploaderID:
		return UploadResult{}, ticket.ErrClientIDConflict
	default:
		return UploadResult{Attachment: stored[index], IsReplay: true}, nil
	}
}

func insertRow(tx *gorm.DB, row Attachment) error {
	err := tx.Create(&row).Error
	// The ticket's lock does not exclude an upload of the same ID to another ticket.
	if database.IsUniqueViolation(err, "attachments_pkey") {
		return ticket.ErrClientIDConflict
	}
	if err != nil {
		return fmt.Errorf("insert attachment id=%s: %w", row.ID, err)
	}
	return ticket.MarkUpdated(tx, row.TicketID, row.CreatedAt)
}
