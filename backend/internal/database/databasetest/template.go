package databasetest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"sync"

	"gorm.io/gorm"

	"snagline/dev/devdatabase"
	"snagline/internal/database"
	"snagline/migrations"
)

var prepareTemplateOnce = sync.OnceValues(prepareTemplate)

// prepareTemplate returns the URL of a migrated database for tests to clone. Its name contains a
// checksum of the migrations, so test processes share it until the schema changes.
func prepareTemplate() (*url.URL, error) {
	ctx := context.Background()
	serverURL, err := devdatabase.ReadURL()
	if err != nil {
		return nil, err
	}
	checksum, err := hashMigrations()
	if err != nil {
		return nil, err
	}
	templateURL := devdatabase.ReplaceName(serverURL, fmt.Sprintf("snagline_template_%x", checksum[:8]))
	return templateURL, devdatabase.RunExclusively(ctx, templateURL, func() error {
		if err := devdatabase.CreateIfAbsent(ctx, templateURL); err != nil {
			return err
		}
		return runWithConnection(ctx, templateURL, func(db *gorm.DB) error { return database.Migrate(ctx, db) })
	})
}

func hashMigrations() ([]byte, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return nil, fmt.Errorf("read migration name=%s: %w", name, err)
		}
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}
