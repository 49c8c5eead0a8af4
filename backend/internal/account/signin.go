package account

import (
	"context"
	"errors"
	"fmt"
	"net/netip"

	"gorm.io/gorm"

	"snagline/internal/apperror"
	"snagline/internal/database"
	"snagline/internal/ratelimit"
)

var errWrongCredentials = apperror.NewUnauthenticated("Wrong e-mail or password")

// SignInInput holds the credentials as typed.
type SignInInput struct {
	Email    string
	Password string
	ClientIP netip.Addr
}

// SignIn starts a session. An unknown e-mail address and a wrong password give the same error.
func (s *Service) SignIn(ctx context.Context, input SignInInput) (Login, error) {
	fieldErrors := apperror.FieldErrors{}
	email := cleanEmail(input.Email, fieldErrors)
	validatePassword("password", input.Password, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return Login{}, err
	}

	var user User
	key := ratelimit.Key{Kind: ratelimit.KindSignIn, Email: email, ClientIP: input.ClientIP}
	err := s.limiter.RunAttempt(ctx, key, errWrongCredentials, func() (err error) {
		user, err = s.verifyCredentials(ctx, email, input.Password)
		return err
	})
	if err != nil {
		return Login{}, err
	}

	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Login, error) {
		if err := lockVerifiedUser(tx, user, errWrongCredentials); err != nil {
			return Login{}, err
		}
		return s.startSession(tx, user)
	})
}

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (User, error) {
	var user User
	err := selectActiveUsers(s.db.WithContext(ctx)).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// Hashing takes as long as comparing, so the response time does not reveal the absence.
		if _, err := s.hashPassword(""); err != nil {
			return User{}, err
		}
		return User{}, errWrongCredentials
	}
	if err != nil {
		return User{}, fmt.Errorf("load user by e-mail: %w", err)
	}
	if !user.hasPassword(password) {
		return User{}, errWrongCredentials
	}
	return user, nil
}
