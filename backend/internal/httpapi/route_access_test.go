package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func TestEveryRouteRequiresTokenUnlessDeclaredPublic(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).Anonymous

	for _, route := range loadRoutes(t) {
		for _, authorization := range []string{"", "Bearer", "Bearer UNKNOWN", "Basic c2FtOnNhbQ=="} {
			status := client.WithHeader("Authorization", authorization).SendJSON(route.method, route.buildPath("malformed"), nil).Status

			assert.Equal(t, !route.isPublic(), status == http.StatusUnauthorized,
				"%s authorization=%q status=%d", route.OperationID, authorization, status)
		}
	}
}

func TestEveryRecordRouteIsNotFoundFromAnotherOrganisation(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	idsByCollection := createOneRecordPerCollection(t, fixture)
	outsider := fixture.SignUpSupervisor("Olga")
	expectedTables := dumpTables(t, fixture.Server)
	// The body is valid for each of these routes that takes one.
	body := buildComment("Hello").withField("role", api.RoleSupervisor)

	for _, route := range loadRoutes(t) {
		if !route.hasID() {
			continue
		}
		collection := strings.Split(route.path, "/")[1]
		require.Contains(t, idsByCollection, collection)

		response := outsider.SendJSON(route.method, route.buildPath(idsByCollection[collection]), body)

		assert.Equal(t, http.StatusNotFound, response.Status, route.OperationID)
	}
	assert.Equal(t, expectedTables, dumpTables(t, fixture.Server))
}

func TestEveryCollectionRouteIsUnaffectedByAnotherOrganisation(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	// At noon the date in the statistics cannot change between the two reads.
	fixture.Clock.SetTime(noonUTC)
	outsider := fixture.SignUpSupervisor("Olga")
	expectedBodies := fetchCollectionBodies(t, outsider)

	createOneRecordPerCollection(t, fixture)

	assert.Equal(t, expectedBodies, fetchCollectionBodies(t, outsider))
}

func fetchCollectionBodies(t *testing.T, client *servertest.Client) map[string]string {
	t.Helper()
	bodiesByPath := map[string]string{}
	for _, route := range loadRoutes(t) {
		if route.method == http.MethodGet && !route.hasID() && !route.isPublic() {
			response := client.Get(route.path + "?scope=all")
			response.RequireStatus(http.StatusOK)
			bodiesByPath[route.path] = string(response.Body)
		}
	}
	return bodiesByPath
}

func createOneRecordPerCollection(t *testing.T, fixture organisationFixture) map[string]uuid.UUID {
	t.Helper()
	ticket := fixture.prepareAssignedTicket("in_progress")
	importLocations(fixture.supervisor, "Boiler Room")
	return map[string]uuid.UUID{
		"attachments":       uploadPhoto(t, fixture.reporter, ticket.ID).ID,
		"deletion-requests": requestDeletion(fixture.reporter).ID,
		"members":           fixture.supervisor.AddMember("Lee", account.RoleReporter).User.ID,
		"tickets":           ticket.ID,
	}
}
