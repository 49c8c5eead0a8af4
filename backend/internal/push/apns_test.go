package push

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/ticket"
)

var iosDevice = Device{Token: "00fc13adff785122", Platform: PlatformIOS}

type apnsFixture struct {
	sender    *apnsSender
	publicKey *ecdsa.PublicKey
	server    *httptest.Server
	requests  <-chan recordedRequest
}

func createAPNsConfig(t *testing.T) (APNsConfig, *ecdsa.PublicKey) {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	keyFile := writeTemporaryFile(t, encodePrivateKey(t, key))
	return APNsConfig{KeyFile: keyFile, KeyID: "KEY1", TeamID: "TEAM1", Topic: "com.example.app"}, &key.PublicKey
}

func startAPNs(t *testing.T, response providerResponse) apnsFixture {
	t.Helper()
	handler, requests := newProviderHandler(t, response)
	server := httptest.NewUnstartedServer(handler)
	server.EnableHTTP2 = true
	server.StartTLS()
	t.Cleanup(server.Close)

	config, publicKey := createAPNsConfig(t)
	sender, err := newAPNsSender(config)
	require.NoError(t, err)
	sender.client.Host, sender.client.HTTPClient = server.URL, server.Client()
	return apnsFixture{sender: sender, publicKey: publicKey, server: server, requests: requests}
}

func TestAPNsSendsDocumentedHeaders(t *testing.T) {
	t.Parallel()
	apns := startAPNs(t, providerResponse{status: 200})

	require.NoError(t, apns.sender.Send(t.Context(), iosDevice, buildMessage(ticket.PriorityHigh)))

	request := <-apns.requests
	assert.Equal(t, "POST /3/device/00fc13adff785122", request.Method+" "+request.URL.Path)
	assert.Equal(t, "com.example.app", request.Header.Get("Apns-Topic"))
	assert.Equal(t, "alert", request.Header.Get("Apns-Push-Type"))
	assert.Equal(t, "11111111-1111-4111-8111-111111111111", request.Header.Get("Apns-Collapse-Id"))
	expiration, err := strconv.ParseInt(request.Header.Get("Apns-Expiration"), 10, 64)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(24*time.Hour), time.Unix(expiration, 0), time.Hour)
}

func TestAPNsSendsDocumentedPayloadForEachPriority(t *testing.T) {
	t.Parallel()
	cases := map[ticket.Priority]struct{ expectedDeliveryPriority, expectedFields string }{
		ticket.PriorityUrgent: {"10", `"interruption-level": "time-sensitive", "sound": "default"`},
		ticket.PriorityHigh:   {"10", `"interruption-level": "active", "sound": "default"`},
		ticket.PriorityMedium: {"10", `"interruption-level": "active", "sound": "default"`},
		ticket.PriorityLow:    {"5", `"interruption-level": "passive"`},
	}
	apns := startAPNs(t, providerResponse{status: 200})
	for priority, testCase := range cases {
		require.NoError(t, apns.sender.Send(t.Context(), iosDevice, buildMessage(priority)))

		request := <-apns.requests
		assert.Equal(t, testCase.expectedDeliveryPriority, request.Header.Get("Apns-Priority"))
		assert.JSONEq(t, fmt.Sprintf(`{
			"aps": {
				"alert": {"title": "#7 Boiler leak", "body": "Sam: valve \"B\" replaced"},
				"thread-id": "22222222-2222-4222-8222-222222222222",
				%s
			},
			"body": {"ticketId": "22222222-2222-4222-8222-222222222222"}
		}`, testCase.expectedFields), request.body)
	}
}

func TestAPNsAuthenticatesWithSignedProviderToken(t *testing.T) {
	t.Parallel()
	apns := startAPNs(t, providerResponse{status: 200})

	require.NoError(t, apns.sender.Send(t.Context(), iosDevice, buildMessage(ticket.PriorityHigh)))

	jwt := decodeJWT(t, strings.TrimPrefix((<-apns.requests).Header.Get("Authorization"), "bearer "))
	digest := sha256.Sum256(jwt.signingInput)
	r, s := new(big.Int).SetBytes(jwt.signature[:32]), new(big.Int).SetBytes(jwt.signature[32:])
	assert.True(t, ecdsa.Verify(apns.publicKey, digest[:], r, s))
	assert.Equal(t, []string{"ES256", "KEY1", "TEAM1"}, []string{jwt.Algorithm, jwt.KeyID, jwt.Issuer})
	assert.WithinDuration(t, time.Now(), time.Unix(jwt.IssuedAt, 0), time.Hour)
}

func TestAPNsClassifiesErrorResponse(t *testing.T) {
	t.Parallel()
	casesByReason := map[string]struct {
		status   int
		expected error
	}{
		"Unregistered":           {410, ErrUnregistered},
		"ExpiredToken":           {410, ErrUnregistered},
		"BadDeviceToken":         {400, ErrRejected},
		"DeviceTokenNotForTopic": {400, ErrRejected},
		"InvalidProviderToken":   {403, ErrRejected},
		"PayloadTooLarge":        {413, ErrRejected},
		"IdleTimeout":            {400, &RetryAfterError{}},
		"TooManyRequests":        {429, &RetryAfterError{Delay: time.Minute}},
		"InternalServerError":    {500, &RetryAfterError{Delay: 15 * time.Minute}},
		"ServiceUnavailable":     {503, &RetryAfterError{Delay: 15 * time.Minute}},
	}
	for reason, testCase := range casesByReason {
		t.Run(reason, func(t *testing.T) {
			t.Parallel()
			apns := startAPNs(t, providerResponse{status: testCase.status, body: fmt.Sprintf(`{"reason": %q}`, reason)})

			err := apns.sender.Send(t.Context(), iosDevice, buildMessage(ticket.PriorityHigh))

			assert.Equal(t, testCase.expected, getCause(t, err))
		})
	}
}

func TestAPNsConnectionErrorOmitsDeviceToken(t *testing.T) {
	t.Parallel()
	apns := startAPNs(t, providerResponse{status: 200})
	apns.server.Close()

	err := apns.sender.Send(t.Context(), iosDevice, buildMessage(ticket.PriorityHigh))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), iosDevice.Token)
}
