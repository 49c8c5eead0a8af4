package ticket

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/apperror"
)

// ErrClientIDConflict reports a client ID that belongs to another user or another ticket.
var ErrClientIDConflict = apperror.NewConflict("client_id_conflict",
	"This clashes with something that is already saved. Discard it and add it again.")

var (
	errNotFound = apperror.NewNotFound("This ticket doesn’t exist, or you no longer have access to it")
	errChanged  = apperror.NewConflict("ticket_changed", "Ticket was changed by someone else")
)

func wrapLoadError(err error, ticketID uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errNotFound
	}
	return fmt.Errorf("load ticket id=%s: %w", ticketID, err)
}
