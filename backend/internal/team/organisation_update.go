package team

import (
	"regexp"
	"strings"
	"unicode"

	"snagline/internal/account"
	"snagline/internal/apperror"
	"snagline/internal/textinput"
)

const (
	minResolutionMinutes = 15
	maxResolutionMinutes = 365 * 24 * 60
)

var (
	nameRule            = textinput.Rule{Field: "name", Label: "Organisation name", MinLength: 1, MaxLength: account.MaxOrganisationNameLength}
	emergencyNumberRule = textinput.Rule{Field: "emergencyNumber", Label: "Emergency number", MaxLength: 30}

	// phoneNumberPattern accepts a leading plus sign and at least two digits among usual separators.
	phoneNumberPattern = regexp.MustCompile(`^\(?\+?(?:[ ().\-/]*\d){2,}\)?$`)
)

// ResolutionMinutesUpdate changes the targets that are not nil.
type ResolutionMinutesUpdate struct {
	Low    *int
	Medium *int
	High   *int
	Urgent *int
}

// OrganisationUpdate changes the fields that are not nil. An empty EmergencyNumber removes it.
type OrganisationUpdate struct {
	Name              *string
	EmergencyNumber   *string
	ResolutionMinutes ResolutionMinutesUpdate
}

func applyOrganisationUpdate(organisation account.Organisation, update OrganisationUpdate) (account.Organisation, error) {
	fieldErrors := apperror.FieldErrors{}
	if update.Name != nil {
		organisation.Name = nameRule.CleanText(*update.Name, fieldErrors)
	}
	if update.EmergencyNumber != nil {
		organisation.EmergencyNumber = cleanEmergencyNumber(*update.EmergencyNumber, fieldErrors)
	}

	applyTarget := func(priority string, target, minutes *int) {
		if minutes == nil {
			return
		}
		if *minutes < minResolutionMinutes || *minutes > maxResolutionMinutes {
			fieldErrors.Add("resolutionMinutes."+priority, "Choose a target between 15 minutes and 365 days")
		}
		*target = *minutes
	}
	applyTarget("low", &organisation.ResolutionMinutes.Low, update.ResolutionMinutes.Low)
	applyTarget("medium", &organisation.ResolutionMinutes.Medium, update.ResolutionMinutes.Medium)
	applyTarget("high", &organisation.ResolutionMinutes.High, update.ResolutionMinutes.High)
	applyTarget("urgent", &organisation.ResolutionMinutes.Urgent, update.ResolutionMinutes.Urgent)
	return organisation, fieldErrors.Err()
}

func cleanEmergencyNumber(value string, fieldErrors apperror.FieldErrors) *string {
	number := emergencyNumberRule.CleanText(strings.Map(simplifySeparator, value), fieldErrors)
	if number == "" {
		return nil
	}
	if !phoneNumberPattern.MatchString(number) {
		fieldErrors.Add(emergencyNumberRule.Field, "Enter a phone number in digits, without words or an extension")
	}
	return &number
}

// simplifySeparator handles a number copied from a contacts app, which has direction marks and
// non-breaking spaces and hyphens.
func simplifySeparator(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case unicode.IsSpace(character):
		return ' '
	case unicode.Is(unicode.Dash, character):
		return '-'
	default:
		return character
	}
}
