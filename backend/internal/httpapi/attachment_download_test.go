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

func downloadWithHeader(client *servertest.Client, attachment api.Attachment, name, value string) *servertest.Response {
	request := client.NewRequest(http.MethodGet, getAttachmentPath(attachment), nil)
	request.Header.Set(name, value)
	return client.Do(request)
}

func TestDownloadFollowsTicketVisibility(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	path := getAttachmentPath(uploadPhoto(t, f.supervisor, f.prepareAssignedTicket(api.TicketStatusOpen).ID))
	cases := map[string]struct {
		client         *servertest.Client
		expectedStatus int
	}{
		"supervisor":         {f.supervisor, http.StatusOK},
		"reporter":           {f.reporter, http.StatusOK},
		"assignee":           {f.technician, http.StatusOK},
		"other technician":   {f.supervisor.AddMember("Otto", account.RoleTechnician), http.StatusNotFound},
		"other organisation": {f.SignUpSupervisor("Olga"), http.StatusNotFound},
		"no token":           {f.Anonymous, http.StatusUnauthorized},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expectedStatus, testCase.client.Get(path).Status, name)
		assert.Equal(t, testCase.expectedStatus, testCase.client.Get(path+"/thumb").Status, name)
	}
}

func TestDownloadServesByteRange(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	attachment := addAttachment(f.reporter, buildUploadForm(t, reportTicket(f.reporter).ID, buildVideoOfSize(10_000)))

	response := downloadWithHeader(f.reporter, attachment, "Range", "bytes=4-11")

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, "bytes 4-11/10000", response.Header.Get("Content-Range"))
	assert.Equal(t, "ftypisom", string(response.Body))
}

func TestDownloadServesDetectedTypeUncompressed(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	attachment := addAttachment(f.reporter, buildUploadForm(t, reportTicket(f.reporter).ID, buildVideoOfSize(10_000)))

	response := downloadWithHeader(f.reporter, attachment, "Accept-Encoding", "gzip")

	assert.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	assert.Len(t, response.Body, 10_000)
}

func TestDownloadIsCacheableForOneSessionOnly(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	header := f.reporter.Get(getAttachmentPath(uploadPhoto(t, f.reporter, reportTicket(f.reporter).ID))).Header

	assert.Equal(t, "private, max-age=31536000, immutable", header.Get("Cache-Control"))
	assert.Contains(t, header.Values("Vary"), "Authorization")
}

func TestDownloadWithCurrentETagIsNotModified(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	attachment := uploadPhoto(t, f.reporter, reportTicket(f.reporter).ID)
	eTag := f.reporter.Get(getAttachmentPath(attachment)).Header.Get("ETag")

	downloadWithHeader(f.reporter, attachment, "If-None-Match", eTag).RequireStatus(http.StatusNotModified)
}

func TestThumbnailOfVideoWithoutFrameIsNotFound(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	attachment := addAttachment(f.reporter, buildUploadForm(t, reportTicket(f.reporter).ID, buildVideoOfSize(1000)))

	f.reporter.Get(getAttachmentPath(attachment) + "/thumb").RequireError(http.StatusNotFound)
}

func TestDownloadFromUnmountedStoreIsUnavailable(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	attachment := uploadPhoto(t, f.reporter, reportTicket(f.reporter).ID)
	require.NoError(t, os.RemoveAll(f.MediaDirectory))

	f.reporter.Get(getAttachmentPath(attachment)).RequireError(http.StatusServiceUnavailable)
}
