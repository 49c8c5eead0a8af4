package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/push"
)

type pushTokenHandlers struct {
	push *push.Service
}

func (h pushTokenHandlers) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if err := h.push.RegisterToken(ctx, actor, request.Body.Token, push.Platform(request.Body.Platform)); err != nil {
		return nil, err
	}
	return api.RegisterPushToken204Response{}, nil
}
