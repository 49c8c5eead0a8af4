package database_test

import (
	"context"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"snagline/dev/devdatabase"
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

func TestMigrateRejectsEncodingOtherThanUTF8(t *testing.T) {
	t.Parallel()
	serverURL, err := url.Parse(databasetest.CreateEmpty(t))
	require.NoError(t, err)
	asciiURL := devdatabase.GenerateTemporaryURL(serverURL)
	t.Cleanup(func() { assert.NoError(t, devdatabase.Drop(context.Background(), asciiURL)) })
	statement := "CREATE DATABASE " + strings.TrimPrefix(asciiURL.Path, "/") + " TEMPLATE template0 ENCODING SQL_ASCII LOCALE 'C'"
	require.NoError(t, databasetest.Connect(t, serverURL.String()).Exec(statement).Error)

	err = database.Migrate(t.Context(), databasetest.Connect(t, asciiURL.String()))

	assert.ErrorContains(t, err, "encoding=SQL_ASCII is not supported")
}
