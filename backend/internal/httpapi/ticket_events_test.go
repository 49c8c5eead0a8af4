package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func TestEventNamesInvalidFieldBeforeLoadingTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, testCase := range []struct {
		name  string
		event jsonObject
		field string
	}{
		{"no client ID", buildComment("Hello").withField("clientId", nil), "clientId"},
		{"unknown type", buildComment("Hello").withField("type", "deleted"), "type"},
		{"created type", buildComment("Hello").withField("type", "created"), "type"},
		{"no previous status", buildStatusChange("", "closed"), "fromValue"},
		{"unknown status", buildStatusChange("open", "done"), "toValue"},
		{"unknown priority", buildPriorityChange("critical"), "toValue"},
		{"malformed assignee ID", buildAssignment(fixture.technician).withField("toValue", "Tess"), "toValue"},
		{"NUL in an unused field", buildComment("Hello").withField("toValue", "\x00"), "toValue"},
		{"edit without fields", buildEdit("").withField("title", nil), "title"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			absentTicket := api.Ticket{ID: uuid.New()}

			sendEvent(fixture.supervisor.ForTest(t), absentTicket, testCase.event).RequireFieldError(testCase.field)
		})
	}
}

func TestStatusChangeIsRecordedUnderItsClientID(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	clientID := uuid.New()
	input := buildStatusChange("open", "closed").withField("clientId", clientID).withField("text", " Duplicate ")

	ticket := addEvent(fixture.supervisor, reportTicket(fixture.reporter), input)

	assert.Equal(t, api.TicketEvent{
		ID: clientID, TicketID: ticket.ID, Type: "status_changed",
		ActorID: fixture.supervisor.User.ID, Actor: api.Person{ID: fixture.supervisor.User.ID, DisplayName: "Sam"},
		FromValue: new("open"), ToValue: new("closed"), Text: new("Duplicate"),
		OccurredAt: ticket.UpdatedAt, CreatedAt: ticket.UpdatedAt,
	}, getLastEvent(ticket))
}

func TestResolvingAndClosingSetTheirTimes(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	resolved := fixture.prepareAssignedTicket("resolved")

	closed := addEvent(fixture.reporter, resolved, buildStatusChange("resolved", "closed"))

	assert.Equal(t, &resolved.UpdatedAt, closed.ResolvedAt)
	assert.Equal(t, &closed.UpdatedAt, closed.ClosedAt)
}

func TestReopeningClearsResolutionTime(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	ticket := addEvent(fixture.reporter, fixture.prepareAssignedTicket("resolved"), buildReopening())

	assert.Nil(t, ticket.ResolvedAt)
}

func TestStaleStatusIsReportedBeforeTransitionAndRole(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("in_progress")

	body := sendEvent(fixture.reporter, ticket, buildStatusChange("open", "resolved")).RequireError(http.StatusConflict)

	assert.Equal(t, api.ErrorBody{Code: "ticket_changed", Message: "Ticket was changed by someone else"}, body)
}

func TestOneOfParallelStatusChangesSucceeds(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("in_progress")

	statusCounts := countParallelStatuses(10, func(int) *servertest.Response {
		return sendEvent(fixture.technician, ticket, buildStatusChange("in_progress", "resolved"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statusCounts)
}

func TestPriorityChangeRecordsBothPriorities(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	ticket := addEvent(fixture.supervisor, reportTicket(fixture.reporter), buildPriorityChange("high"))

	assert.Equal(t, api.PriorityHigh, ticket.Priority)
	assert.Equal(t, new("medium"), getLastEvent(ticket).FromValue)
	assert.Equal(t, new("high"), getLastEvent(ticket).ToValue)
}

func TestEditKeepsOmittedDescription(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter, jsonObject{"description": "Since Monday"})

	ticket = addEvent(fixture.reporter, ticket, buildEdit("Burst pipe"))

	assert.Equal(t, "Burst pipe", ticket.Title)
	assert.Equal(t, "Since Monday", ticket.Description)
}

func TestEditCanClearDescription(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter, jsonObject{"description": "Since Monday"})

	ticket = addEvent(fixture.reporter, ticket, buildEdit(ticket.Title).withField("description", ""))

	assert.Empty(t, ticket.Description)
}

func TestEventKeepsClientTimeButFollowsOrderOfReceipt(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("in_progress")
	phoneTime := fixture.Clock.Now()
	fixture.Clock.Advance(4 * time.Hour)
	addEvent(fixture.reporter, ticket, buildComment("Any news?"))

	ticket = addEvent(fixture.technician, ticket, buildStatusChange("in_progress", "resolved").withField("occurredAt", phoneTime))

	assert.Equal(t, phoneTime, getLastEvent(ticket).OccurredAt)
	assert.WithinRange(t, getLastEvent(ticket).CreatedAt, phoneTime.Add(4*time.Hour), fixture.Clock.Now())
}

func TestImplausiblePhoneTimeBecomesTimeOfReceipt(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for name, phoneTime := range map[string]any{
		"a day ahead":     fixture.Clock.Now().AddDate(0, 0, 1),
		"over a year old": fixture.Clock.Now().AddDate(-1, 0, -1),
		"earliest time":   "0000-01-01T00:00:00+23:00",
		"latest time":     "9999-12-31T23:59:59-23:00",
	} {
		t.Run(name, func(t *testing.T) {
			reporter := fixture.reporter.ForTest(t)
			ticket := reportTicket(reporter, jsonObject{"occurredAt": phoneTime})

			ticket = addEvent(reporter, ticket, buildComment("Hello").withField("occurredAt", phoneTime))

			assert.Equal(t, ticket.CreatedAt, ticket.Events[0].OccurredAt)
			assert.Equal(t, ticket.UpdatedAt, ticket.Events[1].OccurredAt)
		})
	}
}

func TestChangeStaysLatestWhenServerClockIsBehind(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	original := reportTicket(fixture.reporter)
	fixture.Clock.Advance(-time.Minute)

	ticket := addEvent(fixture.reporter, original, buildComment("Hello"))

	assert.Greater(t, ticket.UpdatedAt, original.UpdatedAt)
	assert.Equal(t, api.TicketEventTypeComment, getLastEvent(ticket).Type)
}
