package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/push"
)

func (f ticketFixture) listPushJobValues(t *testing.T, column string) []string {
	t.Helper()
	var values []string
	require.NoError(t, f.DB.Table("river_job").Where("kind = ?", push.Delivery{}.Kind()).Pluck(column, &values).Error)
	return values
}

func TestAssignmentIsPushedToAssignee(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	registerPushToken(f.technician, "phone")
	ticket := f.prepareAssignedTicket(api.TicketStatusOpen)

	f.RunDueJobs()

	records := f.Pushes.ListRecords(f.technician.User.ID)
	require.Len(t, records, 1)
	assert.Equal(t, push.PlatformAndroid, records[0].Device.Platform)
	assert.Equal(t, push.Message{
		NotificationID: fetchNotifications(f.technician).Items[0].ID,
		TicketID:       ticket.ID,
		Title:          "#1 Dripping tap",
		Body:           "Sam assigned this to you · Kitchen",
		Priority:       push.PriorityMedium,
	}, records[0].Message)
}

func TestReminderIsPushedAlthoughItHasNoEvent(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter, jsonObject{"priority": "urgent"})
	registerPushToken(f.supervisor, "phone")

	f.Clock.Advance(15 * time.Minute)

	assert.Equal(t, []string{"phone"}, f.deliverPushes(f.supervisor))
}

func TestPreferencesSuppressPushesOfTheirPriorityOnly(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		preferences jsonObject
		expected    []push.Priority
	}{
		"low off":    {jsonObject{"low": false}, []push.Priority{"medium", "high", "urgent"}},
		"medium off": {jsonObject{"medium": false}, []push.Priority{"low", "high", "urgent"}},
		"all off":    {jsonObject{"low": false, "medium": false, "high": false}, []push.Priority{"urgent"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startTicketFixture(t)
			registerPushToken(f.supervisor, "phone")
			f.supervisor.Patch("/me", jsonObject{"notifyPrefs": testCase.preferences}).RequireStatus(http.StatusOK)
			for _, priority := range []string{"low", "medium", "high", "urgent"} {
				reportTicket(f.reporter, jsonObject{"priority": priority})
			}

			f.RunDueJobs()

			var actual []push.Priority
			for _, record := range f.Pushes.ListRecords(f.supervisor.User.ID) {
				actual = append(actual, record.Message.Priority)
			}
			assert.ElementsMatch(t, testCase.expected, actual)
		})
	}
}

func TestRecipientWithoutTokenGetsNoPushJob(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	reportTicket(f.reporter)

	assert.Empty(t, f.listPushJobValues(t, "state"))
}

func TestPushJobArgumentsHoldOnlyIDs(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	registerPushToken(f.supervisor, "phone")

	reportTicket(f.reporter)

	arguments := f.listPushJobValues(t, "args")
	require.Len(t, arguments, 1)
	assert.Regexp(t, `^\{("\w+Id": "[0-9a-f-]{36}"(, )?)+\}$`, arguments[0])
}
