package statistics

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Day counts the tickets of one calendar day. A reopened ticket does not count as resolved.
type Day struct {
	// Start is in the requested time zone.
	Start         time.Time
	ReportedCount int
	ResolvedCount int
}

func (q periodQuery) loadDays() ([]Day, error) {
	reportedCounts, err := q.countByDay(q.selectReported(), "created_at")
	if err != nil {
		return nil, err
	}
	resolvedCounts, err := q.countByDay(q.selectResolved(), "resolved_at")
	if err != nil {
		return nil, err
	}
	days := make([]Day, len(q.dayStarts))
	for index, start := range q.dayStarts {
		days[index] = Day{Start: start, ReportedCount: reportedCounts[index], ResolvedCount: resolvedCounts[index]}
	}
	return days, nil
}

// countByDay takes its boundaries from Go, because PostgreSQL may not know the zone's name.
func (q periodQuery) countByDay(tickets *gorm.DB, timeColumn string) ([]int, error) {
	var rows []struct{ DayIndex, TicketCount int }
	// GORM expands a slice into a list of parameters, and binds a pointer to one as an array.
	err := tickets.Select(
		"width_bucket(?, ?::timestamptz[]) - 1 AS day_index, count(*) AS ticket_count",
		clause.Column{Name: timeColumn}, &q.dayStarts,
	).Group("day_index").Find(&rows).Error
	counts := make([]int, len(q.dayStarts))
	for _, row := range rows {
		counts[row.DayIndex] = row.TicketCount
	}
	return counts, err
}

func (q periodQuery) loadMedianResolutionSeconds() (*int64, error) {
	var median struct{ Seconds *int64 }
	err := q.selectResolved().Select(`
		extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY resolved_at - created_at))::bigint AS seconds`,
	).Find(&median).Error
	return median.Seconds, err
}
