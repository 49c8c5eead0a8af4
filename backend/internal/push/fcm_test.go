package push

import (
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/ticket"
)

var (
	androidDevice       = Device{Token: "device:token", Platform: PlatformAndroid}
	fcmAccepted         = providerResponse{status: 200, body: `{"name":"projects/site-1/messages/1"}`}
	accessTokenResponse = providerResponse{status: 200, body: `{"access_token":"access-1","token_type":"Bearer","expires_in":3600}`}
	getRSAKey           = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

type fcmFixture struct {
	sender        *fcmSender
	publicKey     *rsa.PublicKey
	tokenRequests <-chan recordedRequest
	sendRequests  <-chan recordedRequest
}

func startFCM(t *testing.T, tokenResponse, sendResponse providerResponse) fcmFixture {
	t.Helper()
	tokenHandler, tokenRequests := newProviderHandler(t, tokenResponse)
	sendHandler, sendRequests := newProviderHandler(t, sendResponse)
	mux := http.NewServeMux()
	mux.Handle("POST /token", tokenHandler)
	mux.Handle("POST /v1/projects/site-1/messages:send", sendHandler)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	key, err := getRSAKey()
	require.NoError(t, err)
	credentials, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"project_id":   "site-1",
		"client_email": "push@example.com",
		"private_key":  string(encodePrivateKey(t, key)),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	sender, err := newFCMSender(FCMConfig{CredentialsFile: writeTemporaryFile(t, credentials), URL: server.URL})
	require.NoError(t, err)
	return fcmFixture{sender: sender, publicKey: &key.PublicKey, tokenRequests: tokenRequests, sendRequests: sendRequests}
}

func TestFCMSendsDocumentedMessageForEachPriority(t *testing.T) {
	t.Parallel()
	cases := map[ticket.Priority]struct{ expectedDeliveryPriority, expectedSoundField string }{
		ticket.PriorityUrgent: {"high", `, "sound": "default"`},
		ticket.PriorityHigh:   {"high", `, "sound": "default"`},
		ticket.PriorityMedium: {"high", `, "sound": "default"`},
		ticket.PriorityLow:    {"normal", ""},
	}
	fcm := startFCM(t, accessTokenResponse, fcmAccepted)
	for priority, testCase := range cases {
		require.NoError(t, fcm.sender.Send(t.Context(), androidDevice, buildMessage(priority)))

		request := <-fcm.sendRequests
		assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
		assert.JSONEq(t, fmt.Sprintf(`{"message": {
			"token": "device:token",
			"notification": {"title": "#7 Boiler leak", "body": "Sam: valve \"B\" replaced"},
			"data": {"ticketId": "22222222-2222-4222-8222-222222222222"},
			"android": {
				"priority": %q,
				"ttl": "86400s",
				"notification": {"channel_id": %q, "tag": "11111111-1111-4111-8111-111111111111"%s}
			}
		}}`, testCase.expectedDeliveryPriority, priority, testCase.expectedSoundField), request.body)
	}
}

func TestFCMExchangesSignedAssertionForAccessToken(t *testing.T) {
	t.Parallel()
	fcm := startFCM(t, accessTokenResponse, fcmAccepted)

	require.NoError(t, fcm.sender.Send(t.Context(), androidDevice, buildMessage(ticket.PriorityHigh)))

	form, err := url.ParseQuery((<-fcm.tokenRequests).body)
	require.NoError(t, err)
	jwt := decodeJWT(t, form.Get("assertion"))
	digest := sha256.Sum256(jwt.signingInput)
	require.NoError(t, rsa.VerifyPKCS1v15(fcm.publicKey, crypto.SHA256, digest[:], jwt.signature))
	assert.Equal(t, "push@example.com", jwt.Issuer)
	assert.Equal(t, "https://www.googleapis.com/auth/firebase.messaging", jwt.Scope)
	assert.Equal(t, "Bearer access-1", (<-fcm.sendRequests).Header.Get("Authorization"))
}

func TestFCMReusesAccessToken(t *testing.T) {
	t.Parallel()
	fcm := startFCM(t, accessTokenResponse, fcmAccepted)

	for range 2 {
		require.NoError(t, fcm.sender.Send(t.Context(), androidDevice, buildMessage(ticket.PriorityHigh)))
	}

	assert.Len(t, fcm.tokenRequests, 1)
}
