package httpapi_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/server/servertest"
)

func searchTicketNumbers(client *servertest.Client, query string) []int {
	return listTicketNumbers(client, "q="+url.QueryEscape(query))
}

// insertFillerTickets adds tickets of the reporter that match no word, faster than the API can.
func (f ticketFixture) insertFillerTickets(t *testing.T, ticketCount int) {
	t.Helper()
	require.NoError(t, f.DB.Exec(`
		WITH counter AS (UPDATE ticket_counters SET last_number = last_number + @count RETURNING *)
		INSERT INTO tickets (
			id, org_id, number, search_text, title, location, description, category, priority, status, source,
			reporter_id, created_at, updated_at, due_at
		)
		SELECT gen_random_uuid(), org_id, number, number, '...', '.', '', 'other', 'low', 'open', 'form',
			@reporter, @now, @now, @now
		FROM counter, generate_series(last_number - @count + 1, last_number) AS number`,
		map[string]any{"count": ticketCount, "reporter": f.reporter.User.ID, "now": f.Clock.Now()},
	).Error)
}

func TestSearchRequiresEveryTermAsALiteralSubstring(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter, jsonObject{"title": "Water LEAK", "location": "Café Süd", "description": "Under the sink"})
	reportTicket(f.reporter, jsonObject{"title": "Leaking roof", "location": "Hall B", "description": "100% wet"})
	reportTicket(f.reporter, jsonObject{"title": "Fan_2 won’t start", "location": "Кухня", "description": `C:\logs?`})

	for query, expected := range map[string][]int{
		"leak":             {2, 1},
		"  SINK \t leak  ": {1},
		"leak fan":         nil,
		"leakcafe":         nil,
		"cafe sud":         {1},
		"CAFE\u0301":       {1},
		"róof":             {2},
		"КУХНЯ":            {3},
		"won't":            {3},
		"b":                {2},
		"hall b":           {2},
		"%":                {2},
		"00%":              {2},
		"w%r":              nil,
		"_":                {3},
		"lea_":             nil,
		`c:\logs?`:         {3},
		" ":                {3, 2, 1},
	} {
		assert.Equal(t, expected, searchTicketNumbers(f.reporter, query), query)
	}
}

func TestSearchMatchesANumberExactlyOnlyAfterAHash(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter, jsonObject{"description": "Same fault as #142"})
	reportTicket(f.reporter, jsonObject{"location": "Room 142"})
	f.insertFillerTickets(t, 1200)

	for query, expected := range map[string][]int{
		"142": {1, 2, 142, 1142}, "#142": {1, 142}, "#2": {2}, "#142 fault": {1}, "#99999999999999999999": nil,
	} {
		assert.ElementsMatch(t, expected, searchTicketNumbers(f.reporter, query), query)
	}
}

func TestSearchPagesFromRecentTicketsIntoOldOnes(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	var expected []int
	for index := range 60 {
		if index == 30 {
			f.insertFillerTickets(t, 2100)
		}
		expected = slices.Insert(expected, 0, reportTicket(f.reporter).Number)
	}

	assert.Equal(t, expected, searchTicketNumbers(f.reporter, "dripping"))
}

func TestSearchOfOldTicketsAppliesEveryCondition(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter, jsonObject{"title": "Boiler at 50%", "location": "Wing X"})
	reportTicket(f.reporter, jsonObject{"title": "Boiler at 50", "priority": "high"})
	f.insertFillerTickets(t, 8)
	reportTicket(f.technician, jsonObject{"title": "Boiler"})
	f.insertFillerTickets(t, 2100)

	for query, expected := range map[string][]int{
		"q=boiler": {2, 1}, "q=boiler+x": {1}, "q=x": {1}, "q=50%25": {1}, "q=boiler&priority=high": {2},
		"q=%2310": {10}, "q=%2311": nil,
	} {
		assert.Equal(t, expected, listTicketNumbers(f.reporter, query), query)
	}
}

func TestSearchFollowsAnEdit(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	addEvent(f.reporter, reportTicket(f.reporter), buildEdit("Burst pipe"))

	assert.Equal(t, []int{1}, searchTicketNumbers(f.reporter, "1 burst kitchen"))
	assert.Empty(t, searchTicketNumbers(f.reporter, "dripping"))
}
