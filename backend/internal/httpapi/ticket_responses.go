package httpapi

import (
	"github.com/google/uuid"

	"snagline/api"
	"snagline/internal/ticket"
)

func buildTicketSummaryResponse(summary ticket.Summary) api.TicketSummary {
	return api.TicketSummary{
		ID:         summary.ID,
		Number:     summary.Number,
		Title:      summary.Title,
		Location:   summary.Location,
		Category:   api.Category(summary.Category),
		Priority:   api.Priority(summary.Priority),
		Status:     api.TicketStatus(summary.Status),
		Assignee:   buildOptionalPersonResponse(summary.AssigneeID, summary.AssigneeName),
		IsReporter: summary.IsReporter,
		UpdatedAt:  summary.UpdatedAt,
		DueAt:      summary.DueAt,
	}
}

func buildTicketResponse(detail *ticket.Detail) api.Ticket {
	return api.Ticket{
		ID:          detail.ID,
		ClientID:    detail.ID,
		OrgID:       detail.OrgID,
		Number:      detail.Number,
		Title:       detail.Title,
		Description: detail.Description,
		Location:    detail.Location,
		Category:    api.Category(detail.Category),
		Priority:    api.Priority(detail.Priority),
		Status:      api.TicketStatus(detail.Status),
		Source:      api.TicketSource(detail.Source),
		ReporterID:  detail.ReporterID,
		Reporter:    api.Person{ID: detail.ReporterID, DisplayName: detail.ReporterName},
		AssigneeID:  detail.AssigneeID,
		Assignee:    buildOptionalPersonResponse(detail.AssigneeID, detail.AssigneeName),
		CreatedAt:   detail.CreatedAt,
		UpdatedAt:   detail.UpdatedAt,
		DueAt:       detail.DueAt,
		ResolvedAt:  detail.ResolvedAt,
		ClosedAt:    detail.ClosedAt,
		Events:      mapSlice(detail.Events, buildTicketEventResponse),
		Attachments: mapSlice(detail.Attachments, buildTicketAttachmentResponse),
	}
}

func buildTicketEventResponse(event ticket.EventDetail) api.TicketEvent {
	return api.TicketEvent{
		ID:         event.ID,
		TicketID:   event.TicketID,
		Type:       api.TicketEventType(event.Type),
		ActorID:    event.ActorID,
		Actor:      api.Person{ID: event.ActorID, DisplayName: event.ActorName},
		Assignee:   buildOptionalPersonResponse(event.AssigneeID, event.AssigneeName),
		FromValue:  event.FromValue,
		ToValue:    event.ToValue,
		Text:       event.Text,
		OccurredAt: event.OccurredAt.UTC(),
		CreatedAt:  event.CreatedAt.UTC(),
	}
}

func buildTicketAttachmentResponse(attachment ticket.AttachmentDetail) api.Attachment {
	return api.Attachment{
		ID:           attachment.ID,
		TicketID:     attachment.TicketID,
		Kind:         api.AttachmentKind(attachment.Kind),
		StorageKey:   attachment.StorageKey,
		SizeBytes:    attachment.SizeBytes,
		DurationSec:  attachment.DurationSec,
		HasThumbnail: attachment.HasThumbnail,
		CreatedAt:    attachment.CreatedAt.UTC(),
	}
}

func buildOptionalPersonResponse(userID *uuid.UUID, displayName string) *api.Person {
	if userID == nil {
		return nil
	}
	return &api.Person{ID: *userID, DisplayName: displayName}
}
