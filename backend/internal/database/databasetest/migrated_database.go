package databasetest

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snagline/dev/devdatabase"
	"snagline/internal/database"
)

const (
	// schemaVersionSQL hashes the IDs of the transactions that last wrote the schema's catalog rows.
	schemaVersionSQL = `
		SELECT md5(string_agg(xmin::text, ' ' ORDER BY xmin::text)) FROM (
			SELECT xmin FROM pg_class UNION ALL SELECT xmin FROM pg_attribute
			UNION ALL SELECT xmin FROM pg_constraint UNION ALL SELECT xmin FROM pg_trigger
		) AS catalog_rows`
	dataTablesSQL = `
		SELECT tablename FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'river_migration')`
)

// migratedDatabase is a clone of the template. schemaVersion detects a test that alters a table to
// inject a fault.
type migratedDatabase struct {
	url           *url.URL
	schemaVersion string
}

func cloneTemplate(t testing.TB) migratedDatabase {
	t.Helper()
	templateURL, err := prepareTemplateOnce()
	require.NoError(t, err)
	migrated := migratedDatabase{url: generateURL(t)}
	require.NoError(t, devdatabase.Clone(t.Context(), migrated.url, templateURL))
	require.NoError(t, runWithConnection(t.Context(), migrated.url, func(db *gorm.DB) error {
		return db.Raw(schemaVersionSQL).Scan(&migrated.schemaVersion).Error
	}))
	return migrated
}

// deleteRows restores the state of the template. It fails if the schema has changed.
func (m migratedDatabase) deleteRows(ctx context.Context) error {
	return runWithConnection(ctx, m.url, func(db *gorm.DB) error {
		var schemaVersion string
		var tables []string
		if err := errors.Join(db.Raw(schemaVersionSQL).Scan(&schemaVersion).Error, db.Raw(dataTablesSQL).Scan(&tables).Error); err != nil {
			return err
		}
		if schemaVersion != m.schemaVersion {
			return errors.New("the schema has changed")
		}

		// Foreign keys are checked at the end of a statement, so one statement needs no table order.
		deletions := make([]string, len(tables))
		for index, table := range tables {
			deletions[index] = fmt.Sprintf("deletion_%d AS (DELETE FROM %s)", index, table)
		}
		return db.Exec("WITH " + strings.Join(deletions, ", ") + " SELECT").Error
	})
}

func runWithConnection(ctx context.Context, databaseURL *url.URL, run func(*gorm.DB) error) error {
	db, err := database.Open(ctx, databaseURL.String())
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
