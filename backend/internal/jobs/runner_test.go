package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/database/databasetest"
	"snagline/internal/jobs"
)

func TestRunnerRescuesJobOfKilledReplica(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.AcquireMigrated(t)
	db := databasetest.Connect(t, databaseURL)
	queue, err := jobs.NewQueue(db)
	require.NoError(t, err)
	require.NoError(t, queue.Enqueue(t.Context(), db, river.InsertManyParams{Args: exampleArgs{}}))
	require.NoError(t, db.Exec("UPDATE river_job SET state = 'running', attempt = 1, attempted_at = now() - interval '1 minute'").Error)
	attempts := make(chan int, 1)
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(func(_ context.Context, job *river.Job[exampleArgs]) error {
		attempts <- job.Attempt
		return nil
	}))

	runner, err := jobs.StartRunner(t.Context(), jobs.RunnerConfig{DatabaseURL: databaseURL, Workers: workers})
	require.NoError(t, err)
	defer func() { assert.NoError(t, runner.Stop(t.Context())) }()

	require.Eventually(t, func() bool { return len(attempts) > 0 }, time.Minute, 20*time.Millisecond)
	assert.Equal(t, 2, <-attempts)
}
