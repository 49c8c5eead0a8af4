package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/deletion"
)

type deletionHandlers struct {
	deletions *deletion.Service
}

func (h deletionHandlers) CreateDeletionRequest(ctx context.Context, _ api.CreateDeletionRequestRequestObject) (api.CreateDeletionRequestResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	request, isCreated, err := h.deletions.CreateRequest(ctx, actor)
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateDeletionRequest200JSONResponse(buildDeletionResponse(request)), nil
	}
	return api.CreateDeletionRequest201JSONResponse(buildDeletionResponse(request)), nil
}

func (h deletionHandlers) CancelDeletionRequest(ctx context.Context, request api.CancelDeletionRequestRequestObject) (api.CancelDeletionRequestResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if err := h.deletions.CancelRequest(ctx, actor, request.ID); err != nil {
		return nil, err
	}
	return api.CancelDeletionRequest204Response{}, nil
}

func buildDeletionResponse(request deletion.Request) api.DeletionRequest {
	return api.DeletionRequest{
		ID:          request.ID,
		State:       api.DeletionState(request.State),
		RequestedAt: request.RequestedAt,
		ScheduledAt: request.ScheduledAt,
	}
}
