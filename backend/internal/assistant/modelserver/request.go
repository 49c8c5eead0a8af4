package modelserver

import (
	_ "embed"
	"strings"

	"snagline/internal/ticket"
)

const maxTokenCount = 512

// The instructions repeat the schema in prose, because llama.cpp does not show it to the model.
//
//go:embed instructions.txt
var instructions string

type completionRequest struct {
	Model          string         `json:"model"`
	Messages       []message      `json:"messages"`
	Stream         bool           `json:"stream"`
	Temperature    float64        `json:"temperature"`
	MaxTokens      int            `json:"max_tokens"`
	ResponseFormat map[string]any `json:"response_format"`
}

type message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

func buildRequest(model, text string, categories []ticket.Category) completionRequest {
	categoryNames := make([]string, len(categories))
	for index, category := range categories {
		categoryNames[index] = string(category)
	}
	return completionRequest{
		Model: model,
		Messages: []message{
			{Role: "system", Content: instructions + "\nCategories: " + strings.Join(categoryNames, ", ")},
			{Role: "user", Content: text},
		},
		MaxTokens: maxTokenCount,
		ResponseFormat: map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": "ticket_draft", "strict": true, "schema": buildSchema(categoryNames)},
		},
	}
}

// buildSchema keeps to flat, required strings, the subset that every supported server enforces.
func buildSchema(categoryNames []string) map[string]any {
	return map[string]any{
		"type":                 "object",
		"additionalProperties": false,
		"required":             []string{"title", "category", "priority", "location", "followUp"},
		"properties": map[string]any{
			"title":    map[string]any{"type": "string"},
			"category": map[string]any{"type": "string", "enum": categoryNames},
			"priority": map[string]any{"type": "string", "enum": ticket.Priorities},
			"location": map[string]any{"type": "string"},
			"followUp": map[string]any{"type": "string"},
		},
	}
}
