package httpapi_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/push"
	"snagline/internal/server"
	"snagline/internal/server/servertest"
)

// stubPushSender gives every message the outcome of its function.
type stubPushSender func(ctx context.Context) error

func (send stubPushSender) Send(ctx context.Context, _ push.Device, _ push.Message) error {
	return send(ctx)
}

// startPushReplica gives the supervisor a token, and starts a replica whose jobs use sender.
func (f organisationFixture) startPushReplica(sender stubPushSender) *servertest.Server {
	registerPushToken(f.supervisor, "phone")
	return f.StartReplica(func(options *server.Options) { options.PushSender = sender })
}

func TestUnregisteredPushTokenIsDeleted(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	registerPushToken(fixture.technician, "other-phone")
	replica := fixture.startPushReplica(func(context.Context) error { return push.ErrUnregistered })
	reportTicket(fixture.reporter)

	replica.RunDueJobs()

	assert.Equal(t, []string{"other-phone"}, fixture.listStoredPushTokens(t))
}

func TestRejectedPushIsCancelledAndKeepsItsToken(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	replica := fixture.startPushReplica(func(context.Context) error { return push.ErrRejected })
	reportTicket(fixture.reporter)

	replica.RunDueJobs()

	assert.Equal(t, []string{"cancelled"}, fixture.listPushJobValues(t, "state"))
	assert.Equal(t, []string{"phone"}, fixture.listStoredPushTokens(t))
}

func TestFailedPushIsRetriedAfterProvidersDelay(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	replica := fixture.startPushReplica(func(context.Context) error { return &push.RetryAfterError{Delay: 15 * time.Minute} })
	reportTicket(fixture.reporter)
	replica.RunDueJobs()
	fixture.Clock.Advance(10 * time.Minute)
	require.Empty(t, fixture.deliverPushes(fixture.supervisor))

	fixture.Clock.Advance(5 * time.Minute)

	assert.Equal(t, []string{"phone"}, fixture.deliverPushes(fixture.supervisor))
}

func TestHangingPushProviderLeavesRoutesResponsive(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var hangingCount atomic.Int64
	replica := fixture.startPushReplica(func(context.Context) error {
		hangingCount.Add(1)
		<-t.Context().Done()
		return nil
	})
	replica.RunJobsInBackground()
	client := fixture.reporter.ConnectTo(replica)
	pool, err := replica.DB.DB()
	require.NoError(t, err)
	pushCount := int64(pool.Stats().MaxOpenConnections + 1)

	for range pushCount {
		reportTicket(client)
	}
	require.Eventually(t, func() bool { return hangingCount.Load() == pushCount }, time.Minute, 10*time.Millisecond)

	client.Post("/tickets", buildTicketInput()).RequireStatus(http.StatusCreated)
	client.Get("/tickets").RequireStatus(http.StatusOK)
}
