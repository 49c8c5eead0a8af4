package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func buildSignUpBody() map[string]any {
	return map[string]any{
		"email": servertest.GenerateEmail(), "password": servertest.Password,
		"displayName": "Sam Reyes", "organisationName": "Riverside Campus",
	}
}

func sendJoin(server *servertest.Server, email, inviteCode string) *servertest.Response {
	return server.Anonymous.Post("/auth/signup", api.SignUpInput{
		Email: email, Password: servertest.Password, DisplayName: "Lee Tran", InviteCode: &inviteCode,
	})
}

func TestSignUpMakesOrganisationCreatorSupervisor(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	session := servertest.Decode[api.Session](server.Anonymous.Post("/auth/signup", buildSignUpBody()), http.StatusCreated)

	assert.Equal(t, api.RoleSupervisor, session.User.Role)
	assert.Equal(t, api.NotifyPrefs{Low: true, Medium: true, High: true}, session.User.NotifyPrefs)
}

func TestSignUpWithInviteCodeJoinsAsReporter(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam")

	response := sendJoin(server, "lee@example.com", supervisor.GetInviteCode())

	user := servertest.Decode[api.Session](response, http.StatusCreated).User
	assert.Equal(t, api.RoleReporter, user.Role)
	assert.Equal(t, supervisor.User.OrgID, user.OrgID)
}

func TestSignUpIgnoresCaseAndSeparatorsInInviteCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	code := strings.ToLower(server.SignUpSupervisor("Sam").GetInviteCode())

	for _, separator := range []string{"", " ", "-", "–", "\u00a0", "\u200b"} {
		response := sendJoin(server, servertest.GenerateEmail(), " "+code[:3]+separator+code[3:]+"\n")

		assert.Equal(t, http.StatusCreated, response.Status, "separator=%q", separator)
	}
}

func TestSignUpRejectsWrongInviteCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	sendJoin(server, "lee@example.com", "000000").RequireFieldError("inviteCode")
}

func TestSignUpNormalisesEmailAndName(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	body := buildSignUpBody()
	body["email"], body["displayName"] = " Sam.O'Neil+site@Example.co.uk ", "  Sam O'Neil\t"

	user := servertest.Decode[api.Session](server.Anonymous.Post("/auth/signup", body), http.StatusCreated).User

	assert.Equal(t, "sam.o'neil+site@example.co.uk", user.Email)
	assert.Equal(t, "Sam O'Neil", user.DisplayName)
}

func TestSignUpWithTakenEmailCreatesNoOrganisation(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	body := buildSignUpBody()
	body["email"] = strings.ToUpper(server.SignUpSupervisor("Sam").User.Email)

	response := server.Anonymous.Post("/auth/signup", body)

	assert.Equal(t, "email_taken", response.RequireError(http.StatusConflict).Code)
	var organisationCount int64
	require.NoError(t, server.DB.Table("organisations").Count(&organisationCount).Error)
	assert.EqualValues(t, 1, organisationCount)
}

func TestSignUpAcceptsValuesAtTheirLimits(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	body := buildSignUpBody()
	body["password"] = strings.Repeat("é", 36)
	body["displayName"] = strings.Repeat("🔧", 80)
	body["organisationName"] = strings.Repeat("ü", 120)

	server.Anonymous.Post("/auth/signup", body).RequireStatus(http.StatusCreated)
}

func TestSignUpNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	cases := []struct{ name, field, value string }{
		{"empty e-mail", "email", ""},
		{"e-mail without at sign", "email", "sam.example.com"},
		{"e-mail with comma", "email", "sam@example,com"},
		{"e-mail with inner space", "email", "sam reyes@example.com"},
		{"long e-mail", "email", strings.Repeat("a", 243) + "@example.com"},
		{"short password", "password", "ééééééé"},
		{"password over 72 bytes", "password", strings.Repeat("é", 37)},
		{"password with NUL", "password", "password\x00"},
		{"blank name", "displayName", " \t"},
		{"long name", "displayName", strings.Repeat("a", 81)},
		{"name with NUL", "displayName", "Sam\x00"},
		{"long organisation name", "organisationName", strings.Repeat("a", 121)},
		{"neither organisation nor code", "organisationName", " "},
		{"both organisation and code", "inviteCode", "ABCDEF"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			body := buildSignUpBody()
			body[testCase.field] = testCase.value

			server.Anonymous.ForTest(t).Post("/auth/signup", body).RequireFieldError(testCase.field)
		})
	}
}
