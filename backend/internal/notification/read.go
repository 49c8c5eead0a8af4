package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
)

// MarkRead marks the actor's notifications among notificationIDs as read, and ignores other IDs.
func (s *Service) MarkRead(ctx context.Context, actor account.Actor, notificationIDs []uuid.UUID) error {
	return markRead(s.selectVisible(ctx, actor).Where("id IN ?", notificationIDs), actor)
}

// MarkAllRead marks all of the actor's notifications as read.
func (s *Service) MarkAllRead(ctx context.Context, actor account.Actor) error {
	return markRead(s.selectVisible(ctx, actor), actor)
}

func markRead(notifications *gorm.DB, actor account.Actor) error {
	if err := notifications.Where("NOT read").Update("read", true).Error; err != nil {
		return fmt.Errorf("mark notifications read userID=%s: %w", actor.UserID, err)
	}
	return nil
}
