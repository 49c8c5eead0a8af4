package push

import (
	"context"
	"log/slog"
)

// Config holds the operator's provider credentials. Each provider is optional.
type Config struct {
	FCM  FCMConfig  `envPrefix:"FCM_"`
	APNs APNsConfig `envPrefix:"APNS_"`
}

// FCMConfig holds the credentials for Firebase Cloud Messaging.
type FCMConfig struct {
	// CredentialsFile is the path of a service account's JSON key, which also names the project.
	CredentialsFile string `env:"CREDENTIALS_FILE"`
	// URL replaces the address of Google's API, such as with that of an egress gateway.
	URL string `env:"URL"`
}

// APNsConfig holds the credentials for the Apple Push Notification service.
type APNsConfig struct {
	// KeyFile is the path of a .p8 signing key.
	KeyFile string `env:"KEY_FILE"`
	KeyID   string `env:"KEY_ID"`
	TeamID  string `env:"TEAM_ID"`
	// Topic is the app's bundle identifier.
	Topic string `env:"TOPIC"`
	// UseSandbox selects the environment that issues the tokens of development builds.
	UseSandbox bool `env:"USE_SANDBOX"`
}

// NewSender returns a Sender over the configured providers. It logs each platform that has no
// credentials once, and discards that platform's messages.
func NewSender(config Config, logger *slog.Logger) (Sender, error) {
	senders := platformSenders{}
	var disabledPlatforms []Platform
	var err error

	if config.FCM == (FCMConfig{}) {
		disabledPlatforms = append(disabledPlatforms, PlatformAndroid)
	} else if senders[PlatformAndroid], err = newFCMSender(config.FCM); err != nil {
		return nil, err
	}
	if config.APNs == (APNsConfig{}) {
		disabledPlatforms = append(disabledPlatforms, PlatformIOS)
	} else if senders[PlatformIOS], err = newAPNsSender(config.APNs); err != nil {
		return nil, err
	}

	if len(disabledPlatforms) > 0 {
		logger.Warn("push is off: set FCM_* for android and APNS_* for ios", "platforms", disabledPlatforms)
	}
	return senders, nil
}

type platformSenders map[Platform]Sender

func (s platformSenders) Send(ctx context.Context, device Device, message Message) error {
	sender, isConfigured := s[device.Platform]
	if !isConfigured {
		return nil
	}
	return sender.Send(ctx, device, message)
}
