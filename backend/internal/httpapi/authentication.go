package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"snagline/internal/account"
)

var publicRoutes = []string{"/healthz", "/readyz", "/auth/signup", "/auth/signin", "/auth/password-reset"}

// authenticate requires a session on every route outside publicRoutes, before any input is parsed.
func authenticate(accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if slices.Contains(publicRoutes, c.FullPath()) {
			return
		}
		// A streaming route has no deadline of its own, and must still fail if the database hangs.
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		actor, err := accounts.Authenticate(ctx, ParseBearerToken(c.GetHeader("Authorization")))
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(actorKey{}, actor)
	}
}

// ParseBearerToken returns the token of an Authorization header, or "" for any other scheme.
func ParseBearerToken(header string) string {
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}
