package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/apperror"
)

type healthHandlers struct {
	pingDatabase func(ctx context.Context) error
}

func (healthHandlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (healthHandlers) HeadHealth(context.Context, api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}

func (h healthHandlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	if err := h.pingDatabase(ctx); err != nil {
		return nil, apperror.NewUnavailable(err)
	}
	return api.GetReadiness204Response{}, nil
}
