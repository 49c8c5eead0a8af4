package account

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/ratelimit"
)

// CleanupArgs is the job that deletes expired sessions, reset codes and rate limit counters.
type CleanupArgs struct{}

// Kind implements river.JobArgs.
func (CleanupArgs) Kind() string {
	return "account_cleanup"
}

// NewCleanupSchedule returns the hourly schedule of CleanupArgs.
func NewCleanupSchedule() *river.PeriodicJob {
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return CleanupArgs{}, nil }
	return river.NewPeriodicJob(river.PeriodicInterval(time.Hour), buildJob, nil)
}

// NewCleanupWorker returns the worker of CleanupArgs.
func NewCleanupWorker(db *gorm.DB, now func() time.Time) river.Worker[CleanupArgs] {
	return river.WorkFunc(func(ctx context.Context, _ *river.Job[CleanupArgs]) error {
		return deleteExpiredRows(db.WithContext(ctx), now())
	})
}

func deleteExpiredRows(db *gorm.DB, now time.Time) error {
	if err := db.Delete(&session{}, "last_used_at <= ?", now.Add(-SessionLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := db.Delete(&resetCode{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired reset codes: %w", err)
	}
	return ratelimit.DeleteExpiredCounters(db, now)
}
