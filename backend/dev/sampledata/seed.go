package sampledata

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"snagline/internal/account"
	"snagline/internal/httpapi"
	"snagline/internal/server"
)

const (
	organisationAge = 60 * 24 * time.Hour
	// Notifications older than unreadPeriod are marked as read.
	unreadPeriod = 3 * time.Hour
)

// step is one write, at a time of the simulated clock.
type step struct {
	time time.Time
	name string
	run  func(ctx context.Context) error
}

type seeder struct {
	services      httpapi.Services
	organisation  Organisation
	actorsByLogin map[string]account.Actor
}

// SeedIfEmpty migrates the database in options and, unless it has any organisation, stores this one
// with a history that ends at options.Now.
func SeedIfEmpty(ctx context.Context, options server.Options, organisation Organisation) (err error) {
	endTime := options.Now()
	var simulatedTime time.Time
	options.Now = func() time.Time { return simulatedTime }
	replica, err := server.New(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, replica.Close()) }()

	var organisationCount int64
	if err := replica.DB.WithContext(ctx).Model(&account.Organisation{}).Count(&organisationCount).Error; err != nil {
		return fmt.Errorf("count organisations: %w", err)
	}
	if organisationCount > 0 {
		return nil
	}

	seeder := &seeder{services: replica.Services, organisation: organisation, actorsByLogin: map[string]account.Actor{}}
	for _, step := range seeder.planSteps(endTime) {
		simulatedTime = step.time
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("seed %s: %w", step.name, err)
		}
	}
	return nil
}

func (s *seeder) planSteps(endTime time.Time) []step {
	steps := []step{
		{time: endTime.Add(-organisationAge), name: "organisation", run: s.createOrganisation},
		{time: endTime.Add(-organisationAge), name: "locations", run: s.addLocations},
		{time: endTime.Add(-unreadPeriod), name: "read notifications", run: s.markNotificationsRead},
	}
	for _, sample := range s.organisation.tickets {
		steps = append(steps, s.planTicketSteps(sample, endTime)...)
	}
	slices.SortStableFunc(steps, func(left, right step) int { return left.time.Compare(right.time) })
	return steps
}

func (s *seeder) markNotificationsRead(ctx context.Context) error {
	for _, actor := range s.actorsByLogin {
		if err := s.services.Notifications.MarkAllRead(ctx, actor); err != nil {
			return err
		}
	}
	return nil
}
