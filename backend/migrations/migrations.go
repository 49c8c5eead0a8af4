// Package migrations embeds the numbered SQL migrations. Version 2 installs River's schema and is
// a Go migration in package database. There are no down migrations: a rollback restores a backup.
package migrations

import "embed"

// Files holds the SQL migrations in goose's format.
//
//go:embed *.sql
var Files embed.FS
