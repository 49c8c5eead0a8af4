package push

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/sideshow/apns2"
	"github.com/sideshow/apns2/payload"
	"github.com/sideshow/apns2/token"

	"snagline/internal/ticket"
)

const (
	apnsThrottledRetryDelay = time.Minute
	// apnsServerErrorRetryDelay is the delay that Apple documents for a 5xx response.
	apnsServerErrorRetryDelay = 15 * time.Minute
)

// apnsSender implements Sender with the APNs HTTP/2 API and token authentication.
type apnsSender struct {
	client *apns2.Client
	topic  string
}

func newAPNsSender(config APNsConfig) (*apnsSender, error) {
	if config.KeyFile == "" || config.KeyID == "" || config.TeamID == "" || config.Topic == "" {
		return nil, errors.New("APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC must all be set")
	}
	key, err := token.AuthKeyFromFile(config.KeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APNS_KEY_FILE=%s: %w", config.KeyFile, err)
	}
	client := apns2.NewTokenClient(&token.Token{AuthKey: key, KeyID: config.KeyID, TeamID: config.TeamID})
	client.Host = apns2.HostProduction
	if config.UseSandbox {
		client.Host = apns2.HostDevelopment
	}
	return &apnsSender{client: client, topic: config.Topic}, nil
}

func (s *apnsSender) Send(ctx context.Context, device Device, message Message) error {
	response, err := s.client.PushWithContext(ctx, s.buildNotification(device, message))
	if requestError, ok := errors.AsType[*url.Error](err); ok {
		// The URL contains the device token, which must reach neither the log nor the job table.
		err = requestError.Err
	}
	if err != nil {
		return fmt.Errorf("send APNs request: %w", err)
	}
	return classifyAPNsResponse(response)
}

func (s *apnsSender) buildNotification(device Device, message Message) *apns2.Notification {
	// On iOS, expo-notifications fills a notification's data only from the top-level body object.
	content := payload.NewPayload().
		AlertTitle(message.Title).
		AlertBody(message.Body).
		ThreadID(message.TicketID.String()).
		Custom("body", map[string]string{"ticketId": message.TicketID.String()})

	deliveryPriority := apns2.PriorityHigh
	switch message.Priority {
	case ticket.PriorityUrgent:
		content.Sound("default").InterruptionLevel(payload.InterruptionLevelTimeSensitive)
	case ticket.PriorityHigh, ticket.PriorityMedium:
		content.Sound("default").InterruptionLevel(payload.InterruptionLevelActive)
	case ticket.PriorityLow:
		content.InterruptionLevel(payload.InterruptionLevelPassive)
		deliveryPriority = apns2.PriorityLow
	}

	return &apns2.Notification{
		DeviceToken: device.Token,
		Topic:       s.topic,
		PushType:    apns2.PushTypeAlert,
		Priority:    deliveryPriority,
		CollapseID:  message.NotificationID.String(),
		Expiration:  time.Now().Add(messageLifetime),
		Payload:     content,
	}
}

func classifyAPNsResponse(response *apns2.Response) error {
	var cause error
	switch {
	case response.Sent():
		return nil
	// BadDeviceToken is not in this case: a wrong APNS_USE_SANDBOX gives it for valid tokens.
	case response.StatusCode == http.StatusGone:
		cause = ErrUnregistered
	case response.Reason == apns2.ReasonIdleTimeout:
		cause = &RetryAfterError{}
	case response.StatusCode == http.StatusTooManyRequests:
		cause = &RetryAfterError{Delay: apnsThrottledRetryDelay}
	case response.StatusCode >= http.StatusInternalServerError:
		cause = &RetryAfterError{Delay: apnsServerErrorRetryDelay}
	default:
		cause = ErrRejected
	}
	return fmt.Errorf("APNs response status=%d reason=%q: %w", response.StatusCode, response.Reason, cause)
}
