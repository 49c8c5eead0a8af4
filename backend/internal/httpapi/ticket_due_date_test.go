package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func (f organisationFixture) sendMediumTarget(target time.Duration) *servertest.Response {
	return f.supervisor.Patch("/organisation", jsonObject{"resolutionMinutes": jsonObject{"medium": target.Minutes()}})
}

func TestDueDateFollowsDefaultTargetOfPriority(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	for priority, target := range map[string]time.Duration{
		"urgent": 4 * time.Hour, "high": 24 * time.Hour, "medium": 3 * 24 * time.Hour, "low": 7 * 24 * time.Hour,
	} {
		ticket := reportTicket(fixture.reporter, jsonObject{"priority": priority})

		assert.Equal(t, ticket.CreatedAt.Add(target), ticket.DueAt, priority)
	}
}

func TestDueDateCountsFromCreationAfterPriorityChange(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	fixture.Clock.Advance(time.Hour)

	ticket = addEvent(fixture.supervisor, ticket, buildPriorityChange("urgent"))

	assert.Equal(t, ticket.CreatedAt.Add(4*time.Hour), ticket.DueAt)
}

func TestTargetChangeMovesOnlyDueDateOfActiveTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	expected := fixture.prepareAssignedTicket("in_progress")
	expected.DueAt = expected.CreatedAt.Add(time.Hour)
	etag := fetchETag(fixture.reporter, expected)

	fixture.sendMediumTarget(time.Hour).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, servertest.Decode[api.Ticket](pollTicket(fixture.reporter, expected, etag), http.StatusOK))
}

func TestTargetChangeKeepsOtherTicketsUnchanged(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	resolved := fixture.prepareAssignedTicket("resolved")
	otherPriority := reportTicket(fixture.reporter, jsonObject{"priority": "low"})
	outsider := fixture.SignUpSupervisor("Olga")
	otherOrganisation := reportTicket(outsider)

	fixture.sendMediumTarget(time.Hour).RequireStatus(http.StatusOK)

	assert.Equal(t, resolved, fetchTicket(fixture.reporter, resolved))
	assert.Equal(t, otherPriority, fetchTicket(fixture.reporter, otherPriority))
	assert.Equal(t, otherOrganisation, fetchTicket(outsider, otherOrganisation))
}

func TestReopeningAppliesCurrentTarget(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("resolved")
	fixture.sendMediumTarget(time.Hour).RequireStatus(http.StatusOK)

	ticket = addEvent(fixture.reporter, ticket, buildReopening())

	assert.Equal(t, ticket.CreatedAt.Add(time.Hour), ticket.DueAt)
}

func TestTargetChangeReachesTicketsCreatedInParallel(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	statusCounts := countParallelStatuses(21, func(index int) *servertest.Response {
		if index == 10 {
			return fixture.sendMediumTarget(time.Hour)
		}
		return fixture.reporter.Post("/tickets", buildTicketInput())
	})
	fixture.Clock.Advance(2 * time.Hour)

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusOK: 1}, statusCounts)
	assert.Len(t, listTicketNumbers(fixture.reporter, "overdue=true"), 20)
}
