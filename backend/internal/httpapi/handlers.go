package httpapi

import (
	"context"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/assistant"
	"snagline/internal/attachment"
	"snagline/internal/deletion"
	"snagline/internal/notification"
	"snagline/internal/push"
	"snagline/internal/team"
	"snagline/internal/ticket"
)

// Services holds what the handlers call.
type Services struct {
	PingDatabase  func(ctx context.Context) error
	Accounts      *account.Service
	Assistant     *assistant.Service
	Attachments   *attachment.Service
	Deletions     *deletion.Service
	Notifications *notification.Service
	Push          *push.Service
	Team          *team.Service
	Tickets       *ticket.Service
}

// handlers implements api.StrictServerInterface through one embedded struct per resource.
type handlers struct {
	assistantHandlers
	attachmentHandlers
	authHandlers
	deletionHandlers
	healthHandlers
	memberHandlers
	notificationHandlers
	organisationHandlers
	profileHandlers
	pushTokenHandlers
	ticketHandlers

	unimplementedHandlers
}

// unimplementedHandlers is one level deeper than the other structs, so their methods win.
type unimplementedHandlers struct {
	api.StrictServerInterface
}

func newHandlers(services Services) *handlers {
	return &handlers{
		assistantHandlers:    assistantHandlers{assistant: services.Assistant},
		attachmentHandlers:   attachmentHandlers{attachments: services.Attachments},
		authHandlers:         authHandlers{accounts: services.Accounts, deletions: services.Deletions},
		deletionHandlers:     deletionHandlers{deletions: services.Deletions},
		healthHandlers:       healthHandlers{pingDatabase: services.PingDatabase},
		memberHandlers:       memberHandlers{team: services.Team},
		notificationHandlers: notificationHandlers{notifications: services.Notifications},
		organisationHandlers: organisationHandlers{team: services.Team},
		profileHandlers:      profileHandlers{accounts: services.Accounts, deletions: services.Deletions},
		pushTokenHandlers:    pushTokenHandlers{push: services.Push},
		ticketHandlers:       ticketHandlers{tickets: services.Tickets},
	}
}
