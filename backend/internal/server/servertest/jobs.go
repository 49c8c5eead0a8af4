package servertest

import (
	"context"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	jobsTimeout      = time.Minute
	jobsPollInterval = 20 * time.Millisecond
)

// RunDueJobs runs the jobs that are due by Clock, including follow-up jobs and due retries, and
// returns when none is left.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	for s.releaseDueJobs() > 0 {
		s.runAvailableJobs()
	}
}

// RunJobsInBackground runs jobs by the system clock, as production does, until the test ends.
func (s *Server) RunJobsInBackground() {
	s.t.Helper()
	runner, err := s.StartJobs(s.t.Context())
	require.NoError(s.t, err)
	s.t.Cleanup(func() { assert.NoError(s.t, runner.Stop(context.Background())) })
}

// releaseDueJobs does the work of River's scheduler, which reads the system clock every 5 s.
func (s *Server) releaseDueJobs() int64 {
	result := s.DB.Exec(`
		UPDATE river_job SET state = 'available', scheduled_at = least(scheduled_at, now())
		WHERE state IN ('available', 'scheduled', 'retryable') AND scheduled_at <= ?`, s.Clock.Now())
	require.NoError(s.t, result.Error)
	return result.RowsAffected
}

func (s *Server) runAvailableJobs() {
	startTime := time.Now()
	runner, err := s.StartJobs(s.t.Context())
	require.NoError(s.t, err)
	// Stop waits for the jobs that have started.
	defer func() { assert.NoError(s.t, runner.Stop(s.t.Context())) }()
	require.EventuallyWithT(s.t, func(collect *assert.CollectT) {
		var waitingJobCount int64
		query := s.DB.Table("river_job").Where("state = 'available' AND scheduled_at <= ?", startTime)
		require.NoError(collect, query.Count(&waitingJobCount).Error)
		assert.Zero(collect, waitingJobCount)
	}, jobsTimeout, jobsPollInterval)
}
