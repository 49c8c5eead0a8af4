package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

// filesPerPhoto counts the image and its thumbnail.
const filesPerPhoto = 2

func TestReplayedUploadReturnsStoredAttachmentOfFullTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	form := buildPhotoForm(t, ticket.ID)
	expected := addAttachment(fixture.reporter, form)
	for range 4 {
		uploadPhoto(t, fixture.reporter, ticket.ID)
	}

	actual := servertest.Decode[api.Attachment](sendUpload(fixture.reporter, form), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestParallelCopiesOfUploadStoreOneAttachment(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	form := buildPhotoForm(t, reportTicket(fixture.reporter).ID)

	statusCounts := countParallelStatuses(10, func(int) *servertest.Response { return sendUpload(fixture.reporter, form) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, statusCounts)
	assert.Len(t, listMediaFiles(t, fixture.Server), filesPerPhoto)
}

func TestUploadRejectsClientIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	form := buildPhotoForm(t, reportTicket(fixture.reporter).ID)
	addAttachment(fixture.reporter, form)

	response := sendUpload(fixture.supervisor, form)

	assert.Equal(t, "client_id_conflict", response.RequireError(http.StatusConflict).Code)
}

func TestParallelUploadsOfOneClientIDAttachToOneTicket(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	clientID := uuid.NewString()
	forms := make([]uploadForm, 6)
	for index := range forms {
		forms[index] = buildPhotoForm(t, reportTicket(fixture.reporter).ID)
		forms[index].fields["clientId"] = clientID
	}

	statusCounts := countParallelStatuses(len(forms), func(index int) *servertest.Response {
		return sendUpload(fixture.reporter, forms[index])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, statusCounts)
}

func TestSixthAttachmentIsRejected(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	for range 5 {
		uploadPhoto(t, fixture.reporter, ticket.ID)
	}

	response := sendUpload(fixture.supervisor, buildPhotoForm(t, ticket.ID))

	assert.Equal(t, "attachment_limit", response.RequireError(http.StatusConflict).Code)
}

func TestAttachmentLimitHoldsUnderParallelUploads(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)

	statusCounts := countParallelStatuses(12, func(int) *servertest.Response {
		return sendUpload(fixture.reporter, buildPhotoForm(t, ticket.ID))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 7}, statusCounts)
	assert.Len(t, listMediaFiles(t, fixture.Server), 5*filesPerPhoto)
}
