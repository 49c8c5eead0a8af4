package account

import (
	"time"

	"gorm.io/gorm"

	"snagline/internal/ratelimit"
)

// Service implements sign-up, sessions, profiles and passwords.
type Service struct {
	db           *gorm.DB
	limiter      *ratelimit.Limiter
	now          func() time.Time
	passwordCost int
}

// NewService returns a Service that hashes passwords with the bcrypt cost passwordCost.
func NewService(db *gorm.DB, now func() time.Time, passwordCost int) *Service {
	return &Service{db: db, limiter: ratelimit.NewLimiter(db, now), now: now, passwordCost: passwordCost}
}
