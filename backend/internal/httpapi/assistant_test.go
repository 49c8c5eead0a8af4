package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/api"
	"snagline/dev/fakedraft"
	"snagline/internal/account"
	"snagline/internal/assistant"
	"snagline/internal/server"
	"snagline/internal/server/servertest"
)

var draftInput = api.DraftInput{Text: "water leaking from ceiling in room 204"}

// startServerAtNoon keeps a quota test away from the UTC day boundary.
func startServerAtNoon(t *testing.T) (*servertest.Server, *servertest.Client) {
	t.Helper()
	replica := servertest.Start(t)
	replica.Clock.SetTime(noonUTC)
	return replica, replica.SignUpSupervisor("Sam")
}

func exhaustDraftQuota(client *servertest.Client) {
	for range assistant.DailyMessageLimit {
		client.Post("/ai/draft", draftInput).RequireStatus(http.StatusOK)
	}
}

func fetchRemainingMessageCount(client *servertest.Client) int {
	return servertest.Decode[api.DraftReply](client.Post("/ai/draft", draftInput), http.StatusOK).RemainingMessageCount
}

func TestCreateDraftReturnsDraftWithRemainingMessageCount(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)

	response := client.Post("/ai/draft", draftInput)

	assert.JSONEq(t, `{"title": "Water leaking from ceiling", "category": "plumbing", "priority": "high", "location": "Room 204",
		"followUp": "Is the water near any lights or sockets?", "remainingMessageCount": 29}`, string(response.Body))
}

func TestCreateDraftReturnsPlainTextWhenGeneratorFails(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t, func(options *server.Options) {
		options.DraftGenerator = fakedraft.Generator{Err: errors.New("timeout")}
	}).SignUpSupervisor("Sam")

	reply := servertest.Decode[api.DraftReply](client.Post("/ai/draft", draftInput), http.StatusOK)

	require.NotNil(t, reply.Text)
	assert.Contains(t, *reply.Text, "fill in the form")
	assert.Nil(t, reply.Title)
}

func TestCreateDraftRejectsInvalidTextWithoutUsingQuota(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)

	for _, text := range []string{" \n ", "leak\x00", strings.Repeat("a", assistant.MaxTextLength+1)} {
		client.Post("/ai/draft", api.DraftInput{Text: text}).RequireFieldError("text")
	}

	assert.Equal(t, 29, fetchRemainingMessageCount(client))
}

func TestCreateDraftCountsTextLengthInCodePoints(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)

	response := client.Post("/ai/draft", api.DraftInput{Text: strings.Repeat("💧", assistant.MaxTextLength)})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestCreateDraftRejectsUnknownCategory(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)

	response := client.Post("/ai/draft", api.DraftInput{Text: "leak", Categories: &[]api.Category{"gardening"}})

	response.RequireFieldError("categories")
}

func TestDraftQuotaIsExactUnderConcurrency(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)

	statusCounts := countParallelStatuses(50, func(int) *servertest.Response { return client.Post("/ai/draft", draftInput) })

	assert.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 20}, statusCounts)
}

func TestDraftQuotaErrorGivesSecondsUntilUTCMidnight(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)
	exhaustDraftQuota(client)

	response := client.Post("/ai/draft", draftInput)

	assert.Equal(t, 12*time.Hour, response.RequireRetryAfter().Round(time.Hour))
}

func TestDraftQuotaResetsAtUTCMidnight(t *testing.T) {
	t.Parallel()
	replica, client := startServerAtNoon(t)
	exhaustDraftQuota(client)

	replica.Clock.Advance(12 * time.Hour)

	assert.Equal(t, 29, fetchRemainingMessageCount(client))
}

func TestDraftQuotaIsPerUser(t *testing.T) {
	t.Parallel()
	_, supervisor := startServerAtNoon(t)
	reporter := supervisor.AddMember("Lee", account.RoleReporter)

	exhaustDraftQuota(supervisor)

	assert.Equal(t, 29, fetchRemainingMessageCount(reporter))
}
