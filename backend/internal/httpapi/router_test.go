package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server"
	"snagline/internal/server/servertest"
)

// serveLogged handles request without a network, so its log line is complete on return.
func serveLogged(replica *servertest.Server, request *http.Request, overrides ...func(*server.Options)) (*httptest.ResponseRecorder, string) {
	var logs bytes.Buffer
	overrides = append(overrides, func(options *server.Options) { options.Logger = slog.New(slog.NewTextHandler(&logs, nil)) })
	recorder := httptest.NewRecorder()
	replica.StartReplica(overrides...).Handler.ServeHTTP(recorder, request)
	return recorder, logs.String()
}

func TestUnknownRouteHasErrorBody(t *testing.T) {
	t.Parallel()
	servertest.Start(t).Anonymous.Get("/unknown").RequireError(http.StatusNotFound)
}

func TestJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")
	ticket := reportTicket(client, jsonObject{"description": strings.Repeat("Dripping. ", 200)})

	response := client.WithHeader("Accept-Encoding", "gzip").Get(getTicketPath(ticket))

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestJSONResponseIsNotCacheable(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	assert.Equal(t, "no-store", client.Get("/me").Header.Get("Cache-Control"))
}

func TestRequestLogHasRouteWithoutQueryOrToken(t *testing.T) {
	t.Parallel()
	replica := servertest.Start(t)
	client := replica.SignUpSupervisor("Sam")

	_, logs := serveLogged(replica, client.NewRequest(http.MethodGet, "/tickets?q=asbestos", nil))

	assert.Contains(t, logs, "method=GET route=/tickets status=200")
	assert.NotContains(t, logs, "asbestos")
	assert.NotContains(t, logs, client.Token)
}

func TestPanicIsLoggedAndHiddenFromClient(t *testing.T) {
	t.Parallel()
	replica := servertest.Start(t)
	request := replica.SignUpSupervisor("Sam").NewJSONRequest(http.MethodPost, "/ai/draft", api.DraftInput{Text: "The tap drips"})

	recorder, logs := serveLogged(replica, request, func(options *server.Options) { options.DraftGenerator = nil })

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.NotContains(t, recorder.Body.String(), "nil pointer")
	assert.Contains(t, logs, "nil pointer")
}
