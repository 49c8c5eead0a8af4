package httpapi_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
	"snagline/internal/server/servertest"
)

func fetchMemberPage(supervisor *servertest.Client, query string) api.MemberPage {
	return servertest.Decode[api.MemberPage](supervisor.Get("/members?"+query), http.StatusOK)
}

func getMemberNames(page api.MemberPage) []string {
	var names []string
	for _, member := range page.Items {
		names = append(names, member.DisplayName)
	}
	return names
}

func TestListMembersOrdersByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")
	for _, name := range []string{"Zoe", "Émile", "dana"} {
		supervisor.AddMember(name, account.RoleReporter)
	}

	assert.Equal(t, []string{"dana", "Émile", "Sam", "Zoe"}, getMemberNames(fetchMemberPage(supervisor, "")))
}

func TestListMembersPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam Reyes")
	expectedIDs := []uuid.UUID{supervisor.User.ID}
	for range 26 {
		expectedIDs = append(expectedIDs, supervisor.AddMember("Sam Reyes", account.RoleReporter).User.ID)
	}

	firstPage := fetchMemberPage(supervisor, "")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := fetchMemberPage(supervisor, "cursor="+*firstPage.NextCursor)

	var actualIDs []uuid.UUID
	for _, member := range slices.Concat(firstPage.Items, lastPage.Items) {
		actualIDs = append(actualIDs, member.ID)
	}
	assert.ElementsMatch(t, expectedIDs, actualIDs)
	assert.Nil(t, lastPage.NextCursor)
	assert.Equal(t, 27, lastPage.TotalCount)
}

func TestListMembersSearchesNameAndEmail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	supervisor := server.SignUpSupervisor("Sam Reyes")
	supervisor.AddMember("Tomás O’Neil", account.RoleReporter)
	outsider := server.SignUpSupervisor("Tomas O'Neil")
	expectedBySearch := map[string][]string{
		"o'neil  TOMAS":                        {"Tomás O’Neil"},
		strings.ToUpper(supervisor.User.Email): {"Sam Reyes"},
		outsider.User.Email:                    nil,
		"%":                                    nil,
		`_\`:                                   nil,
	}
	for search, expected := range expectedBySearch {
		assert.Equal(t, expected, getMemberNames(fetchMemberPage(supervisor, "q="+url.QueryEscape(search))), "q=%s", search)
	}
}

func TestListMembersFindsRenamedMember(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.reporter.Patch("/me", jsonObject{"displayName": "Ravi Whitfield"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ravi Whitfield"}, getMemberNames(fetchMemberPage(fixture.supervisor, "q=whitfield")))
}

func TestListAssignableMembersExcludesReporters(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	page := fetchMemberPage(fixture.supervisor, "assignable=true")

	assert.Equal(t, []string{fixture.supervisor.User.DisplayName, fixture.technician.User.DisplayName}, getMemberNames(page))
	assert.Equal(t, 2, page.TotalCount)
}

func TestListMembersCountsOpenAndInProgressTickets(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	for _, status := range []api.TicketStatus{"open", "in_progress", "resolved", "closed"} {
		fixture.prepareAssignedTicket(status)
	}

	page := fetchMemberPage(fixture.supervisor, "q="+fixture.technician.User.Email)

	require.Len(t, page.Items, 1)
	assert.Equal(t, 2, page.Items[0].ActiveTicketCount)
}

func TestListMembersNamesInvalidParameter(t *testing.T) {
	t.Parallel()
	supervisor := servertest.Start(t).SignUpSupervisor("Sam")

	for name, value := range map[string]string{"cursor": "AAAA", "q": strings.Repeat("a", 201)} {
		supervisor.Get("/members?" + name + "=" + value).RequireFieldError(name)
	}
}
