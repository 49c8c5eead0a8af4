package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"snagline/api"
	"snagline/internal/server/servertest"
)

func sendLocations(client *servertest.Client, text string) *servertest.Response {
	return client.Post("/locations", api.LocationsInput{Text: text})
}

func importLocations(client *servertest.Client, text string) api.LocationImport {
	return servertest.Decode[api.LocationImport](sendLocations(client, text), http.StatusOK)
}

func sendLocationDeletion(client *servertest.Client, locationIDs ...uuid.UUID) *servertest.Response {
	return client.Post("/locations/delete", jsonObject{"locationIds": locationIDs})
}

func fetchLocations(client *servertest.Client) []api.Location {
	return servertest.Decode[api.LocationList](client.Get("/locations"), http.StatusOK).Items
}

func listLocationNames(client *servertest.Client) []string {
	var names []string
	for _, location := range fetchLocations(client) {
		names = append(names, location.Name)
	}
	return names
}

func buildNumberedLines(prefix string, lineCount int) string {
	var text strings.Builder
	for index := range lineCount {
		fmt.Fprintln(&text, prefix, index)
	}
	return text.String()
}

func TestMembersListLocationsInNaturalOrder(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	importLocations(fixture.supervisor, "Room 10\nroom 2\nÉtage 1\nGym")

	assert.Equal(t, []string{"Étage 1", "Gym", "room 2", "Room 10"}, listLocationNames(fixture.reporter))
}

func TestLocationImportSkipsRepeatsAndKeepsFirstSpelling(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	importLocations(fixture.supervisor, "Library, Level 1")

	result := importLocations(fixture.supervisor, "LIBRARY\tlevel 1\r\n\r\nCafé Süd\r\ncafé  süd\r\n")

	assert.Equal(t, api.LocationImport{AddedCount: 1, DuplicateCount: 2}, result)
	assert.Equal(t, []string{"Café Süd", "Library, Level 1"}, listLocationNames(fixture.supervisor))
}

func TestLocationImportWithInvalidLineAddsNothing(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	sendLocations(fixture.supervisor, "Gym\n"+strings.Repeat("x", 121)).RequireFieldError("text")

	assert.Empty(t, fetchLocations(fixture.supervisor))
}

func TestConcurrentLocationImportsStayWithinLimit(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	statusCounts := countParallelStatuses(4, func(index int) *servertest.Response {
		return sendLocations(fixture.supervisor, buildNumberedLines(fmt.Sprint("Block ", index), 1000))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusBadRequest: 2}, statusCounts)
	assert.Len(t, fetchLocations(fixture.supervisor), 2000)
}

func TestLocationDeletionRemovesOnlyNamedLocations(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	importLocations(fixture.supervisor, "Annex\nGym\nPool")
	locations := fetchLocations(fixture.supervisor)

	sendLocationDeletion(fixture.supervisor, locations[0].ID, locations[2].ID, uuid.New()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Gym"}, listLocationNames(fixture.supervisor))
}

func TestOnlySupervisorsChangeLocations(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	sendLocations(fixture.technician, "Gym").RequireError(http.StatusForbidden)
	sendLocationDeletion(fixture.technician, uuid.New()).RequireError(http.StatusForbidden)
}

func TestLocationsAreIsolatedBetweenOrganisations(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	importLocations(fixture.supervisor, "Gym")
	outsider := fixture.SignUpSupervisor("Olga")

	sendLocationDeletion(outsider, fetchLocations(fixture.supervisor)[0].ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, fetchLocations(outsider))
	assert.Len(t, fetchLocations(fixture.supervisor), 1)
}
