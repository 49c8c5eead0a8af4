package httpapi_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func TestDownloadFollowsTicketVisibility(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	path := getAttachmentPath(uploadPhoto(t, fixture.supervisor, fixture.prepareAssignedTicket(api.TicketStatusOpen).ID))
	cases := map[string]struct {
		client         *servertest.Client
		expectedStatus int
	}{
		"supervisor":         {fixture.supervisor, http.StatusOK},
		"reporter":           {fixture.reporter, http.StatusOK},
		"assignee":           {fixture.technician, http.StatusOK},
		"other technician":   {fixture.supervisor.AddMember("Otto", account.RoleTechnician), http.StatusNotFound},
		"other organisation": {fixture.SignUpSupervisor("Olga"), http.StatusNotFound},
		"no token":           {fixture.Anonymous, http.StatusUnauthorized},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expectedStatus, testCase.client.Get(path).Status, name)
		assert.Equal(t, testCase.expectedStatus, testCase.client.Get(path+"/thumb").Status, name)
	}
}

func TestDownloadServesByteRange(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	attachment := addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(10_000)))

	response := fixture.reporter.WithHeader("Range", "bytes=4-11").Get(getAttachmentPath(attachment))

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "bytes 4-11/10000", response.Header.Get("Content-Range"))
	assert.Equal(t, "ftypisom", string(response.Body))
}

func TestDownloadServesDetectedTypeUncompressed(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	attachment := addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(10_000)))

	response := fixture.reporter.WithHeader("Accept-Encoding", "gzip").Get(getAttachmentPath(attachment))

	assert.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	assert.Len(t, response.Body, 10_000)
}

func TestDownloadIsCacheableForOneSessionOnly(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	header := fixture.reporter.Get(getAttachmentPath(uploadPhoto(t, fixture.reporter, reportTicket(fixture.reporter).ID))).Header

	assert.Equal(t, "private, max-age=31536000, immutable", header.Get("Cache-Control"))
	assert.Contains(t, header.Values("Vary"), "Authorization")
}

func TestDownloadWithCurrentETagIsNotModified(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	attachment := uploadPhoto(t, fixture.reporter, reportTicket(fixture.reporter).ID)
	etag := fixture.reporter.Get(getAttachmentPath(attachment)).Header.Get("ETag")

	fixture.reporter.WithHeader("If-None-Match", etag).Get(getAttachmentPath(attachment)).RequireStatus(http.StatusNotModified)
}

func TestThumbnailOfVideoWithoutFrameIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	attachment := addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(1000)))

	fixture.reporter.Get(getAttachmentPath(attachment) + "/thumb").RequireError(http.StatusNotFound)
}

func TestDownloadFromUnmountedStoreIsUnavailable(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	attachment := uploadPhoto(t, fixture.reporter, reportTicket(fixture.reporter).ID)
	require.NoError(t, os.RemoveAll(fixture.MediaDirectory))

	fixture.reporter.Get(getAttachmentPath(attachment)).RequireError(http.StatusServiceUnavailable)
}
