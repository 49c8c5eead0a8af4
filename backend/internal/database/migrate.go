package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
	"gorm.io/gorm"

	"snagline/migrations"
)

const (
	// A River upgrade that changes its schema needs migrateRiver registered under a new version.
	riverMigrationVersion = 2

	lockRetrySeconds = 1
	lockRetryCount   = 600
)

// Migrate applies the pending migrations under an advisory lock, so replicas can start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	if err := checkEncoding(ctx, db); err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	riverMigration := goose.NewGoMigration(riverMigrationVersion, &goose.GoFunc{RunDB: migrateRiver}, nil)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithGoMigrations(riverMigration))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// checkEncoding requires UTF8. In any other encoding the schema's length limits would count bytes,
// and reject valid text.
func checkEncoding(ctx context.Context, db *gorm.DB) error {
	var encoding string
	if err := db.WithContext(ctx).Raw("SHOW server_encoding").Scan(&encoding).Error; err != nil {
		return fmt.Errorf("read database encoding: %w", err)
	}
	if encoding != "UTF8" {
		return fmt.Errorf("database encoding=%s is not supported: create the database with "+
			"`createdb --template template0 --encoding UTF8 --locale C.UTF-8`", encoding)
	}
	return nil
}

// migrateRiver runs inside a goose migration because River's migrator takes no lock.
func migrateRiver(ctx context.Context, pool *sql.DB) error {
	migrator, err := rivermigrate.New(riverdatabasesql.New(pool), &rivermigrate.Config{
		Logger: slog.New(slog.DiscardHandler),
	})
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}
