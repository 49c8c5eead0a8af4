package modelserver

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/assistant"
	"snagline/internal/ticket"
)

const (
	reportText   = "tap dripping in the kitchen"
	validContent = `{"title":"Tap dripping","category":"plumbing","priority":"low","location":"Kitchen","followUp":""}`
)

var (
	categories    = []ticket.Category{ticket.CategoryPlumbing, ticket.CategoryOther}
	expectedDraft = &assistant.Draft{Title: "Tap dripping", Category: ticket.CategoryPlumbing, Priority: ticket.PriorityLow, Location: "Kitchen"}
)

func startGenerator(t *testing.T, handler http.HandlerFunc) *Generator {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	generator, err := NewGenerator(Config{URL: server.URL + "/v1/", Model: "test-model", APIKey: "test-key"})
	require.NoError(t, err)
	return generator
}

func serveCompletion(t *testing.T, content, finishReason string) http.HandlerFunc {
	t.Helper()
	return func(writer http.ResponseWriter, _ *http.Request) {
		choice := map[string]any{"message": map[string]any{"content": content}, "finish_reason": finishReason}
		assert.NoError(t, json.NewEncoder(writer).Encode(map[string]any{"choices": []any{choice}}))
	}
}

func serveBody(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { http.Error(writer, body, status) }
}

func captureRequest(t *testing.T) (*http.Request, completionRequest) {
	t.Helper()
	requests := make(chan *http.Request, 1)
	var payload completionRequest
	generator := startGenerator(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&payload))
		requests <- request
		serveCompletion(t, validContent, "stop")(writer, request)
	})
	_, err := generator.GenerateDraft(t.Context(), reportText, categories)
	require.NoError(t, err)
	request := <-requests
	return request, payload
}

func TestRequestGoesToChatCompletionsWithAPIKey(t *testing.T) {
	request, payload := captureRequest(t)

	assert.Equal(t, "/v1/chat/completions", request.URL.Path)
	assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
	assert.Equal(t, "test-model", payload.Model)
}

func TestPromptHoldsOnlyInstructionsCategoriesAndText(t *testing.T) {
	_, payload := captureRequest(t)

	assert.Equal(t, []message{
		{Role: "system", Content: instructions + "\nCategories: plumbing, other"},
		{Role: "user", Content: reportText},
	}, payload.Messages)
}

func TestGenerateDraftParsesValidContent(t *testing.T) {
	for name, content := range map[string]string{
		"bare JSON":         validContent,
		"fenced JSON":       "Here it is:\n```json\n" + validContent + "\n```",
		"capitalised enums": strings.NewReplacer("plumbing", "Plumbing", `"low"`, `"LOW"`).Replace(validContent),
	} {
		t.Run(name, func(t *testing.T) {
			generator := startGenerator(t, serveCompletion(t, content, "stop"))

			reply, err := generator.GenerateDraft(t.Context(), reportText, categories)

			require.NoError(t, err)
			assert.Equal(t, expectedDraft, reply.Draft)
		})
	}
}

func TestGenerateDraftReturnsRefusalAsPlainText(t *testing.T) {
	generator := startGenerator(t, serveCompletion(t, "I can't help with that.", "stop"))

	reply, err := generator.GenerateDraft(t.Context(), reportText, categories)

	require.NoError(t, err)
	assert.Equal(t, assistant.Reply{Text: "I can't help with that."}, reply)
}

func TestGenerateDraftRejectsBadResponseWithoutQuotingText(t *testing.T) {
	serveChanged := func(oldText, newText string) http.HandlerFunc {
		return serveCompletion(t, strings.Replace(validContent, oldText, newText, 1), "stop")
	}
	for name, testCase := range map[string]struct {
		handler       http.HandlerFunc
		expectedError string
	}{
		"error status":      {serveBody(http.StatusBadRequest, "bad prompt: "+reportText), "status=400"},
		"HTML body":         {serveBody(http.StatusOK, "<html>"), "decode response"},
		"oversized body":    {serveBody(http.StatusOK, `{"id":"`+strings.Repeat("a", maxResponseBytes)+`"}`), "decode response"},
		"no choices":        {serveBody(http.StatusOK, `{"choices":[]}`), "choices is empty"},
		"truncated":         {serveCompletion(t, validContent, "length"), `finish_reason="length"`},
		"filtered":          {serveCompletion(t, "", "content_filter"), `finish_reason="content_filter"`},
		"empty content":     {serveCompletion(t, " ", "stop"), "validate prose"},
		"malformed JSON":    {serveCompletion(t, `{"title":"`+reportText, "stop"), "decode draft"},
		"short title":       {serveChanged("Tap dripping", "T"), "Title"},
		"NUL in title":      {serveChanged("Tap dripping", `Tap\u0000`), "Title"},
		"long location":     {serveChanged("Kitchen", strings.Repeat("k", 121)), "Location"},
		"unlisted category": {serveChanged("plumbing", "hvac"), "category"},
		"unknown priority":  {serveChanged(`"low"`, `"soon"`), "priority"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := startGenerator(t, testCase.handler).GenerateDraft(t.Context(), reportText, categories)

			require.ErrorContains(t, err, testCase.expectedError)
			assert.NotContains(t, err.Error(), "dripping")
		})
	}
}

func TestGenerateDraftTimesOutOnSlowServer(t *testing.T) {
	generator := startGenerator(t, func(_ http.ResponseWriter, request *http.Request) {
		// The server detects the client's disconnection only after the body is read.
		if _, err := io.Copy(io.Discard, request.Body); err == nil {
			<-request.Context().Done()
		}
	})
	require.Equal(t, 10*time.Second, generator.client.Timeout)
	generator.client.Timeout = 20 * time.Millisecond

	_, err := generator.GenerateDraft(t.Context(), reportText, categories)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestGenerateDraftDoesNotFollowRedirect(t *testing.T) {
	var requestCount atomic.Int32
	generator := startGenerator(t, func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		http.Redirect(writer, request, "/other", http.StatusTemporaryRedirect)
	})

	_, err := generator.GenerateDraft(t.Context(), reportText, categories)

	require.ErrorContains(t, err, "status=307")
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestNewGeneratorNamesInvalidSetting(t *testing.T) {
	for expectedName, config := range map[string]Config{
		"ASSISTANT_URL":   {URL: "localhost:8080/v1", Model: "test-model"},
		"ASSISTANT_MODEL": {URL: "http://localhost:8080/v1"},
	} {
		_, err := NewGenerator(config)

		assert.ErrorContains(t, err, expectedName)
	}
}
