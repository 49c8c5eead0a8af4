package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/database"
)

// ChangeRole sets a member's role. A member who becomes a reporter keeps their assignments.
func (s *Service) ChangeRole(ctx context.Context, actor account.Actor, memberID uuid.UUID, role account.Role) (Member, error) {
	if !role.IsValid() {
		return Member{}, apperror.NewInvalid("role", "Choose Reporter, Technician or Supervisor")
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Member, error) {
		_, member, err := lockMember(tx, actor, memberID)
		if err != nil {
			return Member{}, err
		}
		if role != account.RoleSupervisor {
			if err := RequireSuccessor(tx, member.User); err != nil {
				return Member{}, err
			}
			if err := account.RevokeIssuedResetCodes(tx, memberID); err != nil {
				return Member{}, err
			}
		}
		if err := tx.Model(&member.User).Update("role", role).Error; err != nil {
			return Member{}, fmt.Errorf("update role memberID=%s role=%s: %w", memberID, role, err)
		}
		return member, nil
	})
}
