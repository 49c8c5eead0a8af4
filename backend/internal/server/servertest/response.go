package servertest

import (
	"encoding/json"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"snagline/api"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireError requires expectedStatus with a well-formed error body, and returns the body.
func (r *Response) RequireError(expectedStatus int) api.ErrorBody {
	r.t.Helper()
	body := Decode[api.ErrorBody](r, expectedStatus)
	require.NotEmpty(r.t, body.Code)
	require.NotEmpty(r.t, body.Message)
	return body
}

// RequireFieldError requires a 400 response that names field, and returns the field's message.
func (r *Response) RequireFieldError(field string) string {
	r.t.Helper()
	fields := r.RequireError(http.StatusBadRequest).Fields
	require.NotNil(r.t, fields, "body: %s", r.Body)
	require.Contains(r.t, *fields, field)
	return (*fields)[field]
}

// RequireRetryAfter requires a 429 response, and returns the delay in its Retry-After header.
func (r *Response) RequireRetryAfter() time.Duration {
	r.t.Helper()
	r.RequireError(http.StatusTooManyRequests)
	seconds, err := strconv.Atoi(r.Header.Get("Retry-After"))
	require.NoError(r.t, err)
	return time.Duration(seconds) * time.Second
}
