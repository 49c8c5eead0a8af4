package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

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
