package harness

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"
)

// HTTPClient keeps a connection open for each concurrent sender.
var HTTPClient = &http.Client{Timeout: 30 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// FormatURL returns the URL of path on this replica.
func (r *Replica) FormatURL(path string) string {
	return "http://" + FormatAddress(r.port) + path
}

// Send sends request once, and returns the response whatever its status.
func (r *Replica) Send(ctx context.Context, request Request) (Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, r.FormatURL(request.Path), bytes.NewReader(request.Body))
	if err != nil {
		return Response{}, err
	}
	httpRequest.Header = request.Header
	response, err := HTTPClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}, err
}

// Fetch is Send, and also fails for a status outside 2xx.
func (r *Replica) Fetch(ctx context.Context, request Request) (Response, error) {
	response, err := r.Send(ctx, request)
	if err == nil && response.Status >= http.StatusMultipleChoices {
		err = NewStatusError(request, response)
	}
	return response, err
}

// FetchJSON is Replica.Fetch, and decodes the response.
func FetchJSON[T any](ctx context.Context, replica *Replica, request Request) (T, error) {
	var value T
	response, err := replica.Fetch(ctx, request)
	if err == nil {
		err = json.Unmarshal(response.Body, &value)
	}
	return value, err
}

// NewStatusError describes an unexpected response to request.
func NewStatusError(request Request, response Response) error {
	return fmt.Errorf("%s %s returned status=%d body=%s", request.Method, request.Path, response.Status, response.Body)
}
