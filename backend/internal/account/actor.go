// Package account owns users, organisations, sessions and passwords.
package account

import (
	"github.com/google/uuid"

	"snagline/internal/apperror"
)

// Role is a member's level of access within an organisation.
type Role string

// The roles.
const (
	RoleReporter   Role = "reporter"
	RoleTechnician Role = "technician"
	RoleSupervisor Role = "supervisor"
)

// IsValid reports whether r is one of the roles.
func (r Role) IsValid() bool {
	return r == RoleReporter || r == RoleTechnician || r == RoleSupervisor
}

// Actor is the authenticated caller. It is read from the database on every request, so a role
// change or a removal applies at once on all replicas.
type Actor struct {
	UserID      uuid.UUID
	OrgID       uuid.UUID
	SessionID   uuid.UUID
	Role        Role
	DisplayName string
	// NamesVersion increases when any display name in the organisation changes.
	NamesVersion int64
}

// IsSupervisor reports whether the actor has RoleSupervisor.
func (a Actor) IsSupervisor() bool {
	return a.Role == RoleSupervisor
}

// RequireSupervisor returns a KindForbidden error unless the actor is a supervisor.
func (a Actor) RequireSupervisor() error {
	if !a.IsSupervisor() {
		return apperror.NewForbidden("Only a supervisor can do this")
	}
	return nil
}
