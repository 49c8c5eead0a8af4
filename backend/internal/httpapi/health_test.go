package httpapi_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"snagline/internal/database/databasetest"
	"snagline/internal/server/servertest"
)

// startDatabaseOutage disconnects the server from its temporary database until the returned
// function is called.
func startDatabaseOutage(t *testing.T, server *servertest.Server) (endOutage func()) {
	t.Helper()
	name := server.DB.Migrator().CurrentDatabase()
	admin := databasetest.Connect(t, databasetest.CreateEmpty(t))
	require.NoError(t, admin.Exec("ALTER DATABASE "+name+" ALLOW_CONNECTIONS false").Error)
	require.NoError(t, admin.Exec(
		"SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = ? AND usename = current_user", name).Error)
	return func() { require.NoError(t, admin.Exec("ALTER DATABASE "+name+" ALLOW_CONNECTIONS true").Error) }
}

func TestHealthChecksPassWithDatabase(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).Anonymous

	client.Get("/healthz").RequireStatus(http.StatusNoContent)
	client.SendJSON(http.MethodHead, "/healthz", nil).RequireStatus(http.StatusNoContent)
	client.Get("/readyz").RequireStatus(http.StatusNoContent)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	startDatabaseOutage(t, server)

	server.Anonymous.Get("/healthz").RequireStatus(http.StatusNoContent)
	server.Anonymous.Get("/readyz").RequireError(http.StatusServiceUnavailable)
}

func TestDatabaseOutageIs503AndNever401(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUpSupervisor("Sam")

	startDatabaseOutage(t, server)

	sendSignIn(server, client.User.Email, servertest.Password).RequireError(http.StatusServiceUnavailable)
	for _, route := range loadRoutes(t) {
		if !route.isPublic() {
			client.SendJSON(route.method, route.buildPath(uuid.New()), nil).RequireError(http.StatusServiceUnavailable)
		}
	}
}

func TestServerRecoversFromDatabaseOutage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUpSupervisor("Sam")
	endOutage := startDatabaseOutage(t, server)
	client.Get("/me").RequireError(http.StatusServiceUnavailable)

	endOutage()

	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestStreamingRouteAuthenticatesWithDeadline(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	var hasDeadline atomic.Bool
	require.NoError(t, fixture.DB.Callback().Row().Register("record_deadline", func(db *gorm.DB) {
		_, isSet := db.Statement.Context.Deadline()
		hasDeadline.Store(isSet)
	}))

	fixture.reporter.Get("/attachments/" + uuid.NewString()).RequireError(http.StatusNotFound)

	assert.True(t, hasDeadline.Load())
}
