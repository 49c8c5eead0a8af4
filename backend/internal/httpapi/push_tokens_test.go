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
func (f organisationFixture) deliverPushes(recipient *servertest.Client) []string {
	f.RunDueJobs()
	var tokens []string
	for _, record := range f.Pushes.ListRecords(recipient.User.ID) {
		tokens = append(tokens, record.Device.Token)
	}
	return tokens
}

func (f organisationFixture) listStoredPushTokens(t *testing.T) []string {
	t.Helper()
	var tokens []string
	require.NoError(t, f.DB.Table("push_tokens").Pluck("token", &tokens).Error)
	return tokens
}

func TestPushGoesToEachSessionOfUser(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.technician, "phone")
	registerPushToken(fixture.technician.SignInAgain(), "tablet")

	fixture.prepareAssignedTicket(api.TicketStatusOpen)

	assert.ElementsMatch(t, []string{"phone", "tablet"}, fixture.deliverPushes(fixture.technician))
}

func TestQueuedPushGoesToLatestTokenOfSession(t *testing.T) {
	t.Parallel()
	for _, latestToken := range []string{"original", "rotated"} {
		t.Run(latestToken, func(t *testing.T) {
			fixture := startOrganisation(t)
			registerPushToken(fixture.technician, "original")
			fixture.prepareAssignedTicket(api.TicketStatusOpen)

			registerPushToken(fixture.technician, latestToken)

			assert.Equal(t, []string{latestToken}, fixture.deliverPushes(fixture.technician))
		})
	}
}

func TestSignOutStopsPushesButNotNotificationRecords(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.technician, "shared-phone")
	fixture.technician.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	fixture.prepareAssignedTicket(api.TicketStatusOpen)

	assert.Empty(t, fixture.deliverPushes(fixture.technician))
	assert.Equal(t, 1, countNotifications(fixture.technician.SignInAgain(), api.NotificationKindAssignment))
}

// After an offline sign-out, the previous owner's session is still valid.
func TestTokenThatChangesOwnerReceivesNoQueuedOrLaterPushOfPreviousOwner(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.technician, "shared-phone")
	ticket := fixture.prepareAssignedTicket(api.TicketStatusOpen)

	registerPushToken(fixture.reporter, "shared-phone")
	addEvent(fixture.supervisor, ticket, buildComment("Any news?"))

	assert.Empty(t, fixture.deliverPushes(fixture.technician))
	assert.Equal(t, []string{"shared-phone"}, fixture.deliverPushes(fixture.reporter))
}

func TestExpiredSessionReceivesNoPush(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.technician, "phone")
	fixture.prepareAssignedTicket(api.TicketStatusOpen)

	fixture.Clock.Advance(account.SessionLifetime)

	assert.Empty(t, fixture.deliverPushes(fixture.technician))
}

func TestParallelRegistrationsLeaveTokenWithOneOwner(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	clients := []*servertest.Client{fixture.supervisor, fixture.technician, fixture.reporter}

	statusCounts := countParallelStatuses(12, func(index int) *servertest.Response {
		return sendPushToken(clients[index%len(clients)], "shared-phone", api.PushPlatformAndroid)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 12}, statusCounts)
	assert.Equal(t, []string{"shared-phone"}, fixture.listStoredPushTokens(t))
}

func TestIOSTokenIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	sendPushToken(fixture.technician, "00fc13ad", "ios").RequireStatus(http.StatusNoContent)

	sendPushToken(fixture.reporter, " 00FC13AD\n", "ios").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"00fc13ad"}, fixture.listStoredPushTokens(t))
}

func TestRegisterPushTokenRejectsMalformedToken(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	for _, token := range []string{"", "a/b", "a?b", "a\x00b", strings.Repeat("a", 1001)} {
		sendPushToken(fixture.reporter, token, "ios").RequireFieldError("token")
	}
}

func TestRegisterPushTokenRejectsUnknownPlatform(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	sendPushToken(fixture.reporter, "phone", "web").RequireFieldError("platform")
}
