package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"snagline/internal/database"
	"snagline/internal/database/databasetest"
)

func TestMigrateSucceedsOnConcurrentReplicas(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)

	var replicas errgroup.Group
	for range 3 {
		db := databasetest.Connect(t, databaseURL)
		replicas.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, replicas.Wait())
	tables, err := databasetest.Connect(t, databaseURL).Migrator().GetTables()
	require.NoError(t, err)
	assert.Subset(t, tables, []string{"users", "river_job"})
}

func TestMigrateAcceptsMigratedDatabase(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	assert.NoError(t, database.Migrate(t.Context(), db))
}
