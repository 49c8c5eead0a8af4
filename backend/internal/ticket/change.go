package ticket

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// saveChange applies an authorised input to a locked ticket, and stores the ticket and the event.
func (s *Service) saveChange(tx *gorm.DB, actorID uuid.UUID, ticket *Ticket, input EventInput) error {
	now := s.now()
	event := Event{
		ID:         input.ClientID,
		TicketID:   ticket.ID,
		Type:       input.Type,
		ActorID:    actorID,
		OccurredAt: getOccurrenceTime(input.OccurredAt, now),
		CreatedAt:  now,
	}
	applyInput(ticket, &event, input)

	err := tx.Model(&Ticket{ID: ticket.ID}).Updates(map[string]any{
		"title":       ticket.Title,
		"description": ticket.Description,
		"search_text": ticket.SearchText,
		"priority":    ticket.Priority,
		"status":      ticket.Status,
		"assignee_id": ticket.AssigneeID,
		"resolved_at": ticket.ResolvedAt,
		"closed_at":   ticket.ClosedAt,
		"updated_at":  advanceUpdatedAt(now),
		"version":     nextVersion,
	}).Error
	if err != nil {
		return fmt.Errorf("update ticket id=%s: %w", ticket.ID, err)
	}
	return s.recordEvent(tx, ticket, &event)
}

// applyInput changes ticket, and describes the change in event.
func applyInput(ticket *Ticket, event *Event, input EventInput) {
	if input.Text != "" {
		event.Text = &input.Text
	}
	switch input.Type {
	case EventStatusChanged:
		event.FromValue, event.ToValue = new(string(ticket.Status)), &input.ToValue
		ticket.setStatus(Status(input.ToValue), event.CreatedAt)
	case EventAssigned:
		if ticket.AssigneeID != nil {
			event.FromValue = new(ticket.AssigneeID.String())
		}
		event.AssigneeID, event.ToValue = &input.assigneeID, new(input.assigneeID.String())
		ticket.AssigneeID = &input.assigneeID
	case EventPriorityChanged:
		event.FromValue, event.ToValue = new(string(ticket.Priority)), &input.ToValue
		ticket.Priority = Priority(input.ToValue)
	case EventEdited:
		ticket.setText(input.Title, input.Description)
	case EventCreated, EventComment:
	}
}

func (t *Ticket) setStatus(status Status, now time.Time) {
	t.Status = status
	switch status {
	case StatusOpen, StatusInProgress:
		t.ResolvedAt = nil
	case StatusResolved:
		t.ResolvedAt = &now
	case StatusClosed:
		t.ClosedAt = &now
	}
}

func (t *Ticket) setText(title, description *string) {
	if title != nil {
		t.Title = *title
	}
	if description != nil {
		t.Description = *description
	}
	t.SearchText = strconv.Itoa(t.Number) + buildSearchSuffix(t)
}
