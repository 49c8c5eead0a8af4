package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func TestReassignmentRecordsBothAssignees(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	expectedAssignee := &api.Person{ID: f.supervisor.User.ID, DisplayName: "Sam"}

	ticket := addEvent(f.supervisor, f.prepareAssignedTicket("open"), buildAssignment(f.supervisor))

	event := getLastEvent(ticket)
	assert.Equal(t, expectedAssignee, ticket.Assignee)
	assert.Equal(t, expectedAssignee, event.Assignee)
	assert.Equal(t, new(f.technician.User.ID.String()), event.FromValue)
	assert.Equal(t, new(f.supervisor.User.ID.String()), event.ToValue)
}

func TestAssignmentRejectsAnIneligibleUser(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	f.removeMember(f.technician)

	for name, assignee := range map[string]*servertest.Client{
		"reporter":             f.reporter,
		"removed technician":   f.technician,
		"another organisation": f.SignUpSupervisor("Olga"),
	} {
		t.Run(name, func(t *testing.T) {
			sendEvent(f.supervisor.ForTest(t), ticket, buildAssignment(assignee)).RequireFieldError("toValue")
		})
	}
}

func TestRemovalGivesActiveTicketsToTheRemovingSupervisor(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	tickets := []api.Ticket{f.prepareAssignedTicket("open"), f.prepareAssignedTicket("in_progress")}
	remover := f.supervisor.AddMember("Rosa", account.RoleSupervisor)

	remover.Delete("/members/" + f.technician.User.ID.String()).RequireStatus(http.StatusNoContent)

	for _, ticket := range tickets {
		reassigned := fetchTicket(f.reporter, ticket)
		assert.Equal(t, &remover.User.ID, reassigned.AssigneeID)
		assert.Equal(t, reassigned.Assignee, getLastEvent(reassigned).Assignee)
	}
}

func TestRemovalKeepsResolvedAndClosedTicketsUnchanged(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	tickets := []api.Ticket{f.prepareAssignedTicket("resolved"), f.prepareAssignedTicket("closed")}

	f.removeMember(f.technician)

	for _, ticket := range tickets {
		assert.Equal(t, ticket, fetchTicket(f.reporter, ticket))
	}
}

func TestAssignmentsInParallelWithRemovalLeaveNoTicketWithTheRemovedMember(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	var tickets []api.Ticket
	for range 12 {
		tickets = append(tickets, reportTicket(f.reporter))
	}

	statuses := countParallelStatuses(len(tickets), func(index int) *servertest.Response {
		if index == len(tickets)/2 {
			return f.supervisor.Delete("/members/" + f.technician.User.ID.String())
		}
		return sendEvent(f.supervisor, tickets[index], buildAssignment(f.technician))
	})

	assert.Equal(t, len(tickets)-1, statuses[http.StatusCreated]+statuses[http.StatusBadRequest])
	assert.Empty(t, listTicketNumbers(f.supervisor, "scope=all&assigneeId="+f.technician.User.ID.String()))
}

func TestReopeningKeepsAnAssigneeWhoBecameAReporter(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("resolved")
	f.setRole(f.technician, "reporter")

	ticket = addEvent(f.reporter, ticket, buildReopening())

	assert.Equal(t, &f.technician.User.ID, ticket.AssigneeID)
}

func TestReopeningReplacesARemovedAssigneeWithASupervisor(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("resolved")
	f.removeMember(f.technician)

	ticket = addEvent(f.reporter, ticket, buildReopening())

	assert.Equal(t, &f.supervisor.User.ID, ticket.AssigneeID)
	assert.Equal(t, 1, countNotifications(f.supervisor, "assignment"))
}

func TestReopeningAvoidsASupervisorWhoRequestedDeletion(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("resolved")
	f.removeMember(f.technician)
	successor := f.supervisor.AddMember("Rosa", account.RoleSupervisor)
	f.supervisor.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)

	ticket = addEvent(f.reporter, ticket, buildReopening())

	assert.Equal(t, &successor.User.ID, ticket.AssigneeID)
}
