package push

import (
	"fmt"
	"strings"

	"snagline/internal/notification"
	"snagline/internal/ticket"
)

// maxExcerptLength, in code points, keeps every payload under the providers' 4,096 bytes.
const maxExcerptLength = 140

func composeMessage(details deliveryDetails) Message {
	title := fmt.Sprintf("#%d %s", details.TicketNumber, details.TicketTitle)
	if details.Priority == ticket.PriorityUrgent {
		title = "Urgent: " + title
	}
	return Message{
		NotificationID: details.NotificationID,
		TicketID:       details.TicketID,
		Title:          title,
		Body:           composeBody(details),
		Priority:       details.Priority,
	}
}

func composeBody(details deliveryDetails) string {
	switch details.Kind {
	case notification.KindCreated:
		return fmt.Sprintf("%s reported this · %s", details.ActorName, details.TicketLocation)
	case notification.KindAssignment:
		return fmt.Sprintf("%s assigned this to you · %s", details.ActorName, details.TicketLocation)
	case notification.KindStatus:
		return fmt.Sprintf("%s changed the status to %s", details.ActorName, ticket.Status(details.ToValue).GetLabel())
	case notification.KindPriority:
		return fmt.Sprintf("%s changed the priority to %s", details.ActorName, ticket.Priority(details.ToValue).GetLabel())
	case notification.KindComment:
		return fmt.Sprintf("%s: %s", details.ActorName, createExcerpt(details.Text))
	case notification.KindReminder:
		return "Nobody is assigned yet · " + details.TicketLocation
	default:
		return "This ticket was updated"
	}
}

func createExcerpt(text string) string {
	codePoints := []rune(strings.Join(strings.Fields(text), " "))
	if len(codePoints) <= maxExcerptLength {
		return string(codePoints)
	}
	return string(codePoints[:maxExcerptLength]) + "…"
}
