package server

import (
	"log/slog"
	"time"

	"snagline/internal/assistant"
	"snagline/internal/media"
	"snagline/internal/push"
)

// Options holds the settings and dependencies that differ between production, development and
// tests.
type Options struct {
	DatabaseURL    string
	TrustedProxies []string
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost   int
	Logger         *slog.Logger
	Now            func() time.Time
	MediaStore     media.Store
	PushSender     push.Sender
	DraftGenerator assistant.DraftGenerator
}

// readClock returns the time as PostgreSQL stores it, so a response equals a later read.
func (o Options) readClock() time.Time {
	return o.Now().UTC().Truncate(time.Microsecond)
}
