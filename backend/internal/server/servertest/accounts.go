package servertest

import (
	"crypto/rand"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
)

// Password is the password of every account that this package creates.
const Password = "correct horse battery"

// GenerateEmail returns an unused e-mail address.
func GenerateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// SignUpSupervisor creates an organisation and returns its supervisor.
func (s *Server) SignUpSupervisor(displayName string) *Client {
	s.t.Helper()
	return s.Anonymous.startSession("/auth/signup", http.StatusCreated, api.SignUpInput{
		Email: GenerateEmail(), Password: Password, DisplayName: displayName, OrganisationName: new("Test Campus"),
	})
}

// AddMember signs up a member of the supervisor c's organisation and gives them role.
func (c *Client) AddMember(displayName string, role account.Role) *Client {
	c.t.Helper()
	member := c.startSession("/auth/signup", http.StatusCreated, api.SignUpInput{
		Email: GenerateEmail(), Password: Password, DisplayName: displayName, InviteCode: new(c.GetInviteCode()),
	})
	if role != account.RoleReporter {
		member.User.Role = api.Role(role)
		c.Patch("/members/"+member.User.ID.String(), api.MemberUpdate{Role: member.User.Role}).RequireStatus(http.StatusOK)
	}
	return member
}

// GetInviteCode returns the current invite code of the supervisor c's organisation.
func (c *Client) GetInviteCode() string {
	c.t.Helper()
	organisation := Decode[api.Organisation](c.Get("/organisation"), http.StatusOK)
	require.NotNil(c.t, organisation.InviteCode)
	return *organisation.InviteCode
}

// SignInAgain returns a client with another session of the same user.
func (c *Client) SignInAgain() *Client {
	c.t.Helper()
	return c.startSession("/auth/signin", http.StatusOK, api.SignInInput{Email: c.User.Email, Password: Password})
}

func (c *Client) startSession(path string, expectedStatus int, body any) *Client {
	c.t.Helper()
	session := Decode[api.Session](c.Post(path, body), expectedStatus)
	client := *c
	client.User, client.Token = session.User, session.Token
	return &client
}
