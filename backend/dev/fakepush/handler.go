package fakepush

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/httpapi"
	"snagline/internal/ticket"
)

type listItem struct {
	ID       int             `json:"id"`
	Title    string          `json:"title"`
	Body     string          `json:"body"`
	TicketID uuid.UUID       `json:"ticketId"`
	Priority ticket.Priority `json:"priority"`
}

// NewListHandler serves GET /dev/pushes, which the browser preview polls for its user's pushes.
func NewListHandler(sender *Sender, accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		actor, err := accounts.Authenticate(c.Request.Context(), httpapi.ParseBearerToken(c.GetHeader("Authorization")))
		if apperror.HasKind(err, apperror.KindUnauthenticated) {
			c.Status(http.StatusUnauthorized)
			return
		}
		if err != nil {
			c.String(http.StatusServiceUnavailable, "authenticate: %v", err)
			return
		}
		items := []listItem{}
		for _, record := range sender.ListRecords(actor.UserID) {
			message := record.Message
			items = append(items, listItem{
				ID: record.ID, Title: message.Title, Body: message.Body, TicketID: message.TicketID, Priority: message.Priority,
			})
		}
		c.JSON(http.StatusOK, gin.H{"items": items})
	}
}
