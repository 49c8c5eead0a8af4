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

func TestEventNamesTheInvalidFieldBeforeLookingForTheTicket(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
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
		{"malformed assignee ID", buildAssignment(f.technician).withField("toValue", "Tess"), "toValue"},
		{"edit without fields", buildEdit("").withField("title", nil), "title"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			absentTicket := api.Ticket{ID: uuid.New()}

			sendEvent(f.supervisor.ForTest(t), absentTicket, testCase.event).RequireFieldError(testCase.field)
		})
	}
}

func TestStatusChangeIsRecordedUnderItsClientID(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	clientID := uuid.New()
	input := buildStatusChange("open", "closed").withField("clientId", clientID).withField("text", " Duplicate ")

	ticket := addEvent(f.supervisor, reportTicket(f.reporter), input)

	assert.Equal(t, api.TicketEvent{
		ID: clientID, TicketID: ticket.ID, Type: "status_changed",
		ActorID: f.supervisor.User.ID, Actor: api.Person{ID: f.supervisor.User.ID, DisplayName: "Sam"},
		FromValue: new("open"), ToValue: new("closed"), Text: new("Duplicate"),
		OccurredAt: ticket.UpdatedAt, CreatedAt: ticket.UpdatedAt,
	}, getLastEvent(ticket))
}

func TestResolvingAndClosingSetTheirTimes(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	resolved := f.prepareAssignedTicket("resolved")

	closed := addEvent(f.reporter, resolved, buildStatusChange("resolved", "closed"))

	assert.Equal(t, &resolved.UpdatedAt, closed.ResolvedAt)
	assert.Equal(t, &closed.UpdatedAt, closed.ClosedAt)
}

func TestReopeningClearsTheResolutionTime(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	ticket := addEvent(f.reporter, f.prepareAssignedTicket("resolved"), buildReopening())

	assert.Nil(t, ticket.ResolvedAt)
}

func TestStaleStatusIsReportedBeforeTransitionAndRole(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("in_progress")

	body := sendEvent(f.reporter, ticket, buildStatusChange("open", "resolved")).RequireError(http.StatusConflict)

	assert.Equal(t, api.ErrorBody{Code: "ticket_changed", Message: "Ticket was changed by someone else"}, body)
}

func TestOneOfParallelStatusChangesSucceeds(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("in_progress")

	statuses := countParallelStatuses(10, func(int) *servertest.Response {
		return sendEvent(f.technician, ticket, buildStatusChange("in_progress", "resolved"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statuses)
}

func TestPriorityChangeRecordsBothPriorities(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	ticket := addEvent(f.supervisor, reportTicket(f.reporter), buildPriorityChange("high"))

	assert.Equal(t, api.PriorityHigh, ticket.Priority)
	assert.Equal(t, new("medium"), getLastEvent(ticket).FromValue)
	assert.Equal(t, new("high"), getLastEvent(ticket).ToValue)
}

func TestEditKeepsAnOmittedDescription(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter, jsonObject{"description": "Since Monday"})

	ticket = addEvent(f.reporter, ticket, buildEdit("Burst pipe"))

	assert.Equal(t, "Burst pipe", ticket.Title)
	assert.Equal(t, "Since Monday", ticket.Description)
}

func TestEditCanClearTheDescription(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter, jsonObject{"description": "Since Monday"})

	ticket = addEvent(f.reporter, ticket, buildEdit(ticket.Title).withField("description", ""))

	assert.Empty(t, ticket.Description)
}

func TestEventKeepsThePhonesTimeButFollowsTheOrderOfReceipt(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("in_progress")
	phoneTime := f.Clock.Now()
	f.Clock.Advance(4 * time.Hour)
	addEvent(f.reporter, ticket, buildComment("Any news?"))

	ticket = addEvent(f.technician, ticket, buildStatusChange("in_progress", "resolved").withField("occurredAt", phoneTime))

	assert.Equal(t, phoneTime, getLastEvent(ticket).OccurredAt)
	assert.WithinRange(t, getLastEvent(ticket).CreatedAt, phoneTime.Add(4*time.Hour), f.Clock.Now())
}

func TestImplausiblePhoneTimeBecomesTheTimeOfReceipt(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for name, phoneTime := range map[string]any{
		"a day ahead":     f.Clock.Now().AddDate(0, 0, 1),
		"over a year old": f.Clock.Now().AddDate(-1, 0, -1),
		"earliest time":   "0000-01-01T00:00:00+23:00",
		"latest time":     "9999-12-31T23:59:59-23:00",
	} {
		t.Run(name, func(t *testing.T) {
			reporter := f.reporter.ForTest(t)
			ticket := reportTicket(reporter, jsonObject{"occurredAt": phoneTime})

			ticket = addEvent(reporter, ticket, buildComment("Hello").withField("occurredAt", phoneTime))

			assert.Equal(t, ticket.CreatedAt, ticket.Events[0].OccurredAt)
			assert.Equal(t, ticket.UpdatedAt, ticket.Events[1].OccurredAt)
		})
	}
}

func TestChangeStaysLatestWhenTheServerClockIsBehind(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	original := reportTicket(f.reporter)
	f.Clock.Advance(-time.Minute)

	ticket := addEvent(f.reporter, original, buildComment("Hello"))

	assert.Greater(t, ticket.UpdatedAt, original.UpdatedAt)
	assert.Equal(t, api.TicketEventTypeComment, getLastEvent(ticket).Type)
}
