package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"snagline/api"
	"snagline/internal/attachment"
)

type attachmentHandlers struct {
	attachments *attachment.Service
}

func (h attachmentHandlers) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	result, err := h.createAttachment(ctx, request)
	if err != nil {
		// A failed transfer takes precedence, because it makes a valid form look malformed.
		return nil, cmp.Or(drainBody(getGinContext(ctx).Request.Body), err)
	}
	response := buildTicketAttachmentResponse(result.Attachment.AttachmentDetail)
	if result.IsReplay {
		return api.UploadAttachment200JSONResponse(response), nil
	}
	return api.UploadAttachment201JSONResponse(response), nil
}

func (h attachmentHandlers) createAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (attachment.UploadResult, error) {
	ctx, actor := unwrapContext(ctx)
	upload, err := readUploadForm(request.Body)
	if err != nil {
		return attachment.UploadResult{}, err
	}
	return h.attachments.CreateAttachment(ctx, actor, upload)
}

func (h attachmentHandlers) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	httpRequest := getGinContext(ctx).Request
	ctx, actor := unwrapContext(ctx)
	file, err := h.attachments.OpenFile(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return fileResponse{file: file, request: httpRequest}, nil
}

func (h attachmentHandlers) DownloadThumbnail(ctx context.Context, request api.DownloadThumbnailRequestObject) (api.DownloadThumbnailResponseObject, error) {
	httpRequest := getGinContext(ctx).Request
	ctx, actor := unwrapContext(ctx)
	file, err := h.attachments.OpenThumbnail(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return fileResponse{file: file, request: httpRequest}, nil
}

// fileResponse replaces the generated responses, which support neither Range nor If-None-Match.
type fileResponse struct {
	file    attachment.File
	request *http.Request
}

func (r fileResponse) VisitDownloadAttachmentResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", r.file.ContentType)
	header.Set("ETag", `"`+r.file.Key+`"`)
	header.Set("Cache-Control", "private, max-age=31536000, immutable")
	// The next user of a shared phone must not receive the file from its HTTP cache.
	header.Add("Vary", "Authorization")
	http.ServeContent(idleDeadlineWriter{writer}, r.request, "", time.Time{}, r.file.Content)
	return r.file.Content.Close()
}

func (r fileResponse) VisitDownloadThumbnailResponse(writer http.ResponseWriter) error {
	return r.VisitDownloadAttachmentResponse(writer)
}
