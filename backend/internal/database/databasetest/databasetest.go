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

// Open returns a connection pool to a migrated database without rows.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, AcquireMigrated(t))
}

// Connect returns a connection pool to databaseURL that is closed when the test ends.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// CreateEmpty returns the URL of a new database without tables that is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL := generateURL(t)
	t.Cleanup(func() { assert.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	require.NoError(t, devdatabase.CreateIfAbsent(t.Context(), databaseURL))
	return databaseURL.String()
}

func generateURL(t testing.TB) *url.URL {
	t.Helper()
	serverURL, err := devdatabase.ReadURL()
	require.NoError(t, err)
	databaseURL := devdatabase.GenerateTemporaryURL(serverURL)

	query := databaseURL.Query()
	query.Set("synchronous_commit", "off")
	query.Set("pool_max_conns", "6")
	databaseURL.RawQuery = query.Encode()
	return databaseURL
}
