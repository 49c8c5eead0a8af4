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

func (f ticketFixture) connectReporterToFullDisk() *servertest.Client {
	return f.reporter.ConnectTo(f.StartReplica(func(options *server.Options) {
		options.MediaStore = fullDiskStore{options.MediaStore}
	}))
}

func TestUploadToFullDiskIsUnavailableAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	response := sendUpload(f.connectReporterToFullDisk(), buildPhotoForm(t, reportTicket(f.reporter).ID))

	response.RequireError(http.StatusServiceUnavailable)
	assert.Empty(t, listMediaFiles(t, f.Server))
}

func TestFullDiskLeavesOtherRoutesResponsive(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	stored := uploadPhoto(t, f.reporter, reportTicket(f.reporter).ID)
	client := f.connectReporterToFullDisk()

	sendUpload(client, buildPhotoForm(t, stored.TicketID)).RequireError(http.StatusServiceUnavailable)

	client.Post("/tickets", buildTicketInput()).RequireStatus(http.StatusCreated)
	client.Get(getAttachmentPath(stored)).RequireStatus(http.StatusOK)
}

func TestRetriedUploadSucceedsOnceDiskHasSpace(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	form := buildPhotoForm(t, reportTicket(f.reporter).ID)
	sendUpload(f.connectReporterToFullDisk(), form).RequireError(http.StatusServiceUnavailable)

	sendUpload(f.reporter, form).RequireStatus(http.StatusCreated)
}

func TestScheduledJobDeletesOnlyOrphanedFiles(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	stored := uploadPhoto(t, f.reporter, reportTicket(f.reporter).ID)
	expectedFiles := listMediaFiles(t, f.Server)
	replica := f.StartReplica(func(options *server.Options) { options.MediaStore = orphaningStore{options.MediaStore} })
	sendUpload(f.reporter.ConnectTo(replica), buildPhotoForm(t, stored.TicketID)).RequireError(http.StatusServiceUnavailable)
	require.Len(t, listMediaFiles(t, f.Server), 2*filesPerPhoto)

	f.Clock.Advance(time.Hour)
	f.RunDueJobs()

	assert.Equal(t, expectedFiles, listMediaFiles(t, f.Server))
}

func TestUserDeletionRemovesOnlyThatUsersAttachments(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	expected := uploadPhoto(t, f.supervisor, ticket.ID)
	expectedFiles := listMediaFiles(t, f.Server)
	uploadPhoto(t, f.reporter, ticket.ID)

	require.NoError(t, f.Services.Deletions.DeleteUser(t.Context(), f.reporter.User.ID))
	f.RunDueJobs()

	assert.Equal(t, []api.Attachment{expected}, fetchTicket(f.supervisor, ticket).Attachments)
	assert.Equal(t, expectedFiles, listMediaFiles(t, f.Server))
}
