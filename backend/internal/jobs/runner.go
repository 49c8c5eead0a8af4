package jobs

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

const (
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
	// DatabaseURL is for one more connection that runs LISTEN, which database/sql does not support.
	DatabaseURL  string
	Workers      *river.Workers
	PeriodicJobs []*river.PeriodicJob
	Logger       *slog.Logger
}

// Runner executes jobs on this replica.
type Runner struct {
	client       *river.Client[*sql.Tx]
	listenerPool *pgxpool.Pool
}

// StartRunner starts executing the jobs in db. They run until Stop, also after ctx is cancelled.
func StartRunner(ctx context.Context, db *gorm.DB, config RunnerConfig) (*Runner, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	listenerPool, err := pgxpool.New(ctx, config.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("create listener pool: %w", err)
	}
	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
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
		listenerPool.Close()
		return nil, fmt.Errorf("start River client: %w", err)
	}
	return &Runner{client: client, listenerPool: listenerPool}, nil
}

// Stop waits for the running jobs, and cancels them after stopTimeout. Cancelled jobs are retried.
func (r *Runner) Stop(ctx context.Context) error {
	defer r.listenerPool.Close()
	if err := r.client.Stop(ctx); err != nil {
		return fmt.Errorf("stop River client: %w", err)
	}
	return nil
}
