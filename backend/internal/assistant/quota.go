package assistant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"snagline/internal/apperror"
)

// DailyMessageLimit is the number of messages that a user may send in one UTC day.
const DailyMessageLimit = 30

const day = 24 * time.Hour

// The upsert locks the user's row, so the count is exact under concurrency. It returns no row once
// the limit is reached. The day never moves back, in case the replicas' clocks differ at midnight.
const consumeQuotaSQL = `
INSERT INTO assistant_quotas AS quota (user_id, day, message_count) VALUES (?, ?, 1)
ON CONFLICT (user_id) DO UPDATE
SET day = greatest(quota.day, excluded.day),
    message_count = CASE WHEN quota.day < excluded.day THEN 1 ELSE quota.message_count + 1 END
WHERE quota.day < excluded.day OR quota.message_count < ?
RETURNING message_count`

// consumeQuota counts one message and returns how many remain today.
func (s *Service) consumeQuota(ctx context.Context, userID uuid.UUID) (int, error) {
	now := s.now().UTC()

	var messageCount int
	result := s.db.WithContext(ctx).
		Raw(consumeQuotaSQL, userID, now.Format(time.DateOnly), DailyMessageLimit).
		Scan(&messageCount)
	if result.Error != nil {
		return 0, fmt.Errorf("consume assistant quota userID=%s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		message := fmt.Sprintf("You’ve used today’s %d messages. You can still report with the form.", DailyMessageLimit)
		return 0, apperror.NewRateLimited(message, now.Truncate(day).Add(day).Sub(now))
	}
	return DailyMessageLimit - messageCount, nil
}
