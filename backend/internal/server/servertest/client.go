package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"snagline/api"
)

// Client sends requests as one session.
type Client struct {
	// User is the account as of sign-in.
	User  api.User
	Token string

	t          testing.TB
	baseURL    string
	httpClient *http.Client
	header     http.Header
}

// ForTest returns a copy of the client that reports failures to the subtest t.
func (c *Client) ForTest(t testing.TB) *Client {
	client := *c
	client.t = t
	return &client
}

// ConnectTo returns a copy of the client that sends its requests to replica.
func (c *Client) ConnectTo(replica *Server) *Client {
	client := *replica.Anonymous
	client.User, client.Token = c.User, c.Token
	return &client
}

// WithHeader returns a copy of the client that adds one header to its requests.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.header = c.header.Clone()
	client.header.Set(name, value)
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON in a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON in a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON in a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON. A nil body sends none.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	return c.Do(c.NewJSONRequest(method, path, body))
}

// NewJSONRequest returns the request that SendJSON would send.
func (c *Client) NewJSONRequest(method, path string, body any) *http.Request {
	c.t.Helper()
	if body == nil {
		return c.NewRequest(method, path, nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.t, err)
	request := c.NewRequest(method, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	return request
}

// NewRequest returns a request that carries the client's token.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request and reads the whole response.
func (c *Client) Do(request *http.Request) *Response {
	c.t.Helper()
	response, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	return &Response{Status: response.StatusCode, Header: response.Header, Body: body, t: c.t}
}
