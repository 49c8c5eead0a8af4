package server

import (
	"context"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"snagline/internal/account"
	"snagline/internal/assistant"
	"snagline/internal/attachment"
	"snagline/internal/database"
	"snagline/internal/deletion"
	"snagline/internal/export"
	"snagline/internal/httpapi"
	"snagline/internal/jobs"
	"snagline/internal/location"
	"snagline/internal/notification"
	"snagline/internal/push"
	"snagline/internal/statistics"
	"snagline/internal/team"
	"snagline/internal/ticket"
)

func newServices(db *gorm.DB, queue *jobs.Queue, options Options) httpapi.Services {
	now := options.readClock
	notifications := notification.NewService(db, queue)
	tickets := ticket.NewService(db, queue, notifications, now)
	teamService := team.NewService(db, tickets, now)
	return httpapi.Services{
		PingDatabase:  func(ctx context.Context) error { return database.Ping(ctx, db) },
		Accounts:      account.NewService(db, now, options.PasswordCost),
		Assistant:     assistant.NewService(db, options.DraftGenerator, now),
		Attachments:   attachment.NewService(db, queue, options.MediaStore, now, options.Logger),
		Deletions:     deletion.NewService(db, queue, teamService, now),
		Exports:       export.NewService(db, now),
		Locations:     location.NewService(db),
		Notifications: notifications,
		Push:          push.NewService(db),
		Statistics:    statistics.NewService(db, now),
		Team:          teamService,
		Tickets:       tickets,
	}
}

func newRunnerConfig(db *gorm.DB, services httpapi.Services, options Options) jobs.RunnerConfig {
	now := options.readClock
	workers := river.NewWorkers()
	river.AddWorker(workers, account.NewCleanupWorker(db, now))
	river.AddWorker(workers, attachment.NewFileDeletionWorker(services.Attachments))
	river.AddWorker(workers, deletion.NewWorker(services.Deletions))
	river.AddWorker(workers, push.NewWorker(db, options.PushSender, now, options.Logger))
	river.AddWorker(workers, ticket.NewReminderWorker(services.Tickets))
	return jobs.RunnerConfig{
		DatabaseURL:  options.DatabaseURL,
		Workers:      workers,
		PeriodicJobs: []*river.PeriodicJob{account.NewCleanupSchedule()},
		Logger:       options.Logger,
	}
}
