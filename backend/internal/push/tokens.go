package push

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
)

// tokenPattern covers FCM and APNs tokens. It must exclude URL syntax, because apns2 appends a
// token to its request URL without escaping it.
var tokenPattern = regexp.MustCompile(`^[A-Za-z0-9_:-]{1,1000}$`)

type pushToken struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	Token     string
	Platform  Platform
}

// Service registers push tokens.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that stores tokens in db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// RegisterToken makes token the one token of the actor's session, and takes it from any other.
func (s *Service) RegisterToken(ctx context.Context, actor account.Actor, token string, platform Platform) error {
	registration, err := cleanToken(actor.SessionID, token, platform)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)

	// The app registers on every start, and the token is nearly always unchanged.
	var matchCount int64
	if err := db.Model(&pushToken{}).Where(&registration).Count(&matchCount).Error; err != nil {
		return fmt.Errorf("find push token sessionID=%s: %w", actor.SessionID, err)
	}
	if matchCount > 0 {
		return nil
	}
	if err := db.Transaction(func(tx *gorm.DB) error { return replaceToken(tx, registration) }); err != nil {
		return fmt.Errorf("register push token sessionID=%s: %w", actor.SessionID, err)
	}
	return nil
}

func cleanToken(sessionID uuid.UUID, token string, platform Platform) (pushToken, error) {
	fieldErrors := apperror.FieldErrors{}
	token = strings.TrimSpace(token)
	if !tokenPattern.MatchString(token) {
		fieldErrors.Add("token", "This isn’t an Android or iOS push token")
	}
	switch platform {
	case PlatformAndroid:
	case PlatformIOS:
		// An APNs token is hexadecimal, so both cases name one device.
		token = strings.ToLower(token)
	default:
		fieldErrors.Add("platform", "Platform must be android or ios")
	}
	return pushToken{SessionID: sessionID, Token: token, Platform: platform}, fieldErrors.Err()
}

func replaceToken(tx *gorm.DB, registration pushToken) error {
	// ON CONFLICT covers one unique index and the table has two, so replacements are serialised.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('push_tokens'))").Error; err != nil {
		return err
	}
	// Deleting a session locks the session and then its token. The same order avoids a deadlock.
	if err := tx.Exec("SELECT FROM sessions WHERE id = ? FOR KEY SHARE", registration.SessionID).Error; err != nil {
		return err
	}
	if err := tx.Where("token = ?", registration.Token).Delete(&pushToken{}).Error; err != nil {
		return err
	}
	// A session that has ended since the request was authenticated inserts no row.
	return tx.Exec(`
		INSERT INTO push_tokens (session_id, user_id, token, platform)
		SELECT id, user_id, ?, ? FROM sessions WHERE id = ?
		ON CONFLICT (session_id) DO UPDATE SET token = excluded.token, platform = excluded.platform`,
		registration.Token, registration.Platform, registration.SessionID).Error
}
