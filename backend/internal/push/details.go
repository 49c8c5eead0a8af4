package push

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/notification"
	"snagline/internal/ticket"
)

// deliveryDetails is read when a job runs, so it reflects the current token, preferences and names.
type deliveryDetails struct {
	Device
	NotificationID    uuid.UUID
	Kind              notification.Kind
	Priority          ticket.Priority
	CreatedAt         time.Time
	IsPriorityEnabled bool
	TicketID          uuid.UUID
	TicketNumber      int
	TicketTitle       string
	TicketLocation    string
	ActorName         string
	ToValue           string
	Text              string
}

const deliveryDetailsSQL = `
SELECT push_tokens.user_id, push_tokens.token, push_tokens.platform,
	notifications.id AS notification_id, notifications.kind, notifications.priority,
	notifications.created_at,
	CASE notifications.priority
		WHEN 'low' THEN recipients.notify_low
		WHEN 'medium' THEN recipients.notify_medium
		WHEN 'high' THEN recipients.notify_high
		ELSE true
	END AS is_priority_enabled,
	tickets.id AS ticket_id, tickets.number AS ticket_number, tickets.title AS ticket_title,
	tickets.location AS ticket_location,
	actors.display_name AS actor_name, ticket_events.to_value, ticket_events.text
FROM notifications
JOIN push_tokens ON push_tokens.user_id = notifications.user_id
JOIN sessions ON sessions.id = push_tokens.session_id
JOIN users recipients ON recipients.id = notifications.user_id
JOIN tickets ON tickets.id = notifications.ticket_id
LEFT JOIN ticket_events ON ticket_events.id = notifications.event_id
LEFT JOIN users actors ON actors.id = ticket_events.actor_id
WHERE notifications.id = ? AND sessions.id = ? AND sessions.last_used_at > ?`

func loadDeliveryDetails(db *gorm.DB, delivery notification.PushArgs, now time.Time) (deliveryDetails, error) {
	var details deliveryDetails
	query := db.Raw(deliveryDetailsSQL, delivery.NotificationID, delivery.SessionID, now.Add(-account.SessionLifetime))
	if err := query.Take(&details).Error; err != nil {
		return deliveryDetails{}, fmt.Errorf("load push delivery notificationID=%s: %w", delivery.NotificationID, err)
	}
	return details, nil
}
