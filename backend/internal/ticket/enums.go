package ticket

import "slices"

// Category is the trade that a ticket needs.
type Category string

// The categories.
const (
	CategoryElectrical Category = "electrical"
	CategoryPlumbing   Category = "plumbing"
	CategoryHVAC       Category = "hvac"
	CategoryCleaning   Category = "cleaning"
	CategorySecurity   Category = "security"
	CategoryStructural Category = "structural"
	CategoryIT         Category = "it"
	CategoryOther      Category = "other"
)

// Categories lists every Category.
var Categories = []Category{
	CategoryElectrical, CategoryPlumbing, CategoryHVAC, CategoryCleaning,
	CategorySecurity, CategoryStructural, CategoryIT, CategoryOther,
}

func (c Category) isValid() bool {
	return slices.Contains(Categories, c)
}

// Priority selects a ticket's resolution target and push channel.
type Priority string

// The priorities.
const (
	PriorityLow    Priority = "low"
	PriorityMedium Priority = "medium"
	PriorityHigh   Priority = "high"
	PriorityUrgent Priority = "urgent"
)

// Priorities lists every Priority, lowest first.
var Priorities = []Priority{PriorityLow, PriorityMedium, PriorityHigh, PriorityUrgent}

func (p Priority) isValid() bool {
	return slices.Contains(Priorities, p)
}

// Status is a ticket's state in its workflow.
type Status string

// The statuses.
const (
	StatusOpen       Status = "open"
	StatusInProgress Status = "in_progress"
	StatusResolved   Status = "resolved"
	StatusClosed     Status = "closed"
)

func (s Status) isValid() bool {
	return slices.Contains([]Status{StatusOpen, StatusInProgress, StatusResolved, StatusClosed}, s)
}

// Source is the screen that a ticket was drafted in.
type Source string

// The sources.
const (
	SourceForm   Source = "form"
	SourceAIChat Source = "ai_chat"
)

func (s Source) isValid() bool {
	return s == SourceForm || s == SourceAIChat
}

// EventType is the kind of change that an Event records.
type EventType string

// The event types.
const (
	EventCreated         EventType = "created"
	EventStatusChanged   EventType = "status_changed"
	EventAssigned        EventType = "assigned"
	EventPriorityChanged EventType = "priority_changed"
	EventComment         EventType = "comment"
	EventEdited          EventType = "edited"
)
