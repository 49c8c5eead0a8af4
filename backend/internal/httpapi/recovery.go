package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
)

// recoverPanic replaces gin.Recovery, which logs request headers and swallows
// http.ErrAbortHandler, making a truncated response look complete.
func recoverPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if recovered == nil {
			return
		}
		if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
			panic(recovered)
		}
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}()
	c.Next()
}
