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
	fixture := startOrganisation(t)
	expectedAssignee := &api.Person{ID: fixture.supervisor.User.ID, DisplayName: "Sam"}

	ticket := addEvent(fixture.supervisor, fixture.prepareAssignedTicket("open"), buildAssignment(fixture.supervisor))

	event := getLastEvent(ticket)
	assert.Equal(t, expectedAssignee, ticket.Assignee)
	assert.Equal(t, expectedAssignee, event.Assignee)
	assert.Equal(t, new(fixture.technician.User.ID.String()), event.FromValue)
	assert.Equal(t, new(fixture.supervisor.User.ID.String()), event.ToValue)
}

func TestAssignmentRejectsIneligibleUser(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	fixture.removeMember(fixture.technician)

	for name, assignee := range map[string]*servertest.Client{
		"reporter":             fixture.reporter,
		"removed technician":   fixture.technician,
		"another organisation": fixture.SignUpSupervisor("Olga"),
	} {
		t.Run(name, func(t *testing.T) {
			sendEvent(fixture.supervisor.ForTest(t), ticket, buildAssignment(assignee)).RequireFieldError("toValue")
		})
	}
}

func TestRemovalGivesActiveTicketsToRemovingSupervisor(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	tickets := []api.Ticket{fixture.prepareAssignedTicket("open"), fixture.prepareAssignedTicket("in_progress")}
	remover := fixture.supervisor.AddMember("Rosa", account.RoleSupervisor)

	remover.Delete(getMemberPath(fixture.technician)).RequireStatus(http.StatusNoContent)

	for _, ticket := range tickets {
		reassigned := fetchTicket(fixture.reporter, ticket)
		assert.Equal(t, &remover.User.ID, reassigned.AssigneeID)
		assert.Equal(t, reassigned.Assignee, getLastEvent(reassigned).Assignee)
	}
}

func TestRemovalKeepsResolvedAndClosedTicketsUnchanged(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	tickets := []api.Ticket{fixture.prepareAssignedTicket("resolved"), fixture.prepareAssignedTicket("closed")}

	fixture.removeMember(fixture.technician)

	for _, ticket := range tickets {
		assert.Equal(t, ticket, fetchTicket(fixture.reporter, ticket))
	}
}

func TestAssignmentsInParallelWithRemovalLeaveNoTicketWithRemovedMember(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var tickets []api.Ticket
	for range 12 {
		tickets = append(tickets, reportTicket(fixture.reporter))
	}

	statusCounts := countParallelStatuses(len(tickets), func(index int) *servertest.Response {
		if index == len(tickets)/2 {
			return fixture.supervisor.Delete(getMemberPath(fixture.technician))
		}
		return sendEvent(fixture.supervisor, tickets[index], buildAssignment(fixture.technician))
	})

	assert.Equal(t, len(tickets)-1, statusCounts[http.StatusCreated]+statusCounts[http.StatusBadRequest])
	assert.Empty(t, listTicketNumbers(fixture.supervisor, "scope=all&assigneeId="+fixture.technician.User.ID.String()))
}

func TestReopeningKeepsAssigneeWhoBecameReporter(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("resolved")
	fixture.setRole(fixture.technician, "reporter")

	ticket = addEvent(fixture.reporter, ticket, buildReopening())

	assert.Equal(t, &fixture.technician.User.ID, ticket.AssigneeID)
}

func TestReopeningReplacesRemovedAssigneeWithSupervisor(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("resolved")
	fixture.removeMember(fixture.technician)

	ticket = addEvent(fixture.reporter, ticket, buildReopening())

	assert.Equal(t, &fixture.supervisor.User.ID, ticket.AssigneeID)
	assert.Equal(t, 1, countNotifications(fixture.supervisor, "assignment"))
}

func TestReopeningAvoidsSupervisorWhoRequestedDeletion(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("resolved")
	fixture.removeMember(fixture.technician)
	successor := fixture.supervisor.AddMember("Rosa", account.RoleSupervisor)
	requestDeletion(fixture.supervisor)

	ticket = addEvent(fixture.reporter, ticket, buildReopening())

	assert.Equal(t, &successor.User.ID, ticket.AssigneeID)
}
