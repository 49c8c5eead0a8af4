package httpapi

import (
	"context"

	"snagline/internal/account"
	"snagline/internal/assistant"
	"snagline/internal/attachment"
	"snagline/internal/deletion"
	"snagline/internal/export"
	"snagline/internal/location"
	"snagline/internal/notification"
	"snagline/internal/push"
	"snagline/internal/statistics"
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
	Exports       *export.Service
	Locations     *location.Service
	Notifications *notification.Service
	Push          *push.Service
	Statistics    *statistics.Service
	Team          *team.Service
	Tickets       *ticket.Service
}

// handlers implements api.StrictServerInterface through one embedded struct per resource.
type handlers struct {
	assistantHandlers
	attachmentHandlers
	deletionHandlers
	exportHandlers
	healthHandlers
	locationHandlers
	memberHandlers
	notificationHandlers
	organisationHandlers
	profileHandlers
	pushTokenHandlers
	sessionHandlers
	statisticsHandlers
	ticketHandlers
}

func newHandlers(services Services) *handlers {
	return &handlers{
		assistantHandlers:    assistantHandlers{assistant: services.Assistant},
		attachmentHandlers:   attachmentHandlers{attachments: services.Attachments},
		deletionHandlers:     deletionHandlers{deletions: services.Deletions},
		exportHandlers:       exportHandlers{exports: services.Exports},
		healthHandlers:       healthHandlers{pingDatabase: services.PingDatabase},
		locationHandlers:     locationHandlers{locations: services.Locations},
		memberHandlers:       memberHandlers{team: services.Team},
		notificationHandlers: notificationHandlers{notifications: services.Notifications},
		organisationHandlers: organisationHandlers{team: services.Team},
		profileHandlers:      profileHandlers{accounts: services.Accounts, deletions: services.Deletions},
		pushTokenHandlers:    pushTokenHandlers{push: services.Push},
		sessionHandlers:      sessionHandlers{accounts: services.Accounts, deletions: services.Deletions},
		statisticsHandlers:   statisticsHandlers{statistics: services.Statistics},
		ticketHandlers:       ticketHandlers{tickets: services.Tickets},
	}
}
