package deletion

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"
)

// Args identifies the request that a deletion job executes.
type Args struct {
	RequestID uuid.UUID `json:"requestId"`
	UserID    uuid.UUID `json:"userId"`
}

// Kind implements river.JobArgs.
func (Args) Kind() string {
	return "user_deletion"
}

// NewWorker returns the worker of Args.
func NewWorker(service *Service) river.Worker[Args] {
	return river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return service.executeRequest(ctx, job.Args)
	})
}

// executeRequest does nothing if the request is done or cancelled, even if a later one is pending.
func (s *Service) executeRequest(ctx context.Context, args Args) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUser(tx, args.UserID)
		if err != nil {
			return err
		}
		_, err = loadPendingRequest(tx.Where("id = ?", args.RequestID), args.UserID)
		if errors.Is(err, errRequestNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return s.eraseUser(tx, user)
	})
}
