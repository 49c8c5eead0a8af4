// Package server assembles one replica: its database pool, services, HTTP handler and job workers.
// The production entry, the dev entry and tests all call New, each with its own Options.
package server

import (
	"context"
	"errors"
	"net/http"

	"gorm.io/gorm"

	"snagline/internal/database"
	"snagline/internal/httpapi"
	"snagline/internal/jobs"
)

// Server is one replica.
type Server struct {
	DB       *gorm.DB
	Services httpapi.Services
	Handler  http.Handler
	options  Options
}

// New connects to the database, migrates it and builds the services. The caller must call Close.
func New(ctx context.Context, options Options) (*Server, error) {
	db, err := database.Open(ctx, options.DatabaseURL)
	if err != nil {
		return nil, err
	}
	server, err := assembleServer(ctx, db, options)
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return server, nil
}

func assembleServer(ctx context.Context, db *gorm.DB, options Options) (*Server, error) {
	if err := database.Migrate(ctx, db); err != nil {
		return nil, err
	}
	queue, err := jobs.NewQueue(db)
	if err != nil {
		return nil, err
	}
	services := newServices(db, queue, options)
	handler, err := httpapi.NewHandler(services, options.TrustedProxies, options.Logger)
	if err != nil {
		return nil, err
	}
	return &Server{DB: db, Services: services, Handler: handler, options: options}, nil
}

// StartJobs starts the job workers. The caller must stop the runner before Close.
func (s *Server) StartJobs(ctx context.Context) (*jobs.Runner, error) {
	return jobs.StartRunner(ctx, newRunnerConfig(s.DB, s.Services, s.options))
}

// Close closes the database pool.
func (s *Server) Close() error {
	return database.Close(s.DB)
}
