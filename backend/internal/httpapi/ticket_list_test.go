package httpapi_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
)

func TestEmptyTicketListHasItemsArrayAndNoCursor(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	assert.JSONEq(t, `{"items": []}`, string(fixture.reporter.Get("/tickets").Body))
}

func TestTicketListShowsSummaries(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("in_progress")

	assert.Equal(t, []api.TicketSummary{{
		ID: ticket.ID, Number: 1, Title: ticket.Title, Location: ticket.Location, Category: ticket.Category,
		Priority: ticket.Priority, Status: ticket.Status, Assignee: ticket.Assignee, IsReporter: true,
		UpdatedAt: ticket.UpdatedAt, DueAt: ticket.DueAt,
	}}, fetchTicketPage(fixture.reporter, "").Items)
}

func TestTicketListSelectsByScope(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	fixture.prepareAssignedTicket("open")
	reportTicket(fixture.technician)
	reportTicket(fixture.supervisor)

	assert.Equal(t, []int{1}, listTicketNumbers(fixture.technician, "scope=assigned"))
	assert.Equal(t, []int{2}, listTicketNumbers(fixture.technician, "scope=reported"))
	assert.Equal(t, []int{3}, listTicketNumbers(fixture.supervisor, ""))
	assert.Equal(t, []int{3, 2, 1}, listTicketNumbers(fixture.supervisor, "scope=all"))
}

func TestTicketListStartsWithLastUpdatedTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	first := reportTicket(fixture.reporter)
	reportTicket(fixture.reporter)

	addEvent(fixture.supervisor, first, buildComment("Hello"))

	assert.Equal(t, []int{1, 2}, listTicketNumbers(fixture.reporter, ""))
}

func TestTicketListCombinesFilters(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter, jsonObject{"priority": "urgent", "category": "electrical", "title": "Sparks"})
	reportTicket(fixture.reporter, jsonObject{"priority": "low"})
	fixture.prepareAssignedTicket("open")
	fixture.prepareAssignedTicket("in_progress")
	fixture.prepareAssignedTicket("resolved")
	addEvent(fixture.supervisor, reportTicket(fixture.reporter), buildStatusChange("open", "closed").withField("text", "Duplicate"))
	fixture.Clock.Advance(4 * 24 * time.Hour)
	assigneeFilter := "assigneeId=" + fixture.technician.User.ID.String()

	for query, expected := range map[string][]int{
		"status=open":                    {3, 2, 1},
		"status=resolved&q=tap":          {5},
		"priority=low":                   {2},
		"category=electrical":            {1},
		"category=electrical&q=tap":      nil,
		assigneeFilter:                   {5, 4, 3},
		"unassigned=true":                {2, 1},
		"overdue=true":                   {4, 3, 1},
		"overdue=true&status=closed":     nil,
		"overdue=true&unassigned=true":   {1},
		"overdue=false&unassigned=false": {6, 5, 4, 3, 2, 1},
		"status=&q=":                     {6, 5, 4, 3, 2, 1},
	} {
		assert.Equal(t, expected, listTicketNumbers(fixture.supervisor, "scope=all&"+query), query)
	}
}

func TestTicketListNamesInvalidParameter(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, query := range []string{
		"scope=mine", "status=done", "priority=critical", "category=gardening", "assigneeId=7", "overdue=maybe",
		"cursor=abc", "q=%00", "q=%FF", "q=" + strings.Repeat("a", 201),
	} {
		parameter, _, _ := strings.Cut(query, "=")
		t.Run(parameter, func(t *testing.T) {
			fixture.supervisor.ForTest(t).Get("/tickets?" + query).RequireFieldError(parameter)
		})
	}
}

func TestTicketPagesListEachTicketOnceWhenTimesAreEqual(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var expected []int
	for range 51 {
		expected = append(expected, reportTicket(fixture.reporter).Number)
	}
	require.NoError(t, fixture.DB.Exec("UPDATE tickets SET updated_at = now()").Error)

	assert.ElementsMatch(t, expected, listTicketNumbers(fixture.reporter, ""))
}

func TestNewTicketDoesNotShiftNextPage(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for range 26 {
		reportTicket(fixture.reporter)
	}
	cursor := fetchTicketPage(fixture.reporter, "").NextCursor
	require.NotNil(t, cursor)
	reportTicket(fixture.reporter)

	page := fetchTicketPage(fixture.reporter, "cursor="+*cursor)

	require.Len(t, page.Items, 1)
	assert.Equal(t, 1, page.Items[0].Number)
}
