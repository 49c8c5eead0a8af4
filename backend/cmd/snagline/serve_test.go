package main

import (
	"bufio"
	"context"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/database/databasetest"
)

const waitTimeout, pollInterval = time.Minute, 20 * time.Millisecond

// tlsServer is `snagline serve`, running in the test process with a certificate.
type tlsServer struct {
	address string
	roots   *x509.CertPool
	// beginShutdown has the effect of SIGTERM.
	beginShutdown func()
}

func startTLSServer(t *testing.T) tlsServer {
	t.Helper()
	directory := t.TempDir()
	pemPath := filepath.Join(directory, "server.pem")
	roots := writeCertificateAndKey(t, pemPath)
	logFile, err := os.Create(filepath.Join(directory, "server.log"))
	require.NoError(t, err)
	environment := map[string]string{
		"DATABASE_URL": databasetest.CreateEmpty(t), "HTTP_ADDR": "127.0.0.1:0", "MEDIA_DIRECTORY": t.TempDir(),
		"TLS_CERT_FILE": pemPath, "TLS_KEY_FILE": pemPath,
	}

	ctx, cancel := context.WithCancel(t.Context())
	exitErrors := make(chan error, 1)
	go func() { exitErrors <- runCommand(ctx, []string{"serve"}, environment, logFile) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-exitErrors, logFile.Close())) })
	return tlsServer{address: waitForLoggedAddress(t, logFile.Name()), roots: roots, beginShutdown: cancel}
}

// writeCertificateAndKey stores httptest's certificate for 127.0.0.1, and returns a pool trusting it.
func writeCertificateAndKey(t *testing.T, path string) *x509.CertPool {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, slices.Concat(
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: source.Certificate().Raw}),
		pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}),
	), 0o600))
	roots := x509.NewCertPool()
	roots.AddCert(source.Certificate())
	return roots
}

func waitForLoggedAddress(t *testing.T, logPath string) string {
	t.Helper()
	var address []byte
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		logs, err := os.ReadFile(logPath)
		require.NoError(collect, err)
		address = regexp.MustCompile(`127\.0\.0\.1:\d+`).Find(logs)
		require.NotNil(collect, address)
	}, waitTimeout, pollInterval)
	return string(address)
}

func (s tlsServer) checkHandshake(version uint16) error {
	connection, err := tls.Dial("tcp", s.address, &tls.Config{RootCAs: s.roots, MinVersion: version, MaxVersion: version})
	if err != nil {
		return err
	}
	return connection.Close()
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestServeRequiresTLS12OrLater(t *testing.T) {
	server := startTLSServer(t)

	assert.ErrorContains(t, server.checkHandshake(tls.VersionTLS11), "protocol version")
	assert.NoError(t, server.checkHandshake(tls.VersionTLS12))
	assert.NoError(t, server.checkHandshake(tls.VersionTLS13))
}

func TestServeFinishesRunningRequestOnShutdown(t *testing.T) {
	server := startTLSServer(t)
	const body = `{"email":"sam@example.com","password":"long enough","displayName":"Sam","organisationName":"Campus"}`
	connection, err := tls.Dial("tcp", server.address, &tls.Config{RootCAs: server.roots})
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	_, err = fmt.Fprintf(connection, "POST /auth/signup HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Length: %d\r\n\r\n", len(body))
	require.NoError(t, err)
	require.Equal(t, http.StatusContinue, readStatus(t, reader))

	server.beginShutdown()
	require.Eventually(t, func() bool { return server.checkHandshake(tls.VersionTLS13) != nil }, waitTimeout, pollInterval)

	_, err = io.WriteString(connection, body)
	require.NoError(t, err)
	assert.Equal(t, http.StatusCreated, readStatus(t, reader))
}
