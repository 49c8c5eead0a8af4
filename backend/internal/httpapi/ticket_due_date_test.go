package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func (f ticketFixture) sendMediumTarget(target time.Duration) *servertest.Response {
	return f.supervisor.Patch("/organisation", jsonObject{"resolutionMinutes": jsonObject{"medium": target.Minutes()}})
}

func TestDueDateFollowsThePrioritysDefaultTarget(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	for priority, target := range map[string]time.Duration{
		"urgent": 4 * time.Hour, "high": 24 * time.Hour, "medium": 3 * 24 * time.Hour, "low": 7 * 24 * time.Hour,
	} {
		ticket := reportTicket(f.reporter, jsonObject{"priority": priority})

		assert.Equal(t, ticket.CreatedAt.Add(target), ticket.DueAt, priority)
	}
}

func TestDueDateCountsFromCreationAfterAPriorityChange(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	f.Clock.Advance(time.Hour)

	ticket = addEvent(f.supervisor, ticket, buildPriorityChange("urgent"))

	assert.Equal(t, ticket.CreatedAt.Add(4*time.Hour), ticket.DueAt)
}

func TestTargetChangeMovesOnlyTheDueDateOfAnActiveTicket(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	expected := f.prepareAssignedTicket("in_progress")
	expected.DueAt = expected.CreatedAt.Add(time.Hour)
	etag := fetchETag(f.reporter, expected)

	f.sendMediumTarget(time.Hour).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, servertest.Decode[api.Ticket](pollTicket(f.reporter, expected, etag), http.StatusOK))
}

func TestTargetChangeKeepsOtherTicketsUnchanged(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	resolved := f.prepareAssignedTicket("resolved")
	otherPriority := reportTicket(f.reporter, jsonObject{"priority": "low"})
	outsider := f.SignUpSupervisor("Olga")
	otherOrganisation := reportTicket(outsider)

	f.sendMediumTarget(time.Hour).RequireStatus(http.StatusOK)

	assert.Equal(t, resolved, fetchTicket(f.reporter, resolved))
	assert.Equal(t, otherPriority, fetchTicket(f.reporter, otherPriority))
	assert.Equal(t, otherOrganisation, fetchTicket(outsider, otherOrganisation))
}

func TestReopeningAppliesTheCurrentTarget(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("resolved")
	f.sendMediumTarget(time.Hour).RequireStatus(http.StatusOK)

	ticket = addEvent(f.reporter, ticket, buildReopening())

	assert.Equal(t, ticket.CreatedAt.Add(time.Hour), ticket.DueAt)
}

func TestTargetChangeReachesTicketsCreatedInParallel(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	statuses := countParallelStatuses(21, func(index int) *servertest.Response {
		if index == 10 {
			return f.sendMediumTarget(time.Hour)
		}
		return f.reporter.Post("/tickets", buildTicketInput())
	})
	f.Clock.Advance(2 * time.Hour)

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusOK: 1}, statuses)
	assert.Len(t, listTicketNumbers(f.reporter, "overdue=true"), 20)
}
