// Package httpapi serves the routes of api/openapi.yaml. Each handler binds a request, calls a
// feature package and builds the response.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"snagline/api"
	"snagline/internal/apperror"
)

func init() {
	// Gin's default mode prints every route and several warnings to standard output.
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the API. X-Forwarded-For is read only from trustedProxies, which holds IP
// addresses and CIDR ranges.
func NewHandler(services Services, trustedProxies []string, logger *slog.Logger) (http.Handler, error) {
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES=%q: %w", trustedProxies, err)
	}
	router.Use(logRequests(logger), recoverPanic, setDefaultHeaders)
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apperror.NewNotFound("This address doesn’t exist"))
	})

	strictHandler := api.NewStrictHandlerWithOptions(newHandlers(services), nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBodyError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	routes := router.Group("",
		limitDuration, guardUploadBody(transferIdleTimeout), authenticate(services.Accounts), checkQuerySyntax, readJSONBody)
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{ErrorHandler: writeParameterError})

	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json", "text/csv"}),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("create gzip wrapper: %w", err)
	}
	return compress(router), nil
}

// setDefaultHeaders keeps responses out of the phone's HTTP cache, which outlives a sign-out.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
