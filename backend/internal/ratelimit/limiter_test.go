package ratelimit_test

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/apperror"
	"snagline/internal/database/databasetest"
	"snagline/internal/ratelimit"
)

var errWrongSecret = errors.New("wrong secret")

type limiterFixture struct {
	t       *testing.T
	limiter *ratelimit.Limiter
	now     time.Time
}

func newLimiterFixture(t *testing.T) *limiterFixture {
	fixture := &limiterFixture{t: t, now: time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)}
	fixture.limiter = ratelimit.NewLimiter(databasetest.Open(t), func() time.Time { return fixture.now })
	return fixture
}

func buildKey(email, address string) ratelimit.Key {
	return ratelimit.Key{Kind: ratelimit.KindSignIn, Email: email, ClientIP: netip.MustParseAddr(address)}
}

func (f *limiterFixture) runAttempt(key ratelimit.Key, result error) error {
	return f.limiter.RunAttempt(f.t.Context(), key, errWrongSecret, func() error { return result })
}

func (f *limiterFixture) recordFailures(key ratelimit.Key, failureCount int) {
	for range failureCount {
		require.ErrorIs(f.t, f.runAttempt(key, errWrongSecret), errWrongSecret)
	}
}

func (f *limiterFixture) isLimited(key ratelimit.Key) bool {
	err := f.runAttempt(key, nil)
	if apperror.HasKind(err, apperror.KindRateLimited) {
		return true
	}
	require.NoError(f.t, err)
	return false
}

func TestPairLimitAffectsOnlyThatEmailAndAddress(t *testing.T) {
	t.Parallel()
	fixture := newLimiterFixture(t)

	fixture.recordFailures(buildKey("sam@example.com", "192.0.2.1"), 10)

	assert.True(t, fixture.isLimited(buildKey("sam@example.com", "192.0.2.1")))
	assert.False(t, fixture.isLimited(buildKey("lee@example.com", "192.0.2.1")))
	assert.False(t, fixture.isLimited(buildKey("sam@example.com", "192.0.2.2")))
}

func TestAddressLimitCountsAllEmails(t *testing.T) {
	t.Parallel()
	fixture := newLimiterFixture(t)

	for index := range 100 {
		fixture.recordFailures(buildKey(fmt.Sprintf("user%d@example.com", index), "192.0.2.1"), 1)
	}

	assert.True(t, fixture.isLimited(buildKey("sam@example.com", "192.0.2.1")))
	assert.False(t, fixture.isLimited(buildKey("sam@example.com", "192.0.2.2")))
}

func TestIPv6AddressesShareLimitWithinPrefix(t *testing.T) {
	t.Parallel()
	fixture := newLimiterFixture(t)

	fixture.recordFailures(buildKey("sam@example.com", "2001:db8::1"), 10)

	assert.True(t, fixture.isLimited(buildKey("sam@example.com", "2001:db8::2")))
	assert.False(t, fixture.isLimited(buildKey("sam@example.com", "2001:db8:0:1::1")))
}

func TestCountRestartsAfter15Minutes(t *testing.T) {
	t.Parallel()
	fixture := newLimiterFixture(t)
	key := buildKey("sam@example.com", "192.0.2.1")
	fixture.recordFailures(key, 10)

	fixture.now = fixture.now.Add(15 * time.Minute)

	fixture.recordFailures(key, 10)
	assert.True(t, fixture.isLimited(key))
}

func TestOnlyWrongSecretsAreCounted(t *testing.T) {
	t.Parallel()
	fixture := newLimiterFixture(t)
	key := buildKey("sam@example.com", "192.0.2.1")

	for range 10 {
		require.NoError(t, fixture.runAttempt(key, nil))
		require.ErrorIs(t, fixture.runAttempt(key, context.DeadlineExceeded), context.DeadlineExceeded)
	}

	assert.False(t, fixture.isLimited(key))
}

func TestCorrectGuessIsRefusedIfLimitIsReachedDuringVerification(t *testing.T) {
	t.Parallel()
	fixture := newLimiterFixture(t)
	key := buildKey("sam@example.com", "192.0.2.1")

	err := fixture.limiter.RunAttempt(t.Context(), key, errWrongSecret, func() error {
		fixture.recordFailures(key, 10)
		return nil
	})

	assert.True(t, apperror.HasKind(err, apperror.KindRateLimited))
}
