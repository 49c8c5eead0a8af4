package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/assistant"
	"snagline/internal/ticket"
)

type assistantHandlers struct {
	assistant *assistant.Service
}

func (h assistantHandlers) CreateDraft(ctx context.Context, request api.CreateDraftRequestObject) (api.CreateDraftResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	categories := mapSlice(getValue(request.Body.Categories), func(category api.Category) ticket.Category {
		return ticket.Category(category)
	})
	result, err := h.assistant.CreateDraft(ctx, actor, request.Body.Text, categories)
	if err != nil {
		return nil, err
	}
	return api.CreateDraft200JSONResponse(buildDraftReply(result)), nil
}

func buildDraftReply(result assistant.Result) api.DraftReply {
	reply := api.DraftReply{RemainingMessageCount: result.RemainingMessageCount}
	if result.Draft == nil {
		reply.Text = &result.Text
		return reply
	}
	reply.Title = &result.Draft.Title
	reply.Category = new(api.Category(result.Draft.Category))
	reply.Priority = new(api.Priority(result.Draft.Priority))
	reply.Location = &result.Draft.Location
	if result.Draft.FollowUp != "" {
		reply.FollowUp = &result.Draft.FollowUp
	}
	return reply
}
