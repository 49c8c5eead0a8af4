package team

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/ticket"
)

var (
	errMemberNotFound = apperror.NewNotFound("This person is no longer on your team")

	// ErrLastSupervisor refuses a change that would leave an organisation without a supervisor.
	ErrLastSupervisor = apperror.NewConflict("last_supervisor", "Your organisation needs a supervisor. Make someone else a supervisor first.")
)

// Member is an active user with the number of their open and in-progress tickets.
type Member struct {
	account.User
	ActiveTicketCount int
}

// RequireSuccessor returns ErrLastSupervisor if user is a supervisor and no other one counts. tx
// must have locked the organisation.
func RequireSuccessor(tx *gorm.DB, user account.User) error {
	if user.Role != account.RoleSupervisor {
		return nil
	}
	successorCount, err := account.CountSupervisors(tx, user.OrgID, user.ID)
	if err != nil {
		return err
	}
	if successorCount == 0 {
		return ErrLastSupervisor
	}
	return nil
}

// lockMember locks the organisation for the supervisor actor, and returns it with one member.
func lockMember(tx *gorm.DB, actor account.Actor, memberID uuid.UUID) (account.Organisation, Member, error) {
	organisation, err := lockAsSupervisor(tx, actor)
	if err != nil {
		return account.Organisation{}, Member{}, err
	}
	var member Member
	err = account.SelectMembers(tx, actor.OrgID).Scopes(selectMemberColumns).Take(&member, "users.id = ?", memberID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return account.Organisation{}, Member{}, errMemberNotFound
	}
	if err != nil {
		return account.Organisation{}, Member{}, fmt.Errorf("load member id=%s: %w", memberID, err)
	}
	return organisation, member, nil
}

func selectMemberColumns(db *gorm.DB) *gorm.DB {
	ticketCount := db.Session(&gorm.Session{NewDB: true}).Table("tickets").Select("count(*)").
		Scopes(ticket.FilterActive).Where("tickets.org_id = users.org_id AND tickets.assignee_id = users.id")
	return db.Select("users.*, (?) AS active_ticket_count", ticketCount)
}
