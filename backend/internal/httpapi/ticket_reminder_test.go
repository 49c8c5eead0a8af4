package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f ticketFixture) countRemindersAfter(delay time.Duration) int {
	f.Clock.Advance(delay)
	f.RunDueJobs()
	return countNotifications(f.supervisor, "reminder")
}

func TestUnassignedUrgentTicketRemindsSupervisorsAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	reportTicket(f.supervisor, jsonObject{"priority": "urgent"})

	assert.Equal(t, 0, f.countRemindersAfter(14*time.Minute))
	assert.Equal(t, 1, f.countRemindersAfter(time.Minute))
}

func TestReminderHasNoActor(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter, jsonObject{"priority": "urgent"})

	require.Equal(t, 1, f.countRemindersAfter(time.Hour))

	assert.Nil(t, fetchNotifications(f.supervisor).Items[0].Actor)
}

func TestReminderCountsFromTheChangeToUrgent(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter, jsonObject{"priority": "high"})
	f.Clock.Advance(time.Hour)

	addEvent(f.supervisor, ticket, buildPriorityChange("urgent"))

	assert.Equal(t, 0, f.countRemindersAfter(14*time.Minute))
	assert.Equal(t, 1, f.countRemindersAfter(time.Minute))
}

func TestTicketThatBecomesUrgentTwiceRemindsOnce(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter, jsonObject{"priority": "urgent"})

	addEvent(f.supervisor, ticket, buildPriorityChange("low"))
	addEvent(f.supervisor, ticket, buildPriorityChange("urgent"))

	assert.Equal(t, 1, f.countRemindersAfter(time.Hour))
}

func TestTriagedTicketSendsNoReminder(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	for _, event := range []jsonObject{
		buildAssignment(f.technician),
		buildPriorityChange("high"),
		buildStatusChange("open", "closed").withField("text", "Duplicate"),
	} {
		addEvent(f.supervisor, reportTicket(f.reporter, jsonObject{"priority": "urgent"}), event)
	}

	assert.Equal(t, 0, f.countRemindersAfter(time.Hour))
}
