package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/database"
)

// MaxOrganisationNameLength is the limit in code points.
const MaxOrganisationNameLength = 120

// ResolutionMinutes holds an organisation's resolution target for each priority.
type ResolutionMinutes struct {
	Low    int
	Medium int
	High   int
	Urgent int
}

// Organisation is a row of organisations.
type Organisation struct {
	ID                uuid.UUID
	Name              string
	InviteCode        string
	ResolutionMinutes ResolutionMinutes `gorm:"embedded;embeddedPrefix:resolution_minutes_"`
	EmergencyNumber   *string
	CreatedAt         time.Time
}

// LoadOrganisation returns the organisation with the given ID.
func LoadOrganisation(db *gorm.DB, orgID uuid.UUID) (Organisation, error) {
	var organisation Organisation
	if err := db.Take(&organisation, "id = ?", orgID).Error; err != nil {
		return Organisation{}, fmt.Errorf("load organisation id=%s: %w", orgID, err)
	}
	return organisation, nil
}

// LockOrganisation returns the organisation, locked until tx ends. Every change of membership or
// role takes this lock before any other, which serialises the last-supervisor check.
func LockOrganisation(tx *gorm.DB, orgID uuid.UUID) (Organisation, error) {
	return LoadOrganisation(tx.Clauses(database.ForNoKeyUpdate), orgID)
}

// LockMembership locks the actor's organisation and returns it with the actor's current row. It
// fails if the actor was removed or deleted after the request was authenticated.
func LockMembership(tx *gorm.DB, actor Actor) (Organisation, User, error) {
	organisation, err := LockOrganisation(tx, actor.OrgID)
	if err != nil {
		return Organisation{}, User{}, err
	}
	user, err := loadActiveUser(tx, actor.UserID)
	return organisation, user, err
}

// IncrementNamesVersion changes the ETag of every ticket in the organisation.
func IncrementNamesVersion(tx *gorm.DB, orgID uuid.UUID) error {
	err := tx.Exec("UPDATE organisations SET names_version = names_version + 1 WHERE id = ?", orgID).Error
	if err != nil {
		return fmt.Errorf("increment names version orgID=%s: %w", orgID, err)
	}
	return nil
}

// ReplaceInviteCode stores a new invite code and sets it on organisation.
func ReplaceInviteCode(tx *gorm.DB, organisation *Organisation) error {
	inviteCode, err := generateUnusedInviteCode(tx)
	if err != nil {
		return err
	}
	if err := tx.Model(organisation).Update("invite_code", inviteCode).Error; err != nil {
		return fmt.Errorf("replace invite code orgID=%s: %w", organisation.ID, err)
	}
	return nil
}

func createOrganisation(tx *gorm.DB, orgID uuid.UUID, name string, now time.Time) error {
	inviteCode, err := generateUnusedInviteCode(tx)
	if err != nil {
		return err
	}
	organisation := Organisation{ID: orgID, Name: name, InviteCode: inviteCode, CreatedAt: now}
	// The other columns take the schema's defaults.
	if err := tx.Select("id", "name", "invite_code", "created_at").Create(&organisation).Error; err != nil {
		return fmt.Errorf("insert organisation id=%s: %w", orgID, err)
	}
	return nil
}

func generateUnusedInviteCode(tx *gorm.DB) (string, error) {
	for {
		inviteCode := generateCode(inviteCodeLength)
		var matchCount int64
		if err := tx.Model(&Organisation{}).Where("invite_code = ?", inviteCode).Count(&matchCount).Error; err != nil {
			return "", fmt.Errorf("check invite code uniqueness: %w", err)
		}
		if matchCount == 0 {
			return inviteCode, nil
		}
	}
}
