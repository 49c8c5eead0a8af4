package httpapi

import (
	"fmt"
	"net/http"
	"time"
)

// transferIdleTimeout ends a streamed request or response that makes no progress.
const transferIdleTimeout = 30 * time.Second

// idleDeadlineWriter replaces the server's write timeout with transferIdleTimeout for each write.
type idleDeadlineWriter struct {
	http.ResponseWriter
}

func (w idleDeadlineWriter) Write(buffer []byte) (int, error) {
	deadline := time.Now().Add(transferIdleTimeout)
	if err := http.NewResponseController(w.ResponseWriter).SetWriteDeadline(deadline); err != nil {
		return 0, fmt.Errorf("extend write deadline: %w", err)
	}
	return w.ResponseWriter.Write(buffer)
}
