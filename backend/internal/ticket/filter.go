package ticket

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/textinput"
)

// Scope selects tickets by their relation to the actor.
type Scope string

// The scopes. Only supervisors may use ScopeAll.
const (
	ScopeReported Scope = "reported"
	ScopeAssigned Scope = "assigned"
	ScopeAll      Scope = "all"
)

// Filter holds the conditions of a list, which combine with AND. Scope is required, and any other
// field is ignored when it is zero.
type Filter struct {
	Scope        Scope
	Status       Status
	Priority     Priority
	Category     Category
	AssigneeID   *uuid.UUID
	IsUnassigned bool
	IsOverdue    bool
	Query        string
}

// FilterActive is the GORM scope of open and in-progress tickets. Unlike IN, a range is a condition of an
// ordered index scan. The statuses here and in filterUnassigned are literals, to match partial indexes.
func FilterActive(db *gorm.DB) *gorm.DB {
	return db.Where("tickets.status <= 'in_progress'")
}

// filterUnassigned is the GORM scope of open tickets without an assignee.
func filterUnassigned(db *gorm.DB) *gorm.DB {
	return db.Where("tickets.status = 'open' AND tickets.assignee_id IS NULL")
}

// filterOverdue is the GORM scope of active tickets that were due before now.
func filterOverdue(now time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return FilterActive(db).Where("tickets.due_at < ?", now)
	}
}

// Validate reports invalid fields, and a scope that actor may not use.
func (f Filter) Validate(actor account.Actor) error {
	fieldErrors := apperror.FieldErrors{}
	textinput.SearchRule.CleanText(f.Query, fieldErrors)
	if f.Scope != ScopeReported && f.Scope != ScopeAssigned && f.Scope != ScopeAll {
		fieldErrors.Add("scope", "Choose My tickets, Assigned to me or All")
	}
	if f.Status != "" && !f.Status.isValid() {
		fieldErrors.Add("status", invalidStatusMessage)
	}
	if f.Priority != "" && !f.Priority.isValid() {
		fieldErrors.Add("priority", invalidPriorityMessage)
	}
	if f.Category != "" && !f.Category.isValid() {
		fieldErrors.Add("category", invalidCategoryMessage)
	}
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	if f.Scope == ScopeAll {
		return actor.RequireSupervisor()
	}
	return nil
}

// FilterMatching is the GORM scope of the tickets that are visible to actor and match a valid filter.
func FilterMatching(actor account.Actor, filter Filter, now time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Scopes(FilterVisible(actor))
		switch filter.Scope {
		case ScopeReported:
			db = db.Where("tickets.reporter_id = ?", actor.UserID)
		case ScopeAssigned:
			db = db.Where("tickets.assignee_id = ?", actor.UserID)
		case ScopeAll:
		}
		if filter.Status != "" {
			db = db.Where("tickets.status = ?", filter.Status)
		}
		if filter.Priority != "" {
			db = db.Where("tickets.priority = ?", filter.Priority)
		}
		if filter.Category != "" {
			db = db.Where("tickets.category = ?", filter.Category)
		}
		if filter.AssigneeID != nil {
			db = db.Where("tickets.assignee_id = ?", filter.AssigneeID)
		}
		if filter.IsUnassigned {
			db = db.Scopes(filterUnassigned)
		}
		if filter.IsOverdue {
			db = db.Scopes(filterOverdue(now))
		}
		if filter.IsOverdue && (filter.Status == StatusResolved || filter.Status == StatusClosed) {
			// A generic plan would read every active ticket to find none.
			db = db.Where("false")
		}
		return db.Scopes(filterByTerms(parseSearchTerms(filter.Query)))
	}
}
