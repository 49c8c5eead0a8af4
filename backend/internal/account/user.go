package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/database"
)

// State is an account's lifecycle state. Only an active user can sign in.
type State string

// The states.
const (
	StateActive  State = "active"
	StateRemoved State = "removed"
	StateDeleted State = "deleted"
)

// NotifyPrefs says which priorities are pushed. Urgent is always pushed.
type NotifyPrefs struct {
	Low    bool
	Medium bool
	High   bool
}

// User is a row of users.
type User struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	Email        string
	PasswordHash string
	DisplayName  string
	FoldedName   string
	Role         Role
	State        State
	NotifyPrefs  NotifyPrefs `gorm:"embedded;embeddedPrefix:notify_"`
	CreatedAt    time.Time
}

// LoadUser returns the user with the given ID, in any state.
func LoadUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	if err := db.Take(&user, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("load user id=%s: %w", userID, err)
	}
	return user, nil
}

// LockActiveUser blocks the user's removal and deletion until tx ends. It returns a
// KindUnauthenticated error if either has already happened.
func LockActiveUser(tx *gorm.DB, userID uuid.UUID) error {
	_, err := loadActiveUser(tx.Clauses(database.ForShare), userID)
	return err
}

// SelectMembers starts a query over the organisation's active users.
func SelectMembers(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return selectActiveUsers(db).Where("users.org_id = ?", orgID)
}

// CountSupervisors counts the organisation's supervisors other than excludedUserID, which may be
// uuid.Nil. A supervisor who has requested deletion does not count.
func CountSupervisors(db *gorm.DB, orgID, excludedUserID uuid.UUID) (int64, error) {
	var supervisorCount int64
	err := SelectMembers(db, orgID).
		Where("role = ? AND id <> ?", RoleSupervisor, excludedUserID).
		Where("NOT EXISTS (SELECT FROM deletion_requests WHERE user_id = users.id)").
		Count(&supervisorCount).Error
	if err != nil {
		return 0, fmt.Errorf("count supervisors orgID=%s: %w", orgID, err)
	}
	return supervisorCount, nil
}

// RevokeAccess ends the user's sessions, which deletes their push tokens, and deletes the reset
// codes that were issued for or by them.
func RevokeAccess(tx *gorm.DB, userID uuid.UUID) error {
	if err := revokeCredentials(tx, userID, uuid.Nil); err != nil {
		return err
	}
	return RevokeIssuedResetCodes(tx, userID)
}

// selectActiveUsers names the state as a literal, so that generic plans use the partial indexes.
func selectActiveUsers(db *gorm.DB) *gorm.DB {
	return db.Model(&User{}).Where("users.state = 'active'")
}

func loadActiveUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	user, err := LoadUser(db, userID)
	if err == nil && user.State != StateActive {
		return User{}, errInvalidSession
	}
	return user, err
}
