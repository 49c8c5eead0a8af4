package sampledata

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/server"
	"snagline/internal/server/servertest"
)

func startEmptyServer(t *testing.T) (*servertest.Server, server.Options, Organisation) {
	t.Helper()
	var options server.Options
	replica := servertest.Start(t, func(defaults *server.Options) { options = *defaults })
	organisation, err := Load()
	require.NoError(t, err)
	return replica, options, organisation
}

func TestSeedGivesEveryLoginTicketsAndNotifications(t *testing.T) {
	t.Parallel()
	replica, options, organisation := startEmptyServer(t)

	require.NoError(t, SeedIfEmpty(t.Context(), options, organisation))

	for _, member := range organisation.Members {
		client := replica.Anonymous.ForTest(t)
		response := client.Post("/auth/signin", api.SignInInput{Email: member.GetEmail(), Password: Password})
		client.Token = servertest.Decode[api.Session](response, http.StatusOK).Token
		assert.NotEmpty(t, servertest.Decode[api.TicketPage](client.Get("/tickets"), http.StatusOK).Items, member.Login)
		assert.NotEmpty(t, servertest.Decode[api.NotificationPage](client.Get("/notifications"), http.StatusOK).Items, member.Login)
	}
}

func TestSeedSkipsDatabaseWithOrganisation(t *testing.T) {
	t.Parallel()
	replica, options, organisation := startEmptyServer(t)
	replica.SignUpSupervisor("Olga")

	require.NoError(t, SeedIfEmpty(t.Context(), options, organisation))

	credentials := api.SignInInput{Email: organisation.Members[0].GetEmail(), Password: Password}
	replica.Anonymous.Post("/auth/signin", credentials).RequireError(http.StatusUnauthorized)
}

func TestSampleHistoryEndsInPast(t *testing.T) {
	organisation, err := Load()
	require.NoError(t, err)
	endTime := time.Now()

	steps := (&seeder{organisation: organisation}).planSteps(endTime)

	lastStep := steps[len(steps)-1]
	assert.True(t, lastStep.time.Before(endTime), lastStep.name)
}
