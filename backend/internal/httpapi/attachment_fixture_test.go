package httpapi_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/photo/phototest"
	"snagline/internal/server/servertest"
	"snagline/internal/video/videotest"
)

const formBoundary = "snagline-test-boundary"

// uploadForm is the multipart body of POST /attachments. A nil content omits the file.
type uploadForm struct {
	t       *testing.T
	fields  map[string]string
	content []byte
}

func buildUploadForm(t *testing.T, ticketID uuid.UUID, content []byte) uploadForm {
	return uploadForm{t: t, content: content, fields: map[string]string{"ticketId": ticketID.String(), "clientId": uuid.NewString()}}
}

func buildPhotoForm(t *testing.T, ticketID uuid.UUID) uploadForm {
	return buildUploadForm(t, ticketID, phototest.EncodeJPEG(t, 64, 48))
}

func buildVideoOfSize(sizeBytes int) []byte {
	return videotest.BuildMP4(time.Second, make([]byte, sizeBytes-len(videotest.BuildMP4(time.Second, nil))))
}

func (f uploadForm) encodeBody() []byte {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(f.t, writer.SetBoundary(formBoundary))
	for name, value := range f.fields {
		require.NoError(f.t, writer.WriteField(name, value))
	}
	if f.content != nil {
		// The name is the same for all content, since the server must not rely on it.
		file, err := writer.CreateFormFile("file", "capture.jpg")
		require.NoError(f.t, err)
		_, err = file.Write(f.content)
		require.NoError(f.t, err)
	}
	require.NoError(f.t, writer.Close())
	return body.Bytes()
}

func newUploadRequest(client *servertest.Client, body io.Reader) *http.Request {
	request := client.NewRequest(http.MethodPost, "/attachments", body)
	request.Header.Set("Content-Type", "multipart/form-data; boundary="+formBoundary)
	return request
}

func sendUpload(client *servertest.Client, form uploadForm) *servertest.Response {
	return client.Do(newUploadRequest(client, bytes.NewReader(form.encodeBody())))
}

func addAttachment(client *servertest.Client, form uploadForm) api.Attachment {
	return servertest.Decode[api.Attachment](sendUpload(client, form), http.StatusCreated)
}

func uploadPhoto(t *testing.T, client *servertest.Client, ticketID uuid.UUID) api.Attachment {
	t.Helper()
	return addAttachment(client, buildPhotoForm(t, ticketID))
}

func getAttachmentPath(attachment api.Attachment) string {
	return "/attachments/" + attachment.ID.String()
}

func downloadFile(client *servertest.Client, path string) []byte {
	response := client.Get(path)
	response.RequireStatus(http.StatusOK)
	return response.Body
}

func listMediaFiles(t *testing.T, server *servertest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}
