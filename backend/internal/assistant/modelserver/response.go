package modelserver

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"snagline/internal/apperror"
	"snagline/internal/assistant"
	"snagline/internal/textinput"
	"snagline/internal/ticket"
)

var (
	codeFencePattern = regexp.MustCompile("(?is)```(?:json)?(.*?)```")

	followUpRule = textinput.Rule{Field: "followUp", Label: "followUp", MaxLength: 300}
	proseRule    = textinput.Rule{Field: "content", Label: "content", MinLength: 1, MaxLength: assistant.MaxTextLength}
)

type completionResponse struct {
	Choices []struct {
		Message      message `json:"message"`
		FinishReason string  `json:"finish_reason"`
	} `json:"choices"`
}

type draftContent struct {
	Title    string `json:"title"`
	Category string `json:"category"`
	Priority string `json:"priority"`
	Location string `json:"location"`
	FollowUp string `json:"followUp"`
}

func parseCompletion(completion completionResponse, categories []ticket.Category) (assistant.Reply, error) {
	if len(completion.Choices) == 0 {
		return assistant.Reply{}, errors.New("choices is empty")
	}
	choice := completion.Choices[0]
	if choice.FinishReason != "stop" {
		return assistant.Reply{}, fmt.Errorf("unexpected finish_reason=%.32q", choice.FinishReason)
	}

	content := choice.Message.Content
	if match := codeFencePattern.FindStringSubmatch(content); match != nil {
		content = match[1]
	}
	// Servers do not flag a refusal, so content with no JSON object is passed on as prose.
	if !strings.Contains(content, "{") {
		return parseProse(content)
	}
	return parseDraft(content, categories)
}

func parseProse(content string) (assistant.Reply, error) {
	fieldErrors := apperror.FieldErrors{}
	text := proseRule.CleanText(content, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return assistant.Reply{}, fmt.Errorf("validate prose: %w", err)
	}
	return assistant.Reply{Text: text}, nil
}

func parseDraft(content string, categories []ticket.Category) (assistant.Reply, error) {
	var fields draftContent
	if err := json.Unmarshal([]byte(content), &fields); err != nil {
		return assistant.Reply{}, fmt.Errorf("decode draft: %w", err)
	}

	fieldErrors := apperror.FieldErrors{}
	draft := assistant.Draft{
		Title:    ticket.TitleRule.CleanText(collapseWhitespace(fields.Title), fieldErrors),
		Category: ticket.Category(strings.ToLower(strings.TrimSpace(fields.Category))),
		Priority: ticket.Priority(strings.ToLower(strings.TrimSpace(fields.Priority))),
		Location: ticket.LocationRule.CleanText(collapseWhitespace(fields.Location), fieldErrors),
		FollowUp: followUpRule.CleanText(collapseWhitespace(fields.FollowUp), fieldErrors),
	}
	if !slices.Contains(categories, draft.Category) {
		fieldErrors.Add("category", "category is not in the requested list")
	}
	if !slices.Contains(ticket.Priorities, draft.Priority) {
		fieldErrors.Add("priority", "priority is not a known value")
	}
	if err := fieldErrors.Err(); err != nil {
		return assistant.Reply{}, fmt.Errorf("validate draft: %w", err)
	}
	return assistant.Reply{Draft: &draft}, nil
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
