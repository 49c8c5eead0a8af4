package ticket

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/pagination"
)

// Summary holds the columns of a ticket that a list shows.
type Summary struct {
	ID           uuid.UUID
	Number       int
	Title        string
	Location     string
	Category     Category
	Priority     Priority
	Status       Status
	AssigneeID   *uuid.UUID
	AssigneeName string
	IsReporter   bool
	UpdatedAt    time.Time
	DueAt        time.Time
}

// listOrder is the ORDER BY clause of every ticket list, which the list indexes follow.
const listOrder = "tickets.updated_at DESC, tickets.id DESC"

const summaryColumns = `
	id, number, title, location, category, priority, status, assignee_id, updated_at, due_at,
	reporter_id = ? AS is_reporter,
	(SELECT display_name FROM users WHERE id = tickets.assignee_id) AS assignee_name`

// listQuery builds the statements for one page.
type listQuery struct {
	db     *gorm.DB
	actor  account.Actor
	cursor pagination.Cursor
	now    time.Time
}

// ListTickets returns the page of matching tickets after encodedCursor, last updated first.
func (s *Service) ListTickets(ctx context.Context, actor account.Actor, filter Filter, encodedCursor string) (pagination.Page[Summary], error) {
	cursor, err := pagination.ParseCursor(encodedCursor)
	if err != nil {
		return pagination.Page[Summary]{}, err
	}
	if err := filter.Validate(actor); err != nil {
		return pagination.Page[Summary]{}, err
	}

	query := listQuery{db: s.db.WithContext(ctx), actor: actor, cursor: cursor, now: s.now()}
	var summaries []Summary
	if slices.ContainsFunc(parseSearchTerms(filter.Query), searchTerm.hasTrigram) {
		summaries, err = query.searchPage(filter)
	} else {
		summaries, err = query.fetchPage(query.selectMatching(filter))
	}
	if err != nil {
		return pagination.Page[Summary]{}, fmt.Errorf("list tickets scope=%s: %w", filter.Scope, err)
	}
	return pagination.NewPage(summaries, encodeCursor), nil
}

func (q listQuery) selectMatching(filter Filter) *gorm.DB {
	return q.applyFilter(q.db.Table("tickets"), filter)
}

// applyFilter limits tickets to those that are visible, match filter and follow the cursor.
func (q listQuery) applyFilter(tickets *gorm.DB, filter Filter) *gorm.DB {
	tickets = tickets.Scopes(FilterMatching(q.actor, filter, q.now))
	if q.cursor.IsZero() {
		return tickets
	}
	// A row comparison is an index condition. The equivalent with OR scans all earlier pages.
	return tickets.Where("(tickets.updated_at, tickets.id) < (?, ?)", q.cursor.Time, q.cursor.ID)
}

func (q listQuery) fetchPage(tickets *gorm.DB) ([]Summary, error) {
	summaries := make([]Summary, 0, pagination.FetchLimit)
	err := tickets.Select(summaryColumns, q.actor.UserID).
		Order(listOrder).Limit(pagination.FetchLimit).Find(&summaries).Error
	return summaries, err
}

func encodeCursor(summary Summary) string {
	return pagination.Cursor{Time: summary.UpdatedAt, ID: summary.ID}.Encode()
}
