// Package notification records who is told of each ticket change, and lists those records.
package notification

import (
	"gorm.io/gorm"

	"snagline/internal/jobs"
)

// Kind is the reason for a notification.
type Kind string

// The kinds of notification.
const (
	KindCreated    Kind = "created"
	KindStatus     Kind = "status"
	KindAssignment Kind = "assignment"
	KindComment    Kind = "comment"
	KindPriority   Kind = "priority"
	KindReminder   Kind = "reminder"
)

// Service writes and reads notifications.
type Service struct {
	db    *gorm.DB
	queue *jobs.Queue
}

// NewService returns a Service that enqueues push jobs in queue.
func NewService(db *gorm.DB, queue *jobs.Queue) *Service {
	return &Service{db: db, queue: queue}
}
