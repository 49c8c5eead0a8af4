package httpapi_test

import (
	"errors"
	"net/http"
	"strconv"
	"strings"
	"sync"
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
	testServer := servertest.Start(t)
	now := testServer.Clock.Now()
	testServer.Clock.Advance(now.Truncate(24 * time.Hour).Add(12 * time.Hour).Sub(now))
	return testServer, testServer.SignUpSupervisor("Sam")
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

	statuses := make([]int, 50)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = client.Post("/ai/draft", draftInput).Status })
	}
	group.Wait()

	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 20}, statusCounts)
}

func TestDraftQuotaErrorGivesSecondsUntilUTCMidnight(t *testing.T) {
	t.Parallel()
	_, client := startServerAtNoon(t)
	exhaustDraftQuota(client)

	response := client.Post("/ai/draft", draftInput)

	response.RequireError(http.StatusTooManyRequests)
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.Equal(t, 12*time.Hour, (time.Duration(retryAfterSeconds) * time.Second).Round(time.Hour))
}

func TestDraftQuotaResetsAtUTCMidnight(t *testing.T) {
	t.Parallel()
	testServer, client := startServerAtNoon(t)
	exhaustDraftQuota(client)

	testServer.Clock.Advance(12 * time.Hour)

	assert.Equal(t, 29, fetchRemainingMessageCount(client))
}

func TestDraftQuotaIsPerUser(t *testing.T) {
	t.Parallel()
	_, supervisor := startServerAtNoon(t)
	reporter := supervisor.AddMember("Lee", account.RoleReporter)

	exhaustDraftQuota(supervisor)

	assert.Equal(t, 29, fetchRemainingMessageCount(reporter))
}
