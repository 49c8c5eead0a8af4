package apperror

import (
	"maps"
	"slices"
)

// FieldErrors maps the API name of each invalid field to its message.
type FieldErrors map[string]string

// Add records message for field, unless field already has one.
func (f FieldErrors) Add(field, message string) {
	if _, exists := f[field]; !exists {
		f[field] = message
	}
}

// Err returns nil if f is empty. Otherwise it returns a KindInvalid error whose Message is that of
// the first field by name, for clients that display a single reason.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	firstField := slices.Min(slices.Collect(maps.Keys(f)))
	appError := newError(KindInvalid, f[firstField])
	appError.Fields = f
	return appError
}
