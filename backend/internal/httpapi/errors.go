package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"snagline/api"
	"snagline/internal/apperror"
	"snagline/internal/database"
)

// serverErrorKey holds the error that logRequests reports.
type serverErrorKey struct{}

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:          http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindRequestTimeout:   http.StatusRequestTimeout,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError is the only mapping from errors to responses. If the response has already started, it
// aborts the connection, so that the client cannot take a truncated body for a complete one.
func writeError(c *gin.Context, err error) {
	appError := classifyError(err)
	status := statusByKind[appError.Kind]
	hasClientDisconnected := errors.Is(c.Request.Context().Err(), context.Canceled) && appError.Kind != apperror.KindInternal
	if status >= http.StatusInternalServerError && !hasClientDisconnected {
		c.Set(serverErrorKey{}, err)
	}
	if c.Writer.Written() {
		panic(http.ErrAbortHandler)
	}

	// A streaming handler may have set the headers of its own body.
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	if appError.Kind == apperror.KindUnauthenticated {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	body := api.ErrorBody{Code: appError.Code, Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = new(api.FieldErrors(appError.Fields))
	}
	c.AbortWithStatusJSON(status, body)
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsTransient(err) {
		return classifyError(apperror.NewUnavailable(err))
	}
	return &apperror.Error{
		Kind:    apperror.KindInternal,
		Code:    string(apperror.KindInternal),
		Message: "Something went wrong on our side. Try again shortly.",
	}
}
