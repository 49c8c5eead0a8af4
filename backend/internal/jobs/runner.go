package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const (
	// poolSize excludes the connection that River takes from the pool for LISTEN.
	poolSize           = 2
	defaultWorkerCount = 4
	pushWorkerCount    = 50
	jobTimeout         = 30 * time.Second
	// rescueDelay bounds the wait of a killed replica's running jobs. River's default is one hour.
	rescueDelay           = jobTimeout + 5*time.Second
	stopTimeout           = 10 * time.Second
	completedJobRetention = time.Hour
)

// RunnerConfig holds the dependencies of a Runner.
type RunnerConfig struct {
	// DatabaseURL is for River's own connections, which need LISTEN and plans for their parameter values.
	DatabaseURL  string
	Workers      *river.Workers
	PeriodicJobs []*river.PeriodicJob
	Logger       *slog.Logger
}

// Runner executes jobs on this replica.
type Runner struct {
	client *river.Client[pgx.Tx]
	pool   *pgxpool.Pool
}

// StartRunner starts executing jobs. They run until Stop, also after ctx is cancelled.
func StartRunner(ctx context.Context, config RunnerConfig) (*Runner, error) {
	poolConfig, err := pgxpool.ParseConfig(config.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	poolConfig.MaxConns = poolSize
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create River connection pool: %w", err)
	}
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: defaultWorkerCount},
			PushQueue:          {MaxWorkers: pushWorkerCount},
		},
		Workers:                     config.Workers,
		PeriodicJobs:                config.PeriodicJobs,
		Logger:                      config.Logger,
		JobTimeout:                  jobTimeout,
		RescueStuckJobsAfter:        rescueDelay,
		SoftStopTimeout:             stopTimeout,
		CompletedJobRetentionPeriod: completedJobRetention,
	})
	if err == nil {
		err = client.Start(context.WithoutCancel(ctx))
	}
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("start River client: %w", err)
	}
	return &Runner{client: client, pool: pool}, nil
}

// Stop waits for the running jobs, and cancels them after stopTimeout. Cancelled jobs are retried.
func (r *Runner) Stop(ctx context.Context) error {
	defer r.pool.Close()
	if err := r.client.Stop(ctx); err != nil {
		return fmt.Errorf("stop River client: %w", err)
	}
	return nil
}
