package ticket

import (
	"time"

	"github.com/google/uuid"

	"snagline/internal/apperror"
	"snagline/internal/textinput"
)

// EventInput holds a requested change. Type decides which other fields apply.
type EventInput struct {
	ClientID  uuid.UUID
	Type      EventType
	FromValue string
	ToValue   string
	Text      string
	// Title and Description belong to EventEdited, which keeps a field that is nil.
	Title       *string
	Description *string
	// OccurredAt is the phone's time of the change, or zero.
	OccurredAt time.Time

	assigneeID uuid.UUID
}

// cleanFields trims the text and reports every field that is invalid whatever the ticket's state.
func (i *EventInput) cleanFields() error {
	fieldErrors := apperror.FieldErrors{}
	i.Text = commentRule.CleanText(i.Text, fieldErrors)
	if i.ClientID == uuid.Nil {
		fieldErrors.Add("clientId", missingClientIDMessage)
	}

	i.checkStorable(fieldErrors)
	switch i.Type {
	case EventComment:
		if i.Text == "" {
			fieldErrors.Add("text", "Write a comment first")
		}
	case EventStatusChanged:
		if !Status(i.FromValue).isValid() {
			fieldErrors.Add("fromValue", invalidStatusMessage)
		}
		if !Status(i.ToValue).isValid() {
			fieldErrors.Add("toValue", invalidStatusMessage)
		}
	case EventAssigned:
		var err error
		if i.assigneeID, err = uuid.Parse(i.ToValue); err != nil {
			fieldErrors.Add("toValue", invalidAssigneeMessage)
		}
	case EventPriorityChanged:
		if !Priority(i.ToValue).isValid() {
			fieldErrors.Add("toValue", invalidPriorityMessage)
		}
	case EventEdited:
		i.cleanEditedFields(fieldErrors)
	default:
		fieldErrors.Add("type", "This kind of change isn’t supported")
	}
	return fieldErrors.Err()
}

// checkStorable applies the API's rule against NUL to the fields that Type may leave unused.
func (i *EventInput) checkStorable(fieldErrors apperror.FieldErrors) {
	values := map[string]*string{"fromValue": &i.FromValue, "toValue": &i.ToValue, "title": i.Title, "description": i.Description}
	for field, value := range values {
		if value != nil && !textinput.IsStorable(*value) {
			fieldErrors.Add(field, "This contains a character that can’t be saved")
		}
	}
}

func (i *EventInput) cleanEditedFields(fieldErrors apperror.FieldErrors) {
	if i.Title == nil && i.Description == nil {
		fieldErrors.Add("title", "Enter a new title or description")
	}
	if i.Title != nil {
		i.Title = new(TitleRule.CleanText(*i.Title, fieldErrors))
	}
	if i.Description != nil {
		i.Description = new(descriptionRule.CleanText(*i.Description, fieldErrors))
	}
}

func (i *EventInput) isReopening() bool {
	return i.Type == EventStatusChanged &&
		Status(i.FromValue) == StatusResolved && Status(i.ToValue) == StatusInProgress
}

// dependsOnOrganisation reports whether the result depends on the members or resolution targets.
func (i *EventInput) dependsOnOrganisation() bool {
	return i.Type == EventAssigned || i.Type == EventPriorityChanged || i.isReopening()
}
