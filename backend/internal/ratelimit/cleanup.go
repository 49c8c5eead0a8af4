package ratelimit

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// ClearSignInCounters deletes the sign-in counters of email, for every IP address.
func ClearSignInCounters(tx *gorm.DB, email string) error {
	return deleteCounters(tx, "email_hash = ? AND kind = ?", hashEmail(email), KindSignIn)
}

// DeleteEmailCounters deletes the counters of email, of every kind.
func DeleteEmailCounters(tx *gorm.DB, email string) error {
	return deleteCounters(tx, "email_hash = ?", hashEmail(email))
}

// DeleteExpiredCounters deletes the counters whose window has ended by now.
func DeleteExpiredCounters(db *gorm.DB, now time.Time) error {
	return deleteCounters(db, "expires_at <= ?", now)
}

func deleteCounters(db *gorm.DB, condition string, arguments ...any) error {
	if err := db.Exec("DELETE FROM rate_limit_counters WHERE "+condition, arguments...).Error; err != nil {
		return fmt.Errorf("delete rate limit counters where %s: %w", condition, err)
	}
	return nil
}
