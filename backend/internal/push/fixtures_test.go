package push

import (
	"crypto"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"errors"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/ticket"
)

func buildMessage(priority ticket.Priority) Message {
	return Message{
		NotificationID: uuid.MustParse("11111111-1111-4111-8111-111111111111"),
		TicketID:       uuid.MustParse("22222222-2222-4222-8222-222222222222"),
		Title:          "#7 Boiler leak",
		Body:           `Sam: valve "B" replaced`,
		Priority:       priority,
	}
}

type recordedRequest struct {
	*http.Request
	body string
}

type providerResponse struct {
	status     int
	body       string
	retryAfter string
}

func newProviderHandler(t *testing.T, response providerResponse) (http.HandlerFunc, <-chan recordedRequest) {
	requests := make(chan recordedRequest, 10)
	return func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- recordedRequest{Request: request, body: string(body)}
		if response.retryAfter != "" {
			writer.Header().Set("Retry-After", response.retryAfter)
		}
		writer.WriteHeader(response.status)
		_, err = io.WriteString(writer, response.body)
		assert.NoError(t, err)
	}, requests
}

// getCause returns the classification that Worker acts on: a sentinel or a *RetryAfterError.
func getCause(t *testing.T, err error) error {
	t.Helper()
	require.Error(t, err)
	return errors.Unwrap(err)
}

func encodePrivateKey(t *testing.T, key crypto.PrivateKey) []byte {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})
}

func writeTemporaryFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "key")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// decodedJWT holds the header parameters and claims that the providers require.
type decodedJWT struct {
	Algorithm    string `json:"alg"`
	KeyID        string `json:"kid"`
	Issuer       string `json:"iss"`
	IssuedAt     int64  `json:"iat"`
	Scope        string `json:"scope"`
	signingInput []byte
	signature    []byte
}

func decodeJWT(t *testing.T, encoded string) decodedJWT {
	t.Helper()
	var segments [][]byte
	for segment := range strings.SplitSeq(encoded, ".") {
		decoded, err := base64.RawURLEncoding.DecodeString(segment)
		require.NoError(t, err)
		segments = append(segments, decoded)
	}
	require.Len(t, segments, 3)
	jwt := decodedJWT{signingInput: []byte(encoded[:strings.LastIndex(encoded, ".")]), signature: segments[2]}
	require.NoError(t, json.Unmarshal(segments[0], &jwt))
	require.NoError(t, json.Unmarshal(segments[1], &jwt))
	return jwt
}
