package export

import (
	"strconv"
	"time"

	"snagline/internal/ticket"
)

const rowColumns = `
	number, title, status, priority, category, location, source, description,
	tickets.created_at, due_at, resolved_at, closed_at, updated_at,
	reporter.display_name AS reporter_name, assignee.display_name AS assignee_name`

// ticketRow holds rowColumns. A NULL is the zero value.
type ticketRow struct {
	Number       int
	Title        string
	Status       ticket.Status
	Priority     ticket.Priority
	Category     ticket.Category
	Location     string
	Source       ticket.Source
	Description  string
	CreatedAt    time.Time
	DueAt        time.Time
	ResolvedAt   time.Time
	ClosedAt     time.Time
	UpdatedAt    time.Time
	ReporterName string
	AssigneeName string
}

var headerCells = []string{
	"Number", "Title", "Status", "Priority", "Category", "Location", "Reporter", "Assignee",
	"Created", "Due", "Resolved", "Closed", "Updated", "Time zone", "Source", "Description",
}

func (r ticketRow) formatCells(zone *time.Location) []string {
	return []string{
		strconv.Itoa(r.Number),
		escapeFormulas(r.Title),
		r.Status.GetLabel(),
		r.Priority.GetLabel(),
		r.Category.GetLabel(),
		escapeFormulas(r.Location),
		escapeFormulas(r.ReporterName),
		escapeFormulas(r.AssigneeName),
		formatTime(r.CreatedAt, zone),
		formatTime(r.DueAt, zone),
		formatTime(r.ResolvedAt, zone),
		formatTime(r.ClosedAt, zone),
		formatTime(r.UpdatedAt, zone),
		zone.String(),
		r.Source.GetLabel(),
		escapeFormulas(r.Description),
	}
}

// formatTime omits the UTC offset, with which spreadsheets read a time as text.
func formatTime(value time.Time, zone *time.Location) string {
	if value.IsZero() {
		return ""
	}
	return value.In(zone).Format(time.DateTime)
}
