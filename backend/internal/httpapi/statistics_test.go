package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func fetchStatistics(client *servertest.Client, query string) api.Statistics {
	return servertest.Decode[api.Statistics](client.Get("/statistics?"+query), http.StatusOK)
}

func (f organisationFixture) setClock(t *testing.T, timestamp string) {
	t.Helper()
	target, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(t, err)
	f.Clock.SetTime(target)
}

func TestStatisticsCountsEqualLengthsOfTheirLists(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, status := range []api.TicketStatus{"open", "in_progress", "in_progress", "resolved", "closed"} {
		fixture.prepareAssignedTicket(status)
	}
	fixture.insertFillerTickets(t, 30)
	fixture.Clock.Advance(8 * 24 * time.Hour)
	reportTicket(fixture.reporter)

	statistics := fetchStatistics(fixture.supervisor, "")

	for query, count := range map[string]int{
		"unassigned=true":    statistics.UnassignedCount,
		"overdue=true":       statistics.OverdueCount,
		"status=in_progress": statistics.InProgressCount,
		"status=resolved":    statistics.ResolvedCount,
	} {
		assert.Positive(t, count, query)
		assert.Len(t, listTicketNumbers(fixture.supervisor, "scope=all&"+query), count, query)
	}
}

func TestStatisticsDaysFollowLocalMidnightAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	// The times are a minute before and after each end of one day.
	for zoneName, times := range map[string][4]string{
		"Europe/London":    {"2025-03-29T23:59:00Z", "2025-03-30T00:01:00Z", "2025-03-30T23:59:00+01:00", "2025-03-31T00:01:00+01:00"},
		"America/New_York": {"2025-11-01T23:59:00-04:00", "2025-11-02T00:01:00-04:00", "2025-11-02T23:59:00-05:00", "2025-11-03T00:01:00-05:00"},
		"America/Santiago": {"2025-09-06T23:59:00-04:00", "2025-09-07T01:01:00-03:00", "2025-09-07T23:59:00-03:00", "2025-09-08T00:01:00-03:00"},
		"America/Havana":   {"2025-11-01T23:59:00-04:00", "2025-11-02T00:01:00-04:00", "2025-11-02T23:59:00-05:00", "2025-11-03T00:01:00-05:00"},
		"Asia/Beirut":      {"2025-03-29T23:59:00+02:00", "2025-03-30T01:01:00+03:00", "2025-03-30T23:59:00+03:00", "2025-03-31T00:01:00+03:00"},
		"Asia/Calcutta":    {"2025-03-29T23:59:00+05:30", "2025-03-30T00:01:00+05:30", "2025-03-30T23:59:00+05:30", "2025-03-31T00:01:00+05:30"},
	} {
		t.Run(zoneName, func(t *testing.T) {
			t.Parallel()
			fixture := startOrganisation(t)
			expectedCounts := map[string]int{}
			for _, timestamp := range times {
				fixture.setClock(t, timestamp)
				reportTicket(fixture.reporter)
				expectedCounts[timestamp[:len(time.DateOnly)]]++
			}

			days := fetchStatistics(fixture.supervisor, "timeZone="+zoneName).Days

			actualCounts := map[string]int{}
			for _, day := range days[len(days)-3:] {
				actualCounts[day.Date.String()] = day.ReportedCount
			}
			assert.Equal(t, expectedCounts, actualCounts)
		})
	}
}

func TestStatisticsCountResolutionOfTicketFromBeforePeriod(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	fixture.setClock(t, "2025-06-01T12:00:00Z")
	ticket := fixture.prepareAssignedTicket("open")
	fixture.setClock(t, "2025-06-08T12:00:00Z")
	fixture.advanceStatus(ticket, "closed")

	statistics := fetchStatistics(fixture.supervisor, "")

	assert.Equal(t, 1, statistics.Days[6].ResolvedCount)
	assert.Empty(t, statistics.TopCategories)
}

func TestStatisticsGiveMedianResolutionTime(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, duration := range []time.Duration{time.Hour, 2 * time.Hour, 4 * time.Hour, 50 * time.Hour} {
		ticket := fixture.prepareAssignedTicket("in_progress")
		fixture.Clock.Advance(duration)
		fixture.advanceStatus(ticket, "resolved")
	}

	median := fetchStatistics(fixture.supervisor, "").MedianResolutionSeconds

	require.NotNil(t, median)
	assert.InDelta(t, (3 * time.Hour).Seconds(), *median, 60)
}

func TestStatisticsDoNotCountReopenedTicketAsResolved(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	addEvent(fixture.reporter, fixture.prepareAssignedTicket("resolved"), buildReopening())

	assert.Nil(t, fetchStatistics(fixture.supervisor, "").MedianResolutionSeconds)
}

func TestStatisticsListEveryTechnicianByActiveCount(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	idle := fixture.supervisor.AddMember("Ana", account.RoleTechnician)
	for _, status := range []api.TicketStatus{"open", "in_progress", "closed"} {
		fixture.prepareAssignedTicket(status)
	}

	assert.Equal(t, []api.Workload{
		{Assignee: api.Person{ID: fixture.technician.User.ID, DisplayName: "Tess"}, ActiveCount: 2, ResolvedCount: 1},
		{Assignee: api.Person{ID: idle.User.ID, DisplayName: "Ana"}},
	}, fetchStatistics(fixture.supervisor, "").Workloads)
}

func TestStatisticsRankTopFiveCategories(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, category := range []string{"electrical", "plumbing", "hvac", "cleaning", "security", "it", "it"} {
		reportTicket(fixture.reporter, jsonObject{"category": category})
	}

	categories := fetchStatistics(fixture.supervisor, "").TopCategories

	require.Len(t, categories, 5)
	assert.Equal(t, api.CategoryCount{Category: "it", TicketCount: 2}, categories[0])
}

func TestStatisticsMergeSpellingsUnderListedOrMostUsedName(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, location := range []string{"CAFÉ SÜD room 2", "café  süd, room2", "GYM", "Gym", "Gym"} {
		reportTicket(fixture.reporter, jsonObject{"location": location})
	}
	importLocations(fixture.supervisor, "Café Süd, Room 2")

	assert.Equal(t, []api.LocationCount{
		{Location: "Gym", TicketCount: 3}, {Location: "Café Süd, Room 2", TicketCount: 2},
	}, fetchStatistics(fixture.supervisor, "").TopLocations)
}

func TestStatisticsExcludeOtherOrganisations(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	outsider := fixture.SignUpSupervisor("Olga")
	fixture.setClock(t, "2025-06-01T12:00:00Z")
	expected := fetchStatistics(outsider, "dayCount=90")

	reportTicket(fixture.reporter)
	fixture.prepareAssignedTicket("resolved")

	assert.Equal(t, expected, fetchStatistics(outsider, "dayCount=90"))
}

func TestStatisticsRejectInvalidParameters(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	for query, field := range map[string]string{
		"dayCount=0": "dayCount", "dayCount=365": "dayCount", "timeZone=Mars/Olympus": "timeZone", "timeZone=Local": "timeZone",
	} {
		fixture.supervisor.Get("/statistics?" + query).RequireFieldError(field)
	}
}

func TestStatisticsRequireSupervisor(t *testing.T) {
	t.Parallel()

	startOrganisation(t).technician.Get("/statistics").RequireError(http.StatusForbidden)
}
