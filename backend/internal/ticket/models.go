package ticket

import (
	"time"

	"github.com/google/uuid"
)

// Ticket is a row of the tickets table. Its ID is the client ID that created it.
type Ticket struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	Number      int
	Version     int
	Title       string
	Description string
	Location    string
	SearchText  string
	Category    Category
	Priority    Priority
	Status      Status
	Source      Source
	ReporterID  uuid.UUID
	AssigneeID  *uuid.UUID
	CreatedAt   time.Time
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`
	DueAt       time.Time
	ResolvedAt  *time.Time
	ClosedAt    *time.Time
	RemindedAt  *time.Time
}

func (t *Ticket) isOpenAndUnassigned() bool {
	return t.Status == StatusOpen && t.AssigneeID == nil
}

// Event is a row of the ticket_events table. The JSON names are its column names, because Detail
// reads events through to_json.
type Event struct {
	ID       uuid.UUID `json:"id"`
	TicketID uuid.UUID `json:"ticket_id"`
	Type     EventType `json:"type"`
	ActorID  uuid.UUID `json:"actor_id"`
	// AssigneeID is ToValue as a foreign key, for EventAssigned.
	AssigneeID *uuid.UUID `json:"assignee_id"`
	FromValue  *string    `json:"from_value"`
	ToValue    *string    `json:"to_value"`
	Text       *string    `json:"text"`
	OccurredAt time.Time  `json:"occurred_at"`
	CreatedAt  time.Time  `json:"created_at"`
}

// TableName implements schema.Tabler.
func (Event) TableName() string {
	return "ticket_events"
}

// getOccurrenceTime returns clientTime if it is within the year before receivedAt, and otherwise
// receivedAt, because a phone's clock can be wrong by any amount.
func getOccurrenceTime(clientTime, receivedAt time.Time) time.Time {
	if clientTime.After(receivedAt) || clientTime.Before(receivedAt.AddDate(-1, 0, 0)) {
		return receivedAt
	}
	return clientTime.UTC().Truncate(time.Microsecond)
}
