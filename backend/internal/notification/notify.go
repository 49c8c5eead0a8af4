package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
)

// Cause describes the ticket change that recipients are notified of.
type Cause struct {
	OrgID    uuid.UUID
	TicketID uuid.UUID
	// EventID is nil and ActorID is uuid.Nil for KindReminder.
	EventID   *uuid.UUID
	ActorID   uuid.UUID
	Kind      Kind
	Priority  string
	CreatedAt time.Time
}

// insertSQL also returns the recipients' devices, so recipients without one cost no statement.
const insertSQL = `
	WITH inserted AS (
		INSERT INTO notifications (user_id, ticket_id, event_id, kind, priority, created_at)
		SELECT id, ?, ?, ?, ?, ? FROM (?) AS recipients
		RETURNING id, user_id
	)
	SELECT inserted.id AS notification_id, push_tokens.session_id
	FROM inserted JOIN push_tokens USING (user_id)`

// NotifyUsers notifies each active user among userIDs once, except the actor.
func (s *Service) NotifyUsers(tx *gorm.DB, cause Cause, userIDs []uuid.UUID) error {
	return s.notifyRecipients(tx, cause, selectOtherMembers(tx, cause).Where("id IN ?", userIDs))
}

// NotifySupervisors notifies the organisation's active supervisors, except the actor.
func (s *Service) NotifySupervisors(tx *gorm.DB, cause Cause) error {
	return s.notifyRecipients(tx, cause, selectOtherMembers(tx, cause).Where("role = 'supervisor'"))
}

func selectOtherMembers(tx *gorm.DB, cause Cause) *gorm.DB {
	return account.SelectMembers(tx, cause.OrgID).Select("id").Where("id <> ?", cause.ActorID)
}

func (s *Service) notifyRecipients(tx *gorm.DB, cause Cause, recipients *gorm.DB) error {
	var deliveries []PushArgs
	err := tx.Raw(insertSQL,
		cause.TicketID, cause.EventID, cause.Kind, cause.Priority, cause.CreatedAt, recipients,
	).Scan(&deliveries).Error
	if err != nil {
		return fmt.Errorf("insert notifications ticketID=%s kind=%s: %w", cause.TicketID, cause.Kind, err)
	}
	return s.enqueuePushes(tx, deliveries)
}
