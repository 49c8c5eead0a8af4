package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func fetchCurrentUser(client *servertest.Client) api.User {
	return servertest.Decode[api.User](client.Get("/me"), http.StatusOK)
}

func TestUpdateProfileStoresTrimmedName(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	client.Patch("/me", jsonObject{"displayName": " Sam Reyes "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Sam Reyes", fetchCurrentUser(client).DisplayName)
}

func TestUpdateProfileKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")
	client.Patch("/me", jsonObject{"notifyPrefs": jsonObject{"low": false}}).RequireStatus(http.StatusOK)

	response := client.Patch("/me", jsonObject{"notifyPrefs": jsonObject{"high": false}})

	expected := client.User
	expected.NotifyPrefs = api.NotifyPrefs{Medium: true}
	assert.Equal(t, expected, servertest.Decode[api.User](response, http.StatusOK))
	assert.Equal(t, expected, fetchCurrentUser(client))
}

func TestUpdateProfileWithInvalidNameChangesNothing(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).SignUpSupervisor("Sam")

	response := client.Patch("/me", jsonObject{"displayName": " ", "notifyPrefs": jsonObject{"low": false}})

	response.RequireFieldError("displayName")
	assert.Equal(t, client.User, fetchCurrentUser(client))
}

func TestUpdateProfileIgnoresRoleAndOrganisation(t *testing.T) {
	t.Parallel()
	reporter := startOrganisation(t).reporter

	reporter.Patch("/me", jsonObject{"role": "supervisor", "orgId": uuid.New()}).RequireStatus(http.StatusOK)

	assert.Equal(t, reporter.User, fetchCurrentUser(reporter))
}
