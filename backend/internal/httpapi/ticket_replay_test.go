package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func TestReplayedEventsChangeNothing(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	comment, resolution := buildComment("Valve replaced"), buildStatusChange("in_progress", "resolved")
	ticket := addEvent(f.technician, f.prepareAssignedTicket("in_progress"), comment)
	ticket = addEvent(f.technician, ticket, resolution)

	for _, event := range []jsonObject{comment, resolution} {
		assert.Equal(t, ticket, servertest.Decode[api.Ticket](sendEvent(f.technician, ticket, event), http.StatusOK))
	}
}

func TestParallelCopiesOfAnEventSendOnePush(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("in_progress")
	f.reporter.Put("/me/push-token", api.PushTokenInput{Token: "reporter-phone", Platform: "android"}).
		RequireStatus(http.StatusNoContent)
	resolution := buildStatusChange("in_progress", "resolved")

	statuses := countParallelStatuses(10, func(int) *servertest.Response {
		return sendEvent(f.technician, ticket, resolution)
	})
	f.RunDueJobs()

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, statuses)
	assert.Len(t, f.Pushes.ListRecords(f.reporter.User.ID), 1)
}

func TestEventRejectsAnotherUsersClientID(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	comment := buildComment("Hello")
	ticket := addEvent(f.reporter, reportTicket(f.reporter), comment)

	body := sendEvent(f.supervisor, ticket, comment).RequireError(http.StatusConflict)

	assert.Equal(t, "client_id_conflict", body.Code)
}

func TestEventRejectsAnotherTicketsClientID(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	comment := buildComment("Hello")
	addEvent(f.reporter, reportTicket(f.reporter), comment)

	body := sendEvent(f.reporter, reportTicket(f.reporter), comment).RequireError(http.StatusConflict)

	assert.Equal(t, "client_id_conflict", body.Code)
}

func TestClientIDSentToSeveralTicketsInParallelIsAppliedOnce(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	comment := buildComment("Hello")
	var tickets []api.Ticket
	for range 10 {
		tickets = append(tickets, reportTicket(f.reporter))
	}

	statuses := countParallelStatuses(len(tickets), func(index int) *servertest.Response {
		return sendEvent(f.reporter, tickets[index], comment)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statuses)
}

func TestFormerAssigneesQueuedCommentArrivesButTheirStatusChangeDoesNot(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, f.prepareAssignedTicket("in_progress"), buildAssignment(f.supervisor))

	sendEvent(f.technician, ticket, buildComment("Valve replaced")).RequireStatus(http.StatusNoContent)
	sendEvent(f.technician, ticket, buildStatusChange("in_progress", "resolved")).RequireError(http.StatusNotFound)

	ticket = fetchTicket(f.reporter, ticket)
	assert.Equal(t, new("Valve replaced"), getLastEvent(ticket).Text)
	assert.Equal(t, api.TicketStatusInProgress, ticket.Status)
}

func TestFormerAssigneeMayReplayAStatusChange(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	start := buildStatusChange("open", "in_progress")
	ticket := addEvent(f.technician, f.prepareAssignedTicket("open"), start)
	addEvent(f.supervisor, ticket, buildAssignment(f.supervisor))

	sendEvent(f.technician, ticket, start).RequireStatus(http.StatusNoContent)
}
