package statistics

import "snagline/internal/ticket"

// Counts holds the current lengths of four ticket lists.
type Counts struct {
	Unassigned int
	Overdue    int
	InProgress int
	Resolved   int
}

func (q periodQuery) loadCounts() (Counts, error) {
	var counts Counts
	err := q.db.Raw(
		"SELECT (?) AS unassigned, (?) AS overdue, (?) AS in_progress, (?) AS resolved",
		q.selectMatching(ticket.Filter{IsUnassigned: true}).Select("count(*)"),
		q.selectMatching(ticket.Filter{IsOverdue: true}).Select("count(*)"),
		q.selectMatching(ticket.Filter{Status: ticket.StatusInProgress}).Select("count(*)"),
		q.selectMatching(ticket.Filter{Status: ticket.StatusResolved}).Select("count(*)"),
	).Scan(&counts).Error
	return counts, err
}
