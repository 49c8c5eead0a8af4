package deletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/attachment"
	"snagline/internal/ratelimit"
)

const deletedUserName = "Deleted user"

// personalTables hold rows that concern only the user in their user_id column.
var personalTables = []string{"notifications", "assistant_quotas"}

// DeleteUser erases an active or removed user's personal data at once, for the operator.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUser(tx, userID)
		if err != nil {
			return err
		}
		if user.State == account.StateActive {
			if err := checkDeletable(tx, user); err != nil {
				return err
			}
		}
		return s.eraseUser(tx, user)
	})
}

// lockUser locks the user's organisation and returns the user as of that moment.
func lockUser(tx *gorm.DB, userID uuid.UUID) (account.User, error) {
	user, err := account.LoadUser(tx, userID)
	if err != nil {
		return account.User{}, err
	}
	if _, err := account.LockOrganisation(tx, user.OrgID); err != nil {
		return account.User{}, err
	}
	return account.LoadUser(tx, userID)
}

// eraseUser is idempotent. It runs in one transaction, which also enqueues the deletion of the
// user's files, so an interruption leaves nothing half done.
func (s *Service) eraseUser(tx *gorm.DB, user account.User) error {
	if user.State == account.StateActive {
		if err := s.team.EndMembership(tx, user, user.ID); err != nil {
			return err
		}
	}
	if err := anonymiseUser(tx, user); err != nil {
		return err
	}
	if err := s.deletePersonalRecords(tx, user); err != nil {
		return err
	}
	if err := tx.Model(&Request{}).Where("user_id = ?", user.ID).Update("state", StateDone).Error; err != nil {
		return fmt.Errorf("complete deletion request userID=%s: %w", user.ID, err)
	}
	return nil
}

// anonymiseUser keeps the row, from which tickets, events and notifications read the name.
func anonymiseUser(tx *gorm.DB, user account.User) error {
	anonymousUser := account.User{
		ID:          user.ID,
		OrgID:       user.OrgID,
		DisplayName: deletedUserName,
		Role:        account.RoleReporter,
		State:       account.StateDeleted,
		CreatedAt:   user.CreatedAt,
	}
	if err := tx.Save(&anonymousUser).Error; err != nil {
		return fmt.Errorf("anonymise user id=%s: %w", user.ID, err)
	}
	return account.IncrementNamesVersion(tx, user.OrgID)
}

func (s *Service) deletePersonalRecords(tx *gorm.DB, user account.User) error {
	for _, table := range personalTables {
		if err := tx.Exec("DELETE FROM "+table+" WHERE user_id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("delete rows table=%s userID=%s: %w", table, user.ID, err)
		}
	}
	if err := attachment.DeleteByUploader(tx, s.queue, user.ID); err != nil {
		return err
	}
	return ratelimit.DeleteEmailCounters(tx, user.Email)
}
