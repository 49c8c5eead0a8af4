package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
)

// GracePeriod is the time between a request and its execution, during which it can be cancelled.
const GracePeriod = 7 * 24 * time.Hour

// State is the progress of a Request.
type State string

// The states. A cancelled request is deleted.
const (
	StatePending State = "pending"
	StateDone    State = "done"
)

var errRequestNotFound = apperror.NewNotFound("This deletion request is no longer pending")

// Request is a row of deletion_requests.
type Request struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	State       State
	RequestedAt time.Time
	ScheduledAt time.Time
}

// TableName implements schema.Tabler.
func (Request) TableName() string {
	return "deletion_requests"
}

// GetPendingRequest returns the user's pending request, or a KindNotFound error.
func (s *Service) GetPendingRequest(ctx context.Context, userID uuid.UUID) (Request, error) {
	return loadPendingRequest(s.db.WithContext(ctx), userID)
}

// CreateRequest schedules the actor's deletion, or returns the request that is already pending.
func (s *Service) CreateRequest(ctx context.Context, actor account.Actor) (request Request, isCreated bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, user, err := account.LockMembership(tx, actor)
		if err != nil {
			return err
		}
		request, err = loadPendingRequest(tx, user.ID)
		if isCreated = errors.Is(err, errRequestNotFound); isCreated {
			request, err = s.insertRequest(ctx, tx, user)
		}
		return err
	})
	return request, isCreated, err
}

// CancelRequest deletes the actor's pending request. Its job then has no effect.
func (s *Service) CancelRequest(ctx context.Context, actor account.Actor, requestID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, _, err := account.LockMembership(tx, actor); err != nil {
			return err
		}
		result := tx.Delete(&Request{}, "id = ? AND user_id = ?", requestID, actor.UserID)
		if result.Error != nil {
			return fmt.Errorf("delete deletion request id=%s: %w", requestID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errRequestNotFound
		}
		return nil
	})
}

func (s *Service) insertRequest(ctx context.Context, tx *gorm.DB, user account.User) (Request, error) {
	if err := checkDeletable(tx, user); err != nil {
		return Request{}, err
	}
	now := s.now()
	request := Request{ID: uuid.New(), UserID: user.ID, State: StatePending, RequestedAt: now, ScheduledAt: now.Add(GracePeriod)}
	if err := tx.Create(&request).Error; err != nil {
		return Request{}, fmt.Errorf("insert deletion request userID=%s: %w", user.ID, err)
	}
	return request, s.queue.Enqueue(ctx, tx, river.InsertManyParams{
		Args:       Args{RequestID: request.ID, UserID: user.ID},
		InsertOpts: &river.InsertOpts{ScheduledAt: request.ScheduledAt},
	})
}

func loadPendingRequest(db *gorm.DB, userID uuid.UUID) (Request, error) {
	var request Request
	err := db.Take(&request, "user_id = ? AND state = ?", userID, StatePending).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Request{}, errRequestNotFound
	}
	if err != nil {
		return Request{}, fmt.Errorf("load deletion request userID=%s: %w", userID, err)
	}
	return request, nil
}
