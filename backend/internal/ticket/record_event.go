package ticket

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/database"
	"snagline/internal/notification"
)

// notificationKinds has no entry for EventEdited, which notifies nobody.
var notificationKinds = map[EventType]notification.Kind{
	EventCreated:         notification.KindCreated,
	EventStatusChanged:   notification.KindStatus,
	EventAssigned:        notification.KindAssignment,
	EventPriorityChanged: notification.KindPriority,
	EventComment:         notification.KindComment,
}

// recordEvent stores event and its notifications. ticket is the state after the event.
func (s *Service) recordEvent(tx *gorm.DB, ticket *Ticket, event *Event) error {
	err := tx.Create(event).Error
	// The ticket's lock does not exclude a concurrent use of the client ID on another ticket.
	if database.IsUniqueViolation(err, "ticket_events_pkey") {
		return ErrClientIDConflict
	}
	if err != nil {
		return fmt.Errorf("insert event id=%s: %w", event.ID, err)
	}

	kind, hasNotification := notificationKinds[event.Type]
	if !hasNotification {
		return nil
	}
	cause := notification.Cause{
		OrgID:     ticket.OrgID,
		TicketID:  ticket.ID,
		EventID:   &event.ID,
		ActorID:   event.ActorID,
		Kind:      kind,
		Priority:  string(ticket.Priority),
		CreatedAt: event.CreatedAt,
	}
	if event.Type == EventCreated {
		return s.notifications.NotifySupervisors(tx, cause)
	}
	return s.notifications.NotifyUsers(tx, cause, getRecipientIDs(ticket, event.Type))
}

func getRecipientIDs(ticket *Ticket, eventType EventType) []uuid.UUID {
	var userIDs []uuid.UUID
	if ticket.AssigneeID != nil {
		userIDs = append(userIDs, *ticket.AssigneeID)
	}
	if eventType != EventAssigned {
		userIDs = append(userIDs, ticket.ReporterID)
	}
	return userIDs
}
