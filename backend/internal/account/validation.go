package account

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"snagline/internal/apperror"
	"snagline/internal/textinput"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
	// maxTypedCodeLength leaves room for separators.
	maxTypedCodeLength = 64
)

var (
	emailRule            = textinput.Rule{Field: "email", Label: "E-mail", MinLength: 1, MaxLength: 254}
	displayNameRule      = textinput.Rule{Field: "displayName", Label: "Name", MinLength: 1, MaxLength: 80}
	organisationNameRule = textinput.Rule{Field: "organisationName", Label: "Organisation name", MaxLength: MaxOrganisationNameLength}
	inviteCodeRule       = textinput.Rule{Field: "inviteCode", Label: "Invite code", MaxLength: maxTypedCodeLength}
	resetCodeRule        = textinput.Rule{Field: "resetCode", Label: "Reset code", MinLength: 1, MaxLength: maxTypedCodeLength}

	emailPattern = regexp.MustCompile(`^[^\pZ\pC@<>,;]+@[\pL\pM\pN_-]+(\.[\pL\pM\pN_-]+)+$`)
)

// NormaliseEmail returns the stored form of email.
func NormaliseEmail(email string) string {
	return strings.ToLower(textinput.TrimSpace(email))
}

func cleanEmail(email string, fieldErrors apperror.FieldErrors) string {
	return emailRule.CleanText(NormaliseEmail(email), fieldErrors)
}

func cleanNewEmail(email string, fieldErrors apperror.FieldErrors) string {
	email = cleanEmail(email, fieldErrors)
	if !emailPattern.MatchString(email) {
		fieldErrors.Add(emailRule.Field, "Enter an e-mail address like name@example.com")
	}
	return email
}

func validatePassword(field, password string, fieldErrors apperror.FieldErrors) {
	if password == "" {
		fieldErrors.Add(field, "Password is required")
	}
	if !textinput.IsStorable(password) {
		fieldErrors.Add(field, "Password contains a character that can’t be saved")
	}
}

func validateNewPassword(field, password string, fieldErrors apperror.FieldErrors) {
	validatePassword(field, password, fieldErrors)
	if utf8.RuneCountInString(password) < minPasswordLength {
		fieldErrors.Add(field, fmt.Sprintf("Password needs at least %d characters", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		fieldErrors.Add(field, fmt.Sprintf("Password can have at most %d characters, or fewer with accents or emoji", maxPasswordBytes))
	}
}
