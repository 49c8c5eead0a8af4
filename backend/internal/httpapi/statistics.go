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

// GetStatistics handles GET /statistics.
func (h statisticsHandlers) GetStatistics(
	ctx context.Context, request api.GetStatisticsRequestObject,
) (api.GetStatisticsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	dayCount := cmp.Or(request.Params.DayCount, new(statistics.DefaultDayCount))
	result, err := h.statistics.Get(ctx, actor, *dayCount, getValue(request.Params.TimeZone))
	if err != nil {
		return nil, err
	}
	return api.GetStatistics200JSONResponse{
		UnassignedCount:         result.Counts.Unassigned,
		OverdueCount:            result.Counts.Overdue,
		InProgressCount:         result.Counts.InProgress,
		ResolvedCount:           result.Counts.Resolved,
		Days:                    mapSlice(result.Days, toAPIDayStatistics),
		MedianResolutionSeconds: result.MedianResolutionSeconds,
		Workloads:               mapSlice(result.Workloads, toAPIWorkload),
		TopCategories:           mapSlice(result.TopCategories, toAPICategoryCount),
		TopLocations:            mapSlice(result.TopLocations, toAPILocationCount),
	}, nil
}

func toAPIDayStatistics(day statistics.Day) api.DayStatistics {
	return api.DayStatistics{
		Date:          types.Date{Time: day.Start},
		ReportedCount: day.ReportedCount,
		ResolvedCount: day.ResolvedCount,
	}
}

func toAPIWorkload(workload statistics.Workload) api.Workload {
	return api.Workload{
		Assignee:      api.Person{ID: workload.AssigneeID, DisplayName: workload.AssigneeName},
		ActiveCount:   workload.ActiveCount,
		ResolvedCount: workload.ResolvedCount,
	}
}

func toAPICategoryCount(count statistics.CategoryCount) api.CategoryCount {
	return api.CategoryCount{Category: api.Category(count.Category), TicketCount: count.TicketCount}
}

func toAPILocationCount(count statistics.LocationCount) api.LocationCount {
	return api.LocationCount{Location: count.Location, TicketCount: count.TicketCount}
}
