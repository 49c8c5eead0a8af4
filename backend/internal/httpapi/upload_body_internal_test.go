package httpapi

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// sendGuardedBody posts a chunked body to a handler that reads all of it, and returns the status.
func sendGuardedBody(t *testing.T, idleTimeout time.Duration, body io.Reader) int {
	t.Helper()
	router := gin.New()
	router.POST(uploadRoute, guardUploadBody(idleTimeout), func(c *gin.Context) {
		if err := drainBody(c.Request.Body); err != nil {
			writeError(c, err)
		}
	})
	server := httptest.NewUnstartedServer(router)
	// This timeout has always expired, so each response also shows that the guard replaces it.
	server.Config.WriteTimeout = time.Nanosecond
	server.Start()
	t.Cleanup(server.Close)

	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+uploadRoute, body)
	require.NoError(t, err)
	response, err := server.Client().Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestGuardUploadBodyTimesOutStalledBody(t *testing.T) {
	t.Parallel()
	stalledReader, writer := io.Pipe()
	t.Cleanup(func() { assert.NoError(t, writer.Close()) })

	status := sendGuardedBody(t, time.Millisecond, io.MultiReader(strings.NewReader("first bytes"), stalledReader))

	assert.Equal(t, http.StatusRequestTimeout, status)
}

func TestGuardUploadBodyLimitsBodyWithoutContentLength(t *testing.T) {
	t.Parallel()

	status := sendGuardedBody(t, time.Minute, io.MultiReader(bytes.NewReader(make([]byte, maxUploadBodyBytes+1))))

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}
