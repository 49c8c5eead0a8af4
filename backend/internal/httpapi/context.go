package httpapi

import (
	"context"
	"net"
	"net/netip"

	"github.com/gin-gonic/gin"

	"snagline/internal/account"
)

type actorKey struct{}

// getGinContext returns the *gin.Context that a strict handler receives as its context.Context.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

// unwrapContext returns the request's own context and its actor, which is zero on a public route.
// Every handler calls it first: Gin reuses a *gin.Context after the request, while database/sql
// may still read the context that it was given.
func unwrapContext(ctx context.Context) (context.Context, account.Actor) {
	c := getGinContext(ctx)
	value, _ := c.Get(actorKey{})
	actor, _ := value.(account.Actor)
	return c.Request.Context(), actor
}

// getClientIP returns the peer's address, or the one that a trusted proxy forwarded.
func getClientIP(ctx context.Context) netip.Addr {
	address, _ := netip.AddrFromSlice(net.ParseIP(getGinContext(ctx).ClientIP()))
	return address
}
