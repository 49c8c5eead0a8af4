package media_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/media"
)

func createDirectoryStore(t *testing.T) (media.Store, string) {
	t.Helper()
	directory := filepath.Join(t.TempDir(), "media")
	store, err := media.NewStore(media.Config{Directory: directory})
	require.NoError(t, err)
	return store, directory
}

func listFiles(t *testing.T, directory string) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestDirectoryStoreMeetsContract(t *testing.T) {
	t.Parallel()
	store, _ := createDirectoryStore(t)

	runStoreContract(t, store)
}

func TestDirectoryStoreRemovesPartialFileOfFailedPut(t *testing.T) {
	t.Parallel()
	store, directory := createDirectoryStore(t)

	require.Error(t, store.Put(t.Context(), media.GenerateKey(), newInterruptedReader(), 10))

	assert.Empty(t, listFiles(t, directory))
}

func TestDirectoryStoreDeletesPartialFileOfKilledProcess(t *testing.T) {
	t.Parallel()
	store, directory := createDirectoryStore(t)
	key := putText(t, store, media.GenerateKey(), "photo")
	path := listFiles(t, directory)[0]
	require.NoError(t, os.Rename(path, path+".partial"))

	require.NoError(t, store.Delete(t.Context(), key))

	assert.Empty(t, listFiles(t, directory))
}
