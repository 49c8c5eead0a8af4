package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/notification"
)

type notificationHandlers struct {
	notifications *notification.Service
}

func (h notificationHandlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	page, err := h.notifications.ListNotifications(ctx, actor, getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{
		Items:       mapSlice(page.Items, buildNotificationResponse),
		NextCursor:  page.NextCursor,
		UnreadCount: int(page.UnreadCount),
	}, nil
}

func (h notificationHandlers) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	ctx, actor := unwrapContext(ctx)
	var err error
	if notificationIDs := getValue(request.Body).NotificationIds; notificationIDs != nil {
		err = h.notifications.MarkRead(ctx, actor, *notificationIDs)
	} else {
		err = h.notifications.MarkAllRead(ctx, actor)
	}
	if err != nil {
		return nil, err
	}
	return api.MarkNotificationsRead204Response{}, nil
}

func buildNotificationResponse(record notification.Notification) api.Notification {
	return api.Notification{
		ID:           record.ID,
		TicketID:     record.TicketID,
		TicketNumber: record.TicketNumber,
		TicketTitle:  record.TicketTitle,
		Actor:        buildOptionalPersonResponse(record.ActorID, record.ActorName),
		Kind:         api.NotificationKind(record.Kind),
		FromValue:    record.FromValue,
		ToValue:      record.ToValue,
		Priority:     api.Priority(record.Priority),
		Read:         record.Read,
		CreatedAt:    record.CreatedAt,
	}
}
