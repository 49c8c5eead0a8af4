package attachment

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snagline/internal/apperror"
)

// createClosedFile returns a file on which every operation fails, as on a broken disk.
func createClosedFile(t *testing.T) *temporaryFile {
	t.Helper()
	file, err := createTemporaryFile()
	require.NoError(t, err)
	require.NoError(t, file.receiveContent(strings.NewReader("uploaded content")))
	require.NoError(t, file.Close())
	return file
}

func TestClosedTemporaryFileIsRemoved(t *testing.T) {
	t.Parallel()

	assert.NoFileExists(t, createClosedFile(t).Name())
}

func TestWriteFailureOfTemporaryFileIsRetryable(t *testing.T) {
	t.Parallel()

	err := createClosedFile(t).receiveContent(strings.NewReader("more content"))

	assert.True(t, apperror.HasKind(err, apperror.KindUnavailable), "error: %v", err)
}

func TestReadFailureOfTemporaryFileIsRetryable(t *testing.T) {
	t.Parallel()

	_, err := new(Service).processVideo(t.Context(), createClosedFile(t), nil)

	assert.True(t, apperror.HasKind(err, apperror.KindUnavailable), "error: %v", err)
}
