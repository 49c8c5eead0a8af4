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
	fixture := startOrganisation(t)
	comment, resolution := buildComment("Valve replaced"), buildStatusChange("in_progress", "resolved")
	ticket := addEvent(fixture.technician, fixture.prepareAssignedTicket("in_progress"), comment)
	ticket = addEvent(fixture.technician, ticket, resolution)

	for _, event := range []jsonObject{comment, resolution} {
		assert.Equal(t, ticket, servertest.Decode[api.Ticket](sendEvent(fixture.technician, ticket, event), http.StatusOK))
	}
}

func TestParallelCopiesOfEventSendOnePush(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("in_progress")
	registerPushToken(fixture.reporter, "phone")
	resolution := buildStatusChange("in_progress", "resolved")

	statusCounts := countParallelStatuses(10, func(int) *servertest.Response {
		return sendEvent(fixture.technician, ticket, resolution)
	})
	fixture.RunDueJobs()

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, statusCounts)
	assert.Len(t, fixture.Pushes.ListRecords(fixture.reporter.User.ID), 1)
}

func TestEventRejectsAnotherUsersClientID(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	comment := buildComment("Hello")
	ticket := addEvent(fixture.reporter, reportTicket(fixture.reporter), comment)

	body := sendEvent(fixture.supervisor, ticket, comment).RequireError(http.StatusConflict)

	assert.Equal(t, "client_id_conflict", body.Code)
}

func TestEventRejectsAnotherTicketsClientID(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	comment := buildComment("Hello")
	addEvent(fixture.reporter, reportTicket(fixture.reporter), comment)

	body := sendEvent(fixture.reporter, reportTicket(fixture.reporter), comment).RequireError(http.StatusConflict)

	assert.Equal(t, "client_id_conflict", body.Code)
}

func TestClientIDSentToSeveralTicketsInParallelIsAppliedOnce(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	comment := buildComment("Hello")
	var tickets []api.Ticket
	for range 10 {
		tickets = append(tickets, reportTicket(fixture.reporter))
	}

	statusCounts := countParallelStatuses(len(tickets), func(index int) *servertest.Response {
		return sendEvent(fixture.reporter, tickets[index], comment)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statusCounts)
}

func TestFormerAssigneesQueuedCommentArrivesButTheirStatusChangeDoesNot(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, fixture.prepareAssignedTicket("in_progress"), buildAssignment(fixture.supervisor))

	sendEvent(fixture.technician, ticket, buildComment("Valve replaced")).RequireStatus(http.StatusNoContent)
	sendEvent(fixture.technician, ticket, buildStatusChange("in_progress", "resolved")).RequireError(http.StatusNotFound)

	ticket = fetchTicket(fixture.reporter, ticket)
	assert.Equal(t, new("Valve replaced"), getLastEvent(ticket).Text)
	assert.Equal(t, api.TicketStatusInProgress, ticket.Status)
}

func TestFormerAssigneeMayReplayStatusChange(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	start := buildStatusChange("open", "in_progress")
	ticket := addEvent(fixture.technician, fixture.prepareAssignedTicket("open"), start)
	addEvent(fixture.supervisor, ticket, buildAssignment(fixture.supervisor))

	sendEvent(fixture.technician, ticket, start).RequireStatus(http.StatusNoContent)
}
