package httpapi_test

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/server/servertest"
)

// rawUpload controls when the bytes of a request are sent. Like a phone, and unlike Go's client,
// it reads no response while it writes.
type rawUpload struct {
	t          *testing.T
	connection *net.TCPConn
	responses  *bufio.Reader
	unsent     []byte
}

func openRawUpload(client *servertest.Client, form uploadForm, expectHeader string) *rawUpload {
	t := form.t
	request := newUploadRequest(client, bytes.NewReader(form.encodeBody()))
	request.Header.Set("Expect", expectHeader)
	var encoded bytes.Buffer
	require.NoError(t, request.Write(&encoded))
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", request.URL.Host)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	return &rawUpload{t: t, connection: connection.(*net.TCPConn), responses: bufio.NewReader(connection), unsent: encoded.Bytes()}
}

// startStalledUpload returns when the handler is reading a file whose end has not been sent.
func startStalledUpload(client *servertest.Client, form uploadForm) *rawUpload {
	upload := openRawUpload(client, form, "100-continue")
	upload.sendBytes(len(upload.unsent) - 100)
	require.Equal(form.t, http.StatusContinue, upload.readStatus())
	return upload
}

func (u *rawUpload) sendBytes(byteCount int) {
	_, err := u.connection.Write(u.unsent[:byteCount])
	require.NoError(u.t, err)
	u.unsent = u.unsent[byteCount:]
}

func (u *rawUpload) readStatus() int {
	response, err := http.ReadResponse(u.responses, nil)
	require.NoError(u.t, err)
	require.NoError(u.t, response.Body.Close())
	return response.StatusCode
}

func (u *rawUpload) finishRequest() (status int) {
	u.sendBytes(len(u.unsent))
	return u.readStatus()
}

func TestStalledUploadsLeaveOtherRoutesResponsive(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	pool, err := fixture.DB.DB()
	require.NoError(t, err)

	for range 2 * pool.Stats().MaxOpenConnections {
		startStalledUpload(fixture.reporter, buildPhotoForm(t, ticket.ID))
	}

	sendEvent(fixture.reporter, ticket, buildComment("Still leaking")).RequireStatus(http.StatusCreated)
	sendUpload(fixture.reporter, buildPhotoForm(t, ticket.ID)).RequireStatus(http.StatusCreated)
}

func TestInterruptedUploadIsRetryableAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	form := buildPhotoForm(t, reportTicket(fixture.reporter).ID)
	firstUnsentBytes := map[string]string{"in a part header": ": form-data", "in a field": form.fields["clientId"], "in the file": "\xFF\xD9"}
	for name, firstUnsent := range firstUnsentBytes {
		upload := openRawUpload(fixture.reporter, form, "")
		upload.sendBytes(bytes.Index(upload.unsent, []byte(firstUnsent)))

		require.NoError(t, upload.connection.CloseWrite())

		assert.Equal(t, http.StatusRequestTimeout, upload.readStatus(), name)
		assert.Empty(t, listMediaFiles(t, fixture.Server), name)
	}
}

func TestResponseThatPrecedesEndOfBodyReachesSender(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	// The size exceeds the socket buffers, so the write completes only if the server reads it.
	form := buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(20_000_000))
	addAttachment(fixture.reporter, form)
	clientsByStatus := map[int]*servertest.Client{200: fixture.reporter, 401: fixture.Anonymous, 404: fixture.technician}

	for expectedStatus, client := range clientsByStatus {
		assert.Equal(t, expectedStatus, openRawUpload(client, form, "").finishRequest())
	}
}

func TestOversizedUploadIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	upload := openRawUpload(fixture.reporter, buildPhotoForm(t, uuid.New()), "")
	upload.unsent = bytes.Replace(upload.unsent, []byte("Content-Length: "), []byte("Content-Length: 1000000"), 1)

	assert.Equal(t, http.StatusRequestEntityTooLarge, upload.finishRequest())
}

func TestUploadThatOutlastsDeletionOfItsUserIsDiscarded(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	upload := startStalledUpload(fixture.reporter, buildPhotoForm(t, reportTicket(fixture.reporter).ID))

	require.NoError(t, fixture.Services.Deletions.DeleteUser(t.Context(), fixture.reporter.User.ID))

	assert.Equal(t, http.StatusUnauthorized, upload.finishRequest())
	assert.Empty(t, listMediaFiles(t, fixture.Server))
}
