package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func sendPushToken(client *servertest.Client, token string, platform api.PushPlatform) *servertest.Response {
	return client.Put("/me/push-token", api.PushTokenInput{Token: token, Platform: platform})
}

func registerPushToken(client *servertest.Client, token string) {
	sendPushToken(client, token, api.PushPlatformAndroid).RequireStatus(http.StatusNoContent)
}

// deliverPushes runs the due jobs and returns the token of each push to the recipient.
func (f ticketFixture) deliverPushes(recipient *servertest.Client) []string {
	f.RunDueJobs()
	var tokens []string
	for _, record := range f.Pushes.ListRecords(recipient.User.ID) {
		tokens = append(tokens, record.Device.Token)
	}
	return tokens
}

func (f ticketFixture) listStoredPushTokens(t *testing.T) []string {
	t.Helper()
	var tokens []string
	require.NoError(t, f.DB.Table("push_tokens").Pluck("token", &tokens).Error)
	return tokens
}

func TestPushGoesToEachSessionOfUser(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	registerPushToken(f.technician, "phone")
	registerPushToken(f.technician.SignInAgain(), "tablet")

	f.prepareAssignedTicket(api.TicketStatusOpen)

	assert.ElementsMatch(t, []string{"phone", "tablet"}, f.deliverPushes(f.technician))
}

func TestQueuedPushGoesToLatestTokenOfSession(t *testing.T) {
	t.Parallel()
	for _, latestToken := range []string{"original", "rotated"} {
		f := startTicketFixture(t)
		registerPushToken(f.technician, "original")
		f.prepareAssignedTicket(api.TicketStatusOpen)

		registerPushToken(f.technician, latestToken)

		assert.Equal(t, []string{latestToken}, f.deliverPushes(f.technician))
	}
}

func TestSignOutStopsPushesButNotNotificationRecords(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	registerPushToken(f.technician, "shared-phone")
	f.technician.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	f.prepareAssignedTicket(api.TicketStatusOpen)

	assert.Empty(t, f.deliverPushes(f.technician))
	assert.Equal(t, 1, countNotifications(f.technician.SignInAgain(), api.NotificationKindAssignment))
}

// After an offline sign-out, the previous owner's session is still valid.
func TestTokenThatChangesOwnerReceivesNoQueuedOrLaterPushOfPreviousOwner(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	registerPushToken(f.technician, "shared-phone")
	ticket := f.prepareAssignedTicket(api.TicketStatusOpen)

	registerPushToken(f.reporter, "shared-phone")
	addEvent(f.supervisor, ticket, buildComment("Any news?"))

	assert.Empty(t, f.deliverPushes(f.technician))
	assert.Equal(t, []string{"shared-phone"}, f.deliverPushes(f.reporter))
}

func TestExpiredSessionReceivesNoPush(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	registerPushToken(f.technician, "phone")
	f.prepareAssignedTicket(api.TicketStatusOpen)

	f.Clock.Advance(account.SessionLifetime)

	assert.Empty(t, f.deliverPushes(f.technician))
}

func TestParallelRegistrationsLeaveTokenWithOneOwner(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	clients := []*servertest.Client{f.supervisor, f.technician, f.reporter}

	statusCounts := countParallelStatuses(12, func(index int) *servertest.Response {
		return sendPushToken(clients[index%len(clients)], "shared-phone", api.PushPlatformAndroid)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 12}, statusCounts)
	assert.Equal(t, []string{"shared-phone"}, f.listStoredPushTokens(t))
}

func TestIOSTokenIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	sendPushToken(f.technician, "00fc13ad", "ios").RequireStatus(http.StatusNoContent)

	sendPushToken(f.reporter, " 00FC13AD\n", "ios").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"00fc13ad"}, f.listStoredPushTokens(t))
}

func TestRegisterPushTokenRejectsMalformedToken(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	for _, token := range []string{"", "a/b", "a?b", "a\x00b", strings.Repeat("a", 1001)} {
		sendPushToken(f.reporter, token, "ios").RequireFieldError("token")
	}
}

func TestRegisterPushTokenRejectsUnknownPlatform(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	sendPushToken(f.reporter, "phone", "web").RequireFieldError("platform")
}
