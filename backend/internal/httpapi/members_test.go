package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func sendDemotion(supervisor, member *servertest.Client) *servertest.Response {
	return supervisor.Patch(getMemberPath(member), api.MemberUpdate{Role: api.RoleReporter})
}

func TestRoleChangeAppliesToExistingSession(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	response := fixture.supervisor.Patch(getMemberPath(fixture.reporter), api.MemberUpdate{Role: api.RoleSupervisor})

	assert.Equal(t, api.RoleSupervisor, servertest.Decode[api.Member](response, http.StatusOK).Role)
	fixture.reporter.Get("/members").RequireStatus(http.StatusOK)
}

func TestRoleChangeRejectsUnknownRole(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.supervisor.Patch(getMemberPath(fixture.reporter), jsonObject{"role": "owner"}).RequireFieldError("role")
}

func TestTeamRoutesRequireSupervisor(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	memberPath := getMemberPath(fixture.supervisor)

	for _, client := range []*servertest.Client{fixture.technician, fixture.reporter} {
		client.Get("/members").RequireError(http.StatusForbidden)
		client.Patch(getMemberPath(client), api.MemberUpdate{Role: api.RoleSupervisor}).RequireError(http.StatusForbidden)
		client.Delete(memberPath).RequireError(http.StatusForbidden)
		client.Post(memberPath+"/reset-code", nil).RequireError(http.StatusForbidden)
		client.Patch("/organisation", jsonObject{"name": "Mine"}).RequireError(http.StatusForbidden)
		client.Post("/organisation/invite-code", nil).RequireError(http.StatusForbidden)
	}
}

func TestRemovalEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	resetCode := issueResetCode(fixture.supervisor, fixture.reporter)

	fixture.removeMember(fixture.reporter)

	fixture.reporter.Get("/me").RequireError(http.StatusUnauthorized)
	sendSignIn(fixture.Server, fixture.reporter.User.Email, servertest.Password).RequireError(http.StatusUnauthorized)
	fixture.sendPasswordReset(fixture.reporter, resetCode).RequireError(http.StatusUnauthorized)
}

func TestRemovalReplacesInviteCode(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	previousCode := fixture.supervisor.GetInviteCode()

	fixture.removeMember(fixture.reporter)

	sendJoin(fixture.Server, fixture.reporter.User.Email, previousCode).RequireFieldError("inviteCode")
}

func TestRemovalFreesEmailForAnotherOrganisation(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	otherSupervisor := fixture.SignUpSupervisor("Olga")

	fixture.removeMember(fixture.reporter)

	sendJoin(fixture.Server, fixture.reporter.User.Email, otherSupervisor.GetInviteCode()).RequireStatus(http.StatusCreated)
	assert.Equal(t, otherSupervisor.User.OrgID, fixture.reporter.SignInAgain().User.OrgID)
}

func TestRemovedMemberLeavesTeam(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.removeMember(fixture.technician)

	assert.NotContains(t, getMemberNames(fetchMemberPage(fixture.supervisor, "")), fixture.technician.User.DisplayName)
	sendDemotion(fixture.supervisor, fixture.technician).RequireError(http.StatusNotFound)
}

func TestRemovedMemberKeepsNameOnTickets(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)

	fixture.removeMember(fixture.reporter)

	assert.Equal(t, ticket.Reporter, fetchTicket(fixture.supervisor, ticket).Reporter)
}
