package harness

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"sync"
)

const fcmProjectID = "local"

// Push identifies one notification on one device.
type Push struct {
	NotificationID string
	DeviceToken    string
}

// FCMServer issues access tokens, and accepts and counts FCM HTTP v1 messages.
type FCMServer struct {
	server         *httptest.Server
	mutex          sync.Mutex
	deliveryCounts map[Push]int
}

func startFCMServer() *FCMServer {
	fcm := &FCMServer{deliveryCounts: map[Push]int{}}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, `{"access_token": "local", "token_type": "Bearer", "expires_in": 3600}`)
	})
	mux.HandleFunc("POST /v1/projects/"+fcmProjectID+"/messages:send", fcm.acceptMessage)
	fcm.server = httptest.NewServer(mux)
	return fcm
}

// CountDeliveries returns how many times push has arrived.
func (s *FCMServer) CountDeliveries(push Push) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.deliveryCounts[push]
}

func (s *FCMServer) acceptMessage(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		Message struct {
			Token   string
			Android struct{ Notification struct{ Tag string } }
		}
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	s.deliveryCounts[Push{NotificationID: body.Message.Android.Notification.Tag, DeviceToken: body.Message.Token}]++
	s.mutex.Unlock()
	fmt.Fprintf(writer, `{"name": "projects/%s/messages/1"}`, fcmProjectID)
}

// writeCredentials writes a service account key whose token endpoint is this server.
func (s *FCMServer) writeCredentials(path string) error {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return fmt.Errorf("generate service account key: %w", err)
	}
	keyPEM := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})
	return os.WriteFile(path, mustEncodeJSON(map[string]string{
		"type":         "service_account",
		"project_id":   fcmProjectID,
		"client_email": "push@local.example",
		"private_key":  string(keyPEM),
		"token_uri":    s.server.URL + "/token",
	}), 0o600)
}
