// Package servertest runs the real server on a temporary database, with fakes for external
// services, and provides an HTTP client for it.
package servertest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/dev/fakepush"
	"snagline/internal/database/databasetest"
	"snagline/internal/server"
)

// Server is a replica that listens on loopback until the test ends. It runs jobs only on request.
type Server struct {
	*server.Server
	URL            string
	DatabaseURL    string
	MediaDirectory string
	Clock          *Clock
	Pushes         *fakepush.Sender
	// Anonymous sends requests without a token.
	Anonymous *Client

	t testing.TB
}

// Start starts a replica on an empty database. Each override may change the default options.
func Start(t testing.TB, overrides ...func(*server.Options)) *Server {
	t.Helper()
	sharedState := &Server{
		DatabaseURL:    databasetest.AcquireMigrated(t),
		MediaDirectory: t.TempDir(),
		Clock:          &Clock{},
		Pushes:         fakepush.NewSender(),
		t:              t,
	}
	return sharedState.StartReplica(overrides...)
}

// StartReplica starts another replica with the same database, media directory, clock and pushes.
func (s *Server) StartReplica(overrides ...func(*server.Options)) *Server {
	s.t.Helper()
	options := s.buildDefaultOptions()
	for _, override := range overrides {
		override(&options)
	}
	replica := *s
	var err error
	replica.Server, err = server.New(s.t.Context(), options)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(replica.Handler)
	s.t.Cleanup(func() {
		httpServer.Close()
		assert.NoError(s.t, replica.Close())
	})
	replica.URL = httpServer.URL
	replica.Anonymous = &Client{t: s.t, baseURL: httpServer.URL, httpClient: httpServer.Client(), header: http.Header{}}
	return &replica
}
