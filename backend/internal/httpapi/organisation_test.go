package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func fetchOrganisation(client *servertest.Client) api.Organisation {
	return servertest.Decode[api.Organisation](client.Get("/organisation"), http.StatusOK)
}

func TestNewOrganisationHasDefaultResolutionTargets(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")

	expected := api.ResolutionMinutes{Urgent: 4 * 60, High: 24 * 60, Medium: 3 * 24 * 60, Low: 7 * 24 * 60}
	assert.Equal(t, expected, fetchOrganisation(supervisor).ResolutionMinutes)
}

func TestOnlySupervisorsSeeInviteCode(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	assert.NotNil(t, fetchOrganisation(fixture.supervisor).InviteCode)
	assert.Nil(t, fetchOrganisation(fixture.technician).InviteCode)
	assert.Nil(t, fetchOrganisation(fixture.reporter).InviteCode)
}

func TestInviteCodesHaveNoLookAlikeCharacters(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")

	for range 50 {
		supervisor.Post("/organisation/invite-code", nil).RequireStatus(http.StatusOK)

		assert.Regexp(t, `^[A-HJKMNP-Z2-9]{6}$`, supervisor.GetInviteCode())
	}
}

func TestReplaceInviteCodeInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")
	previousCode := supervisor.GetInviteCode()

	organisation := servertest.Decode[api.Organisation](supervisor.Post("/organisation/invite-code", nil), http.StatusOK)

	sendJoin(server, "lee@example.com", previousCode).RequireFieldError("inviteCode")
	sendJoin(server, "lee@example.com", *organisation.InviteCode).RequireStatus(http.StatusCreated)
}

func TestUpdateOrganisationKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")
	expected := fetchOrganisation(supervisor)
	supervisor.Patch("/organisation", jsonObject{"name": " North Site ", "emergencyNumber": "112"}).RequireStatus(http.StatusOK)

	supervisor.Patch("/organisation", jsonObject{"resolutionMinutes": jsonObject{"urgent": 15}}).RequireStatus(http.StatusOK)

	expected.Name, expected.EmergencyNumber, expected.ResolutionMinutes.Urgent = "North Site", new("112"), 15
	assert.Equal(t, expected, fetchOrganisation(supervisor))
}

func TestUpdateOrganisationAcceptsUsualPhoneNumberFormats(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")
	expectedByInput := map[string]string{
		" +44 (0)20 7946 0123 ":              "+44 (0)20 7946 0123",
		"(202) 555-0123":                     "(202) 555-0123",
		"(+1) 202.555.0123":                  "(+1) 202.555.0123",
		"030/23125000":                       "030/23125000",
		"\u202a202\u00a0555\u20110123\u202c": "202 555-0123",
	}
	for input, expected := range expectedByInput {
		supervisor.Patch("/organisation", jsonObject{"emergencyNumber": input}).RequireStatus(http.StatusOK)

		assert.Equal(t, &expected, fetchOrganisation(supervisor).EmergencyNumber)
	}
}

func TestUpdateOrganisationRemovesEmptyEmergencyNumber(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")
	supervisor.Patch("/organisation", jsonObject{"emergencyNumber": "112"}).RequireStatus(http.StatusOK)

	supervisor.Patch("/organisation", jsonObject{"emergencyNumber": ""}).RequireStatus(http.StatusOK)

	assert.Nil(t, fetchOrganisation(supervisor).EmergencyNumber)
}

func TestUpdateOrganisationNamesInvalidField(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")
	bodyByField := map[string]jsonObject{
		"name":                     {"name": " "},
		"emergencyNumber":          {"emergencyNumber": "call security"},
		"resolutionMinutes.urgent": {"resolutionMinutes": jsonObject{"urgent": 14}},
		"resolutionMinutes.high":   {"resolutionMinutes": jsonObject{"high": 1.5}},
		"resolutionMinutes.low":    {"resolutionMinutes": jsonObject{"low": 525601}},
	}
	for field, body := range bodyByField {
		supervisor.Patch("/organisation", body).RequireFieldError(field)
	}
}
