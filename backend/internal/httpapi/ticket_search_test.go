package httpapi_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/internal/server/servertest"
)

func searchTicketNumbers(client *servertest.Client, query string) []int {
	return listTicketNumbers(client, "q="+url.QueryEscape(query))
}

func TestSearchRequiresEveryTermAsLiteralSubstring(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter, jsonObject{"title": "Water LEAK", "location": "Café Süd", "description": "Under the sink"})
	reportTicket(fixture.reporter, jsonObject{"title": "Leaking roof", "location": "Hall B", "description": "100% wet"})
	reportTicket(fixture.reporter, jsonObject{"title": "Fan_2 won’t start", "location": "Кухня", "description": `C:\logs?`})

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
		assert.Equal(t, expected, searchTicketNumbers(fixture.reporter, query), query)
	}
}

func TestSearchMatchesNumberExactlyOnlyAfterHash(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter, jsonObject{"description": "Same fault as #142"})
	reportTicket(fixture.reporter, jsonObject{"location": "Room 142"})
	fixture.insertFillerTickets(t, 1200)

	for query, expected := range map[string][]int{
		"142": {1, 2, 142, 1142}, "#142": {1, 142}, "#2": {2}, "#142 fault": {1}, "#99999999999999999999": nil,
	} {
		assert.ElementsMatch(t, expected, searchTicketNumbers(fixture.reporter, query), query)
	}
}

func TestSearchPagesFromRecentTicketsIntoOldOnes(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var expected []int
	for index := range 60 {
		if index == 30 {
			fixture.insertFillerTickets(t, 2100)
		}
		expected = slices.Insert(expected, 0, reportTicket(fixture.reporter).Number)
	}

	assert.Equal(t, expected, searchTicketNumbers(fixture.reporter, "dripping"))
}

func TestSearchOfOldTicketsAppliesEveryCondition(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter, jsonObject{"title": "Boiler at 50%", "location": "Wing X"})
	reportTicket(fixture.reporter, jsonObject{"title": "Boiler at 50", "priority": "high"})
	fixture.insertFillerTickets(t, 8)
	reportTicket(fixture.technician, jsonObject{"title": "Boiler"})
	fixture.insertFillerTickets(t, 2100)

	for query, expected := range map[string][]int{
		"q=boiler": {2, 1}, "q=boiler+x": {1}, "q=x": {1}, "q=50%25": {1}, "q=boiler&priority=high": {2},
		"q=%2310": {10}, "q=%2311": nil,
	} {
		assert.Equal(t, expected, listTicketNumbers(fixture.reporter, query), query)
	}
}

func TestSearchFollowsEdit(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	addEvent(fixture.reporter, reportTicket(fixture.reporter), buildEdit("Burst pipe"))

	assert.Equal(t, []int{1}, searchTicketNumbers(fixture.reporter, "1 burst kitchen"))
	assert.Empty(t, searchTicketNumbers(fixture.reporter, "dripping"))
}
