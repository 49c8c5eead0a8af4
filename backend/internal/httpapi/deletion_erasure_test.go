package httpapi_test

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/deletion"
	"snagline/internal/server/servertest"
)

const deletedDisplayName = "Zephyrine Quackenbush"

// erasureFixture has a technician with data in every feature.
type erasureFixture struct {
	organisationFixture
	reportedTicket api.Ticket
	assignedTicket api.Ticket
	// personalValues must occur in no table after the deletion.
	personalValues []string
}

func startErasureFixture(t *testing.T) erasureFixture {
	t.Helper()
	fixture := erasureFixture{organisationFixture: startOrganisation(t)}
	user := fixture.technician
	pushToken := strings.Repeat("ab12", 16)
	user.Patch("/me", jsonObject{"displayName": deletedDisplayName}).RequireStatus(http.StatusOK)
	registerPushToken(user, pushToken)
	user.Post("/ai/draft", api.DraftInput{Text: "The tap drips"}).RequireStatus(http.StatusOK)
	fixture.reportedTicket = reportTicket(user)
	fixture.assignedTicket = addEvent(user, fixture.prepareAssignedTicket("in_progress"), buildComment("On my way"))
	uploadPhoto(t, user, fixture.assignedTicket.ID)
	issueResetCode(fixture.supervisor, user)
	sendSignIn(fixture.Server, user.User.Email, "wrong password")
	storedUser, err := account.LoadUser(fixture.DB, user.User.ID)
	require.NoError(t, err)

	emailHash := fmt.Sprintf("%x", sha256.Sum256([]byte(user.User.Email)))
	fixture.personalValues = append(strings.Fields(deletedDisplayName), user.User.Email, emailHash, storedUser.PasswordHash, pushToken)
	return fixture
}

func executeDeletion(server *servertest.Server, client *servertest.Client) api.DeletionRequest {
	request := requestDeletion(client)
	server.Clock.Advance(deletion.GracePeriod)
	server.RunDueJobs()
	return request
}

func (f erasureFixture) runDeletionJob(ctx context.Context, request api.DeletionRequest) error {
	job := &river.Job[deletion.Args]{Args: deletion.Args{RequestID: request.ID, UserID: f.technician.User.ID}}
	return deletion.NewWorker(f.Services.Deletions).Work(ctx, job)
}

func TestDeletionLeavesNoPersonalDataInAnyTableOrMediaStore(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)
	require.NotEmpty(t, listMediaFiles(t, fixture.Server))
	for _, value := range fixture.personalValues {
		require.NotEmpty(t, findTablesContaining(t, fixture.Server, value), value)
	}

	executeDeletion(fixture.Server, fixture.technician)

	assert.Empty(t, listMediaFiles(t, fixture.Server))
	for _, value := range fixture.personalValues {
		assert.Empty(t, findTablesContaining(t, fixture.Server, value), value)
	}
}

func TestDeletionKeepsUserIDOnlyInHistory(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)

	executeDeletion(fixture.Server, fixture.technician)

	expectedTables := []string{"users", "tickets", "ticket_events", "deletion_requests", "river_job"}
	assert.ElementsMatch(t, expectedTables, findTablesContaining(t, fixture.Server, fixture.technician.User.ID.String()))
}

func TestDeletedUserAppearsAnonymousToOthers(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)

	executeDeletion(fixture.Server, fixture.technician)

	for _, response := range []*servertest.Response{
		fixture.supervisor.Get(getTicketPath(fixture.reportedTicket)),
		fixture.reporter.Get(getTicketPath(fixture.assignedTicket)),
		fixture.reporter.Get("/notifications"),
	} {
		assert.Contains(t, string(response.Body), `"displayName":"Deleted user"`)
		assert.NotContains(t, string(response.Body), deletedDisplayName)
	}
}

func TestDeletionChangesETagOfUserTickets(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)
	previousETag := fetchETag(fixture.supervisor, fixture.reportedTicket)

	executeDeletion(fixture.Server, fixture.technician)

	assert.NotEqual(t, previousETag, fetchETag(fixture.supervisor, fixture.reportedTicket))
}

func TestDeletionReassignsActiveTicketsToSupervisor(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)

	executeDeletion(fixture.Server, fixture.technician)

	assert.Equal(t, &fixture.supervisor.User.ID, fetchTicket(fixture.supervisor, fixture.assignedTicket).AssigneeID)
}

func TestDeletionKeepsOtherUsersAttachments(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)
	photo := uploadPhoto(t, fixture.supervisor, fixture.reportedTicket.ID)

	executeDeletion(fixture.Server, fixture.technician)

	fixture.supervisor.Get(getAttachmentPath(photo)).RequireStatus(http.StatusOK)
}

func TestDeletionJobChangesNothingOnSecondRun(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)
	request := executeDeletion(fixture.Server, fixture.technician)
	expectedTables := dumpTables(t, fixture.Server)

	require.NoError(t, fixture.runDeletionJob(t.Context(), request))

	assert.Equal(t, expectedTables, dumpTables(t, fixture.Server))
}

func TestDeletionJobChangesNothingIfLastStatementFails(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)
	request := requestDeletion(fixture.technician)
	require.NoError(t, fixture.DB.Exec("ALTER TABLE deletion_requests ADD CHECK (state <> 'done')").Error)
	expectedTables := dumpTables(t, fixture.Server)

	require.Error(t, fixture.runDeletionJob(t.Context(), request))

	assert.Equal(t, expectedTables, dumpTables(t, fixture.Server))
}

func TestDeletionRunsForMemberRemovedAfterRequest(t *testing.T) {
	t.Parallel()
	fixture := startErasureFixture(t)
	requestDeletion(fixture.technician)
	fixture.removeMember(fixture.technician)

	fixture.Clock.Advance(deletion.GracePeriod)
	fixture.RunDueJobs()

	assert.Empty(t, findTablesContaining(t, fixture.Server, deletedDisplayName))
}

func TestDeletedSoleMemberEmailCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")
	addEvent(supervisor, reportTicket(supervisor), buildAssignment(supervisor))

	executeDeletion(server, supervisor)

	sendJoin(server, supervisor.User.Email, server.SignUpSupervisor("Olga").GetInviteCode()).RequireStatus(http.StatusCreated)
}
