package ticket

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/database"
)

// insertSQL takes the organisation's next number and inserts the ticket. FOR SHARE waits for a
// concurrent change of the resolution targets, whose RecalculateDueDates cannot see this ticket.
const insertSQL = `
	WITH counter AS (
		INSERT INTO ticket_counters (org_id, last_number) VALUES (@OrgID, 1)
		ON CONFLICT (org_id) DO UPDATE SET last_number = ticket_counters.last_number + 1
		RETURNING org_id, last_number
	)
	INSERT INTO tickets (
		id, org_id, number, title, description, location, search_text,
		category, priority, status, source, reporter_id, created_at, updated_at, due_at
	)
	SELECT
		@ID, org_id, last_number, @Title, @Description, @Location, last_number::text || @SearchText,
		@Category, @Priority, @Status, @Source, @ReporterID, @CreatedAt, @UpdatedAt,
		get_resolution_target(organisations, @Priority) + CAST(@CreatedAt AS timestamptz)
	FROM counter JOIN organisations ON organisations.id = counter.org_id
	FOR SHARE OF organisations
	RETURNING number, version, due_at`

// CreateTicket stores a ticket and notifies the supervisors. A replay returns the stored ticket.
func (s *Service) CreateTicket(ctx context.Context, actor account.Actor, input CreateInput) (WriteResult, error) {
	if err := input.cleanFields(); err != nil {
		return WriteResult{}, err
	}
	ticket, event := s.buildTicket(actor, input)

	// The ticket is inserted last, because the counter's lock serialises the organisation's creates.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.recordEvent(tx, &ticket, &event); err != nil {
			return err
		}
		if err := s.scheduleReminder(tx, &ticket); err != nil {
			return err
		}
		return tx.Raw(insertSQL, ticket).Row().Scan(&ticket.Number, &ticket.Version, &ticket.DueAt)
	})
	if database.IsUniqueViolation(err, "tickets_pkey") {
		return s.replayCreate(ctx, actor, ticket.ID)
	}
	if err != nil {
		return WriteResult{}, fmt.Errorf("create ticket id=%s: %w", ticket.ID, err)
	}
	return WriteResult{Detail: &Detail{
		Ticket:       ticket,
		ReporterName: actor.DisplayName,
		Events:       []EventDetail{{Event: event, ActorName: actor.DisplayName}},
	}}, nil
}

func (s *Service) buildTicket(actor account.Actor, input CreateInput) (Ticket, Event) {
	now := s.now()
	ticket := Ticket{
		ID:          input.ClientID,
		OrgID:       actor.OrgID,
		Title:       input.Title,
		Description: input.Description,
		Location:    input.Location,
		Category:    input.Category,
		Priority:    *input.Priority,
		Status:      StatusOpen,
		Source:      *input.Source,
		ReporterID:  actor.UserID,
		CreatedAt:   now,
		UpdatedAt:   now,
	}
	ticket.SearchText = buildSearchSuffix(&ticket)
	return ticket, Event{
		ID:         uuid.New(),
		TicketID:   ticket.ID,
		Type:       EventCreated,
		ActorID:    actor.UserID,
		OccurredAt: getOccurrenceTime(input.OccurredAt, now),
		CreatedAt:  now,
	}
}

func (s *Service) replayCreate(ctx context.Context, actor account.Actor, ticketID uuid.UUID) (WriteResult, error) {
	reported := s.db.WithContext(ctx).Where("tickets.reporter_id = ?", actor.UserID)
	detail, err := loadDetail(reported, actor, ticketID)
	if errors.Is(err, errNotFound) {
		return WriteResult{}, ErrClientIDConflict
	}
	if err != nil {
		return WriteResult{}, err
	}
	return WriteResult{Detail: detail, IsReplay: true}, nil
}
