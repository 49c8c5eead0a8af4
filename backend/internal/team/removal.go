package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
)

// RemoveMember ends a membership and replaces the invite code, so that the member cannot rejoin.
func (s *Service) RemoveMember(ctx context.Context, actor account.Actor, memberID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		organisation, member, err := lockMember(tx, actor, memberID)
		if err != nil {
			return err
		}
		if err := RequireSuccessor(tx, member.User); err != nil {
			return err
		}
		if err := s.EndMembership(tx, member.User, actor.UserID); err != nil {
			return err
		}
		return account.ReplaceInviteCode(tx, &organisation)
	})
}

// EndMembership marks user as removed, which frees their e-mail address, revokes their access, and
// reassigns their active tickets with events by actorID. tx must have locked the organisation.
func (s *Service) EndMembership(tx *gorm.DB, user account.User, actorID uuid.UUID) error {
	err := tx.Model(&user).Updates(map[string]any{"state": account.StateRemoved, "password_hash": ""}).Error
	if err != nil {
		return fmt.Errorf("mark user removed id=%s: %w", user.ID, err)
	}
	if err := account.RevokeAccess(tx, user.ID); err != nil {
		return err
	}
	return s.tickets.ReassignActive(tx, user.OrgID, user.ID, actorID)
}
