package account

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"

	"snagline/internal/apperror"
	"snagline/internal/database"
	"snagline/internal/textinput"
)

// NotifyPrefsUpdate changes the preferences that are not nil.
type NotifyPrefsUpdate struct {
	Low    *bool
	Medium *bool
	High   *bool
}

// ProfileUpdate changes the fields that are not nil.
type ProfileUpdate struct {
	DisplayName *string
	NotifyPrefs NotifyPrefsUpdate
}

// GetUser returns the actor's account.
func (s *Service) GetUser(ctx context.Context, actor Actor) (User, error) {
	return LoadUser(s.db.WithContext(ctx), actor.UserID)
}

// UpdateProfile changes the actor's display name and notification preferences.
func (s *Service) UpdateProfile(ctx context.Context, actor Actor, update ProfileUpdate) (User, error) {
	fieldErrors := apperror.FieldErrors{}
	if update.DisplayName != nil {
		update.DisplayName = new(displayNameRule.CleanText(*update.DisplayName, fieldErrors))
	}
	if err := fieldErrors.Err(); err != nil {
		return User{}, err
	}

	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (User, error) {
		_, user, err := LockMembership(tx, actor)
		if err != nil {
			return User{}, err
		}
		updatedUser := applyProfileUpdate(user, update)
		err = tx.Select("display_name", "folded_name", "notify_low", "notify_medium", "notify_high").Updates(&updatedUser).Error
		if err != nil {
			return User{}, fmt.Errorf("update profile userID=%s: %w", user.ID, err)
		}
		if updatedUser.DisplayName == user.DisplayName {
			return updatedUser, nil
		}
		return updatedUser, IncrementNamesVersion(tx, user.OrgID)
	})
}

func applyProfileUpdate(user User, update ProfileUpdate) User {
	user.DisplayName = *cmp.Or(update.DisplayName, &user.DisplayName)
	user.FoldedName = textinput.FoldText(user.DisplayName)
	user.NotifyPrefs = NotifyPrefs{
		Low:    *cmp.Or(update.NotifyPrefs.Low, &user.NotifyPrefs.Low),
		Medium: *cmp.Or(update.NotifyPrefs.Medium, &user.NotifyPrefs.Medium),
		High:   *cmp.Or(update.NotifyPrefs.High, &user.NotifyPrefs.High),
	}
	return user
}
