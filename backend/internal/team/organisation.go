package team

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/database"
	"snagline/internal/ticket"
)

// GetOrganisation returns the actor's organisation. InviteCode is empty except for a supervisor.
func (s *Service) GetOrganisation(ctx context.Context, actor account.Actor) (account.Organisation, error) {
	organisation, err := account.LoadOrganisation(s.db.WithContext(ctx), actor.OrgID)
	if !actor.IsSupervisor() {
		organisation.InviteCode = ""
	}
	return organisation, err
}

// UpdateOrganisation changes the organisation's settings. A changed resolution target also moves
// the due dates of open and in-progress tickets.
func (s *Service) UpdateOrganisation(ctx context.Context, actor account.Actor, update OrganisationUpdate) (account.Organisation, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (account.Organisation, error) {
		current, err := lockAsSupervisor(tx, actor)
		if err != nil {
			return account.Organisation{}, err
		}
		updated, err := applyOrganisationUpdate(current, update)
		if err != nil {
			return account.Organisation{}, err
		}
		if err := tx.Save(&updated).Error; err != nil {
			return account.Organisation{}, fmt.Errorf("update organisation id=%s: %w", updated.ID, err)
		}
		if updated.ResolutionMinutes == current.ResolutionMinutes {
			return updated, nil
		}
		return updated, ticket.RecalculateDueDates(tx, updated.ID)
	})
}

// ReplaceInviteCode invalidates the invite code and returns the organisation with a new one.
func (s *Service) ReplaceInviteCode(ctx context.Context, actor account.Actor) (account.Organisation, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (account.Organisation, error) {
		organisation, err := lockAsSupervisor(tx, actor)
		if err != nil {
			return account.Organisation{}, err
		}
		err = account.ReplaceInviteCode(tx, &organisation)
		return organisation, err
	})
}
