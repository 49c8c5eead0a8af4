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
	fixture := startOrganisation(t)
	clientID := uuid.New()

	ticket := reportTicket(fixture.reporter, jsonObject{
		"clientId": clientID, "title": " Sparking socket\n", "description": " By the 'A' desk? @Title ",
		"location": "\tRoom 204 ", "category": "electrical", "priority": "high", "source": "ai_chat",
	})

	assert.Equal(t, api.Ticket{
		ID: clientID, ClientID: clientID, OrgID: fixture.reporter.User.OrgID, Number: 1,
		Title: "Sparking socket", Description: "By the 'A' desk? @Title", Location: "Room 204",
		Category: "electrical", Priority: "high", Source: "ai_chat", Status: "open",
		ReporterID: fixture.reporter.User.ID, Reporter: api.Person{ID: fixture.reporter.User.ID, DisplayName: "Ravi"},
		CreatedAt: ticket.CreatedAt, UpdatedAt: ticket.CreatedAt, DueAt: ticket.CreatedAt.Add(24 * time.Hour),
		Events: ticket.Events, Attachments: []api.Attachment{},
	}, ticket)
}

func TestCreateTicketReturnsWhatLaterReadReturns(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	ticket := reportTicket(fixture.reporter, jsonObject{"occurredAt": time.Now().Add(-time.Hour).In(time.FixedZone("", 3600))})

	assert.Equal(t, ticket, fetchTicket(fixture.reporter, ticket))
}

func TestCreateTicketAppliesDefaults(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	ticket := reportTicket(fixture.reporter)

	assert.Equal(t, api.PriorityMedium, ticket.Priority)
	assert.Equal(t, api.TicketSourceForm, ticket.Source)
}

func TestCreateTicketNamesEveryMissingField(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	body := fixture.reporter.Post("/tickets", jsonObject{}).RequireError(http.StatusBadRequest)

	require.NotNil(t, body.Fields)
	assert.Equal(t, []string{"category", "clientId", "location", "title"}, slices.Sorted(maps.Keys(*body.Fields)))
}

func TestCreateTicketNamesInvalidField(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"category", "gardening"}, {"priority", "critical"}, {"priority", ""}, {"source", "email"},
		{"clientId", "123"}, {"clientId", uuid.Nil}, {"occurredAt", "yesterday"}, {"title", 42},
	} {
		t.Run(fmt.Sprintf("%s=%v", testCase.field, testCase.value), func(t *testing.T) {
			input := buildTicketInput().withField(testCase.field, testCase.value)

			fixture.reporter.ForTest(t).Post("/tickets", input).RequireFieldError(testCase.field)
		})
	}
}

func TestEachOrganisationNumbersItsTicketsFromOne(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter)

	assert.Equal(t, 1, reportTicket(fixture.SignUpSupervisor("Olga")).Number)
}

func TestParallelCreatesWithReplaysLeaveNoGapInNumbers(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var inputs []jsonObject
	var expectedNumbers []int
	for index := range 15 {
		inputs = append(inputs, buildTicketInput())
		expectedNumbers = append(expectedNumbers, index+1)
	}

	statusCounts := countParallelStatuses(45, func(index int) *servertest.Response {
		return fixture.reporter.Post("/tickets", inputs[index%len(inputs)])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 15, http.StatusOK: 30}, statusCounts)
	assert.ElementsMatch(t, expectedNumbers, listTicketNumbers(fixture.reporter, ""))
}

func TestParallelReplaysOfCreateEachReturnStoredTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	input := buildTicketInput()
	original := fixture.reporter.Post("/tickets", input)

	statusCounts := countParallelStatuses(10, func(int) *servertest.Response {
		replay := fixture.reporter.Post("/tickets", input)
		assert.JSONEq(t, string(original.Body), string(replay.Body))
		return replay
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statusCounts)
	assert.Equal(t, []int{1}, listTicketNumbers(fixture.reporter, ""))
	assert.Equal(t, 1, countNotifications(fixture.supervisor, "created"))
}

func TestReplayOfCreateKeepsLaterChanges(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("closed")

	response := fixture.reporter.Post("/tickets", buildTicketInput(jsonObject{"clientId": ticket.ID, "title": "Other title"}))

	assert.Equal(t, ticket, servertest.Decode[api.Ticket](response, http.StatusOK))
}

func TestCreateTicketRejectsAnotherUsersClientID(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	input := buildTicketInput(jsonObject{"clientId": reportTicket(fixture.reporter).ID})

	for _, client := range []*servertest.Client{fixture.supervisor, fixture.technician, fixture.SignUpSupervisor("Olga")} {
		assert.Equal(t, "client_id_conflict", client.Post("/tickets", input).RequireError(http.StatusConflict).Code)
	}
}
