package account

import (
	"context"
	"errors"
	"fmt"
	"net/netip"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"snagline/internal/apperror"
	"snagline/internal/database"
	"snagline/internal/ratelimit"
	"snagline/internal/textinput"
)

var (
	errWrongInviteCode = apperror.NewInvalid("inviteCode", "This invite code isn’t valid. Ask your supervisor for the current one.")
	errEmailTaken      = apperror.NewConflict("email_taken", "An account with this e-mail already exists")
)

// SignUpInput has exactly one of OrganisationName and InviteCode.
type SignUpInput struct {
	Email            string
	Password         string
	DisplayName      string
	OrganisationName string
	InviteCode       string
	ClientIP         netip.Addr
}

// SignUp creates the supervisor of a new organisation, or a reporter in the invite code's
// organisation, and starts their session.
func (s *Service) SignUp(ctx context.Context, input SignUpInput) (Login, error) {
	input, err := cleanSignUpInput(input)
	if err != nil {
		return Login{}, err
	}
	if input.InviteCode != "" {
		return s.joinOrganisation(ctx, input)
	}
	orgID := uuid.New()
	return s.createUser(ctx, input, orgID, RoleSupervisor, func(tx *gorm.DB) error {
		return createOrganisation(tx, orgID, input.OrganisationName, s.now())
	})
}

func cleanSignUpInput(input SignUpInput) (SignUpInput, error) {
	fieldErrors := apperror.FieldErrors{}
	input.Email = cleanNewEmail(input.Email, fieldErrors)
	validateNewPassword("password", input.Password, fieldErrors)
	input.DisplayName = displayNameRule.CleanText(input.DisplayName, fieldErrors)
	input.OrganisationName = organisationNameRule.CleanText(input.OrganisationName, fieldErrors)
	input.InviteCode = normaliseCode(inviteCodeRule.CleanText(input.InviteCode, fieldErrors))
	if (input.OrganisationName == "") == (input.InviteCode == "") {
		const message = "Enter either an organisation name or an invite code"
		fieldErrors.Add(organisationNameRule.Field, message)
		fieldErrors.Add(inviteCodeRule.Field, message)
	}
	return input, fieldErrors.Err()
}

func (s *Service) joinOrganisation(ctx context.Context, input SignUpInput) (Login, error) {
	var orgID uuid.UUID
	key := ratelimit.Key{Kind: ratelimit.KindInviteCode, Email: input.Email, ClientIP: input.ClientIP}
	err := s.limiter.RunAttempt(ctx, key, errWrongInviteCode, func() (err error) {
		orgID, err = resolveInviteCode(s.db.WithContext(ctx), input.InviteCode)
		return err
	})
	if err != nil {
		return Login{}, err
	}
	return s.createUser(ctx, input, orgID, RoleReporter, func(tx *gorm.DB) error {
		// The code can be replaced or suspended while the password is hashed.
		_, err := resolveInviteCode(tx, input.InviteCode)
		return err
	})
}

// resolveInviteCode returns the code's organisation ID. The code is suspended while the
// organisation has no supervisor, which happens when its sole member requests deletion.
func resolveInviteCode(db *gorm.DB, inviteCode string) (uuid.UUID, error) {
	var organisation Organisation
	err := db.Clauses(database.ForShare).Take(&organisation, "invite_code = ?", inviteCode).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, errWrongInviteCode
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("load organisation by invite code: %w", err)
	}
	supervisorCount, err := CountSupervisors(db, organisation.ID, uuid.Nil)
	if err != nil {
		return uuid.Nil, err
	}
	if supervisorCount == 0 {
		return uuid.Nil, errWrongInviteCode
	}
	return organisation.ID, nil
}

// createUser runs prepareOrganisation and inserts the user and a session, in one transaction.
func (s *Service) createUser(ctx context.Context, input SignUpInput, orgID uuid.UUID, role Role, prepareOrganisation func(tx *gorm.DB) error) (Login, error) {
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return Login{}, err
	}
	user := User{
		ID:           uuid.New(),
		OrgID:        orgID,
		Email:        input.Email,
		PasswordHash: passwordHash,
		DisplayName:  input.DisplayName,
		FoldedName:   textinput.FoldText(input.DisplayName),
		Role:         role,
		State:        StateActive,
		NotifyPrefs:  NotifyPrefs{Low: true, Medium: true, High: true},
		CreatedAt:    s.now(),
	}
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Login, error) {
		if err := prepareOrganisation(tx); err != nil {
			return Login{}, err
		}
		err := tx.Create(&user).Error
		if database.IsUniqueViolation(err, "users_active_email_key") {
			return Login{}, errEmailTaken
		}
		if err != nil {
			return Login{}, fmt.Errorf("insert user id=%s: %w", user.ID, err)
		}
		return s.startSession(tx, user)
	})
}
