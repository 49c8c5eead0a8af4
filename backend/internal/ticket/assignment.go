package ticket

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/database"
)

// successorOrder prefers a supervisor who has not requested deletion, then the actor, then the
// earliest member.
const successorOrder = `
	EXISTS (SELECT FROM deletion_requests WHERE user_id = users.id), id <> ?, created_at, id`

// ReassignActive gives a member's open and in-progress tickets to a supervisor, each with an event
// by actorID. tx must have locked the organisation, and marked the member as removed or deleted.
func (s *Service) ReassignActive(tx *gorm.DB, orgID, memberID, actorID uuid.UUID) error {
	var tickets []*Ticket
	err := tx.Clauses(database.ForNoKeyUpdate).Scopes(FilterActive).Order("updated_at, id").
		Find(&tickets, "org_id = ? AND assignee_id = ?", orgID, memberID).Error
	if err != nil {
		return fmt.Errorf("lock active tickets assigneeID=%s: %w", memberID, err)
	}
	return s.assignToSupervisor(tx, orgID, actorID, tickets...)
}

func (s *Service) replaceInactiveAssignee(tx *gorm.DB, actorID uuid.UUID, ticket *Ticket) error {
	var memberCount int64
	err := account.SelectMembers(tx, ticket.OrgID).Where("id = ?", ticket.AssigneeID).Count(&memberCount).Error
	if err != nil {
		return fmt.Errorf("load assignee ticketID=%s: %w", ticket.ID, err)
	}
	if memberCount > 0 {
		return nil
	}
	return s.assignToSupervisor(tx, ticket.OrgID, actorID, ticket)
}

func (s *Service) assignToSupervisor(tx *gorm.DB, orgID, actorID uuid.UUID, tickets ...*Ticket) error {
	var supervisor struct{ ID uuid.UUID }
	err := account.SelectMembers(tx, orgID).Select("id").Where("role = ?", account.RoleSupervisor).
		Order(clause.OrderBy{Expression: gorm.Expr(successorOrder, actorID)}).Take(&supervisor).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// The organisation's sole member was deleted.
		return nil
	}
	if err != nil {
		return fmt.Errorf("load supervisor orgID=%s: %w", orgID, err)
	}

	for _, ticket := range tickets {
		input := EventInput{ClientID: uuid.New(), Type: EventAssigned, assigneeID: supervisor.ID}
		if err := s.saveChange(tx, actorID, ticket, input); err != nil {
			return err
		}
	}
	return nil
}

func checkAssignee(tx *gorm.DB, orgID, userID uuid.UUID) error {
	var memberCount int64
	err := account.SelectMembers(tx, orgID).Where("id = ? AND role <> ?", userID, account.RoleReporter).
		Count(&memberCount).Error
	if err != nil {
		return fmt.Errorf("load assignee id=%s: %w", userID, err)
	}
	if memberCount == 0 {
		return apperror.NewInvalid("toValue", invalidAssigneeMessage)
	}
	return nil
}
