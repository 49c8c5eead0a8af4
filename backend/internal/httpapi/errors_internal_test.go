package httpapi

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func TestErrorAfterResponseStartedAbortsConnection(t *testing.T) {
	t.Parallel()
	router := gin.New()
	router.GET("/", recoverPanic, func(c *gin.Context) {
		c.String(http.StatusOK, "first row")
		writeError(c, errors.New("second row failed"))
	})

	assert.PanicsWithValue(t, http.ErrAbortHandler, func() {
		router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/", nil))
	})
}
