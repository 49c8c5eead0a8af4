package databasetest

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"snagline/dev/devdatabase"
)

// maxAcquiredCount keeps parallel tests within PostgreSQL's default of 100 connections, whatever the
// number of processors.
const maxAcquiredCount = 8

var acquisitionLimit = semaphore.NewWeighted(maxAcquiredCount)

// pool lets overlapping tests reuse databases, because DROP DATABASE forces a checkpoint, which
// takes longer than most tests.
var pool databasePool

type databasePool struct {
	mutex         sync.Mutex
	acquiredCount int
	idle          []migratedDatabase
}

// AcquireMigrated returns the URL of a migrated database without rows, for the exclusive use of t.
func AcquireMigrated(t testing.TB) string {
	t.Helper()
	require.NoError(t, acquisitionLimit.Acquire(t.Context(), 1))
	migrated, isReused := pool.acquireIdle()
	t.Cleanup(func() {
		acquisitionLimit.Release(1)
		for _, unused := range pool.releaseAcquisition() {
			assert.NoError(t, devdatabase.Drop(context.Background(), unused.url))
		}
	})
	if !isReused {
		migrated = cloneTemplate(t)
	}
	t.Cleanup(func() {
		if err := migrated.deleteRows(context.Background()); err != nil {
			t.Logf("dropping a database that cannot be reused: %v", err)
			assert.NoError(t, devdatabase.Drop(context.Background(), migrated.url))
			return
		}
		pool.addIdle(migrated)
	})
	return migrated.url.String()
}

func (p *databasePool) acquireIdle() (migrated migratedDatabase, exists bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.acquiredCount++
	if len(p.idle) == 0 {
		return migratedDatabase{}, false
	}
	migrated, p.idle = p.idle[0], p.idle[1:]
	return migrated, true
}

func (p *databasePool) addIdle(migrated migratedDatabase) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idle = append(p.idle, migrated)
}

// releaseAcquisition returns the idle databases to the last running test, which must drop them.
func (p *databasePool) releaseAcquisition() (unused []migratedDatabase) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.acquiredCount--; p.acquiredCount == 0 {
		unused, p.idle = p.idle, nil
	}
	return unused
}
