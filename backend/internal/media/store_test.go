package media_test

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/media"
)

// runStoreContract tests the behaviour that every media.Store must have.
func runStoreContract(t *testing.T, store media.Store) {
	t.Run("Open returns the stored content", func(t *testing.T) {
		key := putText(t, store, media.GenerateKey(), "0123456789")

		assert.Equal(t, "0123456789", readText(t, openObject(t, store, key)))
	})

	t.Run("a key with a suffix names another object", func(t *testing.T) {
		key := putText(t, store, media.GenerateKey(), "photo")

		putText(t, store, key+".thumb", "thumbnail")

		assert.Equal(t, "photo", readText(t, openObject(t, store, key)))
	})

	t.Run("seeking to the end returns the size", func(t *testing.T) {
		object := openObject(t, store, putText(t, store, media.GenerateKey(), "0123456789"))

		sizeBytes, err := object.Seek(0, io.SeekEnd)

		require.NoError(t, err)
		assert.EqualValues(t, 10, sizeBytes)
	})

	t.Run("a read starts at the offset of the last seek", func(t *testing.T) {
		object := openObject(t, store, putText(t, store, media.GenerateKey(), "0123456789"))

		_, err := object.Seek(7, io.SeekStart)

		require.NoError(t, err)
		assert.Equal(t, "789", readText(t, object))
	})

	t.Run("Open reports a missing key", func(t *testing.T) {
		requireMissing(t, store, media.GenerateKey())
	})

	t.Run("an interrupted Put stores nothing", func(t *testing.T) {
		key := media.GenerateKey()

		require.Error(t, store.Put(t.Context(), key, newInterruptedReader(), 10))

		requireMissing(t, store, key)
	})

	t.Run("Delete removes the object", func(t *testing.T) {
		key := putText(t, store, media.GenerateKey(), "photo")

		require.NoError(t, store.Delete(t.Context(), key))

		requireMissing(t, store, key)
	})

	t.Run("Delete accepts a missing key", func(t *testing.T) {
		require.NoError(t, store.Delete(t.Context(), media.GenerateKey()))
	})
}

func putText(t *testing.T, store media.Store, key, text string) string {
	t.Helper()
	require.NoError(t, store.Put(t.Context(), key, strings.NewReader(text), int64(len(text))))
	return key
}

func openObject(t *testing.T, store media.Store, key string) io.ReadSeeker {
	t.Helper()
	object, err := store.Open(t.Context(), key)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, object.Close()) })
	return object
}

func readText(t *testing.T, reader io.Reader) string {
	t.Helper()
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(content)
}

func requireMissing(t *testing.T, store media.Store, key string) {
	t.Helper()
	_, err := store.Open(t.Context(), key)
	require.ErrorIs(t, err, media.ErrNotFound)
}

func newInterruptedReader() io.Reader {
	return io.MultiReader(strings.NewReader("01234"), iotest.ErrReader(errors.New("read failed")))
}
