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
	request := client.NewRequest(http.MethodGet, getTicketPath(ticket), nil)
	request.Header.Set("If-None-Match", ifNoneMatch)
	return client.Do(request)
}

func TestUnchangedTicketIsNotModified(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	etag := fetchETag(f.reporter, ticket)

	for _, header := range []string{etag, strings.TrimPrefix(etag, "W/"), `"other", ` + etag, "*"} {
		response := pollTicket(f.reporter, ticket, header)

		response.RequireStatus(http.StatusNotModified)
		assert.Equal(t, etag, response.Header.Get("ETag"))
	}
}

func TestUnchangedPollDoesNotReadTheEventsTable(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	etag := fetchETag(f.reporter, ticket)
	require.NoError(t, f.DB.Exec("ALTER TABLE ticket_events RENAME TO unreadable_events").Error)

	pollTicket(f.reporter, ticket, etag).RequireStatus(http.StatusNotModified)
}

func TestEveryEventChangesTheETag(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.supervisor)

	for _, event := range []jsonObject{
		buildComment("Hello"), buildEdit("Burst pipe"), buildPriorityChange("high"),
		buildAssignment(f.technician), buildStatusChange("open", "in_progress"),
	} {
		etag := fetchETag(f.supervisor, ticket)
		addEvent(f.supervisor, ticket, event)

		pollTicket(f.supervisor, ticket, etag).RequireStatus(http.StatusOK)
	}
}

func TestRenamingAnActorChangesTheETag(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, reportTicket(f.reporter), buildComment("Hello"))
	etag := fetchETag(f.reporter, ticket)

	f.supervisor.Patch("/me", api.UserUpdate{DisplayName: new("Samira")}).RequireStatus(http.StatusOK)

	ticket = servertest.Decode[api.Ticket](pollTicket(f.reporter, ticket, etag), http.StatusOK)
	assert.Equal(t, "Samira", getLastEvent(ticket).Actor.DisplayName)
}
