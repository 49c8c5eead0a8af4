// Package apperror defines the errors that feature packages return for a refused request. Their
// messages are shown to users, and httpapi maps each Kind to an HTTP status.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind classifies an Error. It is also the Code of every kind except KindConflict.
type Kind string

// The kinds of Error.
const (
	KindInvalid          Kind = "invalid_input"
	KindUnauthenticated  Kind = "unauthenticated"
	KindForbidden        Kind = "forbidden"
	KindNotFound         Kind = "not_found"
	KindRequestTimeout   Kind = "request_timeout"
	KindConflict         Kind = "conflict"
	KindTooLarge         Kind = "too_large"
	KindUnsupportedMedia Kind = "unsupported_media"
	KindRateLimited      Kind = "rate_limited"
	KindUnavailable      Kind = "unavailable"
	KindInternal         Kind = "internal"
)

// Error is a failure that the API reports to the client.
type Error struct {
	Kind       Kind
	Code       string
	Message    string
	Fields     FieldErrors
	RetryAfter time.Duration
	cause      error
}

// Error returns the code with the cause or, if there is none, the message.
func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// Unwrap returns the cause, which is logged and never sent to the client.
func (e *Error) Unwrap() error {
	return e.cause
}

// HasKind reports whether err wraps an Error of the given kind.
func HasKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}

func newError(kind Kind, message string) *Error {
	return &Error{Kind: kind, Code: string(kind), Message: message}
}

// NewInvalid reports one invalid field.
func NewInvalid(field, message string) error {
	return FieldErrors{field: message}.Err()
}

// NewUnauthenticated reports a missing or wrong token, password or reset code.
func NewUnauthenticated(message string) error {
	return newError(KindUnauthenticated, message)
}

// NewForbidden reports an action that the caller's role does not allow.
func NewForbidden(message string) error {
	return newError(KindForbidden, message)
}

// NewNotFound reports a record that is absent or not visible to the caller.
func NewNotFound(message string) error {
	return newError(KindNotFound, message)
}

// NewRequestTimeout reports a request body that stalled.
func NewRequestTimeout(message string) error {
	return newError(KindRequestTimeout, message)
}

// NewConflict reports a conflict with stored data. Clients branch on code.
func NewConflict(code, message string) error {
	return &Error{Kind: KindConflict, Code: code, Message: message}
}

// NewTooLarge reports input over a byte, pixel or duration limit.
func NewTooLarge(message string) error {
	return newError(KindTooLarge, message)
}

// NewUnsupportedMedia reports a file that is undecodable or in an unsupported format.
func NewUnsupportedMedia(message string) error {
	return newError(KindUnsupportedMedia, message)
}

// NewRateLimited reports an exhausted rate limit or quota that resets after retryAfter.
func NewRateLimited(message string, retryAfter time.Duration) error {
	appError := newError(KindRateLimited, message)
	appError.RetryAfter = retryAfter
	return appError
}

// NewUnavailable reports a transient failure of the database or the media store.
func NewUnavailable(cause error) error {
	appError := newError(KindUnavailable, "Snagline is unavailable right now. Try again shortly.")
	appError.cause = cause
	return appError
}
