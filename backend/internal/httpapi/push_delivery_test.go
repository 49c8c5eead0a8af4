package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/notification"
	"snagline/internal/push"
	"snagline/internal/ticket"
)

func (f organisationFixture) listPushJobValues(t *testing.T, column string) []string {
	t.Helper()
	var values []string
	require.NoError(t, f.DB.Table("river_job").Where("kind = ?", notification.PushArgs{}.Kind()).Pluck(column, &values).Error)
	return values
}

func TestAssignmentIsPushedToAssignee(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.technician, "phone")
	ticketID := fixture.prepareAssignedTicket(api.TicketStatusOpen).ID

	fixture.RunDueJobs()

	records := fixture.Pushes.ListRecords(fixture.technician.User.ID)
	require.Len(t, records, 1)
	assert.Equal(t, push.PlatformAndroid, records[0].Device.Platform)
	assert.Equal(t, push.Message{
		NotificationID: fetchNotifications(fixture.technician).Items[0].ID,
		TicketID:       ticketID,
		Title:          "#1 Dripping tap",
		Body:           "Sam assigned this to you · Kitchen",
		Priority:       ticket.PriorityMedium,
	}, records[0].Message)
}

func TestReminderIsPushedAlthoughItHasNoEvent(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter, jsonObject{"priority": "urgent"})
	registerPushToken(fixture.supervisor, "phone")

	fixture.Clock.Advance(15 * time.Minute)

	assert.Equal(t, []string{"phone"}, fixture.deliverPushes(fixture.supervisor))
}

func TestPreferencesSuppressPushesOfTheirPriorityOnly(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		preferences jsonObject
		expected    []ticket.Priority
	}{
		"low off":    {jsonObject{"low": false}, []ticket.Priority{"medium", "high", "urgent"}},
		"medium off": {jsonObject{"medium": false}, []ticket.Priority{"low", "high", "urgent"}},
		"all off":    {jsonObject{"low": false, "medium": false, "high": false}, []ticket.Priority{"urgent"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := startOrganisation(t)
			registerPushToken(fixture.supervisor, "phone")
			fixture.supervisor.Patch("/me", jsonObject{"notifyPrefs": testCase.preferences}).RequireStatus(http.StatusOK)
			for _, priority := range []string{"low", "medium", "high", "urgent"} {
				reportTicket(fixture.reporter, jsonObject{"priority": priority})
			}

			fixture.RunDueJobs()

			var actual []ticket.Priority
			for _, record := range fixture.Pushes.ListRecords(fixture.supervisor.User.ID) {
				actual = append(actual, record.Message.Priority)
			}
			assert.ElementsMatch(t, testCase.expected, actual)
		})
	}
}

func TestRecipientWithoutTokenGetsNoPushJob(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	reportTicket(fixture.reporter)

	assert.Empty(t, fixture.listPushJobValues(t, "state"))
}

func TestPushJobArgumentsHoldOnlyIDs(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.supervisor, "phone")

	reportTicket(fixture.reporter)

	arguments := fixture.listPushJobValues(t, "args")
	require.Len(t, arguments, 1)
	assert.Regexp(t, `^\{("\w+Id": "[0-9a-f-]{36}"(, )?)+\}$`, arguments[0])
}
