package push

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"

	"snagline/internal/ticket"
)

const (
	defaultFCMURL = "https://fcm.googleapis.com"
	fcmScope      = "https://www.googleapis.com/auth/firebase.messaging"
)

// fcmSender implements Sender with the FCM HTTP v1 API.
type fcmSender struct {
	client  *http.Client
	sendURL string
}

type fcmRequest struct {
	Message fcmMessage `json:"message"`
}

type fcmMessage struct {
	Token        string            `json:"token"`
	Notification fcmNotification   `json:"notification"`
	Data         map[string]string `json:"data"`
	Android      fcmAndroidConfig  `json:"android"`
}

type fcmNotification struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

type fcmAndroidConfig struct {
	Priority     string                 `json:"priority"`
	TTL          string                 `json:"ttl"`
	Notification fcmAndroidNotification `json:"notification"`
}

type fcmAndroidNotification struct {
	ChannelID string `json:"channel_id"`
	Tag       string `json:"tag"`
	Sound     string `json:"sound,omitempty"`
}

func newFCMSender(config FCMConfig) (*fcmSender, error) {
	baseURL, err := url.Parse(cmp.Or(config.URL, defaultFCMURL))
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("FCM_URL must be an absolute http or https URL")
	}
	keyJSON, err := os.ReadFile(config.CredentialsFile)
	if err != nil {
		return nil, fmt.Errorf("read FCM_CREDENTIALS_FILE: %w", err)
	}
	// The access token request ignores the deadline of Send's context, so it needs its own timeout.
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	credentials, err := google.CredentialsFromJSONWithType(ctx, keyJSON, google.ServiceAccount, fcmScope)
	if err != nil {
		return nil, fmt.Errorf("parse FCM_CREDENTIALS_FILE=%s as a service account key: %w", config.CredentialsFile, err)
	}
	if credentials.ProjectID == "" {
		return nil, fmt.Errorf("FCM_CREDENTIALS_FILE=%s has no project_id", config.CredentialsFile)
	}
	return &fcmSender{
		client:  oauth2.NewClient(ctx, credentials.TokenSource),
		sendURL: baseURL.JoinPath("v1/projects", url.PathEscape(credentials.ProjectID), "messages:send").String(),
	}, nil
}

func (s *fcmSender) Send(ctx context.Context, device Device, message Message) error {
	body, err := json.Marshal(buildFCMRequest(device, message))
	if err != nil {
		return fmt.Errorf("encode FCM request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.sendURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create FCM request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := s.client.Do(request)
	if err != nil {
		return classifyFCMRequestError(err)
	}
	defer response.Body.Close()
	return classifyFCMResponse(response)
}

func buildFCMRequest(device Device, message Message) fcmRequest {
	// Doze delays messages of normal priority, which only a low-priority ticket tolerates.
	deliveryPriority, sound := "high", "default"
	if message.Priority == ticket.PriorityLow {
		deliveryPriority, sound = "normal", ""
	}
	return fcmRequest{Message: fcmMessage{
		Token:        device.Token,
		Notification: fcmNotification{Title: message.Title, Body: message.Body},
		Data:         map[string]string{"ticketId": message.TicketID.String()},
		Android: fcmAndroidConfig{
			Priority: deliveryPriority,
			TTL:      fmt.Sprintf("%.0fs", messageLifetime.Seconds()),
			Notification: fcmAndroidNotification{
				ChannelID: string(message.Priority),
				Tag:       message.NotificationID.String(),
				Sound:     sound,
			},
		},
	}}
}
