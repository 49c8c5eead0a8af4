package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func TestCreateTicketStoresTrimmedFields(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	clientID := uuid.New()

	ticket := reportTicket(f.reporter, jsonObject{
		"clientId": clientID, "title": " Sparking socket\n", "description": " By the 'A' desk? @Title ",
		"location": "\tRoom 204 ", "category": "electrical", "priority": "high", "source": "ai_chat",
	})

	assert.Equal(t, api.Ticket{
		ID: clientID, ClientID: clientID, OrgID: f.reporter.User.OrgID, Number: 1,
		Title: "Sparking socket", Description: "By the 'A' desk? @Title", Location: "Room 204",
		Category: "electrical", Priority: "high", Source: "ai_chat", Status: "open",
		ReporterID: f.reporter.User.ID, Reporter: api.Person{ID: f.reporter.User.ID, DisplayName: "Ravi"},
		CreatedAt: ticket.CreatedAt, UpdatedAt: ticket.CreatedAt, DueAt: ticket.CreatedAt.Add(24 * time.Hour),
		Events: ticket.Events, Attachments: []api.Attachment{},
	}, ticket)
}

func TestCreateTicketReturnsWhatALaterReadReturns(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	ticket := reportTicket(f.reporter, jsonObject{"occurredAt": time.Now().Add(-time.Hour).In(time.FixedZone("", 3600))})

	assert.Equal(t, ticket, fetchTicket(f.reporter, ticket))
}

func TestCreateTicketAppliesDefaults(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	ticket := reportTicket(f.reporter)

	assert.Equal(t, api.PriorityMedium, ticket.Priority)
	assert.Equal(t, api.TicketSourceForm, ticket.Source)
}

func TestCreateTicketNamesEveryMissingField(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	body := f.reporter.Post("/tickets", jsonObject{}).RequireError(http.StatusBadRequest)

	require.NotNil(t, body.Fields)
	assert.Equal(t, []string{"category", "clientId", "location", "title"}, slices.Sorted(maps.Keys(*body.Fields)))
}

func TestCreateTicketNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"category", "gardening"}, {"priority", "critical"}, {"priority", ""}, {"source", "email"},
		{"clientId", "123"}, {"clientId", uuid.Nil}, {"occurredAt", "yesterday"}, {"title", 42},
	} {
		t.Run(fmt.Sprintf("%s=%v", testCase.field, testCase.value), func(t *testing.T) {
			input := buildTicketInput().withField(testCase.field, testCase.value)

			f.reporter.ForTest(t).Post("/tickets", input).RequireFieldError(testCase.field)
		})
	}
}

func TestEachOrganisationNumbersItsTicketsFromOne(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter)

	assert.Equal(t, 1, reportTicket(f.SignUpSupervisor("Olga")).Number)
}

func TestParallelCreatesWithReplaysLeaveNoGapInNumbers(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	var inputs []jsonObject
	var expectedNumbers []int
	for index := range 15 {
		inputs = append(inputs, buildTicketInput())
		expectedNumbers = append(expectedNumbers, index+1)
	}

	statuses := countParallelStatuses(45, func(index int) *servertest.Response {
		return f.reporter.Post("/tickets", inputs[index%len(inputs)])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 15, http.StatusOK: 30}, statuses)
	assert.ElementsMatch(t, expectedNumbers, listTicketNumbers(f.reporter, ""))
}

func TestParallelReplaysOfACreateEachReturnTheStoredTicket(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	input := buildTicketInput()
	original := f.reporter.Post("/tickets", input)

	statuses := countParallelStatuses(10, func(int) *servertest.Response {
		replay := f.reporter.Post("/tickets", input)
		assert.JSONEq(t, string(original.Body), string(replay.Body))
		return replay
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
	assert.Equal(t, []int{1}, listTicketNumbers(f.reporter, ""))
	assert.Equal(t, 1, countNotifications(f.supervisor, "created"))
}

func TestReplayOfACreateKeepsLaterChanges(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("closed")

	response := f.reporter.Post("/tickets", buildTicketInput(jsonObject{"clientId": ticket.ID, "title": "Other title"}))

	assert.Equal(t, ticket, servertest.Decode[api.Ticket](response, http.StatusOK))
}

func TestCreateTicketRejectsAnotherUsersClientID(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	input := buildTicketInput(jsonObject{"clientId": reportTicket(f.reporter).ID})

	for _, client := range []*servertest.Client{f.supervisor, f.technician, f.SignUpSupervisor("Olga")} {
		assert.Equal(t, "client_id_conflict", client.Post("/tickets", input).RequireError(http.StatusConflict).Code)
	}
}
