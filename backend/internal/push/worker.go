package push

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/notification"
)

const (
	minRetryDelay = 10 * time.Second
	// retryPeriod is the age of a notification after which its push is no longer retried.
	retryPeriod = time.Hour
)

// Worker executes notification.PushArgs jobs.
type Worker struct {
	river.WorkerDefaults[notification.PushArgs]
	db     *gorm.DB
	sender Sender
	now    func() time.Time
	logger *slog.Logger
}

// NewWorker returns a Worker that delivers through sender.
func NewWorker(db *gorm.DB, sender Sender, now func() time.Time, logger *slog.Logger) *Worker {
	return &Worker{db: db, sender: sender, now: now, logger: logger}
}

// Work implements river.Worker.
func (w *Worker) Work(ctx context.Context, job *river.Job[notification.PushArgs]) error {
	details, err := loadDeliveryDetails(w.db.WithContext(ctx), job.Args, w.now())
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// The session has ended, or its token has moved to another session.
		return nil
	}
	if err != nil {
		return err
	}
	if !details.IsPriorityEnabled {
		return nil
	}

	sendErr := w.sendMessage(ctx, details)
	switch {
	case sendErr == nil:
		return nil
	case errors.Is(sendErr, ErrUnregistered):
		return w.deleteToken(ctx, details.Token)
	default:
		return w.retryOrCancel(ctx, details, sendErr)
	}
}

func (w *Worker) sendMessage(ctx context.Context, details deliveryDetails) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return w.sender.Send(ctx, details.Device, composeMessage(details))
}

func (w *Worker) deleteToken(ctx context.Context, token string) error {
	if err := w.db.WithContext(ctx).Where("token = ?", token).Delete(&pushToken{}).Error; err != nil {
		return fmt.Errorf("delete unregistered push token: %w", err)
	}
	return nil
}

// retryOrCancel snoozes the job instead of failing it, because only a snooze can apply the
// provider's delay.
func (w *Worker) retryOrCancel(ctx context.Context, details deliveryDetails, sendErr error) error {
	logger := w.logger.With("notificationId", details.NotificationID, "platform", details.Platform, "error", sendErr)
	delay, shouldRetry := getRetryDelay(sendErr, w.now().Sub(details.CreatedAt))
	if !shouldRetry {
		logger.ErrorContext(ctx, "push failed permanently")
		return river.JobCancel(sendErr)
	}
	logger.WarnContext(ctx, "push failed and will be retried", "retryDelayMs", delay.Milliseconds())
	return river.JobSnooze(delay)
}

// getRetryDelay waits for as long as the notification is old, which doubles the delay each time.
func getRetryDelay(sendErr error, age time.Duration) (delay time.Duration, shouldRetry bool) {
	delay = max(minRetryDelay, age)
	if retryAfter, ok := errors.AsType[*RetryAfterError](sendErr); ok {
		delay = max(delay, retryAfter.Delay)
	}
	return delay, !errors.Is(sendErr, ErrRejected) && delay <= retryPeriod-age
}
