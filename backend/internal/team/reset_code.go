package team

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/database"
)

// IssueResetCode returns a one-time password reset code for another member. A code for the actor
// would let anyone holding their unlocked phone change the password without knowing it.
func (s *Service) IssueResetCode(ctx context.Context, actor account.Actor, memberID uuid.UUID) (account.IssuedResetCode, error) {
	if memberID == actor.UserID {
		return account.IssuedResetCode{}, apperror.NewForbidden("You can’t create a reset code for yourself")
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (account.IssuedResetCode, error) {
		if _, _, err := lockMember(tx, actor, memberID); err != nil {
			return account.IssuedResetCode{}, err
		}
		return account.IssueResetCode(tx, memberID, &actor.UserID, s.now())
	})
}
