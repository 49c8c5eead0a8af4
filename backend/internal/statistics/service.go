// Package statistics computes the figures of a supervisor's Overview.
package statistics

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/ticket"
)

// Statistics holds an organisation's current counts and its figures for a period.
type Statistics struct {
	Counts Counts
	Days   []Day
	// MedianResolutionSeconds is nil if no ticket was resolved in the period.
	MedianResolutionSeconds *int64
	Workloads               []Workload
	TopCategories           []CategoryCount
	TopLocations            []LocationCount
}

// Service computes statistics.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetStatistics returns the statistics for the dayCount calendar days in zoneName that end today.
func (s *Service) GetStatistics(ctx context.Context, actor account.Actor, dayCount int, zoneName string) (Statistics, error) {
	if err := actor.RequireSupervisor(); err != nil {
		return Statistics{}, err
	}
	now := s.now()
	dayStarts, err := listDayStarts(now, dayCount, zoneName)
	if err != nil {
		return Statistics{}, err
	}
	statistics, err := periodQuery{db: s.db.WithContext(ctx), actor: actor, now: now, dayStarts: dayStarts}.loadStatistics()
	if err != nil {
		return Statistics{}, fmt.Errorf("load statistics orgID=%s dayCount=%d: %w", actor.OrgID, dayCount, err)
	}
	return statistics, nil
}

// periodQuery builds the statements of one request.
type periodQuery struct {
	db        *gorm.DB
	actor     account.Actor
	now       time.Time
	dayStarts []time.Time
}

func (q periodQuery) loadStatistics() (result Statistics, err error) {
	if result.Counts, err = q.loadCounts(); err != nil {
		return result, err
	}
	if result.Days, err = q.loadDays(); err != nil {
		return result, err
	}
	if result.MedianResolutionSeconds, err = q.loadMedianResolutionSeconds(); err != nil {
		return result, err
	}
	if result.Workloads, err = q.loadWorkloads(); err != nil {
		return result, err
	}
	if result.TopCategories, err = q.loadTopCategories(); err != nil {
		return result, err
	}
	result.TopLocations, err = q.loadTopLocations()
	return result, err
}

// selectMatching applies the list's own conditions, so that a count equals the length of its list.
func (q periodQuery) selectMatching(filter ticket.Filter) *gorm.DB {
	filter.Scope = ticket.ScopeAll
	return q.db.Table("tickets").Scopes(ticket.FilterMatching(q.actor, filter, q.now))
}

// selectUpdated contains every ticket that was reported or resolved in the period. It lets those
// queries use the list's index, which spares each ticket write two more.
func (q periodQuery) selectUpdated() *gorm.DB {
	// Without the upper bound, a generic plan expects a third of all tickets and scans the table.
	return q.selectMatching(ticket.Filter{}).Where("updated_at BETWEEN ? AND 'infinity'", q.dayStarts[0])
}

func (q periodQuery) selectReported() *gorm.DB {
	return q.selectUpdated().Where("created_at >= ?", q.dayStarts[0])
}

func (q periodQuery) selectResolved() *gorm.DB {
	return q.selectUpdated().Where("resolved_at >= ?", q.dayStarts[0])
}
