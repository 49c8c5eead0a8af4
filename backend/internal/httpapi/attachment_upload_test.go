package httpapi_test

import (
	"encoding/base64"
	"encoding/binary"
	"image"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/photo/phototest"
	"snagline/internal/server/servertest"
	"snagline/internal/video/videotest"
)

func TestUploadAddsAttachmentToTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	form := buildPhotoForm(t, ticket.ID)

	attachment := addAttachment(fixture.reporter, form)

	assert.Equal(t, form.fields["clientId"], attachment.ID.String())
	assert.Equal(t, api.AttachmentKindPhoto, attachment.Kind)
	assert.Equal(t, []api.Attachment{attachment}, fetchTicket(fixture.reporter, ticket).Attachments)
}

func TestUploadChangesTicketETag(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	previousETag := fetchETag(fixture.reporter, ticket)

	uploadPhoto(t, fixture.reporter, ticket.ID)

	assert.NotEqual(t, previousETag, fetchETag(fixture.reporter, ticket))
}

func TestRotatedPhotoIsServedUprightWithoutGPSTags(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	content := phototest.InsertEXIF(phototest.EncodeJPEG(t, 1600, 1200), phototest.BuildEXIF(binary.BigEndian, 6))

	path := getAttachmentPath(addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, content)))

	for suffix, expectedSize := range map[string]image.Point{"": image.Pt(1200, 1600), "/thumb": image.Pt(240, 320)} {
		served := downloadFile(fixture.reporter, path+suffix)
		assert.Equal(t, expectedSize, phototest.DecodeSize(t, served))
		assert.Equal(t, []string{"top-right"}, phototest.FindWhiteCorners(t, served))
		assert.NotContains(t, string(served), phototest.GPSValue)
	}
}

func TestVideoIsServedWithItsFramesAndWithoutItsLocation(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	content := videotest.BuildMP4(time.Second, []byte("frames"))

	attachment := addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, content))

	served := string(downloadFile(fixture.reporter, getAttachmentPath(attachment)))
	assert.Len(t, served, len(content))
	assert.Contains(t, served, "frames")
	assert.NotContains(t, served, videotest.Location)
}

func TestUploadReadsVideoKindAndDurationFromContent(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	attachment := addAttachment(fixture.reporter, buildUploadForm(t, reportTicket(fixture.reporter).ID, videotest.BuildMP4(time.Minute, nil)))

	assert.Equal(t, api.AttachmentKindVideo, attachment.Kind)
	assert.Equal(t, new(60), attachment.DurationSec)
}

func TestVideoThumbnailIsDownscaledFromUploadedFrame(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	form := buildUploadForm(t, reportTicket(fixture.reporter).ID, buildVideoOfSize(1000))
	form.fields["thumbnail"] = base64.StdEncoding.EncodeToString(phototest.EncodeJPEG(t, 640, 360))

	attachment := addAttachment(fixture.reporter, form)

	assert.True(t, attachment.HasThumbnail)
	assert.Equal(t, image.Pt(320, 180), phototest.DecodeSize(t, downloadFile(fixture.reporter, getAttachmentPath(attachment)+"/thumb")))
}

func TestUploadToInvisibleTicketIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)

	for _, outsider := range []*servertest.Client{fixture.technician, fixture.SignUpSupervisor("Olga")} {
		sendUpload(outsider, buildPhotoForm(t, ticket.ID)).RequireError(http.StatusNotFound)
	}
}

func TestClosedTicketAcceptsQueuedAttachment(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket(api.TicketStatusClosed)

	sendUpload(fixture.reporter, buildPhotoForm(t, ticket.ID)).RequireStatus(http.StatusCreated)
}

func TestFormerAssigneeUploadsWithoutRegainingReadAccess(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, fixture.prepareAssignedTicket(api.TicketStatusOpen), buildAssignment(fixture.supervisor))

	attachment := uploadPhoto(t, fixture.technician, ticket.ID)

	fixture.technician.Get(getAttachmentPath(attachment)).RequireError(http.StatusNotFound)
}
