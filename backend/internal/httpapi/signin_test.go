package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func sendSignIn(server *servertest.Server, email, password string) *servertest.Response {
	return server.Anonymous.Post("/auth/signin", api.SignInInput{Email: email, Password: password})
}

func TestSignInIgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	user := server.SignUpSupervisor("Sam").User

	response := sendSignIn(server, " "+strings.ToUpper(user.Email)+" ", servertest.Password)

	assert.Equal(t, user, servertest.Decode[api.Session](response, http.StatusOK).User)
}

func TestSignInDoesNotTrimPassword(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	user := server.SignUpSupervisor("Sam").User

	sendSignIn(server, user.Email, servertest.Password+" ").RequireError(http.StatusUnauthorized)
}

func TestSignInDoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	user := server.SignUpSupervisor("Sam").User

	wrongPassword := sendSignIn(server, user.Email, "wrong password")
	unknownEmail := sendSignIn(server, "nobody@example.com", "wrong password")

	assert.Equal(t, wrongPassword.RequireError(http.StatusUnauthorized), unknownEmail.RequireError(http.StatusUnauthorized))
}

func TestSignInRejectsSuffixBeyondBcryptLimit(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	password := strings.Repeat("a", 72)
	body := buildSignUpBody()
	body["email"], body["password"] = "sam@example.com", password
	server.Anonymous.Post("/auth/signup", body).RequireStatus(http.StatusCreated)

	sendSignIn(server, "sam@example.com", password+"b").RequireError(http.StatusUnauthorized)
}
