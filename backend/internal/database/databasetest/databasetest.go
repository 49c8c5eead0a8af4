// Package databasetest gives each test its own temporary database on the development PostgreSQL
// server.
package databasetest

import (
	"context"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snagline/dev/devdatabase"
	"snagline/internal/database"
)

// Open returns a connection pool to a new migrated database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, CreateMigrated(t))
}

// Connect returns a connection pool to databaseURL that is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// CreateMigrated returns the URL of a new migrated database that is dropped when the test ends.
func CreateMigrated(t testing.TB) string {
	t.Helper()
	templateURL, err := prepareTemplateOnce()
	require.NoError(t, err)
	databaseURL := reserveURL(t)
	require.NoError(t, devdatabase.Clone(t.Context(), databaseURL, templateURL))
	return databaseURL.String()
}

// CreateEmpty returns the URL of a new database without tables that is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL := reserveURL(t)
	require.NoError(t, devdatabase.CreateIfAbsent(t.Context(), databaseURL))
	return databaseURL.String()
}

func reserveURL(t testing.TB) *url.URL {
	t.Helper()
	serverURL, err := devdatabase.ReadURL()
	require.NoError(t, err)
	databaseURL := devdatabase.GenerateTemporaryURL(serverURL)
	query := databaseURL.Query()
	query.Set("synchronous_commit", "off")
	// Parallel tests must fit into PostgreSQL's default of 100 connections.
	query.Set("pool_max_conns", "6")
	databaseURL.RawQuery = query.Encode()
	t.Cleanup(func() { assert.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	return databaseURL
}
