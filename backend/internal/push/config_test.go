package push

import (
	"bytes"
	"log/slog"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/ticket"
)

func TestSenderWithoutCredentialsLogsOnceThatPushIsOff(t *testing.T) {
	t.Parallel()
	var logOutput bytes.Buffer
	sender, err := NewSender(Config{}, slog.New(slog.NewTextHandler(&logOutput, nil)))
	require.NoError(t, err)

	require.NoError(t, sender.Send(t.Context(), androidDevice, buildMessage(ticket.PriorityHigh)))

	assert.Equal(t, 1, strings.Count(logOutput.String(), "push is off"))
}

func TestSenderSelectsProviderByPlatform(t *testing.T) {
	t.Parallel()
	fcm, apns := startFCM(t, accessTokenResponse, fcmAccepted), startAPNs(t, providerResponse{status: 200})
	sender := platformSenders{PlatformAndroid: fcm.sender, PlatformIOS: apns.sender}

	require.NoError(t, sender.Send(t.Context(), iosDevice, buildMessage(ticket.PriorityHigh)))

	assert.Len(t, apns.requests, 1)
	assert.Empty(t, fcm.sendRequests)
}

func TestNewSenderNamesInvalidSetting(t *testing.T) {
	t.Parallel()
	withCredentials := func(content string) Config {
		return Config{FCM: FCMConfig{CredentialsFile: writeTemporaryFile(t, []byte(content))}}
	}
	invalidKeyConfig, _ := createAPNsConfig(t)
	invalidKeyConfig.KeyFile = writeTemporaryFile(t, []byte("not a key"))
	cases := map[string]struct {
		config   Config
		expected string
	}{
		"missing FCM file":         {Config{FCM: FCMConfig{CredentialsFile: filepath.Join(t.TempDir(), "absent")}}, "FCM_CREDENTIALS_FILE"},
		"app's FCM configuration":  {withCredentials(`{"project_info": {}}`), "service account key"},
		"no FCM project":           {withCredentials(`{"type": "service_account"}`), "project_id"},
		"FCM URL without a scheme": {Config{FCM: FCMConfig{URL: "gateway.example"}}, "FCM_URL"},
		"incomplete APNs settings": {Config{APNs: APNsConfig{KeyID: "KEY1"}}, "APNS_TEAM_ID"},
		"invalid APNs key":         {Config{APNs: invalidKeyConfig}, "APNS_KEY_FILE"},
	}
	for name, testCase := range cases {
		_, err := NewSender(testCase.config, slog.New(slog.DiscardHandler))

		require.ErrorContains(t, err, testCase.expected, name)
	}
}

func TestFCMUsesGoogleUnlessURLIsSet(t *testing.T) {
	t.Parallel()
	credentialsFile := writeTemporaryFile(t, []byte(`{"type": "service_account", "project_id": "site-1"}`))

	sender, err := newFCMSender(FCMConfig{CredentialsFile: credentialsFile})

	require.NoError(t, err)
	assert.Equal(t, "https://fcm.googleapis.com/v1/projects/site-1/messages:send", sender.sendURL)
}

func TestAPNsUsesProductionUnlessSandboxIsSet(t *testing.T) {
	t.Parallel()
	config, _ := createAPNsConfig(t)
	expectedHosts := map[bool]string{false: "https://api.push.apple.com", true: "https://api.sandbox.push.apple.com"}
	for useSandbox, expectedHost := range expectedHosts {
		config.UseSandbox = useSandbox

		sender, err := newAPNsSender(config)

		require.NoError(t, err)
		assert.Equal(t, expectedHost, sender.client.Host)
	}
}
