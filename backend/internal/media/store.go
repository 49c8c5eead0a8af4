// Package media stores attachment files in a directory or an S3-compatible bucket.
package media

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"strings"
)

// ErrNotFound reports that no object has the requested key.
var ErrNotFound = errors.New("media object not found")

// Store holds immutable objects. A key is the result of GenerateKey, with an optional suffix.
type Store interface {
	// Put stores sizeBytes bytes of content. The object is durable when Put returns nil, and
	// is never readable in part.
	Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error
	// Open returns the object's content, or ErrNotFound.
	Open(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete removes the object and any remainder of an interrupted Put. A missing key is not
	// an error.
	Delete(ctx context.Context, key string) error
}

// GenerateKey returns a key with at least 128 random bits.
func GenerateKey() string {
	return strings.ToLower(rand.Text())
}
