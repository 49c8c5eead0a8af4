package devdatabase

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	maintenanceDatabase = "postgres"
	connectTimeout      = 10 * time.Second
)

// GenerateTemporaryURL returns the URL of a database with a random name on the same server.
func GenerateTemporaryURL(serverURL *url.URL) *url.URL {
	return ReplaceName(serverURL, "snagline_temporary_"+strings.ToLower(rand.Text()))
}

// CreateIfAbsent creates the database that databaseURL names, unless it exists.
func CreateIfAbsent(ctx context.Context, databaseURL *url.URL) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)",
			getName(databaseURL)).Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+quoteName(databaseURL)+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
}

// Clone creates the database that databaseURL names as a copy of the one that templateURL names.
func Clone(ctx context.Context, databaseURL, templateURL *url.URL) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "CREATE DATABASE "+quoteName(databaseURL)+" TEMPLATE "+quoteName(templateURL))
		return err
	})
}

// Drop terminates the connections to the database that databaseURL names, and drops it.
func Drop(ctx context.Context, databaseURL *url.URL) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteName(databaseURL)+" WITH (FORCE)")
		return err
	})
}

// RunExclusively calls run while holding a server-wide advisory lock on databaseURL's name.
func RunExclusively(ctx context.Context, databaseURL *url.URL, run func() error) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", getName(databaseURL)); err != nil {
			return err
		}
		return run()
	})
}

func runMaintenance(ctx context.Context, databaseURL *url.URL, run func(*pgx.Conn) error) error {
	// Unlike pgx.ParseConfig, this accepts pool_max_conns in the URL.
	config, err := pgxpool.ParseConfig(ReplaceName(databaseURL, maintenanceDatabase).String())
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectContext, config.ConnConfig)
	if err != nil {
		// pgx reports one line per resolved address; the last one suffices.
		reason := err.Error()[strings.LastIndex(err.Error(), ": ")+2:]
		return fmt.Errorf("cannot connect to PostgreSQL at %s (%s): start it, or set DATABASE_URL in the environment or .env",
			databaseURL.Redacted(), reason)
	}
	if err = run(connection); err != nil {
		err = fmt.Errorf("administer database name=%s: %w", getName(databaseURL), err)
	}
	return errors.Join(err, connection.Close(ctx))
}

func quoteName(databaseURL *url.URL) string {
	return pgx.Identifier{getName(databaseURL)}.Sanitize()
}
