package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/database"
	"snagline/internal/notification"
)

const reminderDelay = 15 * time.Minute

// ReminderArgs identifies the urgent ticket that a reminder job checks.
type ReminderArgs struct {
	TicketID uuid.UUID `json:"ticketId"`
}

// Kind implements river.JobArgs.
func (ReminderArgs) Kind() string {
	return "urgent_ticket_reminder"
}

func (t *Ticket) needsReminder() bool {
	return t.Priority == PriorityUrgent && t.isOpenAndUnassigned() && t.RemindedAt == nil
}

// scheduleReminder must follow every write that can make a ticket urgent.
func (s *Service) scheduleReminder(tx *gorm.DB, ticket *Ticket) error {
	if !ticket.needsReminder() {
		return nil
	}
	return s.queue.Enqueue(tx.Statement.Context, tx, river.InsertManyParams{
		Args:       ReminderArgs{TicketID: ticket.ID},
		InsertOpts: &river.InsertOpts{ScheduledAt: s.now().Add(reminderDelay)},
	})
}

// NewReminderWorker returns the worker of ReminderArgs.
func NewReminderWorker(service *Service) river.Worker[ReminderArgs] {
	return river.WorkFunc(func(ctx context.Context, job *river.Job[ReminderArgs]) error {
		return service.sendReminder(ctx, job.Args.TicketID)
	})
}

// sendReminder notifies supervisors, once per ticket, that an urgent ticket is still unassigned.
func (s *Service) sendReminder(ctx context.Context, ticketID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var ticket Ticket
		if err := tx.Clauses(database.ForNoKeyUpdate).Take(&ticket, "id = ?", ticketID).Error; err != nil {
			return wrapLoadError(err, ticketID)
		}
		if !ticket.needsReminder() {
			return nil
		}
		now := s.now()
		if err := tx.Model(&ticket).Update("reminded_at", now).Error; err != nil {
			return fmt.Errorf("mark ticket reminded id=%s: %w", ticketID, err)
		}
		return s.notifications.NotifySupervisors(tx, notification.Cause{
			OrgID:     ticket.OrgID,
			TicketID:  ticket.ID,
			Kind:      notification.KindReminder,
			Priority:  string(ticket.Priority),
			CreatedAt: now,
		})
	})
}
