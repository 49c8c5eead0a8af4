package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func markNotificationsRead(client *servertest.Client, body any) {
	client.Post("/notifications/read", body).RequireStatus(http.StatusNoContent)
}

func TestNotificationSaysWhoDidWhatToWhichTicket(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, reportTicket(f.reporter), buildPriorityChange("high"))

	page := fetchNotifications(f.reporter)

	require.Len(t, page.Items, 1)
	assert.Equal(t, api.Notification{
		ID: page.Items[0].ID, TicketID: ticket.ID, TicketNumber: 1, TicketTitle: ticket.Title,
		Actor: &api.Person{ID: f.supervisor.User.ID, DisplayName: "Sam"},
		Kind:  "priority", FromValue: new("medium"), ToValue: new("high"), Priority: "high",
		CreatedAt: ticket.UpdatedAt,
	}, page.Items[0])
}

func TestNotificationsPageNewestFirstWithTheTotalUnreadCount(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	for range 26 {
		reportTicket(f.reporter)
	}
	cursor := fetchNotifications(f.supervisor).NextCursor
	require.NotNil(t, cursor)

	page := servertest.Decode[api.NotificationPage](f.supervisor.Get("/notifications?cursor="+*cursor), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, 1, page.Items[0].TicketNumber)
	assert.Equal(t, 26, page.UnreadCount)
}

func TestNotificationListRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	f.reporter.Get("/notifications?cursor=abc").RequireFieldError("cursor")
}

func TestDemotedSupervisorNoLongerSeesNotificationsOfNewTickets(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	demoted := f.supervisor.AddMember("Rosa", account.RoleSupervisor)
	reportTicket(f.reporter)

	f.setRole(demoted, "reporter")

	assert.Equal(t, api.NotificationPage{Items: []api.Notification{}}, fetchNotifications(demoted))
}

func TestMarkReadChangesOnlyTheListedNotifications(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter)
	reportTicket(f.reporter)
	newestID := fetchNotifications(f.supervisor).Items[0].ID

	markNotificationsRead(f.supervisor, jsonObject{"notificationIds": []uuid.UUID{newestID, uuid.New()}})

	page := fetchNotifications(f.supervisor)
	assert.True(t, page.Items[0].Read)
	assert.False(t, page.Items[1].Read)
	assert.Equal(t, 1, page.UnreadCount)
}

func TestMarkReadWithoutIDsMarksAll(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	for _, body := range []any{nil, jsonObject{}} {
		reportTicket(f.reporter)

		markNotificationsRead(f.supervisor, body)

		assert.Zero(t, fetchNotifications(f.supervisor).UnreadCount)
	}
}

func TestMarkReadWithAnEmptyListMarksNone(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter)

	markNotificationsRead(f.supervisor, jsonObject{"notificationIds": []uuid.UUID{}})

	assert.Equal(t, 1, fetchNotifications(f.supervisor).UnreadCount)
}

func TestMarkReadIgnoresOtherUsersNotifications(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	reportTicket(f.reporter)
	notificationID := fetchNotifications(f.supervisor).Items[0].ID

	for _, client := range []*servertest.Client{f.reporter, f.SignUpSupervisor("Olga")} {
		markNotificationsRead(client, jsonObject{"notificationIds": []uuid.UUID{notificationID}})
		markNotificationsRead(client, nil)
	}

	assert.Equal(t, 1, fetchNotifications(f.supervisor).UnreadCount)
}
