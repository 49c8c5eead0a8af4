package main

import (
	"context"
	"fmt"
	"log"
	"math/rand/v2"
	"time"

	"snagline/dev/harness"
)

const (
	maxOutageDuration = 2 * time.Second
	progressTimeout   = 10 * time.Minute
)

type fault string

const (
	faultDatabaseCrash   fault = "PostgreSQL stopped without a checkpoint"
	faultFirstReplica    fault = "First replica killed"
	faultDatabaseRestart fault = "PostgreSQL restarted"
	faultSecondReplica   fault = "Second replica killed"
	faultBothReplicas    fault = "Both replicas killed"
)

var faults = []fault{faultDatabaseCrash, faultFirstReplica, faultDatabaseRestart, faultSecondReplica, faultBothReplicas}

type injector struct {
	system      *system
	sender      *sender
	faultCounts map[fault]int
}

// injectFaults spreads faultCount faults evenly over at least writeCount writes. It cycles backwards
// to end on faultDatabaseCrash, so the last writes and jobs depend on processes that outlived one.
func (i *injector) injectFaults(ctx context.Context, faultCount, writeCount int) error {
	i.faultCounts = map[fault]int{}
	writesPerInterval := int64(writeCount/(faultCount+1) + 1)
	for number := 1; number <= faultCount; number++ {
		if err := i.waitForWrites(ctx, writesPerInterval); err != nil {
			return err
		}
		fault := faults[(faultCount-number)%len(faults)]
		log.Printf("fault %d of %d after %d writes: %s", number, faultCount, i.sender.writeCount.Load(), fault)
		if err := i.injectFault(ctx, fault); err != nil {
			return fmt.Errorf("inject fault=%q: %w", fault, err)
		}
		i.faultCounts[fault]++
	}
	return i.waitForWrites(ctx, writesPerInterval)
}

func (i *injector) waitForWrites(ctx context.Context, writeCount int64) error {
	expectedCount := i.sender.writeCount.Load() + writeCount
	err := harness.WaitUntil(ctx, progressTimeout, func(context.Context) (bool, error) {
		return i.sender.writeCount.Load() >= expectedCount, nil
	})
	if err != nil {
		return fmt.Errorf("wait for writes expectedCount=%d: %w", expectedCount, err)
	}
	return nil
}

func (i *injector) injectFault(ctx context.Context, fault fault) error {
	switch fault {
	case faultDatabaseCrash:
		return i.restartDatabase(ctx, shutdownImmediate)
	case faultDatabaseRestart:
		return i.restartDatabase(ctx, shutdownFast)
	case faultFirstReplica:
		return restartReplicas(ctx, i.system.replicas[:1])
	case faultSecondReplica:
		return restartReplicas(ctx, i.system.replicas[1:])
	default:
		return restartReplicas(ctx, i.system.replicas)
	}
}

// restartDatabase fails unless the running replicas become ready again by themselves.
func (i *injector) restartDatabase(ctx context.Context, mode shutdownMode) error {
	if err := i.system.cluster.stop(ctx, mode); err != nil {
		return err
	}
	if err := harness.Sleep(ctx, rand.N(maxOutageDuration)); err != nil {
		return err
	}
	if err := i.system.cluster.start(ctx); err != nil {
		return err
	}
	return i.system.waitUntilReady(ctx)
}

func restartReplicas(ctx context.Context, replicas []*harness.Replica) error {
	if err := killReplicas(replicas); err != nil {
		return err
	}
	if err := harness.Sleep(ctx, rand.N(maxOutageDuration)); err != nil {
		return err
	}
	return startReplicas(ctx, replicas)
}
