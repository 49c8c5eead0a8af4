package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/internal/photo/phototest"
	"snagline/internal/video/videotest"
)

func TestUploadRejectsInvalidContentWithReason(t *testing.T) {
	t.Parallel()
	const supportedFormats = "JPEG photo, or an MP4 or MOV video"
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	cases := map[string]struct {
		content        []byte
		expectedStatus int
		expectedReason string
	}{
		"empty file":       {[]byte{}, 415, supportedFormats},
		"PNG":              {[]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"), 415, supportedFormats},
		"truncated JPEG":   {phototest.EncodeJPEG(t, 640, 480)[:1000], 415, supportedFormats},
		"truncated MP4":    {buildVideoOfSize(1000)[:900], 415, supportedFormats},
		"too many pixels":  {phototest.EncodeJPEGHeader(t, 60_000, 60_000), 413, "16 megapixels"},
		"too many seconds": {videotest.BuildMP4(61*time.Second, nil), 413, "60 seconds"},
		"too many bytes":   {buildVideoOfSize(50_000_001), 413, "50 MB"},
	}
	for name, testCase := range cases {
		response := sendUpload(fixture.reporter, buildUploadForm(t, ticket.ID, testCase.content))

		assert.Contains(t, response.RequireError(testCase.expectedStatus).Message, testCase.expectedReason, name)
		assert.Empty(t, listMediaFiles(t, fixture.Server), name)
	}
}

func TestUploadAcceptsFileOfExactSizeLimit(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	attachment := addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(50_000_000)))

	assert.EqualValues(t, 50_000_000, attachment.SizeBytes)
}

func TestUploadNamesMalformedField(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	for _, field := range []string{"ticketId", "clientId", "thumbnail"} {
		form := buildPhotoForm(t, ticket.ID)
		form.fields[field] = "?\x00"

		sendUpload(fixture.reporter, form).RequireFieldError(field)
	}
}

func TestUploadNamesMissingField(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	for _, field := range []string{"ticketId", "clientId"} {
		form := buildPhotoForm(t, ticket.ID)
		delete(form.fields, field)

		sendUpload(fixture.reporter, form).RequireFieldError(field)
	}
}

func TestUploadRequiresFile(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	sendUpload(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, nil)).RequireFieldError("file")
}

func TestUploadRejectsFormWithoutClosingBoundary(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	body := buildPhotoForm(t, reportTicket(fixture.reporter).ID).encodeBody()

	response := fixture.reporter.Do(newUploadRequest(fixture.reporter, bytes.NewReader(body[:len(body)-100])))

	response.RequireFieldError("file")
}

func TestUploadRejectsJSONBody(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.reporter.Post("/attachments", jsonObject{}).RequireFieldError("body")
}

func TestUploadRejectsInvalidVideoThumbnail(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	form := buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(1000))
	thumbnailsByStatus := map[int]string{
		http.StatusUnsupportedMediaType:  base64.StdEncoding.EncodeToString([]byte("not a JPEG")),
		http.StatusRequestEntityTooLarge: strings.Repeat("A", 2_000_004),
	}
	for expectedStatus, thumbnail := range thumbnailsByStatus {
		form.fields["thumbnail"] = thumbnail

		assert.Contains(t, sendUpload(fixture.reporter, form).RequireError(expectedStatus).Message, "thumbnail")
	}
}
