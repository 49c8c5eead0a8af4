// Package database connects to PostgreSQL, migrates its schema and classifies its errors.
package database

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	defaultPoolSize = 20
	// A migration holds its lock on one connection while River migrates on another.
	minPoolSize           = 2
	connectionIdleTimeout = 5 * time.Minute
	defaultConnectTimeout = 5 * time.Second
)

// Open returns a connection pool for databaseURL, after checking that the database is reachable.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = defaultConnectTimeout
	}
	config.RuntimeParams["timezone"] = "UTC"
	poolSize, err := extractPoolSize(config.RuntimeParams)
	if err != nil {
		return nil, err
	}

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("ping database: %w", err), pool.Close())
	}

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query arguments, which include ticket text.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialise GORM: %w", err), pool.Close())
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// Ping checks that the database executes a query.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// extractPoolSize removes the URL parameter pool_max_conns, which PostgreSQL would reject.
func extractPoolSize(parameters map[string]string) (int, error) {
	const name = "pool_max_conns"
	value, isSet := parameters[name]
	if !isSet {
		return defaultPoolSize, nil
	}
	delete(parameters, name)
	poolSize, err := strconv.Atoi(value)
	if err != nil || poolSize < minPoolSize {
		return 0, fmt.Errorf("%s=%q in the database URL must be an integer of at least %d", name, value, minPoolSize)
	}
	return poolSize, nil
}
