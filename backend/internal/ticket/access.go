package ticket

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"snagline/internal/account"
	"snagline/internal/database"
)

// FilterVisible is the GORM scope that limits the tickets table to what actor may read. Every read of
// tickets on a user's behalf starts from it.
func FilterVisible(actor account.Actor) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where("tickets.org_id = ?", actor.OrgID)
		if actor.IsSupervisor() {
			return db
		}
		// Without coalesce, the planner combines two indexes for the OR, and sorts all their tickets.
		return db.Where("coalesce(? IN (tickets.reporter_id, tickets.assignee_id), false)", actor.UserID)
	}
}

// AuthoriseContribution returns a KindNotFound error unless actor may add a comment or an
// attachment to the ticket.
func AuthoriseContribution(db *gorm.DB, actor account.Actor, ticketID uuid.UUID) error {
	_, _, err := findForContribution(db, actor, ticketID)
	return err
}

// LockForContribution is AuthoriseContribution, and locks the ticket until tx ends.
func LockForContribution(tx *gorm.DB, actor account.Actor, ticketID uuid.UUID) error {
	_, _, err := findForContribution(tx, actor, ticketID, database.ForNoKeyUpdate)
	return err
}

// findForContribution loads a ticket that is visible to actor, or that was once assigned to them:
// their phone may hold comments and attachments from before the reassignment.
func findForContribution(db *gorm.DB, actor account.Actor, ticketID uuid.UUID, clauses ...clause.Expression) (ticket *Ticket, isVisible bool, err error) {
	ticket = &Ticket{}
	err = db.Clauses(clauses...).Scopes(FilterVisible(actor)).Take(ticket, "id = ?", ticketID).Error
	isVisible = err == nil
	if errors.Is(err, gorm.ErrRecordNotFound) {
		assignments := db.Model(&Event{}).Where("ticket_id = ? AND assignee_id = ?", ticketID, actor.UserID)
		err = db.Clauses(clauses...).Take(ticket, "id = ? AND EXISTS (?)", ticketID, assignments).Error
	}
	if err != nil {
		return nil, false, wrapLoadError(err, ticketID)
	}
	return ticket, isVisible, nil
}

// lockOrganisation keeps the members and resolution targets unchanged until tx ends. Their writers
// lock the organisation and then its tickets, so this must precede any ticket lock.
func lockOrganisation(tx *gorm.DB, orgID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM organisations WHERE id = ? FOR SHARE", orgID).Error; err != nil {
		return fmt.Errorf("lock organisation id=%s: %w", orgID, err)
	}
	return nil
}
