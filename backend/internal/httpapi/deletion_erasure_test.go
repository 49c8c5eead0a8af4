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

const departingUserName = "Zephyrine Quackenbush"

// erasureFixture has a technician with data in every feature.
type erasureFixture struct {
	ticketFixture
	reportedTicket api.Ticket
	assignedTicket api.Ticket
	// personalValues must occur in no table after the deletion.
	personalValues []string
}

func startErasureFixture(t *testing.T) erasureFixture {
	t.Helper()
	f := erasureFixture{ticketFixture: startTicketFixture(t)}
	user := f.technician
	pushToken := strings.Repeat("ab12", 16)
	user.Patch("/me", jsonObject{"displayName": departingUserName}).RequireStatus(http.StatusOK)
	user.Put("/me/push-token", api.PushTokenInput{Token: pushToken, Platform: "ios"}).RequireStatus(http.StatusNoContent)
	user.Post("/ai/draft", api.DraftInput{Text: "The tap drips"}).RequireStatus(http.StatusOK)
	f.reportedTicket = reportTicket(user)
	f.assignedTicket = addEvent(user, f.prepareAssignedTicket("in_progress"), buildComment("On my way"))
	uploadPhoto(t, user, f.assignedTicket.ID)
	issueResetCode(f.supervisor, user)
	sendSignIn(f.Server, user.User.Email, "wrong password")
	storedUser, err := account.LoadUser(f.DB, user.User.ID)
	require.NoError(t, err)

	emailHash := fmt.Sprintf("%x", sha256.Sum256([]byte(user.User.Email)))
	f.personalValues = append(strings.Fields(departingUserName), user.User.Email, emailHash, storedUser.PasswordHash, pushToken)
	return f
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
	f := startErasureFixture(t)
	require.NotEmpty(t, listMediaFiles(t, f.Server))
	for _, value := range f.personalValues {
		require.NotEmpty(t, findTablesContaining(t, f.Server, value), value)
	}

	executeDeletion(f.Server, f.technician)

	assert.Empty(t, listMediaFiles(t, f.Server))
	for _, value := range f.personalValues {
		assert.Empty(t, findTablesContaining(t, f.Server, value), value)
	}
}

func TestDeletionKeepsUserIDOnlyInHistory(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)

	executeDeletion(f.Server, f.technician)

	expectedTables := []string{"users", "tickets", "ticket_events", "deletion_requests", "river_job"}
	assert.ElementsMatch(t, expectedTables, findTablesContaining(t, f.Server, f.technician.User.ID.String()))
}

func TestDeletedUserAppearsAnonymousToOthers(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)

	executeDeletion(f.Server, f.technician)

	for _, response := range []*servertest.Response{
		f.supervisor.Get(getTicketPath(f.reportedTicket)),
		f.reporter.Get(getTicketPath(f.assignedTicket)),
		f.reporter.Get("/notifications"),
	} {
		assert.Contains(t, string(response.Body), `"displayName":"Deleted user"`)
		assert.NotContains(t, string(response.Body), departingUserName)
	}
}

func TestDeletionChangesETagOfUserTickets(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)
	previousETag := fetchETag(f.supervisor, f.reportedTicket)

	executeDeletion(f.Server, f.technician)

	assert.NotEqual(t, previousETag, fetchETag(f.supervisor, f.reportedTicket))
}

func TestDeletionReassignsActiveTicketsToSupervisor(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)

	executeDeletion(f.Server, f.technician)

	assert.Equal(t, &f.supervisor.User.ID, fetchTicket(f.supervisor, f.assignedTicket).AssigneeID)
}

func TestDeletionKeepsOtherUsersAttachments(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)
	photo := uploadPhoto(t, f.supervisor, f.reportedTicket.ID)

	executeDeletion(f.Server, f.technician)

	f.supervisor.Get("/attachments/" + photo.ID.String()).RequireStatus(http.StatusOK)
}

func TestDeletionJobChangesNothingOnSecondRun(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)
	request := executeDeletion(f.Server, f.technician)
	expectedTables := dumpTables(t, f.Server)

	require.NoError(t, f.runDeletionJob(t.Context(), request))

	assert.Equal(t, expectedTables, dumpTables(t, f.Server))
}

func TestDeletionJobChangesNothingIfLastStatementFails(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)
	request := requestDeletion(f.technician)
	require.NoError(t, f.DB.Exec("ALTER TABLE deletion_requests ADD CHECK (state <> 'done')").Error)
	expectedTables := dumpTables(t, f.Server)

	require.Error(t, f.runDeletionJob(t.Context(), request))

	assert.Equal(t, expectedTables, dumpTables(t, f.Server))
}

func TestDeletionRunsForMemberRemovedAfterRequest(t *testing.T) {
	t.Parallel()
	f := startErasureFixture(t)
	requestDeletion(f.technician)
	f.removeMember(f.technician)

	f.Clock.Advance(deletion.GracePeriod)
	f.RunDueJobs()

	assert.Empty(t, findTablesContaining(t, f.Server, departingUserName))
}

func TestDeletedSoleMemberEmailCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")
	addEvent(supervisor, reportTicket(supervisor), buildAssignment(supervisor))

	executeDeletion(server, supervisor)

	sendJoin(server, supervisor.User.Email, server.SignUpSupervisor("Olga").GetInviteCode()).RequireStatus(http.StatusCreated)
}
