package httpapi

import (
	"cmp"
	"context"
	"io"
	"net/http"

	"snagline/api"
	"snagline/internal/export"
	"snagline/internal/ticket"
)

type exportHandlers struct {
	exports *export.Service
}

func (h exportHandlers) ExportTickets(ctx context.Context, request api.ExportTicketsRequestObject) (api.ExportTicketsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	params := request.Params
	filter := buildTicketFilter(api.ListTicketsParams{
		Scope:      cmp.Or(params.Scope, new(api.Scope(ticket.ScopeAll))),
		Status:     params.Status,
		Q:          params.Q,
		Priority:   params.Priority,
		Category:   params.Category,
		AssigneeID: params.AssigneeID,
		Unassigned: params.Unassigned,
		Overdue:    params.Overdue,
	})
	ticketExport, err := h.exports.PrepareExport(actor, filter, getValue(params.TimeZone))
	if err != nil {
		return nil, err
	}
	return csvResponse{writeBody: func(output io.Writer) error { return ticketExport.WriteCSV(ctx, output) }}, nil
}

// csvResponse replaces the generated response, which would need a pipe and has no idle deadline.
type csvResponse struct {
	writeBody func(output io.Writer) error
}

func (r csvResponse) VisitExportTicketsResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	writer.Header().Set("Content-Disposition", `attachment; filename="tickets.csv"`)
	return r.writeBody(idleDeadlineWriter{writer})
}
