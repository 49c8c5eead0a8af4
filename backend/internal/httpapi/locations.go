package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/location"
)

type locationHandlers struct {
	locations *location.Service
}

// ListLocations handles GET /locations.
func (h locationHandlers) ListLocations(
	ctx context.Context, _ api.ListLocationsRequestObject,
) (api.ListLocationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	locations, err := h.locations.List(ctx, actor)
	if err != nil {
		return nil, err
	}
	return api.ListLocations200JSONResponse{Items: mapSlice(locations, toAPILocation)}, nil
}

// AddLocations handles POST /locations.
func (h locationHandlers) AddLocations(
	ctx context.Context, request api.AddLocationsRequestObject,
) (api.AddLocationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	result, err := h.locations.Import(ctx, actor, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.AddLocations200JSONResponse{AddedCount: result.AddedCount, DuplicateCount: result.DuplicateCount}, nil
}

// DeleteLocations handles POST /locations/delete.
func (h locationHandlers) DeleteLocations(
	ctx context.Context, request api.DeleteLocationsRequestObject,
) (api.DeleteLocationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if err := h.locations.Delete(ctx, actor, request.Body.LocationIds); err != nil {
		return nil, err
	}
	return api.DeleteLocations204Response{}, nil
}

func toAPILocation(row location.Location) api.Location {
	return api.Location{ID: row.ID, Name: row.Name}
}
