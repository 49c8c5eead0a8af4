package httpapi_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"syscall"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/media"
	"snagline/internal/server"
	"snagline/internal/server/servertest"
)

// fullDiskStore fails each Put after its first bytes.
type fullDiskStore struct{ media.Store }

func (s fullDiskStore) Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	return s.Store.Put(ctx, key, io.MultiReader(io.LimitReader(content, 10), iotest.ErrReader(syscall.ENOSPC)), sizeBytes)
}

// orphaningStore leaves the state of a replica that was killed between Put and the row's commit.
type orphaningStore struct{ media.Store }

func (s orphaningStore) Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	return errors.Join(s.Store.Put(ctx, key, content, sizeBytes), syscall.EIO)
}

func (orphaningStore) Delete(context.Context, string) error {
	return syscall.EIO
}

func (f organisationFixture) connectReporterToFullDisk() *servertest.Client {
	return f.reporter.ConnectTo(f.StartReplica(func(options *server.Options) {
		options.MediaStore = fullDiskStore{options.MediaStore}
	}))
}

func TestUploadToFullDiskIsUnavailableAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	response := sendUpload(fixture.connectReporterToFullDisk(), buildPhotoForm(t, reportTicket(fixture.reporter).ID))

	response.RequireError(http.StatusServiceUnavailable)
	assert.Empty(t, listMediaFiles(t, fixture.Server))
}

func TestFullDiskLeavesOtherRoutesResponsive(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	stored := uploadPhoto(t, fixture.reporter, reportTicket(fixture.reporter).ID)
	client := fixture.connectReporterToFullDisk()

	sendUpload(client, buildPhotoForm(t, stored.TicketID)).RequireError(http.StatusServiceUnavailable)

	client.Post("/tickets", buildTicketInput()).RequireStatus(http.StatusCreated)
	client.Get(getAttachmentPath(stored)).RequireStatus(http.StatusOK)
}

func TestRetriedUploadSucceedsOnceDiskHasSpace(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	form := buildPhotoForm(t, reportTicket(fixture.reporter).ID)
	sendUpload(fixture.connectReporterToFullDisk(), form).RequireError(http.StatusServiceUnavailable)

	sendUpload(fixture.reporter, form).RequireStatus(http.StatusCreated)
}

func TestScheduledJobDeletesOnlyOrphanedFiles(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	stored := uploadPhoto(t, fixture.reporter, reportTicket(fixture.reporter).ID)
	expectedFiles := listMediaFiles(t, fixture.Server)
	replica := fixture.StartReplica(func(options *server.Options) { options.MediaStore = orphaningStore{options.MediaStore} })
	sendUpload(fixture.reporter.ConnectTo(replica), buildPhotoForm(t, stored.TicketID)).RequireError(http.StatusServiceUnavailable)
	require.Len(t, listMediaFiles(t, fixture.Server), 2*filesPerPhoto)

	fixture.Clock.Advance(time.Hour)
	fixture.RunDueJobs()

	assert.Equal(t, expectedFiles, listMediaFiles(t, fixture.Server))
}

func TestUserDeletionRemovesOnlyThatUsersAttachments(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	expected := uploadPhoto(t, fixture.supervisor, ticket.ID)
	expectedFiles := listMediaFiles(t, fixture.Server)
	uploadPhoto(t, fixture.reporter, ticket.ID)

	require.NoError(t, fixture.Services.Deletions.DeleteUser(t.Context(), fixture.reporter.User.ID))
	fixture.RunDueJobs()

	assert.Equal(t, []api.Attachment{expected}, fetchTicket(fixture.supervisor, ticket).Attachments)
	assert.Equal(t, expectedFiles, listMediaFiles(t, fixture.Server))
}
