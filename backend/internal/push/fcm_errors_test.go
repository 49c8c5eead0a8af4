package push

import (
	"fmt"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/ticket"
)

func buildFCMError(status int, errorCode, retryAfter string) providerResponse {
	body := fmt.Sprintf(`{"error": {"code": %d, "details": [
		{"@type": "type.googleapis.com/google.rpc.BadRequest"},
		{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q}
	]}}`, status, errorCode)
	return providerResponse{status: status, body: body, retryAfter: retryAfter}
}

func TestFCMClassifiesErrorResponse(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		response providerResponse
		expected error
	}{
		"unregistered":           {buildFCMError(404, "UNREGISTERED", ""), ErrUnregistered},
		"unknown project":        {providerResponse{status: 404, body: `{"error": {"status": "NOT_FOUND"}}`}, ErrRejected},
		"invalid argument":       {buildFCMError(400, "INVALID_ARGUMENT", ""), ErrRejected},
		"authentication":         {buildFCMError(401, "THIRD_PARTY_AUTH_ERROR", ""), ErrRejected},
		"sender mismatch":        {buildFCMError(403, "SENDER_ID_MISMATCH", ""), ErrRejected},
		"quota":                  {buildFCMError(429, "QUOTA_EXCEEDED", ""), &RetryAfterError{Delay: time.Minute}},
		"quota with delay":       {buildFCMError(429, "QUOTA_EXCEEDED", "120"), &RetryAfterError{Delay: 2 * time.Minute}},
		"internal":               {buildFCMError(500, "INTERNAL", ""), &RetryAfterError{Delay: 10 * time.Second}},
		"unavailable with delay": {buildFCMError(503, "UNAVAILABLE", "30"), &RetryAfterError{Delay: 30 * time.Second}},
		"proxy page":             {providerResponse{status: 502, body: "<html>"}, &RetryAfterError{Delay: 10 * time.Second}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fcm := startFCM(t, accessTokenResponse, testCase.response)

			err := fcm.sender.Send(t.Context(), androidDevice, buildMessage(ticket.PriorityHigh))

			assert.Equal(t, testCase.expected, getCause(t, err))
		})
	}
}

func TestFCMDoesNotRetryRefusedCredentials(t *testing.T) {
	t.Parallel()
	fcm := startFCM(t, providerResponse{status: 400, body: `{"error": "invalid_grant"}`}, fcmAccepted)

	err := fcm.sender.Send(t.Context(), androidDevice, buildMessage(ticket.PriorityHigh))

	require.ErrorIs(t, err, ErrRejected)
}

func TestFCMRetriesOutageOfTokenEndpoint(t *testing.T) {
	t.Parallel()
	fcm := startFCM(t, providerResponse{status: 503}, fcmAccepted)

	err := fcm.sender.Send(t.Context(), androidDevice, buildMessage(ticket.PriorityHigh))

	require.Error(t, err)
	require.NotErrorIs(t, err, ErrRejected)
}

func TestParseRetryAfterAcceptsHTTPDate(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		header := http.Header{"Retry-After": {time.Now().Add(time.Minute).UTC().Format(http.TimeFormat)}}

		assert.Equal(t, time.Minute, parseRetryAfter(header, time.Second))
	})
}
