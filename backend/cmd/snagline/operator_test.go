package main

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func captureCommand(t *testing.T, server *servertest.Server, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	err := runCommand(t.Context(), arguments, map[string]string{"DATABASE_URL": server.DatabaseURL}, &output)
	return output.String(), err
}

func loadState(t *testing.T, server *servertest.Server, user api.User) account.State {
	t.Helper()
	storedUser, err := account.LoadUser(server.DB, user.ID)
	require.NoError(t, err)
	return storedUser.State
}

// createRemovedAndActiveUsers returns two accounts with the same e-mail address.
func createRemovedAndActiveUsers(server *servertest.Server) (removedUser, activeUser api.User) {
	supervisor := server.SignUpSupervisor("Sam")
	removedUser = supervisor.AddMember("Lee", account.RoleReporter).User
	supervisor.Delete("/members/" + removedUser.ID.String()).RequireStatus(http.StatusNoContent)
	response := server.Anonymous.Post("/auth/signup", api.SignUpInput{
		Email: removedUser.Email, Password: servertest.Password, DisplayName: "Lee", OrganisationName: new("North Site"),
	})
	return removedUser, servertest.Decode[api.Session](response, http.StatusCreated).User
}

func TestCreateResetCodePrintsCodeForActiveAccount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	_, user := createRemovedAndActiveUsers(server)

	output, err := captureCommand(t, server, "create-reset-code", strings.ToUpper(user.Email))

	require.NoError(t, err)
	server.Anonymous.Post("/auth/password-reset", api.PasswordResetInput{
		Email: user.Email, ResetCode: regexp.MustCompile(`\b[A-Z2-9]{8}\b`).FindString(output), NewPassword: "a new password",
	}).RequireStatus(http.StatusNoContent)
}

func TestDeleteUserErasesAccountByEmail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	user := server.SignUpSupervisor("Sam").AddMember("Lee", account.RoleReporter).User

	_, err := captureCommand(t, server, "delete-user", user.Email)

	require.NoError(t, err)
	assert.Equal(t, account.StateDeleted, loadState(t, server, user))
}

func TestDeleteUserListsAccountsOfAmbiguousEmail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	removedUser, activeUser := createRemovedAndActiveUsers(server)

	_, err := captureCommand(t, server, "delete-user", removedUser.Email)

	assert.ErrorContains(t, err, removedUser.ID.String()+"  removed")
	assert.ErrorContains(t, err, activeUser.ID.String()+"  active")
}

func TestDeleteUserErasesOnlyAccountWithID(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	removedUser, activeUser := createRemovedAndActiveUsers(server)

	_, err := captureCommand(t, server, "delete-user", removedUser.ID.String())

	require.NoError(t, err)
	assert.Equal(t, account.StateDeleted, loadState(t, server, removedUser))
	assert.Equal(t, account.StateActive, loadState(t, server, activeUser))
}

func TestDeleteUserRefusesLastSupervisor(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")
	supervisor.AddMember("Lee", account.RoleReporter)

	_, err := captureCommand(t, server, "delete-user", supervisor.User.Email)

	assert.ErrorContains(t, err, "last supervisor")
}

func TestOperatorCommandsReportUnknownEmail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for _, command := range []string{"create-reset-code", "delete-user"} {
		_, err := captureCommand(t, server, command, "nobody@example.com")

		assert.EqualError(t, err, `no account matches "nobody@example.com"`)
	}
}

func TestWrongArgumentsReportUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"unknown"}, {"delete-user"}, {"serve", "extra"}} {
		assert.ErrorContains(t, runCommand(t.Context(), arguments, nil, io.Discard), usage)
	}
}
