package push

import (
	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/jobs"
)

// maxAttemptCount bounds the retries after a database error or a crash. retryPeriod bounds the
// retries after a provider's error.
const maxAttemptCount = 10

// Delivery is the job that pushes one notification to the device of one session. It holds only
// IDs, so that the job table never contains a name, ticket text or a token.
type Delivery struct {
	NotificationID uuid.UUID `json:"notificationId"`
	SessionID      uuid.UUID `json:"sessionId"`
}

// Kind implements river.JobArgs.
func (Delivery) Kind() string {
	return "deliver_push"
}

// InsertOpts implements river.JobArgsWithInsertOpts.
func (Delivery) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.PushQueue, MaxAttempts: maxAttemptCount}
}

// Enqueue inserts the deliveries in tx, with no statement if there are none and otherwise one.
func Enqueue(tx *gorm.DB, queue *jobs.Queue, deliveries []Delivery) error {
	params := make([]river.InsertManyParams, len(deliveries))
	for index, delivery := range deliveries {
		params[index].Args = delivery
	}
	return queue.Enqueue(tx.Statement.Context, tx, params...)
}
