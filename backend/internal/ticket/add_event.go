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

// AddEvent applies a comment or a change to a ticket. A replay changes nothing.
func (s *Service) AddEvent(ctx context.Context, actor account.Actor, ticketID uuid.UUID, input EventInput) (WriteResult, error) {
	if err := input.cleanFields(); err != nil {
		return WriteResult{}, err
	}
	result, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (WriteResult, error) {
		return s.addEventOnce(tx, actor, ticketID, input)
	})
	if err != nil {
		return WriteResult{}, fmt.Errorf("add event id=%s ticketID=%s: %w", input.ClientID, ticketID, err)
	}
	return result, nil
}

func (s *Service) addEventOnce(tx *gorm.DB, actor account.Actor, ticketID uuid.UUID, input EventInput) (WriteResult, error) {
	if input.dependsOnOrganisation() {
		if err := lockOrganisation(tx, actor.OrgID); err != nil {
			return WriteResult{}, err
		}
	}
	ticket, isVisible, err := findForContribution(tx, actor, ticketID, database.ForNoKeyUpdate)
	if err != nil {
		return WriteResult{}, err
	}
	stored, isStored, err := findEvent(tx, input.ClientID)
	if err != nil {
		return WriteResult{}, err
	}

	var result WriteResult
	switch {
	case isStored && stored.TicketID == ticketID && stored.ActorID == actor.UserID:
		result.IsReplay = true
	case !isVisible && input.Type != EventComment:
		return WriteResult{}, errNotFound
	case isStored:
		return WriteResult{}, ErrClientIDConflict
	default:
		if err := s.applyEvent(tx, actor, ticket, input); err != nil {
			return WriteResult{}, err
		}
	}
	if isVisible {
		result.Detail, err = loadDetail(tx, actor, ticketID)
	}
	return result, err
}

func findEvent(tx *gorm.DB, eventID uuid.UUID) (event Event, isStored bool, err error) {
	err = tx.Select("ticket_id", "actor_id").Take(&event, "id = ?", eventID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Event{}, false, nil
	}
	if err != nil {
		return Event{}, false, fmt.Errorf("load event id=%s: %w", eventID, err)
	}
	return event, true, nil
}

func (s *Service) applyEvent(tx *gorm.DB, actor account.Actor, ticket *Ticket, input EventInput) error {
	if err := checkRules(actor, ticket, input); err != nil {
		return err
	}
	if input.Type == EventAssigned {
		if err := checkAssignee(tx, ticket.OrgID, input.assigneeID); err != nil {
			return err
		}
	}
	if err := s.saveChange(tx, actor.UserID, ticket, input); err != nil {
		return err
	}

	switch {
	case input.Type == EventPriorityChanged:
		if err := s.scheduleReminder(tx, ticket); err != nil {
			return err
		}
		return recalculateDueDate(tx, ticket.ID)
	case input.isReopening():
		// The members and the resolution target may have changed while the ticket was resolved.
		if err := s.replaceInactiveAssignee(tx, actor.UserID, ticket); err != nil {
			return err
		}
		return recalculateDueDate(tx, ticket.ID)
	default:
		return nil
	}
}
