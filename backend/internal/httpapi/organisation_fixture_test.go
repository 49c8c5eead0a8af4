package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

// noonUTC is a time at which a test cannot cross a day boundary.
var noonUTC = time.Date(2025, time.June, 1, 12, 0, 0, 0, time.UTC)

// organisationFixture is a server with one organisation that has a member in each role.
type organisationFixture struct {
	*servertest.Server
	supervisor *servertest.Client
	technician *servertest.Client
	reporter   *servertest.Client
}

func startOrganisation(t *testing.T) organisationFixture {
	t.Helper()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")
	return organisationFixture{
		Server:     server,
		supervisor: supervisor,
		technician: supervisor.AddMember("Tess", account.RoleTechnician),
		reporter:   supervisor.AddMember("Ravi", account.RoleReporter),
	}
}

func (f organisationFixture) setRole(member *servertest.Client, role api.Role) {
	f.supervisor.Patch(getMemberPath(member), api.MemberUpdate{Role: role}).RequireStatus(http.StatusOK)
}

func (f organisationFixture) removeMember(member *servertest.Client) {
	f.supervisor.Delete(getMemberPath(member)).RequireStatus(http.StatusNoContent)
}

func getMemberPath(member *servertest.Client) string {
	return "/members/" + member.User.ID.String()
}
