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
func (f ticketFixture) countByRecipient(kind api.NotificationKind) recipientCounts {
	return recipientCounts{
		supervisor: countNotifications(f.supervisor, kind),
		technician: countNotifications(f.technician, kind),
		reporter:   countNotifications(f.reporter, kind),
	}
}

type recipientCounts struct{ supervisor, technician, reporter int }

func TestNewTicketNotifiesTheOrganisationsOtherSupervisors(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	author := f.supervisor.AddMember("Rosa", account.RoleSupervisor)
	outsider := f.SignUpSupervisor("Olga")

	reportTicket(author)

	assert.Equal(t, recipientCounts{supervisor: 1}, f.countByRecipient("created"))
	assert.Empty(t, fetchNotifications(author).Items)
	assert.Empty(t, fetchNotifications(outsider).Items)
}

func TestAssignmentNotifiesOnlyTheAssignee(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	f.prepareAssignedTicket("open")

	assert.Equal(t, recipientCounts{technician: 1}, f.countByRecipient("assignment"))
}

func TestChangeNotifiesTheReporterAndTheAssignee(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := f.prepareAssignedTicket("open")

	for kind, event := range map[api.NotificationKind]jsonObject{
		"status":   buildStatusChange("open", "in_progress").withField("text", "Started"),
		"comment":  buildComment("Hello"),
		"priority": buildPriorityChange("high"),
	} {
		addEvent(f.supervisor, ticket, event)

		assert.Equal(t, recipientCounts{technician: 1, reporter: 1}, f.countByRecipient(kind), kind)
	}
}

func TestActorIsNotNotified(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)

	addEvent(f.technician, f.prepareAssignedTicket("open"), buildComment("On my way"))

	assert.Equal(t, recipientCounts{reporter: 1}, f.countByRecipient("comment"))
}

func TestAuthorWhoIsAlsoTheAssigneeIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, reportTicket(f.technician), buildAssignment(f.technician))

	addEvent(f.supervisor, ticket, buildComment("Hello"))

	assert.Equal(t, recipientCounts{technician: 1}, f.countByRecipient("comment"))
}

func TestFormerAssigneeIsNotNotified(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := addEvent(f.supervisor, f.prepareAssignedTicket("open"), buildAssignment(f.supervisor))

	addEvent(f.reporter, ticket, buildComment("Hello"))

	assert.Equal(t, recipientCounts{supervisor: 1}, f.countByRecipient("comment"))
}

func TestRemovedMemberGetsNoNotificationRecord(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	f.removeMember(f.reporter)

	addEvent(f.supervisor, ticket, buildComment("Hello"))

	var recordCount int64
	require.NoError(t, f.DB.Table("notifications").Where("user_id = ?", f.reporter.User.ID).Count(&recordCount).Error)
	assert.Zero(t, recordCount)
}

func TestFailedNotificationRollsBackTheChange(t *testing.T) {
	t.Parallel()
	f := startTicketFixture(t)
	ticket := reportTicket(f.reporter)
	require.NoError(t, f.DB.Exec("ALTER TABLE notifications ADD CHECK (kind <> 'priority')").Error)

	sendEvent(f.supervisor, ticket, buildPriorityChange("high")).RequireError(http.StatusInternalServerError)

	assert.Equal(t, ticket, fetchTicket(f.reporter, ticket))
}
