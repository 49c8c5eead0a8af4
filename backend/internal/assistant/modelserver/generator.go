// Package modelserver drafts tickets through an operator-run server that implements the
// chat-completions protocol.
package modelserver

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"snagline/internal/assistant"
	"snagline/internal/ticket"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 1 << 20
)

// Config holds the model server's settings. URL is empty when the operator runs none.
type Config struct {
	URL    string `env:"ASSISTANT_URL"`
	Model  string `env:"ASSISTANT_MODEL"`
	APIKey string `env:"ASSISTANT_API_KEY"`
}

// Generator is an assistant.DraftGenerator that calls the model server.
type Generator struct {
	config   Config
	endpoint string
	client   *http.Client
}

// NewGenerator validates config and returns a Generator. It makes no request.
func NewGenerator(config Config) (*Generator, error) {
	baseURL, err := url.Parse(config.URL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("ASSISTANT_URL must be an absolute http or https URL")
	}
	if config.Model == "" {
		return nil, errors.New("ASSISTANT_MODEL is required when ASSISTANT_URL is set")
	}
	client := &http.Client{
		Timeout: requestTimeout,
		// A redirect could send the user's text to a host that the operator did not choose.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Generator{config: config, endpoint: baseURL.JoinPath("chat/completions").String(), client: client}, nil
}

// GenerateDraft returns the model's validated draft, or its prose as plain text. A slow, failed,
// truncated or invalid completion is an error.
func (g *Generator) GenerateDraft(ctx context.Context, text string, categories []ticket.Category) (assistant.Reply, error) {
	completion, err := g.fetchCompletion(ctx, buildRequest(g.config.Model, text, categories))
	if err != nil {
		return assistant.Reply{}, fmt.Errorf("fetch completion model=%s: %w", g.config.Model, err)
	}
	reply, err := parseCompletion(completion, categories)
	if err != nil {
		return assistant.Reply{}, fmt.Errorf("parse completion model=%s: %w", g.config.Model, err)
	}
	return reply, nil
}

func (g *Generator) fetchCompletion(ctx context.Context, payload completionRequest) (completionResponse, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return completionResponse{}, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.endpoint, bytes.NewReader(body))
	if err != nil {
		return completionResponse{}, fmt.Errorf("build request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if g.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+g.config.APIKey)
	}

	response, err := g.client.Do(request)
	if err != nil {
		return completionResponse{}, fmt.Errorf("send request: %w", err)
	}
	defer response.Body.Close()
	// An error body may quote the user's text, so only the status is reported.
	if response.StatusCode != http.StatusOK {
		return completionResponse{}, fmt.Errorf("unexpected status=%d", response.StatusCode)
	}

	var completion completionResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&completion); err != nil {
		return completionResponse{}, fmt.Errorf("decode response: %w", err)
	}
	return completion, nil
}
