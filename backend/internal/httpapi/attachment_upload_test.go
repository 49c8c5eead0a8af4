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
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	form := buildPhotoForm(t, ticket.ID)

	attachment := addAttachment(f.reporter, form)

	assert.Equal(t, form.fields["clientId"], attachment.ID.String())
	assert.Equal(t, api.AttachmentKindPhoto, attachment.Kind)
	assert.Equal(t, []api.Attachment{attachment}, fetchTicket(f.reporter, ticket).Attachments)
}

func TestUploadChangesTicketETag(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	previousETag := fetchETag(f.reporter, ticket)

	uploadPhoto(t, f.reporter, ticket.ID)

	assert.NotEqual(t, previousETag, fetchETag(f.reporter, ticket))
}

func TestRotatedPhotoIsServedUprightWithoutGPSTags(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	content := phototest.InsertEXIF(phototest.EncodeJPEG(t, 1600, 1200), phototest.BuildEXIF(binary.BigEndian, 6))

	path := getAttachmentPath(addAttachment(f.reporter, buildUploadForm(t, reportTicket(f.reporter).ID, content)))

	for suffix, expectedSize := range map[string]image.Point{"": image.Pt(1200, 1600), "/thumb": image.Pt(240, 320)} {
		served := downloadFile(f.reporter, path+suffix)
		assert.Equal(t, expectedSize, phototest.DecodeSize(t, served))
		assert.Equal(t, []string{"top-right"}, phototest.FindWhiteCorners(t, served))
		assert.NotContains(t, string(served), phototest.GPSValue)
	}
}

func TestVideoIsServedWithItsFramesAndWithoutItsLocation(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	content := videotest.BuildMP4(time.Second, []byte("frames"))

	attachment := addAttachment(f.reporter, buildUploadForm(t, reportTicket(f.reporter).ID, content))

	served := string(downloadFile(f.reporter, getAttachmentPath(attachment)))
	assert.Len(t, served, len(content))
	assert.Contains(t, served, "frames")
	assert.NotContains(t, served, videotest.Location)
}

func TestUploadReadsVideoKindAndDurationFromContent(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	attachment := addAttachment(f.reporter, buildUploadForm(t, reportTicket(f.reporter).ID, videotest.BuildMP4(time.Minute, nil)))

	assert.Equal(t, api.AttachmentKindVideo, attachment.Kind)
	assert.Equal(t, new(60), attachment.DurationSec)
}

func TestVideoThumbnailIsDownscaledFromUploadedFrame(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	form := buildUploadForm(t, reportTicket(f.reporter).ID, buildVideoOfSize(1000))
	form.fields["thumbnail"] = base64.StdEncoding.EncodeToString(phototest.EncodeJPEG(t, 640, 360))

	attachment := addAttachment(f.reporter, form)

	assert.True(t, attachment.HasThumbnail)
	assert.Equal(t, image.Pt(320, 180), phototest.DecodeSize(t, downloadFile(f.reporter, getAttachmentPath(attachment)+"/thumb")))
}

func TestUploadToInvisibleTicketIsNotFound(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)

	for _, outsider := range []*servertest.Client{f.technician, f.SignUpSupervisor("Olga")} {
		sendUpload(outsider, buildPhotoForm(t, ticket.ID)).RequireError(http.StatusNotFound)
	}
}

func TestClosedTicketAcceptsQueuedAttachment(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket(api.TicketStatusClosed)

	sendUpload(f.reporter, buildPhotoForm(t, ticket.ID)).RequireStatus(http.StatusCreated)
}

func TestFormerAssigneeUploadsWithoutRegainingReadAccess(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, f.prepareAssignedTicket(api.TicketStatusOpen), buildAssignment(f.supervisor))

	attachment := uploadPhoto(t, f.technician, ticket.ID)

	f.technician.Get(getAttachmentPath(attachment)).RequireError(http.StatusNotFound)
}
