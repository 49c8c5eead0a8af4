package main

import (
	"context"
	"errors"

	"snagline/api"
	"snagline/dev/harness"
)

// team is the members of one organisation. Each has one device.
type team struct {
	supervisor api.Session
	technician api.Session
	reporter   api.Session
}

func createTeam(ctx context.Context, replica *harness.Replica) (team, error) {
	supervisor, inviteCode, err := harness.CreateOrganisation(ctx, replica)
	if err != nil {
		return team{}, err
	}
	technician, technicianErr := harness.FetchJSON[api.Session](ctx, replica, harness.NewSignUpRequest(inviteCode))
	reporter, reporterErr := harness.FetchJSON[api.Session](ctx, replica, harness.NewSignUpRequest(inviteCode))
	if err := errors.Join(technicianErr, reporterErr); err != nil {
		return team{}, err
	}
	requests := []harness.Request{
		harness.NewRoleRequest(supervisor.Token, technician.User.ID, "technician"),
		harness.NewPushTokenRequest(supervisor),
		harness.NewPushTokenRequest(technician),
		harness.NewPushTokenRequest(reporter),
	}
	for _, request := range requests {
		if _, err := replica.Fetch(ctx, request); err != nil {
			return team{}, err
		}
	}
	return team{supervisor: supervisor, technician: technician, reporter: reporter}, nil
}
