package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server"
	"snagline/internal/server/servertest"
)

func exhaustSignIns(replica *servertest.Server, email string) {
	for range 10 {
		sendSignIn(replica, email, "wrong password").RequireError(http.StatusUnauthorized)
	}
}

func sendForwardedSignIn(replica *servertest.Server, email, forwardedFor string) *servertest.Response {
	credentials := api.SignInInput{Email: email, Password: servertest.Password}
	return replica.Anonymous.WithHeader("X-Forwarded-For", forwardedFor).Post("/auth/signin", credentials)
}

func trustLoopbackProxy(options *server.Options) {
	options.TrustedProxies = []string{"127.0.0.1"}
}

func TestEachKindOfGuessIsLimitedToTenUnderConcurrency(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	member := fixture.reporter
	cases := []struct {
		kind          string
		failureStatus int
		send          func(int) *servertest.Response
	}{
		{"sign-in", http.StatusUnauthorized, func(int) *servertest.Response { return sendSignIn(fixture.Server, member.User.Email, "wrong") }},
		{"reset code", http.StatusUnauthorized, func(int) *servertest.Response { return fixture.sendPasswordReset(member, wrongResetCode) }},
		{"invite code", http.StatusBadRequest, func(int) *servertest.Response { return sendJoin(fixture.Server, member.User.Email, "000000") }},
		{"current password", http.StatusBadRequest, func(int) *servertest.Response { return sendPasswordChange(member, "wrong") }},
	}
	for _, testCase := range cases {
		statusCounts := countParallelStatuses(16, testCase.send)

		assert.Equal(t, map[int]int{testCase.failureStatus: 10, http.StatusTooManyRequests: 6}, statusCounts, testCase.kind)
	}
}

func TestSignInLimitRefusesCorrectPasswordOnEveryReplica(t *testing.T) {
	t.Parallel()
	replica := servertest.Start(t)
	email := replica.SignUpSupervisor("Sam").User.Email
	exhaustSignIns(replica, email)

	sendSignIn(replica.StartReplica(), strings.ToUpper(email), servertest.Password).RequireError(http.StatusTooManyRequests)
}

func TestSignInLimitReportsRemainingTime(t *testing.T) {
	t.Parallel()
	replica := servertest.Start(t)
	exhaustSignIns(replica, "nobody@example.com")
	replica.Clock.Advance(5 * time.Minute)

	response := sendSignIn(replica, "nobody@example.com", "wrong password")

	assert.Equal(t, "Too many attempts. Try again in 10 minutes.", response.RequireError(http.StatusTooManyRequests).Message)
	assert.InDelta(t, 570, response.RequireRetryAfter().Seconds(), 30)
}

func TestPasswordResetClearsSignInLimit(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	exhaustSignIns(fixture.Server, fixture.reporter.User.Email)

	fixture.sendPasswordReset(fixture.reporter, issueResetCode(fixture.supervisor, fixture.reporter))

	sendSignIn(fixture.Server, fixture.reporter.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestSignInLimitIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	replica := servertest.Start(t)
	email := replica.SignUpSupervisor("Sam").User.Email
	exhaustSignIns(replica, email)

	sendForwardedSignIn(replica, email, "192.0.2.1").RequireError(http.StatusTooManyRequests)
}

func TestSignInLimitUsesOnlyAddressAppendedByTrustedProxy(t *testing.T) {
	t.Parallel()
	replica := servertest.Start(t, trustLoopbackProxy)
	for range 10 {
		sendForwardedSignIn(replica, "nobody@example.com", "192.0.2.1")
	}

	sendForwardedSignIn(replica, "nobody@example.com", "192.0.2.2, 192.0.2.1").RequireError(http.StatusTooManyRequests)
	sendForwardedSignIn(replica, "nobody@example.com", "192.0.2.2").RequireError(http.StatusUnauthorized)
}
