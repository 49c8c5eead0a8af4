package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

// wrongResetCode has a character that issued codes never contain.
const wrongResetCode = "00000000"

func issueResetCode(supervisor, member *servertest.Client) string {
	response := supervisor.Post(getMemberPath(member)+"/reset-code", nil)
	return servertest.Decode[api.ResetCode](response, http.StatusCreated).ResetCode
}

func (f organisationFixture) sendPasswordReset(member *servertest.Client, resetCode string) *servertest.Response {
	input := api.PasswordResetInput{Email: member.User.Email, ResetCode: resetCode, NewPassword: newPassword}
	return f.Anonymous.Post("/auth/password-reset", input)
}

func TestResetPasswordAcceptsCodeAsTyped(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	code := strings.ToLower(issueResetCode(fixture.supervisor, fixture.reporter))

	fixture.sendPasswordReset(fixture.reporter, code[:4]+" - "+code[4:]).RequireStatus(http.StatusNoContent)

	sendSignIn(fixture.Server, fixture.reporter.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetPasswordEndsSessions(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	code := issueResetCode(fixture.supervisor, fixture.reporter)

	fixture.sendPasswordReset(fixture.reporter, code).RequireStatus(http.StatusNoContent)

	fixture.reporter.Get("/me").RequireError(http.StatusUnauthorized)
}

func TestResetCodeWorksOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	code := issueResetCode(fixture.supervisor, fixture.reporter)

	statusCounts := countParallelStatuses(6, func(int) *servertest.Response { return fixture.sendPasswordReset(fixture.reporter, code) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnauthorized: 5}, statusCounts)
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for age, expectedStatus := range map[time.Duration]int{59 * time.Minute: http.StatusNoContent, time.Hour: http.StatusUnauthorized} {
		code := issueResetCode(fixture.supervisor, fixture.reporter)

		fixture.Clock.Advance(age)

		assert.Equal(t, expectedStatus, fixture.sendPasswordReset(fixture.reporter, code).Status, "age=%s", age)
	}
}

func TestResetCodeExpiresAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusNoContent, 5: http.StatusUnauthorized} {
		member := fixture.supervisor.AddMember("Lee", account.RoleReporter)
		code := issueResetCode(fixture.supervisor, member)

		for range failureCount {
			fixture.sendPasswordReset(member, wrongResetCode).RequireError(http.StatusUnauthorized)
		}

		fixture.sendPasswordReset(member, code).RequireStatus(expectedStatus)
	}
}

func TestResetCodeIsReplacedByNewerCode(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	olderCode := issueResetCode(fixture.supervisor, fixture.reporter)

	issueResetCode(fixture.supervisor, fixture.reporter)

	fixture.sendPasswordReset(fixture.reporter, olderCode).RequireError(http.StatusUnauthorized)
}

func TestResetCodeDoesNotWorkForAnotherMember(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	code := issueResetCode(fixture.supervisor, fixture.reporter)

	fixture.sendPasswordReset(fixture.supervisor, code).RequireError(http.StatusUnauthorized)
}

func TestResetCodeSurvivesInvalidNewPassword(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	code := issueResetCode(fixture.supervisor, fixture.reporter)
	input := api.PasswordResetInput{Email: fixture.reporter.User.Email, ResetCode: code, NewPassword: "short"}

	fixture.Anonymous.Post("/auth/password-reset", input).RequireFieldError("newPassword")

	fixture.sendPasswordReset(fixture.reporter, code).RequireStatus(http.StatusNoContent)
}

func TestResetCodeIsRevokedWhenIssuerIsRemoved(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	issuer := fixture.supervisor.AddMember("Priya", account.RoleSupervisor)
	code := issueResetCode(issuer, fixture.supervisor)

	fixture.removeMember(issuer)

	fixture.sendPasswordReset(fixture.supervisor, code).RequireError(http.StatusUnauthorized)
}

func TestResetCodeIsRevokedWhenIssuerIsDemoted(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	issuer := fixture.supervisor.AddMember("Priya", account.RoleSupervisor)
	code := issueResetCode(issuer, fixture.supervisor)

	fixture.setRole(issuer, api.RoleTechnician)

	fixture.sendPasswordReset(fixture.supervisor, code).RequireError(http.StatusUnauthorized)
}

func TestSupervisorCannotIssueOwnResetCode(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")

	supervisor.Post(getMemberPath(supervisor)+"/reset-code", nil).RequireError(http.StatusForbidden)
}
