// Package team lets supervisors manage their organisation: its settings, invite code and members.
package team

import (
	"time"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/ticket"
)

// Service reads and changes an organisation and its members.
type Service struct {
	db      *gorm.DB
	tickets *ticket.Service
	now     func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, tickets *ticket.Service, now func() time.Time) *Service {
	return &Service{db: db, tickets: tickets, now: now}
}

// lockAsSupervisor locks the actor's organisation and checks their role again, because a concurrent
// request may have demoted them since authentication.
func lockAsSupervisor(tx *gorm.DB, actor account.Actor) (account.Organisation, error) {
	organisation, user, err := account.LockMembership(tx, actor)
	if err != nil {
		return account.Organisation{}, err
	}
	actor.Role = user.Role
	return organisation, actor.RequireSupervisor()
}
