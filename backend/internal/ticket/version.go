package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/account"
)

var nextVersion = gorm.Expr("version + 1")

// GetVersion returns the Version of a ticket that is visible to actor, without reading its events.
func (s *Service) GetVersion(ctx context.Context, actor account.Actor, ticketID uuid.UUID) (int, error) {
	var ticket Ticket
	err := s.db.WithContext(ctx).Scopes(FilterVisible(actor)).Select("version").
		Take(&ticket, "id = ?", ticketID).Error
	if err != nil {
		return 0, wrapLoadError(err, ticketID)
	}
	return ticket.Version, nil
}

// MarkUpdated records a user's change that has no event, such as an upload.
func MarkUpdated(tx *gorm.DB, ticketID uuid.UUID, now time.Time) error {
	err := tx.Model(&Ticket{}).Where("id = ?", ticketID).Updates(map[string]any{
		"version":    nextVersion,
		"updated_at": advanceUpdatedAt(now),
	}).Error
	if err != nil {
		return fmt.Errorf("mark ticket updated id=%s: %w", ticketID, err)
	}
	return nil
}

// IncrementVersions invalidates the ETags of tickets, and keeps their order in lists.
func IncrementVersions(tx *gorm.DB, ticketIDs []uuid.UUID) error {
	err := tx.Model(&Ticket{}).Where("id IN ?", ticketIDs).Update("version", nextVersion).Error
	if err != nil {
		return fmt.Errorf("increment ticket versions count=%d: %w", len(ticketIDs), err)
	}
	return nil
}

// advanceUpdatedAt keeps updated_at increasing when replicas' clocks differ, because phones
// compare it to find the newer copy of a ticket.
func advanceUpdatedAt(now time.Time) clause.Expr {
	return gorm.Expr("GREATEST(?, updated_at + interval '1 microsecond')", now)
}
