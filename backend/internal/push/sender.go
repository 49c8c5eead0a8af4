// Package push registers device tokens and delivers notifications to them through FCM and APNs.
package push

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"snagline/internal/ticket"
)

// Platform selects the provider that reaches a device.
type Platform string

// The platforms of devices.
const (
	PlatformAndroid Platform = "android"
	PlatformIOS     Platform = "ios"
)

const (
	// messageLifetime is how long a provider keeps a message for a device that is offline.
	messageLifetime = 24 * time.Hour
	requestTimeout  = 10 * time.Second
)

// Device is one app installation of a user.
type Device struct {
	UserID   uuid.UUID
	Token    string
	Platform Platform
}

// Message is the content of one push.
type Message struct {
	// NotificationID makes a repeated delivery replace the first one on the device.
	NotificationID uuid.UUID
	TicketID       uuid.UUID
	Title          string
	Body           string
	// Priority is also the ID of the Android notification channel.
	Priority ticket.Priority
}

// Sender delivers messages. An error is retried unless it wraps ErrUnregistered or ErrRejected.
type Sender interface {
	Send(ctx context.Context, device Device, message Message) error
}

var (
	// ErrUnregistered reports that the device's token is permanently invalid.
	ErrUnregistered = errors.New("push token is unregistered")
	// ErrRejected reports a refusal that a retry cannot change, usually a misconfiguration.
	ErrRejected = errors.New("push was rejected")
)

// RetryAfterError is a temporary failure for which the provider requires a minimum retry delay.
type RetryAfterError struct {
	Delay time.Duration
}

func (e *RetryAfterError) Error() string {
	return "retry after " + e.Delay.String()
}
