package httpapi_test

import (
	"net/http"
	"testing"

	"snagline/api"
	"snagline/internal/server/servertest"
)

const newPassword = "a brand new password"

func sendPasswordChange(client *servertest.Client, currentPassword string) *servertest.Response {
	return client.Put("/me/password", api.PasswordChangeInput{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	client := server.SignUpSupervisor("Sam")

	sendPasswordChange(client, servertest.Password).RequireStatus(http.StatusNoContent)

	sendSignIn(server, client.User.Email, servertest.Password).RequireError(http.StatusUnauthorized)
	sendSignIn(server, client.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordEndsOtherSessions(t *testing.T) {
	t.Parallel()
	phone := servertest.Start(t).SignUpSupervisor("Sam")
	tablet := phone.SignInAgain()

	sendPasswordChange(phone, servertest.Password).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusOK)
	tablet.Get("/me").RequireError(http.StatusUnauthorized)
}

func TestChangePasswordRevokesOnlyOwnResetCode(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ownCode := issueResetCode(fixture.supervisor, fixture.reporter)
	otherCode := issueResetCode(fixture.supervisor, fixture.technician)

	sendPasswordChange(fixture.reporter, servertest.Password).RequireStatus(http.StatusNoContent)

	fixture.sendPasswordReset(fixture.reporter, ownCode).RequireError(http.StatusUnauthorized)
	fixture.sendPasswordReset(fixture.technician, otherCode).RequireStatus(http.StatusNoContent)
}

func TestChangePasswordRejectsWrongCurrentPassword(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	sendPasswordChange(client, "wrong password").RequireFieldError("currentPassword")
}

func TestChangePasswordRejectsShortNewPassword(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	response := client.Put("/me/password", api.PasswordChangeInput{CurrentPassword: servertest.Password, NewPassword: "1234567"})

	response.RequireFieldError("newPassword")
}
