package ticket

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"snagline/internal/apperror"
	"snagline/internal/textinput"
)

// The limits of a ticket's title and location, which drafts and saved locations must also meet.
var (
	TitleRule    = textinput.Rule{Field: "title", Label: "Title", MinLength: 3, MaxLength: 80}
	LocationRule = textinput.Rule{Field: "location", Label: "Location", MinLength: 1, MaxLength: 120}
)

var (
	descriptionRule = textinput.Rule{Field: "description", Label: "Description", MaxLength: 2000}
	commentRule     = textinput.Rule{Field: "text", Label: "Comment", MaxLength: 2000}
)

const (
	missingClientIDMessage = "Client ID is required"
	invalidCategoryMessage = "Choose a category from the list"
	invalidPriorityMessage = "Choose Low, Medium, High or Urgent"
	invalidStatusMessage   = "Choose Open, In-Progress, Resolved or Closed"
	invalidAssigneeMessage = "Choose a technician or supervisor from your team"
)

// CreateInput holds the fields of a new ticket.
type CreateInput struct {
	ClientID    uuid.UUID
	Title       string
	Description string
	Location    string
	Category    Category
	// Priority defaults to PriorityMedium, and Source to SourceForm.
	Priority *Priority
	Source   *Source
	// OccurredAt is the phone's time of submission, or zero.
	OccurredAt time.Time
}

// cleanFields trims the text, applies the defaults and reports every invalid field.
func (i *CreateInput) cleanFields() error {
	fieldErrors := apperror.FieldErrors{}
	i.Title = TitleRule.CleanText(i.Title, fieldErrors)
	i.Description = descriptionRule.CleanText(i.Description, fieldErrors)
	i.Location = LocationRule.CleanText(i.Location, fieldErrors)
	i.Priority = cmp.Or(i.Priority, new(PriorityMedium))
	i.Source = cmp.Or(i.Source, new(SourceForm))

	if i.ClientID == uuid.Nil {
		fieldErrors.Add("clientId", missingClientIDMessage)
	}
	if !i.Category.isValid() {
		fieldErrors.Add("category", invalidCategoryMessage)
	}
	if !i.Priority.isValid() {
		fieldErrors.Add("priority", invalidPriorityMessage)
	}
	if !i.Source.isValid() {
		fieldErrors.Add("source", "A ticket comes from the form or Quick chat")
	}
	return fieldErrors.Err()
}
