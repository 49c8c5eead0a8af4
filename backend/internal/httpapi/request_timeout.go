package httpapi

import (
	"context"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
)

const requestTimeout = 15 * time.Second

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
