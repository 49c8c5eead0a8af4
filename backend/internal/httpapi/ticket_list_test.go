package httpapi_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
)

func TestEmptyTicketListHasAnItemsArrayAndNoCursor(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	assert.JSONEq(t, `{"items": []}`, string(f.reporter.Get("/tickets").Body))
}

func TestTicketListShowsSummaries(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("in_progress")

	assert.Equal(t, []api.TicketSummary{{
		ID: ticket.ID, Number: 1, Title: ticket.Title, Location: ticket.Location, Category: ticket.Category,
		Priority: ticket.Priority, Status: ticket.Status, Assignee: ticket.Assignee, IsReporter: true,
		UpdatedAt: ticket.UpdatedAt, DueAt: ticket.DueAt,
	}}, fetchTicketPage(f.reporter, "").Items)
}

func TestTicketListSelectsByScope(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	f.prepareAssignedTicket("open")
	reportTicket(f.technician)
	reportTicket(f.supervisor)

	assert.Equal(t, []int{1}, listTicketNumbers(f.technician, "scope=assigned"))
	assert.Equal(t, []int{2}, listTicketNumbers(f.technician, "scope=reported"))
	assert.Equal(t, []int{3}, listTicketNumbers(f.supervisor, ""))
	assert.Equal(t, []int{3, 2, 1}, listTicketNumbers(f.supervisor, "scope=all"))
}

func TestTicketListStartsWithTheLastUpdatedTicket(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	first := reportTicket(f.reporter)
	reportTicket(f.reporter)

	addEvent(f.supervisor, first, buildComment("Hello"))

	assert.Equal(t, []int{1, 2}, listTicketNumbers(f.reporter, ""))
}

func TestTicketListCombinesFilters(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter, jsonObject{"priority": "urgent", "category": "electrical", "title": "Sparks"})
	reportTicket(f.reporter, jsonObject{"priority": "low"})
	f.prepareAssignedTicket("open")
	f.prepareAssignedTicket("in_progress")
	f.prepareAssignedTicket("resolved")
	addEvent(f.supervisor, reportTicket(f.reporter), buildStatusChange("open", "closed").withField("text", "Duplicate"))
	f.Clock.Advance(4 * 24 * time.Hour)
	assigneeFilter := "assigneeId=" + f.technician.User.ID.String()

	for query, expected := range map[string][]int{
		"status=open":                    {3, 2, 1},
		"status=resolved&q=tap":          {5},
		"priority=low":                   {2},
		"category=electrical":            {1},
		"category=electrical&q=tap":      nil,
		assigneeFilter:                   {5, 4, 3},
		"unassigned=true":                {2, 1},
		"overdue=true":                   {4, 3, 1},
		"overdue=true&unassigned=true":   {1},
		"overdue=false&unassigned=false": {6, 5, 4, 3, 2, 1},
		"status=&q=":                     {6, 5, 4, 3, 2, 1},
	} {
		assert.Equal(t, expected, listTicketNumbers(f.supervisor, "scope=all&"+query), query)
	}
}

func TestTicketListNamesTheInvalidParameter(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for _, query := range []string{
		"scope=mine", "status=done", "priority=critical", "category=gardening", "assigneeId=7", "overdue=maybe",
		"cursor=abc", "q=%00", "q=%FF", "q=" + strings.Repeat("a", 201),
	} {
		parameter, _, _ := strings.Cut(query, "=")
		t.Run(parameter, func(t *testing.T) {
			f.supervisor.ForTest(t).Get("/tickets?" + query).RequireFieldError(parameter)
		})
	}
}

func TestTicketPagesListEachTicketOnceWhenTimesAreEqual(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	var expected []int
	for range 51 {
		expected = append(expected, reportTicket(f.reporter).Number)
	}
	require.NoError(t, f.DB.Exec("UPDATE tickets SET updated_at = now()").Error)

	assert.ElementsMatch(t, expected, listTicketNumbers(f.reporter, ""))
}

func TestNewTicketDoesNotShiftTheNextPage(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for range 26 {
		reportTicket(f.reporter)
	}
	cursor := fetchTicketPage(f.reporter, "").NextCursor
	require.NotNil(t, cursor)
	reportTicket(f.reporter)

	page := fetchTicketPage(f.reporter, "cursor="+*cursor)

	require.Len(t, page.Items, 1)
	assert.Equal(t, 1, page.Items[0].Number)
}
