package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/server/servertest"
)

// prepareAssignedTicket returns a ticket of the reporter that is assigned to the technician.
func (f organisationFixture) prepareAssignedTicket(status api.TicketStatus) api.Ticket {
	ticket := addEvent(f.supervisor, reportTicket(f.reporter), buildAssignment(f.technician))
	return f.advanceStatus(ticket, status)
}

func (f organisationFixture) advanceStatus(ticket api.Ticket, status api.TicketStatus) api.Ticket {
	nextStatuses := map[api.TicketStatus]api.TicketStatus{
		"open": "in_progress", "in_progress": "resolved", "resolved": "closed",
	}
	for ticket.Status != status {
		ticket = addEvent(f.supervisor, ticket, buildStatusChange(ticket.Status, nextStatuses[ticket.Status]))
	}
	return ticket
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

// insertFillerTickets adds tickets of the reporter that match no word, faster than the API can.
func (f organisationFixture) insertFillerTickets(t *testing.T, ticketCount int) {
	t.Helper()
	require.NoError(t, f.DB.Exec(`
		WITH counter AS (UPDATE ticket_counters SET last_number = last_number + @count RETURNING *)
		INSERT INTO tickets (
			id, org_id, number, search_text, title, location, description, category, priority, status, source,
			reporter_id, created_at, updated_at, due_at
		)
		SELECT gen_random_uuid(), org_id, number, number, '...', '.', '', 'other', 'low', 'open', 'form',
			@reporter, @now, @now, @now
		FROM counter, generate_series(last_number - @count + 1, last_number) AS number`,
		map[string]any{"count": ticketCount, "reporter": f.reporter.User.ID, "now": f.Clock.Now()},
	).Error)
}
