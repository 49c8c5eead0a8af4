package httpapi_test

import (
	"maps"

	"github.com/google/uuid"

	"snagline/api"
	"snagline/internal/server/servertest"
)

// jsonObject is a request body that may hold values which the generated types cannot.
type jsonObject map[string]any

func (o jsonObject) withField(name string, value any) jsonObject {
	object := maps.Clone(o)
	object[name] = value
	return object
}

func buildTicketInput(overrides ...jsonObject) jsonObject {
	input := jsonObject{"clientId": uuid.New(), "title": "Dripping tap", "category": "plumbing", "location": "Kitchen"}
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return input
}

func buildComment(text string) jsonObject {
	return jsonObject{"clientId": uuid.New(), "type": "comment", "text": text}
}

func buildStatusChange(from, to api.TicketStatus) jsonObject {
	return jsonObject{"clientId": uuid.New(), "type": "status_changed", "fromValue": from, "toValue": to}
}

func buildReopening() jsonObject {
	return buildStatusChange("resolved", "in_progress").withField("text", "Still dripping")
}

func buildAssignment(assignee *servertest.Client) jsonObject {
	return jsonObject{"clientId": uuid.New(), "type": "assigned", "toValue": assignee.User.ID}
}

func buildPriorityChange(priority api.Priority) jsonObject {
	return jsonObject{"clientId": uuid.New(), "type": "priority_changed", "toValue": priority}
}

func buildEdit(title string) jsonObject {
	return jsonObject{"clientId": uuid.New(), "type": "edited", "title": title}
}
