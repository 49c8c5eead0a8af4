package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

// supervisorExits holds each request by which the supervisor member stops counting as one.
var supervisorExits = map[string]func(actor, member *servertest.Client) *servertest.Response{
	"demotion": sendDemotion,
	"removal": func(actor, member *servertest.Client) *servertest.Response {
		return actor.Delete(getMemberPath(member))
	},
	"deletion": func(_, member *servertest.Client) *servertest.Response {
		return member.Post("/deletion-requests", nil)
	},
}

func TestLastSupervisorMustNameSuccessor(t *testing.T) {
	t.Parallel()
	supervisor := startOrganisation(t).supervisor

	for name, sendExit := range supervisorExits {
		assert.Equal(t, "last_supervisor", sendExit(supervisor, supervisor).RequireError(http.StatusConflict).Code, name)
	}
}

func TestSupervisorWithPendingDeletionIsNoSuccessor(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")
	requestDeletion(supervisor.AddMember("Priya", account.RoleSupervisor))

	for name, sendExit := range supervisorExits {
		assert.Equal(t, "last_supervisor", sendExit(supervisor, supervisor).RequireError(http.StatusConflict).Code, name)
	}
}

func TestSupervisorWithSuccessorCanExit(t *testing.T) {
	t.Parallel()
	successor := servertest.Start(t).SignUpSupervisor("Sam")

	for name, sendExit := range supervisorExits {
		supervisor := successor.AddMember("Priya", account.RoleSupervisor)

		assert.Less(t, sendExit(supervisor, supervisor).Status, http.StatusMultipleChoices, name)
	}
}

func TestConcurrentExitsLeaveExactlyOneSupervisor(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for firstName, sendFirstExit := range supervisorExits {
		for secondName, sendSecondExit := range supervisorExits {
			sam := server.SignUpSupervisor("Sam")
			priya := sam.AddMember("Priya", account.RoleSupervisor)
			// A third member keeps the sole-member exemption from applying.
			sam.AddMember("Lee", account.RoleReporter)

			statusCounts := countParallelStatuses(2, func(index int) *servertest.Response {
				if index == 0 {
					return sendFirstExit(sam, priya)
				}
				return sendSecondExit(priya, sam)
			})

			supervisorCount, err := account.CountSupervisors(server.DB, sam.User.OrgID, uuid.Nil)
			require.NoError(t, err)
			assert.EqualValues(t, 1, supervisorCount, "%s with %s: statuses=%v", firstName, secondName, statusCounts)
		}
	}
}
