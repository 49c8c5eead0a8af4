// Package deletion erases a user's personal data, 7 days after their request or on the operator's
// command.
package deletion

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/jobs"
	"snagline/internal/team"
)

// Service records deletion requests and executes them.
type Service struct {
	db    *gorm.DB
	queue *jobs.Queue
	team  *team.Service
	now   func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, queue *jobs.Queue, team *team.Service, now func() time.Time) *Service {
	return &Service{db: db, queue: queue, team: team, now: now}
}

// checkDeletable applies the last-supervisor rule, from which a sole member is exempt.
func checkDeletable(tx *gorm.DB, user account.User) error {
	var otherMemberCount int64
	err := account.SelectMembers(tx, user.OrgID).Where("id <> ?", user.ID).Count(&otherMemberCount).Error
	if err != nil {
		return fmt.Errorf("count members orgID=%s: %w", user.OrgID, err)
	}
	if otherMemberCount == 0 {
		return nil
	}
	return team.RequireSuccessor(tx, user)
}
