package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	requestTimeout = 15 * time.Second
	uploadRoute    = "/attachments"
)

// streamingRoutes can outlast requestTimeout on a slow network. Their handlers set idle deadlines.
var streamingRoutes = []string{uploadRoute, "/attachments/:id", "/attachments/:id/thumb", "/exports/tickets.csv"}

func limitDuration(c *gin.Context) {
	if slices.Contains(streamingRoutes, c.FullPath()) {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// setDefaultHeaders keeps responses out of the phone's HTTP cache, which outlives a sign-out.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// logRequests logs the route pattern rather than the URL, whose query can hold search terms.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		// Deferred, so that an aborted response is logged too.
		defer func() {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", c.Request.Method),
				slog.String("route", c.FullPath()),
				slog.Int("status", c.Writer.Status()),
				slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
			}
			if err := c.GetError(serverErrorKey{}); err != nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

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
