// Command faults checks that no write is lost or repeated while replicas of the production binary
// are killed and their PostgreSQL cluster is restarted. It exits with status 1 if a check fails.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"

	"golang.org/x/sync/errgroup"

	"snagline/dev/harness"
)

const (
	organisationCount      = 2
	clientsPerOrganisation = 6
)

type options struct {
	writeCount int
	faultCount int
	firstPort  int
}

func main() {
	var options options
	flag.IntVar(&options.writeCount, "writes", 10_000, "minimum number of acknowledged writes")
	flag.IntVar(&options.faultCount, "faults", 25, "number of faults")
	flag.IntVar(&options.firstPort, "port", 9110, "first of three consecutive loopback ports")
	flag.Parse()
	harness.RunMain(func(ctx context.Context) error { return runFaultTest(ctx, options) })
}

func runFaultTest(ctx context.Context, options options) (err error) {
	if options.writeCount < 1 || options.faultCount < 1 {
		return fmt.Errorf("-writes=%d and -faults=%d must be positive", options.writeCount, options.faultCount)
	}
	var system system
	defer func() { err = errors.Join(err, system.close(context.WithoutCancel(ctx))) }()
	if err := system.start(ctx, options.firstPort); err != nil {
		return err
	}

	workload := &workload{sender: &sender{system: &system}}
	injector := &injector{system: &system, sender: workload.sender}
	if err := writeDuringFaults(ctx, workload, injector, options); err != nil {
		return err
	}
	verifier := &verifier{system: &system, tickets: workload.tickets}
	checkErr := verifier.runChecks(ctx)
	printCounts(injector, verifier)
	return checkErr
}

func writeDuringFaults(ctx context.Context, workload *workload, injector *injector, options options) error {
	teams := make([]team, organisationCount)
	for index := range teams {
		var err error
		if teams[index], err = createTeam(ctx, injector.system.pickReplica()); err != nil {
			return err
		}
	}

	group, ctx := errgroup.WithContext(ctx)
	for _, team := range teams {
		for range clientsPerOrganisation {
			group.Go(func() error { return workload.runClient(ctx, team) })
		}
	}
	group.Go(func() error {
		defer workload.isStopping.Store(true)
		return injector.injectFaults(ctx, options.faultCount, options.writeCount)
	})
	return group.Wait()
}
