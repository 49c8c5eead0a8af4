package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func fetchETag(client *servertest.Client, ticket api.Ticket) string {
	return client.Get(getTicketPath(ticket)).Header.Get("ETag")
}

func pollTicket(client *servertest.Client, ticket api.Ticket, ifNoneMatch string) *servertest.Response {
	return client.WithHeader("If-None-Match", ifNoneMatch).Get(getTicketPath(ticket))
}

func TestUnchangedTicketIsNotModified(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	etag := fetchETag(fixture.reporter, ticket)

	for _, header := range []string{etag, strings.TrimPrefix(etag, "W/"), `"other", ` + etag, "*"} {
		response := pollTicket(fixture.reporter, ticket, header)

		response.RequireStatus(http.StatusNotModified)
		assert.Equal(t, etag, response.Header.Get("ETag"))
	}
}

func TestUnchangedPollDoesNotReadEventsTable(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	etag := fetchETag(fixture.reporter, ticket)
	require.NoError(t, fixture.DB.Exec("ALTER TABLE ticket_events RENAME TO unreadable_events").Error)

	pollTicket(fixture.reporter, ticket, etag).RequireStatus(http.StatusNotModified)
}

func TestEveryEventChangesETag(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.supervisor)

	for _, event := range []jsonObject{
		buildComment("Hello"), buildEdit("Burst pipe"), buildPriorityChange("high"),
		buildAssignment(fixture.technician), buildStatusChange("open", "in_progress"),
	} {
		etag := fetchETag(fixture.supervisor, ticket)
		addEvent(fixture.supervisor, ticket, event)

		pollTicket(fixture.supervisor, ticket, etag).RequireStatus(http.StatusOK)
	}
}

func TestRenamingActorChangesETag(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, reportTicket(fixture.reporter), buildComment("Hello"))
	etag := fetchETag(fixture.reporter, ticket)

	fixture.supervisor.Patch("/me", api.UserUpdate{DisplayName: new("Samira")}).RequireStatus(http.StatusOK)

	ticket = servertest.Decode[api.Ticket](pollTicket(fixture.reporter, ticket, etag), http.StatusOK)
	assert.Equal(t, "Samira", getLastEvent(ticket).Actor.DisplayName)
}
