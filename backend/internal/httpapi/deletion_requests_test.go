package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/deletion"
	"snagline/internal/server/servertest"
)

func requestDeletion(client *servertest.Client) api.DeletionRequest {
	return servertest.Decode[api.DeletionRequest](client.Post("/deletion-requests", nil), http.StatusCreated)
}

func sendDeletionCancellation(client *servertest.Client, request api.DeletionRequest) *servertest.Response {
	return client.Delete("/deletion-requests/" + request.ID.String())
}

func TestDeletionRequestIsScheduledInSevenDays(t *testing.T) {
	t.Parallel()
	request := requestDeletion(startOrganisation(t).reporter)

	assert.Equal(t, api.DeletionStatePending, request.State)
	assert.Equal(t, request.RequestedAt.AddDate(0, 0, 7), request.ScheduledAt)
}

func TestPendingDeletionRequestIsPartOfUser(t *testing.T) {
	t.Parallel()
	reporter := startOrganisation(t).reporter

	request := requestDeletion(reporter)

	assert.Equal(t, &request, fetchCurrentUser(reporter).DeletionRequest)
	assert.Equal(t, &request, reporter.SignInAgain().User.DeletionRequest)
}

func TestRepeatedDeletionRequestReturnsPendingOne(t *testing.T) {
	t.Parallel()
	reporter := startOrganisation(t).reporter
	request := requestDeletion(reporter)

	response := reporter.Post("/deletion-requests", nil)

	assert.Equal(t, request, servertest.Decode[api.DeletionRequest](response, http.StatusOK))
}

func TestDeletionDoesNotRunBeforeItsDate(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	requestDeletion(fixture.reporter)

	fixture.Clock.Advance(deletion.GracePeriod - time.Hour)
	fixture.RunDueJobs()

	assert.NotNil(t, fetchCurrentUser(fixture.reporter).DeletionRequest)
}

func TestCancelledDeletionDoesNotRun(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	sendDeletionCancellation(fixture.reporter, requestDeletion(fixture.reporter)).RequireStatus(http.StatusNoContent)

	fixture.Clock.Advance(deletion.GracePeriod)
	fixture.RunDueJobs()

	assert.Equal(t, fixture.reporter.User, fetchCurrentUser(fixture.reporter))
}

func TestCancelledDeletionJobDoesNotExecuteLaterRequest(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	sendDeletionCancellation(fixture.reporter, requestDeletion(fixture.reporter)).RequireStatus(http.StatusNoContent)
	fixture.Clock.Advance(deletion.GracePeriod)
	laterRequest := requestDeletion(fixture.reporter)

	fixture.RunDueJobs()

	assert.Equal(t, &laterRequest, fetchCurrentUser(fixture.reporter).DeletionRequest)
}

func TestOnlyRequesterCanCancelDeletion(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	sendDeletionCancellation(fixture.supervisor, requestDeletion(fixture.reporter)).RequireError(http.StatusNotFound)
}

func TestSoleMemberDeletionRequestSuspendsInviteCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")

	requestDeletion(supervisor)

	sendJoin(server, "lee@example.com", supervisor.GetInviteCode()).RequireFieldError("inviteCode")
}

func TestCancellingSoleMemberDeletionRestoresInviteCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")

	sendDeletionCancellation(supervisor, requestDeletion(supervisor)).RequireStatus(http.StatusNoContent)

	sendJoin(server, "lee@example.com", supervisor.GetInviteCode()).RequireStatus(http.StatusCreated)
}
