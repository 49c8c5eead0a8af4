package harness

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
)

// Request is an API request that can be sent repeatedly, to any replica.
type Request struct {
	Method string
	Path   string
	Header http.Header
	Body   []byte
}

// NewGetRequest returns a GET request from the session with token.
func NewGetRequest(token, path string) Request {
	return NewRequest(token, http.MethodGet, path, nil)
}

// NewRequest returns a request with body as JSON. An empty token and a nil body are omitted.
func NewRequest(token, method, path string, body any) Request {
	request := Request{Method: method, Path: path, Header: http.Header{}}
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
		request.Body = mustEncodeJSON(body)
	}
	return request
}

// NewUploadRequest returns a request that attaches content to a ticket.
func NewUploadRequest(token string, ticketID, clientID uuid.UUID, content []byte) Request {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	mustSucceed(form.WriteField("ticketId", ticketID.String()))
	mustSucceed(form.WriteField("clientId", clientID.String()))
	file, err := form.CreateFormFile("file", "upload")
	mustSucceed(err)
	_, err = file.Write(content)
	mustSucceed(err)
	mustSucceed(form.Close())

	request := NewRequest(token, http.MethodPost, "/attachments", nil)
	request.Header.Set("Content-Type", form.FormDataContentType())
	request.Body = body.Bytes()
	return request
}

func mustEncodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	mustSucceed(err)
	return encoded
}

// mustSucceed is for encoding into memory, which fails only on a programming error.
func mustSucceed(err error) {
	if err != nil {
		panic(err)
	}
}
