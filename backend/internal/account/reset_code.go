package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	resetCodeLifetime    = time.Hour
	maxResetCodeFailures = 5
)

type resetCode struct {
	UserID             uuid.UUID `gorm:"primaryKey"`
	IssuerID           *uuid.UUID
	CodeHash           []byte
	FailedAttemptCount int
	ExpiresAt          time.Time
}

// IssuedResetCode is a new one-time code. Only the hash of Code is stored.
type IssuedResetCode struct {
	Code      string
	ExpiresAt time.Time
}

// IssueResetCode replaces the user's reset code. issuerID is nil for the operator.
func IssueResetCode(db *gorm.DB, userID uuid.UUID, issuerID *uuid.UUID, now time.Time) (IssuedResetCode, error) {
	issued := IssuedResetCode{Code: generateCode(resetCodeLength), ExpiresAt: now.Add(resetCodeLifetime)}
	row := resetCode{UserID: userID, IssuerID: issuerID, CodeHash: hashSecret(issued.Code), ExpiresAt: issued.ExpiresAt}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return IssuedResetCode{}, fmt.Errorf("store reset code userID=%s: %w", userID, err)
	}
	return issued, nil
}

// RevokeIssuedResetCodes deletes the codes that issuerID issued, so that a former supervisor cannot
// use one to take over another account.
func RevokeIssuedResetCodes(tx *gorm.DB, issuerID uuid.UUID) error {
	if err := tx.Delete(&resetCode{}, "issuer_id = ?", issuerID).Error; err != nil {
		return fmt.Errorf("delete reset codes issuerID=%s: %w", issuerID, err)
	}
	return nil
}
