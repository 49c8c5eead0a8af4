package httpapi

import (
	"cmp"
	"context"

	"github.com/oapi-codegen/runtime/types"

	"snagline/api"
	"snagline/internal/statistics"
)

type statisticsHandlers struct {
	statistics *statistics.Service
}

func (h statisticsHandlers) GetStatistics(ctx context.Context, request api.GetStatisticsRequestObject) (api.GetStatisticsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	dayCount := cmp.Or(request.Params.DayCount, new(statistics.DefaultDayCount))
	result, err := h.statistics.GetStatistics(ctx, actor, *dayCount, getValue(request.Params.TimeZone))
	if err != nil {
		return nil, err
	}
	return api.GetStatistics200JSONResponse{
		UnassignedCount:         result.Counts.Unassigned,
		OverdueCount:            result.Counts.Overdue,
		InProgressCount:         result.Counts.InProgress,
		ResolvedCount:           result.Counts.Resolved,
		Days:                    mapSlice(result.Days, buildDayStatisticsResponse),
		MedianResolutionSeconds: result.MedianResolutionSeconds,
		Workloads:               mapSlice(result.Workloads, buildWorkloadResponse),
		TopCategories:           mapSlice(result.TopCategories, buildCategoryCountResponse),
		TopLocations:            mapSlice(result.TopLocations, buildLocationCountResponse),
	}, nil
}

func buildDayStatisticsResponse(day statistics.Day) api.DayStatistics {
	return api.DayStatistics{
		Date:          types.Date{Time: day.Start},
		ReportedCount: day.ReportedCount,
		ResolvedCount: day.ResolvedCount,
	}
}

func buildWorkloadResponse(workload statistics.Workload) api.Workload {
	return api.Workload{
		Assignee:      api.Person{ID: workload.AssigneeID, DisplayName: workload.AssigneeName},
		ActiveCount:   workload.ActiveCount,
		ResolvedCount: workload.ResolvedCount,
	}
}

func buildCategoryCountResponse(count statistics.CategoryCount) api.CategoryCount {
	return api.CategoryCount{Category: api.Category(count.Category), TicketCount: count.TicketCount}
}

func buildLocationCountResponse(count statistics.LocationCount) api.LocationCount {
	return api.LocationCount{Location: count.Location, TicketCount: count.TicketCount}
}
