package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/pagination"
)

// Notification is a record joined with its ticket and, unless it is a reminder, its event.
type Notification struct {
	ID           uuid.UUID
	TicketID     uuid.UUID
	TicketNumber int
	TicketTitle  string
	ActorID      *uuid.UUID
	ActorName    string
	Kind         Kind
	FromValue    *string
	ToValue      *string
	Priority     string
	Read         bool
	CreatedAt    time.Time
}

// Page is a page of notifications with the number of unread ones on all pages.
type Page struct {
	pagination.Page[Notification]
	UnreadCount int64
}

const listColumns = `
	notifications.id, notifications.ticket_id, notifications.kind, notifications.priority,
	notifications.read, notifications.created_at,
	tickets.number AS ticket_number, tickets.title AS ticket_title,
	ticket_events.actor_id, ticket_events.from_value, ticket_events.to_value,
	users.display_name AS actor_name`

// ListNotifications returns the page of the actor's notifications after encodedCursor, newest first.
func (s *Service) ListNotifications(ctx context.Context, actor account.Actor, encodedCursor string) (Page, error) {
	cursor, err := pagination.ParseCursor(encodedCursor)
	if err != nil {
		return Page{}, err
	}
	query := s.selectVisible(ctx, actor).Select(listColumns).
		Joins("JOIN tickets ON tickets.id = notifications.ticket_id").
		Joins("LEFT JOIN ticket_events ON ticket_events.id = notifications.event_id").
		Joins("LEFT JOIN users ON users.id = ticket_events.actor_id").
		Order("notifications.created_at DESC, notifications.id DESC").
		Limit(pagination.FetchLimit)
	if !cursor.IsZero() {
		query = query.Where("(notifications.created_at, notifications.id) < (?, ?)", cursor.Time, cursor.ID)
	}
	var notifications []Notification
	if err := query.Find(&notifications).Error; err != nil {
		return Page{}, fmt.Errorf("list notifications userID=%s: %w", actor.UserID, err)
	}

	page := Page{Page: pagination.NewPage(notifications, encodeCursor)}
	if err := s.selectVisible(ctx, actor).Where("NOT read").Count(&page.UnreadCount).Error; err != nil {
		return Page{}, fmt.Errorf("count unread notifications userID=%s: %w", actor.UserID, err)
	}
	return page, nil
}

// selectVisible hides the kinds that are addressed to supervisors from a demoted supervisor,
// because they would expose the titles of tickets that are no longer visible.
func (s *Service) selectVisible(ctx context.Context, actor account.Actor) *gorm.DB {
	query := s.db.WithContext(ctx).Table("notifications").
		Where("notifications.user_id = ?", actor.UserID)
	if actor.IsSupervisor() {
		return query
	}
	return query.Where("notifications.kind NOT IN ?", []Kind{KindCreated, KindReminder})
}

func encodeCursor(notification Notification) string {
	return pagination.Cursor{Time: notification.CreatedAt, ID: notification.ID}.Encode()
}
