package ticket

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var currentDueAt = gorm.Expr(`tickets.created_at + (
	SELECT get_resolution_target(organisations, tickets.priority)
	FROM organisations WHERE id = tickets.org_id
)`)

// RecalculateDueDates applies the resolution targets that tx has just stored to the organisation's
// open and in-progress tickets. Their order in lists does not change.
func RecalculateDueDates(tx *gorm.DB, orgID uuid.UUID) error {
	if err := updateDueDates(tx.Scopes(FilterActive).Where("org_id = ?", orgID)); err != nil {
		return fmt.Errorf("recalculate due dates orgID=%s: %w", orgID, err)
	}
	return nil
}

func recalculateDueDate(tx *gorm.DB, ticketID uuid.UUID) error {
	if err := updateDueDates(tx.Where("id = ?", ticketID)); err != nil {
		return fmt.Errorf("recalculate due date ticketID=%s: %w", ticketID, err)
	}
	return nil
}

func updateDueDates(tickets *gorm.DB) error {
	return tickets.Model(&Ticket{}).Where("due_at <> ?", currentDueAt).
		Updates(map[string]any{"due_at": currentDueAt, "version": nextVersion}).Error
}
