package httpapi

import (
	"cmp"
	"context"

	"snagline/api"
	"snagline/internal/ticket"
)

type ticketHandlers struct {
	tickets *ticket.Service
}

func (h ticketHandlers) ListTickets(ctx context.Context, request api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	params := request.Params
	page, err := h.tickets.ListTickets(ctx, actor, buildTicketFilter(params), getValue(params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListTickets200JSONResponse{
		Items:      mapSlice(page.Items, buildTicketSummaryResponse),
		NextCursor: page.NextCursor,
	}, nil
}

func buildTicketFilter(params api.ListTicketsParams) ticket.Filter {
	return ticket.Filter{
		Scope:        cmp.Or(ticket.Scope(getValue(params.Scope)), ticket.ScopeReported),
		Status:       ticket.Status(getValue(params.Status)),
		Priority:     ticket.Priority(getValue(params.Priority)),
		Category:     ticket.Category(getValue(params.Category)),
		AssigneeID:   params.AssigneeID,
		IsUnassigned: getValue(params.Unassigned),
		IsOverdue:    getValue(params.Overdue),
		Query:        getValue(params.Q),
	}
}

func (h ticketHandlers) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	result, err := h.tickets.CreateTicket(ctx, actor, ticket.CreateInput{
		ClientID:    request.Body.ClientID,
		Title:       request.Body.Title,
		Description: getValue(request.Body.Description),
		Location:    request.Body.Location,
		Category:    ticket.Category(request.Body.Category),
		Priority:    (*ticket.Priority)(request.Body.Priority),
		Source:      (*ticket.Source)(request.Body.Source),
		OccurredAt:  getValue(request.Body.OccurredAt),
	})
	if err != nil {
		return nil, err
	}
	if result.IsReplay {
		return api.CreateTicket200JSONResponse(buildTicketResponse(result.Detail)), nil
	}
	return api.CreateTicket201JSONResponse(buildTicketResponse(result.Detail)), nil
}

func (h ticketHandlers) GetTicket(ctx context.Context, request api.GetTicketRequestObject) (api.GetTicketResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	if request.Params.IfNoneMatch != nil {
		version, err := h.tickets.GetVersion(ctx, actor, request.ID)
		if err != nil {
			return nil, err
		}
		if etag := formatTicketETag(version, actor); matchesETag(*request.Params.IfNoneMatch, etag) {
			return api.GetTicket304Response{Headers: api.GetTicket304ResponseHeaders{ETag: etag}}, nil
		}
	}
	detail, err := h.tickets.GetDetail(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTicket200JSONResponse{
		Body:    buildTicketResponse(detail),
		Headers: api.GetTicket200ResponseHeaders{ETag: formatTicketETag(detail.Version, actor)},
	}, nil
}

func (h ticketHandlers) AddTicketEvent(ctx context.Context, request api.AddTicketEventRequestObject) (api.AddTicketEventResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	result, err := h.tickets.AddEvent(ctx, actor, request.ID, ticket.EventInput{
		ClientID:    request.Body.ClientID,
		Type:        ticket.EventType(request.Body.Type),
		FromValue:   getValue(request.Body.FromValue),
		ToValue:     getValue(request.Body.ToValue),
		Text:        getValue(request.Body.Text),
		Title:       request.Body.Title,
		Description: request.Body.Description,
		OccurredAt:  getValue(request.Body.OccurredAt),
	})
	switch {
	case err != nil:
		return nil, err
	case result.Detail == nil:
		return api.AddTicketEvent204Response{}, nil
	case result.IsReplay:
		return api.AddTicketEvent200JSONResponse(buildTicketResponse(result.Detail)), nil
	default:
		return api.AddTicketEvent201JSONResponse(buildTicketResponse(result.Detail)), nil
	}
}
