// Package ticket owns tickets and their events: who may see and change them, search and due dates.
package ticket

import (
	"time"

	"gorm.io/gorm"

	"snagline/internal/jobs"
	"snagline/internal/notification"
)

// Service reads and writes tickets. Each write commits in one transaction with its event, its
// notifications and its jobs.
type Service struct {
	db            *gorm.DB
	queue         *jobs.Queue
	notifications *notification.Service
	now           func() time.Time
}

// NewService returns a Service. The times from now must be in UTC and whole microseconds.
func NewService(db *gorm.DB, queue *jobs.Queue, notifications *notification.Service, now func() time.Time) *Service {
	return &Service{db: db, queue: queue, notifications: notifications, now: now}
}

// WriteResult is the outcome of an idempotent write.
type WriteResult struct {
	// Detail is nil for a former assignee, who may write but not read.
	Detail *Detail
	// IsReplay is true if an earlier request with the same client ID made the change.
	IsReplay bool
}
