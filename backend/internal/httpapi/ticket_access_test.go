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
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("open")

	for _, client := range []*servertest.Client{f.reporter, f.technician, f.supervisor} {
		assert.Equal(t, ticket, fetchTicket(client, ticket))
	}
}

func TestInvisibleTicketLooksAbsent(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, f.prepareAssignedTicket("open"), buildAssignment(f.supervisor))
	expected := f.supervisor.Get("/tickets/" + uuid.NewString()).RequireError(http.StatusNotFound)

	for name, client := range map[string]*servertest.Client{
		"former assignee":      f.technician,
		"unrelated member":     f.supervisor.AddMember("Uma", account.RoleTechnician),
		"another organisation": f.SignUpSupervisor("Olga"),
	} {
		assert.Equal(t, expected, client.Get(getTicketPath(ticket)).RequireError(http.StatusNotFound), name)
		assert.Equal(t, expected, pollTicket(client, ticket, "*").RequireError(http.StatusNotFound), name)
	}
}

func TestAnotherOrganisationCannotAddEvents(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	outsider := f.SignUpSupervisor("Olga")

	for _, event := range []jsonObject{
		buildComment("Hello"), buildEdit("Other title"), buildAssignment(outsider), buildPriorityChange("low"),
		buildStatusChange("open", "closed").withField("text", "Duplicate"),
	} {
		sendEvent(outsider, ticket, event).RequireError(http.StatusNotFound)
	}

	assert.Equal(t, ticket, fetchTicket(f.reporter, ticket))
}

func TestAnotherOrganisationListsNoTickets(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	f.prepareAssignedTicket("open")
	outsider := f.SignUpSupervisor("Olga")

	for _, query := range []string{"", "q=tap", "q=%231", "assigneeId=" + f.technician.User.ID.String()} {
		assert.Empty(t, listTicketNumbers(outsider, "scope=all&"+query), query)
	}
}

func TestOnlySupervisorsListAllTickets(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	f.reporter.Get("/tickets?scope=all").RequireError(http.StatusForbidden)
	f.technician.Get("/tickets?scope=all").RequireError(http.StatusForbidden)
}
