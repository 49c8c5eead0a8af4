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

func (f ticketFixture) setClock(t *testing.T, timestamp string) {
	t.Helper()
	target, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(t, err)
	f.Clock.Advance(target.Sub(f.Clock.Now()))
}

func TestStatisticsCountsEqualTheLengthsOfTheirLists(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for _, status := range []api.TicketStatus{"open", "in_progress", "in_progress", "resolved", "closed"} {
		f.prepareAssignedTicket(status)
	}
	f.insertFillerTickets(t, 30)
	f.Clock.Advance(8 * 24 * time.Hour)
	reportTicket(f.reporter)

	statistics := fetchStatistics(f.supervisor, "")

	for query, count := range map[string]int{
		"unassigned=true":    statistics.UnassignedCount,
		"overdue=true":       statistics.OverdueCount,
		"status=in_progress": statistics.InProgressCount,
		"status=resolved":    statistics.ResolvedCount,
	} {
		assert.Positive(t, count, query)
		assert.Len(t, listTicketNumbers(f.supervisor, "scope=all&"+query), count, query)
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
			f := startTicketFixture(t)
			expectedCounts := map[string]int{}
			for _, timestamp := range times {
				f.setClock(t, timestamp)
				reportTicket(f.reporter)
				expectedCounts[timestamp[:len(time.DateOnly)]]++
			}

			days := fetchStatistics(f.supervisor, "timeZone="+zoneName).Days

			actualCounts := map[string]int{}
			for _, day := range days[len(days)-3:] {
				actualCounts[day.Date.String()] = day.ReportedCount
			}
			assert.Equal(t, expectedCounts, actualCounts)
		})
	}
}

func TestStatisticsCountAResolutionOfATicketFromBeforeThePeriod(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	f.setClock(t, "2025-06-01T12:00:00Z")
	ticket := f.prepareAssignedTicket("open")
	f.setClock(t, "2025-06-08T12:00:00Z")
	f.advanceStatus(ticket, "closed")

	statistics := fetchStatistics(f.supervisor, "")

	assert.Equal(t, 1, statistics.Days[6].ResolvedCount)
	assert.Empty(t, statistics.TopCategories)
}

func TestStatisticsGiveTheMedianResolutionTime(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for _, duration := range []time.Duration{time.Hour, 2 * time.Hour, 4 * time.Hour, 50 * time.Hour} {
		ticket := f.prepareAssignedTicket("in_progress")
		f.Clock.Advance(duration)
		f.advanceStatus(ticket, "resolved")
	}

	median := fetchStatistics(f.supervisor, "").MedianResolutionSeconds

	require.NotNil(t, median)
	assert.InDelta(t, (3 * time.Hour).Seconds(), *median, 60)
}

func TestStatisticsDoNotCountAReopenedTicketAsResolved(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	addEvent(f.reporter, f.prepareAssignedTicket("resolved"), buildReopening())

	assert.Nil(t, fetchStatistics(f.supervisor, "").MedianResolutionSeconds)
}

func TestStatisticsListEveryTechnicianByActiveCount(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	idle := f.supervisor.AddMember("Ana", account.RoleTechnician)
	for _, status := range []api.TicketStatus{"open", "in_progress", "closed"} {
		f.prepareAssignedTicket(status)
	}

	assert.Equal(t, []api.Workload{
		{Assignee: api.Person{ID: f.technician.User.ID, DisplayName: "Tess"}, ActiveCount: 2, ResolvedCount: 1},
		{Assignee: api.Person{ID: idle.User.ID, DisplayName: "Ana"}},
	}, fetchStatistics(f.supervisor, "").Workloads)
}

func TestStatisticsRankTheTopFiveCategories(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for _, category := range []string{"electrical", "plumbing", "hvac", "cleaning", "security", "it", "it"} {
		reportTicket(f.reporter, jsonObject{"category": category})
	}

	categories := fetchStatistics(f.supervisor, "").TopCategories

	require.Len(t, categories, 5)
	assert.Equal(t, api.CategoryCount{Category: "it", TicketCount: 2}, categories[0])
}

func TestStatisticsMergeSpellingsUnderTheListedOrMostUsedName(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for _, location := range []string{"CAFÉ SÜD room 2", "café  süd, room2", "GYM", "Gym", "Gym"} {
		reportTicket(f.reporter, jsonObject{"location": location})
	}
	importLocations(f.supervisor, "Café Süd, Room 2")

	assert.Equal(t, []api.LocationCount{
		{Location: "Gym", TicketCount: 3}, {Location: "Café Süd, Room 2", TicketCount: 2},
	}, fetchStatistics(f.supervisor, "").TopLocations)
}

func TestStatisticsExcludeOtherOrganisations(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	outsider := f.SignUpSupervisor("Olga")
	f.setClock(t, "2025-06-01T12:00:00Z")
	expected := fetchStatistics(outsider, "dayCount=90")

	reportTicket(f.reporter)
	f.prepareAssignedTicket("resolved")

	assert.Equal(t, expected, fetchStatistics(outsider, "dayCount=90"))
}

func TestStatisticsRejectInvalidParameters(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	for query, field := range map[string]string{
		"dayCount=0": "dayCount", "dayCount=365": "dayCount", "timeZone=Mars/Olympus": "timeZone", "timeZone=Local": "timeZone",
	} {
		f.supervisor.Get("/statistics?" + query).RequireFieldError(field)
	}
}

func TestStatisticsRequireASupervisor(t *testing.T) {
	t.Parallel()

	startTicketFixture(t).technician.Get("/statistics").RequireError(http.StatusForbidden)
}
