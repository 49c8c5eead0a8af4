// Package ratelimit limits failed attempts to guess a password or code. Its counters are in
// PostgreSQL, so the limits hold across replicas.
package ratelimit

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"gorm.io/gorm"

	"snagline/internal/apperror"
)

const (
	// window starts at a counter's first failure.
	window                = 15 * time.Minute
	maxFailuresPerEmail   = 10
	maxFailuresPerAddress = 100
)

// Both statements return the failure counts that precede the current attempt.
const (
	selectCountersSQL = `
		SELECT email_hash = '' AS is_address_total, attempt_count AS failure_count, expires_at
		FROM rate_limit_counters
		WHERE (email_hash = @emailHash OR email_hash = '') AND kind = @kind AND ip_address = @address
			AND expires_at > @now`
	incrementCountersSQL = `
		INSERT INTO rate_limit_counters AS counters (kind, email_hash, ip_address, attempt_count, expires_at)
		VALUES (@kind, '', @address, 1, @expiresAt), (@kind, @emailHash, @address, 1, @expiresAt)
		ON CONFLICT (email_hash, kind, ip_address) DO UPDATE SET
			attempt_count = CASE WHEN counters.expires_at > @now THEN counters.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counters.expires_at > @now THEN counters.expires_at ELSE excluded.expires_at END
		RETURNING email_hash = '' AS is_address_total, attempt_count - 1 AS failure_count, expires_at`
)

type counter struct {
	IsAddressTotal bool
	FailureCount   int
	ExpiresAt      time.Time
}

func (c counter) isExhausted() bool {
	if c.IsAddressTotal {
		return c.FailureCount >= maxFailuresPerAddress
	}
	return c.FailureCount >= maxFailuresPerEmail
}

// Limiter counts failures per e-mail and IP address pair, and per IP address.
type Limiter struct {
	db  *gorm.DB
	now func() time.Time
}

// NewLimiter returns a Limiter that stores its counters in db.
func NewLimiter(db *gorm.DB, now func() time.Time) *Limiter {
	return &Limiter{db: db, now: now}
}

// RunAttempt returns the result of verify, and counts a failure if that is errWrongSecret. Once a
// limit is reached it returns a KindRateLimited error instead. The limits are checked again after
// verify, so concurrent guesses reveal no more results than sequential ones.
func (l *Limiter) RunAttempt(ctx context.Context, key Key, errWrongSecret error, verify func() error) error {
	if err := l.checkCounters(ctx, key, selectCountersSQL); err != nil {
		return err
	}
	switch err := verify(); {
	case err == nil:
		return l.checkCounters(ctx, key, selectCountersSQL)
	case errors.Is(err, errWrongSecret):
		return cmp.Or(l.checkCounters(ctx, key, incrementCountersSQL), err)
	default:
		return err
	}
}

func (l *Limiter) checkCounters(ctx context.Context, key Key, statement string) error {
	now := l.now()
	var counters []counter
	err := l.db.WithContext(ctx).Raw(statement, map[string]any{
		"kind": key.Kind, "emailHash": hashEmail(key.Email), "address": key.formatAddress(),
		"now": now, "expiresAt": now.Add(window),
	}).Scan(&counters).Error
	if err != nil {
		return fmt.Errorf("query rate limit counters kind=%s: %w", key.Kind, err)
	}
	var retryAfter time.Duration
	for _, counter := range counters {
		if counter.isExhausted() {
			retryAfter = max(retryAfter, counter.ExpiresAt.Sub(now))
		}
	}
	if retryAfter == 0 {
		return nil
	}
	return apperror.NewRateLimited("Too many attempts. Try again in "+formatMinutes(retryAfter)+".", retryAfter)
}

func formatMinutes(duration time.Duration) string {
	if duration <= time.Minute {
		return "1 minute"
	}
	return fmt.Sprintf("%.0f minutes", math.Ceil(duration.Minutes()))
}
