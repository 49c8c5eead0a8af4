package push

import (
	"fmt"
	"strings"
)

// maxExcerptLength, in code points, keeps every payload under the providers' 4,096 bytes.
const maxExcerptLength = 140

var (
	statusLabels   = map[string]string{"in_progress": "In-Progress", "resolved": "Resolved", "closed": "Closed"}
	priorityLabels = map[string]string{"low": "Low", "medium": "Medium", "high": "High", "urgent": "Urgent"}
)

func composeMessage(details deliveryDetails) Message {
	title := fmt.Sprintf("#%d %s", details.TicketNumber, details.TicketTitle)
	if details.Priority == PriorityUrgent {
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
	case "created":
		return fmt.Sprintf("%s reported this · %s", details.ActorName, details.TicketLocation)
	case "assignment":
		return fmt.Sprintf("%s assigned this to you · %s", details.ActorName, details.TicketLocation)
	case "status":
		return fmt.Sprintf("%s changed the status to %s", details.ActorName, statusLabels[details.ToValue])
	case "priority":
		return fmt.Sprintf("%s changed the priority to %s", details.ActorName, priorityLabels[details.ToValue])
	case "comment":
		return fmt.Sprintf("%s: %s", details.ActorName, createExcerpt(details.Text))
	case "reminder":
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
