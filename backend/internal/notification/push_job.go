package notification

import (
	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/jobs"
)

// maxPushAttemptCount bounds the retries after a database error or a crash. Package push bounds
// the retries after a provider's error.
const maxPushAttemptCount = 10

// PushArgs is the job that pushes one notification to the device of one session. It holds only
// IDs, so that the job table never contains a name, ticket text or a token.
type PushArgs struct {
	NotificationID uuid.UUID `json:"notificationId"`
	SessionID      uuid.UUID `json:"sessionId"`
}

// Kind implements river.JobArgs.
func (PushArgs) Kind() string {
	return "push_delivery"
}

// InsertOpts implements river.JobArgsWithInsertOpts.
func (PushArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.PushQueue, MaxAttempts: maxPushAttemptCount}
}

// enqueuePushes inserts the deliveries in tx, with no statement if there are none and otherwise one.
func (s *Service) enqueuePushes(tx *gorm.DB, deliveries []PushArgs) error {
	params := make([]river.InsertManyParams, len(deliveries))
	for index, delivery := range deliveries {
		params[index].Args = delivery
	}
	return s.queue.Enqueue(tx.Statement.Context, tx, params...)
}
