package statistics

import (
	"github.com/google/uuid"

	"snagline/internal/ticket"
)

// Workload counts one member's open and in-progress tickets, and those resolved in the period.
type Workload struct {
	AssigneeID    uuid.UUID
	AssigneeName  string
	ActiveCount   int
	ResolvedCount int
}

// workloadsSQL lists every technician, and any other member who has a ticket to count.
const workloadsSQL = `
	SELECT users.id AS assignee_id, display_name AS assignee_name,
		coalesce(active.count, 0) AS active_count, coalesce(resolved.count, 0) AS resolved_count
	FROM users
	LEFT JOIN (?) AS active ON active.assignee_id = users.id
	LEFT JOIN (?) AS resolved ON resolved.assignee_id = users.id
	WHERE org_id = ? AND state = 'active' AND (role = 'technician' OR active.count > 0 OR resolved.count > 0)
	ORDER BY active_count DESC, resolved_count DESC, folded_name, users.id`

func (q periodQuery) loadWorkloads() ([]Workload, error) {
	active := q.selectMatching(ticket.Filter{}).Scopes(ticket.FilterActive).Select("assignee_id, count(*)").Group("assignee_id")
	resolved := q.selectResolved().Select("assignee_id, count(*)").Group("assignee_id")
	var workloads []Workload
	err := q.db.Raw(workloadsSQL, active, resolved, q.actor.OrgID).Scan(&workloads).Error
	return workloads, err
}
