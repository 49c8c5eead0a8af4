package jobs_test

import (
	"errors"
	"testing"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snagline/internal/database/databasetest"
	"snagline/internal/jobs"
)

type exampleArgs struct{}

func (exampleArgs) Kind() string {
	return "example"
}

func TestEnqueueFollowsOutcomeOfTransaction(t *testing.T) {
	t.Parallel()
	for transactionErr, expectedJobCount := range map[error]int64{nil: 1, errors.New("rollback"): 0} {
		db := databasetest.Open(t)
		queue, err := jobs.NewQueue(db)
		require.NoError(t, err)

		err = db.Transaction(func(tx *gorm.DB) error {
			require.NoError(t, queue.Enqueue(t.Context(), tx, river.InsertManyParams{Args: exampleArgs{}}))
			return transactionErr
		})

		require.Equal(t, transactionErr, err)
		var actualJobCount int64
		require.NoError(t, db.Table("river_job").Count(&actualJobCount).Error)
		assert.Equal(t, expectedJobCount, actualJobCount)
	}
}
