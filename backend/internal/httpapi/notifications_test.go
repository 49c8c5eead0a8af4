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

func fetchNotifications(client *servertest.Client) api.NotificationPage {
	return servertest.Decode[api.NotificationPage](client.Get("/notifications"), http.StatusOK)
}

func countNotifications(client *servertest.Client, kind api.NotificationKind) int {
	count := 0
	for _, item := range fetchNotifications(client).Items {
		if item.Kind == kind {
			count++
		}
	}
	return count
}

func markNotificationsRead(client *servertest.Client, body any) {
	client.Post("/notifications/read", body).RequireStatus(http.StatusNoContent)
}

func TestNotificationSaysWhoDidWhatToWhichTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, reportTicket(fixture.reporter), buildPriorityChange("high"))

	page := fetchNotifications(fixture.reporter)

	require.Len(t, page.Items, 1)
	assert.Equal(t, api.Notification{
		ID: page.Items[0].ID, TicketID: ticket.ID, TicketNumber: 1, TicketTitle: ticket.Title,
		Actor: &api.Person{ID: fixture.supervisor.User.ID, DisplayName: "Sam"},
		Kind:  "priority", FromValue: new("medium"), ToValue: new("high"), Priority: "high",
		CreatedAt: ticket.UpdatedAt,
	}, page.Items[0])
}

func TestNotificationsPageNewestFirstWithTotalUnreadCount(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for range 26 {
		reportTicket(fixture.reporter)
	}
	cursor := fetchNotifications(fixture.supervisor).NextCursor
	require.NotNil(t, cursor)

	page := servertest.Decode[api.NotificationPage](fixture.supervisor.Get("/notifications?cursor="+*cursor), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, 1, page.Items[0].TicketNumber)
	assert.Equal(t, 26, page.UnreadCount)
}

func TestNotificationListRejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.reporter.Get("/notifications?cursor=abc").RequireFieldError("cursor")
}

func TestDemotedSupervisorNoLongerSeesNotificationsOfNewTickets(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	demoted := fixture.supervisor.AddMember("Rosa", account.RoleSupervisor)
	reportTicket(fixture.reporter)

	fixture.setRole(demoted, "reporter")

	assert.Equal(t, api.NotificationPage{Items: []api.Notification{}}, fetchNotifications(demoted))
}

func TestMarkReadChangesOnlyListedNotifications(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter)
	reportTicket(fixture.reporter)
	newestID := fetchNotifications(fixture.supervisor).Items[0].ID

	markNotificationsRead(fixture.supervisor, jsonObject{"notificationIds": []uuid.UUID{newestID, uuid.New()}})

	page := fetchNotifications(fixture.supervisor)
	assert.True(t, page.Items[0].Read)
	assert.False(t, page.Items[1].Read)
	assert.Equal(t, 1, page.UnreadCount)
}

func TestMarkReadWithoutIDsMarksAll(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	for _, body := range []any{nil, jsonObject{}} {
		reportTicket(fixture.reporter)

		markNotificationsRead(fixture.supervisor, body)

		assert.Zero(t, fetchNotifications(fixture.supervisor).UnreadCount)
	}
}

func TestMarkReadWithEmptyListMarksNone(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter)

	markNotificationsRead(fixture.supervisor, jsonObject{"notificationIds": []uuid.UUID{}})

	assert.Equal(t, 1, fetchNotifications(fixture.supervisor).UnreadCount)
}

func TestMarkReadIgnoresOtherUsersNotifications(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	reportTicket(fixture.reporter)
	notificationID := fetchNotifications(fixture.supervisor).Items[0].ID

	for _, client := range []*servertest.Client{fixture.reporter, fixture.SignUpSupervisor("Olga")} {
		markNotificationsRead(client, jsonObject{"notificationIds": []uuid.UUID{notificationID}})
		markNotificationsRead(client, nil)
	}

	assert.Equal(t, 1, fetchNotifications(fixture.supervisor).UnreadCount)
}
