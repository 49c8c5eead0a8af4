package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/location"
)

type locationHandlers struct {
	locations *location.Service
}

func (h locationHandlers) ListLocations(ctx context.Context, _ api.ListLocationsRequestObject) (api.ListLocationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	locations, err := h.locations.ListLocations(ctx, actor)
	if err != nil {
		return nil, err
	}
	return api.ListLocations200JSONResponse{Items: mapSlice(locations, buildLocationResponse)}, nil
}

func (h locationHandlers) AddLocations(ctx context.Context, request api.AddLocationsRequestObject) (api.AddLocationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	result, err := h.locations.ImportLocations(ctx, actor, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.AddLocations200JSONResponse{AddedCount: result.AddedCount, DuplicateCount: result.DuplicateCount}, nil
}

func (h locationHandlers) DeleteLocations(ctx context.Context, request api.DeleteLocationsRequestObject) (api.DeleteLocationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if err := h.locations.DeleteLocations(ctx, actor, request.Body.LocationIds); err != nil {
		return nil, err
	}
	return api.DeleteLocations204Response{}, nil
}

func buildLocationResponse(row location.Location) api.Location {
	return api.Location{ID: row.ID, Name: row.Name}
}
