package account

import (
	"context"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/apperror"
)

const (
	// SessionLifetime is how long a session stays valid without use.
	SessionLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval limits how often a request writes last_used_at.
	sessionRenewalInterval = time.Hour
)

const selectActorSQL = `SELECT s.id, s.last_used_at, u.id, u.org_id, u.role, u.display_name, o.names_version
	FROM sessions s JOIN users u ON u.id = s.user_id JOIN organisations o ON o.id = u.org_id
	WHERE s.token_hash = ? AND u.state = 'active'`

var errInvalidSession = apperror.NewUnauthenticated("Your session has ended. Sign in again.")

type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	TokenHash  []byte
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// Login is a new session. Only the hash of Token is stored.
type Login struct {
	Token string
	User  User
}

// Authenticate returns the actor of a session token, in one indexed query.
func (s *Service) Authenticate(ctx context.Context, token string) (Actor, error) {
	if token == "" {
		return Actor{}, errInvalidSession
	}
	var actor Actor
	var lastUsedAt time.Time
	err := s.db.WithContext(ctx).Raw(selectActorSQL, hashSecret(token)).Row().Scan(
		&actor.SessionID, &lastUsedAt, &actor.UserID, &actor.OrgID, &actor.Role, &actor.DisplayName, &actor.NamesVersion)
	if errors.Is(err, sql.ErrNoRows) {
		return Actor{}, errInvalidSession
	}
	if err != nil {
		return Actor{}, fmt.Errorf("load session: %w", err)
	}

	now := s.now()
	idleDuration := now.Sub(lastUsedAt)
	if idleDuration >= SessionLifetime {
		return Actor{}, errInvalidSession
	}
	if idleDuration >= sessionRenewalInterval {
		if err := s.db.WithContext(ctx).Model(&session{ID: actor.SessionID}).Update("last_used_at", now).Error; err != nil {
			return Actor{}, fmt.Errorf("renew session id=%s: %w", actor.SessionID, err)
		}
	}
	return actor, nil
}

// SignOut ends the actor's session, which deletes its push token.
func (s *Service) SignOut(ctx context.Context, actor Actor) error {
	if err := s.db.WithContext(ctx).Delete(&session{ID: actor.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session id=%s: %w", actor.SessionID, err)
	}
	return nil
}

func (s *Service) startSession(tx *gorm.DB, user User) (Login, error) {
	token := rand.Text()
	now := s.now()
	row := session{ID: uuid.New(), UserID: user.ID, TokenHash: hashSecret(token), CreatedAt: now, LastUsedAt: now}
	if err := tx.Create(&row).Error; err != nil {
		return Login{}, fmt.Errorf("insert session userID=%s: %w", user.ID, err)
	}
	return Login{Token: token, User: user}, nil
}
