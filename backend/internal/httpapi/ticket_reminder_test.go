package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f organisationFixture) countRemindersAfter(delay time.Duration) int {
	f.Clock.Advance(delay)
	f.RunDueJobs()
	return countNotifications(f.supervisor, "reminder")
}

func TestUnassignedUrgentTicketRemindsSupervisorsAfter15Minutes(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	reportTicket(fixture.supervisor, jsonObject{"priority": "urgent"})

	assert.Equal(t, 0, fixture.countRemindersAfter(14*time.Minute))
	assert.Equal(t, 1, fixture.countRemindersAfter(time.Minute))
}

func TestReminderHasNoActor(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter, jsonObject{"priority": "urgent"})

	require.Equal(t, 1, fixture.countRemindersAfter(time.Hour))

	assert.Nil(t, fetchNotifications(fixture.supervisor).Items[0].Actor)
}

func TestReminderCountsFromChangeToUrgent(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter, jsonObject{"priority": "high"})
	fixture.Clock.Advance(time.Hour)

	addEvent(fixture.supervisor, ticket, buildPriorityChange("urgent"))

	assert.Equal(t, 0, fixture.countRemindersAfter(14*time.Minute))
	assert.Equal(t, 1, fixture.countRemindersAfter(time.Minute))
}

func TestTicketThatBecomesUrgentTwiceRemindsOnce(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter, jsonObject{"priority": "urgent"})

	addEvent(fixture.supervisor, ticket, buildPriorityChange("low"))
	addEvent(fixture.supervisor, ticket, buildPriorityChange("urgent"))

	assert.Equal(t, 1, fixture.countRemindersAfter(time.Hour))
}

func TestTriagedTicketSendsNoReminder(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	for _, event := range []jsonObject{
		buildAssignment(fixture.technician),
		buildPriorityChange("high"),
		buildStatusChange("open", "closed").withField("text", "Duplicate"),
	} {
		addEvent(fixture.supervisor, reportTicket(fixture.reporter, jsonObject{"priority": "urgent"}), event)
	}

	assert.Equal(t, 0, fixture.countRemindersAfter(time.Hour))
}
