package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/internal/account"
)

// countByRecipient returns the supervisor's, the technician's and the reporter's count of kind.
func (f organisationFixture) countByRecipient(kind api.NotificationKind) recipientCounts {
	return recipientCounts{
		supervisor: countNotifications(f.supervisor, kind),
		technician: countNotifications(f.technician, kind),
		reporter:   countNotifications(f.reporter, kind),
	}
}

type recipientCounts struct{ supervisor, technician, reporter int }

func TestNewTicketNotifiesOrganisationsOtherSupervisors(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	author := fixture.supervisor.AddMember("Rosa", account.RoleSupervisor)
	outsider := fixture.SignUpSupervisor("Olga")

	reportTicket(author)

	assert.Equal(t, recipientCounts{supervisor: 1}, fixture.countByRecipient("created"))
	assert.Empty(t, fetchNotifications(author).Items)
	assert.Empty(t, fetchNotifications(outsider).Items)
}

func TestAssignmentNotifiesOnlyAssignee(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	fixture.prepareAssignedTicket("open")

	assert.Equal(t, recipientCounts{technician: 1}, fixture.countByRecipient("assignment"))
}

func TestChangeNotifiesReporterAndAssignee(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := fixture.prepareAssignedTicket("open")

	for kind, event := range map[api.NotificationKind]jsonObject{
		"status":   buildStatusChange("open", "in_progress").withField("text", "Started"),
		"comment":  buildComment("Hello"),
		"priority": buildPriorityChange("high"),
	} {
		addEvent(fixture.supervisor, ticket, event)

		assert.Equal(t, recipientCounts{technician: 1, reporter: 1}, fixture.countByRecipient(kind), kind)
	}
}

func TestActorIsNotNotified(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)

	addEvent(fixture.technician, fixture.prepareAssignedTicket("open"), buildComment("On my way"))

	assert.Equal(t, recipientCounts{reporter: 1}, fixture.countByRecipient("comment"))
}

func TestAuthorWhoIsAlsoAssigneeIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, reportTicket(fixture.technician), buildAssignment(fixture.technician))

	addEvent(fixture.supervisor, ticket, buildComment("Hello"))

	assert.Equal(t, recipientCounts{technician: 1}, fixture.countByRecipient("comment"))
}

func TestFormerAssigneeIsNotNotified(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := addEvent(fixture.supervisor, fixture.prepareAssignedTicket("open"), buildAssignment(fixture.supervisor))

	addEvent(fixture.reporter, ticket, buildComment("Hello"))

	assert.Equal(t, recipientCounts{supervisor: 1}, fixture.countByRecipient("comment"))
}

func TestRemovedMemberGetsNoNotificationRecord(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	fixture.removeMember(fixture.reporter)

	addEvent(fixture.supervisor, ticket, buildComment("Hello"))

	var recordCount int64
	require.NoError(t, fixture.DB.Table("notifications").Where("user_id = ?", fixture.reporter.User.ID).Count(&recordCount).Error)
	assert.Zero(t, recordCount)
}

func TestFailedNotificationRollsBackChange(t *testing.T) {
	t.Parallel()
	fixture := startOrganisation(t)
	ticket := reportTicket(fixture.reporter)
	require.NoError(t, fixture.DB.Exec("ALTER TABLE notifications ADD CHECK (kind <> 'priority')").Error)

	sendEvent(fixture.supervisor, ticket, buildPriorityChange("high")).RequireError(http.StatusInternalServerError)

	assert.Equal(t, ticket, fetchTicket(fixture.reporter, ticket))
}
