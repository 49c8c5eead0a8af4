package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func TestTicketIsReadableByItsAuthorItsAssigneeAndSupervisors(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("open")

	for _, client := range []*servertest.Client{fixture.reporter, fixture.technician, fixture.supervisor} {
		assert.Equal(t, ticket, fetchTicket(client, ticket))
	}
}

func TestInvisibleTicketHasSameErrorAsAbsentOne(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, fixture.prepareAssignedTicket("open"), buildAssignment(fixture.supervisor))
	expected := fixture.supervisor.Get("/tickets/" + uuid.NewString()).RequireError(http.StatusNotFound)

	for name, client := range map[string]*servertest.Client{
		"former assignee":      fixture.technician,
		"unrelated member":     fixture.supervisor.AddMember("Uma", account.RoleTechnician),
		"another organisation": fixture.SignUpSupervisor("Olga"),
	} {
		assert.Equal(t, expected, client.Get(getTicketPath(ticket)).RequireError(http.StatusNotFound), name)
		assert.Equal(t, expected, pollTicket(client, ticket, "*").RequireError(http.StatusNotFound), name)
	}
}

func TestAnotherOrganisationCannotAddEvents(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	outsider := fixture.SignUpSupervisor("Olga")

	for _, event := range []jsonObject{
		buildComment("Hello"), buildEdit("Other title"), buildAssignment(outsider), buildPriorityChange("low"),
		buildStatusChange("open", "closed").withField("text", "Duplicate"),
	} {
		sendEvent(outsider, ticket, event).RequireError(http.StatusNotFound)
	}

	assert.Equal(t, ticket, fetchTicket(fixture.reporter, ticket))
}

func TestAnotherOrganisationListsNoTickets(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	fixture.prepareAssignedTicket("open")
	outsider := fixture.SignUpSupervisor("Olga")

	for _, query := range []string{"", "q=tap", "q=%231", "assigneeId=" + fixture.technician.User.ID.String()} {
		assert.Empty(t, listTicketNumbers(outsider, "scope=all&"+query), query)
	}
}

func TestOnlySupervisorsListAllTickets(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.reporter.Get("/tickets?scope=all").RequireError(http.StatusForbidden)
	fixture.technician.Get("/tickets?scope=all").RequireError(http.StatusForbidden)
}
