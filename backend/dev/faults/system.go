package main

import (
	"context"
	"errors"
	"log"
	"math/rand/v2"

	"golang.org/x/sync/errgroup"

	"snagline/dev/harness"
)

// system is two replicas on one PostgreSQL cluster.
type system struct {
	cluster    *cluster
	deployment *harness.Deployment
	replicas   []*harness.Replica
}

// start creates and starts every process. The caller must call close, also after an error.
func (s *system) start(ctx context.Context, firstPort int) (err error) {
	log.Print("starting PostgreSQL and two replicas")
	if s.cluster, err = createCluster(ctx, firstPort); err != nil {
		return err
	}
	if err := s.cluster.start(ctx); err != nil {
		return err
	}
	if s.deployment, err = harness.NewDeployment(ctx, s.cluster.formatURL()); err != nil {
		return err
	}
	s.replicas = []*harness.Replica{s.deployment.NewReplica(firstPort + 1), s.deployment.NewReplica(firstPort + 2)}
	return startReplicas(ctx, s.replicas)
}

// pickReplica chooses at random, as a load balancer without health checks does.
func (s *system) pickReplica() *harness.Replica {
	return s.replicas[rand.N(len(s.replicas))]
}

func (s *system) waitUntilReady(ctx context.Context) (err error) {
	for _, replica := range s.replicas {
		err = errors.Join(err, replica.WaitUntilReady(ctx))
	}
	return err
}

func (s *system) close(ctx context.Context) error {
	err := killReplicas(s.replicas)
	if s.deployment != nil {
		err = errors.Join(err, s.deployment.Close())
	}
	if s.cluster != nil {
		err = errors.Join(err, s.cluster.close(ctx))
	}
	return err
}

// startReplicas starts them concurrently, so that they also compete for the migration lock.
func startReplicas(ctx context.Context, replicas []*harness.Replica) error {
	var group errgroup.Group
	for _, replica := range replicas {
		group.Go(func() error { return replica.Start(ctx) })
	}
	return group.Wait()
}

func killReplicas(replicas []*harness.Replica) (err error) {
	for _, replica := range replicas {
		err = errors.Join(err, replica.Kill())
	}
	return err
}
