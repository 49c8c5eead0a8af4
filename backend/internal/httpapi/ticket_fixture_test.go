package httpapi_test

import (
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

// ticketFixture is a server with one organisation that has a member in each role.
type ticketFixture struct {
	*servertest.Server
	supervisor *servertest.Client
	technician *servertest.Client
	reporter   *servertest.Client
}

func startTicketFixture(t *testing.T) ticketFixture {
	t.Helper()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")
	return ticketFixture{
		Server:     server,
		supervisor: supervisor,
		technician: supervisor.AddMember("Tess", account.RoleTechnician),
		reporter:   supervisor.AddMember("Ravi", account.RoleReporter),
	}
}

// prepareAssignedTicket returns a ticket of the reporter that is assigned to the technician.
func (f ticketFixture) prepareAssignedTicket(status api.TicketStatus) api.Ticket {
	ticket := addEvent(f.supervisor, reportTicket(f.reporter), buildAssignment(f.technician))
	return f.advanceStatus(ticket, status)
}

func (f ticketFixture) advanceStatus(ticket api.Ticket, status api.TicketStatus) api.Ticket {
	nextStatuses := map[api.TicketStatus]api.TicketStatus{
		"open": "in_progress", "in_progress": "resolved", "resolved": "closed",
	}
	for ticket.Status != status {
		ticket = addEvent(f.supervisor, ticket, buildStatusChange(ticket.Status, nextStatuses[ticket.Status]))
	}
	return ticket
}

func (f ticketFixture) setRole(member *servertest.Client, role api.Role) {
	f.supervisor.Patch("/members/"+member.User.ID.String(), api.MemberUpdate{Role: role}).RequireStatus(http.StatusOK)
}

func (f ticketFixture) removeMember(member *servertest.Client) {
	f.supervisor.Delete("/members/" + member.User.ID.String()).RequireStatus(http.StatusNoContent)
}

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

func getTicketPath(ticket api.Ticket) string {
	return "/tickets/" + ticket.ID.String()
}

func reportTicket(client *servertest.Client, overrides ...jsonObject) api.Ticket {
	return servertest.Decode[api.Ticket](client.Post("/tickets", buildTicketInput(overrides...)), http.StatusCreated)
}

func fetchTicket(client *servertest.Client, ticket api.Ticket) api.Ticket {
	return servertest.Decode[api.Ticket](client.Get(getTicketPath(ticket)), http.StatusOK)
}

func sendEvent(client *servertest.Client, ticket api.Ticket, event jsonObject) *servertest.Response {
	return client.Post(getTicketPath(ticket)+"/events", event)
}

func addEvent(client *servertest.Client, ticket api.Ticket, event jsonObject) api.Ticket {
	return servertest.Decode[api.Ticket](sendEvent(client, ticket, event), http.StatusCreated)
}

func getLastEvent(ticket api.Ticket) api.TicketEvent {
	return ticket.Events[len(ticket.Events)-1]
}

func fetchTicketPage(client *servertest.Client, query string) api.TicketPage {
	return servertest.Decode[api.TicketPage](client.Get("/tickets?"+query), http.StatusOK)
}

// listTicketNumbers follows the cursors to the last page.
func listTicketNumbers(client *servertest.Client, query string) []int {
	var numbers []int
	for cursor := new(""); cursor != nil; {
		page := fetchTicketPage(client, query+"&cursor="+*cursor)
		for _, item := range page.Items {
			numbers = append(numbers, item.Number)
		}
		cursor = page.NextCursor
	}
	return numbers
}

func fetchNotifications(client *servertest.Client) api.NotificationPage {
	return servertest.Decode[api.NotificationPage](client.Get("/notifications"), http.StatusOK)
}

func countNotifications(client *servertest.Client, kind api.NotificationKind) int {
	count := 0
	for _, item := range fetchNotifications(client).Items {
		if item.Kind == kind {
			count++
		}
	}
	return count
}

// countParallelStatuses sends requestCount requests at once and counts the responses by status.
func countParallelStatuses(requestCount int, send func(index int) *servertest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
