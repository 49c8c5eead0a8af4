package ticket

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/account"
)

// Detail is a ticket with its events, its attachments and the current display names.
type Detail struct {
	Ticket
	ReporterName string
	AssigneeName string
	Events       []EventDetail      `gorm:"serializer:json"`
	Attachments  []AttachmentDetail `gorm:"serializer:json"`
}

// EventDetail is an event with the current display names.
type EventDetail struct {
	Event
	ActorName    string `json:"actor_name"`
	AssigneeName string `json:"assignee_name"`
}

// AttachmentDetail holds the columns of an attachment that a Detail shows.
type AttachmentDetail struct {
	ID           uuid.UUID `json:"id"`
	TicketID     uuid.UUID `json:"ticket_id"`
	Kind         string    `json:"kind"`
	StorageKey   string    `json:"storage_key"`
	SizeBytes    int64     `json:"size_bytes"`
	DurationSec  *int      `json:"duration_sec"`
	HasThumbnail bool      `json:"has_thumbnail"`
	CreatedAt    time.Time `json:"created_at"`
}

// detailColumns reads a whole Detail in one round trip, and so from one snapshot. Unlike
// json_agg, ARRAY keeps the order of the index without sorting again.
const detailColumns = `
	id, org_id, number, version, title, description, location, category, priority, status, source,
	reporter_id, assignee_id, created_at, updated_at, due_at, resolved_at, closed_at,
	(SELECT display_name FROM users WHERE id = tickets.reporter_id) AS reporter_name,
	(SELECT display_name FROM users WHERE id = tickets.assignee_id) AS assignee_name,
	to_json(ARRAY(
		SELECT events FROM (
			SELECT id, ticket_id, type, actor_id, assignee_id, from_value, to_value, text, occurred_at, created_at,
				(SELECT display_name FROM users WHERE id = ticket_events.actor_id) AS actor_name,
				(SELECT display_name FROM users WHERE id = ticket_events.assignee_id) AS assignee_name
			FROM ticket_events WHERE ticket_id = tickets.id ORDER BY sequence
		) AS events
	)) AS events,
	to_json(ARRAY(
		SELECT attachments FROM (
			SELECT id, ticket_id, kind, storage_key, size_bytes, duration_sec, has_thumbnail, created_at
			FROM attachments WHERE ticket_id = tickets.id ORDER BY created_at, id
		) AS attachments
	)) AS attachments`

// GetDetail returns a ticket that is visible to actor.
func (s *Service) GetDetail(ctx context.Context, actor account.Actor, ticketID uuid.UUID) (*Detail, error) {
	return loadDetail(s.db.WithContext(ctx), actor, ticketID)
}

func loadDetail(db *gorm.DB, actor account.Actor, ticketID uuid.UUID) (*Detail, error) {
	var detail Detail
	// Given a plain string, GORM would convert all of it to snake case to look for a field.
	err := db.Table("tickets").Scopes(FilterVisible(actor)).Select("?", clause.Column{Name: detailColumns, Raw: true}).
		Take(&detail, "id = ?", ticketID).Error
	if err != nil {
		return nil, wrapLoadError(err, ticketID)
	}
	return &detail, nil
}
