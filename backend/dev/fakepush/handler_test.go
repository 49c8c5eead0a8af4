package fakepush_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/dev/fakepush"
	"snagline/internal/push"
	"snagline/internal/server/servertest"
	"snagline/internal/ticket"
)

func requestPushes(t *testing.T, server *servertest.Server, token string) *httptest.ResponseRecorder {
	t.Helper()
	router := gin.New()
	router.GET("/dev/pushes", fakepush.NewListHandler(server.Pushes, server.Services.Accounts))
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/dev/pushes", nil)
	request.Header.Set("Authorization", "Bearer "+token)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestListHandlerReturnsOnlyCallersPushes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	caller := server.SignUpSupervisor("Sam")
	message := push.Message{TicketID: uuid.New(), Title: "#1 Leak", Body: "Dana: Done", Priority: ticket.PriorityHigh}
	for _, userID := range []uuid.UUID{uuid.New(), caller.User.ID} {
		require.NoError(t, server.Pushes.Send(t.Context(), push.Device{UserID: userID}, message))
	}

	response := requestPushes(t, server, caller.Token)

	assert.JSONEq(t, `{"items": [
		{"id": 2, "title": "#1 Leak", "body": "Dana: Done", "priority": "high", "ticketId": "`+message.TicketID.String()+`"}
	]}`, response.Body.String())
}

func TestListHandlerRequiresSession(t *testing.T) {
	t.Parallel()

	response := requestPushes(t, servertest.Start(t), "invalid")

	assert.Equal(t, http.StatusUnauthorized, response.Code)
}
