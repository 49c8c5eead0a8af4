package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func TestSignOutEndsOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	phone := servertest.Start(t).SignUpSupervisor("Sam")
	tablet := phone.SignInAgain()

	phone.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUpSupervisor("Sam")

	server.Clock.Advance(90 * 24 * time.Hour)

	client.Get("/me").RequireError(http.StatusUnauthorized)
}

func TestSessionIsRenewedByUse(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUpSupervisor("Sam")

	for range 3 {
		server.Clock.Advance(89 * 24 * time.Hour)

		client.Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestAuthenticationDoesNotWriteToRecentlyUsedSession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUpSupervisor("Sam")
	expectedRows := dumpTables(t, server)["sessions"]
	server.Clock.Advance(30 * time.Minute)

	client.Get("/me").RequireStatus(http.StatusOK)

	assert.Equal(t, expectedRows, dumpTables(t, server)["sessions"])
}

func TestSecretsAreNotStoredInPlainText(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	resetCode := issueResetCode(fixture.supervisor, fixture.reporter)

	for _, secret := range []string{servertest.Password, fixture.supervisor.Token, resetCode} {
		assert.Empty(t, findTablesContaining(t, fixture.Server, secret))
		assert.Empty(t, findTablesContaining(t, fixture.Server, fmt.Sprintf("%x", secret)))
	}
}

func TestCleanupJobDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	issueResetCode(fixture.supervisor, fixture.reporter)
	sendSignIn(fixture.Server, "nobody@example.com", "wrong password")
	fixture.Clock.Advance(account.SessionLifetime)
	currentSession := fixture.supervisor.SignInAgain()

	require.NoError(t, account.NewCleanupWorker(fixture.DB, fixture.Clock.Now).Work(t.Context(), nil))

	tables := dumpTables(t, fixture.Server)
	assert.Empty(t, tables["reset_codes"])
	assert.Empty(t, tables["rate_limit_counters"])
	assert.Len(t, tables["sessions"], 1)
	currentSession.Get("/me").RequireStatus(http.StatusOK)
}
