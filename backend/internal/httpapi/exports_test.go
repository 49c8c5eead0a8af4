package httpapi_test

import (
	"encoding/csv"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

const exportPath = "/exports/tickets.csv"

// parseExport returns each row's cells by their header.
func parseExport(t *testing.T, body []byte) []map[string]string {
	t.Helper()
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(body), "\uFEFF"))).ReadAll()
	require.NoError(t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, header := range records[0] {
			row[header] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func fetchExportRows(t *testing.T, client *servertest.Client, query string) []map[string]string {
	t.Helper()
	response := client.Get(exportPath + "?" + query)
	response.RequireStatus(http.StatusOK)
	return parseExport(t, response.Body)
}

func listExportedNumbers(t *testing.T, rows []map[string]string) []int {
	t.Helper()
	var numbers []int
	for _, row := range rows {
		number, err := strconv.Atoi(row["Number"])
		require.NoError(t, err)
		numbers = append(numbers, number)
	}
	return numbers
}

func TestExportDeclaresUTF8ToSpreadsheets(t *testing.T) {
	t.Parallel()

	response := startOrganisation(t).supervisor.Get(exportPath)

	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Regexp(t, "^\uFEFFNumber,Title,.*\r\n$", string(response.Body))
}

func TestExportRowHasLabelsNamesAndLocalTimes(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter, jsonObject{"category": "hvac", "location": `R&D <Lab> "Süd"`, "description": "Hot,\nand loud"})
	ticket = fixture.advanceStatus(addEvent(fixture.supervisor, ticket, buildAssignment(fixture.technician)), "resolved")
	formatTokyoTime := func(value time.Time) string { return value.Add(9 * time.Hour).Format(time.DateTime) }

	rows := fetchExportRows(t, fixture.supervisor, "timeZone=Asia/Tokyo")

	assert.Equal(t, []map[string]string{{
		"Number": "1", "Title": "Dripping tap", "Status": "Resolved", "Priority": "Medium", "Category": "HVAC",
		"Location": `R&D <Lab> "Süd"`, "Reporter": "Ravi", "Assignee": "Tess", "Source": "Form", "Description": "Hot,\nand loud",
		"Created": formatTokyoTime(ticket.CreatedAt), "Due": formatTokyoTime(ticket.DueAt),
		"Resolved": formatTokyoTime(*ticket.ResolvedAt), "Closed": "",
		"Updated": formatTokyoTime(ticket.UpdatedAt), "Time zone": "Asia/Tokyo",
	}}, rows)
}

func TestExportEscapesFormulasInAllUserText(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	member := fixture.supervisor.AddMember("=1+1", account.RoleTechnician)
	ticket := reportTicket(member, jsonObject{"title": "=1+1", "location": "=1+1", "description": "=1+1"})
	addEvent(fixture.supervisor, ticket, buildAssignment(member))

	row := fetchExportRows(t, fixture.supervisor, "")[0]

	for _, header := range []string{"Title", "Location", "Description", "Reporter", "Assignee"} {
		assert.Equal(t, "'=1+1", row[header], header)
	}
}

func TestExportHasSameTicketsAsList(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	fixture.prepareAssignedTicket("in_progress")
	reportTicket(fixture.reporter, jsonObject{"priority": "urgent", "category": "it"})
	reportTicket(fixture.supervisor, jsonObject{"title": "Roof leak"})
	reportTicket(fixture.SignUpSupervisor("Olga"))
	fixture.Clock.Advance(5 * time.Hour)

	for _, query := range []string{
		"scope=all", "scope=reported", "scope=all&status=in_progress", "scope=all&q=LEAK", "scope=all&priority=urgent",
		"scope=all&category=it", "scope=all&unassigned=true", "scope=all&overdue=true",
		"scope=all&assigneeId=" + fixture.technician.User.ID.String(),
	} {
		actual := listExportedNumbers(t, fetchExportRows(t, fixture.supervisor, query))

		assert.NotEmpty(t, actual, query)
		assert.ElementsMatch(t, listTicketNumbers(fixture.supervisor, query), actual, query)
	}
}

func TestExportRequiresSupervisor(t *testing.T) {
	t.Parallel()

	startOrganisation(t).technician.Get(exportPath + "?scope=reported").RequireError(http.StatusForbidden)
}
