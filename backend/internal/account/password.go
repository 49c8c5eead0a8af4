package account

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"snagline/internal/apperror"
	"snagline/internal/database"
	"snagline/internal/ratelimit"
)

var errWrongCurrentPassword = apperror.NewInvalid("currentPassword", "This isn’t your current password")

// PasswordChange holds both passwords as typed.
type PasswordChange struct {
	CurrentPassword string
	NewPassword     string
	ClientIP        netip.Addr
}

// ChangePassword sets the actor's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor Actor, change PasswordChange) error {
	fieldErrors := apperror.FieldErrors{}
	validatePassword("currentPassword", change.CurrentPassword, fieldErrors)
	validateNewPassword("newPassword", change.NewPassword, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return err
	}

	user, err := s.GetUser(ctx, actor)
	if err != nil {
		return err
	}
	key := ratelimit.Key{Kind: ratelimit.KindPasswordChange, Email: user.Email, ClientIP: change.ClientIP}
	err = s.limiter.RunAttempt(ctx, key, errWrongCurrentPassword, func() error {
		if !user.hasPassword(change.CurrentPassword) {
			return errWrongCurrentPassword
		}
		return nil
	})
	if err != nil {
		return err
	}

	passwordHash, err := s.hashPassword(change.NewPassword)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockVerifiedUser(tx, user, errWrongCurrentPassword); err != nil {
			return err
		}
		return storePassword(tx, user.ID, passwordHash, actor.SessionID)
	})
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordCost)
	if err != nil {
		return "", fmt.Errorf("hash password cost=%d: %w", s.passwordCost, err)
	}
	return string(hash), nil
}

// hasPassword checks the length itself, because bcrypt's comparison ignores bytes past its limit.
func (u User) hasPassword(password string) bool {
	err := bcrypt.CompareHashAndPassword([]byte(u.PasswordHash), []byte(password))
	return err == nil && len(password) <= maxPasswordBytes
}

// lockVerifiedUser locks the row of a user whose password was verified outside tx. It returns
// errStale if a password change, removal or deletion has committed since then.
func lockVerifiedUser(tx *gorm.DB, user User, errStale error) error {
	lockedUser, err := LoadUser(tx.Clauses(database.ForNoKeyUpdate), user.ID)
	if err != nil {
		return err
	}
	if lockedUser.PasswordHash != user.PasswordHash {
		return errStale
	}
	return nil
}

func storePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password userID=%s: %w", userID, err)
	}
	return revokeCredentials(tx, userID, keptSessionID)
}

// revokeCredentials deletes the user's reset code and every session except keptSessionID, which
// may be uuid.Nil.
func revokeCredentials(tx *gorm.DB, userID, keptSessionID uuid.UUID) error {
	if err := tx.Delete(&session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions userID=%s: %w", userID, err)
	}
	if err := tx.Delete(&resetCode{UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete reset code userID=%s: %w", userID, err)
	}
	return nil
}
