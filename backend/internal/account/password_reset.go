package account

import (
	"context"
	"fmt"
	"net/netip"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/apperror"
	"snagline/internal/database"
	"snagline/internal/ratelimit"
)

// verifyResetCodeSQL compares and counts in one statement, so concurrent guesses cannot exceed
// maxResetCodeFailures.
const verifyResetCodeSQL = `
	UPDATE reset_codes SET failed_attempt_count = failed_attempt_count + (code_hash <> @codeHash)::integer
	WHERE user_id = (SELECT id FROM users WHERE email = @email AND state = 'active')
		AND expires_at > @now AND failed_attempt_count < @maxFailures
	RETURNING user_id, code_hash = @codeHash AS is_correct`

var errWrongResetCode = apperror.NewUnauthenticated("This code is wrong or has expired. Check it, or ask your supervisor for a new one.")

// PasswordReset holds the fields of the reset form as typed.
type PasswordReset struct {
	Email       string
	ResetCode   string
	NewPassword string
	ClientIP    netip.Addr
}

// ResetPassword consumes a reset code, sets the password, ends all of the user's sessions and
// clears their count of failed sign-ins.
func (s *Service) ResetPassword(ctx context.Context, reset PasswordReset) error {
	fieldErrors := apperror.FieldErrors{}
	email := cleanEmail(reset.Email, fieldErrors)
	codeHash := hashSecret(normaliseCode(resetCodeRule.CleanText(reset.ResetCode, fieldErrors)))
	validateNewPassword("newPassword", reset.NewPassword, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return err
	}

	var userID uuid.UUID
	key := ratelimit.Key{Kind: ratelimit.KindResetCode, Email: email, ClientIP: reset.ClientIP}
	err := s.limiter.RunAttempt(ctx, key, errWrongResetCode, func() (err error) {
		userID, err = s.verifyResetCode(ctx, email, codeHash)
		return err
	})
	if err != nil {
		return err
	}

	passwordHash, err := s.hashPassword(reset.NewPassword)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := consumeResetCode(tx, userID, codeHash); err != nil {
			return err
		}
		if err := storePassword(tx, userID, passwordHash, uuid.Nil); err != nil {
			return err
		}
		return ratelimit.ClearSignInCounters(tx, email)
	})
}

func (s *Service) verifyResetCode(ctx context.Context, email string, codeHash []byte) (uuid.UUID, error) {
	var attempt struct {
		UserID    uuid.UUID
		IsCorrect bool
	}
	err := s.db.WithContext(ctx).Raw(verifyResetCodeSQL, map[string]any{
		"email": email, "codeHash": codeHash, "now": s.now(), "maxFailures": maxResetCodeFailures,
	}).Scan(&attempt).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("verify reset code: %w", err)
	}
	if !attempt.IsCorrect {
		return uuid.Nil, errWrongResetCode
	}
	return attempt.UserID, nil
}

// consumeResetCode fails if the code was used or revoked after its verification.
func consumeResetCode(tx *gorm.DB, userID uuid.UUID, codeHash []byte) error {
	// A removal locks the user before the code. The same order here prevents a deadlock.
	if _, err := LoadUser(tx.Clauses(database.ForNoKeyUpdate), userID); err != nil {
		return err
	}
	result := tx.Delete(&resetCode{UserID: userID}, "code_hash = ?", codeHash)
	if result.Error != nil {
		return fmt.Errorf("consume reset code userID=%s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errWrongResetCode
	}
	return nil
}
